"""Pairs the features of past dates with the returns that followed."""

import datetime

import polars as pl

from studbook.valuation.features import add_features, build_snapshot
from studbook.valuation.history import (
    PERIOD,
    PRICE_COLUMNS,
    compute_years_between,
    get_period_end_dates,
    mask_later_details,
    select_prices,
)

MIN_HORIZON_YEARS = 1 / 3
MAX_HORIZON_YEARS = 3
WEIGHT_HALF_LIFE_YEARS = 2
# No earlier period is added beyond this many rows, which bounds time and memory.
SUFFICIENT_ROW_COUNT = 100_000


def build_training_rows(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
) -> pl.DataFrame:
    """Returns a row per set, `price_column` and past period after which that price changed.

    `relative_return` is the log return over `horizon` years, less the median of all sets between
    the same two periods. `target` is that return scaled to one year.
    """
    # Without prices, one start date still gives the empty result its columns.
    start_dates = get_period_end_dates(price_series) or [as_of]
    frames: list[pl.DataFrame] = []
    for start_date in reversed(start_dates):
        features = _build_past_features(sets, price_series, observations, start_date)
        frames += [
            _join_returns(features, price_series, price_column, start_date)
            for price_column in PRICE_COLUMNS
        ]
        if sum(frame.height for frame in frames) >= SUFFICIENT_ROW_COUNT:
            break
    return_age = compute_years_between(pl.col("end_date"), pl.col("end_date").max())
    return pl.concat(frames).with_columns(
        target=pl.col("relative_return") / pl.col("horizon").sqrt(),
        weight=0.5 ** (return_age / WEIGHT_HALF_LIFE_YEARS),
    )


def _build_past_features(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    start_date: datetime.date,
) -> pl.DataFrame:
    return (
        build_snapshot(mask_later_details(sets, start_date), price_series, observations, start_date)
        .drop_nulls("new_price")
        .with_columns(base_price="new_price")
        .pipe(add_features, price_series, start_date)
    )


def _join_returns(
    features: pl.DataFrame,
    price_series: pl.DataFrame,
    price_column: str,
    start_date: datetime.date,
) -> pl.DataFrame:
    """Adds the return up to the price that is nearest to one year after `start_date`."""
    years_ahead = compute_years_between(pl.lit(start_date), pl.col("date"))
    end_prices = (
        select_prices(price_series, price_column)
        .filter(years_ahead.is_between(MIN_HORIZON_YEARS, MAX_HORIZON_YEARS))
        .group_by("set_number")
        .agg(pl.col("date", "price").get((years_ahead - 1).abs().arg_min()).name.prefix("end_"))
    )
    price_date = pl.col(f"{price_column}_date")
    is_priced_in_period = price_date >= pl.lit(start_date).dt.truncate(PERIOD)
    # A source repeats its last average while a set does not sell.
    has_sold = pl.col("end_price") != pl.col(price_column)
    log_return = (pl.col("end_price") / pl.col(price_column)).log()
    median_return = log_return.median().over(pl.col("end_date").dt.truncate(PERIOD))
    return (
        features.join(end_prices, on="set_number", maintain_order="left")
        .filter(is_priced_in_period, has_sold)
        .with_columns(
            price_column=pl.lit(price_column),
            horizon=compute_years_between(price_date, pl.col("end_date")),
            relative_return=log_return - median_return,
        )
    )
