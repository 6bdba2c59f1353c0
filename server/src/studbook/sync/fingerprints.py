"""A valuation or price history is published again only when its fingerprint changes.

Refitting the model moves every output a little each day. Sending all of that would make a daily
sync as large as the first one.
"""

import datetime

import polars as pl

from studbook.prices.current import CURRENT_PRICE_COLUMNS
from studbook.valuation.market import LOW_CONFIDENCE
from studbook.valuation.schemas import SETS_SCHEMA

# These drift daily for most sets, so only their first arrival counts as a change.
DEMAND_COLUMNS = ("owner_count", "wishlist_count")

# Routine polling adds prices of up to this age. An older one is a backfill.
BACKFILL_AGE = datetime.timedelta(days=14)


def compute_history_fingerprints(
    series: pl.DataFrame, revalued_at: datetime.datetime
) -> pl.DataFrame:
    """The fingerprint changes with `revalued_at`, the sources, the first date and any backfill."""
    prices = pl.col("new_price", "used_price")
    old_cents = pl.when(_is_old(revalued_at)).then(prices * 100).round()
    sources = pl.col("new_price_source", "used_price_source")
    inputs = pl.struct(prices, sources, "date", revalued_at=pl.lit(revalued_at.isoformat()))
    return (
        series.with_columns(old_cents)
        .group_by("set_number")
        .agg(prices.sum(), sources.drop_nulls().first(), pl.col("date").min())
        .select("set_number", fingerprint=inputs.struct.json_encode())
    )


def compute_valuation_fingerprints(
    priced_sets: pl.DataFrame, series: pl.DataFrame, revalued_at: datetime.datetime
) -> pl.DataFrame:
    """The fingerprint changes with a set's facts, market prices, missing data or history.

    All change with `revalued_at`, and whenever a backfill doubles the model's training data.
    """
    histories = compute_history_fingerprints(series, revalued_at)
    training_row_count = series.filter(_is_old(revalued_at)).height
    inputs = pl.struct(
        *(name for name in SETS_SCHEMA if name not in DEMAND_COLUMNS),
        *CURRENT_PRICE_COLUMNS,
        pl.col(DEMAND_COLUMNS).is_null(),
        has_estimate=pl.col("model_new_price").is_not_null(),
        is_low_data=pl.col("confidence") < LOW_CONFIDENCE,
        unknown_factors="unknown_factors",
        history="fingerprint",
        revalued_at=pl.lit(revalued_at.isoformat()),
        training_magnitude=training_row_count.bit_length(),
    )
    return priced_sets.join(histories, on="set_number", how="left").select(
        "set_number", fingerprint=inputs.struct.json_encode()
    )


def _is_old(revalued_at: datetime.datetime) -> pl.Expr:
    return pl.col("date") < revalued_at.date() - BACKFILL_AGE
