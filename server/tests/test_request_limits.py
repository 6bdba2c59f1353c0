import pytest
from fastapi.testclient import TestClient

from studbook.app import create_app
from studbook.errors import OperatorError

WRITE_PATHS = ["/leaderboard", "/push-tokens", "/push-tokens/removal", "/subscriptions/verify"]
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(autouse=True)
def set_rate_limit(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT", "2/minute")


def exhaust_rate_limit(client, path):
    for _ in range(2):
        client.post(path, json={})


@pytest.mark.parametrize("path", WRITE_PATHS)
def test_oversized_body_is_rejected(client, path):
    assert client.post(path, json={"token": "x" * 5000}).status_code == 413


def test_oversized_body_without_content_length_is_rejected(client):
    chunks = iter([b" " * 3000, b" " * 3000, b"{}"])

    assert client.post("/leaderboard", content=chunks, headers=JSON_HEADERS).status_code == 413


@pytest.mark.parametrize("path", WRITE_PATHS)
@pytest.mark.parametrize("body", [b"{", b"\xff", b'{"setCount": NaN}', rb'{"token": "\ud800"}'])
def test_malformed_body_is_a_client_error(client, path, body):
    assert client.post(path, content=body, headers=JSON_HEADERS).is_client_error


@pytest.mark.parametrize("path", WRITE_PATHS)
def test_request_beyond_the_rate_limit_is_rejected(client, path):
    status_codes = [client.post(path, json={}).status_code for _ in range(3)]

    assert status_codes == [422, 422, 429]


def test_rate_limited_response_says_when_to_retry(client):
    exhaust_rate_limit(client, "/leaderboard")

    response = client.post("/leaderboard", json={})

    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_rate_limit_is_per_client_address(client):
    exhaust_rate_limit(client, "/leaderboard")
    other_client = TestClient(client.app, client=("other-address", 1))

    assert other_client.get("/leaderboard/bands").status_code == 200


def test_leaderboard_traffic_does_not_block_verification(client):
    exhaust_rate_limit(client, "/leaderboard")

    assert client.post("/subscriptions/verify", json={}).status_code == 422


def test_health_has_no_rate_limit(client):
    assert [client.get("/health").status_code for _ in range(3)] == [200, 200, 200]


def test_invalid_rate_limit_stops_the_start(monkeypatch, settings):
    monkeypatch.setenv("RATE_LIMIT", "often")

    with pytest.raises(OperatorError, match="RATE_LIMIT is invalid"):
        create_app(settings)


def test_invalid_storage_url_is_reported_without_its_value(monkeypatch, settings):
    monkeypatch.setenv("RATE_LIMIT_STORAGE_URL", "unknown://:secret@cache")

    with pytest.raises(OperatorError, match="RATE_LIMIT_STORAGE_URL is invalid") as error:
        create_app(settings)
    assert "secret" not in str(error.value)
