"""The body-size limit and the rate limit of the routes that accept data."""

import math
import time

import limits
from fastapi import APIRouter, Depends, HTTPException, Request, status
from limits.errors import ConfigurationError
from limits.storage import StorageTypes, storage_from_string
from limits.strategies import FixedWindowRateLimiter
from pydantic import field_validator

from studbook.errors import OperatorError
from studbook.settings import CommaSeparated, EnvironmentSettings

MAX_BODY_BYTES = 4096


class RateLimitSettings(EnvironmentSettings):
    # A mobile carrier puts hundreds of phones behind one address, and a launch sends two requests.
    rate_limit: str = "600/minute"
    # With memory://, each worker process counts on its own.
    rate_limit_storage_url: str = "memory://"
    # The proxies whose X-Forwarded-For header gives the client address.
    forwarded_allow_ips: CommaSeparated[str] = ("127.0.0.1", "::1")

    @field_validator("rate_limit")
    @classmethod
    def check_rate_limit(cls, value: str) -> str:
        try:
            limits.parse(value)
        except ValueError:
            raise ValueError("expected a rate such as 60/minute") from None
        return value


class RateLimiter:
    def __init__(self, settings: RateLimitSettings) -> None:
        self._limit = limits.parse(settings.rate_limit)
        self._counter = FixedWindowRateLimiter(_create_storage(settings.rate_limit_storage_url))

    def record_request(self, prefix: str, client_address: str) -> None:
        """Raises a 429 once `client_address` has exceeded the limit on the routes of `prefix`."""
        if self._counter.hit(self._limit, prefix, client_address):
            return
        window = self._counter.get_window_stats(self._limit, prefix, client_address)
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"The rate limit is {self._limit}.",
            headers={"Retry-After": str(math.ceil(window.reset_time - time.time()))},
        )


def create_limited_router(prefix: str, tag: str) -> APIRouter:
    """Each router has its own count, so leaderboard traffic cannot block a purchase."""

    def enforce_rate_limit(request: Request) -> None:
        rate_limiter: RateLimiter = request.app.state.rate_limiter
        rate_limiter.record_request(prefix, request.client.host if request.client else "")

    return APIRouter(
        prefix=prefix,
        tags=[tag],
        dependencies=[Depends(enforce_rate_limit)],
        max_body_size=MAX_BODY_BYTES,
        responses={
            status.HTTP_413_CONTENT_TOO_LARGE: {
                "description": f"The body exceeds {MAX_BODY_BYTES} bytes."
            },
            status.HTTP_429_TOO_MANY_REQUESTS: {"description": "The rate limit is exceeded."},
        },
    )


def _create_storage(url: str) -> StorageTypes:
    try:
        return storage_from_string(url)
    except ConfigurationError:
        # The library's message holds the URL, which can contain a password.
        raise OperatorError(
            "RATE_LIMIT_STORAGE_URL is invalid: expected memory://, or a URL such as "
            "redis://127.0.0.1:6379 with the package limits[redis] installed."
        ) from None
