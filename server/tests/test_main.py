import pytest

from tests.support.announcements import insert_announcement
from tests.support.api import open_api_client


@pytest.fixture
async def proxied_client(proxied_settings, clock):
    async with open_api_client(proxied_settings, clock) as client:
        (await client.get("/announcements")).raise_for_status()
        yield client


@pytest.mark.parametrize("path", ["/announcements", "/announcements/gh-1", "/news"])
async def test_returns_503_while_the_database_is_down(proxied_client, database_proxy, path):
    await database_proxy.stop_database()

    response = await proxied_client.get(path)

    assert response.status_code == 503


async def test_answers_the_first_request_after_a_database_restart(
    proxied_client, database_proxy, context
):
    await database_proxy.stop_database()
    await insert_announcement(context, id="gh-1")
    database_proxy.start_database()

    response = await proxied_client.get("/announcements")

    assert [item["id"] for item in response.json()["items"]] == ["gh-1"]


async def test_compresses_routes_that_are_not_precomputed(api_client):
    assert (await api_client.get("/guide")).headers["Content-Encoding"] == "gzip"


async def test_allows_no_other_origin(api_client):
    response = await api_client.get("/ads", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("body", [b'{"enabled": NaN}', rb'{"pushToken": "\ud800"}'])
async def test_returns_422_for_input_that_json_cannot_encode(api_client, body):
    headers = {"Content-Type": "application/json"}

    response = await api_client.put("/devices", content=body, headers=headers)

    assert response.status_code == 422
