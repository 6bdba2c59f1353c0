"""Finds the catalog page to serve."""

import datetime
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import Engine, func, select

from studbook.database import begin_session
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
    page = CatalogPageRow
    latest_version = select(func.max(CatalogVersionRow.published_at)).scalar_subquery()
    query = select(page.published_at, page.page_index).where(
        page.published_at == (cursor.published_at if cursor else latest_version),
        page.page_index >= (cursor.page_index if cursor else 0),
    )
    if since:
        query = query.where(page.newest_row_at.is_(None) | (page.newest_row_at > since))
    with begin_session(engine) as session:
        # Selecting the key first keeps MySQL from reading the body of every skipped page.
        key = session.execute(query.order_by(page.page_index).limit(1)).first()
        return StoredPage(Cursor(*key), session.get_one(page, key).gzip_body) if key else None


@lru_cache(maxsize=CACHED_PAGE_COUNT)
def find_pinned_page(
    engine: Engine, since: datetime.datetime | None, cursor: Cursor
) -> StoredPage | None:
    """`find_next_page`, cached. A version is immutable, so no entry needs invalidation."""
    return find_next_page(engine, since, cursor)
