import datetime
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from studbook.sources.sales import Sale, compute_prices_by_date
from tests.sources.responses import TODAY


def build_sale(price, days_ago=0):
    return Sale(TODAY - datetime.timedelta(days=days_ago), Decimal(price))


def test_price_is_a_geometric_mean_that_favors_the_later_sale():
    sales = [build_sale("133.10"), build_sale(100, days_ago=1)]

    # The cube root of 100 * 133.1 * 133.1.
    assert compute_prices_by_date(sales, TODAY) == {TODAY: 121}


def test_two_outliers_are_clipped():
    sales = [build_sale(1, days_ago=1)] * 2 + [build_sale(100)] * 8

    # Each counts as 100 / 1.5, and together they have 3 of 55 weights.
    assert compute_prices_by_date(sales, TODAY) == {TODAY: Decimal("97.81")}


@settings(derandomize=True, deadline=None)
@given(
    sales=st.lists(st.builds(build_sale, st.integers(80, 120), st.integers(0, 180)), min_size=2),
    outlier=st.builds(build_sale, st.integers(1, 50) | st.integers(190, 9999), st.integers(0, 180)),
)
def test_single_outlier_changes_no_price(sales, outlier):
    assert compute_prices_by_date([*sales, outlier], TODAY) == compute_prices_by_date(sales, TODAY)


def test_lone_sale_is_the_price():
    assert compute_prices_by_date([build_sale(4000)], TODAY) == {TODAY: 4000}


@pytest.mark.parametrize(
    ("prices", "expected"), [([100, 300], True), ([100, 301], False), ([], False)]
)
def test_unconfirmed_sales_give_a_price_unless_they_contradict_each_other(prices, expected):
    sales = [build_sale(price) for price in prices]

    assert (TODAY in compute_prices_by_date(sales, TODAY)) is expected


def test_three_sales_move_the_price_most_of_the_way_to_a_new_level():
    sales = [build_sale(100, days_ago=90)] * 20 + [build_sale(400, days_ago=3)] * 3

    assert 300 < compute_prices_by_date(sales, TODAY)[TODAY] < 400


def test_sales_before_the_sample_window_do_not_count():
    sales = [build_sale(100, days_ago=46)] * 20 + [build_sale(130)] * 10

    assert compute_prices_by_date(sales, TODAY)[TODAY] == 130


def test_history_has_a_point_on_the_last_sale_date_of_each_week():
    dates = [datetime.date(2026, 9, 7), datetime.date(2026, 9, 10), datetime.date(2026, 12, 1)]
    sales = [Sale(date, Decimal(100)) for date in dates]

    assert list(compute_prices_by_date(sales, TODAY)) == [dates[1], dates[2], TODAY]


def test_price_without_a_recent_sale_keeps_the_date_of_the_last_sale():
    sales = [build_sale(100, days_ago=31)] * 2

    assert compute_prices_by_date(sales, TODAY) == {datetime.date(2026, 11, 15): 100}
