"""Builders of responses in the shapes that the services document. The values are invented."""

import datetime
from decimal import Decimal
from unittest.mock import Mock

import httpx

from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.sources.market import FetchContext, MarketItem

TODAY = datetime.date(2026, 12, 16)
HTML_PAGE = "<html><body><h1>Service Unavailable</h1></body></html>"


class MockService:
    """Gives `responses` in order, repeating the last. An exception among them is raised."""

    def __init__(self, *responses):
        self._responses = responses
        self.requests = []
        self.http_client = httpx.Client(transport=httpx.MockTransport(self._handle_request))

    def _handle_request(self, request):
        response = self._responses[min(len(self.requests), len(self._responses) - 1)]
        self.requests.append(request)
        if isinstance(response, Exception):
            raise response
        return response


def skip_sleep(seconds):
    pass


def build_item(ref_id="75192", **overrides):
    if ref_id.startswith("fig-"):
        return MarketItem(ItemKind.MINIFIG, ref_id, **{"name": "Example"} | overrides)
    defaults = {"name": "Example", "category": SetCategory.SET, "bricklink_id": f"{ref_id}-1"}
    return MarketItem(ItemKind.SET, ref_id, **defaults | overrides)


def build_context(**overrides):
    defaults = {
        "today": TODAY,
        "record_call": Mock(),
        "gbp_per_usd": Decimal("0.8"),
        "market_ids": {},
    }
    return FetchContext(**{**defaults, **overrides})


def build_bricklink_order(price, date=TODAY, quantity=1):
    return {
        "quantity": quantity,
        "unit_price": f"{price:.4f}",
        "seller_country_code": "DE",
        "buyer_country_code": "US",
        "date_ordered": f"{date}T01:05:09.120Z",
    }


def build_bricklink_guide(*orders):
    average = sum(Decimal(order["unit_price"]) for order in orders) / max(len(orders), 1)
    data = {
        "currency_code": "USD",
        "avg_price": f"{average:.4f}",
        "unit_quantity": len(orders),
        "price_detail": list(orders),
    }
    return httpx.Response(200, json={"meta": {"code": 200, "message": "OK"}, "data": data})


def build_bricklink_stock_guide(*lot_quantities):
    data = {
        "unit_quantity": len(lot_quantities),
        "total_quantity": sum(lot_quantities),
        "price_detail": [{"quantity": count, "unit_price": "800.0000"} for count in lot_quantities],
    }
    return httpx.Response(200, json={"meta": {"code": 200, "message": "OK"}, "data": data})


def build_bricklink_error(code, message, description=""):
    meta = {"code": code, "message": message, "description": description}
    return httpx.Response(200, json={"meta": meta})


def build_brickowl_lookup(*boids):
    return httpx.Response(200, json={"boids": list(boids)})


def build_brickowl_history(new, used, **fields):
    body = {"6months_average_new": new, "6months_average_used": used, **fields}
    return httpx.Response(200, json=body)


def build_ebay_token(token="access-token"):
    return httpx.Response(200, json={"access_token": token, "expires_in": 7200})


def build_ebay_listings(*prices, condition_id="1000", title="LEGO 75192 Falcon", currency="USD"):
    return [
        {
            "title": title,
            "price": {"value": f"{price:.2f}", "currency": currency},
            "conditionId": condition_id,
            "buyingOptions": ["FIXED_PRICE"],
        }
        for price in prices
    ]


def build_ebay_page(listings, **fields):
    return httpx.Response(200, json={"total": len(listings), "itemSummaries": listings, **fields})


def build_brickset_page(*sets, matches=None):
    body = {"status": "success", "matches": matches or len(sets), "sets": list(sets)}
    return httpx.Response(200, json=body)
