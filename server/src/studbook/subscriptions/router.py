import datetime
import logging

from fastapi import HTTPException, Request, status

from studbook.request_limits import create_limited_router
from studbook.service_client import ServiceError
from studbook.subscriptions.schemas import SubscriptionRequest, SubscriptionVerification
from studbook.subscriptions.verifier import SubscriptionVerifier

logger = logging.getLogger(__name__)
router = create_limited_router(prefix="/subscriptions", tag="subscriptions")


@router.post(
    "/verify",
    responses={
        status.HTTP_503_SERVICE_UNAVAILABLE: {
            "description": "The store is not configured, or gave no valid answer."
        }
    },
)
def verify_subscription(body: SubscriptionRequest, request: Request) -> SubscriptionVerification:
    """Ask the store for the state of a purchase. Nothing is stored."""
    verifier: SubscriptionVerifier | None = request.app.state.subscription_verifiers.get(body.store)
    if verifier is None:
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE, f"Store {body.store} is not configured."
        )
    try:
        return verifier.verify_purchase(body.purchase_token, datetime.datetime.now(datetime.UTC))
    except ServiceError as error:
        logger.warning("Subscription verification failed: %s", error)
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE, f"Store {body.store} is unavailable."
        ) from None
