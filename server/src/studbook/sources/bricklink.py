"""Sold prices from the price guide of the BrickLink Store API."""

import datetime
import logging
import time
from collections.abc import Generator
from decimal import Decimal
from typing import Literal
from urllib.parse import quote

import httpx
from oauthlib import oauth1
from pydantic import BaseModel, ValidationError

from studbook.catalog.identifiers import add_set_variant
from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.prices.schemas import PriceSource
from studbook.service_client import RequestRejectedError, ServiceClient, Sleep
from studbook.sources.credits import MARKET_CREDITS
from studbook.sources.market import FetchContext, MarketItem, MarketQuote
from studbook.sources.sales import Sale, compute_prices_by_date

BASE_URL = "https://api.bricklink.com/api/store/v1"
SOLD_COUNT_WINDOW = datetime.timedelta(days=183)
WEEK = datetime.timedelta(days=7)

# oauthlib logs the consumer key and token of each signature at DEBUG.
logging.getLogger("oauthlib").setLevel(logging.WARNING)


class _Meta(BaseModel):
    code: int


class _Envelope(BaseModel):
    meta: _Meta


class _Order(BaseModel):
    quantity: int
    unit_price: Decimal
    date_ordered: datetime.datetime


class _SoldGuide(BaseModel):
    currency_code: Literal["USD"] = "USD"
    price_detail: list[_Order] | None = None


class _SoldGuideResponse(BaseModel):
    data: _SoldGuide


class _StockGuide(BaseModel):
    total_quantity: int = 0


class _StockGuideResponse(BaseModel):
    data: _StockGuide


class OAuth1Auth(httpx.Auth):
    """Signs each attempt separately, because BrickLink refuses a repeated nonce."""

    def __init__(self, signer: oauth1.Client) -> None:
        self._signer = signer

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        _, headers, _ = self._signer.sign(str(request.url))
        request.headers["Authorization"] = headers["Authorization"]
        yield request


class BrickLinkMarket:
    source = PriceSource.MARKET_A
    is_asking = False
    credit = MARKET_CREDITS[source]

    def __init__(
        self,
        http_client: httpx.Client,
        signer: oauth1.Client,
        daily_call_limit: int,
        sleep: Sleep = time.sleep,
    ) -> None:
        self.daily_call_limit = daily_call_limit
        self._auth = OAuth1Auth(signer)
        self._client = ServiceClient(self.credit.name, http_client, sleep, _get_status)

    def supports_item(self, item: MarketItem) -> bool:
        return item.bricklink_id is not None

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        try:
            new_orders = self._fetch_orders(item, "N", context)
            used_orders = self._fetch_orders(item, "U", context)
        except RequestRejectedError as error:
            if error.status_code != httpx.codes.NOT_FOUND:
                raise
            return []
        return _build_quotes(new_orders, used_orders, context.today)

    def fetch_listed_count(self, item: MarketItem, context: FetchContext) -> int:
        response = self._fetch_guide(item, "stock", "N", context)
        return self._client.parse_json(response, _StockGuideResponse).data.total_quantity

    def _fetch_orders(
        self, item: MarketItem, condition: str, context: FetchContext
    ) -> list[_Order]:
        """Returns orders up to `today`, oldest first. A run past midnight receives later ones."""
        response = self._fetch_guide(item, "sold", condition, context)
        orders = self._client.parse_json(response, _SoldGuideResponse).data.price_detail or []
        return [
            order
            for order in sorted(orders, key=lambda order: order.date_ordered)
            if order.unit_price > 0 and order.date_ordered.date() <= context.today
        ]

    def _fetch_guide(
        self, item: MarketItem, guide_type: str, condition: str, context: FetchContext
    ) -> httpx.Response:
        return self._client.send_request(
            "GET",
            f"{BASE_URL}/items/{_get_item_path(item)}/price",
            params={
                "guide_type": guide_type,
                "new_or_used": condition,
                "currency_code": "USD",
                "vat": "Y",
            },
            auth=self._auth,
            before_attempt=context.record_call,
        )


def _get_item_path(item: MarketItem) -> str:
    if item.bricklink_id is None:
        raise ValueError(f"Item {item.ref_id} has no bricklink_id")
    return f"{_get_item_type(item, item.bricklink_id)}/{quote(item.bricklink_id, safe='')}"


def _get_item_type(item: MarketItem, number: str) -> str:
    """The catalogs can classify a product differently, but only a `SET` number has a variant."""
    if item.kind is ItemKind.MINIFIG:
        return "MINIFIG"
    # The manufacturer's number of gear can look like a variant, as `20085-1829` does.
    set_number = add_set_variant(item.ref_id if item.is_merchandise else number)
    if number == set_number:
        return "SET"
    return "BOOK" if item.category is SetCategory.BOOK else "GEAR"


def _get_status(response: httpx.Response) -> int:
    """Returns `meta.code`, which holds the real status even in an HTTP 200."""
    try:
        return _Envelope.model_validate_json(response.content).meta.code
    except ValidationError:
        return response.status_code


def _build_quotes(
    new_orders: list[_Order], used_orders: list[_Order], today: datetime.date
) -> list[MarketQuote]:
    new_sales = _convert_orders(new_orders)
    new_prices = compute_prices_by_date(new_sales, today)
    used_prices = compute_prices_by_date(_convert_orders(used_orders), today)
    sold_count = sum(
        order.quantity
        for order in new_orders
        if today - order.date_ordered.date() <= SOLD_COUNT_WINDOW
    )
    # The guide does not cover the six months before an earlier quote.
    sold_count_date = max(new_prices or used_prices, default=today)
    return [
        MarketQuote(
            date=date,
            new_price=new_prices.get(date),
            used_price=used_prices.get(date),
            sold_count=sold_count if date >= sold_count_date else None,
            weekly_sale_count=sum(date - WEEK < sale.date <= date for sale in new_sales),
        )
        for date in sorted(new_prices.keys() | used_prices.keys())
    ]


def _convert_orders(orders: list[_Order]) -> list[Sale]:
    return [Sale(order.date_ordered.date(), order.unit_price) for order in orders]
