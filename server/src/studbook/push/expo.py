"""The client of Expo's push service."""

import time
from collections.abc import Sequence
from typing import Literal

import httpx
from pydantic import BaseModel, ValidationError

from studbook.push.settings import PushSettings
from studbook.schemas import ApiModel
from studbook.service_client import (
    InvalidResponseError,
    RequestRejectedError,
    ServiceClient,
    ServiceError,
    Sleep,
)

BASE_URL = "https://exp.host/--/api/v2/push"
MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MAX_RECEIPTS_PER_REQUEST = 300


class PushMessage(ApiModel):
    title: str
    body: str
    channel_id: str
    data: dict[str, str]


class _ErrorDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket, which has an `id` if Expo accepted the message, or a receipt."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: _ErrorDetails | None = None

    @property
    def error_code(self) -> str | None:
        if self.status == "ok":
            return None
        return self.details.error if self.details and self.details.error else "Unknown"


class MixedProjectsError(ServiceError):
    """Expo sent nothing, because the tokens of one request must belong to one project."""

    def __init__(self, token_groups: list[list[str]]) -> None:
        super().__init__(f"Expo push request holds tokens of {len(token_groups)} projects")
        self.token_groups = token_groups


class _TicketsResponse(BaseModel):
    data: list[PushResult]


class _ReceiptsResponse(BaseModel):
    data: dict[str, PushResult]


class _MixedProjectsDetails(BaseModel):
    code: Literal["PUSH_TOO_MANY_EXPERIENCE_IDS"]
    details: dict[str, list[str]]


class _MixedProjectsResponse(BaseModel):
    errors: tuple[_MixedProjectsDetails]


class ExpoPushClient:
    def __init__(
        self, http_client: httpx.Client, settings: PushSettings, sleep: Sleep = time.sleep
    ) -> None:
        self._client = ServiceClient("Expo push", http_client, sleep)
        self._sleep = sleep
        self._headers = {"Accept": "application/json"}
        if access_token := settings.expo_access_token:
            self._headers["Authorization"] = f"Bearer {access_token.get_secret_value()}"

    def send_message(self, message: PushMessage, tokens: Sequence[str]) -> dict[str, PushResult]:
        """Returns the tickets by token."""
        self._sleep(len(tokens) / MAX_MESSAGES_PER_SECOND)
        body = [{"to": token, **message.model_dump()} for token in tokens]
        try:
            response = self._post_json("send", body)
        except RequestRejectedError as error:
            raise _parse_mixed_projects_error(error.response) or error from None
        tickets = self._client.parse_json(response, _TicketsResponse).data
        if len(tickets) != len(tokens):
            raise InvalidResponseError(
                f"Expo push returned {len(tickets)} tickets for {len(tokens)} messages"
            )
        return dict(zip(tokens, tickets, strict=True))

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Returns the receipts by ticket id, without those that are not ready."""
        response = self._post_json("getReceipts", {"ids": ticket_ids})
        return self._client.parse_json(response, _ReceiptsResponse).data

    def _post_json(self, path: str, body: object) -> httpx.Response:
        return self._client.send_request(
            "POST", f"{BASE_URL}/{path}", json=body, headers=self._headers
        )


def _parse_mixed_projects_error(response: httpx.Response) -> MixedProjectsError | None:
    try:
        (error,) = _MixedProjectsResponse.model_validate_json(response.content).errors
    except ValidationError:
        return None
    return MixedProjectsError(list(error.details.values())) if len(error.details) > 1 else None
