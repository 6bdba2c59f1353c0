"""Outbound HTTP with a timeout, retries and typed errors.

URLs and response bodies can contain credentials, so no error message or log record includes
either one, and the underlying httpx and Pydantic exceptions are not chained.
"""

import logging
import time
from collections.abc import Callable, Mapping
from importlib.metadata import version
from typing import TypedDict, TypeVar, Unpack

import httpx
from pydantic import BaseModel, ValidationError
from tenacity import RetryCallState, Retrying, retry_if_exception_type, stop_after_attempt

TIMEOUT_SECONDS = 30
MAX_ATTEMPTS = 3
MAX_RETRY_DELAY_SECONDS = 60

# httpx logs each URL at INFO, and httpcore each response's headers at DEBUG.
logging.getLogger("httpx").setLevel(logging.WARNING)
logging.getLogger("httpcore").setLevel(logging.WARNING)

ModelT = TypeVar("ModelT", bound=BaseModel)
Sleep = Callable[[float], None]


class ServiceError(Exception):
    """A failed call to an external service. `status_code` is None if no status caused it."""

    def __init__(self, message: str, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


class ServiceUnavailableError(ServiceError):
    """A timeout, network error, unexpected redirect or 5xx status. It is retried."""

    def __init__(
        self, message: str, status_code: int | None = None, retry_after_seconds: int = 0
    ) -> None:
        super().__init__(message, status_code)
        self.retry_after_seconds = retry_after_seconds


class RateLimitError(ServiceUnavailableError):
    """Status 429, or the service's own message for a spent quota."""


class AuthenticationError(ServiceError):
    """Status 401 or 403: the service refuses the server's credentials."""


class RequestRejectedError(ServiceError):
    """Any other 4xx status. `response` gives access to the service's error code."""

    def __init__(self, message: str, status_code: int, response: httpx.Response) -> None:
        super().__init__(message, status_code)
        self.response = response


class InvalidResponseError(ServiceError):
    """A successful response whose body does not have the documented shape."""


class RequestOptions(TypedDict, total=False):
    params: Mapping[str, str | int]
    data: Mapping[str, str]
    json: object
    headers: Mapping[str, str]
    auth: httpx.Auth
    follow_redirects: bool


def create_http_client(timeout_seconds: float = TIMEOUT_SECONDS) -> httpx.Client:
    return httpx.Client(
        timeout=timeout_seconds, headers={"User-Agent": f"Studbook/{version('studbook')}"}
    )


def get_http_status(response: httpx.Response) -> int:
    return response.status_code


class ServiceClient:
    """Sends requests to one service.

    `get_status` is for a service that reports its real status in the body of an HTTP 200.
    """

    def __init__(
        self,
        service_name: str,
        http_client: httpx.Client,
        sleep: Sleep = time.sleep,
        get_status: Callable[[httpx.Response], int] = get_http_status,
    ) -> None:
        self._service_name = service_name
        self._http_client = http_client
        self._sleep = sleep
        self._get_status = get_status

    def send_request(
        self,
        method: str,
        url: str,
        *,
        before_attempt: Callable[[], None] | None = None,
        **options: Unpack[RequestOptions],
    ) -> httpx.Response:
        """Returns a 2xx response or raises ServiceError. `before_attempt` precedes each try."""

        def attempt_request() -> httpx.Response:
            if before_attempt is not None:
                before_attempt()
            try:
                response = self._http_client.request(method, url, **options)
            except httpx.RequestError as error:
                raise ServiceUnavailableError(
                    f"{self._service_name} request failed with {type(error).__name__}"
                ) from None
            self._raise_for_status(response)
            return response

        retrying = Retrying(
            retry=retry_if_exception_type(ServiceUnavailableError),
            stop=stop_after_attempt(MAX_ATTEMPTS),
            wait=_get_retry_delay,
            sleep=self._sleep,
            reraise=True,
        )
        return retrying(attempt_request)

    def parse_json(self, response: httpx.Response, model: type[ModelT]) -> ModelT:
        try:
            return model.model_validate_json(response.content)
        except ValidationError as error:
            first_error = error.errors()[0]
            location = ".".join(str(part) for part in first_error["loc"]) or "body"
            raise InvalidResponseError(
                f"{self._service_name} response is invalid: {first_error['type']} at {location}"
            ) from None

    def _raise_for_status(self, response: httpx.Response) -> None:
        status = self._get_status(response)
        if httpx.codes.is_success(status):
            return
        message = f"{self._service_name} responded with status {status}"
        if status == httpx.codes.TOO_MANY_REQUESTS:
            raise RateLimitError(message, status, _get_retry_after(response))
        if status in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
            raise AuthenticationError(message, status)
        if httpx.codes.is_client_error(status):
            raise RequestRejectedError(message, status, response)
        raise ServiceUnavailableError(message, status, _get_retry_after(response))


def _get_retry_after(response: httpx.Response) -> int:
    """Returns the Retry-After header in seconds, or 0 if it is absent or a date."""
    header = response.headers.get("Retry-After", "")
    return int(header) if header.isdecimal() else 0


def _get_retry_delay(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    retry_after = error.retry_after_seconds if isinstance(error, ServiceUnavailableError) else 0
    return min(max(2.0**state.attempt_number, retry_after), MAX_RETRY_DELAY_SECONDS)
