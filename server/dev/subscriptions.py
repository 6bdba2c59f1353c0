import datetime

from studbook.subscriptions.schemas import SubscriptionVerification
from studbook.subscriptions.verifier import PENDING, REFUSED, check_expiry


class StandInVerifier:
    """Stands in for either store. The purchase token selects the result."""

    def verify_purchase(
        self, purchase_token: str, now: datetime.datetime
    ) -> SubscriptionVerification:
        match purchase_token:
            case "test-active":
                return check_expiry(now + datetime.timedelta(days=30), now)
            case "test-expired":
                return check_expiry(now - datetime.timedelta(days=1), now)
            case "test-pending":
                return PENDING
            case _:
                return REFUSED
