"""Sends pushes to Android devices through FCM HTTP v1."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any

from pydantic import BaseModel, Field, ValidationError
from pyqwest import FullResponse

from app.clock import Clock
from app.notifications.message import PushMessage
from app.notifications.senders.credentials import ServiceAccount
from app.notifications.senders.gateway_client import GatewayClient, parse_retry_after
from app.notifications.senders.google_oauth import AccessTokenProvider
from app.notifications.senders.interface import SendOutcome, SendResult

# The app creates the channel with this id.
ANDROID_CHANNEL_ID = "announcements"
MAX_TIME_TO_LIVE = timedelta(days=28)
DEFAULT_QUOTA_DELAY = timedelta(minutes=1)
FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"

# Any other response is retried. That includes a 404 without an error code, which a wrong project
# id or base URL causes for every device.
OUTCOME_BY_ERROR_CODE = {
    "UNREGISTERED": SendOutcome.UNREGISTERED,
    # A malformed token or a malformed message.
    "INVALID_ARGUMENT": SendOutcome.REJECTED,
    # The token and the service account belong to different projects.
    "SENDER_ID_MISMATCH": SendOutcome.REJECTED,
    # The token is an iOS or web token, for which the project has no credentials.
    "THIRD_PARTY_AUTH_ERROR": SendOutcome.REJECTED,
    "QUOTA_EXCEEDED": SendOutcome.RETRY,
    "INTERNAL": SendOutcome.RETRY,
    "UNAVAILABLE": SendOutcome.RETRY,
    "UNSPECIFIED_ERROR": SendOutcome.RETRY,
}


class ErrorDetail(BaseModel):
    type: str = Field(default="", alias="@type")
    error_code: str | None = Field(default=None, alias="errorCode")


class ErrorStatus(BaseModel):
    details: list[ErrorDetail] = []


class ErrorBody(BaseModel):
    error: ErrorStatus


class FcmSender:
    def __init__(self, account: ServiceAccount, client: GatewayClient, clock: Clock) -> None:
        self._url = f"{client.base_url}/v1/projects/{account.project_id}/messages:send"
        self._client = client
        self._clock = clock
        self._token_provider = AccessTokenProvider(account, client, clock)

    async def send_push(self, token: str, message: PushMessage) -> SendResult:
        body = build_request_body(token, message, self._clock())
        response = await self._post_message(body)
        if is_access_token_refused(response):
            response = await self._post_message(body)
        return classify_response(response, self._clock())

    async def _post_message(self, body: dict[str, Any]) -> FullResponse:
        access_token = await self._token_provider.get_access_token()
        headers = {"authorization": f"Bearer {access_token}"}
        response = await self._client.post(self._url, headers, body)
        if is_access_token_refused(response):
            self._token_provider.discard_access_token(access_token)
        return response


def build_request_body(token: str, message: PushMessage, now: datetime) -> dict[str, Any]:
    time_to_live = min(max(message.expires_at - now, timedelta(0)), MAX_TIME_TO_LIVE)
    return {
        "message": {
            "token": token,
            "notification": {"title": message.title, "body": message.body},
            "data": {"announcementId": message.announcement_id},
            "android": {
                "priority": "HIGH",
                "ttl": f"{time_to_live.total_seconds():.0f}s",
                # A notification replaces a displayed one that has the same tag.
                "notification": {"channelId": ANDROID_CHANNEL_ID, "tag": message.announcement_id},
            },
        }
    }


def is_access_token_refused(response: FullResponse) -> bool:
    return response.status == HTTPStatus.UNAUTHORIZED and parse_error_code(response) is None


def parse_error_code(response: FullResponse) -> str | None:
    """Return the documented `errorCode`, if any. `error.status` is too coarse to classify by."""
    try:
        details = ErrorBody.model_validate_json(response.content).error.details
    except ValidationError:
        return None
    error_codes = (detail.error_code for detail in details if detail.type == FCM_ERROR_TYPE)
    return next((code for code in error_codes if code in OUTCOME_BY_ERROR_CODE), None)


def classify_response(response: FullResponse, now: datetime) -> SendResult:
    # FCM's success is JSON, unlike a proxy's error page with status 200.
    is_json = response.headers.get("content-type", "").startswith("application/json")
    if response.status == HTTPStatus.OK and is_json:
        return SendResult(SendOutcome.SENT)
    error_code = parse_error_code(response)
    is_over_quota = response.status == HTTPStatus.TOO_MANY_REQUESTS
    default_delay = DEFAULT_QUOTA_DELAY if is_over_quota else timedelta(0)
    return SendResult(
        outcome=OUTCOME_BY_ERROR_CODE[error_code] if error_code else SendOutcome.RETRY,
        reason=f"HTTP {response.status} {error_code or 'without a known errorCode'}",
        retry_after=parse_retry_after(response.headers.get("retry-after"), now) or default_delay,
    )
