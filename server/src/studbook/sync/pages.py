"""Packs published rows into the gzipped pages of a catalog version."""

import gzip
from collections.abc import Iterator, Sequence

import polars as pl
from pydantic_core import from_json, to_json

from studbook.credits.schemas import SourceCredit
from studbook.sync.cursor import Cursor, format_cursor
from studbook.sync.models import CatalogPageRow, CatalogVersionRow
from studbook.sync.rows import SectionName
from studbook.sync.schemas import CatalogPage

PAGE_ROW_COUNT = 2000

# Rows of this many recent versions get pages of their own, so a recent client receives nothing
# twice. Older versions share pages, which keeps a first sync to few requests.
SEPARATE_VERSION_COUNT = 14


def build_pages(
    version: CatalogVersionRow, published_rows: pl.DataFrame, credits: Sequence[SourceCredit]
) -> Iterator[CatalogPageRow]:
    """Yields pages of rows, newest first, then a last page that holds only `credits`."""
    batches = [*_split_rows(published_rows), published_rows.clear()]
    for page_index, rows in enumerate(batches):
        is_last = page_index == len(batches) - 1
        next_cursor = Cursor(version.published_at, page_index + 1)
        envelope = CatalogPage.model_validate(
            {
                "catalog_id": version.catalog_id,
                "published_at": version.published_at,
                "next_cursor": None if is_last else format_cursor(next_cursor),
                "page_index": page_index,
                "page_count": len(batches),
                "credits": credits if is_last else [],
                **{section.value: [] for section in SectionName},
            }
        )
        yield CatalogPageRow(
            published_at=version.published_at,
            page_index=page_index,
            newest_row_at=None if is_last else rows["published_at"][0],
            gzip_body=gzip.compress(_serialize_page(envelope, rows)),
        )


def _split_rows(rows: pl.DataFrame) -> Iterator[pl.DataFrame]:
    version_index = pl.col("published_at").rle_id().clip(upper_bound=SEPARATE_VERSION_COUNT)
    sorted_rows = rows.sort("published_at", "section", "row_key", descending=[True, False, False])
    for group in sorted_rows.with_columns(group=version_index).partition_by("group"):
        yield from group.iter_slices(PAGE_ROW_COUNT)


def _serialize_page(envelope: CatalogPage, rows: pl.DataFrame) -> bytes:
    page = envelope.model_dump(mode="json")
    for section, content in rows.select("section", "content").iter_rows():
        page[section].append(from_json(content))
    return to_json(page)
