"""Subscription verification through the App Store Server API."""

import datetime
import re
from enum import IntEnum
from pathlib import Path

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime

from studbook.errors import OperatorError
from studbook.schemas import ApiModel
from studbook.service_client import AuthenticationError, RequestRejectedError, ServiceClient
from studbook.subscriptions.schemas import SubscriptionStatus, SubscriptionVerification
from studbook.subscriptions.settings import AppStoreSettings
from studbook.subscriptions.signed_data import decode_signed_data
from studbook.subscriptions.verifier import REFUSED, check_expiry, create_expired_result

BASE_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
BEARER_TOKEN_LIFETIME = datetime.timedelta(minutes=5)
TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
# Account, original transaction and transaction not found. Any other 404 code is transient or
# means a wrong bundle id, and says nothing about the purchase.
PURCHASE_NOT_FOUND_CODES = {4040001, 4040005, 4040010}


class _Status(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class _LastTransaction(ApiModel):
    status: _Status
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(ApiModel):
    last_transactions: list[_LastTransaction]


class _StatusResponse(ApiModel):
    data: list[_SubscriptionGroup]


class _ErrorResponse(ApiModel):
    error_code: int


class _Transaction(ApiModel):
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class _RenewalInfo(ApiModel):
    grace_period_expires_date: AwareDatetime


class AppStoreVerifier:
    def __init__(self, client: ServiceClient, settings: AppStoreSettings) -> None:
        self._client = client
        self._settings = settings
        self._private_key = _load_private_key(settings.app_store_private_key_file)
        self._root_certificate = _load_root_certificate(settings.app_store_root_certificate_file)

    def verify_purchase(
        self, purchase_token: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        if not TRANSACTION_ID_PATTERN.fullmatch(purchase_token):
            return REFUSED
        if not self._settings.subscription_accept_test_purchases:
            return self._verify_in_environment("Production", purchase_token, now)
        try:
            result = self._verify_in_environment("Production", purchase_token, now)
        except AuthenticationError:
            # Production answers 401 until the app's first release, and also for an invalid key.
            result = self._verify_in_environment("Sandbox", purchase_token, now)
            if result == REFUSED:
                raise
        if result == REFUSED:
            return self._verify_in_environment("Sandbox", purchase_token, now)
        return result

    def _verify_in_environment(
        self, environment: str, transaction_id: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        entries = self._fetch_last_transactions(environment, transaction_id, now)
        results = [self._verify_transaction(entry, environment, now) for entry in entries]
        return _select_best_result(results)

    def _fetch_last_transactions(
        self, environment: str, transaction_id: str, now: datetime.datetime
    ) -> list[_LastTransaction]:
        """Returns one entry per subscription of the customer; none for an unknown id."""
        try:
            response = self._client.send_request(
                "GET",
                f"{BASE_URLS[environment]}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_bearer_token(now)}"},
            )
        except RequestRejectedError as error:
            if self._is_unknown_purchase(error):
                return []
            raise
        groups = self._client.parse_json(response, _StatusResponse).data
        return [entry for group in groups for entry in group.last_transactions]

    def _is_unknown_purchase(self, error: RequestRejectedError) -> bool:
        if error.status_code == httpx.codes.BAD_REQUEST:
            return True
        body = self._client.parse_json(error.response, _ErrorResponse)
        return body.error_code in PURCHASE_NOT_FOUND_CODES

    def _create_bearer_token(self, now: datetime.datetime) -> str:
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_store_bundle_id,
            "iat": now,
            "exp": now + BEARER_TOKEN_LIFETIME,
        }
        headers = {"kid": self._settings.app_store_key_id}
        return jwt.encode(claims, self._private_key, headers=headers)

    def _verify_transaction(
        self, entry: _LastTransaction, environment: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        transaction = decode_signed_data(
            entry.signed_transaction_info, _Transaction, self._root_certificate, now
        )
        if (
            transaction.bundle_id != self._settings.app_store_bundle_id
            or transaction.product_id not in self._settings.subscription_product_ids
            or transaction.environment != environment
            or transaction.revocation_date is not None
        ):
            return REFUSED
        match entry.status:
            case _Status.ACTIVE:
                return check_expiry(transaction.expires_date, now)
            case _Status.GRACE_PERIOD:
                renewal = decode_signed_data(
                    entry.signed_renewal_info, _RenewalInfo, self._root_certificate, now
                )
                return check_expiry(renewal.grace_period_expires_date, now)
            case _Status.EXPIRED | _Status.BILLING_RETRY:
                return create_expired_result(transaction.expires_date)
            case _Status.REVOKED:
                return REFUSED


def _load_private_key(path: Path) -> jwt.Key:
    try:
        return jwt.Key.load(path.read_bytes(), "ES256")
    except jwt.InvalidKeyError:
        raise OperatorError("APP_STORE_PRIVATE_KEY_FILE is invalid: expected a .p8 key.") from None


def _load_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except ValueError:
        raise OperatorError(
            "APP_STORE_ROOT_CERTIFICATE_FILE is invalid: expected a DER certificate."
        ) from None


def _select_best_result(results: list[SubscriptionVerification]) -> SubscriptionVerification:
    priority = [SubscriptionStatus.ACTIVE, SubscriptionStatus.EXPIRED, SubscriptionStatus.REFUSED]
    return min(results, key=lambda result: priority.index(result.status), default=REFUSED)
