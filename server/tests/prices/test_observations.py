import datetime

import pytest
from polars.testing import assert_frame_equal

from studbook.catalog.schemas import ItemKind
from studbook.prices import thinning
from studbook.prices.frames import load_sold_observations
from studbook.prices.store import store_price_observations
from studbook.prices.thinning import load_thinned_observations
from tests.factories import (
    TODAY,
    build_observation,
    build_observation_frame,
    build_set,
    store_new_prices,
    store_sets,
)


@pytest.mark.parametrize(
    ("observation", "expected_reason"),
    [
        (build_observation(0, 10, ref_id="9999"), "not in the catalog"),
        (build_observation(0, 0), "no usable price"),
        (build_observation(50_000, 10), "dated in the future"),
        (build_observation(0, 10, source="model"), "model prices are computed, not imported"),
    ],
)
def test_an_unusable_observation_is_skipped_with_a_reason(session, observation, expected_reason):
    store_sets(session, build_set())

    report = store_price_observations(session, [observation])

    assert (report.loaded_count, list(report.skipped_keys)) == (0, [expected_reason])


def test_observations_of_one_source_and_date_are_merged(session):
    store_sets(session, build_set())
    store_price_observations(session, [build_observation(0, new_price=100, used_price=60)])

    store_price_observations(session, [build_observation(0, new_price=105)])

    assert load_sold_observations(session).select("new_price", "used_price").rows() == [(105, 60)]


def test_a_long_history_is_loaded_completely(session):
    store_sets(session, build_set("1000"), build_set("2000"))
    observations = [build_observation(-age, 100 + age, sold_count=age) for age in range(400)]
    observations.append(build_observation(0, used_price=0.05, ref_id="2000", listed_count=3))
    store_price_observations(session, observations)

    loaded_frame = load_sold_observations(session)

    assert_frame_equal(loaded_frame, build_observation_frame(*observations), check_row_order=False)


def load_thinned_dates(session, day_count):
    store_sets(session, build_set())
    store_new_prices(session, dict.fromkeys(range(-day_count, 1), 100))
    return sorted(load_thinned_observations(session, ItemKind.SET, TODAY)["date"])


def test_thinning_keeps_every_day_of_the_last_year(session):
    assert len(load_thinned_dates(session, day_count=366)) == 367


def test_thinning_keeps_the_last_day_of_each_earlier_half_year(session):
    assert load_thinned_dates(session, day_count=800)[:-367] == [
        datetime.date(2023, 6, 30),
        datetime.date(2023, 12, 31),
        datetime.date(2024, 6, 14),
    ]


@pytest.mark.parametrize(("kind", "ref_id"), [(ItemKind.SET, "1000"), (ItemKind.MINIFIG, "fig-1")])
def test_thinning_keeps_the_last_price_of_each_condition(session, kind, ref_id):
    store_sets(session, build_set(minifig_quantities={"fig-1": 1}))
    store_new_prices(session, {-700: 100}, ref_id, used_price=60)
    store_new_prices(session, {-699: 100, 0: 100}, ref_id)

    used_prices = load_thinned_observations(session, kind, TODAY)["used_price"]

    assert used_prices.drop_nulls().to_list() == [60]


def test_thinning_reads_every_batch_of_items(session, monkeypatch):
    monkeypatch.setattr(thinning, "BATCH_ITEM_COUNT", 2)
    set_numbers = ["10", "10-2", "9", "COMCON1", "tru1"]
    store_sets(session, *map(build_set, set_numbers))
    for set_number in set_numbers:
        store_new_prices(session, {0: 100}, set_number)

    observations = load_thinned_observations(session, ItemKind.SET, TODAY)

    assert sorted(observations["set_number"]) == set_numbers
