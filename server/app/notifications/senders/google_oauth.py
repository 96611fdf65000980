"""Exchanges a service account's signed JWT for the OAuth access token that FCM requires."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import urlencode

import jwt
from pydantic import BaseModel, ValidationError

from app.clock import Clock
from app.notifications.senders.credentials import ServiceAccount
from app.notifications.senders.gateway_client import GatewayClient
from app.notifications.senders.interface import GatewayError

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ASSERTION_AUDIENCE = "https://oauth2.googleapis.com/token"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
REFRESH_MARGIN = timedelta(minutes=5)
# Sends that wait for a failing exchange share its error; otherwise each would repeat it in turn.
FAILURE_CACHE_DURATION = timedelta(seconds=5)


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


@dataclass(frozen=True)
class TokenExchange:
    """The cached result of one exchange: an access token or an error message."""

    expires_at: datetime
    access_token: str | None = field(default=None, repr=False)
    error_message: str = ""


class AccessTokenProvider:
    def __init__(self, account: ServiceAccount, client: GatewayClient, clock: Clock) -> None:
        self._account = account
        self._client = client
        self._clock = clock
        self._lock = asyncio.Lock()
        self._exchange: TokenExchange | None = None

    async def get_access_token(self) -> str:
        """Return a valid token, or raise `GatewayError`. Concurrent callers share one exchange."""
        async with self._lock:
            if self._exchange is None or self._clock() >= self._exchange.expires_at:
                self._exchange = await self._exchange_assertion()
            if self._exchange.access_token is None:
                raise GatewayError(self._exchange.error_message)
            return self._exchange.access_token

    def discard_access_token(self, refused_token: str) -> None:
        if self._exchange and self._exchange.access_token == refused_token:
            self._exchange = None

    async def _exchange_assertion(self) -> TokenExchange:
        try:
            response = await self._request_token()
        except GatewayError as error:
            return TokenExchange(
                self._clock() + FAILURE_CACHE_DURATION, error_message=f"OAuth exchange: {error}"
            )
        return TokenExchange(
            self._clock() + response.expires_in - REFRESH_MARGIN, response.access_token
        )

    async def _request_token(self) -> TokenResponse:
        response = await self._client.post(
            str(self._account.token_uri),
            {"content-type": "application/x-www-form-urlencoded"},
            urlencode({"grant_type": GRANT_TYPE, "assertion": self._sign_assertion()}).encode(),
        )
        if response.status != HTTPStatus.OK:
            raise GatewayError(f"HTTP {response.status} for FCM_SERVICE_ACCOUNT_FILE")
        try:
            return TokenResponse.model_validate_json(response.content)
        except ValidationError:
            raise GatewayError("The response lacks access_token or expires_in") from None

    def _sign_assertion(self) -> str:
        now = self._clock()
        claims = {
            "iss": self._account.client_email,
            "scope": MESSAGING_SCOPE,
            "aud": ASSERTION_AUDIENCE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(claims, self._account.load_signing_key())
