"""The response cache of the announcement routes.

Every request reads the latest `updated_at`, which is part of each cache key, as is the date. A
response is therefore never older than a commit that preceded its request. Invalidation by NOTIFY
could not guarantee that: a notification arrives after its commit, or not at all.
"""

import asyncio
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from datetime import date, datetime
from typing import TypeVarTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.precomputed_body import PrecomputedBody
from app.announcements.service import load_changes, load_detail, load_snapshot
from app.announcements.store import get_latest_update_time
from app.clock import to_korean_date
from app.context import ServerContext
from app.schemas import ApiModel

# The largest body, a list of 200 announcements, is about 20 kB.
MAX_ENTRY_COUNT = 1000

ArgumentsT = TypeVarTuple("ArgumentsT")


@dataclass(frozen=True)
class DataVersion:
    latest_update_time: datetime | None
    today: date


class VersionReader:
    """Runs one query at a time, shared by all callers that arrived before it started."""

    def __init__(self, context: ServerContext) -> None:
        self._context = context
        self._query_lock = asyncio.Lock()
        self._next_query: asyncio.Task[DataVersion] | None = None

    async def read_version(self) -> DataVersion:
        if self._next_query is None:
            self._next_query = asyncio.create_task(self._query_version())
        return await asyncio.shield(self._next_query)

    async def _query_version(self) -> DataVersion:
        async with self._query_lock, self._context.create_session() as session:
            self._next_query = None
            today = to_korean_date(self._context.clock())
            return DataVersion(await get_latest_update_time(session), today)


class AnnouncementCache:
    """An LRU cache. It holds tasks, so that concurrent misses of one key share one load."""

    def __init__(self, context: ServerContext, max_entry_count: int = MAX_ENTRY_COUNT) -> None:
        self._context = context
        self._max_entry_count = max_entry_count
        self._version_reader = VersionReader(context)
        self._entries: OrderedDict[Hashable, asyncio.Task[PrecomputedBody | None]] = OrderedDict()

    async def get_list(self, since: datetime | None) -> PrecomputedBody:
        version = await self._version_reader.read_version()
        body = None
        # A later `since` comes from another database, for example before a restore from backup.
        if since and version.latest_update_time and since <= version.latest_update_time:
            body = await self._get_body(version, load_changes, since)
        body = body or await self._get_body(version, load_snapshot)
        assert body is not None, "load_snapshot always returns a list"
        return body

    async def get_detail(self, announcement_id: str) -> PrecomputedBody | None:
        version = await self._version_reader.read_version()
        return await self._get_body(version, load_detail, announcement_id)

    async def _get_body(
        self,
        version: DataVersion,
        load_model: Callable[[AsyncSession, date, *ArgumentsT], Awaitable[ApiModel | None]],
        *arguments: *ArgumentsT,
    ) -> PrecomputedBody | None:
        key = (version, load_model, arguments)

        async def load_body() -> PrecomputedBody | None:
            try:
                async with self._context.create_session() as session:
                    model = await load_model(session, version.today, *arguments)
            except Exception:
                self._entries.pop(key, None)
                raise
            return None if model is None else PrecomputedBody(model)

        task = self._entries.pop(key, None) or asyncio.create_task(load_body())
        self._entries[key] = task
        if len(self._entries) > self._max_entry_count:
            self._entries.popitem(last=False)
        # The cancellation of one request must not cancel the load for the others.
        return await asyncio.shield(task)
