"""Selects the observations that the source table shows."""

import polars as pl

from studbook.catalog.schemas import ItemKind
from studbook.prices.frames import ID_COLUMNS
from studbook.prices.outliers import SET_ASIDE_COLUMNS
from studbook.prices.series import LIVE_PERIOD


def build_snapshots(
    kind: ItemKind, sold_observations: pl.DataFrame, asking_observations: pl.DataFrame
) -> pl.DataFrame:
    """Returns the fields of `PriceSnapshot`: the latest observation of each item at each source.

    Asking prices replace a source's sold prices only if they are over LIVE_PERIOD newer.
    """
    date = pl.col("date")
    return (
        pl.concat([sold_observations, asking_observations], how="diagonal")
        .rename({ID_COLUMNS[kind]: "ref_id"})
        .filter(date == date.max().over("ref_id", "source", "is_asking"))
        .sort(pl.when("is_asking").then(date - LIVE_PERIOD).otherwise(date), ~pl.col("is_asking"))
        .unique(["ref_id", "source"], keep="last")
        .with_columns(pl.col(SET_ASIDE_COLUMNS).fill_null(False), kind=pl.lit(kind.value))
    )
