"""A jump from an old, thinly traded price is a market price, but as uncertain as an estimate."""

import polars as pl

from studbook.prices.jumps import JUMP_RATIO
from studbook.valuation.history import join_by_set, select_prices


def mark_unconfirmed_jumps(snapshot: pl.DataFrame, price_series: pl.DataFrame) -> pl.DataFrame:
    """Sets `is_estimated` where the last change of the new price exceeded JUMP_RATIO."""
    price = pl.col("price")
    last_changes = (
        select_prices(price_series, "new_price")
        .group_by("set_number")
        .agg(ratio=price.last() / price.filter(price != price.last()).last())
    )
    is_jump = ~pl.col("ratio").fill_null(1).is_between(1 / JUMP_RATIO, JUMP_RATIO)
    return (
        join_by_set(snapshot, last_changes)
        .with_columns(pl.col("is_estimated") | is_jump)
        .drop("ratio")
    )
