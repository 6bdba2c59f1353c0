import datetime

import httpx
import pytest
from oauthlib import oauth1

from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    ServiceUnavailableError,
)
from studbook.sources.bricklink import BrickLinkMarket
from studbook.sources.market import MarketQuote
from tests.sources.responses import (
    HTML_PAGE,
    TODAY,
    MockService,
    build_bricklink_error,
    build_bricklink_guide,
    build_bricklink_order,
    build_context,
    build_item,
    skip_sleep,
)


def fetch_quotes(service, item=None, **signer_options):
    signer = oauth1.Client("ck", "cs", "tk", "ts", **signer_options)
    market = BrickLinkMarket(service.http_client, signer, 5000, skip_sleep)
    return market.fetch_quotes(item or build_item(), build_context())


def test_signature_matches_the_test_vector():
    service = MockService(build_bricklink_guide())

    fetch_quotes(service, nonce="abc123", timestamp="1700000000")

    authorization = service.requests[0].headers["Authorization"]
    assert 'oauth_signature="185QUSO9F3%2BGVrqcO%2BP2oS7XBuo%3D"' in authorization


def test_retry_has_a_new_signature():
    service = MockService(httpx.Response(503, html=HTML_PAGE), build_bricklink_guide())

    fetch_quotes(service)

    first_request, retry = service.requests[:2]
    assert first_request.headers["Authorization"] != retry.headers["Authorization"]


def test_new_and_used_sales_form_one_quote():
    service = MockService(
        build_bricklink_guide(build_bricklink_order(700, quantity=4), build_bricklink_order(720)),
        build_bricklink_guide(build_bricklink_order(500), build_bricklink_order(540)),
    )

    assert fetch_quotes(service) == [
        MarketQuote(TODAY, 710, 520, sold_count=5, weekly_sale_count=2)
    ]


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
        build_bricklink_error(400, "PARAMETER_MISSING_OR_INVALID"),
    ],
)
def test_zero_price_or_unknown_item_gives_no_quote(response):
    assert fetch_quotes(MockService(response)) == []


@pytest.mark.parametrize(
    ("item", "expected_path"),
    [
        (build_item("71039-2", pieces=10, is_series_entry=True), "SET/colmar2-2"),
        (build_item("fig-000001", bricklink_id="sw0001"), "MINIFIG/sw0001"),
        (build_item("A/B?"), "SET/A%2FB%3F-1"),
    ],
)
def test_request_names_the_item_by_its_bricklink_number(item, expected_path):
    service = MockService(build_bricklink_guide())

    fetch_quotes(service, item)

    assert f"/items/{expected_path}/price?" in str(service.requests[0].url)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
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
