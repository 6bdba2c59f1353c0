import traceback
from unittest.mock import Mock

import httpx
import pytest
from pydantic import BaseModel

from studbook.service_client import (
    AuthenticationError,
    InvalidResponseError,
    RateLimitError,
    RequestRejectedError,
    ServiceClient,
    ServiceUnavailableError,
)
from tests.sources.responses import HTML_PAGE, MockService, skip_sleep

URL = "https://service.test/items"
SECRET = "secret-value"


class Counter(BaseModel):
    count: int


def create_client(service, sleep=skip_sleep):
    return ServiceClient("Example", service.http_client, sleep)


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(429),
        httpx.Response(503, html=HTML_PAGE),
        httpx.ReadTimeout("timeout"),
        httpx.ConnectError("refused"),
    ],
)
def test_transient_failure_is_retried(failure):
    service = MockService(failure, httpx.Response(200, text="body"))

    assert create_client(service).send_request("GET", URL).text == "body"


@pytest.mark.parametrize(
    ("status", "expected_error", "expected_request_count"),
    [
        (302, ServiceUnavailableError, 3),
        (400, RequestRejectedError, 1),
        (401, AuthenticationError, 1),
        (403, AuthenticationError, 1),
        (429, RateLimitError, 3),
        (500, ServiceUnavailableError, 3),
    ],
)
def test_persistent_status_raises_its_error(status, expected_error, expected_request_count):
    service = MockService(httpx.Response(status))

    with pytest.raises(expected_error, match=f"Example responded with status {status}"):
        create_client(service).send_request("GET", URL)

    assert len(service.requests) == expected_request_count


@pytest.mark.parametrize(
    ("headers", "expected_delays"),
    [
        ({}, [2, 4]),
        ({"Retry-After": "30"}, [30, 30]),
        ({"Retry-After": "86400"}, [60, 60]),
        ({"Retry-After": "Wed, 16 Dec 2026 07:28:00 GMT"}, [2, 4]),
    ],
)
def test_retry_delay_follows_retry_after_up_to_a_minute(headers, expected_delays):
    delays = []
    client = create_client(MockService(httpx.Response(429, headers=headers)), delays.append)

    with pytest.raises(RateLimitError):
        client.send_request("GET", URL)

    assert delays == expected_delays


def test_before_attempt_precedes_each_retry():
    before_attempt = Mock()
    service = MockService(httpx.Response(500), httpx.Response(200))

    create_client(service).send_request("GET", URL, before_attempt=before_attempt)

    assert before_attempt.call_count == 2


def test_network_error_traceback_omits_the_url():
    client = create_client(MockService(httpx.ConnectError(f"{URL}?key={SECRET}")))

    with pytest.raises(ServiceUnavailableError) as error:
        client.send_request("GET", URL, params={"key": SECRET})

    assert SECRET not in "".join(traceback.format_exception(error.value))


def test_invalid_body_traceback_names_the_field_but_not_its_value():
    response = httpx.Response(200, json={"count": SECRET})

    with pytest.raises(InvalidResponseError, match="int_parsing at count") as error:
        create_client(MockService()).parse_json(response, Counter)

    assert SECRET not in "".join(traceback.format_exception(error.value))
