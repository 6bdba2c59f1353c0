"""Derives a price series from the dated sales of one item in one condition."""

import datetime
import math
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise
from statistics import fmean, median

from studbook.prices.money import round_to_cents

CONFIRMATION_RATIO = Decimal("1.5")
CONTRADICTION_RATIO = 3
RECENT_SALE_PERIOD = datetime.timedelta(days=30)
SAMPLE_WINDOW = datetime.timedelta(days=45)
MIN_SAMPLE_SIZE = 10
MAX_LOG_DEVIATION = math.log(1.5)


@dataclass(frozen=True, slots=True)
class Sale:
    """One order. Its quantity carries no weight, or one bulk order could decide the median."""

    date: datetime.date
    unit_price: Decimal


def compute_prices_by_date(sales: list[Sale], today: datetime.date) -> dict[datetime.date, Decimal]:
    """Returns a price for the last sale date of each week, and for `today` if a sale is recent."""
    sorted_sales = sorted(_drop_outliers(sales), key=lambda sale: sale.date)
    if not sorted_sales:
        return {}
    last_date_by_week = {sale.date.isocalendar()[:2]: sale.date for sale in sorted_sales}
    dates = list(last_date_by_week.values())
    if today - sorted_sales[-1].date <= RECENT_SALE_PERIOD:
        dates.append(today)
    return {date: _compute_price(sorted_sales, date) for date in dates}


def _drop_outliers(sales: list[Sale]) -> list[Sale]:
    """Keeps the sales that another one confirms, with a price within CONFIRMATION_RATIO.

    If there is none, as for a lone sale, all count unless two differ by over CONTRADICTION_RATIO.
    """
    prices = sorted(sale.unit_price for sale in sales)
    confirmed_prices: set[Decimal] = set()
    for lower_price, higher_price in pairwise(prices):
        if higher_price <= lower_price * CONFIRMATION_RATIO:
            confirmed_prices.update((lower_price, higher_price))
    if confirmed_prices:
        return [sale for sale in sales if sale.unit_price in confirmed_prices]
    return sales if prices and prices[-1] <= prices[0] * CONTRADICTION_RATIO else []


def _compute_price(sorted_sales: list[Sale], date: datetime.date) -> Decimal:
    """Returns a geometric mean of the sales up to `date`, in which the nth oldest has weight n.

    The sample is a SAMPLE_WINDOW of sales, or MIN_SAMPLE_SIZE of them. The window ends at the
    latest sale, so that a day without a sale changes nothing. Each price is clipped to
    MAX_LOG_DEVIATION around the median of the newer half.
    """
    known_sales = [sale for sale in sorted_sales if sale.date <= date]
    window_start = known_sales[-1].date - SAMPLE_WINDOW
    sample_size = max(sum(sale.date >= window_start for sale in known_sales), MIN_SAMPLE_SIZE)
    log_prices = [math.log(sale.unit_price) for sale in known_sales[-sample_size:]]
    center = median(log_prices[-(sample_size // 2) :])
    lower_bound, upper_bound = center - MAX_LOG_DEVIATION, center + MAX_LOG_DEVIATION
    clipped_prices = [min(max(price, lower_bound), upper_bound) for price in log_prices]
    mean = fmean(clipped_prices, weights=range(1, len(clipped_prices) + 1))
    return round_to_cents(Decimal(math.exp(mean)))
