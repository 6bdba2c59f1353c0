import pytest

from studbook.prices.outliers import mark_set_aside_prices
from tests.factories import build_observation, build_observation_frame
from tests.prices.factories import build_series


def clean_daily_prices(prices):
    observations = (build_observation(day, price) for day, price in enumerate(prices))
    return build_series(build_observation_frame(*observations))["new_price"].to_list()


def list_set_aside_prices(*observations):
    rows = mark_set_aside_prices(build_observation_frame(*observations))
    return [
        *rows.filter("is_new_price_set_aside")["new_price"],
        *rows.filter("is_used_price_set_aside")["used_price"],
    ]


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


@pytest.mark.parametrize(("age_days", "expected_prices"), [(119, [2862]), (120, [])])
def test_a_jump_is_set_aside_while_the_price_before_it_is_recent(age_days, expected_prices):
    prices = list_set_aside_prices(build_observation(-age_days, 53), build_observation(0, 2862))

    assert prices == expected_prices


@pytest.mark.parametrize(("sold_count", "expected_prices"), [(5, [2862]), (4, [])])
def test_a_jump_is_set_aside_if_an_old_price_rests_on_five_sales(sold_count, expected_prices):
    prices = list_set_aside_prices(
        build_observation(-400, 53, sold_count=sold_count), build_observation(0, 2862)
    )

    assert prices == expected_prices


def test_a_jump_from_an_old_price_is_set_aside_once_the_next_sale_returns():
    prices = list_set_aside_prices(
        build_observation(-400, 53), build_observation(-10, 2862), build_observation(0, 55)
    )

    assert prices == [2862]


def test_an_uncontradicted_lone_sale_is_a_price():
    assert list_set_aside_prices(build_observation(0, 4000, sold_count=1)) == []


@pytest.mark.parametrize(("age_days", "expected_prices"), [(10, [4000]), (400, [])])
def test_a_recent_price_at_another_source_contradicts_a_lone_sale(age_days, expected_prices):
    prices = list_set_aside_prices(
        build_observation(-age_days, 100, source="marketB"),
        build_observation(0, 4000, sold_count=1),
    )

    assert prices == expected_prices


def test_a_well_traded_price_contradicts_another_source():
    prices = list_set_aside_prices(
        build_observation(-40, 100, sold_count=20), build_observation(0, 900, source="marketB")
    )

    assert prices == [900]


def test_a_used_price_of_another_date_contradicts_a_lone_new_sale():
    prices = list_set_aside_prices(
        build_observation(-20, used_price=900), build_observation(0, 12, sold_count=1)
    )

    assert prices == [12]


def test_a_well_traded_new_price_contradicts_a_far_higher_used_price():
    assert list_set_aside_prices(build_observation(0, 12, 900, sold_count=20)) == [900]


def test_a_price_without_a_sold_count_takes_the_last_known_one():
    prices = list_set_aside_prices(
        build_observation(-280, 75, sold_count=26), build_observation(0, 92, 670)
    )

    assert prices == [670]


@pytest.mark.parametrize(("used_price", "expected_prices"), [(9.99, [9.99]), (10, [])])
def test_a_used_price_under_one_percent_of_the_new_price_is_set_aside(used_price, expected_prices):
    assert list_set_aside_prices(build_observation(0, 1000, used_price)) == expected_prices
