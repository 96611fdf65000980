"""Forwards PostgreSQL's change notifications to WebSocket subscribers."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

import psycopg
from fastapi import WebSocket, WebSocketDisconnect
from psycopg import sql
from pydantic import PostgresDsn

from app.announcements.store import CHANGE_CHANNEL
from app.database import open_direct_connection
from app.scheduling import run_in_background

RECONNECT_DELAY_SECONDS = 1
# A collector run commits many times, and each message makes every client request the list.
MIN_MESSAGE_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class ChangeFeed:
    def __init__(self) -> None:
        self._subscriber_events: set[asyncio.Event] = set()

    @contextmanager
    def open_subscription(self) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change."""
        changed_event = asyncio.Event()
        self._subscriber_events.add(changed_event)
        try:
            yield changed_event
        finally:
            self._subscriber_events.remove(changed_event)

    def publish_change(self) -> None:
        for changed_event in self._subscriber_events:
            changed_event.set()


@asynccontextmanager
async def open_change_feed(database_url: PostgresDsn) -> AsyncIterator[ChangeFeed]:
    feed = ChangeFeed()
    async with run_in_background(listen_for_changes(database_url, feed)):
        yield feed


async def listen_for_changes(database_url: PostgresDsn, feed: ChangeFeed) -> None:
    is_outage_logged = False
    while True:
        try:
            async with await open_direct_connection(database_url) as connection:
                await connection.execute(
                    sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL))
                )
                is_outage_logged = False
                # Notifications sent before this LISTEN are lost, so assume that there was one.
                feed.publish_change()
                async for _ in connection.notifies():
                    feed.publish_change()
        except psycopg.Error as error:
            if not is_outage_logged:
                logger.warning("The LISTEN connection failed; reconnecting: %s", error)
            is_outage_logged = True
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def send_changes(websocket: WebSocket, changed_event: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        while await changed_event.wait():
            changed_event.clear()
            await websocket.send_json({"type": "changed"})
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
