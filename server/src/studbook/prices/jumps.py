"""Finds the jumps within one source's prices that the prices around them contradict."""

import datetime

import polars as pl

JUMP_RATIO = 3
# Later sales usually confirm a jump from a price that is older than this and thinly traded.
RECENT_PERIOD = datetime.timedelta(days=120)
MIN_WELL_TRADED_SOLD_COUNT = 5

# Sources count new copies only, so that count also stands for the used price.
IS_WELL_TRADED = pl.col("sold_count").fill_null(0) >= MIN_WELL_TRADED_SOLD_COUNT


def remove_jumps(prices: pl.DataFrame) -> pl.DataFrame:
    """Filters one condition's `price` rows, which are sorted by `item`, `source` and `date`."""
    # A source repeats its price until the next sale, so a repetition confirms nothing.
    numbered_prices = prices.with_columns(
        series_id=pl.struct("item", "source").rle_id(),
        sale_id=pl.struct("item", "source", "price").rle_id(),
    )
    sales = numbered_prices.group_by("sale_id", maintain_order=True).agg(
        pl.col("series_id", "price").first(),
        pl.col("sold_count").max(),
        first_date=pl.col("date").first(),
        last_date=pl.col("date").last(),
    )
    return prices.filter(~numbered_prices["sale_id"].is_in(_find_outlier_ids(sales)))


def _find_outlier_ids(sales: pl.DataFrame) -> list[int]:
    outlier_ids: list[int] = []
    # Removing an outlier makes its neighbours adjacent, so those series are checked again.
    while not sales.is_empty():
        sales = sales.with_columns(is_outlier=_is_outlier())
        outliers = sales.filter("is_outlier")
        outlier_ids.extend(outliers["sale_id"])
        sales = sales.filter(
            ~pl.col("is_outlier"), pl.col("series_id").is_in(outliers["series_id"].implode())
        )
    return outlier_ids


def _is_outlier() -> pl.Expr:
    ratio_to_previous = _compute_price_ratio(-1, 0)
    ratio_to_next = _compute_price_ratio(0, 1)
    ratio_of_neighbors = _compute_price_ratio(-1, 1)
    is_jump = (ratio_to_previous > JUMP_RATIO).fill_null(False)
    is_confirmed = (ratio_to_next <= JUMP_RATIO) & (ratio_to_next < ratio_of_neighbors)
    is_confirmed = is_confirmed.fill_null(False)
    is_contradicted = pl.any_horizontal(
        pl.col("first_date") - pl.col("last_date").shift(1) < RECENT_PERIOD,
        IS_WELL_TRADED.shift(1),
        ratio_of_neighbors <= JUMP_RATIO,
    ).fill_null(False)
    is_rejected_jump = is_jump & is_contradicted & ~is_confirmed
    # The return from an outlier looks like a second jump.
    follows_outlier = is_rejected_jump.shift(1, fill_value=False)
    is_contradicted_first_price = (
        ratio_to_previous.is_null()
        & (pl.col("first_date") == pl.col("last_date"))
        & (is_jump & is_confirmed).shift(-1, fill_value=False)
    )
    return (is_rejected_jump & ~follows_outlier) | is_contradicted_first_price


def _compute_price_ratio(first_offset: int, second_offset: int) -> pl.Expr:
    """Returns the larger over the smaller price of two nearby rows, or null across two series."""
    series_id = pl.col("series_id")
    prices = [pl.col("price").shift(-offset) for offset in (first_offset, second_offset)]
    is_same_series = series_id.shift(-first_offset) == series_id.shift(-second_offset)
    return pl.when(is_same_series).then(pl.max_horizontal(prices) / pl.min_horizontal(prices))
