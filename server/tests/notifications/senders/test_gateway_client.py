import asyncio
from contextlib import aclosing
from datetime import timedelta

import pytest
from pydantic import HttpUrl

from app.notifications.senders.gateway_client import GatewayClient, parse_retry_after
from app.notifications.senders.interface import GatewayError
from dev.push_gateway.messages import GatewayResponse
from tests.notifications.support import TOKEN
from tests.support.clock import DEFAULT_TIME
from tests.support.waiting import wait_until


@pytest.fixture(autouse=True)
def accept_all_requests(spy):
    spy.send_response = GatewayResponse(200)


@pytest.fixture
async def short_timeout_client(gateway):
    client = GatewayClient(HttpUrl(gateway.url), gateway.ca_file, timeout_seconds=1)
    async with aclosing(client):
        yield client


async def post_request(client):
    response = await client.post(f"{client.base_url}/3/device/{TOKEN}", {}, b"{}")
    return response.status


def start_requests(client, request_count):
    return asyncio.gather(*(post_request(client) for _ in range(request_count)))


async def test_completes_requests_when_server_lowers_stream_limit(gateway_client, gateway, spy):
    spy.is_responding.clear()
    requests_in_flight = start_requests(gateway_client, 20)
    await wait_until(lambda: len(spy.send_requests) == 20)

    gateway.set_stream_limit(1)
    spy.is_responding.set()
    statuses = await requests_in_flight + await start_requests(gateway_client, 20)

    assert statuses == [200] * 40


async def test_completes_requests_when_new_connection_allows_one_stream(gateway_client, gateway):
    async def raise_stream_limit(request):
        gateway.set_stream_limit(100)

    gateway.initial_stream_limit = 1
    gateway.interceptors.insert(0, raise_stream_limit)

    assert await start_requests(gateway_client, 100) == [200] * 100


async def test_ends_unanswered_request_at_deadline(short_timeout_client, spy):
    spy.is_responding.clear()

    with pytest.raises(GatewayError, match="No response within 1 seconds"):
        await post_request(short_timeout_client)


async def test_closes_connection_after_timeout(short_timeout_client, gateway, spy):
    spy.is_responding.clear()

    with pytest.raises(GatewayError):
        await post_request(short_timeout_client)

    assert await wait_until(lambda: not any(item.is_open() for item in gateway.connections))


async def test_discarding_connections_completes_request_in_flight(gateway_client, spy):
    spy.is_responding.clear()
    requests = start_requests(gateway_client, 1)
    await wait_until(lambda: spy.send_requests)

    gateway_client.discard_connections()
    spy.is_responding.set()

    assert await requests == [200]


async def test_connection_error_does_not_reveal_url(gateway_client, gateway, spy):
    spy.is_responding.clear()
    requests = start_requests(gateway_client, 1)
    await wait_until(lambda: spy.send_requests)

    gateway.abort_connections()

    with pytest.raises(GatewayError, match=r"^Request failed with \w+$"):
        await requests


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("120", timedelta(minutes=2)),
        ("Wed, 13 Jan 2027 03:05:00 GMT", timedelta(minutes=5)),
        ("Tue, 12 Jan 2027 03:05:00 GMT", timedelta(0)),
        ("9" * 500, timedelta(hours=1)),
        ("-5", None),
        ("soon", None),
        (None, None),
    ],
    ids=["seconds", "date", "past date", "huge", "negative", "malformed", "absent"],
)
def test_parses_retry_after(header, expected):
    assert parse_retry_after(header, DEFAULT_TIME) == expected
