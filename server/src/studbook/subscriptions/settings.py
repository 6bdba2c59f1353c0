from pydantic import FilePath

from studbook.settings import CommaSeparated, EnvironmentSettings
from studbook.subscriptions.schemas import Store


class SubscriptionSettings(EnvironmentSettings):
    subscription_stores: CommaSeparated[Store] = ()
    subscription_product_ids: CommaSeparated[str] = ("investor_monthly",)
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
