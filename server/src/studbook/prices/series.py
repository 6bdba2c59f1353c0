"""Turns observations of sold prices into market prices. Every function is pure."""

import datetime

import polars as pl

from studbook.prices.outliers import remove_outliers
from studbook.prices.schemas import PriceSource

CONDITIONS = ("new", "used")
MARKET_SOURCES = tuple(source.value for source in PriceSource if source != PriceSource.MODEL)

# How long an observation counts towards the market price.
LIVE_PERIOD = datetime.timedelta(days=30)
# A lower used price is the sale of a single part under the item's number.
MIN_USED_TO_NEW_RATIO = 0.01


def build_price_series(observations: pl.DataFrame, id_column: str = "set_number") -> pl.DataFrame:
    """Returns `id_column`, `date`, `new_price` and `used_price`, sorted by item and date.

    A price is the median of each source's latest price within LIVE_PERIOD, outliers aside. It
    is null on a date on which no source reported that condition.
    """
    # Integer keys sort several times faster than strings.
    item_type = pl.Enum(observations[id_column].unique().sort())
    is_part_price = pl.col("used_price") < MIN_USED_TO_NEW_RATIO * pl.col("new_price")
    keyed_observations = observations.with_columns(
        used_price=pl.when(is_part_price).then(None).otherwise("used_price"),
        item=pl.col(id_column).cast(item_type),
        source=pl.col("source").cast(pl.Enum(MARKET_SOURCES)),
    )
    new_prices, used_prices = (
        _build_condition_series(keyed_observations, f"{condition}_price")
        for condition in CONDITIONS
    )
    return (
        new_prices.join(used_prices, on=["item", "date"], how="full", coalesce=True)
        .sort("item", "date")
        .select(pl.col("item").cast(pl.String).alias(id_column), "date", "new_price", "used_price")
    )


def _build_condition_series(observations: pl.DataFrame, price_column: str) -> pl.DataFrame:
    prices = observations.select(
        "item", "source", "date", cents=(pl.col(price_column) * 100).round()
    ).filter(pl.col("cents") > 0)
    live_prices = [_get_live_price(source) for source in MARKET_SOURCES]
    median_cents = pl.concat_list(live_prices).list.median().round(mode="half_away_from_zero")
    return (
        remove_outliers(prices)
        .sort("item", "date")
        .select("item", "date", (median_cents / 100).round(2).alias(price_column))
        # Only the last row of a date has seen every source of that date.
        .unique(["item", "date"], keep="last")
    )


def _get_live_price(source: str) -> pl.Expr:
    """Returns the latest price of `source` at or above each row, if it is still live."""
    item, date, cents = (
        pl.when(pl.col("source") == source).then(column).forward_fill()
        for column in ("item", "date", "cents")
    )
    return pl.when(item == pl.col("item"), date >= pl.col("date") - LIVE_PERIOD).then(cents)
