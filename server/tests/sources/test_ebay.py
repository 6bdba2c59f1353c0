import httpx
import pytest

from studbook.catalog.schemas import CollectibleKind, SetCategory
from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    ServiceUnavailableError,
)
from studbook.sources.ebay import EbayMarket
from studbook.sources.market import MarketQuote
from tests.sources.responses import (
    HTML_PAGE,
    TODAY,
    MockService,
    build_context,
    build_ebay_listings,
    build_ebay_page,
    build_ebay_token,
    build_item,
    skip_sleep,
)

TOKEN = build_ebay_token()
NO_MATCH = httpx.Response(200, json={"total": 0, "limit": 200, "offset": 0})


def create_market(service):
    return EbayMarket(service.http_client, "id", "secret", 5000, skip_sleep)


def fetch_quotes(service, item=None):
    return create_market(service).fetch_quotes(item or build_item(), build_context())


def test_quote_is_the_median_of_each_condition():
    listings = [
        *build_ebay_listings(700, 750, 9000),
        *build_ebay_listings(5, 500, 520, 600, condition_id="3000"),
    ]

    assert fetch_quotes(MockService(TOKEN, build_ebay_page(listings))) == [
        MarketQuote(TODAY, 750, 510, listed_count=3)
    ]


@pytest.mark.parametrize(
    "page",
    [
        NO_MATCH,
        build_ebay_page([{}, {}, {}]),
        build_ebay_page(build_ebay_listings(700, 750)),
        build_ebay_page(build_ebay_listings(0, 0, 0)),
        build_ebay_page(build_ebay_listings(1, 2, 3, title="LEGO 751920")),
        build_ebay_page(build_ebay_listings(1, 2, 3, currency="EUR")),
    ],
)
def test_fewer_than_three_matching_listings_give_no_quote(page):
    assert fetch_quotes(MockService(TOKEN, page)) == []


def test_listings_of_both_pages_are_combined():
    service = MockService(
        TOKEN,
        build_ebay_page(build_ebay_listings(10, 20), next="https://ebay.test/next"),
        build_ebay_page(build_ebay_listings(30)),
    )

    assert fetch_quotes(service)[0].new_price == 20


def test_paging_stops_after_two_pages():
    service = MockService(TOKEN, build_ebay_page([], next="https://ebay.test/next"))

    fetch_quotes(service)

    assert [request.url.params["offset"] for request in service.requests[1:]] == ["0", "200"]


def test_token_is_reused_until_it_is_refused():
    expired = httpx.Response(401, json={"errors": [{"errorId": 1001}]})
    service = MockService(
        build_ebay_token("first"), NO_MATCH, expired, build_ebay_token("second"), NO_MATCH
    )
    market = create_market(service)

    market.fetch_quotes(build_item(), build_context())
    market.fetch_quotes(build_item(), build_context())

    assert [request.headers["Authorization"] for request in service.requests] == [
        "Basic aWQ6c2VjcmV0",
        "Bearer first",
        "Bearer first",
        "Basic aWQ6c2VjcmV0",
        "Bearer second",
    ]


@pytest.mark.parametrize(
    ("item", "expected"),
    [
        (build_item("75192"), ("LEGO 75192", "19006")),
        (build_item("620-3", name="Plate (Blue, Large)"), ("LEGO 620 Plate Blue Large", "19006")),
        (build_item("fig-000001", bricklink_id="sw0001"), ("LEGO sw0001", "263012")),
        (
            build_item("71039-2", name="Moon Knight", collectible_kind=CollectibleKind.SINGLE),
            ("LEGO 71039 Moon Knight", "263012"),
        ),
    ],
)
def test_search_identifies_the_item(item, expected):
    service = MockService(TOKEN, NO_MATCH)

    fetch_quotes(service, item)

    params = service.requests[1].url.params
    assert (params["q"], params["category_ids"]) == expected


def test_gear_is_unsupported():
    assert not create_market(MockService()).supports_item(build_item(category=SetCategory.GEAR))


def test_pack_of_a_series_is_unsupported():
    item = build_item("71039-0", collectible_kind=CollectibleKind.RANDOM_PACK)

    assert not create_market(MockService()).supports_item(item)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_ebay_page([], warnings=[{"errorId": 12002}]), InvalidResponseError),
        (httpx.Response(200, json={"errors": [{"errorId": 12000}]}), InvalidResponseError),
        (httpx.Response(200, html=HTML_PAGE), InvalidResponseError),
        (httpx.Response(403, json={"errors": [{"errorId": 1100}]}), AuthenticationError),
        (httpx.Response(429, json={"errors": [{"errorId": 2001}]}), RateLimitError),
        (httpx.ReadTimeout("timeout"), ServiceUnavailableError),
    ],
)
def test_failure_raises_its_error(response, expected_error):
    with pytest.raises(expected_error):
        fetch_quotes(MockService(TOKEN, response))
