"""Sends pushes to iOS devices through APNs."""

from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus
from urllib.parse import quote

import jwt
from pydantic import AwareDatetime, BaseModel, ValidationError
from pyqwest import FullResponse

from app.clock import Clock
from app.notifications.message import PushMessage
from app.notifications.senders.credentials import ApnsKey
from app.notifications.senders.gateway_client import GatewayClient, parse_retry_after
from app.notifications.senders.interface import SendOutcome, SendResult

# Apple requires a new provider token after 20 to 60 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=45)
# Apple's documented delay after a 5xx status.
SERVER_ERROR_DELAY = timedelta(minutes=15)
MAX_STORAGE_DURATION = timedelta(days=30)

# Any other response is retried.
REASONS_BY_OUTCOME = {
    SendOutcome.UNREGISTERED: ("Unregistered", "ExpiredToken"),
    SendOutcome.REJECTED: (
        # A bad token, but a wrong APNS_BASE_URL or APNS_TOPIC causes these for every device.
        "BadDeviceToken",
        "DeviceTokenNotForTopic",
        # A malformed request.
        "BadCollapseId",
        "BadExpirationDate",
        "BadMessageId",
        "BadPath",
        "BadPriority",
        "BadTopic",
        "DuplicateHeaders",
        "InvalidPushType",
        "MethodNotAllowed",
        "MissingDeviceToken",
        "MissingTopic",
        "PayloadEmpty",
        "PayloadTooLarge",
        "TopicDisallowed",
    ),
    SendOutcome.RETRY: (
        # Credentials that the operator has to repair.
        "BadCertificate",
        "BadCertificateEnvironment",
        "BadEnvironmentKeyIdInToken",
        "BadEnvironmentKeyInToken",
        "ExpiredProviderToken",
        "Forbidden",
        "InvalidProviderToken",
        "MissingProviderToken",
        # An unusable connection.
        "IdleTimeout",
        "UnrelatedKeyIdInToken",
        # A rate limit or an outage.
        "TooManyProviderTokenUpdates",
        "TooManyRequests",
        "InternalServerError",
        "ServiceUnavailable",
        "Shutdown",
    ),
}
OUTCOME_BY_REASON = {
    reason: outcome for outcome, reasons in REASONS_BY_OUTCOME.items() for reason in reasons
}
RECONNECT_REASONS = frozenset({"IdleTimeout", "UnrelatedKeyIdInToken", "Shutdown"})


class ErrorBody(BaseModel):
    reason: str = ""
    # Epoch milliseconds, which Pydantic recognizes by their magnitude.
    timestamp: AwareDatetime | None = None


class ApnsSender:
    def __init__(self, key: ApnsKey, topic: str, client: GatewayClient, clock: Clock) -> None:
        self._key = key
        self._topic = topic
        self._client = client
        self._clock = clock
        self._renew_provider_token()

    async def send_push(self, token: str, message: PushMessage) -> SendResult:
        response, error = await self._post_notification(token, message)
        if error.reason == "ExpiredProviderToken":
            response, error = await self._post_notification(token, message)
        return classify_response(response, error, self._clock())

    async def _post_notification(
        self, token: str, message: PushMessage
    ) -> tuple[FullResponse, ErrorBody]:
        provider_token = self._get_provider_token()
        response = await self._client.post(
            f"{self._client.base_url}/3/device/{quote(token, safe='')}",
            self._build_headers(provider_token, message),
            {
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                "announcementId": message.announcement_id,
            },
        )
        error = parse_error_body(response)
        if error.reason in RECONNECT_REASONS:
            self._client.discard_connections()
        # Concurrent sends that were refused for one provider token must share its replacement.
        if error.reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._renew_provider_token()
        return response, error

    def _build_headers(self, provider_token: str, message: PushMessage) -> dict[str, str]:
        expires_at = min(message.expires_at, self._clock() + MAX_STORAGE_DURATION)
        return {
            "authorization": f"bearer {provider_token}",
            "apns-topic": self._topic,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": f"{expires_at.timestamp():.0f}",
            # The digest is a valid header value of 64 bytes, Apple's limit, for any id.
            "apns-collapse-id": sha256(message.announcement_id.encode()).hexdigest(),
        }

    def _get_provider_token(self) -> str:
        if self._clock() - self._issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        return self._provider_token

    def _renew_provider_token(self) -> None:
        self._issued_at: datetime = self._clock()
        self._provider_token: str = jwt.encode(
            {"iss": self._key.team_id, "iat": self._issued_at},
            self._key.signing_key,
            headers={"kid": self._key.key_id},
        )


def parse_error_body(response: FullResponse) -> ErrorBody:
    """The reason is empty for a success and for a body that is not Apple's."""
    try:
        return ErrorBody.model_validate_json(response.content or b"{}")
    except ValidationError:
        return ErrorBody()


def classify_response(response: FullResponse, error: ErrorBody, now: datetime) -> SendResult:
    # Apple's success has no body, unlike a proxy's error page with status 200.
    if response.status == HTTPStatus.OK and not response.content:
        return SendResult(SendOutcome.SENT)
    outcome = OUTCOME_BY_REASON.get(error.reason)
    is_server_error = response.status >= HTTPStatus.INTERNAL_SERVER_ERROR
    default_delay = SERVER_ERROR_DELAY if is_server_error else timedelta(0)
    return SendResult(
        outcome=outcome or SendOutcome.RETRY,
        reason=f"HTTP {response.status} {error.reason if outcome else 'without a known reason'}",
        retry_after=parse_retry_after(response.headers.get("retry-after"), now) or default_delay,
        unregistered_at=error.timestamp,
    )
