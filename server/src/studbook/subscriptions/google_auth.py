"""OAuth access tokens for a Google service account."""

import datetime
from pathlib import Path

import jwt
from pydantic import BaseModel, ValidationError

from studbook.errors import OperatorError
from studbook.service_client import ServiceClient

TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = datetime.timedelta(minutes=5)
EXPIRY_MARGIN = datetime.timedelta(minutes=1)


class _KeyFile(BaseModel):
    client_email: str
    private_key: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: datetime.timedelta


class ServiceAccount:
    def __init__(self, client: ServiceClient, key_file: Path) -> None:
        self._client = client
        try:
            key = _KeyFile.model_validate_json(key_file.read_bytes())
            self._private_key = jwt.Key.load(key.private_key, "RS256")
        except (ValidationError, jwt.InvalidKeyError):
            raise OperatorError(
                "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is invalid: expected a JSON key file."
            ) from None
        self._client_email = key.client_email
        self._access_token = ""
        self._refresh_at: datetime.datetime | None = None

    def get_access_token(self, now: datetime.datetime) -> str:
        """Returns the cached token, refreshed if due. Concurrent refreshes are harmless."""
        if self._refresh_at is None or now >= self._refresh_at:
            token = self._fetch_token(now)
            self._access_token = token.access_token
            self._refresh_at = now + token.expires_in - EXPIRY_MARGIN
        return self._access_token

    def _fetch_token(self, now: datetime.datetime) -> _TokenResponse:
        claims = {
            "iss": self._client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._private_key),
        }
        response = self._client.send_request("POST", TOKEN_URL, data=form)
        return self._client.parse_json(response, _TokenResponse)
