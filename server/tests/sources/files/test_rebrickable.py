import pytest

from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.rebrickable import parse_rebrickable_catalog
from tests.sources.files.rebrickable_files import build_rebrickable_files


def parse_first_set(**lines_by_name):
    return parse_rebrickable_catalog(build_rebrickable_files(**lines_by_name)).sets[0]


@pytest.mark.parametrize(
    ("themes", "expected_names"),
    [
        (["1,Police,2", "2,City,"], ("City", "Police")),
        (["1,LEGO Ideas and CUUSOO,"], ("Ideas", None)),
        (["1,City,2", "2,Advent,3", "3,Seasonal,"], ("Seasonal", "Advent / City")),
        (
            ["1,Series 9 Minifigures,2", "2,Collectible Minifigures,"],
            ("Collectible Minifigures", "Series 9"),
        ),
    ],
)
def test_the_theme_tree_gives_theme_and_subtheme(themes, expected_names):
    record = parse_first_set(themes=themes)

    assert (record.theme, record.subtheme) == expected_names


@pytest.mark.parametrize(
    ("themes", "expected_category"),
    [
        (["1,Story Books,2", "2,Books,"], "book"),
        (["1,Key Chain,2", "2,Gear,"], "gear"),
        (["1,Database Sets,2", "2,Other,"], "placeholder"),
        (["1,Shrek,2", "2,Collectible Minifigures,"], "collectible"),
        (["1,Technic,"], "set"),
    ],
)
def test_the_theme_gives_the_category(themes, expected_category):
    assert parse_first_set(themes=themes).category == expected_category


def test_a_blind_packed_series_is_collectible_in_any_theme():
    sets = ["1000-1,Road Roller,2026,1,39,", "1000-0,Machines - Random Box,2026,1,0,"]

    assert parse_first_set(sets=sets).category == "collectible"


def test_a_set_of_sets_is_a_bundle_with_their_pieces():
    record = parse_first_set(
        sets=["2000-1,Twin Pack,2018,1,0,", "1000-1,Harbour,2018,1,500,"],
        inventories=["7,1,2000-1"],
        inventory_sets=["7,1000-1,2"],
    )

    assert (record.category, record.pieces) == ("bundle", 1000)


def test_only_the_lowest_inventory_version_counts():
    record = parse_first_set(
        inventories=["7,5,1000-1", "8,2,1000-1"],
        inventory_minifigs=["7,fig-000001,1", "8,fig-000001,3"],
    )

    assert record.minifig_quantities == {"fig-000001": 3}


def test_only_the_mappings_of_known_systems_are_read():
    lines = ["1000-1,BL,1000-1", "1000-1,BO,55", "1000-1,BS,1000-2", "1000-1,LD,7"]

    catalog = parse_rebrickable_catalog(build_rebrickable_files(set_mappings=lines))

    assert [record.external_system for record in catalog.external_ids] == ["BL", "BO", "BS"]


def test_the_mappings_file_is_optional():
    files = build_rebrickable_files()
    del files["set_mappings"]

    assert parse_rebrickable_catalog(files).external_ids == []


def test_a_missing_file_is_named():
    files = build_rebrickable_files()
    del files["themes"]

    with pytest.raises(MalformedFileError, match=r"missing: themes\.csv"):
        parse_rebrickable_catalog(files)


def test_a_cycle_of_themes_is_rejected():
    with pytest.raises(MalformedFileError, match="does not lead to a root theme"):
        parse_first_set(themes=["1,City,2", "2,Town,1"])


def test_a_no_break_space_in_a_name_becomes_a_space():
    assert parse_first_set(sets=["1000-1,Fire\u00a0Station,2018,1,500,"]).name == "Fire Station"
