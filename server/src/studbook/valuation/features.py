"""Describes each set on one date. Training and prediction share these functions."""

import datetime

import polars as pl

from studbook.valuation.history import (
    PERIOD,
    compute_years_between,
    get_latest_prices,
    join_by_set,
    join_market_prices,
    join_trade_counts,
)
from studbook.valuation.retirement import compute_retirement_age
from studbook.valuation.schemas import SETS_SCHEMA

FEATURE_NAMES = (
    "retirement_age",
    "release_age",
    "pieces",
    "base_price",
    "minifigs_per_dollar",
    "premium",
    "relative_premium",
    "peer_premium",
    "new_to_used",
    "relative_new_to_used",
    "relative_piece_price",
    "recent_return",
    "momentum",
    "used_momentum",
    "theme_momentum",
    "theme_used_momentum",
    "theme_premium",
    "sold_count",
    "sell_through",
)

COHORT_AGE_BREAKS = (-1, 0, 1, 2, 4, 7, 12, 20)
LOOKBACK_DAYS = (180, 360, 720)
# A theme's mean is shrunk as if the theme held this many more sets with a value of zero.
THEME_PRIOR_SET_COUNT = 20
MAX_THEME_CONTRIBUTION = 0.5
# Keeps a set with a handful of owners from an extreme wishlist ratio.
PRIOR_OWNER_COUNT = 50


def normalize_sets(sets: pl.DataFrame) -> pl.DataFrame:
    """Sorts `sets`, so that no result depends on their order, and treats a zero as unknown."""
    amounts = pl.col("pieces", "retail_price")
    return (
        sets.select(SETS_SCHEMA.names())
        .with_columns(pl.when(amounts > 0).then(amounts))
        .sort("set_number")
    )


def build_snapshot(
    sets: pl.DataFrame,
    price_series: pl.DataFrame,
    observations: pl.DataFrame,
    as_of: datetime.date,
) -> pl.DataFrame:
    """Adds to `sets` their market prices, trade counts and ages in years on `as_of`."""
    release_date = pl.coalesce("launch_date", pl.date("year", 4, 1))
    return (
        sets.pipe(join_market_prices, price_series, as_of)
        .pipe(join_trade_counts, observations, as_of)
        .with_columns(
            retirement_age=compute_retirement_age(as_of),
            release_age=compute_years_between(release_date, pl.lit(as_of)),
            price_age=compute_years_between(pl.col("new_price_date"), pl.lit(as_of)),
        )
    )


def compute_wishlist_ratio() -> pl.Expr:
    return pl.col("wishlist_count") / (pl.col("owner_count") + PRIOR_OWNER_COUNT)


def add_features(
    snapshot: pl.DataFrame, price_series: pl.DataFrame, as_of: datetime.date
) -> pl.DataFrame:
    """Adds FEATURE_NAMES to a snapshot whose `base_price` is the market or estimated new price.

    Ratios are logarithms. A `relative_` feature is the distance from the median of the sets of
    similar retirement age that were priced in the same period, which removes the market level.
    """
    base_price = pl.col("base_price")
    rows = snapshot.with_columns(
        period=pl.col("new_price_date").dt.truncate(PERIOD),
        cohort=pl.sum_horizontal(pl.col("retirement_age") > age for age in COHORT_AGE_BREAKS),
        premium=(base_price / pl.col("retail_price")).log(),
        new_to_used=(pl.col("new_price") / pl.col("used_price")).log(),
        minifigs_per_dollar=pl.col("minifig_count") / base_price,
        sell_through=((pl.col("sold_count").fill_null(0) + 1) / (pl.col("listed_count") + 1)).log(),
    )
    start_dates = [as_of - datetime.timedelta(days=days) for days in LOOKBACK_DAYS]
    new_returns = _compute_relative_returns(rows, price_series, "new_price", start_dates)
    used_returns = _compute_relative_returns(rows, price_series, "used_price", start_dates)
    piece_price = (base_price / pl.col("pieces")).log()
    informs_theme = pl.all_horizontal(
        pl.col("new_price").is_not_null(), pl.coalesce("momentum", "premium").is_not_null()
    )
    return rows.with_columns(
        recent_return=new_returns.to_series(0),
        momentum=new_returns.mean_horizontal(),
        used_momentum=used_returns.mean_horizontal(),
        relative_premium=_subtract_median(pl.col("premium"), "cohort"),
        relative_new_to_used=_subtract_median(pl.col("new_to_used"), "cohort"),
        relative_piece_price=_subtract_median(piece_price, "cohort"),
        peer_premium=_subtract_median(pl.col("premium"), "theme", "year"),
    ).with_columns(
        has_theme_prices=informs_theme.any().over("theme"),
        theme_momentum=_compute_theme_mean("momentum"),
        theme_used_momentum=_compute_theme_mean("used_momentum"),
        theme_premium=_compute_theme_mean("relative_premium"),
    )


def _compute_relative_returns(
    rows: pl.DataFrame,
    price_series: pl.DataFrame,
    price_column: str,
    start_dates: list[datetime.date],
) -> pl.DataFrame:
    """Returns a column per start date: the log return since then, relative to the cohort."""
    log_return = (pl.col(price_column) / pl.col("price")).log()
    relative_return = _subtract_median(log_return, "cohort", pl.col("date").dt.truncate(PERIOD))
    return pl.DataFrame(
        [
            join_by_set(rows, get_latest_prices(price_series, price_column, start_date))
            .select(relative_return.alias(start_date.isoformat()))
            .to_series()
            for start_date in start_dates
        ]
    )


def _subtract_median(value: pl.Expr, *group_keys: str | pl.Expr) -> pl.Expr:
    return value - value.median().over("period", *group_keys)


def _compute_theme_mean(column: str) -> pl.Expr:
    # Estimated prices are excluded, so a set that was never traded affects no other set.
    value = pl.when(pl.col("new_price").is_not_null()).then(
        pl.col(column).clip(-MAX_THEME_CONTRIBUTION, MAX_THEME_CONTRIBUTION)
    )
    return (value.sum() / (value.count() + THEME_PRIOR_SET_COUNT)).over("theme")
