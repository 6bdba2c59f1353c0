import httpx
import jwt
import pytest

from studbook.errors import OperatorError
from studbook.service_client import ServiceClient, ServiceError
from studbook.subscriptions.app_store import AppStoreVerifier
from studbook.subscriptions.settings import AppStoreSettings
from tests.sources.responses import HTML_PAGE, MockService, skip_sleep
from tests.subscriptions.signing import (
    NOW,
    TOMORROW,
    YESTERDAY,
    CertifiedKey,
    SigningChain,
    decode_assertion,
    serialize_private_key,
)

CHAIN = SigningChain(CertifiedKey("Root"))
API_KEY = CertifiedKey("Leaf").key
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_entry(status=ACTIVE, expires_at=TOMORROW, grace_end=TOMORROW, chain=CHAIN, **overrides):
    transaction = {
        "bundleId": "com.example.studbook",
        "productId": "investor_monthly",
        "environment": "Production",
        "expiresDate": convert_to_milliseconds(expires_at),
        **overrides,
    }
    renewal = {"gracePeriodExpiresDate": convert_to_milliseconds(grace_end)}
    return {
        "status": status,
        "signedTransactionInfo": chain.sign_payload(transaction),
        "signedRenewalInfo": chain.sign_payload(renewal if status == GRACE_PERIOD else {}),
    }


def build_response(*entries):
    return httpx.Response(200, json={"data": [{"lastTransactions": list(entries)}]})


def build_error(error_code):
    return httpx.Response(error_code // 10_000, json={"errorCode": error_code})


@pytest.fixture
def verify_purchase(tmp_path):
    (tmp_path / "key.p8").write_text(serialize_private_key(API_KEY))
    (tmp_path / "root.cer").write_bytes(CHAIN.root.certificate_der)
    settings = AppStoreSettings(
        app_store_bundle_id="com.example.studbook",
        app_store_issuer_id="issuer",
        app_store_key_id="KEY123",
        app_store_private_key_file=tmp_path / "key.p8",
        app_store_root_certificate_file=tmp_path / "root.cer",
    )

    def verify(service, purchase_token="1000000000000001", **overrides):
        client = ServiceClient("App Store", service.http_client, skip_sleep)
        verifier = AppStoreVerifier(client, settings.model_copy(update=overrides))
        result = verifier.verify_purchase(purchase_token, NOW)
        return result.status, result.expires_at

    return verify


@pytest.mark.parametrize(
    ("entry", "expected"),
    [
        pytest.param(build_entry(ACTIVE), ("active", TOMORROW), id="active"),
        pytest.param(build_entry(ACTIVE, YESTERDAY), ("expired", YESTERDAY), id="past its expiry"),
        pytest.param(build_entry(EXPIRED, YESTERDAY), ("expired", YESTERDAY), id="expired"),
        pytest.param(build_entry(BILLING_RETRY, YESTERDAY), ("expired", YESTERDAY), id="retry"),
        pytest.param(build_entry(GRACE_PERIOD, YESTERDAY), ("active", TOMORROW), id="grace period"),
        pytest.param(build_entry(GRACE_PERIOD, YESTERDAY, NOW), ("expired", NOW), id="grace ended"),
        pytest.param(build_entry(REVOKED), ("refused", None), id="revoked"),
    ],
)
def test_store_state_determines_the_result(verify_purchase, entry, expected):
    assert verify_purchase(MockService(build_response(entry))) == expected


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"revocationDate": convert_to_milliseconds(YESTERDAY)},
    ],
    ids=str,
)
def test_active_transaction_that_fails_a_check_is_refused(verify_purchase, overrides):
    service = MockService(build_response(build_entry(**overrides)))

    assert verify_purchase(service) == ("refused", None)


def test_active_subscription_takes_priority_over_others(verify_purchase):
    entries = [build_entry(REVOKED), build_entry(EXPIRED, YESTERDAY), build_entry(ACTIVE)]

    assert verify_purchase(MockService(build_response(*entries))) == ("active", TOMORROW)


@pytest.mark.parametrize("error_code", [4000006, 4040001, 4040005, 4040010])
def test_unknown_transaction_is_refused(verify_purchase, error_code):
    assert verify_purchase(MockService(build_error(error_code))) == ("refused", None)


def test_sandbox_purchase_is_refused_by_default(verify_purchase):
    service = MockService(build_error(4040010), build_response(build_entry(environment="Sandbox")))

    assert verify_purchase(service) == ("refused", None)


def test_sandbox_follows_production_if_test_purchases_are_accepted(verify_purchase):
    service = MockService(build_error(4040010), build_response(build_entry(environment="Sandbox")))

    assert verify_purchase(service, subscription_accept_test_purchases=True) == ("active", TOMORROW)
    assert [str(request.url) for request in service.requests] == [
        "https://api.storekit.apple.com/inApps/v1/subscriptions/1000000000000001",
        "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000000000000001",
    ]


def test_sandbox_purchase_is_verified_before_the_first_release(verify_purchase):
    service = MockService(httpx.Response(401), build_response(build_entry(environment="Sandbox")))

    assert verify_purchase(service, subscription_accept_test_purchases=True) == ("active", TOMORROW)


def test_production_401_is_not_a_refusal_if_the_sandbox_lacks_the_purchase(verify_purchase):
    service = MockService(httpx.Response(401), build_error(4040010))

    with pytest.raises(ServiceError):
        verify_purchase(service, subscription_accept_test_purchases=True)


def test_malformed_transaction_id_is_refused_without_a_request(verify_purchase):
    service = MockService(build_response(build_entry()))

    assert verify_purchase(service, "../history/1") == ("refused", None)
    assert service.requests == []


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(httpx.ConnectTimeout("timeout"), id="timeout"),
        pytest.param(httpx.Response(401), id="invalid credentials"),
        pytest.param(build_error(4040003), id="unknown app"),
        pytest.param(build_error(4040006), id="retryable not found"),
        pytest.param(build_error(4290000), id="rate limit"),
        pytest.param(build_error(5000000), id="internal error"),
        pytest.param(httpx.Response(404, text=HTML_PAGE), id="error without JSON"),
        pytest.param(httpx.Response(200, text=HTML_PAGE), id="success without JSON"),
        pytest.param(
            build_response(build_entry(chain=SigningChain(CertifiedKey("Root")))),
            id="untrusted signature",
        ),
    ],
)
def test_store_failure_gives_no_result(verify_purchase, response):
    with pytest.raises(ServiceError):
        verify_purchase(MockService(response))


def test_request_is_signed_with_the_api_key(verify_purchase):
    service = MockService(build_response(build_entry()))

    verify_purchase(service)

    bearer_token = service.requests[0].headers["Authorization"].removeprefix("Bearer ")
    assert jwt.get_unverified_header(bearer_token)["kid"] == "KEY123"
    assert decode_assertion(bearer_token, API_KEY, "ES256") == {
        "iss": "issuer",
        "aud": "appstoreconnect-v1",
        "bid": "com.example.studbook",
        "iat": NOW.timestamp(),
        "exp": NOW.timestamp() + 300,
    }


@pytest.mark.parametrize("name", ["app_store_private_key_file", "app_store_root_certificate_file"])
def test_invalid_file_is_reported_by_its_setting(verify_purchase, tmp_path, name):
    (tmp_path / "invalid").write_text("not a key")

    with pytest.raises(OperatorError, match=name.upper()):
        verify_purchase(MockService(), **{name: tmp_path / "invalid"})
