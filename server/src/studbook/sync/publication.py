"""Values the catalog and writes it as one immutable catalog version."""

import datetime
import uuid
from collections.abc import Callable
from contextlib import AbstractContextManager, nullcontext
from dataclasses import dataclass

import polars as pl
from sqlalchemy import Engine, delete, select, update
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
from studbook.sync.rows import publish_section
from studbook.sync.sections import build_sections

PUBLICATION_LOCK_NAME = "publication"
REVALUATION_INTERVAL = datetime.timedelta(days=7)


@dataclass(frozen=True)
class PublicationSummary:
    published_at: datetime.datetime
    new_set_numbers: list[str]
    row_count: int
    changed_row_count: int
    page_count: int
    gzip_byte_count: int


def publish_catalog(
    engine: Engine,
    now: datetime.datetime | None = None,
    *,
    revalue_all: bool = False,
    track_step: Callable[[str], AbstractContextManager[object]] = nullcontext,
) -> PublicationSummary:
    """Runs in one transaction. Raises LockUnavailableError during another publication.

    `revalue_all` brings the weekly recomputation of all valuations and histories forward.
    """
    now = now.astimezone(datetime.UTC) if now else datetime.datetime.now(datetime.UTC)
    with hold_named_lock(engine, PUBLICATION_LOCK_NAME), begin_session(engine) as session:
        previous_version = session.scalar(
            select(CatalogVersionRow).order_by(CatalogVersionRow.published_at.desc()).limit(1)
        )
        version = _create_version(previous_version, now, revalue_all)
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
            rows = pl.concat(
                publish_section(session, section, inputs.published_rows, version.published_at)
                for section in sections
            )
        with track_step("Compressing pages"):
            pages = list(build_pages(version, rows, list_source_credits(session)))
            session.add(version)
            session.flush()
            session.add_all(pages)
        if previous_version:
            _delete_versions_before(session, previous_version.published_at)
        return PublicationSummary(
            published_at=version.published_at,
            new_set_numbers=_mark_new_sets(session, inputs.sets, version.published_at),
            row_count=rows.height,
            changed_row_count=rows.filter(published_at=version.published_at).height,
            page_count=len(pages),
            gzip_byte_count=sum(len(page.gzip_body) for page in pages),
        )


def _create_version(
    previous: CatalogVersionRow | None, now: datetime.datetime, revalue_all: bool
) -> CatalogVersionRow:
    if previous is None:
        return CatalogVersionRow(published_at=now, catalog_id=str(uuid.uuid4()), revalued_at=now)
    # Deltas depend on strictly increasing timestamps, even if the clock was set back.
    published_at = max(now, previous.published_at + datetime.timedelta(microseconds=1))
    is_revaluation_due = published_at.date() >= previous.revalued_at.date() + REVALUATION_INTERVAL
    return CatalogVersionRow(
        published_at=published_at,
        catalog_id=previous.catalog_id,
        revalued_at=published_at if revalue_all or is_revaluation_due else previous.revalued_at,
    )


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
