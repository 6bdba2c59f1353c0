import datetime

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from studbook.sync.cursor import Cursor
from studbook.sync.models import CatalogPageRow, CatalogVersionRow


def find_next_page(
    session: Session, since: datetime.datetime | None, cursor: Cursor | None
) -> CatalogPageRow | None:
    """Returns the next page with a row newer than `since`, or else the last page.

    Returns None if nothing is published, or if the version of `cursor` has expired.
    """
    page = CatalogPageRow
    query = select(page).order_by(page.page_index).limit(1)
    if cursor:
        query = query.where(
            page.published_at == cursor.published_at, page.page_index >= cursor.page_index
        )
    else:
        latest_version = select(func.max(CatalogVersionRow.published_at)).scalar_subquery()
        query = query.where(page.published_at == latest_version)
    if since:
        query = query.where(or_(page.newest_row_at > since, page.newest_row_at.is_(None)))
    return session.scalar(query)
