import datetime
from decimal import Decimal

import pytest

from studbook.catalog.records import (
    CatalogRecords,
    ExternalIdRecord,
    ExternalSystem,
    MinifigRecord,
    SetDetailsRecord,
)
from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.catalog.store import store_catalog, store_set_details
from studbook.jobs.candidates import load_candidates
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource
from studbook.prices.store import store_price_observations
from tests.factories import build_mapping, build_series, build_set, store_details, store_sets
from tests.jobs.fakes import store_numbered_sets
from tests.sources.responses import TODAY


def load_candidates_by_id(session):
    candidates = load_candidates(session, PriceSource.MARKET_A, TODAY)
    return {candidate.item.ref_id: candidate for candidate in candidates}


def build_observation(price, days_ago, **overrides):
    return PriceObservation(
        kind=ItemKind.SET,
        ref_id="1001",
        source=PriceSource.MARKET_B,
        date=TODAY - datetime.timedelta(days=days_ago),
        new_price=Decimal(price),
        **overrides,
    )


def test_value_is_the_latest_sold_price_else_retail_else_by_pieces(session):
    store_numbered_sets(session, 3)
    store_set_details(session, [SetDetailsRecord(set_number="1002", retail_usd=Decimal(80))])
    sold = [build_observation(200, days_ago=9), build_observation(300, days_ago=5)]
    store_price_observations(session, [*sold, build_observation(999, days_ago=1, is_asking=True)])

    values = [candidate.value_usd for candidate in load_candidates_by_id(session).values()]

    assert values == [300, 80, 50]


def test_often_sold_and_recent_sets_are_active(session):
    sets = [build_set("1001"), build_set("1002", year=2022), build_set("1003", year=2021)]
    store_sets(session, *sets)
    store_price_observations(session, [build_observation(50, days_ago=1, sold_count=25)])

    flags = [candidate.is_active for candidate in load_candidates_by_id(session).values()]

    assert flags == [True, True, False]


def test_minifig_has_the_owners_of_its_sets(session):
    contents = {"fig-000001": 2}
    store_sets(session, *(build_set(number, minifig_quantities=contents) for number in ("1", "2")))
    store_details(session, "1", owner_count=300)
    store_details(session, "2", owner_count=50)

    assert load_candidates_by_id(session)["fig-000001"].owner_count == 350


def test_withdrawn_unreleased_and_placeholder_sets_are_omitted(session):
    store_numbered_sets(session, 5)
    sets = [
        build_set("1001"),
        build_set("1002", year=2027),
        build_set("1003", year=2026),
        build_set("1004", category=SetCategory.PLACEHOLDER),
    ]
    store_sets(session, *sets)
    tomorrow = TODAY + datetime.timedelta(days=1)
    store_set_details(session, [SetDetailsRecord(set_number="1003", launch_date=tomorrow)])

    assert list(load_candidates_by_id(session)) == ["1001"]


@pytest.mark.parametrize(
    ("set_number", "expected"),
    [("75192", "75192-1"), ("620-3", "620-3"), ("71039-2", "colmar2-2"), ("71039-0", "71039-1")],
)
def test_unmapped_set_has_a_derived_bricklink_id(session, set_number, expected):
    store_sets(session, build_set("75192"), build_set("620-3"), *build_series("71039"))

    assert load_candidates_by_id(session)[set_number].item.bricklink_id == expected


@pytest.mark.parametrize(("set_number", "expected"), [("850001", "850001"), ("850002", None)])
def test_gear_has_only_a_mapped_bricklink_id(session, set_number, expected):
    gear = [build_set(number, category=SetCategory.GEAR) for number in ("850001", "850002")]
    store_sets(session, *gear, external_ids=[build_mapping("850001", "BL", "850001")])

    assert load_candidates_by_id(session)[set_number].item.bricklink_id == expected


def test_set_has_its_mapped_brickowl_id(session):
    store_sets(session, build_set("1001"), external_ids=[build_mapping("1001", "BO", "555")])

    assert load_candidates_by_id(session)["1001"].item.brickowl_id == "555"


@pytest.mark.parametrize(
    ("mapped_ids", "expected"), [(["sw0001"], "sw0001"), (["sw0001a", "sw0001b"], None), ([], None)]
)
def test_minifig_takes_only_an_unambiguous_bricklink_id(session, mapped_ids, expected):
    external_ids = [
        ExternalIdRecord(
            kind=ItemKind.MINIFIG,
            ref_id="fig-000001",
            external_system=ExternalSystem.BRICKLINK,
            external_id=mapped_id,
        )
        for mapped_id in mapped_ids
    ]
    minifigs = [MinifigRecord(fig_id="fig-000001", name="Pilot")]
    catalog = CatalogRecords(sets=[build_set("1001")], minifigs=minifigs, external_ids=external_ids)
    store_catalog(session, catalog)

    assert load_candidates_by_id(session)["fig-000001"].item.bricklink_id == expected
