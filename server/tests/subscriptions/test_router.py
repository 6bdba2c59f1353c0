import logging
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from studbook.app import create_app, create_production_app
from studbook.errors import OperatorError
from studbook.service_client import ServiceUnavailableError
from studbook.settings import Settings
from studbook.subscriptions.schemas import Store, SubscriptionVerification
from tests.subscriptions.signing import TOMORROW

# Verification never opens the database.
DATABASE_URL = "mysql:///unused"
REQUEST_BODY = {"store": "googlePlay", "purchaseToken": "test-active"}
ACTIVE_RESULT = SubscriptionVerification(status="active", expires_at=TOMORROW)


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", DATABASE_URL)


def post_verification(outcome, **overrides):
    verifiers = {Store.GOOGLE_PLAY: Mock(verify_purchase=Mock(side_effect=[outcome]))}
    app = create_app(Settings(), verifiers)
    return TestClient(app).post("/subscriptions/verify", json=REQUEST_BODY | overrides)


def test_result_of_the_store_is_returned():
    response = post_verification(ACTIVE_RESULT)

    assert response.json() == {"status": "active", "expiresAt": "2027-01-09T12:00:00Z"}


def test_unconfigured_store_is_503():
    assert post_verification(ACTIVE_RESULT, store="appStore").status_code == 503


def test_unreachable_store_is_503():
    assert post_verification(ServiceUnavailableError("timeout")).status_code == 503


def test_failure_is_logged_without_the_purchase_token(caplog):
    caplog.set_level(logging.DEBUG)

    post_verification(ServiceUnavailableError("timeout"))

    assert "Subscription verification failed: timeout" in caplog.messages
    assert "test-active" not in caplog.text


@pytest.mark.parametrize(
    "overrides", [{"environment": "Sandbox"}, {"store": "other"}, {"purchaseToken": ""}], ids=str
)
def test_invalid_request_is_rejected(overrides):
    assert post_verification(ACTIVE_RESULT, **overrides).status_code == 422


def test_production_app_does_not_accept_a_development_token():
    response = TestClient(create_production_app()).post("/subscriptions/verify", json=REQUEST_BODY)

    assert response.status_code == 503


@pytest.mark.parametrize(
    ("store", "variable"),
    [("appStore", "APP_STORE_KEY_ID"), ("googlePlay", "GOOGLE_PLAY_PACKAGE_NAME")],
)
def test_enabled_store_without_its_settings_stops_the_start(monkeypatch, store, variable):
    monkeypatch.setenv("SUBSCRIPTION_STORES", store)

    with pytest.raises(OperatorError, match=f"{variable} is not set"):
        create_production_app()
