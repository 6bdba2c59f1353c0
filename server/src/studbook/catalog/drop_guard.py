"""Refuses a truncated download, which would withdraw much of the catalog."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from studbook.catalog.models import ExternalIdRow, InnerSetRow, MinifigRow, SetMinifigRow, SetRow
from studbook.catalog.records import CatalogRecords
from studbook.errors import OperatorError

MAX_DROP_RATIO = 0.05


def check_catalog_size(session: Session, catalog: CatalogRecords) -> None:
    """Raises OperatorError if a count of `catalog` is over MAX_DROP_RATIO below the stored one."""
    count_rows = select(func.count()).select_from
    comparisons = {
        "sets": (count_rows(SetRow).where(~SetRow.is_withdrawn), len(catalog.sets)),
        "minifigures": (
            count_rows(MinifigRow).where(~MinifigRow.is_withdrawn),
            len(catalog.minifigs),
        ),
        "minifigure links": (
            count_rows(SetMinifigRow).join(SetRow).where(~SetRow.is_withdrawn),
            sum(len(record.minifig_quantities) for record in catalog.sets),
        ),
        "inner-set links": (
            count_rows(InnerSetRow)
            .join(SetRow, SetRow.set_number == InnerSetRow.set_number)
            .where(~SetRow.is_withdrawn),
            sum(len(record.inner_set_quantities) for record in catalog.sets),
        ),
    }
    if catalog.external_ids:
        comparisons["id mappings"] = (count_rows(ExternalIdRow), len(catalog.external_ids))
    for description, (query, new_count) in comparisons.items():
        stored_count = session.execute(query).scalar_one()
        if stored_count - new_count > MAX_DROP_RATIO * stored_count:
            raise OperatorError(
                f"The catalog was not stored: its {description} would drop from {stored_count:,} "
                f"to {new_count:,}, by over {MAX_DROP_RATIO:.0%}. If that is correct, pass "
                "--allow-drop to `studbook refresh` or `studbook import rebrickable`."
            )
