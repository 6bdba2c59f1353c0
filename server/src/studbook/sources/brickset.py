"""Retail prices, barcodes, dates and demand from the Brickset API v3."""

import datetime
import json
import time
from collections.abc import Callable, Iterator
from decimal import Decimal
from itertools import count

import httpx
from pydantic import Field, ValidationError

from studbook.catalog.identifiers import normalize_barcode, normalize_set_number
from studbook.catalog.records import SetDetailsRecord
from studbook.schemas import ApiModel
from studbook.service_client import ServiceClient, Sleep
from studbook.sources.credits import BRICKSET_CREDIT

GET_SETS_URL = "https://brickset.com/api/v3.asmx/getSets"
PAGE_SIZE = 500
FIRST_YEAR = 1949
YEARS_PER_QUERY = 10
STATUS_BY_ERROR_MESSAGE = {
    "invalid api key": httpx.codes.UNAUTHORIZED,
    "api limit exceeded": httpx.codes.TOO_MANY_REQUESTS,
}


class _Shop(ApiModel):
    retail_price: Decimal | None = None


class _Collections(ApiModel):
    owned_by: int | None = None
    wanted_by: int | None = None


class _Set(ApiModel):
    number: str
    number_variant: int
    launch_date: datetime.datetime | None = None
    exit_date: datetime.datetime | None = None
    shops: dict[str, _Shop] = Field(default_factory=dict, alias="LEGOCom")
    barcode: dict[str, str | None] = Field(default_factory=dict)
    collections: _Collections = _Collections()


class _SetsPage(ApiModel):
    matches: int
    sets: list[_Set]


class _Status(ApiModel):
    status: str
    message: str = ""


class BricksetSource:
    credit = BRICKSET_CREDIT

    def __init__(
        self,
        http_client: httpx.Client,
        api_key: str,
        daily_call_limit: int,
        sleep: Sleep = time.sleep,
    ) -> None:
        self.daily_call_limit = daily_call_limit
        self._api_key = api_key
        self._client = ServiceClient(self.credit.name, http_client, sleep, _get_status)

    def fetch_detail_pages(
        self, today: datetime.date, record_call: Callable[[], None]
    ) -> Iterator[list[SetDetailsRecord]]:
        """Yields the newest years first, so that a small budget covers the sets that change."""
        years = range(today.year + 1, FIRST_YEAR - 1, -1)
        for start_index in range(0, len(years), YEARS_PER_QUERY):
            query_years = years[start_index : start_index + YEARS_PER_QUERY]
            for page_number in count(1):
                page = self._fetch_page(query_years, page_number, record_call)
                yield [_convert_set(entry) for entry in page.sets]
                if not page.sets or page_number * PAGE_SIZE >= page.matches:
                    break

    def _fetch_page(
        self, years: range, page_number: int, record_call: Callable[[], None]
    ) -> _SetsPage:
        params = {
            "year": ",".join(str(year) for year in years),
            "orderBy": "Number",
            "pageSize": PAGE_SIZE,
            "pageNumber": page_number,
        }
        response = self._client.send_request(
            "POST",
            GET_SETS_URL,
            # Brickset requires `userHash` even when it is empty.
            data={"apiKey": self._api_key, "userHash": "", "params": json.dumps(params)},
            before_attempt=record_call,
        )
        return self._client.parse_json(response, _SetsPage)


def _get_status(response: httpx.Response) -> int:
    """Returns the HTTP status that corresponds to an error reported in an HTTP 200."""
    try:
        body = _Status.model_validate_json(response.content)
    except ValidationError:
        return response.status_code
    if body.status != "error":
        return response.status_code
    return STATUS_BY_ERROR_MESSAGE.get(body.message.lower(), httpx.codes.BAD_REQUEST)


def _convert_set(entry: _Set) -> SetDetailsRecord:
    # A price of 0 means that the set was not sold in that country.
    retail_prices = {country: shop.retail_price or None for country, shop in entry.shops.items()}
    barcodes = {normalize_barcode(code) for code in entry.barcode.values() if code}
    return SetDetailsRecord(
        set_number=normalize_set_number(f"{entry.number}-{entry.number_variant}"),
        retail_usd=retail_prices.get("US"),
        retail_gbp=retail_prices.get("UK"),
        retail_eur=retail_prices.get("DE"),
        retail_cad=retail_prices.get("CA"),
        launch_date=entry.launch_date.date() if entry.launch_date else None,
        exit_date=entry.exit_date.date() if entry.exit_date else None,
        barcodes=sorted(barcode for barcode in barcodes if barcode),
        owner_count=entry.collections.owned_by,
        wishlist_count=entry.collections.wanted_by,
    )
