"""Loads the catalog, with the facts that are derived from it, as Polars frames."""

import datetime

import polars as pl
from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.bricklink_numbers import add_bricklink_numbers
from studbook.catalog.models import (
    BagCodeRow,
    ExternalIdRow,
    InnerSetRow,
    MinifigRow,
    SetBarcodeRow,
    SetDetailsRow,
    SetMinifigRow,
    SetRow,
)
from studbook.catalog.records import ExternalSystem
from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.catalog.series import add_series, assign_pack_details, holds_several_packs
from studbook.catalog.status import compute_status
from studbook.frames import read_frame

# Bundles nest, as in a box of multipacks. The limit also ends a cycle in the source data.
MAX_BUNDLE_DEPTH = 4


def load_sets(session: Session, today: datetime.date) -> pl.DataFrame:
    """Returns one row per set, withdrawn ones included, with its `status` on `today`.

    The columns are those of SetRow and SetDetailsRow, `barcodes`, `minifig_ids`,
    `minifig_quantities`, `minifig_count`, `has_inner_sets`, `retail_price` (USD),
    `bricklink_number` and those of `add_series`.
    """
    barcodes = (
        read_frame(session, select(SetBarcodeRow))
        .group_by("set_number")
        .agg(barcodes=pl.col("barcode").sort())
    )
    inner_sets = read_frame(session, select(InnerSetRow))
    minifigs = (
        _add_nested_minifigs(read_frame(session, select(SetMinifigRow)), inner_sets)
        .sort("fig_id")
        .group_by("set_number")
        .agg(minifig_ids="fig_id", minifig_quantities="quantity")
    )
    sets = (
        read_frame(session, select(SetRow))
        .join(read_frame(session, select(SetDetailsRow)), on="set_number", how="left")
        .join(barcodes, on="set_number", how="left")
        .join(minifigs, on="set_number", how="left")
        .with_columns(pl.col("barcodes", "minifig_ids", "minifig_quantities").fill_null([]))
        .with_columns(
            minifig_count=pl.col("minifig_quantities").list.sum(),
            has_inner_sets=pl.col("set_number").is_in(inner_sets["set_number"].implode()),
        )
    )
    bricklink_ids = load_external_ids(session, ItemKind.SET, ExternalSystem.BRICKLINK)
    return (
        sets.pipe(add_series, inner_sets)
        .pipe(assign_pack_details)
        .pipe(add_bricklink_numbers, dict(bricklink_ids.iter_rows()))
        .with_columns(status=compute_status(today), retail_price="retail_usd")
        .sort("set_number")
    )


def load_minifigs(session: Session, sets: pl.DataFrame) -> pl.DataFrame:
    """Returns the columns of MinifigRow, `bricklink_id`, `series` and `exclusive`.

    `exclusive` uses only published columns of `sets`, so a client counts the same appearances.
    """
    appearances = (
        sets.filter(
            ~pl.col("category").is_in([SetCategory.BUNDLE, SetCategory.PLACEHOLDER]),
            ~holds_several_packs(),
            is_withdrawn=False,
        )
        .sort("year", "set_number")
        .explode("minifig_ids")
        .group_by(fig_id="minifig_ids")
        .agg(exclusive=pl.len() == 1, series=pl.col("series_name").drop_nulls().first())
    )
    bricklink_ids = load_minifig_bricklink_ids(session).group_by("fig_id").min()
    return (
        read_frame(session, select(MinifigRow))
        .join(appearances, on="fig_id", how="left")
        .join(bricklink_ids, on="fig_id", how="left")
        .with_columns(pl.col("exclusive").fill_null(False))
    )


def load_external_ids(session: Session, kind: ItemKind, system: ExternalSystem) -> pl.DataFrame:
    """Returns pairs of `ref_id` and `external_id`. Either can occur more than once."""
    row = ExternalIdRow
    query = select(row.ref_id, row.external_id).where(
        row.kind == kind, row.external_system == system
    )
    return read_frame(session, query)


def load_minifig_bricklink_ids(session: Session) -> pl.DataFrame:
    ids = load_external_ids(session, ItemKind.MINIFIG, ExternalSystem.BRICKLINK)
    return ids.select(fig_id="ref_id", bricklink_id="external_id")


def load_bag_codes(session: Session) -> pl.DataFrame:
    return read_frame(session, select(BagCodeRow))


def _add_nested_minifigs(set_minifigs: pl.DataFrame, inner_sets: pl.DataFrame) -> pl.DataFrame:
    levels = [set_minifigs]
    for _ in range(MAX_BUNDLE_DEPTH):
        contents = inner_sets.join(
            levels[-1], left_on="inner_set_number", right_on="set_number", suffix="_per_set"
        )
        quantity = pl.col("quantity") * pl.col("quantity_per_set")
        levels.append(contents.select("set_number", "fig_id", quantity))
    return pl.concat(levels).group_by("set_number", "fig_id").sum()
