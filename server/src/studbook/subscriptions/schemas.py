import datetime
from enum import StrEnum

from pydantic import ConfigDict, Field

from studbook.schemas import ApiModel


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class SubscriptionStatus(StrEnum):
    """`refused` covers an unknown token, another app or product, and a revoked purchase."""

    ACTIVE = "active"
    PENDING = "pending"
    EXPIRED = "expired"
    REFUSED = "refused"


class SubscriptionRequest(ApiModel):
    model_config = ConfigDict(extra="forbid")

    store: Store
    purchase_token: str = Field(
        min_length=1,
        max_length=2048,
        repr=False,
        description="An App Store transaction id or a Google Play purchase token.",
    )


class SubscriptionVerification(ApiModel):
    model_config = ConfigDict(frozen=True)

    status: SubscriptionStatus
    expires_at: datetime.datetime | None = Field(
        description="The end of access, including any grace period."
    )
