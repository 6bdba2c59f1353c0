"""Finds the blind-packed series of the catalog, and what each of their entries is."""

import re

import polars as pl

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX
from studbook.catalog.schemas import CollectibleKind, SetCategory

RANDOM_PACK_NAME_SUFFIX = r"[ (-]+Random \w+\)?$"
COMPLETE_SERIES_NAME = re.compile(r"(All Sets|- Complete( Set| Series)?)$")
# The boxes of a new series have no inventory yet, so only their names identify them.
MULTIPACK_NAME = r" - (Sealed Box|Tower Box|Complete)"

MINIFIGURE_THEME = "Collectible Minifigures"
# That theme also has vehicles, of 29 pieces. Its figures have up to 16.
MAX_FIGURE_PIECE_COUNT = 20

RETAIL_COLUMNS = ("retail_usd", "retail_gbp", "retail_eur", "retail_cad")
SALE_PERIOD_COLUMNS = ("launch_date", "exit_date")

_kind = pl.col("collectible_kind")
_base_number = pl.col("set_number").str.replace(r"-\d+$", "")
_has_pack_number = pl.col("set_number").str.ends_with(RANDOM_PACK_SUFFIX)


def add_series(sets: pl.DataFrame, inner_sets: pl.DataFrame) -> pl.DataFrame:
    """Adds `series_number`, `series_name`, `collectible_kind` and `is_collectible_figure`."""
    series = _find_series(sets)
    is_figure = (pl.col("minifig_count") > 0) | (
        (pl.col("theme") == MINIFIGURE_THEME) & (pl.col("pieces") <= MAX_FIGURE_PIECE_COUNT)
    )
    return (
        sets.join(_find_entries(sets, inner_sets, series), on="set_number", how="left")
        .join(series.select("series_number", "series_name"), on="series_number", how="left")
        .with_columns(collectible_kind=_compute_kind())
        .with_columns(is_collectible_figure=_kind.eq_missing(CollectibleKind.SINGLE) & is_figure)
    )


def assign_pack_details(sets: pl.DataFrame) -> pl.DataFrame:
    """Gives a pack's barcodes, retail prices and dates to the entries that they describe.

    Sources file them under arbitrary entries of the series. The barcodes belong to the random
    pack only, the pack and its singles share one price and sale period, and several packs do not
    cost the price of one.
    """
    series_has_pack = _has_pack_number.any().over("series_number")
    has_pack_barcode = series_has_pack & (_kind != CollectibleKind.MULTIPACK)
    packs = (
        sets.filter(has_pack_barcode)
        .sort(~_has_pack_number, "set_number")
        .group_by("series_number")
        .agg(
            pl.col("barcodes").explode().drop_nulls().unique().sort(),
            pl.col(*RETAIL_COLUMNS, *SALE_PERIOD_COLUMNS)
            .filter(~holds_several_packs())
            .drop_nulls()
            .first(),
        )
    )
    barcodes = (
        pl.when(_kind == CollectibleKind.RANDOM_PACK)
        .then("barcodes_of_pack")
        .when(has_pack_barcode)
        .then([])
        .otherwise("barcodes")
    )
    return (
        sets.join(packs, on="series_number", how="left", suffix="_of_pack")
        .with_columns(map(_inherit_pack_value, RETAIL_COLUMNS + SALE_PERIOD_COLUMNS))
        .with_columns(map(_discard_pack_price, RETAIL_COLUMNS), barcodes=barcodes)
        .select(sets.columns)
    )


def holds_several_packs() -> pl.Expr:
    kinds = [CollectibleKind.COMPLETE_SERIES, CollectibleKind.MULTIPACK]
    return _kind.is_in(kinds).fill_null(False)


def list_series_entry_names(sets: pl.DataFrame) -> dict[str, str]:
    """Returns, by set number, the name of each variant of a series' base number."""
    entries = sets.filter(pl.col("series_number") == _base_number)
    return dict(entries.select("set_number", "name").iter_rows())


def _find_series(sets: pl.DataFrame) -> pl.DataFrame:
    """Returns `series_number`, `series_name`, `theme` and `subtheme`."""
    has_own_pieces = (pl.col("pieces") > 0) & ~pl.col("has_inner_sets")
    pack_name = pl.col("name").filter(_has_pack_number).str.replace(RANDOM_PACK_NAME_SUFFIX, "")
    return (
        sets.filter(_has_pack_number | has_own_pieces, category=SetCategory.COLLECTIBLE)
        .group_by(series_number=_base_number)
        .agg(pl.col("theme", "subtheme").first(), series_name=pack_name.first())
        .with_columns(pl.coalesce("series_name", "subtheme", "theme"))
    )


def _find_entries(
    sets: pl.DataFrame, inner_sets: pl.DataFrame, series: pl.DataFrame
) -> pl.DataFrame:
    """Returns `set_number` and `series_number`. Many boxes have a base number of their own."""
    variants = sets.select("set_number", series_number=_base_number).join(
        series, on="series_number", how="semi"
    )
    box_categories = [SetCategory.COLLECTIBLE, SetCategory.BUNDLE]
    boxes_by_content = (
        sets.filter(pl.col("category").is_in(box_categories))
        .join(inner_sets, on="set_number")
        .join(variants, left_on="inner_set_number", right_on="set_number", how="left")
        .filter(pl.col("series_number").n_unique().over("set_number") == 1)
        .drop_nulls("series_number")
    )
    boxes_by_subtheme = sets.filter(category=SetCategory.COLLECTIBLE).join(
        series.unique(["theme", "subtheme"], keep="none"), on=["theme", "subtheme"]
    )
    return pl.concat(
        entries.select(variants.columns)
        for entries in (variants, boxes_by_content, boxes_by_subtheme)
    ).unique("set_number", keep="first")


def _compute_kind() -> pl.Expr:
    name, series_number = pl.col("name"), pl.col("series_number")
    return (
        pl.when(series_number.is_null())
        .then(None)
        .when(_base_number != series_number)
        .then(pl.lit(CollectibleKind.MULTIPACK.value))
        .when(_has_pack_number)
        .then(pl.lit(CollectibleKind.RANDOM_PACK.value))
        .when(name.str.contains(COMPLETE_SERIES_NAME.pattern))
        .then(pl.lit(CollectibleKind.COMPLETE_SERIES.value))
        .when(pl.col("has_inner_sets") | name.str.contains(MULTIPACK_NAME))
        .then(pl.lit(CollectibleKind.MULTIPACK.value))
        .otherwise(pl.lit(CollectibleKind.SINGLE.value))
    )


def _inherit_pack_value(column: str) -> pl.Expr:
    return pl.col(column).fill_null(pl.when(~holds_several_packs()).then(f"{column}_of_pack"))


def _discard_pack_price(column: str) -> pl.Expr:
    is_pack_price = pl.col(column) <= pl.col(f"{column}_of_pack")
    return pl.when(holds_several_packs() & is_pack_price).then(None).otherwise(column).alias(column)
