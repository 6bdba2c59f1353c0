"""Forecasts a log return as market drift plus the set's return relative to the market."""

import math

import numpy as np
import polars as pl

from studbook.valuation.features import FEATURE_NAMES
from studbook.valuation.regression import BoostingParameters, Regressor, fit_regressor
from studbook.valuation.retirement import (
    HIGH_WIDTH_CURVE,
    LOW_WIDTH_CURVE,
    RELATIVE_RETURN_CURVE,
    interpolate_curve,
)

# Fixed, because a drift fitted to a few years extrapolates their boom or slump. Used prices
# have no drift.
NEW_PRICE_DRIFT = math.log(1.04)

MIN_TRAINING_ROWS = 1_000
# Below this price in USD, a return is mostly rounding and postage.
MIN_TRAINING_PRICE = 10
# Clipping makes squared error estimate nearly the median, whatever the outliers.
MAX_TARGET = 0.25
FOLD_COUNT = 3
RECENT_PRICE_YEARS = 0.5
RETURN_PARAMETERS = BoostingParameters(
    "squared_error", tree_count=120, learning_rate=0.06, leaf_count=12, min_leaf_rows=60
)

BAND_QUANTILES = (0.1, 0.9)
# Errors grow more slowly than a random walk's 0.5, since much of each is noise in the two prices.
ERROR_HORIZON_EXPONENT = 0.25
ERROR_PARAMETERS = BoostingParameters(
    "gamma", tree_count=60, learning_rate=0.1, leaf_count=8, min_leaf_rows=100
)
# Distances in log price from the mid value to an edge of the band.
MIN_BAND_WIDTH = 0.02
ESTIMATE_BAND_WIDTH = 0.6
DRIFT_BAND_WIDTH_PER_YEAR = 0.05


def add_forecast_parameters(
    features: pl.DataFrame, training_rows: pl.DataFrame
) -> tuple[pl.DataFrame, pl.DataFrame]:
    """Adds the one-year `expected_return`, `expected_used_return`, `low_width` and `high_width`.

    Also returns the new-price training rows, each with its out-of-fold `expected_return`.
    """
    training_rows = training_rows.filter(pl.col("new_price") >= MIN_TRAINING_PRICE)
    new_rows = training_rows.filter(price_column="new_price")
    used_rows = training_rows.filter(price_column="used_price")

    if used_rows.height >= MIN_TRAINING_ROWS:
        used_returns = _fit_return_regressor(used_rows).predict(features)
        features = features.with_columns(expected_used_return=_center_returns(used_returns))
    else:
        features = features.with_columns(expected_used_return=0.0)

    if new_rows.height < MIN_TRAINING_ROWS:
        return _add_fallback_parameters(features), _add_fallback_parameters(new_rows)
    new_returns, out_of_fold_returns = _cross_fit_returns(features, new_rows)
    new_rows = new_rows.with_columns(expected_return=out_of_fold_returns)
    features = features.with_columns(expected_return=_center_returns(new_returns))
    return _add_band_widths(features, new_rows), new_rows


def compute_mid_ratio(years: float) -> pl.Expr:
    """Returns the new price after `years`, over `base_price`."""
    return (NEW_PRICE_DRIFT * years + pl.col("expected_return") * math.sqrt(years)).exp()


def compute_used_mid_ratio(years: float) -> pl.Expr:
    return (pl.col("expected_used_return") * math.sqrt(years)).exp()


def compute_low_ratio(years: float) -> pl.Expr:
    """Returns the lower edge of the 80% band after `years`, over the mid value."""
    return (-_scale_band_width("low_width", years)).exp()


def compute_high_ratio(years: float) -> pl.Expr:
    return _scale_band_width("high_width", years).exp()


def _scale_band_width(width_column: str, years: float) -> pl.Expr:
    """Combines three independent errors: of the set, of the drift and of an estimated price."""
    years_since_price = years + pl.col("price_age").fill_null(0)
    set_width = pl.col(width_column) * years_since_price**ERROR_HORIZON_EXPONENT
    drift_width = DRIFT_BAND_WIDTH_PER_YEAR * years_since_price
    estimate_width = pl.col("is_estimated") * ESTIMATE_BAND_WIDTH
    return (set_width**2 + drift_width**2 + estimate_width**2).sqrt()


def _add_fallback_parameters(rows: pl.DataFrame) -> pl.DataFrame:
    return rows.with_columns(
        expected_return=interpolate_curve(RELATIVE_RETURN_CURVE, rows["retirement_age"]),
        low_width=interpolate_curve(LOW_WIDTH_CURVE, rows["retirement_age"]),
        high_width=interpolate_curve(HIGH_WIDTH_CURVE, rows["retirement_age"]),
    )


def _fit_return_regressor(rows: pl.DataFrame) -> Regressor:
    targets = rows["target"].clip(-MAX_TARGET, MAX_TARGET)
    return fit_regressor(rows, FEATURE_NAMES, RETURN_PARAMETERS, targets, rows["weight"])


def _cross_fit_returns(
    features: pl.DataFrame, training_rows: pl.DataFrame
) -> tuple[pl.Series, pl.Series]:
    """Returns the folds' mean prediction for `features`, and out-of-fold ones for the rows."""
    set_indices = training_rows["set_number"].rank("dense").to_numpy() - 1
    folds = np.random.default_rng(0).permutation(set_indices.max() + 1)[set_indices] % FOLD_COUNT
    predictions = np.zeros(features.height)
    out_of_fold_predictions = np.zeros(training_rows.height)
    for fold in range(FOLD_COUNT):
        is_held_out = folds == fold
        regressor = _fit_return_regressor(training_rows.filter(~is_held_out))
        predictions += regressor.predict(features).to_numpy() / FOLD_COUNT
        out_of_fold_predictions[is_held_out] = regressor.predict(training_rows.filter(is_held_out))
    return pl.Series(predictions), pl.Series(out_of_fold_predictions)


def _center_returns(predictions: pl.Series) -> pl.Expr:
    """Subtracts the median of the recently priced sets, so that the median set earns the drift."""
    price_age = pl.col("price_age")
    reference_predictions = pl.lit(predictions).filter(
        pl.col("new_price") >= MIN_TRAINING_PRICE,
        price_age <= price_age.min() + RECENT_PRICE_YEARS,
    )
    return pl.lit(predictions) - reference_predictions.median().fill_null(0)


def _add_band_widths(features: pl.DataFrame, training_rows: pl.DataFrame) -> pl.DataFrame:
    """Predicts each set's absolute error, and scales it to cover BAND_QUANTILES of past errors."""
    horizons, weights = training_rows["horizon"], training_rows["weight"]
    errors = training_rows["relative_return"] - training_rows["expected_return"] * horizons.sqrt()
    one_year_errors = errors / horizons**ERROR_HORIZON_EXPONENT
    targets = one_year_errors.abs().clip(lower_bound=MIN_BAND_WIDTH)
    regressor = fit_regressor(training_rows, FEATURE_NAMES, ERROR_PARAMETERS, targets, weights)
    low_multiple, high_multiple = np.quantile(
        (one_year_errors / regressor.predict(training_rows)).to_numpy(),
        BAND_QUANTILES,
        weights=weights.to_numpy(),
        method="inverted_cdf",
    )
    expected_errors = regressor.predict(features)
    return features.with_columns(
        low_width=(expected_errors * -low_multiple).clip(lower_bound=MIN_BAND_WIDTH),
        high_width=(expected_errors * high_multiple).clip(lower_bound=MIN_BAND_WIDTH),
    )
