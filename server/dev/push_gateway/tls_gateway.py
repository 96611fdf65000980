"""Serves the fake FCM and APNs over TLS and HTTP/2 on a loopback port, for tests and benchmarks."""

import asyncio
import socket
import ssl
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path

import trustme
from pydantic import HttpUrl

from app.clock import Clock
from app.config import Settings
from app.notifications.senders.credentials import load_service_account
from dev.loopback import LOOPBACK_HOST
from dev.push_gateway import credentials
from dev.push_gateway.apns import BUNDLE_ID, DEVICE_PATH_PREFIX, FakeApns
from dev.push_gateway.fcm import FakeFcm
from dev.push_gateway.http2_server import Http2ServerProtocol
from dev.push_gateway.messages import GatewayRequest, GatewayResponse, PushListener

FCM_STREAM_LIMIT = 100

# Runs before each request. It can delay the request, or return a response in place of the fake's.
Interceptor = Callable[[GatewayRequest], Awaitable[GatewayResponse | None]]


class TlsGateway:
    """Writes its credential files and its CA certificate to `directory`."""

    def __init__(self, directory: Path, port: int, clock: Clock, listener: PushListener) -> None:
        self.url = f"https://{LOOPBACK_HOST}:{port}"
        self.interceptors: list[Interceptor] = []
        self.connections: list[Http2ServerProtocol] = []
        self.initial_stream_limit = FCM_STREAM_LIMIT
        self.ca_file = directory / "ca.pem"
        self.service_account_file = credentials.write_service_account_file(directory, self.url)
        self.apns_key_file = credentials.write_apns_key_file(directory)
        self._fcm = FakeFcm(load_service_account(self.service_account_file), clock, listener)
        self._apns = FakeApns(self.apns_key_file.read_text(encoding="utf-8"), clock, listener)

    def configure_settings(self, settings: Settings) -> Settings:
        """Return a copy of `settings` that sends both platforms' pushes to this gateway."""
        overrides = {
            "upstream_ca_file": self.ca_file,
            "fcm_base_url": HttpUrl(self.url),
            "fcm_service_account_file": self.service_account_file,
            "apns_base_url": HttpUrl(self.url),
            "apns_key_file": self.apns_key_file,
            "apns_key_id": credentials.APNS_KEY_ID,
            "apns_team_id": credentials.APNS_TEAM_ID,
            "apns_topic": BUNDLE_ID,
        }
        return settings.model_copy(update=overrides)

    def accept_connection(self) -> Http2ServerProtocol:
        self.connections.append(
            Http2ServerProtocol(self._handle_request, self.initial_stream_limit)
        )
        return self.connections[-1]

    def set_stream_limit(self, limit: int) -> None:
        for connection in self.connections:
            if connection.is_open():
                connection.set_stream_limit(limit)

    def abort_connections(self) -> None:
        for connection in self.connections:
            connection.abort_connection()

    async def _handle_request(self, request: GatewayRequest) -> GatewayResponse:
        for intercept in self.interceptors:
            if response := await intercept(request):
                return response
        service = self._apns if request.path.startswith(DEVICE_PATH_PREFIX) else self._fcm
        return service.handle_request(request)


def create_tls_context(ca_file: Path) -> ssl.SSLContext:
    """Create a server context whose new certificate authority is written to `ca_file`."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_file)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    context.set_alpn_protocols(["h2"])
    return context


@asynccontextmanager
async def open_tls_gateway(
    directory: Path, clock: Clock, listener: PushListener
) -> AsyncIterator[TlsGateway]:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        gateway = TlsGateway(directory, server_socket.getsockname()[1], clock, listener)
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = await asyncio.get_running_loop().create_server(
            gateway.accept_connection, sock=server_socket, ssl=create_tls_context(gateway.ca_file)
        )
        async with server:
            try:
                yield gateway
            finally:
                gateway.abort_connections()
