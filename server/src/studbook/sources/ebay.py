"""Asking prices from the eBay Browse API, which holds no sold prices."""

import re
import time
from contextlib import suppress
from decimal import Decimal
from statistics import median

import httpx
from pydantic import BaseModel

from studbook.catalog.identifiers import get_base_number
from studbook.catalog.schemas import CollectibleKind, ItemKind
from studbook.prices.money import round_to_cents
from studbook.prices.schemas import PriceSource
from studbook.schemas import ApiModel
from studbook.service_client import AuthenticationError, InvalidResponseError, ServiceClient, Sleep
from studbook.sources.credits import MARKET_CREDITS
from studbook.sources.market import FetchContext, MarketItem, MarketQuote

TOKEN_URL = "https://api.ebay.com/identity/v1/oauth2/token"
TOKEN_SCOPE = "https://api.ebay.com/oauth/api_scope"
SEARCH_URL = "https://api.ebay.com/buy/browse/v1/item_summary/search"
SET_CATEGORY_ID = "19006"
MINIFIG_CATEGORY_ID = "263012"
NEW_CONDITION_ID = "1000"
USED_CONDITION_ID = "3000"
MAX_QUERY_LENGTH = 100
PAGE_SIZE = 200
MAX_PAGE_COUNT = 2
# A median of fewer listings would follow one seller's price.
MIN_LISTING_COUNT = 3


class _Token(BaseModel):
    access_token: str


class _Amount(ApiModel):
    value: Decimal = Decimal(0)
    currency: str | None = None


class _Listing(ApiModel):
    title: str = ""
    condition_id: str | None = None
    price: _Amount = _Amount()


class _Warning(ApiModel):
    error_id: int | None = None


class _SearchPage(ApiModel):
    total: int
    item_summaries: tuple[_Listing, ...] = ()
    warnings: tuple[_Warning, ...] = ()
    next: str | None = None


class EbayMarket:
    source = PriceSource.AUCTIONS
    is_asking = True
    credit = MARKET_CREDITS[source]

    def __init__(
        self,
        http_client: httpx.Client,
        client_id: str,
        client_secret: str,
        daily_call_limit: int,
        sleep: Sleep = time.sleep,
    ) -> None:
        self.daily_call_limit = daily_call_limit
        self._client_auth = httpx.BasicAuth(client_id, client_secret)
        self._client = ServiceClient(self.credit.name, http_client, sleep)
        self._access_token: str | None = None

    def supports_item(self, item: MarketItem) -> bool:
        # Gear and books are listed outside the two categories that the search covers.
        return not item.is_merchandise and _get_item_number(item) is not None

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        item_number = _get_item_number(item)
        if item_number is None:
            return []
        # The search also returns similar items, so a title must name the number.
        number_pattern = re.compile(rf"\b{re.escape(item_number)}\b", re.IGNORECASE)
        listings = [
            listing
            for listing in self._fetch_listings(_build_search_params(item, item_number), context)
            if number_pattern.search(listing.title)
        ]
        new_prices = _get_prices(listings, NEW_CONDITION_ID)
        new_price = _compute_median(new_prices)
        used_price = _compute_median(_get_prices(listings, USED_CONDITION_ID))
        if new_price is None and used_price is None:
            return []
        return [MarketQuote(context.today, new_price, used_price, listed_count=len(new_prices))]

    def fetch_listed_count(self, item: MarketItem, context: FetchContext) -> None:
        """Each quote already carries its `listed_count`."""

    def _fetch_listings(self, params: dict[str, str], context: FetchContext) -> list[_Listing]:
        listings: list[_Listing] = []
        for page_index in range(MAX_PAGE_COUNT):
            page = self._fetch_page({**params, "offset": str(page_index * PAGE_SIZE)}, context)
            if page.warnings:
                # eBay ignores a filter that it warns about, so the listings may be unfiltered.
                raise InvalidResponseError(f"eBay warned with errorId {page.warnings[0].error_id}")
            listings.extend(page.item_summaries)
            if page.next is None:
                break
        return listings

    def _fetch_page(self, params: dict[str, str], context: FetchContext) -> _SearchPage:
        """Reuses the access token until eBay refuses it as expired, then renews it once."""
        if self._access_token is not None:
            with suppress(AuthenticationError):
                return self._send_search(params, context)
        self._access_token = self._fetch_access_token()
        return self._send_search(params, context)

    def _send_search(self, params: dict[str, str], context: FetchContext) -> _SearchPage:
        response = self._client.send_request(
            "GET",
            SEARCH_URL,
            params=params,
            headers={
                "Authorization": f"Bearer {self._access_token}",
                "X-EBAY-C-MARKETPLACE-ID": "EBAY_US",
            },
            before_attempt=context.record_call,
        )
        return self._client.parse_json(response, _SearchPage)

    def _fetch_access_token(self) -> str:
        response = self._client.send_request(
            "POST",
            TOKEN_URL,
            data={"grant_type": "client_credentials", "scope": TOKEN_SCOPE},
            auth=self._client_auth,
        )
        return self._client.parse_json(response, _Token).access_token


def _get_item_number(item: MarketItem) -> str | None:
    """Returns the number that sellers put in a title, or None if no search isolates `item`."""
    if item.kind is ItemKind.MINIFIG:
        return item.bricklink_id
    if item.collectible_kind not in (None, CollectibleKind.SINGLE):
        return None
    return get_base_number(item.ref_id)


def _build_search_params(item: MarketItem, item_number: str) -> dict[str, str]:
    is_collectible = item.collectible_kind is not None
    is_figure = item.kind is ItemKind.MINIFIG or is_collectible
    is_later_variant = item.kind is ItemKind.SET and item.ref_id != item_number
    query = f"LEGO {item_number}"
    if is_collectible or is_later_variant:
        # Only words are sent, because commas and parentheses are search operators.
        query = " ".join([query, *re.findall(r"\w+", item.name)])
    return {
        "q": query[:MAX_QUERY_LENGTH],
        "category_ids": MINIFIG_CATEGORY_ID if is_figure else SET_CATEGORY_ID,
        "filter": f"conditionIds:{{{NEW_CONDITION_ID}|{USED_CONDITION_ID}}}",
        "limit": str(PAGE_SIZE),
    }


def _get_prices(listings: list[_Listing], condition_id: str) -> list[Decimal]:
    amounts = (listing.price for listing in listings if listing.condition_id == condition_id)
    return [amount.value for amount in amounts if amount.currency == "USD" and amount.value > 0]


def _compute_median(prices: list[Decimal]) -> Decimal | None:
    return round_to_cents(median(prices)) if len(prices) >= MIN_LISTING_COUNT else None
