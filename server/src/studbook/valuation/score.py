"""The six factors, the Brick Score and the tier."""

import numpy as np
import polars as pl

from studbook.prices.schemas import ScoreFactor, Tier
from studbook.valuation.features import compute_wishlist_ratio
from studbook.valuation.forecast import MIN_TRAINING_ROWS
from studbook.valuation.market import LOW_CONFIDENCE
from studbook.valuation.retirement import RELATIVE_RETURN_CURVE, interpolate_curve

# A factor's weight is its rank correlation with past returns, but at least this much.
MIN_FACTOR_WEIGHTS = {
    "retirement_factor": 0.1,
    "growth_factor": 0.1,
    "demand_factor": 0.05,
    "supply_factor": 0.05,
    "theme_factor": 0.1,
    "piece_value_factor": 0.05,
}
NEUTRAL_PERCENTILE = 50.0
# With fewer traded sets than this, percentiles compare with the whole catalog.
MIN_REFERENCE_SETS = 30

TIER_SCORE_THRESHOLDS = (80, 60, 40)
HIGH_VOLATILITY = 30


def add_brick_score(features: pl.DataFrame, training_rows: pl.DataFrame) -> pl.DataFrame:
    """Adds the six factors and `brick_score`, the percentile of their weighted sum.

    A factor without data counts as NEUTRAL_PERCENTILE, and is listed in `unknown_factors`.
    """
    # Without a fitted forecast, the expected return would only repeat the retirement factor.
    is_fitted = training_rows.height >= MIN_TRAINING_ROWS
    growth = pl.col("expected_return" if is_fitted else "relative_premium")
    known_factors = compute_factors(features, growth)
    factors = known_factors.fill_null(NEUTRAL_PERCENTILE)
    weights = fit_factor_weights(compute_factors(training_rows, growth), training_rows["target"])
    weighted_factors = factors.select(pl.col(name) * weight for name, weight in weights.items())
    brick_scores = _compute_percentiles(features, pl.lit(weighted_factors.sum_horizontal()))
    scores = factors.with_columns(brick_score=brick_scores)
    return features.with_columns(
        *scores.select(pl.all().round().cast(pl.Int64)),
        unknown_factors=_list_unknown_factors(known_factors),
    )


def compute_factors(rows: pl.DataFrame, growth: pl.Expr) -> pl.DataFrame:
    """Returns each factor as the mean percentile of its signals; null where all are unknown."""
    has_price = pl.col("base_price").is_not_null()
    signals: dict[str, list[pl.Expr]] = {
        "retirement_factor": [
            pl.lit(interpolate_curve(RELATIVE_RETURN_CURVE, rows["retirement_age"]))
        ],
        "growth_factor": [pl.when(has_price).then(growth)],
        "demand_factor": [compute_wishlist_ratio(), pl.col("sold_count")],
        "supply_factor": [pl.col("sell_through")],
        "theme_factor": [
            pl.when("has_theme_prices").then("theme_momentum"),
            pl.when("has_theme_prices").then("theme_premium"),
        ],
        "piece_value_factor": [-pl.col("relative_piece_price")],
    }
    return pl.select(
        pl.mean_horizontal(_compute_percentiles(rows, signal) for signal in factor_signals).alias(
            name
        )
        for name, factor_signals in signals.items()
    )


def fit_factor_weights(factors: pl.DataFrame, returns: pl.Series) -> dict[str, float]:
    weights = dict(MIN_FACTOR_WEIGHTS)
    for name, min_weight in MIN_FACTOR_WEIGHTS.items():
        pairs = pl.DataFrame({"factor": factors[name], "return": returns}).drop_nulls()
        if pairs.height >= MIN_TRAINING_ROWS:
            correlation = pl.corr("factor", "return", method="spearman").fill_nan(0)
            weights[name] = max(min_weight, round(pairs.select(correlation).item(), 3))
    return weights


def compute_tier() -> pl.Expr:
    """Grades `brick_score`, one tier lower for a low `confidence` or a high `volatility`."""
    tiers = [tier.value for tier in Tier]
    score_index = pl.sum_horizontal(
        pl.col("brick_score") < threshold for threshold in TIER_SCORE_THRESHOLDS
    )
    is_volatile = pl.col("volatility").fill_null(0) > HIGH_VOLATILITY
    is_uncertain = is_volatile | (pl.col("confidence") < LOW_CONFIDENCE)
    tier_index = (score_index + is_uncertain).clip(upper_bound=len(tiers) - 1)
    return tier_index.replace_strict(dict(enumerate(tiers)), return_dtype=pl.String)


def _list_unknown_factors(factors: pl.DataFrame) -> pl.Series:
    names = (
        pl.when(pl.col(f"{factor.name.lower()}_factor").is_null()).then(pl.lit(factor.value))
        for factor in ScoreFactor
    )
    return factors.select(pl.concat_list(names).list.drop_nulls()).to_series()


def _compute_percentiles(rows: pl.DataFrame, signal: pl.Expr) -> pl.Series:
    """Returns the percentage of traded sets with a lower `signal`; a tie counts half."""
    values = rows.select(signal.cast(pl.Float64).round(6)).to_series()
    traded_values = values.filter(rows["new_price"].is_not_null())
    reference = traded_values if traded_values.count() >= MIN_REFERENCE_SETS else values
    sorted_reference = reference.drop_nulls().sort().to_numpy()
    lower_counts = np.searchsorted(sorted_reference, values.to_numpy(), side="left")
    upper_counts = np.searchsorted(sorted_reference, values.to_numpy(), side="right")
    percentiles = pl.Series((lower_counts + upper_counts) / 2) * 100 / len(sorted_reference)
    return percentiles.set(values.is_null(), None)
