"""Compacts a price series into the `PriceHistory` that charts draw."""

import datetime

import polars as pl

WEEKLY_PERIOD = datetime.timedelta(days=92)
MONTHLY_PERIOD = datetime.timedelta(days=366)


def build_price_histories(series: pl.DataFrame, today: datetime.date) -> pl.DataFrame:
    """Keeps each set's first point, then the last prices of each week, month or half-year."""
    date = pl.col("date")
    bucket = (
        pl.when(pl.col("set_number").is_first_distinct())
        .then(None)
        .when(date >= today - WEEKLY_PERIOD)
        .then(date.dt.truncate("1w").clip(lower_bound=today - WEEKLY_PERIOD))
        .when(date >= today - MONTHLY_PERIOD)
        .then(date.dt.truncate("1mo").clip(lower_bound=today - MONTHLY_PERIOD))
        .otherwise(date.dt.truncate("6mo"))
    )
    return (
        series.group_by("set_number", bucket.alias("bucket"))
        .agg(date.last(), pl.col("new_price", "used_price").drop_nulls().last())
        .sort("date")
        .group_by("set_number")
        .agg(
            start_date=date.first(),
            day_steps=date.diff().dt.total_days().fill_null(0),
            new_prices="new_price",
            used_prices="used_price",
        )
    )
