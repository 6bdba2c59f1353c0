"""Loads price observations as Polars frames."""

import datetime
from itertools import pairwise

import polars as pl
from sqlalchemy import ColumnElement, Subquery, and_, func, or_, select
from sqlalchemy.orm import Session

from studbook.catalog.schemas import ItemKind
from studbook.frames import read_frame
from studbook.prices.history import MONTHLY_PERIOD
from studbook.prices.jumps import RECENT_PERIOD
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.series import LIVE_PERIOD

ID_COLUMNS = {ItemKind.SET: "set_number", ItemKind.MINIFIG: "fig_id"}

# Only sets have charts, which have a point a month for a year.
UNTHINNED_PERIODS = {ItemKind.SET: MONTHLY_PERIOD, ItemKind.MINIFIG: RECENT_PERIOD}

_row = PriceObservationRow
# Grouping by this prefix of the primary key lets MySQL skip the other observations.
_SERIES_KEY = (_row.kind, _row.ref_id, _row.source, _row.is_asking)


def load_sold_observations(session: Session, kind: ItemKind = ItemKind.SET) -> pl.DataFrame:
    """Returns every observation of sold prices, with `ref_id` named as in ID_COLUMNS."""
    return _read_observations(session, kind, _is_sale_of(kind))


def load_thinned_observations(
    session: Session, kind: ItemKind, today: datetime.date
) -> pl.DataFrame:
    """Returns the recent sold observations, and each source's last of each earlier half-year."""
    recent_start_date = today - UNTHINNED_PERIODS[kind]
    first_date = _find_first_date(session, kind) or today
    frames = [
        _load_last_observations(session, kind, start_date, end_date)
        for start_date, end_date in _list_half_years(first_date, recent_start_date)
    ]
    frames.append(_load_recent_observations(session, kind, recent_start_date))
    return pl.concat(frames).unique([ID_COLUMNS[kind], "source", "date"], maintain_order=True)


def load_latest_observations(session: Session) -> pl.DataFrame:
    """Returns the latest sold and the latest asking observation of each item at each source."""
    latest = _select_latest_dates()
    return read_frame(
        session, select(_row).where(_is_in_series(latest), _row.date == latest.c.date)
    )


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


def _find_first_date(session: Session, kind: ItemKind) -> datetime.date | None:
    first_dates = select(func.min(_row.date)).where(_is_sale_of(kind)).group_by(*_SERIES_KEY)
    return min(session.scalars(first_dates), default=None)


def _load_last_observations(
    session: Session, kind: ItemKind, start_date: datetime.date, end_date: datetime.date
) -> pl.DataFrame:
    latest = _select_latest_dates(_is_sale_of(kind), _row.date >= start_date, _row.date < end_date)
    return _read_observations(session, kind, _is_in_series(latest), _row.date == latest.c.date)


def _load_recent_observations(
    session: Session, kind: ItemKind, start_date: datetime.date
) -> pl.DataFrame:
    """Includes the RECENT_PERIOD before each series ends, which can set its last price aside."""
    latest = _select_latest_dates(_is_sale_of(kind))
    is_recent = or_(
        _row.date >= start_date, _row.date >= func.subdate(latest.c.date, RECENT_PERIOD.days)
    )
    return _read_observations(session, kind, _is_in_series(latest), is_recent)


def _read_observations(
    session: Session, kind: ItemKind, *conditions: ColumnElement[bool]
) -> pl.DataFrame:
    query = select(
        _row.ref_id.label(ID_COLUMNS[kind]),
        _row.source,
        _row.date,
        _row.new_price,
        _row.used_price,
        _row.sold_count,
        _row.listed_count,
        _row.weekly_sale_count,
    )
    return read_frame(session, query.where(*conditions))


def _is_sale_of(kind: ItemKind) -> ColumnElement[bool]:
    return and_(_row.kind == kind, ~_row.is_asking)


def _select_latest_dates(*conditions: ColumnElement[bool]) -> Subquery:
    """Returns the key of each series, and its latest `date` among the rows of `conditions`."""
    latest_date = func.max(_row.date).label("date")
    return select(*_SERIES_KEY, latest_date).where(*conditions).group_by(*_SERIES_KEY).subquery()


def _is_in_series(series: Subquery) -> ColumnElement[bool]:
    return and_(*(column == series.c[column.key] for column in _SERIES_KEY))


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
