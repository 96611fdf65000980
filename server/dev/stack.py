"""Runs the real API and worker beside the fake upstream and the fake push gateway.

Each has its own process, so that parsing and PDF rendering do not delay API responses.
"""

import socket
from collections.abc import Callable
from contextlib import ExitStack
from functools import partial
from multiprocessing.connection import wait
from pathlib import Path
from tempfile import TemporaryDirectory

from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from app.config import Settings
from app.main import create_app
from app.worker import run_worker
from dev.loopback import DevPorts, build_loopback_url, create_listener, serve_until_signal
from dev.processes import start_processes
from dev.push_gateway.app import create_gateway_app
from dev.push_gateway.credentials import write_service_account_file
from dev.settings import create_dev_settings
from dev.upstream.app import create_upstream_app


def create_preview_api(settings: Settings) -> ASGIApp:
    """The browser preview has another origin. A phone needs no CORS."""
    return CORSMiddleware(
        create_app(settings), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )


def listen_on_port(port: int) -> socket.socket:
    try:
        return create_listener(port)
    except (OSError, OverflowError):
        raise SystemExit(
            f"Cannot listen on port {port}: stop the process that uses it, or pass another --port"
        ) from None


def run_stack(
    database_url: str, ports: DevPorts, published_posts_file: Path | None, is_live: bool
) -> None:
    """Block until a process exits. Without `published_posts_file`, posts last for this run."""
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        account_file = write_service_account_file(directory, build_loopback_url(ports.push_gateway))
        settings = create_dev_settings(database_url, ports, account_file, is_live)
        servers: list[tuple[str, int, Callable[[], ASGIApp]]] = [
            ("API", ports.api, partial(create_preview_api, settings)),
            ("Fake push gateway", ports.push_gateway, partial(create_gateway_app, account_file)),
        ]
        if not is_live:
            posts_file = published_posts_file or directory / "published_posts.jsonl"
            servers.append(
                ("Fake upstream", ports.upstream, partial(create_upstream_app, posts_file))
            )

        targets = {"Worker": partial(run_worker, settings)}
        for name, port, create_server_app in servers:
            listener = stack.enter_context(listen_on_port(port))
            targets[name] = partial(serve_until_signal, listener, create_server_app)
        processes = stack.enter_context(start_processes(targets))
        for name, port, _ in servers:
            print(f"{name}: {build_loopback_url(port)}", flush=True)

        exited_sentinels = wait([process.sentinel for process in processes])
        names = [process.name for process in processes if process.sentinel in exited_sentinels]
        raise SystemExit(f"{', '.join(names)} exited unexpectedly")
