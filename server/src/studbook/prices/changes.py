"""Measures price changes from what clients last saw.

A source reports, on one day, every sale since it was last asked. The last step of the series is
then neither dated today nor the whole change that a collector sees.
"""

import datetime

import polars as pl
from pydantic.alias_generators import to_camel

from studbook.prices.current import CURRENT_PRICE_COLUMNS
from studbook.prices.series import CONDITIONS, LIVE_PERIOD


def align_changes_with_published(
    market_prices: pl.DataFrame, published_rows: pl.DataFrame, id_column: str, today: datetime.date
) -> pl.DataFrame:
    """Dates a change from a live published price `today`, and measures it from that price.

    `published_rows` holds each item's `row_key` and, as `content`, the JSON of its CurrentPrices.
    Items without a live published price from the same source keep the change that their series
    gives.
    """
    published = _parse_published_prices(published_rows, market_prices.schema)
    is_repriced = pl.any_horizontal(
        (pl.col(f"{condition}_price") != _get_published_price(condition))
        & (pl.col(f"published_{condition}_price_date") >= today - LIVE_PERIOD)
        for condition in CONDITIONS
    )
    keeps_published_change = pl.col("published_changed_on").is_not_null() & pl.all_horizontal(
        pl.col(f"{condition}_price").eq_missing(_get_published_price(condition))
        for condition in CONDITIONS
    )
    repriced_values = {
        "changed_on": pl.lit(today),
        "previous_new_price": _compute_previous_price("new", today),
        "previous_used_price": _compute_previous_price("used", today),
    }
    return (
        market_prices.join(published, left_on=id_column, right_on="row_key", how="left")
        .with_columns(
            pl.when(is_repriced)
            .then(repriced_value)
            .when(keeps_published_change)
            .then(f"published_{column}")
            .otherwise(column)
            .alias(column)
            for column, repriced_value in repriced_values.items()
        )
        .select(market_prices.columns)
    )


def _parse_published_prices(published_rows: pl.DataFrame, schema: pl.Schema) -> pl.DataFrame:
    json_type = pl.Struct({to_camel(name): schema[name] for name in CURRENT_PRICE_COLUMNS})
    names = [f"published_{name}" for name in CURRENT_PRICE_COLUMNS]
    prices = pl.col("content").str.json_decode(json_type).struct.rename_fields(names)
    return published_rows.select("row_key", prices).unnest("content")


def _has_same_source(condition: str) -> pl.Expr:
    return pl.col(f"published_{condition}_price_source") == pl.col(f"{condition}_price_source")


def _get_published_price(condition: str) -> pl.Expr:
    return pl.when(_has_same_source(condition)).then(f"published_{condition}_price")


def _compute_previous_price(condition: str, today: datetime.date) -> pl.Expr:
    """Returns the price that was published before `today`, or null if it is the current one."""
    has_changed_today = pl.col("published_changed_on") == today
    opening_price = pl.coalesce(
        pl.when(has_changed_today).then(f"published_previous_{condition}_price"),
        _get_published_price(condition),
    )
    has_changed = opening_price != pl.col(f"{condition}_price")
    return pl.when(_has_same_source(condition), has_changed).then(opening_price)
