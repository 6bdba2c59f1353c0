"""Measures the model on prices that it has not seen."""

import datetime
import math
from dataclasses import dataclass

import polars as pl

from studbook.catalog.status import compute_status
from studbook.prices.outliers import mark_set_aside_prices
from studbook.prices.schemas import PriceSource
from studbook.prices.series import LIVE_PERIOD, build_price_series
from studbook.valuation.estimates import add_estimates, estimate_from_curves
from studbook.valuation.features import build_snapshot, normalize_sets
from studbook.valuation.history import (
    DAYS_PER_YEAR,
    PRICE_COLUMNS,
    get_latest_prices,
    get_period_end_dates,
    mask_later_details,
)
from studbook.valuation.service import forecast_prices

BENCHMARK_SOURCE = PriceSource.MARKET_A.value
MIN_START_PRICE = 20
MIN_SET_COUNT = 20
MIN_WINDOW_YEARS = 0.75
MAX_WINDOW_YEARS = 2.5
BASELINE_ANNUAL_GROWTH = 0.05
ESTIMATE_FOLD_COUNT = 5
# The inclusive ranges of the Brick Score that the verdict tells apart.
SCORE_BANDS = ((0, 39), (40, 69), (70, 100))


@dataclass(frozen=True)
class WindowResult:
    """Errors are mean absolute log errors; correlations are Spearman's, with the real return."""

    start_date: datetime.date
    end_date: datetime.date
    set_count: int
    no_change_error: float
    fixed_growth_error: float
    model_error: float
    band_coverage: float
    forecast_correlation: float
    score_correlation: float
    # The median annual return in each of SCORE_BANDS, or None without sets; 0.05 is +5%.
    score_band_returns: list[float | None]


@dataclass(frozen=True)
class EstimateResult:
    """Errors are absolute log errors."""

    price_column: str
    set_count: int
    mean_curve_error: float
    mean_model_error: float
    median_model_error: float


def find_windows(observations: pl.DataFrame) -> dict[datetime.date, list[datetime.date]]:
    """Maps each start date to its end dates. All are last dates of a period with prices."""
    dates = get_period_end_dates(observations.filter(source=BENCHMARK_SOURCE))
    windows = {
        start_date: [
            end_date
            for end_date in dates
            if MIN_WINDOW_YEARS <= (end_date - start_date).days / DAYS_PER_YEAR <= MAX_WINDOW_YEARS
        ]
        for start_date in dates
    }
    return {start_date: end_dates for start_date, end_dates in windows.items() if end_dates}


def evaluate_forecasts(
    sets: pl.DataFrame,
    observations: pl.DataFrame,
    start_date: datetime.date,
    end_dates: list[datetime.date],
) -> list[WindowResult]:
    """Fits the model on `start_date`, and skips a window with under MIN_SET_COUNT sets."""
    known_sets = mask_later_details(sets, start_date)
    forecasts = forecast_prices(known_sets, observations, start_date, end_dates)
    start_prices = _get_benchmark_prices(observations, start_date).rename({"price": "start_price"})
    results = []
    for end_date in end_dates:
        end_prices = _get_benchmark_prices(observations, end_date).rename({"price": "end_price"})
        rows = (
            forecasts.filter(end_date=end_date)
            .join(start_prices, on="set_number")
            .join(end_prices, on="set_number")
            .filter(
                pl.col("start_price") >= MIN_START_PRICE,
                pl.col("end_price") != pl.col("start_price"),
            )
        )
        if rows.height >= MIN_SET_COUNT:
            results.append(summarize_window(rows, start_date, end_date))
    return results


def evaluate_fallback_forecasts(
    sets: pl.DataFrame,
    observations: pl.DataFrame,
    start_date: datetime.date,
    end_dates: list[datetime.date],
) -> list[WindowResult]:
    """Hides all but the live prices of `start_date`, as on a server without history."""
    observations = observations.filter(pl.col("date") >= start_date - LIVE_PERIOD)
    return evaluate_forecasts(sets, observations, start_date, end_dates)


def summarize_window(
    rows: pl.DataFrame, start_date: datetime.date, end_date: datetime.date
) -> WindowResult:
    """`rows` holds `start_price`, `end_price`, `mid`, `low`, `high` and `brick_score`."""
    real_return = (pl.col("end_price") / pl.col("start_price")).log()
    mid, low, high = (
        (pl.col(name) / pl.col("start_price")).log() for name in ("mid", "low", "high")
    )
    years = (end_date - start_date).days / DAYS_PER_YEAR
    fixed_return = math.log1p(BASELINE_ANNUAL_GROWTH) * years
    annual_return = (real_return / years).exp() - 1
    metrics = rows.select(
        set_count=pl.len(),
        no_change_error=real_return.abs().mean(),
        fixed_growth_error=(real_return - fixed_return).abs().mean(),
        model_error=(real_return - mid).abs().mean(),
        band_coverage=real_return.is_between(low, high).mean(),
        forecast_correlation=pl.corr(real_return, mid, method="spearman"),
        score_correlation=pl.corr(real_return, "brick_score", method="spearman"),
        score_band_returns=pl.concat_list(
            annual_return.filter(pl.col("brick_score").is_between(*band)).median()
            for band in SCORE_BANDS
        ),
    )
    return WindowResult(start_date, end_date, **metrics.row(0, named=True))


def evaluate_estimates(
    sets: pl.DataFrame, observations: pl.DataFrame, as_of: datetime.date
) -> list[EstimateResult]:
    """Cross-validates by set: each fold's sets are estimated as if they were never traded."""
    observations = observations.filter(pl.col("date") <= as_of).sort("date")
    sets = normalize_sets(sets).with_columns(status=compute_status(as_of))
    price_series = build_price_series(mark_set_aside_prices(observations), as_of)
    snapshot = build_snapshot(sets, price_series, observations, as_of)
    curve_new_prices, curve_used_prices = estimate_from_curves(snapshot)
    snapshot = snapshot.with_columns(
        pl.col(PRICE_COLUMNS).name.prefix("real_"),
        curve_new_price=curve_new_prices,
        curve_used_price=curve_used_prices,
        fold=pl.int_range(pl.len()).shuffle(seed=0) % ESTIMATE_FOLD_COUNT,
    )
    estimates = pl.concat(
        snapshot.with_columns(pl.when(pl.col("fold") != fold).then(pl.col(PRICE_COLUMNS)))
        .pipe(add_estimates)
        .filter(fold=fold)
        for fold in range(ESTIMATE_FOLD_COUNT)
    )
    results = [_summarize_estimates(estimates, price_column) for price_column in PRICE_COLUMNS]
    return [result for result in results if result.set_count > 0]


def _summarize_estimates(estimates: pl.DataFrame, price_column: str) -> EstimateResult:
    real_price, model_price = pl.col(f"real_{price_column}"), pl.col(f"model_{price_column}")
    model_error = (model_price / real_price).log().abs()
    metrics = estimates.filter(model_error.is_not_null()).select(
        set_count=pl.len(),
        mean_curve_error=(pl.col(f"curve_{price_column}") / real_price).log().abs().mean(),
        mean_model_error=model_error.mean(),
        median_model_error=model_error.median(),
    )
    return EstimateResult(price_column, **metrics.row(0, named=True))


def _get_benchmark_prices(observations: pl.DataFrame, date: datetime.date) -> pl.DataFrame:
    """Returns the uncleaned new `price` of each set observed within LIVE_PERIOD before `date`."""
    prices = observations.filter(
        pl.col("date").is_between(date - LIVE_PERIOD, date), source=BENCHMARK_SOURCE
    )
    return get_latest_prices(prices.sort("date"), "new_price", date).drop("date")
