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

# Among thousands of sets, the highest gains are sampling errors. A gain over SMALL_GAIN_PERCENT
# therefore counts only if it reaches MIN_Z_SCORE standard errors.
SMALL_GAIN_PERCENT = 5
MIN_Z_SCORE = 3.5
SALE_DEVIATION_PERCENT = 22
# A sale of the last week has a weight of about this over `sold_count` in a source's price.
RECENT_SALE_WEIGHT = 8
WEEKS_PER_SOLD_COUNT = 26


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
    return (
        changes.join(_find_well_traded_sets(observations), on=["set_number", "source"])
        .filter(percent > 0, pl.col("start_price") >= MIN_START_PRICE)
        .remove(percent > SMALL_GAIN_PERCENT, percent < MIN_Z_SCORE * _compute_standard_error())
        .select("set_number", "start_date", "end_date", percent=percent)
        .sort("percent", "set_number", descending=[True, False])
    )


def _compute_standard_error() -> pl.Expr:
    """Returns the percentage by which a week of sales moves a price whose true level is flat."""
    sold_count = pl.col("sold_count")
    sale_count = pl.coalesce("weekly_sale_count", sold_count / WEEKS_PER_SOLD_COUNT)
    return SALE_DEVIATION_PERCENT * sale_count.sqrt() * RECENT_SALE_WEIGHT / sold_count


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
