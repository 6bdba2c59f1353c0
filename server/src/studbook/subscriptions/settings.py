from typing import Annotated

from pydantic import BeforeValidator, FilePath
from pydantic_settings import NoDecode

from studbook.settings import EnvironmentSettings
from studbook.subscriptions.schemas import Store


def _split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class SubscriptionSettings(EnvironmentSettings):
    subscription_stores: Annotated[tuple[Store, ...], NoDecode, BeforeValidator(_split_list)] = ()
    subscription_product_ids: Annotated[tuple[str, ...], NoDecode, BeforeValidator(_split_list)] = (
        "investor_monthly",
    )
    subscription_accept_test_purchases: bool = False


class AppStoreSettings(SubscriptionSettings):
    """Required if `subscription_stores` includes the App Store."""

    app_store_bundle_id: str
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_file: FilePath
    app_store_root_certificate_file: FilePath


class GooglePlaySettings(SubscriptionSettings):
    """Required if `subscription_stores` includes Google Play."""

    google_play_package_name: str
    google_play_service_account_file: FilePath
