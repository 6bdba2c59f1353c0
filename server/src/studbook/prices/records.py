"""What a price or exchange-rate source delivers."""

import datetime
from dataclasses import dataclass
from decimal import Decimal

from studbook.catalog.schemas import Currency, ItemKind
from studbook.prices.schemas import PriceSource


@dataclass(frozen=True, kw_only=True)
class PriceObservation:
    """USD prices of the set or figure `ref_id`. The counts are of new copies."""

    kind: ItemKind
    ref_id: str
    source: PriceSource
    date: datetime.date
    new_price: Decimal | None = None
    used_price: Decimal | None = None
    is_asking: bool = False
    # Sales in the six months before `date`.
    sold_count: int | None = None
    listed_count: int | None = None
    # Orders in the seven days up to `date`. None if the source does not date its sales.
    weekly_sale_count: int | None = None


@dataclass(frozen=True, kw_only=True)
class FxRateRecord:
    currency: Currency
    date: datetime.date
    per_usd: Decimal
