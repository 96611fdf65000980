"""A fake of Google's OAuth endpoint and FCM HTTP v1, written from their documentation."""

import secrets
from typing import Literal
from urllib.parse import parse_qsl

import jwt
from pydantic import BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from app.clock import Clock
from app.notifications.senders.credentials import ServiceAccount
from dev.push_gateway.credentials import derive_public_key
from dev.push_gateway.messages import (
    MAX_PAYLOAD_BYTES,
    AcceptedPush,
    GatewayRequest,
    GatewayResponse,
    PushListener,
    create_json_response,
)

TOKEN_LIFETIME_SECONDS = 3600


class ProtobufJson(BaseModel):
    """Google's APIs accept both spellings of a field and refuse unknown fields."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class Notification(ProtobufJson):
    title: str
    body: str


class AndroidNotification(ProtobufJson):
    channel_id: str
    tag: str


class AndroidConfig(ProtobufJson):
    priority: Literal["HIGH", "high", "NORMAL", "normal"]
    ttl: str = Field(pattern=r"^\d+s$")
    notification: AndroidNotification


class Message(ProtobufJson):
    token: str
    notification: Notification
    data: dict[str, str]
    android: AndroidConfig


class SendRequest(ProtobufJson):
    message: Message


def create_fcm_error(status: int, error_code: str | None = None) -> GatewayResponse:
    error: dict[str, object] = {"code": status, "message": "The request failed."}
    if error_code:
        error_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        error["details"] = [{"@type": error_type, "errorCode": error_code}]
    return create_json_response(status, {"error": error})


class FakeFcm:
    def __init__(self, account: ServiceAccount, clock: Clock, listener: PushListener) -> None:
        self._account = account
        self._public_key = derive_public_key(account.private_key, "RS256")
        self._clock = clock
        self._listener = listener
        self._expiry_by_authorization: dict[str, float] = {}

    def handle_request(self, request: GatewayRequest) -> GatewayResponse:
        if request.path == "/token":
            return self._issue_access_token(dict(parse_qsl(request.body.decode())))
        if request.path == f"/v1/projects/{self._account.project_id}/messages:send":
            return self._accept_message(request)
        return create_fcm_error(404)

    def _issue_access_token(self, form: dict[str, str]) -> GatewayResponse:
        if form.get("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return create_json_response(400, {"error": "unsupported_grant_type"})
        if not self._is_valid_assertion(form.get("assertion", "")):
            return create_json_response(400, {"error": "invalid_grant"})
        access_token = secrets.token_urlsafe()
        expiry = self._clock().timestamp() + TOKEN_LIFETIME_SECONDS
        self._expiry_by_authorization[f"Bearer {access_token}"] = expiry
        return create_json_response(
            200, {"access_token": access_token, "expires_in": TOKEN_LIFETIME_SECONDS}
        )

    def _is_valid_assertion(self, assertion: str) -> bool:
        try:
            claims = jwt.decode(
                assertion,
                self._public_key,
                audience="https://oauth2.googleapis.com/token",
                issuer=self._account.client_email,
                # PyJWT would compare the times with the system clock instead of the injected one.
                options={
                    "require": ["iat", "exp", "scope"],
                    "verify_iat": False,
                    "verify_exp": False,
                },
            )
        except jwt.InvalidTokenError:
            return False
        return bool(
            "https://www.googleapis.com/auth/firebase.messaging" in claims["scope"].split()
            and claims["iat"] <= self._clock().timestamp() < claims["exp"]
            and claims["exp"] - claims["iat"] <= TOKEN_LIFETIME_SECONDS
        )

    def _accept_message(self, request: GatewayRequest) -> GatewayResponse:
        expiry = self._expiry_by_authorization.get(request.headers.get("authorization", ""), 0)
        if self._clock().timestamp() >= expiry:
            return create_fcm_error(401)
        try:
            message = SendRequest.model_validate_json(request.body).message
        except ValidationError:
            return create_fcm_error(400, "INVALID_ARGUMENT")
        if len(request.body) - len(message.token) > MAX_PAYLOAD_BYTES:
            return create_fcm_error(400, "INVALID_ARGUMENT")
        push = AcceptedPush(
            title=message.notification.title,
            body=message.notification.body,
            announcement_id=message.data["announcementId"],
        )
        self._listener(message.token, push)
        name = f"projects/{self._account.project_id}/messages/{secrets.token_hex(8)}"
        return create_json_response(200, {"name": name})
