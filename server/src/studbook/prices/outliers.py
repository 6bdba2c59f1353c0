"""Decides which observed prices are set aside, and so enter no value. Every function is pure."""

import polars as pl

from studbook.prices.jumps import IS_WELL_TRADED, JUMP_RATIO, RECENT_PERIOD, remove_jumps

SET_ASIDE_COLUMNS = ("is_new_price_set_aside", "is_used_price_set_aside")
# A lower used price is the sale of a single part under the item's number.
MIN_USED_TO_NEW_RATIO = 0.01

_RATIO = pl.col("price") / pl.col("reference_price")
_IS_FAR_ABOVE = _RATIO > JUMP_RATIO
_IS_FAR_BELOW = _RATIO < 1 / JUMP_RATIO
_IS_LONE_SALE = (pl.col("sold_count") <= 1).fill_null(False)


def mark_set_aside_prices(
    observations: pl.DataFrame, id_column: str = "set_number"
) -> pl.DataFrame:
    """Adds SET_ASIDE_COLUMNS to observations of sold prices."""
    # Integer keys sort and join several times faster than strings.
    rows = observations.select(
        "date",
        "new_price",
        "used_price",
        "sold_count",
        index=pl.int_range(pl.len(), dtype=pl.UInt32),
        item=_encode_strings(observations[id_column]),
        source=_encode_strings(observations["source"]),
    ).sort("item", "source", "date")
    rows = rows.with_columns(pl.col("sold_count").forward_fill().over("item", "source"))
    new_prices = _select_consistent_prices(rows, "new_price")
    new_prices = _remove_disputed_prices(new_prices, is_weak=_IS_LONE_SALE)
    used_prices = _select_consistent_prices(rows, "used_price")

    # Of a new price far below the used one, only a well-traded one stands.
    new_prices = _join_nearest_prices(new_prices, used_prices, ["item", "source"]).remove(
        _IS_FAR_BELOW & ~IS_WELL_TRADED
    )
    used_prices = _join_nearest_prices(used_prices, new_prices, ["item", "source"]).remove(
        _IS_FAR_ABOVE | (_RATIO < MIN_USED_TO_NEW_RATIO)
    )
    return observations.with_columns(
        is_new_price_set_aside=_is_set_aside("new_price", new_prices),
        is_used_price_set_aside=_is_set_aside("used_price", used_prices),
    )


def _encode_strings(values: pl.Series) -> pl.Series:
    return values.cast(pl.Enum(values.unique().sort())).to_physical()


def _select_consistent_prices(rows: pl.DataFrame, price_column: str) -> pl.DataFrame:
    """Returns the prices that neither their own source nor a well-traded price contradicts."""
    prices = rows.select("index", "item", "source", "date", "sold_count", price=price_column)
    prices = remove_jumps(prices.filter(pl.col("price") > 0)).sort("date", maintain_order=True)
    return _remove_disputed_prices(prices, is_weak=~IS_WELL_TRADED)


def _remove_disputed_prices(prices: pl.DataFrame, is_weak: pl.Expr) -> pl.DataFrame:
    """Removes each weak price that is far from the nearest strong one, at any source."""
    return (
        _join_nearest_prices(prices, prices.filter(~is_weak), ["item"])
        .remove(is_weak & (_IS_FAR_ABOVE | _IS_FAR_BELOW))
        .drop("reference_price")
    )


def _join_nearest_prices(
    prices: pl.DataFrame, references: pl.DataFrame, key_columns: list[str]
) -> pl.DataFrame:
    """Adds the nearest `reference_price` within RECENT_PERIOD. Both frames are sorted by date."""
    return prices.join_asof(
        references.select(*key_columns, "date", reference_price="price"),
        on="date",
        by=key_columns,
        strategy="nearest",
        tolerance=RECENT_PERIOD,
        check_sortedness=False,
    )


def _is_set_aside(price_column: str, accepted_prices: pl.DataFrame) -> pl.Expr:
    is_accepted = pl.int_range(pl.len(), dtype=pl.UInt32).is_in(accepted_prices["index"].implode())
    return pl.col(price_column).is_not_null() & ~is_accepted
