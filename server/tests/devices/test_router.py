import asyncio
import secrets

import httpx
import pytest

from app.announcements.enums import SupplyType
from app.main import create_app
from app.regions.table import REGION_CODES
from tests.notifications.support import HANAM, SUWON, TOKEN, build_registration, list_devices


def put_device(client, **overrides):
    return client.put("/devices", json=build_registration().model_dump(mode="json") | overrides)


async def test_stores_token_platform_language_and_prefs(api_client, context):
    response = await put_device(
        api_client,
        platform="ios",
        language="en",
        regions=[SUWON],
        supplyTypes=["happy"],
        quietHours=True,
    )

    [device] = await list_devices(context)
    assert (response.status_code, response.content) == (204, b"")
    assert device.model_dump(exclude={"id"}) == {
        "push_token": TOKEN,
        "platform": "ios",
        "language": "en",
        "enabled": True,
        "regions": [SUWON],
        "supply_types": ["happy"],
        "quiet_hours": True,
        "registered_at": context.clock(),
    }


async def test_second_request_updates_same_device(api_client, context):
    await put_device(api_client, regions=[SUWON])

    await put_device(api_client, regions=[HANAM])

    assert [device.regions for device in await list_devices(context)] == [[HANAM]]


async def test_concurrent_requests_create_one_device(api_client, context):
    responses = await asyncio.gather(*(put_device(api_client) for _ in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert len(await list_devices(context)) == 1


@pytest.mark.parametrize(
    ("regions", "expected"), [([SUWON, "all"], ["all"]), ([HANAM, SUWON, HANAM], [SUWON, HANAM])]
)
async def test_normalizes_selection(api_client, context, regions, expected):
    await put_device(api_client, regions=regions)

    assert [device.regions for device in await list_devices(context)] == [expected]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("regions", []),
        ("regions", ["11110"]),
        ("regions", ["41111"]),
        ("supplyTypes", []),
        ("supplyTypes", ["villa"]),
        ("platform", "web"),
        ("language", "ja"),
        ("quietHours", None),
        ("pushToken", ""),
        ("pushToken", ".."),
        ("pushToken", "a\x00b"),
        ("pushToken", "토큰"),
        pytest.param("pushToken", "a" * 2049, id="long token"),
        ("previousPushToken", "a\nb"),
    ],
)
async def test_invalid_value_gets_422_that_names_field(api_client, field_name, value):
    response = await put_device(api_client, **{field_name: value})

    assert response.status_code == 422
    assert {problem["loc"][1] for problem in response.json()["detail"]} == {field_name}


@pytest.mark.parametrize(
    "body",
    [
        f'{{"pushToken": "{TOKEN}"}}',
        f'{{"pushToken": "{TOKEN} x"}}',
        f'{{"pushToken": "{TOKEN}',
        f'["{TOKEN}"]',
    ],
)
async def test_422_does_not_echo_token(api_client, body):
    response = await api_client.put(
        "/devices", content=body, headers={"content-type": "application/json"}
    )

    assert response.status_code == 422
    assert TOKEN not in response.text


async def test_accepts_largest_valid_body(api_client):
    response = await put_device(
        api_client,
        pushToken=secrets.token_hex(1024),
        previousPushToken=secrets.token_hex(1024),
        regions=REGION_CODES,
        supplyTypes=list(SupplyType),
    )

    assert response.status_code == 204


async def test_oversized_body_gets_413(api_client):
    response = await put_device(api_client, regions=[SUWON] * 2000)

    assert response.status_code == 413


async def test_oversized_body_without_content_length_gets_413(api_client):
    async def generate_chunks():
        for _ in range(100):
            yield b" " * 1024

    response = await api_client.put("/devices", content=generate_chunks())

    assert response.status_code == 413


@pytest.fixture
async def rate_limited_app(settings, clock):
    app = create_app(settings.model_copy(update={"device_requests_per_minute": 1}), clock)
    async with app.router.lifespan_context(app):
        yield app


async def put_device_from(app, client_address):
    transport = httpx.ASGITransport(app, client=(client_address, 1))
    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        return await put_device(client)


async def test_request_over_rate_limit_gets_429_with_retry_after(rate_limited_app):
    await put_device_from(rate_limited_app, "127.0.0.1")

    response = await put_device_from(rate_limited_app, "127.0.0.1")

    assert (response.status_code, response.headers["retry-after"]) == (429, "60")


async def test_rate_limit_is_per_client_address(rate_limited_app):
    await put_device_from(rate_limited_app, "127.0.0.1")

    response = await put_device_from(rate_limited_app, "127.0.0.2")

    assert response.status_code == 204
