"""Loads price observations as Polars frames."""

import polars as pl
from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from studbook.frames import read_frame
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.schemas import ItemKind
from studbook.prices.series import LIVE_PERIOD

ID_COLUMNS = {ItemKind.SET: "set_number", ItemKind.MINIFIG: "fig_id"}


def load_sold_observations(session: Session, kind: ItemKind = ItemKind.SET) -> pl.DataFrame:
    """Returns the observations of sold prices, with `ref_id` named as in ID_COLUMNS."""
    row = PriceObservationRow
    query = select(
        row.ref_id.label(ID_COLUMNS[kind]),
        row.source,
        row.date,
        row.new_price,
        row.used_price,
        row.sold_count,
        row.listed_count,
    ).where(row.kind == kind, ~row.is_asking)
    return read_frame(session, query)


def load_latest_snapshots(session: Session) -> pl.DataFrame:
    """Returns the latest observation of each item at each source.

    Asking prices replace a source's sold prices only if they are over LIVE_PERIOD newer.
    """
    row = PriceObservationRow
    series_key = (row.kind, row.ref_id, row.source, row.is_asking)
    latest = select(*series_key, func.max(row.date).label("date")).group_by(*series_key).subquery()
    is_latest = and_(*(row.__table__.c[name] == column for name, column in latest.c.items()))
    date = pl.col("date")
    return (
        read_frame(session, select(row).join(latest, is_latest))
        .sort(pl.when("is_asking").then(date - LIVE_PERIOD).otherwise(date), ~pl.col("is_asking"))
        .unique(["kind", "ref_id", "source"], keep="last")
    )


def load_fx_rates(session: Session) -> pl.DataFrame:
    return read_frame(session, select(FxRateRow))
