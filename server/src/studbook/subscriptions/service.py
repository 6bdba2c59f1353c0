import time

from studbook.service_client import ServiceClient, create_http_client
from studbook.settings import load_settings
from studbook.subscriptions.app_store import AppStoreVerifier
from studbook.subscriptions.google_play import GooglePlayVerifier
from studbook.subscriptions.schemas import Store
from studbook.subscriptions.settings import (
    AppStoreSettings,
    GooglePlaySettings,
    SubscriptionSettings,
)
from studbook.subscriptions.verifier import SubscriptionVerifier

# The app's request times out after 10 s, so all three attempts of a store call have to fit in it.
STORE_TIMEOUT_SECONDS = 3
MAX_RETRY_DELAY_SECONDS = 0.25


def create_configured_verifiers() -> dict[Store, SubscriptionVerifier]:
    """Raises OperatorError if an enabled store has a missing setting or an invalid key file."""
    stores = load_settings(SubscriptionSettings).subscription_stores
    return {store: _create_verifier(store) for store in stores}


def _create_verifier(store: Store) -> SubscriptionVerifier:
    match store:
        case Store.APP_STORE:
            return AppStoreVerifier(_create_client("App Store"), load_settings(AppStoreSettings))
        case Store.GOOGLE_PLAY:
            return GooglePlayVerifier(
                _create_client("Google Play"), load_settings(GooglePlaySettings)
            )


def _create_client(store_name: str) -> ServiceClient:
    return ServiceClient(
        store_name,
        create_http_client(STORE_TIMEOUT_SECONDS),
        sleep=lambda seconds: time.sleep(min(seconds, MAX_RETRY_DELAY_SECONDS)),
    )
