"""Serves ASGI apps on loopback ports, for development, tests and benchmarks."""

import asyncio
import socket
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import NamedTuple, Self

import uvicorn
from starlette.types import ASGIApp

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_API_PORT = 8000


class DevPorts(NamedTuple):
    api: int
    upstream: int
    push_gateway: int

    @classmethod
    def from_api_port(cls, api_port: int) -> Self:
        return cls(api_port, api_port + 1, api_port + 2)


def build_loopback_url(port: int) -> str:
    return f"http://{LOOPBACK_HOST}:{port}"


def create_listener(port: int = 0) -> socket.socket:
    """Listen before the server starts, so that early connections wait in the socket's backlog."""
    listener = socket.create_server((LOOPBACK_HOST, port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def create_server(app: ASGIApp) -> uvicorn.Server:
    return uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1))


def serve_until_signal(listener: socket.socket, create_app: Callable[[], ASGIApp]) -> None:
    create_server(create_app()).run([listener])


@asynccontextmanager
async def serve_on_loopback(app: ASGIApp) -> AsyncIterator[str]:
    """Serve `app` on a free port in the running event loop, and yield its base URL."""
    server = create_server(app)
    with create_listener() as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            yield build_loopback_url(listener.getsockname()[1])
        finally:
            server.should_exit = True
            await server_task
