"""The health route, and the response of every route while the database is down."""

import logging
from typing import Literal

from fastapi import APIRouter, FastAPI, Request, status
from fastapi.responses import JSONResponse
from sqlalchemy import exc, select

from studbook.database import RequestEngine, begin_session
from studbook.schemas import ApiModel

RETRY_AFTER_SECONDS = 5

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(engine: RequestEngine) -> Health:
    """Answers 503 while the database is unreachable."""
    with begin_session(engine) as session:
        session.execute(select(1))
    return Health(status="ok")


def add_database_outage_handlers(app: FastAPI) -> None:
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.add_exception_handler(error_class, _handle_database_outage)


async def _handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", error)
    return JSONResponse(
        {"detail": "The database is unavailable. Try again shortly."},
        status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )
