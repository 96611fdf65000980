import asyncio
import json
from unittest.mock import AsyncMock

import pytest
from websockets.asyncio.client import connect

from app.announcements.changes import ChangeFeed, open_change_feed, send_changes
from app.main import create_app
from app.scheduling import run_in_background
from dev.loopback import serve_on_loopback
from tests.support.announcements import insert_announcement
from tests.support.waiting import wait_until


@pytest.fixture
async def changed_event(database_proxy):
    """A subscription to a feed that has started to listen."""
    async with open_change_feed(database_proxy.url) as feed:
        with feed.open_subscription() as event:
            await wait_until(event.is_set)
            event.clear()
            yield event


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), timeout=30))


async def test_sends_a_message_after_a_commit(proxied_settings, database_proxy, context):
    # The database starts after the subscription, so that the message of LISTEN's start arrives.
    await database_proxy.stop_database()
    async with (
        serve_on_loopback(create_app(proxied_settings)) as base_url,
        connect(f"{base_url.replace('http', 'ws')}/announcements/changes", proxy=None) as websocket,
    ):
        database_proxy.start_database()
        await receive_message(websocket)

        await insert_announcement(context)

        assert await receive_message(websocket) == {"type": "changed"}


async def test_coalesces_a_burst_of_changes_into_one_message():
    feed, websocket = ChangeFeed(), AsyncMock()
    with feed.open_subscription() as event:
        async with run_in_background(send_changes(websocket, event)):
            for _ in range(20):
                feed.publish_change()
            await wait_until(lambda: not event.is_set())

    assert websocket.send_json.await_count == 1


async def test_reports_a_commit_that_happened_while_disconnected(
    changed_event, database_proxy, context
):
    await database_proxy.stop_database()
    await insert_announcement(context)

    database_proxy.start_database()

    assert await wait_until(changed_event.is_set)


async def test_listens_again_after_a_database_restart(changed_event, database_proxy, context):
    await database_proxy.stop_database()
    database_proxy.start_database()
    await wait_until(changed_event.is_set)
    changed_event.clear()

    await insert_announcement(context)

    assert await wait_until(changed_event.is_set)
