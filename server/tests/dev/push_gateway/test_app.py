import json

import httpx
import pytest
from pydantic import HttpUrl
from starlette.applications import Starlette
from websockets.asyncio.client import connect

from dev.loopback import serve_on_loopback
from dev.push_gateway.app import create_gateway_app
from dev.push_gateway.credentials import write_service_account_file
from tests.notifications.support import publish_announcement, register_device, run_push_jobs_once

EXPECTED_PUSH = {
    "title": "수원시 행복주택 새 공고",
    "body": "수원 광교 경기행복주택 예비입주자 모집공고 · 접수 1.25 ~ 1.27",
    "announcementId": "gh-1",
}


@pytest.fixture
async def settings(settings, tmp_path, clock):
    # The key file names the gateway's port, so the gateway is mounted once the port is known.
    server_app = Starlette()
    async with serve_on_loopback(server_app) as url:
        key_file = write_service_account_file(tmp_path, url)
        server_app.mount("/", create_gateway_app(key_file, clock))
        yield settings.model_copy(
            update={"fcm_base_url": HttpUrl(url), "fcm_service_account_file": key_file}
        )


async def test_forwards_accepted_push_to_websocket_of_its_token(context):
    await register_device(context, push_token="dev-token-1")
    await publish_announcement(context)
    url = f"{context.settings.fcm_base_url}devices/dev-token-1/pushes".replace("http", "ws", 1)

    async with connect(url) as websocket:
        await run_push_jobs_once(context)
        push = json.loads(await websocket.recv())

    assert push == EXPECTED_PUSH


@pytest.mark.parametrize(
    ("token", "expected"), [("dev-token-1", [EXPECTED_PUSH]), ("dev-token-2", [])]
)
async def test_lists_accepted_pushes_of_one_token(context, token, expected):
    await register_device(context, push_token="dev-token-1")
    await publish_announcement(context)
    await run_push_jobs_once(context)

    async with httpx.AsyncClient() as client:
        response = await client.get(f"{context.settings.fcm_base_url}devices/{token}/pushes")

    assert response.json() == expected
