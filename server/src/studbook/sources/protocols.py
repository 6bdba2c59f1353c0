"""The sources that the daily job reads. Each raises ServiceError on failure."""

import datetime
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol

from studbook.catalog.records import CatalogRecords, SetDetailsRecord
from studbook.credits.schemas import SourceCredit
from studbook.prices.records import FxRateRecord
from studbook.sources.market import Market


class CatalogSource(Protocol):
    credit: SourceCredit

    def fetch_catalog(self) -> CatalogRecords: ...


class SetDetailsSource(Protocol):
    credit: SourceCredit
    daily_call_limit: int

    def fetch_detail_pages(
        self, today: datetime.date, record_call: Callable[[], None]
    ) -> Iterator[list[SetDetailsRecord]]:
        """Calls `record_call` before each request, which raises once the daily budget is spent."""


class RateSource(Protocol):
    credit: SourceCredit

    def fetch_rates(self) -> Sequence[FxRateRecord]: ...


@dataclass(frozen=True, kw_only=True)
class Sources:
    catalog: CatalogSource | None = None
    set_details: SetDetailsSource | None = None
    rates: RateSource | None = None
    markets: Sequence[Market] = ()
