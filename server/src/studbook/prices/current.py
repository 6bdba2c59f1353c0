"""The fields of `CurrentPrices`, as pure functions of a price series."""

import polars as pl

from studbook.catalog.schemas import SetCategory, SetStatus
from studbook.prices.schemas import CurrentPrices, PriceBasis
from studbook.prices.series import CONDITIONS

CURRENT_PRICE_COLUMNS = tuple(CurrentPrices.model_fields)


def compute_market_prices(series: pl.DataFrame, id_column: str) -> pl.DataFrame:
    """Returns `id_column` and CURRENT_PRICE_COLUMNS for each item of `series`."""
    new_prices, used_prices = (
        _summarize_condition(series, id_column, condition) for condition in CONDITIONS
    )
    return (
        new_prices.join(used_prices, on=id_column, how="full", coalesce=True)
        .with_columns(changed_on=pl.max_horizontal("new_changed_on", "used_changed_on"))
        .with_columns(
            pl.when(pl.col(f"{condition}_changed_on") == pl.col("changed_on")).then(
                f"previous_{condition}_price"
            )
            for condition in CONDITIONS
        )
        .select(id_column, *CURRENT_PRICE_COLUMNS)
    )


def fill_estimated_prices(sets: pl.DataFrame) -> pl.DataFrame:
    """Fills each price that no market reports from `model_new_price` or `model_used_price`.

    The new price of a set that is still on sale is estimated as its `retail_price`.
    """
    is_on_sale = pl.col("status") != SetStatus.RETIRED
    retail_price = pl.when(is_on_sale).then("retail_price")
    return (
        sets.with_columns(_fill_price("new", retail_price, PriceBasis.RETAIL))
        .with_columns(_fill_price("new", pl.col("model_new_price"), PriceBasis.MODEL))
        .with_columns(_fill_price("used", pl.col("model_used_price"), PriceBasis.MODEL))
    )


def inherit_collectible_prices(sets: pl.DataFrame) -> pl.DataFrame:
    """Returns the row of each figure's priced single-figure collectible set, with its `fig_id`."""
    return (
        sets.filter(
            pl.col("category") == SetCategory.COLLECTIBLE,
            pl.col("minifig_count") == 1,
            pl.coalesce("new_price", "used_price").is_not_null(),
        )
        .with_columns(fig_id=pl.col("minifig_ids").list.first())
        .sort("new_price_date", "set_number", descending=[True, False], nulls_last=True)
        .unique("fig_id", keep="first")
    )


def _summarize_condition(series: pl.DataFrame, id_column: str, condition: str) -> pl.DataFrame:
    price, date = pl.col(f"{condition}_price"), pl.col("date")
    points = series.filter(price.is_not_null())
    latest_prices = points.group_by(id_column).agg(
        price.last(),
        date.last().alias(f"{condition}_price_date"),
        pl.col(f"{condition}_price_source").last().cast(pl.String),
        pl.lit(PriceBasis.MARKET.value).alias(f"{condition}_price_basis"),
    )
    latest_changes = (
        points.with_columns(previous_price=price.shift(1).over(id_column))
        .filter(price != pl.col("previous_price"))
        .group_by(id_column)
        .agg(
            pl.col("previous_price").last().alias(f"previous_{condition}_price"),
            date.last().alias(f"{condition}_changed_on"),
        )
    )
    return latest_prices.join(latest_changes, on=id_column, how="left")


def _fill_price(condition: str, estimate: pl.Expr, basis: PriceBasis) -> list[pl.Expr]:
    estimate_basis = pl.when(estimate.is_not_null()).then(pl.lit(basis.value))
    return [
        pl.col(f"{condition}_price").fill_null(estimate),
        pl.col(f"{condition}_price_basis").fill_null(estimate_basis),
    ]
