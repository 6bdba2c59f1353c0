"""Ranks well-traded sets by the rise of their new market price. Every function is pure.

Each ranking holds `set_number` and the fields of `PriceGain`, highest gain first.
"""

import datetime

import polars as pl

from studbook.prices.series import LIVE_PERIOD

GAIN_PERIOD = datetime.timedelta(days=7)
MAX_END_PRICE_AGE = datetime.timedelta(days=2)

MIN_START_PRICE = 20
MIN_SOLD_COUNT = 30
MIN_WEEKLY_SALE_COUNT = 3
MIN_DISTINCT_PRICE_COUNT = 3

# Sampling error alone moves a price by about 37% / √sold_count a week, so among thousands of sets
# the highest gains are errors. A gain over LARGE_GAIN_PERCENT must exceed four of those deviations.
LARGE_GAIN_PERCENT = 10
NOISE_PERCENT_PER_SALE = 4 * 37


def compute_weekly_gains(
    series: pl.DataFrame, observations: pl.DataFrame, today: datetime.date
) -> pl.DataFrame:
    """Compares the current price with the one that was live GAIN_PERIOD ago."""
    start_date = today - GAIN_PERIOD
    changes = _compute_changes(series, pl.lit(start_date)).filter(
        pl.col("start_date") >= start_date - LIVE_PERIOD,
        pl.col("end_date") >= today - MAX_END_PRICE_AGE,
    )
    return _rank_gains(changes, observations).with_columns(start_date=start_date, end_date=today)


def compute_latest_gains(series: pl.DataFrame, observations: pl.DataFrame) -> pl.DataFrame:
    """Compares each of the newest prices with the last one at least GAIN_PERIOD before it."""
    changes = _compute_changes(series, pl.col("date").last() - GAIN_PERIOD).filter(
        pl.col("end_date") >= pl.col("end_date").max() - LIVE_PERIOD
    )
    return _rank_gains(changes, observations)


def _compute_changes(series: pl.DataFrame, latest_start_date: pl.Expr) -> pl.DataFrame:
    price, date = pl.col("new_price"), pl.col("date")
    return (
        series.filter(price.is_not_null())
        .group_by("set_number")
        .agg(
            source=pl.col("new_price_source").last().cast(pl.String),
            start_price=price.filter(date <= latest_start_date).last(),
            start_date=date.filter(date <= latest_start_date).last(),
            end_price=price.last(),
            end_date=date.last(),
        )
    )


def _rank_gains(changes: pl.DataFrame, observations: pl.DataFrame) -> pl.DataFrame:
    percent = (100 * (pl.col("end_price") / pl.col("start_price") - 1)).round(1)
    noise_percent = NOISE_PERCENT_PER_SALE / pl.col("sold_count").sqrt()
    return (
        changes.join(_find_well_traded_sets(observations), on=["set_number", "source"])
        .filter(percent > 0, pl.col("start_price") >= MIN_START_PRICE)
        .remove(percent > LARGE_GAIN_PERCENT, percent < noise_percent)
        .select("set_number", "start_date", "end_date", percent=percent)
        .sort("percent", "set_number", descending=[True, False])
    )


def _find_well_traded_sets(observations: pl.DataFrame) -> pl.DataFrame:
    """Goes by each source's latest counts or, if no source reports any, by how often prices moved.

    Only a source that dates its sales has a `weekly_sale_count` to fall short of.
    """
    sources = (
        observations.drop_nulls("new_price")
        .group_by("set_number", "source")
        .agg(
            pl.col("sold_count", "weekly_sale_count").sort_by("date").drop_nulls().last(),
            distinct_price_count=pl.col("new_price").n_unique(),
        )
    )
    if sources["sold_count"].count() == 0:
        return sources.filter(pl.col("distinct_price_count") >= MIN_DISTINCT_PRICE_COUNT)
    return sources.filter(pl.col("sold_count") >= MIN_SOLD_COUNT).remove(
        pl.col("weekly_sale_count") < MIN_WEEKLY_SALE_COUNT
    )
