"""Finds the catalog page to serve. This is the API's hot path, so it bypasses the ORM."""

import datetime
from functools import cache, lru_cache
from typing import NamedTuple

from sqlalchemy import Engine, Select, bindparam, func, or_, select

from studbook.database import UtcDateTime
from studbook.sync.cursor import Cursor
from studbook.sync.models import CatalogPageRow, CatalogVersionRow

# About four full syncs, at 50 kB a page.
CACHED_PAGE_COUNT = 512


class StoredPage(NamedTuple):
    cursor: Cursor
    gzip_body: bytes


def find_next_page(
    engine: Engine, since: datetime.datetime | None, cursor: Cursor | None
) -> StoredPage | None:
    """Returns the next page with a row newer than `since`, or else the last page.

    Returns None if nothing is published, or if the version of `cursor` has expired.
    """
    version, first_index = cursor or (None, 0)
    parameters = {"version": version, "first_index": first_index, "since": since}
    with engine.connect() as connection:
        row = connection.execute(_build_page_query(), parameters).first()
    return StoredPage(Cursor(row.published_at, row.page_index), row.gzip_body) if row else None


@lru_cache(maxsize=CACHED_PAGE_COUNT)
def find_pinned_page(
    engine: Engine, since: datetime.datetime | None, cursor: Cursor
) -> StoredPage | None:
    """`find_next_page`, cached. A version is immutable, so no entry needs invalidation."""
    return find_next_page(engine, since, cursor)


@cache
def _build_page_query() -> Select[datetime.datetime, int, bytes]:
    page = CatalogPageRow
    since = bindparam("since", type_=UtcDateTime)
    latest_version = select(func.max(CatalogVersionRow.published_at)).scalar_subquery()
    version = func.coalesce(bindparam("version", type_=UtcDateTime), latest_version)
    # Selecting the index first keeps MySQL from reading the body of every skipped page.
    next_index = (
        select(func.min(page.page_index))
        .where(
            page.published_at == version,
            page.page_index >= bindparam("first_index"),
            or_(since.is_(None), page.newest_row_at.is_(None), page.newest_row_at > since),
        )
        .correlate(None)
        .scalar_subquery()
    )
    return select(page.published_at, page.page_index, page.gzip_body).where(
        page.published_at == version, page.page_index == next_index
    )
