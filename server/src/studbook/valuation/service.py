"""Entry points of the valuation model. They are pure: equal frames give equal results."""

import datetime
from collections.abc import Sequence

import polars as pl

from studbook.prices.outliers import mark_set_aside_prices
from studbook.prices.series import build_price_series
from studbook.valuation.comparables import add_comparables
from studbook.valuation.estimates import add_estimates, round_price
from studbook.valuation.features import add_features, build_snapshot, normalize_sets
from studbook.valuation.forecast import (
    add_forecast_parameters,
    compute_high_ratio,
    compute_low_ratio,
    compute_mid_ratio,
    compute_used_mid_ratio,
)
from studbook.valuation.history import DAYS_PER_YEAR, join_by_set
from studbook.valuation.jumps import mark_unconfirmed_jumps
from studbook.valuation.market import add_confidence, add_trend, add_volatility
from studbook.valuation.schemas import (
    OBSERVATIONS_SCHEMA,
    PRICE_SERIES_SCHEMA,
    VALUATIONS_SCHEMA,
)
from studbook.valuation.score import add_brick_score, compute_tier
from studbook.valuation.training import build_training_rows

GROWTH_DECIMALS = 3
BAND_DECIMALS = 2
MONTHS_PER_YEAR = 12


def value_sets(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
) -> pl.DataFrame:
    """Returns one VALUATIONS_SCHEMA row per row of `sets`, in the same order."""
    price_series = _select_known_rows(price_series, PRICE_SERIES_SCHEMA, as_of)
    observations = _select_known_rows(observations, OBSERVATIONS_SCHEMA, as_of)
    valuations = (
        _run_model(sets, price_series, observations, as_of)
        .pipe(add_trend, price_series, as_of)
        .pipe(add_volatility, price_series)
        .pipe(add_confidence, observations)
        .pipe(add_comparables)
        .with_columns(
            **_build_forecast_columns(),
            prediction24=round_price(pl.col("base_price") * compute_mid_ratio(years=2)),
            used_prediction24=round_price(
                pl.col("used_base_price") * compute_used_mid_ratio(years=2)
            ),
            tier=compute_tier(),
        )
        .select(VALUATIONS_SCHEMA.names())
    )
    return join_by_set(sets.select("set_number"), valuations).cast(VALUATIONS_SCHEMA)


def forecast_prices(
    sets: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
    end_dates: Sequence[datetime.date],
) -> pl.DataFrame:
    """Forecasts the new price of each set that had a market price on `as_of`.

    Returns `set_number`, `end_date`, `brick_score`, `base_price`, `mid`, `low` and `high`.
    """
    # Truncating before cleaning keeps a later price from confirming or refuting an outlier.
    observations = _select_known_rows(observations, OBSERVATIONS_SCHEMA, as_of)
    price_series = build_price_series(mark_set_aside_prices(observations), as_of)
    traded_sets = sets.join(price_series.drop_nulls("new_price"), on="set_number", how="semi")
    rows = _run_model(traded_sets, price_series, observations, as_of)
    return pl.concat(_expand_forecast(rows, as_of, end_date) for end_date in end_dates)


def _build_forecast_columns() -> dict[str, pl.Expr]:
    """Returns the fields of `Forecast`. Clients read the band of each month, and compute none."""
    columns = {
        "growth": (compute_mid_ratio(years=1) - 1).round(GROWTH_DECIMALS),
        "used_growth": (compute_used_mid_ratio(years=1) - 1).round(GROWTH_DECIMALS),
    }
    for edge, compute_ratio in (("low", compute_low_ratio), ("high", compute_high_ratio)):
        monthly_ratios = [
            compute_ratio(month / MONTHS_PER_YEAR).round(BAND_DECIMALS)
            for month in range(1, MONTHS_PER_YEAR + 1)
        ]
        columns[f"{edge}_ratios"] = pl.concat_list(monthly_ratios)
        columns[f"{edge}_ratio12"] = monthly_ratios[-1]
        columns[f"{edge}_ratio24"] = compute_ratio(2).round(BAND_DECIMALS)
    return columns


def _run_model(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
) -> pl.DataFrame:
    sets = normalize_sets(sets)
    snapshot = (
        build_snapshot(sets, price_series, observations, as_of)
        .pipe(add_estimates)
        .pipe(mark_unconfirmed_jumps, price_series)
    )
    features, training_rows = add_forecast_parameters(
        add_features(snapshot, price_series, as_of),
        build_training_rows(sets, price_series, observations, as_of),
    )
    return add_brick_score(features, training_rows)


def _expand_forecast(
    rows: pl.DataFrame, as_of: datetime.date, end_date: datetime.date
) -> pl.DataFrame:
    years = (end_date - as_of).days / DAYS_PER_YEAR
    mid = pl.col("base_price") * compute_mid_ratio(years)
    return rows.select(
        "set_number",
        "brick_score",
        "base_price",
        end_date=end_date,
        mid=round_price(mid),
        low=round_price(mid * compute_low_ratio(years)),
        high=round_price(mid * compute_high_ratio(years)),
    )


def _select_known_rows(
    frame: pl.DataFrame, schema: pl.Schema, as_of: datetime.date
) -> pl.DataFrame:
    return frame.select(schema.names()).filter(pl.col("date") <= as_of).sort("date")
