"""Writes catalog records. Every function is repeatable and leaves the commit to its caller."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import asdict

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from studbook.catalog.brickset_numbers import load_set_numbers_by_brickset_number
from studbook.catalog.drop_guard import check_catalog_size
from studbook.catalog.identifiers import normalize_barcode, normalize_set_number
from studbook.catalog.models import (
    BagCodeRow,
    ExternalIdRow,
    InnerSetRow,
    MinifigRow,
    SetBarcodeRow,
    SetDetailsRow,
    SetMinifigRow,
    SetRow,
)
from studbook.catalog.records import BagCodeRecord, CatalogRecords, SetDetailsRecord, SetRecord
from studbook.database import Base, upsert_rows
from studbook.errors import OperatorError
from studbook.reports import ImportReport

NOT_IN_CATALOG = "not in the catalog"


def store_catalog(
    session: Session, catalog: CatalogRecords, *, allow_drop: bool = False
) -> ImportReport:
    """Replaces the catalog. Sets and figures that `catalog` lacks are withdrawn, not deleted."""
    if not catalog.sets:
        raise OperatorError("The catalog holds no sets; storing it would withdraw every set.")
    if not allow_drop:
        check_catalog_size(session, catalog)
    withdrawn_ids = _list_missing_ids(session, catalog)
    _replace_rows(session, SetRow, [_build_set_row(record) for record in catalog.sets])
    _replace_rows(session, MinifigRow, [asdict(record) for record in catalog.minifigs])
    _replace_set_contents(session, catalog.sets)
    if catalog.external_ids:
        session.execute(delete(ExternalIdRow))
        upsert_rows(session, ExternalIdRow, [asdict(record) for record in catalog.external_ids])

    report = ImportReport(loaded_count=len(catalog.sets) + len(catalog.minifigs))
    for content_id in catalog.unknown_content_ids:
        report.skip_row(content_id, "set contents with an unknown id")
    report.add_note("withdrawn: absent from this catalog", withdrawn_ids)
    return report


def store_set_details(session: Session, records: Sequence[SetDetailsRecord]) -> ImportReport:
    """Skips unknown sets, and drops barcodes that `normalize_barcode` rejects."""
    report = ImportReport()
    set_numbers = load_set_numbers_by_brickset_number(session)
    rows = []
    barcodes_by_set: dict[str, set[str]] = defaultdict(set)
    for record in records:
        brickset_number = normalize_set_number(record.set_number)
        if brickset_number not in set_numbers:
            report.skip_row(record.set_number, NOT_IN_CATALOG)
            continue
        report.loaded_count += 1
        for set_number in set_numbers[brickset_number]:
            row = vars(record) | {"set_number": set_number}
            for barcode in filter(None, map(normalize_barcode, row.pop("barcodes"))):
                barcodes_by_set[set_number].add(barcode)
            rows.append(row)
    upsert_rows(session, SetDetailsRow, rows, ignore_nulls=True)
    _replace_barcodes(session, barcodes_by_set)
    return report


def store_bag_codes(session: Session, records: Sequence[BagCodeRecord]) -> ImportReport:
    """Replaces the codes of each series in `records`, and keeps those of other series."""
    series = {record.series for record in records}
    session.execute(
        update(BagCodeRow).where(BagCodeRow.series.in_(series)).values(is_withdrawn=True)
    )
    rows = [asdict(record) | {"is_withdrawn": False} for record in records]
    upsert_rows(session, BagCodeRow, rows)
    return ImportReport(loaded_count=len(rows))


def _list_missing_ids(session: Session, catalog: CatalogRecords) -> list[str]:
    stored_ids = {
        *session.scalars(select(SetRow.set_number).where(~SetRow.is_withdrawn)),
        *session.scalars(select(MinifigRow.fig_id).where(~MinifigRow.is_withdrawn)),
    }
    set_numbers = {record.set_number for record in catalog.sets}
    return sorted(stored_ids - set_numbers - {record.fig_id for record in catalog.minifigs})


def _build_set_row(record: SetRecord) -> dict[str, object]:
    return {name: value for name, value in vars(record).items() if name in SetRow.__table__.c}


def _replace_rows(
    session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]
) -> None:
    session.execute(update(model).values(is_withdrawn=True))
    upsert_rows(session, model, [{**row, "is_withdrawn": False} for row in rows])


def _replace_set_contents(session: Session, sets: Sequence[SetRecord]) -> None:
    # A withdrawn set keeps its contents, because collections still refer to it.
    current_sets = select(SetRow.set_number).where(~SetRow.is_withdrawn)
    session.execute(delete(SetMinifigRow).where(SetMinifigRow.set_number.in_(current_sets)))
    session.execute(delete(InnerSetRow).where(InnerSetRow.set_number.in_(current_sets)))
    minifig_rows = [
        {"set_number": record.set_number, "fig_id": fig_id, "quantity": quantity}
        for record in sets
        for fig_id, quantity in record.minifig_quantities.items()
    ]
    inner_set_rows = [
        {"set_number": record.set_number, "inner_set_number": set_number, "quantity": quantity}
        for record in sets
        for set_number, quantity in record.inner_set_quantities.items()
    ]
    upsert_rows(session, SetMinifigRow, minifig_rows)
    upsert_rows(session, InnerSetRow, inner_set_rows)


def _replace_barcodes(session: Session, barcodes_by_set: Mapping[str, set[str]]) -> None:
    session.execute(delete(SetBarcodeRow).where(SetBarcodeRow.set_number.in_(barcodes_by_set)))
    rows = [
        {"set_number": set_number, "barcode": barcode}
        for set_number, barcodes in barcodes_by_set.items()
        for barcode in barcodes
    ]
    upsert_rows(session, SetBarcodeRow, rows)
