"""Values the catalog and writes it as one immutable catalog version."""

import datetime
from collections.abc import Callable, Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass

import polars as pl
from sqlalchemy import Engine, delete, update
from sqlalchemy.orm import Session

from studbook.catalog.models import SetRow
from studbook.credits.store import list_source_credits
from studbook.database import begin_session, hold_named_lock
from studbook.discover.rankings import build_discover_lists, select_set_of_day
from studbook.discover.service import store_discover_lists, store_set_of_day
from studbook.errors import OperatorError
from studbook.sync.inputs import PublicationInputs, load_publication_inputs
from studbook.sync.models import CatalogVersionRow
from studbook.sync.pages import build_pages
from studbook.sync.rows import (
    ROW_ID_COLUMNS,
    Section,
    delete_published_rows,
    find_obsolete_rows,
    publish_section,
)
from studbook.sync.sections import build_sections
from studbook.sync.versions import create_catalog_id, find_latest_version, start_version

PUBLICATION_LOCK_NAME = "publication"

TrackStep = Callable[[str], AbstractContextManager[object]]


@dataclass(frozen=True)
class PublicationSummary:
    published_at: datetime.datetime
    new_set_numbers: list[str]
    row_count: int
    changed_row_count: int
    page_count: int
    gzip_byte_count: int

    def format_line(self) -> str:
        return (
            f"Published version {self.published_at.isoformat()}: "
            f"{self.changed_row_count:,} of {self.row_count:,} rows changed, "
            f"{len(self.new_set_numbers):,} new sets, "
            f"{self.page_count:,} pages, {self.gzip_byte_count / 1e6:.2f} MB."
        )


@contextmanager
def begin_publication(engine: Engine) -> Iterator[Session]:
    """Yields the session for `write_version`. Raises LockUnavailableError during another one."""
    with hold_named_lock(engine, PUBLICATION_LOCK_NAME), begin_session(engine) as session:
        yield session


def publish_catalog(
    engine: Engine,
    now: datetime.datetime | None = None,
    *,
    revalue_all: bool = False,
    track_step: TrackStep = nullcontext,
) -> PublicationSummary:
    """Runs `write_version` in a transaction of its own."""
    with begin_publication(engine) as session:
        return write_version(session, now, revalue_all=revalue_all, track_step=track_step)


def write_version(
    session: Session,
    now: datetime.datetime | None = None,
    *,
    revalue_all: bool = False,
    rebuild: bool = False,
    track_step: TrackStep = nullcontext,
) -> PublicationSummary:
    """`revalue_all` brings the weekly recomputation of all valuations and histories forward.

    `rebuild` ignores everything published before, and makes clients replace their caches.
    """
    now = now.astimezone(datetime.UTC) if now else datetime.datetime.now(datetime.UTC)
    previous = find_latest_version(session)
    version = start_version(session, previous, now, revalue_all=revalue_all, rebuild=rebuild)
    with track_step("Reading the catalog and prices"):
        inputs = load_publication_inputs(session, version)
    if inputs.sets.is_empty():
        raise OperatorError(
            "The catalog is empty. Run `studbook import rebrickable`, "
            "or `studbook refresh` with REBRICKABLE_ENABLED=true."
        )
    with track_step("Valuing sets"):
        sections = build_sections(inputs, version)
        _publish_discover(session, inputs, version.published_at.date())
    with track_step("Storing changed rows"):
        kept_rows = _drop_obsolete_rows(session, sections, inputs.published_rows, version)
        rows = pl.concat(
            publish_section(session, section, kept_rows, version.published_at)
            for section in sections
        )
    with track_step("Compressing pages"):
        pages = list(build_pages(version, rows, list_source_credits(session)))
        session.add(version)
        session.flush()
        session.add_all(pages)
    if previous:
        _delete_versions_before(session, previous.published_at)
    return PublicationSummary(
        published_at=version.published_at,
        new_set_numbers=_mark_new_sets(session, inputs.sets, version.published_at),
        row_count=rows.height,
        changed_row_count=rows.filter(published_at=version.published_at).height,
        page_count=len(pages),
        gzip_byte_count=sum(len(page.gzip_body) for page in pages),
    )


def _drop_obsolete_rows(
    session: Session,
    sections: Sequence[Section],
    published_rows: pl.DataFrame,
    version: CatalogVersionRow,
) -> pl.DataFrame:
    """Returns the rows that stay. If it drops any, `version` gets a new `catalog_id`.

    A delta cannot delete a row, so every client must then download the whole catalog.
    """
    obsolete_rows = find_obsolete_rows(sections, published_rows)
    if obsolete_rows.is_empty():
        return published_rows
    delete_published_rows(session, obsolete_rows)
    version.catalog_id = create_catalog_id()
    return published_rows.join(obsolete_rows, on=ROW_ID_COLUMNS, how="anti")


def _publish_discover(session: Session, inputs: PublicationInputs, today: datetime.date) -> None:
    frames = (inputs.sets, inputs.set_series, inputs.set_observations)
    store_discover_lists(session, build_discover_lists(*frames, today))
    if set_of_day := select_set_of_day(*frames, today):
        store_set_of_day(session, set_of_day)


def _delete_versions_before(session: Session, published_at: datetime.datetime) -> None:
    session.execute(delete(CatalogVersionRow).where(CatalogVersionRow.published_at < published_at))


def _mark_new_sets(
    session: Session, sets: pl.DataFrame, published_at: datetime.datetime
) -> list[str]:
    set_numbers = sets.filter(pl.col("first_published_at").is_null())["set_number"].to_list()
    statement = update(SetRow).where(SetRow.set_number.in_(set_numbers))
    session.execute(statement.values(first_published_at=published_at))
    return set_numbers
