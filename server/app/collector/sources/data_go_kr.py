"""Requests and replies of the data.go.kr gateway, which serves the LH and 마이홈 APIs."""

import json
import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

from pydantic import SecretStr

from app.collector.http_client import ParseError, UpstreamClient, UpstreamError
from app.text import clean_lines

# The gateway's error envelope has the same field names in JSON and in XML.
REASON_CODE_PATTERN = re.compile(rb"returnReasonCode\W{1,20}(\d{1,3})")
# The gateway's own message is not reported, because it could repeat the service key.
REASON_BY_CODE = {
    5: "the service timed out",
    10: "a request parameter is invalid",
    11: "a request parameter is missing",
    12: "the service does not exist",
    20: "DATA_GO_KR_SERVICE_KEY is missing or not approved for this service",
    22: "the daily quota is exhausted",
    23: "the per-second rate limit is exceeded",
    29: "the server's IP address is blocked",
    30: "DATA_GO_KR_SERVICE_KEY is not registered",
    31: "DATA_GO_KR_SERVICE_KEY has expired",
    32: "the server's IP address is not registered",
}

# One row of a reply. A missing field reads as an empty string.
Record = defaultdict[str, str]


@dataclass(frozen=True)
class Gateway:
    client: UpstreamClient
    base_url: str
    service_key: SecretStr

    async def fetch_reply(self, path: str, params: Mapping[str, str | int]) -> bytes:
        response = await self.client.fetch_api(
            f"{self.base_url}{path}", {"serviceKey": self.service_key.get_secret_value(), **params}
        )
        if response.status_code != HTTPStatus.OK:
            check_gateway_error(response.body)
            raise UpstreamError(f"{path} returned HTTP {response.status_code}")
        return response.body


def check_gateway_error(body: bytes) -> None:
    if match := REASON_CODE_PATTERN.search(body):
        code = int(match[1])
        reason = REASON_BY_CODE.get(code, "unknown reason")
        raise UpstreamError(f"data.go.kr returned returnReasonCode={code}: {reason}")


def load_reply(body: bytes) -> object:
    check_gateway_error(body)
    try:
        return json.loads(body, strict=False)
    except (ValueError, RecursionError) as error:
        raise ParseError(f"the reply is not valid JSON: {error}") from None


def read_records(value: object) -> list[Record]:
    """Accept an array of objects, a single object, or an empty value."""
    items = value if isinstance(value, list) else [value] if value else []
    return [read_record(item) for item in items]


def read_record(item: object) -> Record:
    if not isinstance(item, dict):
        raise ParseError("the reply has a row that is not an object")
    fields = {name: clean_lines(str(value)) for name, value in item.items() if value is not None}
    return defaultdict(str, fields)
