"""Statistics of a set's own new-price history: trend, volatility and confidence."""

import datetime
import math

import polars as pl

from studbook.prices.series import LIVE_PERIOD
from studbook.valuation.history import (
    DAYS_PER_YEAR,
    compute_years_between,
    get_latest_prices,
    join_by_set,
    select_prices,
)

TREND_PERIOD = datetime.timedelta(days=90)
# How much older than its end of the period each of a trend's two prices may be.
TREND_TOLERANCE = datetime.timedelta(days=45)

MIN_VOLATILITY_RETURNS = 3
MAX_VOLATILITY_RETURNS = 24

# Under this, the app shows "Low data" in place of a verdict.
LOW_CONFIDENCE = 30
MAX_CONFIDENT_PRICE_YEARS = 1
ESTIMATE_CONFIDENCE = 10
BASE_CONFIDENCE = 20
FULL_VOLUME_SALE_COUNT = 50
# Distinct prices accumulate over years, so they stand for only this many reported sales.
MAX_IMPLIED_SALE_COUNT = 12
# Sales assumed behind an average that has no count and has never been repeated.
UNREPORTED_SALE_COUNT = 5
FRESHNESS_HALF_LIFE_YEARS = 1
# Sources whose highest and lowest price differ by this ratio have no agreement.
DISAGREEMENT_RATIO = 1.5
SINGLE_SOURCE_AGREEMENT = 0.5
# The share of the confidence above BASE_CONFIDENCE that each can remove.
MAX_AGE_PENALTY = 0.5
MAX_DISAGREEMENT_PENALTY = 0.3


def add_trend(
    snapshot: pl.DataFrame, price_series: pl.DataFrame, as_of: datetime.date
) -> pl.DataFrame:
    """Adds `trend90` in percent; null without a market price near both ends of the period."""
    start_date = as_of - TREND_PERIOD
    start_prices = get_latest_prices(price_series, "new_price", start_date)
    trend = pl.when(
        pl.col("date") >= start_date - TREND_TOLERANCE,
        pl.col("new_price_date") >= as_of - TREND_TOLERANCE,
    ).then((pl.col("new_price") / pl.col("price") - 1) * 100)
    return snapshot.hstack(join_by_set(snapshot, start_prices).select(trend90=trend.round(1)))


def add_volatility(snapshot: pl.DataFrame, price_series: pl.DataFrame) -> pl.DataFrame:
    """Adds the annualised `volatility` in percent, from the last price of each month."""
    monthly_prices = (
        select_prices(price_series, "new_price")
        .group_by("set_number", month=pl.col("date").dt.truncate("1mo"), maintain_order=True)
        .last()
    )
    log_returns = pl.col("price").log().diff().tail(MAX_VOLATILITY_RETURNS)
    dates = pl.col("date").tail(MAX_VOLATILITY_RETURNS + 1)
    annual_variance = log_returns.pow(2).sum() / compute_years_between(dates.min(), dates.max())
    volatilities = monthly_prices.group_by("set_number").agg(
        volatility=pl.when(log_returns.count() >= MIN_VOLATILITY_RETURNS).then(
            (annual_variance.sqrt() * 100).round(1)
        )
    )
    return join_by_set(snapshot, volatilities)


def add_confidence(snapshot: pl.DataFrame, observations: pl.DataFrame) -> pl.DataFrame:
    """Adds `confidence`, from 0 to 100, in the current new price."""
    assumed_count = pl.when(~pl.col("has_repeated_price")).then(UNREPORTED_SALE_COUNT)
    sale_count = pl.max_horizontal(pl.coalesce("sold_count", assumed_count), "implied_sale_count")
    volume = (sale_count.log1p() / math.log1p(FULL_VOLUME_SALE_COUNT)).clip(upper_bound=1)
    freshness = 0.5 ** (pl.col("price_age") / FRESHNESS_HALF_LIFE_YEARS)
    evidence = (
        volume
        * (1 - MAX_AGE_PENALTY * (1 - freshness))
        * (1 - MAX_DISAGREEMENT_PENALTY * (1 - pl.col("agreement")))
    )
    market_confidence = BASE_CONFIDENCE + (100 - BASE_CONFIDENCE) * evidence.fill_null(0)
    is_lone_sale = (sale_count <= 1) | (pl.col("live_sold_count") <= 1)
    confidence = (
        pl.when(pl.col("base_price").is_null())
        .then(0)
        .when("is_estimated")
        .then(ESTIMATE_CONFIDENCE)
        .when(is_lone_sale | _is_price_outdated())
        .then(market_confidence.clip(upper_bound=LOW_CONFIDENCE - 1))
        .otherwise(market_confidence)
    )
    rows = join_by_set(snapshot, _summarize_sources(observations))
    return snapshot.hstack(rows.select(confidence=confidence.round().cast(pl.Int64)))


def _is_price_outdated() -> pl.Expr:
    """Retirement changes a set's market, so a price from before it counts only while it is live."""
    price_age = pl.col("price_age")
    predates_retirement = pl.col("exit_date").is_not_null() & pl.col("retirement_age").is_between(
        0, price_age, closed="right"
    )
    is_live = price_age <= LIVE_PERIOD.days / DAYS_PER_YEAR
    return (price_age > MAX_CONFIDENT_PRICE_YEARS) | (predates_retirement & ~is_live)


def _summarize_sources(observations: pl.DataFrame) -> pl.DataFrame:
    """Returns `agreement` from 0 to 1, and what the prices show about the number of sales.

    A source repeats its price until the next sale, so each distinct price implies a sale.
    """
    price = pl.col("new_price")
    sources = (
        observations.filter(price > 0)
        .group_by("set_number", "source")
        .agg(
            pl.col("date", "new_price", "sold_count").last(),
            price_count=price.len(),
            distinct_price_count=price.n_unique(),
        )
    )
    distinct_price_count = pl.col("distinct_price_count").sum()
    is_live = pl.col("date") >= pl.col("date").max() - LIVE_PERIOD
    live_prices = price.filter(is_live)
    spread = (live_prices.max() / live_prices.min()).log(DISAGREEMENT_RATIO)
    return sources.group_by("set_number").agg(
        live_sold_count=pl.col("sold_count").filter(is_live).max(),
        implied_sale_count=distinct_price_count.clip(upper_bound=MAX_IMPLIED_SALE_COUNT),
        has_repeated_price=distinct_price_count < pl.col("price_count").sum(),
        agreement=pl.when(live_prices.len() > 1)
        .then(1 - spread.clip(upper_bound=1))
        .otherwise(SINGLE_SOURCE_AGREEMENT),
    )
