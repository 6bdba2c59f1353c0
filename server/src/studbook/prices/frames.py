"""Loads price observations as Polars frames."""

from typing import Any

import polars as pl
from sqlalchemy import ColumnElement, Select, Subquery, and_, func, select
from sqlalchemy.orm import Session

from studbook.catalog.schemas import ItemKind
from studbook.frames import read_frame
from studbook.prices.models import FxRateRow, PriceObservationRow

_row = PriceObservationRow

ID_COLUMNS = {ItemKind.SET: "set_number", ItemKind.MINIFIG: "fig_id"}
# Grouping by this prefix of the primary key lets MySQL skip to each series' first or last row.
SERIES_KEY = (_row.kind, _row.ref_id, _row.source, _row.is_asking)


def load_sold_observations(session: Session, kind: ItemKind = ItemKind.SET) -> pl.DataFrame:
    """Returns every observation of sold prices."""
    return read_frame(session, select_observations(kind).where(_row.kind == kind, ~_row.is_asking))


def load_latest_observations(session: Session) -> pl.DataFrame:
    """Returns the latest sold and the latest asking observation of each item at each source."""
    return read_frame(session, select(_row).where(is_latest_observation()))


def load_fx_rates(session: Session) -> pl.DataFrame:
    return read_frame(session, select(FxRateRow))


def select_observations(kind: ItemKind) -> Select[*tuple[Any, ...]]:
    """Selects the columns of an observation, with `ref_id` named as in ID_COLUMNS."""
    return select(
        _row.ref_id.label(ID_COLUMNS[kind]),
        _row.source,
        _row.date,
        _row.new_price,
        _row.used_price,
        _row.sold_count,
        _row.listed_count,
        _row.weekly_sale_count,
    )


def is_latest_observation(*filters: ColumnElement[bool]) -> ColumnElement[bool]:
    """Matches the latest row of each series, among the rows that match `filters`."""
    latest_date = func.max(_row.date).label("date")
    latest = select(*SERIES_KEY, latest_date).where(*filters).group_by(*SERIES_KEY).subquery()
    return and_(is_in_series(latest), _row.date == latest.c.date)


def is_in_series(series: Subquery) -> ColumnElement[bool]:
    return and_(*(column == series.c[column.key] for column in SERIES_KEY))
