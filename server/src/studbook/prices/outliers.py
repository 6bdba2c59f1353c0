"""An outlier is a jump beyond OUTLIER_RATIO that the next sale does not confirm."""

import polars as pl

OUTLIER_RATIO = 3


def remove_outliers(prices: pl.DataFrame) -> pl.DataFrame:
    """Filters the prices of one condition. The columns are `item`, `source`, `date` and `cents`."""
    # A source repeats its price until the next sale, so a repetition confirms nothing.
    numbered_prices = prices.sort("item", "source", "date").with_columns(
        sale_id=pl.struct("item", "source", "cents").rle_id()
    )
    sale_id = pl.col("sale_id")
    sales = (
        numbered_prices.with_columns(is_repeated=sale_id.eq_missing(sale_id.shift(-1)))
        .filter(sale_id.ne_missing(sale_id.shift(1)))
        .sort("item", "date", "source")
    )
    return numbered_prices.filter(~sale_id.is_in(_find_outlier_ids(sales))).select(prices.columns)


def _find_outlier_ids(sales: pl.DataFrame) -> list[int]:
    outlier_ids: list[int] = []
    # Removing an outlier makes its neighbours adjacent, so those items are checked again.
    while not sales.is_empty():
        sales = sales.with_columns(is_outlier=_is_outlier())
        outliers = sales.filter("is_outlier")
        outlier_ids.extend(outliers["sale_id"])
        sales = sales.filter(
            ~pl.col("is_outlier"), pl.col("item").is_in(outliers["item"].implode())
        )
    return outlier_ids


def _is_outlier() -> pl.Expr:
    ratio_to_previous = _compute_price_ratio(-1, 0)
    ratio_to_next = _compute_price_ratio(0, 1)
    is_jump = (ratio_to_previous > OUTLIER_RATIO).fill_null(False)
    is_confirmed = (
        (ratio_to_next <= OUTLIER_RATIO) & (ratio_to_next < _compute_price_ratio(-1, 1))
    ).fill_null(False)
    is_unconfirmed_jump = is_jump & ~is_confirmed
    # The return from an outlier looks like a second jump.
    follows_outlier = is_unconfirmed_jump.shift(1, fill_value=False)
    is_contradicted_first_price = (
        ratio_to_previous.is_null()
        & ~pl.col("is_repeated")
        & (is_jump & is_confirmed).shift(-1, fill_value=False)
    )
    return (is_unconfirmed_jump & ~follows_outlier) | is_contradicted_first_price


def _compute_price_ratio(first_offset: int, second_offset: int) -> pl.Expr:
    """Returns the larger over the smaller price of two nearby rows, or null across two items."""
    item = pl.col("item")
    prices = [pl.col("cents").shift(-offset) for offset in (first_offset, second_offset)]
    is_same_item = item.shift(-first_offset) == item.shift(-second_offset)
    return pl.when(is_same_item).then(pl.max_horizontal(prices) / pl.min_horizontal(prices))
