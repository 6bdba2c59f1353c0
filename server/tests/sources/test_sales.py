import datetime
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from studbook.sources.sales import Sale, compute_prices_by_date
from tests.sources.responses import TODAY


def build_sale(price, days_ago=0):
    return Sale(TODAY - datetime.timedelta(days=days_ago), Decimal(price))


def test_price_is_the_median_rounded_to_cents():
    sales = [build_sale(price) for price in ("90", "100.01", "100.02", "130")]

    assert compute_prices_by_date(sales, TODAY) == {TODAY: Decimal("100.02")}


@settings(derandomize=True, deadline=None)
@given(
    sales=st.lists(st.builds(build_sale, st.integers(80, 120), st.integers(0, 180))),
    outlier=st.builds(build_sale, st.integers(1, 50) | st.integers(190, 9999), st.integers(0, 180)),
)
def test_single_outlier_changes_no_price(sales, outlier):
    assert compute_prices_by_date([*sales, outlier], TODAY) == compute_prices_by_date(sales, TODAY)


@pytest.mark.parametrize("prices", [[], [100], [100, 400]])
def test_unconfirmed_sales_give_no_price(prices):
    assert compute_prices_by_date([build_sale(price) for price in prices], TODAY) == {}


def test_price_follows_a_confirmed_rise():
    sales = [build_sale(100, days_ago=90)] * 20 + [build_sale(400, days_ago=3)] * 3

    assert compute_prices_by_date(sales, TODAY)[TODAY] == 400


def test_history_has_a_point_on_the_last_sale_date_of_each_week():
    sales = [
        Sale(datetime.date(2026, 9, 7), Decimal(100)),
        Sale(datetime.date(2026, 9, 10), Decimal(110)),
        Sale(datetime.date(2026, 12, 1), Decimal(130)),
    ]

    assert compute_prices_by_date(sales, TODAY) == {
        datetime.date(2026, 9, 10): 105,
        datetime.date(2026, 12, 1): 110,
        TODAY: 110,
    }


def test_price_without_a_recent_sale_keeps_the_date_of_the_last_sale():
    sales = [build_sale(100, days_ago=31)] * 2

    assert compute_prices_by_date(sales, TODAY) == {datetime.date(2026, 11, 15): 100}
