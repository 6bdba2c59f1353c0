"""Writes prices and rates. Every function is repeatable and leaves the commit to its caller."""

import datetime
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.models import MinifigRow, SetRow
from studbook.catalog.schemas import ItemKind
from studbook.catalog.store import NOT_IN_CATALOG
from studbook.database import upsert_rows
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.money import CENT
from studbook.prices.records import FxRateRecord, PriceObservation
from studbook.prices.schemas import PriceSource
from studbook.reports import ImportReport

MAX_PRICE = Decimal(1_000_000)
FUTURE_DATE = "dated in the future"


def store_price_observations(
    session: Session, observations: Sequence[PriceObservation]
) -> ImportReport:
    """Merges each observation into any stored one of the same item, source and date.

    A price of zero counts as no price.
    """
    report = ImportReport()
    known_items = _find_known_items(session, observations)
    latest_date = _get_latest_valid_date()
    rows = []
    for observation in observations:
        new_price = _discard_invalid_price(observation.new_price)
        used_price = _discard_invalid_price(observation.used_price)
        if (observation.kind, observation.ref_id) not in known_items:
            report.skip_row(observation.ref_id, NOT_IN_CATALOG)
        elif observation.source == PriceSource.MODEL:
            report.skip_row(observation.ref_id, "model prices are computed, not imported")
        elif observation.date > latest_date:
            report.skip_row(observation.ref_id, FUTURE_DATE)
        elif new_price is None and used_price is None:
            report.skip_row(observation.ref_id, "no usable price")
        else:
            rows.append(vars(observation) | {"new_price": new_price, "used_price": used_price})
    upsert_rows(session, PriceObservationRow, rows, ignore_nulls=True)
    report.loaded_count = len(rows)
    return report


def store_fx_rates(session: Session, rates: Sequence[FxRateRecord]) -> ImportReport:
    report = ImportReport()
    latest_date = _get_latest_valid_date()
    rows = []
    for rate in rates:
        if rate.date > latest_date:
            report.skip_row(f"{rate.currency} {rate.date}", FUTURE_DATE)
        else:
            rows.append(vars(rate))
    upsert_rows(session, FxRateRow, rows)
    report.loaded_count = len(rows)
    return report


def _get_latest_valid_date() -> datetime.date:
    """Returns tomorrow, which allows for a source whose time zone is ahead of UTC."""
    return datetime.datetime.now(datetime.UTC).date() + datetime.timedelta(days=1)


def _find_known_items(
    session: Session, observations: Sequence[PriceObservation]
) -> set[tuple[ItemKind, str]]:
    ref_ids = {observation.ref_id for observation in observations}
    id_columns = {ItemKind.SET: SetRow.set_number, ItemKind.MINIFIG: MinifigRow.fig_id}
    return {
        (kind, ref_id)
        for kind, column in id_columns.items()
        for ref_id in session.scalars(select(column).where(column.in_(ref_ids)))
    }


def _discard_invalid_price(price: Decimal | None) -> Decimal | None:
    return price if price is not None and CENT <= price <= MAX_PRICE else None
