"""Turns observations of sold prices into market prices. Every function is pure."""

import datetime

import polars as pl

from studbook.prices.schemas import PriceSource

CONDITIONS = ("new", "used")
PREFERRED_SOURCE = PriceSource.MARKET_A
# A price is live for this long after its date.
LIVE_PERIOD = datetime.timedelta(days=30)

# The declaration order of PriceSource breaks ties between sources.
_SOURCE_TYPE = pl.Enum(PriceSource)


def build_price_series(
    observations: pl.DataFrame, today: datetime.date, id_column: str = "set_number"
) -> pl.DataFrame:
    """Returns `id_column`, `date`, and each condition's `_price` and `_price_source`, in order.

    `observations` is the result of `mark_set_aside_prices`. All prices of one item and condition
    come from the source that is current on `today`, so no step of a series is a switch of source.
    Even earlier prices of another source are omitted, because clients read each step as profit.
    A price is null on a date on which that source did not report the condition.
    """
    new_prices, used_prices = (
        _build_condition_series(observations, today, id_column, condition)
        for condition in CONDITIONS
    )
    keys = [id_column, "date"]
    return new_prices.join(used_prices, on=keys, how="full", coalesce=True).sort(keys)


def _build_condition_series(
    observations: pl.DataFrame, today: datetime.date, id_column: str, condition: str
) -> pl.DataFrame:
    price_column = f"{condition}_price"
    source, date = pl.col("source"), pl.col("date")
    prices = observations.filter(
        pl.col(price_column).is_not_null(), ~pl.col(f"is_{price_column}_set_aside")
    ).select(id_column, date, price_column, source.cast(_SOURCE_TYPE))
    is_preferred = (source == PREFERRED_SOURCE) & (date >= today - LIVE_PERIOD)
    current_sources = (
        prices.group_by(id_column, source)
        .agg(date.max())
        .sort(is_preferred, date, source, descending=[True, True, False])
        .unique(id_column, keep="first")
    )
    return prices.join(current_sources, on=[id_column, "source"], how="semi").rename(
        {"source": f"{price_column}_source"}
    )
