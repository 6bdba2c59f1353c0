from decimal import Decimal

import pytest

from studbook.catalog.records import ExternalIdRecord
from studbook.errors import OperatorError
from tests.factories import build_set, load_minifig, load_set, store_details, store_sets


def test_a_set_missing_from_the_catalog_is_withdrawn_and_keeps_its_figures(session):
    store_sets(session, build_set("1000", minifig_quantities={"fig-1": 1}))

    store_sets(session, build_set("2000"))

    withdrawn_set = load_set(session, "1000")
    assert (withdrawn_set["is_withdrawn"], withdrawn_set["minifig_ids"]) == (True, ["fig-1"])


def test_a_withdrawn_set_is_restored_when_it_returns(session):
    store_sets(session, build_set("1000"))
    store_sets(session, build_set("2000"))

    store_sets(session, build_set("1000"))

    assert load_set(session, "1000")["is_withdrawn"] is False


def test_an_empty_catalog_is_refused(session):
    with pytest.raises(OperatorError, match="holds no sets"):
        store_sets(session)


def test_a_catalog_without_mappings_keeps_the_stored_ones(session):
    record = build_set(minifig_quantities={"fig-1": 1})
    mapping = ExternalIdRecord(
        kind="minifig", ref_id="fig-1", external_system="BL", external_id="sw0001"
    )
    store_sets(session, record, external_ids=[mapping])

    store_sets(session, record)

    assert load_minifig(session, "fig-1")["bricklink_id"] == "sw0001"


def test_unknown_details_keep_their_stored_values(session):
    store_sets(session, build_set())
    store_details(session, retail_usd=Decimal("49.99"), barcodes=["673419267656"])

    store_details(session, owner_count=10)

    stored_set = load_set(session, "1000")
    assert (stored_set["retail_usd"], stored_set["barcodes"]) == (49.99, ["0673419267656"])


def test_a_bundle_holds_the_figures_of_its_nested_sets(session):
    store_sets(
        session,
        build_set("1000", minifig_quantities={"fig-1": 2}),
        build_set("2000", inner_set_quantities={"1000": 3}, minifig_quantities={"fig-2": 1}),
        build_set("3000", inner_set_quantities={"2000": 5}),
    )

    bundle = load_set(session, "3000")

    assert (bundle["minifig_ids"], bundle["minifig_quantities"]) == (["fig-1", "fig-2"], [30, 5])


@pytest.mark.parametrize(("category", "expected"), [("set", False), ("bundle", True)])
def test_a_second_appearance_ends_exclusivity_unless_in_a_bundle(session, category, expected):
    store_sets(
        session,
        build_set("1000", minifig_quantities={"fig-1": 1}),
        build_set("2000", minifig_quantities={"fig-1": 1}, category=category),
    )

    assert load_minifig(session, "fig-1")["exclusive"] is expected


@pytest.mark.parametrize(("category", "expected"), [("collectible", "Series 9"), ("set", None)])
def test_only_a_collectible_figure_has_a_series(session, category, expected):
    store_sets(
        session, build_set(category=category, subtheme="Series 9", minifig_quantities={"fig-1": 1})
    )

    assert load_minifig(session, "fig-1")["series"] == expected
