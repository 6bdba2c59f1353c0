from fastapi import status

from studbook.database import RequestEngine, begin_session
from studbook.push.schemas import PushTokenRequest
from studbook.push.tokens import delete_tokens, store_token
from studbook.request_limits import create_limited_router

router = create_limited_router(prefix="/push-tokens", tag="push")


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
def register_token(body: PushTokenRequest, engine: RequestEngine) -> None:
    """Subscribe a device to new-set notices. Repeating it changes nothing."""
    with begin_session(engine) as session:
        store_token(session, body.token)


@router.post("/removal", status_code=status.HTTP_204_NO_CONTENT)
def remove_token(body: PushTokenRequest, engine: RequestEngine) -> None:
    """Unsubscribe a device. The token is in the body, which keeps it out of proxy logs."""
    with begin_session(engine) as session:
        delete_tokens(session, [body.token])
