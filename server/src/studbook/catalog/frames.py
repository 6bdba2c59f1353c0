"""Loads the catalog, with the facts that are derived from it, as Polars frames."""

import datetime

import polars as pl
from sqlalchemy import select
from sqlalchemy.orm import Session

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
from studbook.catalog.status import compute_status
from studbook.frames import read_frame

# Bundles nest, as in a box of multipacks. The limit also ends a cycle in the source data.
MAX_BUNDLE_DEPTH = 4


def load_sets(session: Session, today: datetime.date) -> pl.DataFrame:
    """Returns one row per set, withdrawn ones included, with its `status` on `today`.

    The columns are those of SetRow and SetDetailsRow, `barcodes`, `minifig_ids`,
    `minifig_quantities`, `minifig_count`, `has_inner_sets` and `retail_price` (USD).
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
    return (
        read_frame(session, select(SetRow))
        .join(read_frame(session, select(SetDetailsRow)), on="set_number", how="left")
        .join(barcodes, on="set_number", how="left")
        .join(minifigs, on="set_number", how="left")
        .with_columns(pl.col("barcodes", "minifig_ids", "minifig_quantities").fill_null([]))
        .with_columns(
            status=compute_status(today),
            retail_price="retail_usd",
            minifig_count=pl.col("minifig_quantities").list.sum(),
            has_inner_sets=pl.col("set_number").is_in(inner_sets["set_number"].implode()),
        )
        .sort("set_number")
    )


def load_minifigs(session: Session) -> pl.DataFrame:
    """Returns the columns of MinifigRow, `bricklink_id`, `series` and `exclusive`."""
    appearances = read_frame(
        session,
        select(SetMinifigRow.fig_id, SetRow.category, SetRow.theme, SetRow.subtheme)
        .join(SetRow)
        .where(
            ~SetRow.is_withdrawn,
            SetRow.category.not_in([SetCategory.BUNDLE, SetCategory.PLACEHOLDER]),
        )
        .order_by(SetRow.year, SetRow.set_number),
    )
    is_collectible = pl.col("category") == SetCategory.COLLECTIBLE
    appearance_summary = appearances.group_by("fig_id").agg(
        exclusive=pl.len() == 1,
        series=pl.coalesce("subtheme", "theme").filter(is_collectible).first(),
    )
    bricklink_ids = load_minifig_bricklink_ids(session).group_by("fig_id").min()
    return (
        read_frame(session, select(MinifigRow))
        .join(appearance_summary, on="fig_id", how="left")
        .join(bricklink_ids, on="fig_id", how="left")
        .with_columns(pl.col("exclusive").fill_null(False))
    )


def load_minifig_bricklink_ids(session: Session) -> pl.DataFrame:
    """Returns pairs of `fig_id` and `bricklink_id`. Either can occur more than once."""
    query = select(
        ExternalIdRow.ref_id.label("fig_id"), ExternalIdRow.external_id.label("bricklink_id")
    ).where(
        ExternalIdRow.kind == ItemKind.MINIFIG,
        ExternalIdRow.external_system == ExternalSystem.BRICKLINK,
    )
    return read_frame(session, query)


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
