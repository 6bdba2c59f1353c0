"""The FastAPI application factory."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse

from studbook import health
from studbook.database import REQUEST_QUERY_TIMEOUT_SECONDS, create_database_engine
from studbook.discover.router import router as discover_router
from studbook.leaderboard.router import router as leaderboard_router
from studbook.lookup.router import router as lookup_router
from studbook.push.router import router as push_router
from studbook.request_limits import RateLimiter, RateLimitSettings
from studbook.settings import Settings, load_settings
from studbook.subscriptions.router import router as subscriptions_router
from studbook.subscriptions.schemas import Store
from studbook.subscriptions.service import create_configured_verifiers
from studbook.subscriptions.verifier import SubscriptionVerifier
from studbook.sync.router import router as sync_router


@asynccontextmanager
async def _dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


async def _handle_invalid_request(request: Request, error: RequestValidationError) -> JSONResponse:
    """FastAPI's own handler echoes the input, which can be a token or not be valid JSON (NaN)."""
    details = [{key: detail[key] for key in ("loc", "msg", "type")} for detail in error.errors()]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)


def create_app(
    settings: Settings, subscription_verifiers: Mapping[Store, SubscriptionVerifier] | None = None
) -> FastAPI:
    """Builds the application without connecting to the database."""
    app = FastAPI(
        title="Studbook API", version=version("studbook"), lifespan=_dispose_engine_on_shutdown
    )
    app.state.engine = create_database_engine(settings.database_url, REQUEST_QUERY_TIMEOUT_SECONDS)
    app.state.rate_limiter = RateLimiter(load_settings(RateLimitSettings))
    app.state.subscription_verifiers = subscription_verifiers or {}
    app.add_middleware(CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["*"])
    app.exception_handler(RequestValidationError)(_handle_invalid_request)
    health.add_database_outage_handlers(app)
    for router in (
        health.router,
        sync_router,
        lookup_router,
        discover_router,
        leaderboard_router,
        push_router,
        subscriptions_router,
    ):
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    return create_app(load_settings(Settings), create_configured_verifiers())
