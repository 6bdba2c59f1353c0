import pytest

from tests.factories import build_observation, build_observation_frame
from tests.prices.factories import build_series


def compute_new_prices(*observations):
    return build_series(build_observation_frame(*observations))["new_price"].to_list()


@pytest.mark.parametrize(("age_days", "expected_prices"), [(30, [100]), (31, [140])])
def test_bricklink_is_the_source_for_30_days(age_days, expected_prices):
    prices = compute_new_prices(
        build_observation(-age_days, 100, source="marketA"),
        build_observation(-1, 140, source="marketB"),
    )

    assert prices == expected_prices


def test_without_bricklink_the_newest_price_decides_the_source():
    prices = compute_new_prices(
        build_observation(-2, 140, source="marketB"), build_observation(-1, 90, source="auctions")
    )

    assert prices == [90]


def test_bricklink_wins_a_tie_between_old_prices():
    prices = compute_new_prices(
        build_observation(-90, 140, source="marketB"), build_observation(-90, 100, source="marketA")
    )

    assert prices == [100]


def test_a_gap_in_the_current_source_is_not_filled_from_another():
    prices = compute_new_prices(
        build_observation(-200, 100, source="marketA"),
        build_observation(-100, 140, source="marketB"),
        build_observation(0, 100, source="marketA"),
    )

    assert prices == [100, 100]


def test_each_condition_has_its_own_source():
    observations = build_observation_frame(
        build_observation(0, 100, source="marketA"), build_observation(0, 140, 70, source="marketB")
    )

    sources = build_series(observations).select("new_price_source", "used_price_source")

    assert sources.rows() == [("marketA", "marketB")]


def test_the_prices_of_one_set_do_not_affect_another():
    prices = compute_new_prices(
        build_observation(0, 10, ref_id="1000", source="marketA", sold_count=50),
        build_observation(0, 500, ref_id="2000", source="marketB"),
    )

    assert prices == [10, 500]
