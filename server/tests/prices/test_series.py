import pytest

from studbook.prices.series import build_price_series
from tests.factories import build_observation, build_observation_frame


def compute_new_prices(*observations):
    return build_price_series(build_observation_frame(*observations))["new_price"].to_list()


def clean_daily_prices(prices):
    return compute_new_prices(*(build_observation(day, price) for day, price in enumerate(prices)))


def test_the_price_is_the_median_of_the_sources():
    prices = compute_new_prices(
        build_observation(0, 100, source="marketA"),
        build_observation(0, 180, source="marketB"),
        build_observation(0, 110, source="auctions"),
    )

    assert prices == [110]


def test_half_a_cent_rounds_up():
    prices = compute_new_prices(
        build_observation(0, 10.02, source="marketA"), build_observation(0, 10.03, source="marketB")
    )

    assert prices == [10.03]


@pytest.mark.parametrize(("age_days", "expected_price"), [(30, 110), (31, 120)])
def test_a_source_counts_for_30_days(age_days, expected_price):
    prices = compute_new_prices(
        build_observation(-age_days, 100, source="marketB"),
        build_observation(0, 120, source="marketA"),
    )

    assert prices[-1] == expected_price


def test_the_prices_of_one_set_do_not_affect_another():
    prices = compute_new_prices(
        build_observation(0, 10, ref_id="1000", source="marketA"),
        build_observation(0, 500, ref_id="2000", source="marketB"),
    )

    assert prices == [10, 500]


@pytest.mark.parametrize(
    ("prices", "expected_prices"),
    [
        pytest.param([100, 101, 900], [100, 101], id="latest-high"),
        pytest.param([100, 101, 9], [100, 101], id="latest-low"),
        pytest.param([100, 900, 102], [100, 102], id="middle"),
        pytest.param([100, 310, 105], [100, 105], id="return-within-ratio"),
        pytest.param([100, 900, 900], [100], id="repeated-without-a-sale"),
        pytest.param([100, 900, 102, 950, 103], [100, 102, 103], id="alternating"),
        pytest.param([100, 900, 9, 102], [100, 102], id="high-then-low"),
        pytest.param([5, 100, 101], [100, 101], id="first"),
    ],
)
def test_an_unconfirmed_jump_is_removed(prices, expected_prices):
    assert clean_daily_prices(prices) == expected_prices


def test_a_jump_of_exactly_three_times_is_kept():
    assert clean_daily_prices([100, 300]) == [100, 300]


def test_the_next_sale_confirms_a_jump():
    assert clean_daily_prices([100, 101, 400, 410]) == [100, 101, 400, 410]


def test_another_source_confirms_a_jump():
    prices = compute_new_prices(
        build_observation(-90, 100),
        build_observation(-60, 101),
        build_observation(0, 400, source="marketA"),
        build_observation(0, 420, source="marketB"),
    )

    assert prices == [100, 101, 410]


@pytest.mark.parametrize(("used_price", "expected_price"), [(9.99, None), (10, 10)])
def test_a_used_price_under_one_percent_of_the_new_price_is_ignored(used_price, expected_price):
    series = build_price_series(build_observation_frame(build_observation(0, 1000, used_price)))

    assert series["used_price"].item() == expected_price
