import pytest

from tests.factories import (
    build_mapping,
    build_series,
    build_set,
    load_set,
    store_details,
    store_sets,
)


@pytest.mark.parametrize(
    ("set_number", "name", "expected"),
    [
        ("71039-0", "Marvel Series 2 - Random Box", "71039-1"),
        ("71039", "Agatha Harkness", "colmar2-1"),
        ("71039-13", "Marvel Series 2 - Complete - All Sets", "71039-2"),
        ("71001-19", "Mr. Gold", "col10-17"),
        ("71039-14", "Marvel Series 2 - Sealed Box", None),
        ("79999-2", "Figure of an unmapped series", None),
    ],
)
def test_a_series_entry_has_its_bricklink_number(session, set_number, name, expected):
    store_sets(session, build_set(set_number, name=name, category="collectible"))

    assert load_set(session, set_number)["bricklink_number"] == expected


def test_a_later_series_takes_its_bricklink_number_from_the_mappings(session):
    mappings = [build_mapping("79999-2", "BL", "col99-2")]
    store_sets(session, *build_series("79999"), external_ids=mappings)

    assert load_set(session, "79999-2")["bricklink_number"] == "col99-2"


@pytest.mark.parametrize(("external_id", "expected"), [("1000-1", None), ("LOC214-1", "LOC214-1")])
def test_only_a_different_bricklink_number_is_served(session, external_id, expected):
    store_sets(session, build_set("1000"), external_ids=[build_mapping("1000", "BL", external_id)])

    assert load_set(session, "1000")["bricklink_number"] == expected


def test_a_second_edition_does_not_take_the_bricklink_number_of_the_first(session):
    mappings = [build_mapping("1000-2", "BL", "1000-1")]
    store_sets(session, build_set("1000"), build_set("1000-2"), external_ids=mappings)

    assert load_set(session, "1000-2")["bricklink_number"] is None


def load_owner_counts(session):
    return [load_set(session, set_number)["owner_count"] for set_number in ("1000", "1000-2")]


def test_details_go_to_the_set_that_the_brickset_number_names(session):
    mappings = [build_mapping("1000-2", "BS", "1000-1")]
    store_sets(session, build_set("1000"), build_set("1000-2"), external_ids=mappings)

    store_details(session, "1000", owner_count=7)

    assert load_owner_counts(session) == [None, 7]


def test_editions_share_the_details_of_one_brickset_entry(session):
    store_sets(
        session,
        build_set("1000", name="Race Car (First Edition)"),
        build_set("1000-2", name="Race Car (Second Edition)"),
        external_ids=[build_mapping("1000-2", "BS", "1000-1")],
    )

    store_details(session, "1000", owner_count=7)

    assert load_owner_counts(session) == [7, 7]


def test_a_variant_that_brickset_numbers_differently_rejects_its_own_number(session):
    store_sets(session, build_set("1000"), external_ids=[build_mapping("1000", "BS", "1000-2")])

    assert store_details(session, "1000", owner_count=7).skipped_count == 1
