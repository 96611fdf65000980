"""The HTTP client of the push senders.

It uses pyqwest, because httpx deadlocks when an HTTP/2 server lowers its stream limit.
"""

import asyncio
from collections.abc import Mapping
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime
from pathlib import Path
from typing import Any

import pyqwest
from pydantic import HttpUrl
from pyqwest import HTTPVersion

from app.notifications.senders.interface import GatewayError

# FCM asks for a timeout of at least 10 seconds.
REQUEST_TIMEOUT_SECONDS = 15
MAX_CONNECTIONS = 4
# Apple treats frequent reconnection as a denial-of-service attack.
IDLE_TIMEOUT_SECONDS = 3600
# A longer Retry-After would consume a large part of a three-day application window.
MAX_RETRY_AFTER_SECONDS = 3600

TRANSPORT_ERRORS = (OSError, pyqwest.ReadError, pyqwest.WriteError, pyqwest.RemoteProtocolError)


class GatewayClient:
    """Multiplexes requests on a few persistent connections, and gives each one a deadline."""

    def __init__(
        self,
        base_url: HttpUrl,
        ca_file: Path | None,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> None:
        self.base_url = str(base_url).rstrip("/")
        # If the version is negotiated instead, each request of the first batch opens a connection.
        self._http_version = HTTPVersion.HTTP2 if base_url.scheme == "https" else HTTPVersion.HTTP1
        self._ca_certificates = ca_file.read_bytes() if ca_file else None
        self._timeout_seconds = timeout_seconds
        self._transport: pyqwest.HTTPTransport | None = None

    def _create_transport(self) -> pyqwest.HTTPTransport:
        return pyqwest.HTTPTransport(
            http_version=self._http_version,
            tls_ca_cert=self._ca_certificates,
            tls_include_system_certs=True,
            max_connections_per_address=MAX_CONNECTIONS,
            pool_max_idle_per_host=MAX_CONNECTIONS,
            pool_idle_timeout=IDLE_TIMEOUT_SECONDS,
            use_system_dns=True,
            follow_redirects=False,
            # Trace spans would include the URL.
            enable_otel=False,
        )

    async def post(
        self, url: str, headers: Mapping[str, str], content: bytes | Mapping[str, Any]
    ) -> pyqwest.FullResponse:
        """Send `content`, as JSON if it is a mapping. Raises `GatewayError` without a response."""
        transport = self._transport = self._transport or self._create_transport()
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await pyqwest.Client(transport).post(url, headers, content)
        except TimeoutError:
            # The pool would assign later requests to the same stalled connection.
            if transport is self._transport:
                self.discard_connections()
            raise GatewayError(f"No response within {self._timeout_seconds} seconds") from None
        except TRANSPORT_ERRORS as error:
            # The error's own message includes the URL.
            raise GatewayError(f"Request failed with {type(error).__name__}") from None

    def discard_connections(self) -> None:
        """Make later requests reconnect. The current connections close after their last request."""
        self._transport = None

    async def aclose(self) -> None:
        if self._transport is not None:
            await self._transport.aclose()


def parse_retry_after(header: str | None, now: datetime) -> timedelta | None:
    """Parse seconds or an HTTP date. Return None if `header` is absent or malformed."""
    if header is None:
        return None
    try:
        if header.isdigit():
            seconds = float(header)
        else:
            seconds = (parsedate_to_datetime(header) - now).total_seconds()
    except (TypeError, ValueError):
        return None
    return timedelta(seconds=min(max(seconds, 0), MAX_RETRY_AFTER_SECONDS))
