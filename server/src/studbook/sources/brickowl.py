"""Six-month sold averages from the Brick Owl API, converted from GBP to USD."""

import time
from decimal import Decimal
from typing import Annotated

import httpx
from pydantic import BaseModel, BeforeValidator, Field, RootModel

from studbook.catalog.identifiers import add_set_variant
from studbook.catalog.schemas import ItemKind
from studbook.errors import OperatorError
from studbook.prices.money import round_to_cents
from studbook.prices.schemas import PriceSource
from studbook.service_client import RequestRejectedError, ServiceClient, Sleep
from studbook.sources.credits import MARKET_CREDITS
from studbook.sources.market import FetchContext, MarketItem, MarketQuote

BASE_URL = "https://api.brickowl.com/v1"
ITEM_TYPES = {ItemKind.SET: "Set", ItemKind.MINIFIG: "Minifigure"}
# Brick Owl allows 600 requests a minute.
REQUEST_INTERVAL_SECONDS = 0.1
MAX_RATIO_TO_LISTINGS = 2

_Amount = Annotated[Decimal | None, BeforeValidator(lambda value: value or None)]


class _IdLookup(BaseModel):
    boids: list[str]


class _PriceHistory(BaseModel):
    sold_new: _Amount = Field(default=None, alias="6months_average_new")
    sold_used: _Amount = Field(default=None, alias="6months_average_used")
    listed_new: _Amount = Field(default=None, alias="current_average_new")
    listed_used: _Amount = Field(default=None, alias="current_average_used")
    error: None = None
    """Fails validation for an error body in an HTTP 200, which would read as "no price"."""


class _PriceHistoryResponse(RootModel[_PriceHistory | tuple[()]]):
    """Brick Owl can write an empty object as `[]`."""


class BrickOwlMarket:
    source = PriceSource.MARKET_B
    is_asking = False
    credit = MARKET_CREDITS[source]

    def __init__(
        self,
        http_client: httpx.Client,
        api_key: str,
        daily_call_limit: int,
        sleep: Sleep = time.sleep,
    ) -> None:
        self.daily_call_limit = daily_call_limit
        self._api_key = api_key
        self._sleep = sleep
        self._client = ServiceClient(self.credit.name, http_client, sleep)

    def supports_item(self, item: MarketItem) -> bool:
        return bool(_get_mapped_boid(item) or _build_lookup_params(item))

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        if context.gbp_per_usd is None:
            raise OperatorError("Brick Owl needs a GBP rate: enable the ECB or import rates")
        try:
            boid = (
                _get_mapped_boid(item)
                or context.market_ids.get(item.ref_id)
                or self._fetch_boid(item, context)
            )
            if boid is None:
                return []
            context.market_ids[item.ref_id] = boid
            response = self._send_request("price_history", {"boid": boid}, context)
        except RequestRejectedError as error:
            if error.status_code != httpx.codes.NOT_FOUND:
                raise
            context.market_ids.pop(item.ref_id, None)
            return []
        history = self._client.parse_json(response, _PriceHistoryResponse).root or _PriceHistory()
        new_price = _convert_average(history.sold_new, history.listed_new, context.gbp_per_usd)
        used_price = _convert_average(history.sold_used, history.listed_used, context.gbp_per_usd)
        if new_price is None and used_price is None:
            return []
        return [MarketQuote(context.today, new_price, used_price)]

    def fetch_listed_count(self, item: MarketItem, context: FetchContext) -> None:
        """Brick Owl lists lots per destination country, so it has no worldwide count."""

    def _fetch_boid(self, item: MarketItem, context: FetchContext) -> str | None:
        """Returns Brick Owl's id of `item`, or None unless exactly one product matches."""
        params = _build_lookup_params(item)
        if params is None:
            return None
        response = self._send_request("id_lookup", params, context)
        boids = set(self._client.parse_json(response, _IdLookup).boids)
        return boids.pop() if len(boids) == 1 else None

    def _send_request(
        self, endpoint: str, params: dict[str, str], context: FetchContext
    ) -> httpx.Response:
        self._sleep(REQUEST_INTERVAL_SECONDS)
        return self._client.send_request(
            "GET",
            f"{BASE_URL}/catalog/{endpoint}",
            params={"key": self._api_key, **params},
            before_attempt=context.record_call,
        )


def _get_mapped_boid(item: MarketItem) -> str | None:
    """Ignores a mapping that holds a set number such as `30066-1`, since an id is numeric."""
    return item.brickowl_id if item.brickowl_id and item.brickowl_id.isdecimal() else None


def _build_lookup_params(item: MarketItem) -> dict[str, str] | None:
    """Returns None if `item` has no BrickLink number, or is neither a set nor a minifigure."""
    if item.bricklink_id is None or item.is_merchandise:
        return None
    is_set_number = item.bricklink_id == add_set_variant(item.ref_id) and not item.collectible_kind
    return {
        "id": item.bricklink_id,
        "type": ITEM_TYPES[item.kind],
        "id_type": "set_number" if is_set_number else "bl_item_no",
    }


def _convert_average(
    sold_gbp: Decimal | None, listed_gbp: Decimal | None, gbp_per_usd: Decimal
) -> Decimal | None:
    """Returns the sold average in USD, or None if it is absent or far from current listings.

    Brick Owl reports no individual sales, so the listings are the only check for an outlier.
    """
    if sold_gbp is None or sold_gbp <= 0:
        return None
    if listed_gbp and max(sold_gbp / listed_gbp, listed_gbp / sold_gbp) > MAX_RATIO_TO_LISTINGS:
        return None
    return round_to_cents(sold_gbp / gbp_per_usd)
