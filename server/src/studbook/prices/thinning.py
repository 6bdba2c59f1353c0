"""Reads the observations that a publication needs, so that old ones add little to its cost."""

import datetime
from collections.abc import Iterator
from itertools import pairwise

import polars as pl
from sqlalchemy import ColumnElement, and_, case, func, or_, select, true
from sqlalchemy.orm import Session

from studbook.catalog.models import MinifigRow, SetRow
from studbook.catalog.schemas import ItemKind
from studbook.frames import read_frame
from studbook.prices.frames import (
    ID_COLUMNS,
    SERIES_KEY,
    is_in_series,
    is_latest_observation,
    select_observations,
)
from studbook.prices.history import MONTHLY_PERIOD
from studbook.prices.jumps import RECENT_PERIOD
from studbook.prices.models import PriceObservationRow

# A batch's pages fit in MySQL's default buffer pool, so its queries read them from disk only once.
BATCH_ITEM_COUNT = 1000

_row = PriceObservationRow


def load_thinned_observations(
    session: Session, kind: ItemKind, today: datetime.date
) -> pl.DataFrame:
    """Returns the recent sold observations, a few earlier ones, and the latest asking ones."""
    query = select_observations(kind).add_columns(_row.is_asking)
    frames = [
        read_frame(session, query.where(row_filter))
        for is_in_batch in _split_items(session, kind)
        for row_filter in _build_row_filters(session, kind, is_in_batch, today)
    ]
    key_columns = [ID_COLUMNS[kind], "source", "is_asking", "date"]
    return pl.concat(frames).unique(key_columns, maintain_order=True)


def _split_items(session: Session, kind: ItemKind) -> Iterator[ColumnElement[bool]]:
    """Yields at least one range of `ref_id`. Together they hold every item of `kind`."""
    id_column = SetRow.set_number if kind is ItemKind.SET else MinifigRow.fig_id
    ref_ids = session.scalars(select(id_column).order_by(id_column)).all()
    start_ids = ["", *ref_ids[BATCH_ITEM_COUNT::BATCH_ITEM_COUNT]]
    for start_id, end_id in pairwise(start_ids):
        yield and_(_row.kind == kind, _row.ref_id >= start_id, _row.ref_id < end_id)
    yield and_(_row.kind == kind, _row.ref_id >= start_ids[-1])


def _build_row_filters(
    session: Session, kind: ItemKind, is_in_batch: ColumnElement[bool], today: datetime.date
) -> Iterator[ColumnElement[bool]]:
    is_sold = and_(is_in_batch, ~_row.is_asking)
    if kind is ItemKind.SET:
        recent_start_date = today - MONTHLY_PERIOD
        periods = _list_half_years(_find_first_date(session, is_sold) or today, recent_start_date)
    else:
        # A minifigure has no chart and no forecast, so its earlier prices are one period.
        recent_start_date = today - RECENT_PERIOD
        periods = [(datetime.date.min, recent_start_date)]
    for start_date, end_date in periods:
        yield is_latest_observation(is_sold, _row.date >= start_date, _row.date < end_date)
    yield _is_recent(is_sold, recent_start_date)
    yield is_latest_observation(is_in_batch, _row.is_asking == true())


def _is_recent(is_sold: ColumnElement[bool], start_date: datetime.date) -> ColumnElement[bool]:
    """Also matches each condition's last price, and the RECENT_PERIOD that can set it aside."""
    last_dates = (
        func.max(case((price.is_not(None), _row.date))).label(f"{price.key}_date")
        for price in (_row.new_price, _row.used_price)
    )
    series = select(*SERIES_KEY, *last_dates).where(is_sold).group_by(*SERIES_KEY).subquery()
    precedes_last_price = (
        _row.date.between(func.subdate(last_date, RECENT_PERIOD.days), last_date)
        for last_date in (series.c.new_price_date, series.c.used_price_date)
    )
    return and_(is_in_series(series), or_(_row.date >= start_date, *precedes_last_price))


def _find_first_date(session: Session, is_sold: ColumnElement[bool]) -> datetime.date | None:
    first_dates = select(func.min(_row.date)).where(is_sold).group_by(*SERIES_KEY)
    return min(session.scalars(first_dates), default=None)


def _list_half_years(
    start_date: datetime.date, end_date: datetime.date
) -> list[tuple[datetime.date, datetime.date]]:
    """Splits a period on each 1 January and 1 July. Ends are exclusive."""
    boundaries = (
        datetime.date(year, month, 1)
        for year in range(start_date.year, end_date.year + 1)
        for month in (1, 7)
    )
    inner_boundaries = [date for date in boundaries if start_date < date < end_date]
    dates = [start_date, *inner_boundaries, end_date]
    return list(pairwise(dates)) if start_date < end_date else []
