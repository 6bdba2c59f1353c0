import datetime
import gzip
import re
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response, status
from fastapi.exceptions import RequestValidationError

from studbook.database import RequestEngine
from studbook.sync.cursor import CURSOR_PATTERN, format_cursor, parse_cursor
from studbook.sync.schemas import CatalogPage
from studbook.sync.service import StoredPage, find_next_page, find_pinned_page

_ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

router = APIRouter(tags=["catalog"])


@router.get(
    "/catalog",
    response_model=CatalogPage,
    responses={
        410: {"description": "The version of `cursor` has expired. Restart without a cursor."},
        503: {"description": "Nothing is published yet, or the database is unavailable."},
    },
)
def get_catalog_page(
    request: Request,
    engine: RequestEngine,
    since: Annotated[
        str | None, Query(description="An ISO date or date-time; UTC unless it has an offset.")
    ] = None,
    cursor: Annotated[
        str | None, Query(pattern=CURSOR_PATTERN, description="The previous page's `nextCursor`.")
    ] = None,
) -> Response:
    """Returns the next page that holds a row newer than `since`."""
    since_time = _parse_since(since) if since else None
    if cursor:
        page = find_pinned_page(engine, since_time, parse_cursor(cursor))
    else:
        page = find_next_page(engine, since_time, cursor=None)
    if page:
        return _build_page_response(request, page, is_pinned=cursor is not None)
    if cursor:
        raise HTTPException(status.HTTP_410_GONE, "The cursor has expired. Restart the sync.")
    raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "No catalog is published yet.")


def _parse_since(text: str) -> datetime.datetime:
    try:
        since = datetime.datetime.fromisoformat(text)
        return since.replace(tzinfo=since.tzinfo or datetime.UTC).astimezone(datetime.UTC)
    except (ValueError, OverflowError):
        message = "Input should be an ISO date or date-time"
        raise RequestValidationError(
            [{"type": "value_error", "loc": ("query", "since"), "msg": message, "input": text}]
        ) from None


def _build_page_response(request: Request, page: StoredPage, *, is_pinned: bool) -> Response:
    entity_tag = f'"{format_cursor(page.cursor)}"'
    headers = {
        "ETag": f"W/{entity_tag}",
        "Vary": "Accept-Encoding",
        # A cursor names an immutable page. Without one, the answer changes with each version.
        "Cache-Control": "public, max-age=0, s-maxage=86400" if is_pinned else "no-cache",
    }
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if _ACCEPTS_GZIP.search(request.headers.get("Accept-Encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(page.gzip_body, media_type="application/json", headers=headers)
    return Response(gzip.decompress(page.gzip_body), media_type="application/json", headers=headers)
