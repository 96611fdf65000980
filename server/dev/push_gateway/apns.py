"""A fake of APNs, written from Apple's documentation."""

import json
from functools import lru_cache
from urllib.parse import unquote

import jwt

from app.clock import Clock
from dev.push_gateway.credentials import APNS_KEY_ID, APNS_TEAM_ID, derive_public_key
from dev.push_gateway.messages import (
    MAX_PAYLOAD_BYTES,
    AcceptedPush,
    GatewayRequest,
    GatewayResponse,
    PushListener,
    create_json_response,
)

DEVICE_PATH_PREFIX = "/3/device/"
BUNDLE_ID = "kr.jipkkachi.app"
PROVIDER_TOKEN_LIFETIME_SECONDS = 3600
MAX_COLLAPSE_ID_BYTES = 64


def create_apns_error(status: int, reason: str, **fields: object) -> GatewayResponse:
    return create_json_response(status, {"reason": reason, **fields})


@lru_cache
def verify_provider_token(provider_token: str, public_key: jwt.Key) -> int | None:
    """Return the token's `iat` claim, or None if the token is invalid."""
    try:
        token = jwt.decode_complete(
            provider_token,
            public_key,
            issuer=APNS_TEAM_ID,
            options={"require": ["iat"], "verify_iat": False},
        )
    except jwt.InvalidTokenError:
        return None
    return int(token["payload"]["iat"]) if token["header"].get("kid") == APNS_KEY_ID else None


class FakeApns:
    def __init__(self, private_key_pem: str, clock: Clock, listener: PushListener) -> None:
        self._public_key = derive_public_key(private_key_pem, "ES256")
        self._clock = clock
        self._listener = listener

    def handle_request(self, request: GatewayRequest) -> GatewayResponse:
        if error := self._find_authorization_error(request) or find_request_error(request):
            return error
        payload = json.loads(request.body)
        push = AcceptedPush(**payload["aps"]["alert"], announcement_id=payload["announcementId"])
        self._listener(unquote(request.path.removeprefix(DEVICE_PATH_PREFIX)), push)
        return GatewayResponse(200)

    def _find_authorization_error(self, request: GatewayRequest) -> GatewayResponse | None:
        scheme, _, provider_token = request.headers.get("authorization", "").partition(" ")
        if scheme != "bearer":
            return create_apns_error(403, "MissingProviderToken")
        issued_at = verify_provider_token(provider_token, self._public_key)
        if issued_at is None:
            return create_apns_error(403, "InvalidProviderToken")
        if self._clock().timestamp() - issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
            return create_apns_error(403, "ExpiredProviderToken")
        return None


def find_request_error(request: GatewayRequest) -> GatewayResponse | None:
    headers = request.headers
    if headers.get("apns-topic") != BUNDLE_ID:
        return create_apns_error(400, "DeviceTokenNotForTopic")
    if headers.get("apns-push-type") != "alert":
        return create_apns_error(400, "InvalidPushType")
    if not headers.get("apns-expiration", "0").isdigit():
        return create_apns_error(400, "BadExpirationDate")
    if len(headers.get("apns-collapse-id", "").encode()) > MAX_COLLAPSE_ID_BYTES:
        return create_apns_error(400, "BadCollapseId")
    if len(request.body) > MAX_PAYLOAD_BYTES:
        return create_apns_error(413, "PayloadTooLarge")
    return None
