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

from studbook.catalog.schemas import ItemKind
from studbook.prices.schemas import PriceSource
from studbook.service_client import RequestRejectedError, ServiceClient, Sleep
from studbook.sources.collectibles import get_bricklink_number
from studbook.sources.credits import MARKET_CREDITS
from studbook.sources.market import FetchContext, MarketItem, MarketQuote
from studbook.sources.sales import Sale, compute_prices_by_date

BASE_URL = "https://api.bricklink.com/api/store/v1"
ITEM_TYPES = {ItemKind.SET: "SET", ItemKind.MINIFIG: "MINIFIG"}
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


class _PriceGuide(BaseModel):
    currency_code: Literal["USD"] = "USD"
    price_detail: list[_Order] | None = None


class _PriceGuideResponse(BaseModel):
    data: _PriceGuide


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
        return get_bricklink_number(item) is not None

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        item_number = get_bricklink_number(item)
        if item_number is None:
            return []
        url = f"{BASE_URL}/items/{ITEM_TYPES[item.kind]}/{quote(item_number, safe='')}/price"
        try:
            new_orders = self._fetch_orders(url, "N", context)
            used_orders = self._fetch_orders(url, "U", context)
        except RequestRejectedError:
            # The item number is the only part of the request that varies, so it is unknown.
            return []
        return _build_quotes(new_orders, used_orders, context.today)

    def _fetch_orders(self, url: str, condition: str, context: FetchContext) -> list[_Order]:
        response = self._client.send_request(
            "GET",
            url,
            params={"guide_type": "sold", "new_or_used": condition, "currency_code": "USD"},
            auth=self._auth,
            before_attempt=context.record_call,
        )
        orders = self._client.parse_json(response, _PriceGuideResponse).data.price_detail or []
        return [order for order in orders if order.unit_price > 0]


def _get_status(response: httpx.Response) -> int:
    """Returns `meta.code`, which holds the real status even in an HTTP 200."""
    try:
        return _Envelope.model_validate_json(response.content).meta.code
    except ValidationError:
        return response.status_code


def _build_quotes(
    new_orders: list[_Order], used_orders: list[_Order], today: datetime.date
) -> list[MarketQuote]:
    new_sales = _convert_orders(new_orders, today)
    new_prices = compute_prices_by_date(new_sales, today)
    used_prices = compute_prices_by_date(_convert_orders(used_orders, today), today)
    sold_count = sum(
        order.quantity
        for order in new_orders
        if today - order.date_ordered.date() <= SOLD_COUNT_WINDOW
    )
    dates = sorted(new_prices.keys() | used_prices.keys())
    return [
        MarketQuote(
            date=date,
            new_price=new_prices.get(date),
            used_price=used_prices.get(date),
            sold_count=sold_count if date == dates[-1] else None,
            weekly_sale_count=sum(date - WEEK < sale.date <= date for sale in new_sales),
        )
        for date in dates
    ]


def _convert_orders(orders: list[_Order], today: datetime.date) -> list[Sale]:
    """Omits orders after `today`, which a run that passes midnight can receive."""
    sales = (Sale(order.date_ordered.date(), order.unit_price) for order in orders)
    return [sale for sale in sales if sale.date <= today]
