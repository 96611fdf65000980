"""The values that the fake gateways exchange with their HTTP servers and listeners."""

import json
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

from app.schemas import ApiModel

MAX_PAYLOAD_BYTES = 4096


@dataclass(frozen=True)
class GatewayRequest:
    """A POST request. Header names are in lower case."""

    path: str
    headers: Mapping[str, str]
    body: bytes


@dataclass(frozen=True)
class GatewayResponse:
    status: int
    body: bytes = b""
    headers: Mapping[str, str] = field(default_factory=dict)


class AcceptedPush(ApiModel):
    title: str
    body: str
    announcement_id: str


# Receives the device token and the push.
PushListener = Callable[[str, AcceptedPush], None]


def create_json_response(status: int, body: object) -> GatewayResponse:
    return GatewayResponse(status, json.dumps(body).encode(), {"content-type": "application/json"})
