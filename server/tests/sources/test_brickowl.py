from decimal import Decimal

import httpx
import pytest

from studbook.catalog.schemas import SetCategory
from studbook.errors import OperatorError
from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from studbook.sources.brickowl import BrickOwlMarket
from studbook.sources.market import MarketQuote
from tests.sources.responses import (
    HTML_PAGE,
    TODAY,
    MockService,
    build_brickowl_history,
    build_brickowl_lookup,
    build_context,
    build_item,
    skip_sleep,
)

LOOKUP = build_brickowl_lookup("123456")


def fetch_quotes(service, item=None, **context_overrides):
    market = BrickOwlMarket(service.http_client, "api-key", 1000, skip_sleep)
    return market.fetch_quotes(item or build_item(), build_context(**context_overrides))


def test_averages_are_converted_from_gbp():
    service = MockService(LOOKUP, build_brickowl_history("560.00", 430.5))

    assert fetch_quotes(service, gbp_per_usd=Decimal("0.8")) == [
        MarketQuote(TODAY, Decimal("700.00"), Decimal("538.13"))
    ]


def test_id_is_cached():
    market_ids = {}

    fetch_quotes(MockService(LOOKUP, build_brickowl_history("8", "4")), market_ids=market_ids)

    assert market_ids == {"75192": "123456"}


def test_cached_id_saves_the_lookup():
    service = MockService(build_brickowl_history("8", "4"))

    fetch_quotes(service, market_ids={"75192": "777"})

    assert [request.url.params["boid"] for request in service.requests] == ["777"]


def test_mapped_id_replaces_the_lookup_and_the_cached_id():
    service = MockService(build_brickowl_history("8", "4"))

    fetch_quotes(service, build_item(brickowl_id="555"), market_ids={"75192": "777"})

    assert [request.url.params["boid"] for request in service.requests] == ["555"]


def test_mapping_that_holds_a_set_number_is_ignored():
    service = MockService(LOOKUP, build_brickowl_history("8", "4"))

    fetch_quotes(service, build_item(brickowl_id="75192-1"))

    assert service.requests[-1].url.params["boid"] == "123456"


@pytest.mark.parametrize(("brickowl_id", "expected"), [("555", True), (None, False)])
def test_gear_is_supported_only_with_a_mapped_id(brickowl_id, expected):
    market = BrickOwlMarket(MockService().http_client, "api-key", 1000)
    item = build_item(category=SetCategory.GEAR, bricklink_id="850001", brickowl_id=brickowl_id)

    assert market.supports_item(item) is expected


def test_unknown_cached_id_is_removed():
    market_ids = {"75192": "777"}

    fetch_quotes(MockService(httpx.Response(404)), market_ids=market_ids)

    assert market_ids == {}


@pytest.mark.parametrize(
    ("item", "expected"),
    [
        (build_item("75192"), ["75192-1", "Set", "set_number"]),
        (build_item("1129", bricklink_id="1129-2"), ["1129-2", "Set", "bl_item_no"]),
        (build_item("71039-2", bricklink_id="colmar2-2"), ["colmar2-2", "Set", "bl_item_no"]),
        (build_item("fig-000001", bricklink_id="sw0001"), ["sw0001", "Minifigure", "bl_item_no"]),
    ],
)
def test_lookup_uses_the_number_for_the_item_type(item, expected):
    service = MockService(build_brickowl_lookup())

    fetch_quotes(service, item)

    assert [service.requests[0].url.params[name] for name in ("id", "type", "id_type")] == expected


@pytest.mark.parametrize("boids", [[], ["1", "2"]])
def test_missing_or_ambiguous_id_gives_no_quote(boids):
    service = MockService(build_brickowl_lookup(*boids), build_brickowl_history("8", "4"))

    assert fetch_quotes(service) == []


@pytest.mark.parametrize(
    "history",
    [
        build_brickowl_history("0.0000", ""),
        build_brickowl_history(None, 0),
        httpx.Response(200, json={}),
        httpx.Response(200, json=[]),
    ],
)
def test_zero_or_missing_average_gives_no_quote(history):
    assert fetch_quotes(MockService(LOOKUP, history)) == []


def test_average_far_from_current_listings_is_dropped():
    history = build_brickowl_history("900", "40", current_average_new="90", current_average_used=50)

    assert fetch_quotes(MockService(LOOKUP, history)) == [MarketQuote(TODAY, None, 50)]


def test_missing_rate_names_the_remedy():
    with pytest.raises(OperatorError, match="enable the ECB"):
        fetch_quotes(MockService(), gbp_per_usd=None)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(403, json={"error": {"status": "No access"}}), AuthenticationError),
        (httpx.Response(400, json={"error": {"status": "Bad request"}}), RequestRejectedError),
        (httpx.Response(200, json={"error": {"status": "Invalid key"}}), InvalidResponseError),
        (httpx.Response(200, json={"error": "Invalid key"}), InvalidResponseError),
        (httpx.Response(200, html=HTML_PAGE), InvalidResponseError),
        (httpx.Response(429), RateLimitError),
        (httpx.ReadTimeout("timeout"), ServiceUnavailableError),
    ],
)
def test_failure_raises_its_error(response, expected_error):
    with pytest.raises(expected_error):
        fetch_quotes(MockService(LOOKUP, response))
