import datetime
import json
from decimal import Decimal
from unittest.mock import Mock

import httpx
import pytest

from studbook.catalog.records import SetDetailsRecord
from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from studbook.sources.brickset import BricksetSource
from tests.sources.responses import HTML_PAGE, TODAY, MockService, build_brickset_page, skip_sleep

EMPTY_PAGE = build_brickset_page()


def fetch_records(service):
    source = BricksetSource(service.http_client, "api-key", 100, skip_sleep)
    return [record for page in source.fetch_detail_pages(TODAY, Mock()) for record in page]


def parse_queries(service):
    forms = [httpx.QueryParams(request.content.decode()) for request in service.requests]
    return [json.loads(form["params"]) for form in forms]


def build_error(message):
    return httpx.Response(200, json={"status": "error", "message": message})


def test_set_is_converted_to_a_record():
    entry = {
        "number": "90001",
        "numberVariant": 1,
        "launchDate": "2021-03-01T00:00:00Z",
        "exitDate": "2024-12-31T00:00:00Z",
        "collections": {"ownedBy": 900, "wantedBy": 250},
        "LEGOCom": {
            "US": {"retailPrice": 49.99},
            "UK": {"retailPrice": 44.99},
            "DE": {"retailPrice": 54.99},
            "CA": {"retailPrice": 69.99},
        },
        "barcode": {"EAN": "5702015869935", "UPC": "673419267656"},
    }

    assert fetch_records(MockService(build_brickset_page(entry), EMPTY_PAGE)) == [
        SetDetailsRecord(
            set_number="90001",
            retail_usd=Decimal("49.99"),
            retail_gbp=Decimal("44.99"),
            retail_eur=Decimal("54.99"),
            retail_cad=Decimal("69.99"),
            launch_date=datetime.date(2021, 3, 1),
            exit_date=datetime.date(2024, 12, 31),
            barcodes=["0673419267656", "5702015869935"],
            owner_count=900,
            wishlist_count=250,
        )
    ]


def test_missing_and_placeholder_values_are_unknown():
    entry = {
        "number": "71039",
        "numberVariant": 0,
        "LEGOCom": {"US": {"retailPrice": 0}, "CA": {}},
        "barcode": {"EAN": "{Not specified}"},
    }

    assert fetch_records(MockService(build_brickset_page(entry), EMPTY_PAGE)) == [
        SetDetailsRecord(set_number="71039-0", barcodes=[])
    ]


def test_paging_continues_until_all_matches_are_read():
    page = build_brickset_page({"number": "90001", "numberVariant": 1}, matches=1001)
    service = MockService(page, page, page, EMPTY_PAGE)

    fetch_records(service)

    assert [query["pageNumber"] for query in parse_queries(service)[:4]] == [1, 2, 3, 1]


def test_every_year_is_requested_once_from_next_year_backwards():
    service = MockService(EMPTY_PAGE)

    fetch_records(service)

    years = [int(year) for query in parse_queries(service) for year in query["year"].split(",")]
    assert years == list(range(2027, 1948, -1))


def test_form_holds_the_key_and_an_empty_user_hash():
    service = MockService(EMPTY_PAGE)

    fetch_records(service)

    assert service.requests[0].content.startswith(b"apiKey=api-key&userHash=&params=")


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (build_error("Invalid API Key"), AuthenticationError),
        (build_error("API limit exceeded"), RateLimitError),
        (build_error("Parameter error"), RequestRejectedError),
        (httpx.Response(429), RateLimitError),
        (httpx.Response(200, html=HTML_PAGE), InvalidResponseError),
        (httpx.ReadTimeout("timeout"), ServiceUnavailableError),
    ],
)
def test_failure_raises_its_error(response, expected_error):
    with pytest.raises(expected_error):
        fetch_records(MockService(response))
