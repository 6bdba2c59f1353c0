import datetime

from pydantic import Field

from studbook.catalog.schemas import BagCode, CatalogSet, Minifig
from studbook.credits.schemas import SourceCredit
from studbook.prices.schemas import FxRate, MinifigPrice, PriceHistory, PriceSnapshot, Valuation
from studbook.schemas import ApiModel


class CatalogPage(ApiModel):
    """One page of a catalog version. A sync is complete once `nextCursor` is null."""

    catalog_id: str = Field(description="Identifies the server's database.")
    published_at: datetime.datetime = Field(description="The `since` of the next sync.")
    next_cursor: str | None
    page_index: int = Field(description="Zero-based; a delta sync skips unchanged pages.")
    page_count: int
    credits: list[SourceCredit] = Field(description="Filled on the last page only.")
    sets: list[CatalogSet]
    minifigs: list[Minifig]
    bag_codes: list[BagCode]
    valuations: list[Valuation]
    minifig_prices: list[MinifigPrice]
    prices: list[PriceSnapshot]
    price_histories: list[PriceHistory]
    fx_rates: list[FxRate]
