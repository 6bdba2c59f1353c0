"""Looks codes up in the published catalog, so that an answer agrees with the next sync."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX, get_base_number
from studbook.catalog.models import SetBarcodeRow
from studbook.catalog.schemas import BagCode, CatalogSet, Minifig
from studbook.lookup.schemas import BagMatch, BarcodeMatch
from studbook.prices.schemas import MinifigPrice, Valuation
from studbook.sync.rows import SectionName, find_published_row


def find_barcode_match(session: Session, barcode: str) -> BarcodeMatch | None:
    """Returns the newest set that carries the 13-digit `barcode`, and names the others."""
    matches = _list_sets_with_barcode(session, barcode)
    if not matches:
        return None
    catalog_set, *other_sets = sorted(matches, key=lambda match: (-match.year, match.set_number))
    set_number = catalog_set.set_number
    return BarcodeMatch(
        **dict(catalog_set),
        valuation=find_published_row(session, SectionName.VALUATIONS, Valuation, set_number),
        other_set_numbers=[other_set.set_number for other_set in other_sets],
    )


def find_bag_match(session: Session, code: str) -> BagMatch | None:
    bag_code = find_published_row(session, SectionName.BAG_CODES, BagCode, code)
    if bag_code is None or bag_code.is_withdrawn:
        return None
    fig_id = bag_code.fig_id
    return BagMatch(
        **dict(bag_code),
        minifig=find_published_row(session, SectionName.MINIFIGS, Minifig, fig_id),
        minifig_price=find_published_row(session, SectionName.MINIFIG_PRICES, MinifigPrice, fig_id),
    )


def _list_sets_with_barcode(session: Session, barcode: str) -> list[CatalogSet]:
    query = select(SetBarcodeRow.set_number).where(SetBarcodeRow.barcode == barcode)
    set_numbers = set(session.scalars(query))
    # Publication moves the barcode of a blind-packed series to its random pack.
    pack_numbers = {get_base_number(number) + RANDOM_PACK_SUFFIX for number in set_numbers}
    candidates = (
        find_published_row(session, SectionName.SETS, CatalogSet, set_number)
        for set_number in set_numbers | pack_numbers
    )
    return [row for row in candidates if row and barcode in row.barcodes and not row.is_withdrawn]
