"""Loads price observations as Polars frames."""

import polars as pl
from sqlalchemy import and_, func, select, text
from sqlalchemy.orm import Session

from studbook.catalog.schemas import ItemKind
from studbook.frames import read_frame
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.series import LIVE_PERIOD

ID_COLUMNS = {ItemKind.SET: "set_number", ItemKind.MINIFIG: "fig_id"}

# GROUP_CONCAT truncates at this many bytes. It is centuries of one item's daily prices.
MAX_CSV_BYTE_COUNT = 4_000_000

_CSV_SCHEMA = pl.Schema(
    {
        "date": pl.Date(),
        "new_price": pl.Float64(),
        "used_price": pl.Float64(),
        "sold_count": pl.Int64(),
        "listed_count": pl.Int64(),
    }
)


def load_sold_observations(session: Session, kind: ItemKind = ItemKind.SET) -> pl.DataFrame:
    """Returns the observations of sold prices, with `ref_id` named as in ID_COLUMNS.

    MySQL sends one CSV text per item and source, because PyMySQL decodes each field in Python.
    """
    row = PriceObservationRow
    cells = (func.coalesce(row.__table__.c[name], "") for name in _CSV_SCHEMA)
    query = (
        select(
            row.ref_id.label(ID_COLUMNS[kind]),
            row.source,
            func.count().label("line_count"),
            func.aggregate_strings(func.concat_ws(",", *cells), "\n").label("csv"),
        )
        .where(row.kind == kind, ~row.is_asking)
        .group_by(row.ref_id, row.source)
    )
    session.execute(text(f"SET SESSION group_concat_max_len = {MAX_CSV_BYTE_COUNT}"))
    groups = read_frame(session, query)
    keys = groups.select(pl.col(ID_COLUMNS[kind], "source").repeat_by("line_count").explode())
    csv_text = "\n".join([",".join(_CSV_SCHEMA), *groups["csv"]])
    return keys.hstack(pl.read_csv(csv_text.encode(), schema=_CSV_SCHEMA)).rechunk()


def load_latest_observations(session: Session) -> pl.DataFrame:
    """Returns the latest sold and the latest asking observation of each item at each source."""
    row = PriceObservationRow
    # Grouping by a prefix of the primary key lets MySQL skip the older observations.
    series_key = (row.kind, row.ref_id, row.source, row.is_asking)
    latest = select(*series_key, func.max(row.date).label("date")).group_by(*series_key).subquery()
    is_latest = and_(*(row.__table__.c[name] == column for name, column in latest.c.items()))
    return read_frame(session, select(row).join(latest, is_latest))


def load_latest_snapshots(session: Session) -> pl.DataFrame:
    """Returns the latest observation of each item at each source.

    Asking prices replace a source's sold prices only if they are over LIVE_PERIOD newer.
    """
    date = pl.col("date")
    return (
        load_latest_observations(session)
        .sort(pl.when("is_asking").then(date - LIVE_PERIOD).otherwise(date), ~pl.col("is_asking"))
        .unique(["kind", "ref_id", "source"], keep="last")
    )


def load_fx_rates(session: Session) -> pl.DataFrame:
    return read_frame(session, select(FxRateRow))
