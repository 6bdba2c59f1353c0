import datetime

import httpx
import pytest
from oauthlib import oauth1

from studbook.catalog.schemas import SetCategory
from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from studbook.sources.bricklink import BASE_URL, BrickLinkMarket, OAuth1Auth
from studbook.sources.market import MarketQuote
from tests.sources.responses import (
    HTML_PAGE,
    TODAY,
    MockService,
    build_bricklink_error,
    build_bricklink_guide,
    build_bricklink_order,
    build_bricklink_stock_guide,
    build_context,
    build_item,
    skip_sleep,
)


def create_market(service):
    signer = oauth1.Client("ck", "cs", "tk", "ts")
    return BrickLinkMarket(service.http_client, signer, 5000, skip_sleep)


def fetch_quotes(service, item=None):
    return create_market(service).fetch_quotes(item or build_item(), build_context())


def test_signature_matches_the_test_vector():
    service = MockService(build_bricklink_guide())
    signer = oauth1.Client("ck", "cs", "tk", "ts", nonce="abc123", timestamp="1700000000")
    url = f"{BASE_URL}/items/SET/75192-1/price?guide_type=sold&new_or_used=N&currency_code=USD"

    service.http_client.get(url, auth=OAuth1Auth(signer))

    authorization = service.requests[0].headers["Authorization"]
    assert 'oauth_signature="185QUSO9F3%2BGVrqcO%2BP2oS7XBuo%3D"' in authorization


def test_retry_has_a_new_signature():
    service = MockService(httpx.Response(503, html=HTML_PAGE), build_bricklink_guide())

    fetch_quotes(service)

    first_request, retry = service.requests[:2]
    assert first_request.headers["Authorization"] != retry.headers["Authorization"]


def test_new_and_used_sales_form_one_quote():
    service = MockService(
        build_bricklink_guide(build_bricklink_order(700, quantity=4), build_bricklink_order(700)),
        build_bricklink_guide(build_bricklink_order(500), build_bricklink_order(500)),
    )

    assert fetch_quotes(service) == [
        MarketQuote(TODAY, 700, 500, sold_count=5, weekly_sale_count=2)
    ]


def test_prices_are_requested_with_vat():
    service = MockService(build_bricklink_guide())

    fetch_quotes(service)

    assert [request.url.params["vat"] for request in service.requests] == ["Y", "Y"]


def test_lone_sale_is_a_price_with_a_sold_count_of_one():
    sale_date = datetime.date(2026, 8, 4)
    service = MockService(
        build_bricklink_guide(build_bricklink_order(4000, sale_date)),
        build_bricklink_guide(build_bricklink_order(2500)),
    )

    quote = fetch_quotes(service)[0]

    assert (quote.date, quote.new_price, quote.sold_count) == (sale_date, 4000, 1)


def test_listed_count_is_the_number_of_copies_in_all_lots():
    market = create_market(MockService(build_bricklink_stock_guide(3, 1, 5)))

    assert market.fetch_listed_count(build_item(), build_context()) == 9


def test_item_without_a_number_is_unsupported():
    assert not create_market(MockService()).supports_item(build_item(bricklink_id=None))


def test_dated_sales_backfill_history():
    earlier_date = datetime.date(2026, 8, 4)
    orders = [build_bricklink_order(600, earlier_date), build_bricklink_order(700)]
    service = MockService(build_bricklink_guide(*orders), build_bricklink_guide())

    assert fetch_quotes(service)[0] == MarketQuote(earlier_date, 600, None, weekly_sale_count=1)


def test_weekly_sale_count_covers_seven_days():
    orders = [build_bricklink_order(700, datetime.date(2026, 12, day)) for day in (9, 10, 16)]

    assert fetch_quotes(MockService(build_bricklink_guide(*orders)))[-1].weekly_sale_count == 2


def test_sold_count_omits_orders_older_than_six_months():
    orders = [build_bricklink_order(700, datetime.date(2025, 1, 6)), build_bricklink_order(700)]

    assert fetch_quotes(MockService(build_bricklink_guide(*orders)))[-1].sold_count == 1


@pytest.mark.parametrize(
    "response",
    [
        build_bricklink_guide(),
        build_bricklink_guide(build_bricklink_order(0), build_bricklink_order(0)),
        httpx.Response(200, json={"meta": {"code": 200}, "data": {"avg_price": "0.0000"}}),
        build_bricklink_error(404, "RESOURCE_NOT_FOUND"),
    ],
)
def test_zero_price_or_unknown_item_gives_no_quote(response):
    assert fetch_quotes(MockService(response)) == []


@pytest.mark.parametrize(
    ("item", "expected_path"),
    [
        (build_item("71039-2", bricklink_id="colmar2-2"), "SET/colmar2-2"),
        (build_item("fig-000001", bricklink_id="sw0001"), "MINIFIG/sw0001"),
        (build_item("A/B?"), "SET/A%2FB%3F-1"),
        (build_item("850001", category=SetCategory.GEAR, bricklink_id="850001"), "GEAR/850001"),
        (build_item("200118", category=SetCategory.GEAR, bricklink_id="2001-18"), "GEAR/2001-18"),
        (build_item("850002", category=SetCategory.GEAR, bricklink_id="850002-1"), "SET/850002-1"),
        (build_item("500001", category=SetCategory.BOOK, bricklink_id="b16sw01"), "BOOK/b16sw01"),
        (build_item("850003", bricklink_id="850003"), "GEAR/850003"),
    ],
)
def test_request_names_the_item_by_its_bricklink_type_and_number(item, expected_path):
    service = MockService(build_bricklink_guide())

    fetch_quotes(service, item)

    assert f"/items/{expected_path}/price?" in str(service.requests[0].url)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_bricklink_error(400, "PARAMETER_MISSING_OR_INVALID"), RequestRejectedError),
        (build_bricklink_error(401, "BAD_OAUTH_REQUEST"), AuthenticationError),
        (build_bricklink_error(429, "TOO_MANY_REQUESTS"), RateLimitError),
        (build_bricklink_error(500, "INTERNAL_SERVER_ERROR"), ServiceUnavailableError),
        (httpx.Response(429), RateLimitError),
        (httpx.Response(503, html=HTML_PAGE), ServiceUnavailableError),
        (httpx.Response(200, html=HTML_PAGE), InvalidResponseError),
        (httpx.Response(200, json={"data": {"currency_code": "EUR"}}), InvalidResponseError),
        (httpx.ReadTimeout("timeout"), ServiceUnavailableError),
    ],
)
def test_failure_raises_its_error(response, expected_error):
    with pytest.raises(expected_error):
        fetch_quotes(MockService(response))
