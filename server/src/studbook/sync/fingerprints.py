"""Decides when a valuation or history goes out again: when its fingerprint changes.

Refitting the model moves every output a little each day. Sending all of that would make a daily
sync as large as the first one.
"""

import datetime

import polars as pl

from studbook.prices.current import CURRENT_PRICE_COLUMNS
from studbook.valuation.schemas import SETS_SCHEMA

# These drift daily for most sets, so only their first arrival counts as a change.
DEMAND_COLUMNS = ("owner_count", "wishlist_count")


def compute_history_fingerprints(
    series: pl.DataFrame, revalued_at: datetime.datetime
) -> pl.DataFrame:
    """The fingerprint changes with `revalued_at`, and with the prices dated before it."""
    is_earlier = pl.col("date") < revalued_at.date()
    earlier_cents = pl.when(is_earlier).then(pl.col("new_price", "used_price") * 100).round()
    return (
        series.select("set_number", earlier_cents)
        .group_by("set_number")
        .sum()
        .select(
            "set_number",
            fingerprint=pl.concat_str(
                "new_price", "used_price", pl.lit(revalued_at.isoformat()), separator=" "
            ),
        )
    )


def compute_valuation_fingerprints(
    priced_sets: pl.DataFrame, series: pl.DataFrame, revalued_at: datetime.datetime
) -> pl.DataFrame:
    """The fingerprint changes with a set's facts, market prices or history fingerprint.

    All change with `revalued_at`, and whenever a backfill doubles the model's training data.
    """
    histories = compute_history_fingerprints(series, revalued_at)
    training_row_count = series.filter(pl.col("date") < revalued_at.date()).height
    inputs = pl.struct(
        *(name for name in SETS_SCHEMA if name not in DEMAND_COLUMNS),
        *CURRENT_PRICE_COLUMNS,
        pl.col(DEMAND_COLUMNS).is_null(),
        history="fingerprint",
        revalued_at=pl.lit(revalued_at.isoformat()),
        training_magnitude=training_row_count.bit_length(),
    )
    return priced_sets.join(histories, on="set_number", how="left").select(
        "set_number", fingerprint=inputs.struct.json_encode()
    )
