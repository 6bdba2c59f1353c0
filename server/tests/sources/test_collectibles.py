import pytest

from studbook.sources.collectibles import get_bricklink_number
from tests.sources.responses import build_item


@pytest.mark.parametrize(
    ("set_number", "expected"),
    [("75192", "75192-1"), ("620-3", "620-3"), ("Build-a-Mini", "Build-a-Mini-1")],
)
def test_regular_set_gains_its_variant(set_number, expected):
    assert get_bricklink_number(build_item(set_number)) == expected


@pytest.mark.parametrize(
    ("set_number", "name", "pieces", "expected"),
    [
        ("71039-0", "Marvel Series 2 - Random Box", 0, "71039-1"),
        ("71039", "Agatha Harkness", 13, "colmar2-1"),
        ("71039-2", "Moon Knight", 10, "colmar2-2"),
        ("71039-13", "Marvel Series 2 - Complete - All Sets", 0, "71039-2"),
        ("71027-17", "Series 20 - Complete", 0, "71027-2"),
        ("71001-19", "Mr. Gold", 8, "col10-17"),
        ("71001-17", "Series 10 - Complete - All Sets", 0, "71001-2"),
        ("71049-14", "Race Car Series 1 - Sealed Box", 0, None),
        ("41775-15", "Unikitty! Series 1 - Complete - All Parts", 155, None),
        ("79999-2", "Figure of an unknown series", 8, None),
    ],
)
def test_series_entry_is_translated(set_number, name, pieces, expected):
    item = build_item(set_number, name=name, pieces=pieces, is_series_entry=True)

    assert get_bricklink_number(item) == expected


def test_catalog_mapping_takes_precedence():
    item = build_item("79999-2", pieces=8, is_series_entry=True, bricklink_id="col99-2")

    assert get_bricklink_number(item) == "col99-2"


def test_minifig_without_a_mapping_has_no_number():
    assert get_bricklink_number(build_item("fig-000001")) is None
