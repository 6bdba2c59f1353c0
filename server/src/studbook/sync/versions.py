"""Decides whether a catalog version continues the previous one.

A delta can only add and replace rows. A version with a new `catalog_id` makes every client
replace its whole cache instead.
"""

import datetime
import hashlib
import json
import uuid

from sqlalchemy import delete, select, text
from sqlalchemy.orm import Session

from studbook.discover.models import SetOfDayRow
from studbook.sync.models import CatalogVersionRow, PublishedRow
from studbook.sync.schemas import CatalogPage

REVALUATION_INTERVAL = datetime.timedelta(days=7)

_TABLE_CREATION_TIME_QUERY = text(
    "SELECT create_time FROM information_schema.tables "
    "WHERE table_schema = DATABASE() AND table_name = :table_name"
).bindparams(table_name=CatalogVersionRow.__tablename__)


def find_latest_version(session: Session) -> CatalogVersionRow | None:
    query = select(CatalogVersionRow).order_by(CatalogVersionRow.published_at.desc())
    return session.scalar(query.limit(1))


def has_current_format(version: CatalogVersionRow) -> bool:
    return version.page_format == _compute_page_format()


def start_version(
    session: Session,
    previous: CatalogVersionRow | None,
    now: datetime.datetime,
    *,
    revalue_all: bool,
    rebuild: bool,
) -> CatalogVersionRow:
    """Returns the next version. One that does not continue `previous` discards what it published.

    That happens with `rebuild`, after a restore from a dump, and when the page format changes.
    """
    # Deltas depend on strictly increasing timestamps, even if the clock was set back.
    if previous:
        now = max(now, previous.published_at + datetime.timedelta(microseconds=1))
    version = CatalogVersionRow(
        published_at=now,
        catalog_id=create_catalog_id(),
        revalued_at=now,
        page_format=_compute_page_format(),
        table_created_at=session.scalar(_TABLE_CREATION_TIME_QUERY),
    )
    if rebuild:
        # The first version of a date fixes its Set of the Day, perhaps on a wrong price.
        session.execute(delete(SetOfDayRow))
    if rebuild or previous is None or not _is_continuable(previous, version):
        session.execute(delete(PublishedRow))
        return version
    version.catalog_id = previous.catalog_id
    if not revalue_all and now.date() < previous.revalued_at.date() + REVALUATION_INTERVAL:
        version.revalued_at = previous.revalued_at
    return version


def create_catalog_id() -> str:
    return str(uuid.uuid4())


def _is_continuable(previous: CatalogVersionRow, version: CatalogVersionRow) -> bool:
    return has_current_format(previous) and previous.table_created_at == version.table_created_at


def _compute_page_format() -> str:
    schema = CatalogPage.model_json_schema()
    models = {"CatalogPage": schema, **schema["$defs"]}
    field_names = {name: sorted(model.get("properties", ())) for name, model in models.items()}
    return hashlib.sha256(json.dumps(field_names, sort_keys=True).encode()).hexdigest()
