"""Invented prices and exchange rates. Each is a pure function of its item and date."""

import datetime
import math
import random
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from dev.sample.rows import REFERENCE_DATE, Sample
from studbook.catalog.schemas import Currency, ItemKind
from studbook.prices.records import FxRateRecord

HISTORY_DAYS = 3 * 365
# The period in days and the relative amplitude of each sine wave of a price.
WAVES = ((900, 0.03), (260, 0.016), (70, 0.009), (17, 0.005), (4.3, 0.004))
# A set's market price on its exit date, relative to its retail price.
EXIT_PRICE_RATIO = 0.9
REFERENCE_RATES = {
    Currency.GBP: 0.76,
    Currency.EUR: 0.87,
    Currency.CAD: 1.38,
    Currency.AUD: 1.5,
    Currency.ILS: 3.3,
}


@dataclass(frozen=True)
class TradedItem:
    kind: ItemKind
    ref_id: str
    theme: str
    reference_price: float
    launch_date: datetime.date
    exit_date: datetime.date | None = None
    retail_price: float | None = None
    is_thinly_traded: bool = False


def list_traded_items(sample: Sample) -> list[TradedItem]:
    sets = [
        TradedItem(
            kind=ItemKind.SET,
            ref_id=row.set_number,
            theme=row.theme,
            reference_price=row.reference_price,
            launch_date=row.launch_date,
            exit_date=row.exit_date,
            retail_price=float(row.retail_usd) if row.retail_usd else None,
            is_thinly_traded=row.is_thinly_traded,
        )
        for row in sample.sets
        if row.reference_price
    ]
    sets_by_number = {row.set_number: row for row in sample.sets}
    minifigs = [
        TradedItem(
            kind=ItemKind.MINIFIG,
            ref_id=row.fig_id,
            theme=sets_by_number[row.set_number].theme,
            reference_price=row.reference_price,
            launch_date=sets_by_number[row.set_number].launch_date,
        )
        for row in sample.minifigs
        if row.reference_price
    ]
    return sets + minifigs


def simulate_new_price(item: TradedItem, date: datetime.date) -> float:
    fluctuation = simulate_fluctuation(item.ref_id, date)
    theme_fluctuation = 0.6 * simulate_fluctuation(item.theme, date)
    return _compute_trend_price(item, date) * (1 + fluctuation + theme_fluctuation)


def simulate_used_ratio(item: TradedItem, date: datetime.date) -> float:
    """Returns the used price divided by the new price."""
    seed = f"{item.ref_id} used"
    return draw_constant(seed, 0.6, 0.8) * (1 + simulate_fluctuation(seed, date))


def simulate_fx_rates(today: datetime.date) -> list[FxRateRecord]:
    dates = [today - datetime.timedelta(days=age) for age in range(HISTORY_DAYS)]
    return [
        FxRateRecord(
            currency=currency,
            date=date,
            per_usd=round(Decimal(rate * (1 + 0.5 * simulate_fluctuation(currency, date))), 6),
        )
        for currency, rate in REFERENCE_RATES.items()
        for date in dates
        if date.isoweekday() <= 5
    ]


def simulate_fluctuation(seed: str, date: datetime.date) -> float:
    """Returns a relative deviation of a few percent, which changes smoothly with `date`."""
    day_number = date.toordinal()
    return sum(
        amplitude * math.sin(math.tau * day_number / period)
        for period, amplitude in _draw_waves(seed)
    )


@cache
def draw_constant(seed: str, minimum: float, maximum: float) -> float:
    return random.Random(seed).uniform(minimum, maximum)


@cache
def _draw_waves(seed: str) -> list[tuple[float, float]]:
    generator = random.Random(seed)
    return [
        (period * generator.uniform(0.7, 1.4), amplitude * generator.uniform(0.4, 1.8))
        for period, amplitude in WAVES
    ]


def _compute_trend_price(item: TradedItem, date: datetime.date) -> float:
    """A retired set moves from its exit price through its reference price, fastest at first."""
    if item.retail_price is None or item.exit_date is None or item.exit_date >= REFERENCE_DATE:
        return item.reference_price
    exit_price = item.retail_price * EXIT_PRICE_RATIO
    retired_years = max((date - item.exit_date).days, 0) / 365
    reference_years = (REFERENCE_DATE - item.exit_date).days / 365
    progress = math.log1p(retired_years / 5) / math.log1p(reference_years / 5)
    return exit_price * math.pow(item.reference_price / exit_price, progress)
