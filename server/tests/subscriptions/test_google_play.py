import datetime
import json
from urllib.parse import parse_qsl

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from studbook.service_client import ServiceClient, ServiceError
from studbook.subscriptions.google_play import GooglePlayVerifier
from studbook.subscriptions.settings import GooglePlaySettings
from tests.sources.responses import HTML_PAGE, MockService, skip_sleep
from tests.subscriptions.signing import (
    NOW,
    TOMORROW,
    YESTERDAY,
    decode_assertion,
    serialize_private_key,
)

ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASE_TOKEN = "abcdef.AO-J1Ox_9"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/com.example.studbook/purchases"
)
TOKEN_RESPONSE = httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


def build_purchase(state="ACTIVE", expires_at=TOMORROW, product_id="investor_monthly", **fields):
    expiry = {"expiryTime": expires_at.isoformat()} if expires_at else {}
    body = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{"productId": product_id, **expiry}],
        **fields,
    }
    return httpx.Response(200, json=body)


@pytest.fixture
def create_verifier(tmp_path):
    key = {"client_email": "api@example.com", "private_key": serialize_private_key(ACCOUNT_KEY)}
    (tmp_path / "key.json").write_text(json.dumps(key))

    def create(service, **overrides):
        settings = GooglePlaySettings(
            google_play_package_name="com.example.studbook",
            google_play_service_account_file=tmp_path / "key.json",
            **overrides,
        )
        client = ServiceClient("Google Play", service.http_client, skip_sleep)
        return GooglePlayVerifier(client, settings)

    return create


@pytest.fixture
def verify_purchase(create_verifier):
    def verify(service, purchase_token=PURCHASE_TOKEN, **overrides):
        result = create_verifier(service, **overrides).verify_purchase(purchase_token, NOW)
        return result.status, result.expires_at

    return verify


@pytest.mark.parametrize(
    ("state", "expires_at", "expected_status"),
    [
        ("ACTIVE", TOMORROW, "active"),
        ("ACTIVE", YESTERDAY, "expired"),
        ("IN_GRACE_PERIOD", TOMORROW, "active"),
        ("CANCELED", TOMORROW, "active"),
        ("CANCELED", YESTERDAY, "expired"),
        ("PENDING", None, "pending"),
        ("PAUSED", TOMORROW, "expired"),
        ("ON_HOLD", TOMORROW, "expired"),
        ("EXPIRED", YESTERDAY, "expired"),
        # A revoked purchase is EXPIRED, whatever its expiry time.
        ("EXPIRED", TOMORROW, "expired"),
        ("PENDING_PURCHASE_CANCELED", None, "refused"),
        ("UNSPECIFIED", None, "refused"),
    ],
)
def test_store_state_determines_the_result(verify_purchase, state, expires_at, expected_status):
    service = MockService(TOKEN_RESPONSE, build_purchase(state, expires_at))

    assert verify_purchase(service) == (expected_status, expires_at)


def test_other_product_is_refused(verify_purchase):
    service = MockService(TOKEN_RESPONSE, build_purchase(product_id="other_product"))

    assert verify_purchase(service) == ("refused", None)


def test_test_purchase_is_refused_by_default(verify_purchase):
    service = MockService(TOKEN_RESPONSE, build_purchase(testPurchase={}))

    assert verify_purchase(service) == ("refused", None)


def test_test_purchase_is_active_if_accepted(verify_purchase):
    service = MockService(TOKEN_RESPONSE, build_purchase(testPurchase={}))

    assert verify_purchase(service, subscription_accept_test_purchases=True) == ("active", TOMORROW)


@pytest.mark.parametrize(
    ("status_code", "expected_status"), [(400, "refused"), (404, "refused"), (410, "expired")]
)
def test_rejected_token_gives_no_access(verify_purchase, status_code, expected_status):
    service = MockService(TOKEN_RESPONSE, httpx.Response(status_code))

    assert verify_purchase(service) == (expected_status, None)


@pytest.mark.parametrize("purchase_token", ["..", "a/b", "a?b", "a:revoke"])
def test_malformed_token_is_refused_without_a_request(verify_purchase, purchase_token):
    service = MockService(TOKEN_RESPONSE, build_purchase())

    assert verify_purchase(service, purchase_token) == ("refused", None)
    assert service.requests == []


def test_new_purchase_is_acknowledged(verify_purchase):
    service = MockService(TOKEN_RESPONSE, build_purchase(**UNACKNOWLEDGED), httpx.Response(204))

    verify_purchase(service)

    assert [f"{request.method} {request.url}" for request in service.requests[1:]] == [
        f"GET {PURCHASES_URL}/subscriptionsv2/tokens/{PURCHASE_TOKEN}",
        f"POST {PURCHASES_URL}/subscriptions/investor_monthly/tokens/{PURCHASE_TOKEN}:acknowledge",
    ]


@pytest.mark.parametrize(
    "purchase",
    [build_purchase(), build_purchase("PENDING", None, **UNACKNOWLEDGED)],
    ids=["already acknowledged", "unpaid"],
)
def test_other_purchase_is_not_acknowledged(verify_purchase, purchase):
    service = MockService(TOKEN_RESPONSE, purchase)

    verify_purchase(service)

    assert service.requests[-1].method == "GET"


@pytest.mark.parametrize(
    "responses",
    [
        pytest.param([httpx.Response(400, json={"error": "invalid_grant"})], id="revoked key"),
        pytest.param([TOKEN_RESPONSE, httpx.Response(403)], id="missing permission"),
        pytest.param([TOKEN_RESPONSE, httpx.Response(429)], id="rate limit"),
        pytest.param([TOKEN_RESPONSE, httpx.ReadTimeout("timeout")], id="timeout"),
        pytest.param([TOKEN_RESPONSE, httpx.Response(200, text=HTML_PAGE)], id="not JSON"),
        pytest.param(
            [TOKEN_RESPONSE, build_purchase(**UNACKNOWLEDGED), httpx.Response(500)],
            id="failed acknowledgement",
        ),
    ],
)
def test_store_failure_gives_no_result(verify_purchase, responses):
    with pytest.raises(ServiceError) as error_info:
        verify_purchase(MockService(*responses))

    assert PURCHASE_TOKEN not in str(error_info.value)


def test_access_token_is_requested_with_a_signed_assertion(verify_purchase):
    service = MockService(TOKEN_RESPONSE, build_purchase())

    verify_purchase(service)

    form = dict(parse_qsl(service.requests[0].content.decode()))
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert decode_assertion(form["assertion"], ACCOUNT_KEY, "RS256") == {
        "iss": "api@example.com",
        "scope": "https://www.googleapis.com/auth/androidpublisher",
        "aud": "https://oauth2.googleapis.com/token",
        "iat": NOW.timestamp(),
        "exp": NOW.timestamp() + 300,
    }


def test_access_token_is_reused_until_it_expires(create_verifier):
    purchase = build_purchase()
    next_token = httpx.Response(200, json={"access_token": "next-token", "expires_in": 3600})
    service = MockService(TOKEN_RESPONSE, purchase, purchase, next_token, purchase)
    verifier = create_verifier(service)

    for elapsed_minutes in (0, 30, 60):
        verifier.verify_purchase(PURCHASE_TOKEN, NOW + datetime.timedelta(minutes=elapsed_minutes))

    lookups = [request for request in service.requests if request.method == "GET"]
    assert [request.headers["Authorization"] for request in lookups] == [
        "Bearer access-token",
        "Bearer access-token",
        "Bearer next-token",
    ]
