"""A jump that no later sale has confirmed never moves a value, but it can start a forecast."""

import datetime

import polars as pl

from studbook.valuation.history import join_by_set

# Later sales usually confirm a jump from a price that is both this old and this thinly traded.
MIN_JUMP_INTERVAL = datetime.timedelta(days=120)
MAX_THIN_SOLD_COUNT = 4


def apply_plausible_jumps(snapshot: pl.DataFrame, observations: pl.DataFrame) -> pl.DataFrame:
    """Replaces `base_price` with a plausible jump that the market `new_price` omits."""
    date, market_date = pl.col("date"), pl.col("new_price_date")
    prior_sold_count = pl.col("sold_count").filter(date <= market_date).max().fill_null(0)
    jump_interval = (date - market_date).filter(date > market_date).min()
    is_plausible = (prior_sold_count <= MAX_THIN_SOLD_COUNT) & (jump_interval >= MIN_JUMP_INTERVAL)
    jumps = (
        observations.filter(pl.col("new_price") > 0)
        .pipe(join_by_set, snapshot.select("set_number", "new_price_date"))
        .group_by("set_number")
        .agg(jump_price=pl.when(is_plausible).then(pl.col("new_price").last()))
    )
    return join_by_set(snapshot, jumps).with_columns(
        base_price=pl.coalesce("jump_price", "base_price"),
        is_estimated=pl.col("is_estimated") | pl.col("jump_price").is_not_null(),
    )
