"""Subscription verification through the Google Play Developer API."""

import datetime
import re

import httpx
from pydantic import AwareDatetime

from studbook.schemas import ApiModel
from studbook.service_client import RequestRejectedError, ServiceClient
from studbook.subscriptions.google_auth import ServiceAccount
from studbook.subscriptions.schemas import SubscriptionStatus, SubscriptionVerification
from studbook.subscriptions.settings import GooglePlaySettings
from studbook.subscriptions.verifier import PENDING, REFUSED, check_expiry, create_expired_result

BASE_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
# The token becomes a path segment, so it cannot contain a separator or be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.=-]*", re.ASCII)


class _LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _Purchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[_LineItem]
    # An empty object on a test purchase, and absent otherwise.
    test_purchase: dict[str, object] | None = None


class GooglePlayVerifier:
    def __init__(self, client: ServiceClient, settings: GooglePlaySettings) -> None:
        self._client = client
        self._account = ServiceAccount(client, settings.google_play_service_account_file)
        self._purchases_url = f"{BASE_URL}/{settings.google_play_package_name}/purchases"
        self._product_ids = settings.subscription_product_ids
        self._accept_test_purchases = settings.subscription_accept_test_purchases

    def verify_purchase(
        self, purchase_token: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            return REFUSED
        headers = {"Authorization": f"Bearer {self._account.get_access_token(now)}"}
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_token}"
        try:
            response = self._client.send_request("GET", url, headers=headers)
        except RequestRejectedError as error:
            if error.status_code == httpx.codes.GONE:
                return create_expired_result(None)
            if error.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
                return REFUSED
            raise

        purchase = self._client.parse_json(response, _Purchase)
        items = [item for item in purchase.line_items if item.product_id in self._product_ids]
        if not items or (purchase.test_purchase is not None and not self._accept_test_purchases):
            return REFUSED

        expires_at = max((item.expiry_time for item in items if item.expiry_time), default=None)
        result = _map_state(purchase.subscription_state, expires_at, now)
        if (
            result.status is SubscriptionStatus.ACTIVE
            and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ):
            self._acknowledge_purchase(items[0].product_id, purchase_token, headers)
        return result

    def _acknowledge_purchase(
        self, product_id: str, purchase_token: str, headers: dict[str, str]
    ) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        url = f"{self._purchases_url}/subscriptions/{product_id}/tokens/{purchase_token}"
        self._client.send_request("POST", f"{url}:acknowledge", json={}, headers=headers)


def _map_state(
    state: str, expires_at: datetime.datetime | None, now: datetime.datetime
) -> SubscriptionVerification:
    match state.removeprefix("SUBSCRIPTION_STATE_"):
        # A canceled subscription does not renew, but is paid for until its expiry.
        case "ACTIVE" | "IN_GRACE_PERIOD" | "CANCELED":
            return check_expiry(expires_at, now)
        case "PENDING":
            return PENDING
        case "PAUSED" | "ON_HOLD" | "EXPIRED":
            return create_expired_result(expires_at)
        case _:
            return REFUSED
