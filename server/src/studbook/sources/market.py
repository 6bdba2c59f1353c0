"""The interface between the daily job and a market that prices items one at a time."""

import datetime
from collections.abc import Callable
from dataclasses import asdict, dataclass
from decimal import Decimal
from typing import Protocol

from studbook.catalog.schemas import CollectibleKind, ItemKind, SetCategory
from studbook.credits.schemas import SourceCredit
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource


@dataclass(frozen=True, slots=True)
class MarketItem:
    """A set or minifigure. An unknown id is None, since a guess could price another product."""

    kind: ItemKind
    ref_id: str
    name: str
    category: SetCategory | None = None
    collectible_kind: CollectibleKind | None = None
    bricklink_id: str | None = None
    brickowl_id: str | None = None

    @property
    def is_merchandise(self) -> bool:
        return self.category in (SetCategory.GEAR, SetCategory.BOOK)


@dataclass(frozen=True, slots=True)
class MarketQuote:
    """An item's USD prices on `date`. The counts are those of `PriceObservation`."""

    date: datetime.date
    new_price: Decimal | None
    used_price: Decimal | None
    sold_count: int | None = None
    listed_count: int | None = None
    weekly_sale_count: int | None = None


@dataclass(frozen=True)
class FetchContext:
    """The job's state for one market during one run."""

    today: datetime.date
    record_call: Callable[[], None]
    """Call it before each request. It raises once the daily budget is spent."""
    gbp_per_usd: Decimal | None
    market_ids: dict[str, str]
    """The market's own id by `ref_id`. The job stores the entries that a market adds."""


class Market(Protocol):
    source: PriceSource
    credit: SourceCredit
    is_asking: bool
    daily_call_limit: int

    def supports_item(self, item: MarketItem) -> bool:
        """Returns whether `item` can be identified at this market, without a request."""

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        """Returns quotes oldest first; none without a price. Raises ServiceError on failure."""

    def fetch_listed_count(self, item: MarketItem, context: FetchContext) -> int | None:
        """Returns the number of new copies on sale, or None if the market has no such request."""


def convert_quote(
    market: Market, kind: ItemKind, ref_id: str, quote: MarketQuote
) -> PriceObservation:
    return PriceObservation(
        kind=kind, ref_id=ref_id, source=market.source, is_asking=market.is_asking, **asdict(quote)
    )
