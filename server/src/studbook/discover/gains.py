"""Ranks sets by the rise of their new market price. Every function is pure.

Each returns `set_number` and the fields of `PriceGain`, highest gain first.
"""

import datetime

import polars as pl

from studbook.prices.series import LIVE_PERIOD

GAIN_PERIOD = datetime.timedelta(days=7)

# Without these limits, long periods rank single sales of cheap or rare sets first.
MIN_SOLD_COUNT = 30
MIN_DISTINCT_PRICE_COUNT = 3
MIN_START_PRICE = 20


def compute_weekly_gains(series: pl.DataFrame, today: datetime.date) -> pl.DataFrame:
    """Compares the current price with the one that was live GAIN_PERIOD ago."""
    start_date = today - GAIN_PERIOD
    price, date = pl.col("new_price"), pl.col("date")
    return _rank_gains(
        series.filter(price.is_not_null(), date >= start_date - LIVE_PERIOD)
        .group_by("set_number")
        .agg(start_price=price.filter(date <= start_date).last(), end_price=price.last())
        .with_columns(start_date=start_date, end_date=today)
    )


def compute_latest_gains(series: pl.DataFrame, observations: pl.DataFrame) -> pl.DataFrame:
    """Compares the last two prices of the well-traded sets that were priced most recently."""
    price, date = pl.col("new_price"), pl.col("date")
    return _rank_gains(
        series.filter(price.is_not_null())
        .join(_find_well_traded_sets(observations), on="set_number", how="semi")
        .sort("date")
        .group_by("set_number")
        .agg(
            start_price=price.tail(2).first(),
            end_price=price.last(),
            start_date=date.tail(2).first(),
            end_date=date.last(),
        )
        .filter(
            pl.col("start_price") >= MIN_START_PRICE,
            pl.col("end_date") >= pl.col("end_date").max() - LIVE_PERIOD,
        )
    )


def _find_well_traded_sets(observations: pl.DataFrame) -> pl.DataFrame:
    """Goes by the latest sales count or, if no source reports any, by how often prices moved."""
    counted = observations.drop_nulls("sold_count")
    if counted.is_empty():
        distinct_prices = observations.drop_nulls("new_price").unique(["set_number", "new_price"])
        price_counts = distinct_prices.group_by("set_number").len()
        return price_counts.filter(pl.col("len") >= MIN_DISTINCT_PRICE_COUNT)
    latest_counts = counted.sort("date", "sold_count").unique("set_number", keep="last")
    return latest_counts.filter(pl.col("sold_count") >= MIN_SOLD_COUNT)


def _rank_gains(changes: pl.DataFrame) -> pl.DataFrame:
    percent = (100 * (pl.col("end_price") / pl.col("start_price") - 1)).round(1)
    return (
        changes.select("set_number", "start_date", "end_date", percent=percent)
        .filter(pl.col("percent") > 0)
        .sort("percent", "set_number", descending=[True, False])
    )
