import pytest

from studbook.catalog.bag_matching import match_bag_codes
from studbook.catalog.frames import load_bag_codes, load_minifigs, load_sets
from studbook.catalog.records import BagCodeRecord
from studbook.catalog.store import store_bag_codes
from tests.factories import TODAY, build_series, store_sets


def match_names(session, names, release_year=None, column="set_number"):
    records = [
        BagCodeRecord(code=f"600000{index}", series="Series", name=name, release_year=release_year)
        for index, name in enumerate(names)
    ]
    store_bag_codes(session, records)
    sets = load_sets(session, TODAY)
    frames = (load_bag_codes(session), sets, load_minifigs(session, sets))
    return match_bag_codes(*frames).sort("code")[column].to_list()


@pytest.mark.parametrize(
    ("name", "catalog_name"),
    [
        ("E-Sports Gamer", "E-SPORTS GAMER"),
        ("Dalmation", "Dalmatian Suit"),
        ("Soccer Goalkeeper", "Football Goalkeeper"),
        ("Red Bull", "RB20"),
    ],
)
def test_a_differently_spelled_name_matches(session, name, catalog_name):
    store_sets(session, *build_series("7100", ["Harpy", catalog_name]))

    assert match_names(session, ["Harpy", name]) == ["7100-2", "7100-3"]


def test_a_name_matches_only_within_the_best_series(session):
    store_sets(
        session, *build_series("7100", ["Harpy", "Sprinter"]), *build_series("7200", ["Vampire"])
    )

    assert match_names(session, ["Harpy", "Sprinter", "Vampire"]) == ["7100-2", "7100-3", None]


def test_a_series_that_the_catalog_lacks_matches_nothing(session):
    store_sets(session, *build_series("7100", ["Vampire", "Chef", "Diver"]))

    assert match_names(session, ["Vampire", "Pilot", "Judge"]) == [None, None, None]


def test_the_release_year_separates_series_with_the_same_names(session):
    store_sets(
        session,
        *build_series("7100", ["Ferrari"], year=2020),
        *build_series("7200", ["Ferrari"], year=2024),
    )

    assert match_names(session, ["Ferrari"], release_year=2023) == ["7200-2"]


def test_the_last_name_of_a_series_matches_by_elimination(session):
    names = ["Chef", "Diver", "Pilot", "Judge", "Harpy", "Sprinter"]
    store_sets(session, *build_series("7100", [*names, "Rabbit Suit"]))

    assert match_names(session, [*names, "Cute Bunny"])[-1] == "7100-8"


def test_a_pack_of_two_figures_links_to_the_first_one_named(session):
    name = "Nurse & Sleeping Baby"
    store_sets(
        session,
        *build_series("7100", [name], minifig_quantities={"fig-1": 1, "fig-2": 1}),
        minifig_names={"fig-1": "Sleeping Baby", "fig-2": "Nurse"},
    )

    assert match_names(session, [name], column="fig_id") == ["fig-2"]


@pytest.mark.parametrize(
    ("column", "expected"), [("name", "Dalmatian Suit"), ("series", "Animals")]
)
def test_a_matched_code_takes_the_spelling_of_the_catalog(session, column, expected):
    store_sets(session, *build_series("7100", ["Dalmatian Suit"], name="Animals"))

    assert match_names(session, ["Dalmation"], column=column) == [expected]
