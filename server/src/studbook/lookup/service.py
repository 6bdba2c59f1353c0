"""Looks codes up in the published catalog, so that an answer agrees with the next sync."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX
from studbook.catalog.models import SetBarcodeRow, SetRow
from studbook.catalog.schemas import BagCode, CatalogSet, Minifig
from studbook.lookup.schemas import BagMatch, BarcodeMatch
from studbook.prices.schemas import MinifigPrice, Valuation
from studbook.sync.rows import SectionName, find_published_row


def find_barcode_match(session: Session, barcode: str) -> BarcodeMatch | None:
    """Returns the newest set that carries the 13-digit `barcode`, and names the others."""
    set_numbers = session.scalars(
        select(SetRow.set_number)
        .join(SetBarcodeRow)
        .where(
            SetBarcodeRow.barcode == barcode,
            SetRow.first_published_at.is_not(None),
            ~SetRow.is_withdrawn,
        )
        # Every figure of a blind-packed series has the barcode of its pack.
        .order_by(
            SetRow.set_number.endswith(RANDOM_PACK_SUFFIX).desc(),
            SetRow.year.desc(),
            SetRow.set_number,
        )
    ).all()
    set_number = set_numbers[0] if set_numbers else None
    catalog_set = find_published_row(session, SectionName.SETS, CatalogSet, set_number)
    if catalog_set is None:
        return None
    return BarcodeMatch(
        **dict(catalog_set),
        valuation=find_published_row(session, SectionName.VALUATIONS, Valuation, set_number),
        other_set_numbers=list(set_numbers[1:]),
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
