import datetime
from typing import Protocol

from studbook.subscriptions.schemas import SubscriptionStatus, SubscriptionVerification

PENDING = SubscriptionVerification(status=SubscriptionStatus.PENDING, expires_at=None)
REFUSED = SubscriptionVerification(status=SubscriptionStatus.REFUSED, expires_at=None)


class SubscriptionVerifier(Protocol):
    def verify_purchase(
        self, purchase_token: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        """Returns the store's answer, or raises a ServiceError if the store gives none."""


def create_expired_result(expires_at: datetime.datetime | None) -> SubscriptionVerification:
    return SubscriptionVerification(status=SubscriptionStatus.EXPIRED, expires_at=expires_at)


def check_expiry(
    expires_at: datetime.datetime | None, now: datetime.datetime
) -> SubscriptionVerification:
    """Returns the result for a store state that grants access until `expires_at`."""
    if expires_at is None or expires_at <= now:
        return create_expired_result(expires_at)
    return SubscriptionVerification(status=SubscriptionStatus.ACTIVE, expires_at=expires_at)
