"""Derives a price series from the dated sales of one item in one condition."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise
from statistics import median

from studbook.prices.money import round_to_cents

CONFIRMATION_RATIO = Decimal("1.5")
PRICE_WINDOW = datetime.timedelta(days=30)
MIN_SAMPLE_SIZE = 5


@dataclass(frozen=True, slots=True)
class Sale:
    """One order. Its quantity carries no weight, or one bulk order could decide the median."""

    date: datetime.date
    unit_price: Decimal


def compute_prices_by_date(sales: list[Sale], today: datetime.date) -> dict[datetime.date, Decimal]:
    """Returns a price for the last sale date of each week, and for `today` if a sale is recent."""
    confirmed_sales = sorted(_drop_unconfirmed_sales(sales), key=lambda sale: sale.date)
    if not confirmed_sales:
        return {}
    last_date_by_week = {sale.date.isocalendar()[:2]: sale.date for sale in confirmed_sales}
    dates = list(last_date_by_week.values())
    if today - confirmed_sales[-1].date <= PRICE_WINDOW:
        dates.append(today)
    return {date: _compute_price(confirmed_sales, date) for date in dates}


def _drop_unconfirmed_sales(sales: list[Sale]) -> list[Sale]:
    """Keeps a sale only if the price of another one is within CONFIRMATION_RATIO of it."""
    confirmed_prices: set[Decimal] = set()
    for lower_price, higher_price in pairwise(sorted(sale.unit_price for sale in sales)):
        if higher_price <= lower_price * CONFIRMATION_RATIO:
            confirmed_prices.update((lower_price, higher_price))
    return [sale for sale in sales if sale.unit_price in confirmed_prices]


def _compute_price(sorted_sales: list[Sale], date: datetime.date) -> Decimal:
    """Returns the median of the sales up to `date`: a PRICE_WINDOW of them, or MIN_SAMPLE_SIZE.

    The window ends at the latest sale, so that the price changes only when something sells.
    """
    known_sales = [sale for sale in sorted_sales if sale.date <= date]
    window_start = known_sales[-1].date - PRICE_WINDOW
    sample_size = max(sum(sale.date >= window_start for sale in known_sales), MIN_SAMPLE_SIZE)
    return round_to_cents(median(sale.unit_price for sale in known_sales[-sample_size:]))
