from decimal import Decimal

import pytest

from tests.factories import (
    build_series,
    build_set,
    load_minifig,
    load_set,
    store_details,
    store_sets,
)

BARCODE = "5702017417820"
COMPLETE_SERIES = build_set(
    "7100-13",
    name="Series 1 - Complete - All Sets",
    category="collectible",
    inner_set_quantities={"7100-2": 1},
)


@pytest.mark.parametrize(
    ("set_number", "fields", "expected_kind"),
    [
        ("7100", {"name": "Race Car", "pieces": 60}, "single"),
        ("7100-13", {"name": "Series 1 - Complete - All Sets"}, "completeSeries"),
        ("7100-13", {"name": "Series 1 - Complete Set"}, "completeSeries"),
        ("7100-14", {"name": "Series 1 - Sealed Box", "pieces": 0}, "multipack"),
        ("7100-15", {"name": "Series 1 - Complete - All Parts"}, "multipack"),
        ("6600", {"inner_set_quantities": {"7100-0": 6}}, "multipack"),
        ("6600", {"inner_set_quantities": {"7100-0": 6}, "category": "bundle"}, "multipack"),
        ("6600", {"theme": "Collectible Minifigures", "subtheme": "S1", "pieces": 0}, "multipack"),
    ],
)
def test_an_entry_has_its_kind_and_series(session, set_number, fields, expected_kind):
    entry = build_set(set_number, **{"category": "collectible"} | fields)
    store_sets(session, *build_series(subtheme="S1"), entry)

    row = load_set(session, set_number)

    assert (row["collectible_kind"], row["series_number"]) == (expected_kind, "7100")


def test_a_series_is_named_after_its_random_pack(session):
    store_sets(session, *build_series(name="Series 14 (Monsters)"))

    assert load_set(session, "7100-2")["series_name"] == "Series 14 (Monsters)"


def test_a_bundle_of_a_pack_and_another_set_has_no_series(session):
    bundle = build_set("6600", category="bundle", inner_set_quantities={"7100-0": 1, "1000": 1})
    store_sets(session, *build_series(), build_set("1000"), bundle)

    assert load_set(session, "6600")["series_number"] is None


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"pieces": 8}, True),
        ({"pieces": 29}, False),
        ({"theme": "Duplo"}, False),
        ({"theme": "VIDIYO", "minifig_quantities": {"fig-1": 1}}, True),
    ],
)
def test_a_figure_is_distinguished_from_a_model(session, fields, expected):
    store_sets(session, *build_series(**fields))

    assert load_set(session, "7100-2")["is_collectible_figure"] is expected


@pytest.mark.parametrize("set_number", ["7100-2", "7100-13"])
def test_a_series_barcode_moves_to_the_random_pack(session, set_number):
    store_sets(session, *build_series(), COMPLETE_SERIES)

    store_details(session, set_number, barcodes=[BARCODE])

    barcodes = [load_set(session, number)["barcodes"] for number in ("7100-0", set_number)]
    assert barcodes == [[BARCODE], []]


def test_a_single_keeps_its_barcode_if_the_series_has_no_random_pack(session):
    store_sets(session, build_set("7100-2", category="collectible"))

    store_details(session, "7100-2", barcodes=[BARCODE])

    assert load_set(session, "7100-2")["barcodes"] == [BARCODE]


def test_a_multipack_keeps_its_own_barcode(session):
    box = build_set("6600", category="collectible", inner_set_quantities={"7100-0": 6})
    store_sets(session, *build_series(), box)

    store_details(session, "6600", barcodes=[BARCODE])

    assert load_set(session, "6600")["barcodes"] == [BARCODE]


def test_a_single_without_details_has_the_retail_price_of_its_pack(session):
    store_sets(session, *build_series())

    store_details(session, "7100-0", retail_usd=Decimal("4.99"))

    assert load_set(session, "7100-2")["retail_usd"] == 4.99


def test_a_complete_series_does_not_retail_at_the_price_of_one_pack(session):
    store_sets(session, *build_series(), COMPLETE_SERIES)

    store_details(session, "7100-0", retail_usd=Decimal("4.99"))
    store_details(session, "7100-13", retail_usd=Decimal("4.99"))

    assert load_set(session, "7100-13")["retail_usd"] is None


def test_a_complete_series_does_not_end_exclusivity(session):
    single = build_set("7100-2", category="collectible", minifig_quantities={"fig-1": 1})
    store_sets(session, single, COMPLETE_SERIES)

    assert load_minifig(session, "fig-1")["exclusive"] is True


def test_a_game_that_includes_a_polybag_ends_exclusivity(session):
    store_sets(
        session,
        build_set("3000", minifig_quantities={"fig-1": 1}),
        build_set("5000", category="gear", inner_set_quantities={"3000": 1}),
    )

    assert load_minifig(session, "fig-1")["exclusive"] is False
