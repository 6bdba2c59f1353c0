"""Reads every set and minifigure that a market could price, with the inputs of its priority."""

import datetime
from collections.abc import Iterator
from dataclasses import dataclass, replace

import polars as pl
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from studbook.catalog.bricklink_numbers import get_bricklink_number
from studbook.catalog.frames import load_sets
from studbook.catalog.identifiers import add_set_variant
from studbook.catalog.models import ExternalIdRow, MinifigRow, SetDetailsRow, SetMinifigRow
from studbook.catalog.records import ExternalSystem
from studbook.catalog.schemas import CollectibleKind, ItemKind, SetCategory, SetStatus
from studbook.jobs.models import MarketAttemptRow
from studbook.jobs.priority import Attempt, Candidate
from studbook.prices.frames import load_latest_observations
from studbook.prices.schemas import PriceSource
from studbook.sources.market import MarketItem

USD_PER_PIECE = 0.1
USD_PER_MINIFIG = 5
RECENT_YEAR_COUNT = 5
ACTIVE_SOLD_COUNT = 25

ItemKey = tuple[str, str]
"""`kind` and `ref_id`."""
_ExternalIds = dict[tuple[str, str], str]
"""The id by `external_system` and `ref_id`."""


@dataclass(frozen=True, slots=True)
class _CatalogEntry:
    item: MarketItem
    fallback_value_usd: float
    owner_count: int
    is_recent: bool = False


def load_candidates(session: Session, source: PriceSource, today: datetime.date) -> list[Candidate]:
    external_ids = _load_external_ids(session)
    attempts = _load_attempts(session, source)
    latest_sales = _load_latest_sales(session)
    entries = [
        *_load_set_entries(session, external_ids, today),
        *_load_minifig_entries(session, external_ids),
    ]
    candidates = []
    for entry in entries:
        key = (entry.item.kind, entry.item.ref_id)
        price_usd, sold_count = latest_sales.get(key, (0, 0))
        candidates.append(
            Candidate(
                item=entry.item,
                value_usd=price_usd or entry.fallback_value_usd,
                owner_count=entry.owner_count,
                is_active=entry.is_recent or sold_count >= ACTIVE_SOLD_COUNT,
                last_attempt=attempts.get(key, Attempt()),
            )
        )
    return candidates


def load_market_ids(session: Session, source: PriceSource) -> dict[str, str]:
    row = MarketAttemptRow
    rows = session.execute(select(row.ref_id, row.market_id).where(row.source == source))
    return {ref_id: market_id for ref_id, market_id in rows if market_id is not None}


def _load_set_entries(
    session: Session, external_ids: _ExternalIds, today: datetime.date
) -> Iterator[_CatalogEntry]:
    """Omits placeholders and sets that have not launched, which no market has sold."""
    sets = load_sets(session, today).filter(
        pl.col("category") != SetCategory.PLACEHOLDER,
        pl.col("status") != SetStatus.UPCOMING,
        is_withdrawn=False,
    )
    for row in sets.iter_rows(named=True):
        item = MarketItem(
            kind=ItemKind.SET,
            ref_id=row["set_number"],
            name=row["name"],
            category=SetCategory(row["category"]),
            collectible_kind=row["collectible_kind"] and CollectibleKind(row["collectible_kind"]),
            bricklink_id=external_ids.get((ExternalSystem.BRICKLINK, row["set_number"])),
            brickowl_id=external_ids.get((ExternalSystem.BRICKOWL, row["set_number"])),
        )
        yield _CatalogEntry(
            _resolve_bricklink_id(item),
            fallback_value_usd=row["retail_price"] or row["pieces"] * USD_PER_PIECE,
            owner_count=row["owner_count"] or 0,
            is_recent=today.year - row["year"] < RECENT_YEAR_COUNT,
        )


def _resolve_bricklink_id(item: MarketItem) -> MarketItem:
    """The number of gear or a book cannot be derived from `ref_id`, so it needs a mapping."""
    if item.is_merchandise:
        return item
    set_number = add_set_variant(item.ref_id)
    bricklink_id = get_bricklink_number(set_number, item.collectible_kind, item.bricklink_id)
    return replace(item, bricklink_id=bricklink_id)


def _load_minifig_entries(session: Session, external_ids: _ExternalIds) -> Iterator[_CatalogEntry]:
    """The owners of a minifigure are those of the sets that contain it."""
    rows = session.execute(
        select(MinifigRow.fig_id, MinifigRow.name, func.sum(SetDetailsRow.owner_count))
        .outerjoin_from(MinifigRow, SetMinifigRow)
        .outerjoin(SetDetailsRow, SetDetailsRow.set_number == SetMinifigRow.set_number)
        .where(~MinifigRow.is_withdrawn)
        .group_by(MinifigRow.fig_id)
        .order_by(MinifigRow.fig_id)
    )
    for fig_id, name, owner_count in rows:
        item = MarketItem(
            kind=ItemKind.MINIFIG,
            ref_id=fig_id,
            name=name,
            bricklink_id=external_ids.get((ExternalSystem.BRICKLINK, fig_id)),
            brickowl_id=external_ids.get((ExternalSystem.BRICKOWL, fig_id)),
        )
        yield _CatalogEntry(item, USD_PER_MINIFIG, int(owner_count or 0))


def _load_external_ids(session: Session) -> _ExternalIds:
    """Omits an item with several ids in one system, which are versions with different prices."""
    row = ExternalIdRow
    rows = session.execute(
        select(row.external_system, row.ref_id, func.min(row.external_id))
        .group_by(row.kind, row.ref_id, row.external_system)
        .having(func.count() == 1)
    )
    return {(system, ref_id): external_id for system, ref_id, external_id in rows}


def _load_attempts(session: Session, source: PriceSource) -> dict[ItemKey, Attempt]:
    rows = session.scalars(select(MarketAttemptRow).where(MarketAttemptRow.source == source))
    return {
        (row.kind, row.ref_id): Attempt(
            row.attempted_on,
            row.miss_count,
            row.last_quote_date,
            row.listed_count,
            row.listed_count_date,
        )
        for row in rows
    }


def _load_latest_sales(session: Session) -> dict[ItemKey, tuple[float, int]]:
    """Returns the price and the sold count of each item's latest sold-price observation."""
    rows = (
        load_latest_observations(session)
        .filter(is_asking=False)
        .sort("date", "source")
        .select("kind", "ref_id", pl.coalesce("new_price", "used_price"), "sold_count")
        .iter_rows()
    )
    sales: dict[ItemKey, tuple[float, int]] = {}
    for kind, ref_id, price, sold_count in rows:
        # Not every market reports a count, so an older one stands until it is replaced.
        _, previous_count = sales.get((kind, ref_id), (0, 0))
        sales[kind, ref_id] = (float(price or 0), sold_count or previous_count)
    return sales
