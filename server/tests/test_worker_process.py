"""The complete worker, with all of its jobs, against servers on loopback ports."""

import asyncio
import os
import signal
import sys
from pathlib import Path

import httpx
import pytest
from fastapi import FastAPI

from app.config import Settings
from app.worker import open_worker
from dev.loopback import serve_on_loopback
from dev.push_gateway.app import create_gateway_app
from dev.push_gateway.credentials import write_service_account_file
from dev.settings import IsolatedSettings, get_upstream_urls
from dev.upstream.app import create_upstream_app
from tests.notifications.support import TOKEN, get_health_record, register_device
from tests.support.waiting import wait_until

SERVICE_KEY = "test-service-key"
TIMEOUT_SECONDS = 120


@pytest.fixture
async def fake_services(tmp_path, clock, database_proxy):
    """A client of one server that is both upstream and gateway, and settings that name it."""
    app = create_upstream_app(tmp_path / "posts.jsonl", clock)
    async with serve_on_loopback(app) as url, httpx.AsyncClient(base_url=url, timeout=60) as client:
        account_file = write_service_account_file(tmp_path, url)
        app.mount("/", create_gateway_app(account_file, clock))
        settings = IsolatedSettings(
            **get_upstream_urls(url),
            database_url=database_proxy.url,
            fcm_base_url=url,
            fcm_service_account_file=account_file,
            crawl_delay_seconds=0,
            gh_poll_seconds=1,
        )
        yield client, settings


async def test_pushes_a_post_published_while_the_database_was_down(
    fake_services, database_proxy, context, clock, caplog
):
    client, settings = fake_services
    await register_device(context)

    async def fetch_pushes():
        return (await client.get(f"/devices/{TOKEN}/pushes")).json()

    async with open_worker(settings, clock):
        await wait_until(lambda: get_health_record(context, "gh_commercial"), TIMEOUT_SECONDS)
        await database_proxy.stop_database()
        response = await client.post(
            "/dev/announcements", json={"supplyType": "commercial", "regionCode": "41110"}
        )
        await wait_until(lambda: "gh_commercial cannot reach the database" in caplog.text)

        database_proxy.start_database()
        pushes = await wait_until(fetch_pushes, TIMEOUT_SECONDS)

    assert [push["announcementId"] for push in pushes] == [response.json()["announcementId"]]


@pytest.fixture
async def worker_process(database_url, context, tmp_path):
    """`python -m app.worker` at DEBUG level, after a run against an upstream that returns 404."""
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    async with serve_on_loopback(FastAPI()) as url:
        environment |= get_upstream_urls(url) | {
            "DATABASE_URL": database_url,
            "DATA_GO_KR_SERVICE_KEY": SERVICE_KEY,
            "LOG_LEVEL": "debug",
            "PYTHONPATH": str(Path(__file__).parents[1]),
        }
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "app.worker"),
            cwd=tmp_path,
            env=environment,
            stderr=asyncio.subprocess.PIPE,
        )
        try:
            await wait_until(lambda: get_health_record(context, "lh"), TIMEOUT_SECONDS)
            yield process
        finally:
            if process.returncode is None:
                process.kill()
                await process.communicate()


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
async def test_exits_cleanly_on_a_signal(worker_process, stop_signal):
    worker_process.send_signal(stop_signal)
    _, log = await worker_process.communicate()

    assert worker_process.returncode == 0
    assert "Traceback" not in log.decode()


async def test_logs_failures_without_the_service_key(worker_process):
    worker_process.terminate()
    _, log = await worker_process.communicate()

    assert "Source lh failed" in log.decode()
    assert SERVICE_KEY not in log.decode()
