import asyncio
from datetime import date

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from app.announcements.cache import AnnouncementCache
from app.announcements.models import Announcement
from app.announcements.store import save_announcement
from tests.support.announcements import insert_announcement

CACHED_PATHS = ["/announcements", "/announcements?since=2027-01-01", "/announcements/gh-1"]


@pytest.fixture(autouse=True)
async def announcement_that_closes_today(context):
    await insert_announcement(
        context, id="gh-1", apply_start=date(2027, 1, 11), apply_end=date(2027, 1, 13)
    )


@pytest.mark.parametrize("path", CACHED_PATHS)
class TestCachedRoute:
    @pytest.mark.parametrize(("accepted", "expected"), [("br, gzip", "gzip"), ("identity", None)])
    async def test_compresses_only_if_accepted(self, api_client, path, accepted, expected):
        response = await api_client.get(path, headers={"Accept-Encoding": accepted})

        assert response.headers.get("Content-Encoding") == expected
        assert '"id":"gh-1"' in response.text

    async def test_returns_304_for_a_matching_etag(self, api_client, path):
        etag = (await api_client.get(path)).headers["ETag"]

        response = await api_client.get(path, headers={"If-None-Match": f'"other", {etag}'})

        assert (response.status_code, response.content) == (304, b"")

    async def test_returns_an_edit_directly_after_its_commit(
        self, api_client, session, clock, path
    ):
        etag = (await api_client.get(path)).headers["ETag"]
        announcement = await session.get(Announcement, "gh-1")
        announcement.title = "수정된 공고"
        await save_announcement(session, announcement, clock())
        await session.commit()

        response = await api_client.get(path, headers={"If-None-Match": etag})

        assert "수정된 공고" in response.text

    async def test_changes_the_status_at_midnight_in_korea(self, api_client, clock, path):
        clock.set_korean_time("2027-01-13 23:59:59")
        response_before = await api_client.get(path)
        clock.advance_time(seconds=1)

        response_after = await api_client.get(path)

        assert '"status":"open"' in response_before.text
        assert '"status":"closed"' in response_after.text


async def test_finds_an_announcement_that_was_missing_before_its_commit(context, api_client):
    await api_client.get("/announcements/gh-2")
    await insert_announcement(context, id="gh-2")

    response = await api_client.get("/announcements/gh-2")

    assert response.status_code == 200


async def test_runs_one_version_query_and_one_load_for_concurrent_misses(context):
    cache = AnnouncementCache(context)
    statements = []
    event.listen(
        context.engine.sync_engine,
        "before_cursor_execute",
        lambda statement, **_: statements.append(statement),
        named=True,
    )

    await asyncio.gather(*(cache.get_detail("gh-1") for _ in range(50)))

    assert len(statements) == 2


async def test_evicts_the_least_recently_used_entry(context):
    cache = AnnouncementCache(context, max_entry_count=2)
    detail_body = await cache.get_detail("gh-1")
    list_body = await cache.get_list(since=None)
    await cache.get_detail("gh-1")

    await cache.get_detail("gh-2")

    assert await cache.get_detail("gh-1") is detail_body
    assert await cache.get_list(since=None) is not list_body


async def test_does_not_cache_a_failed_load(context):
    def fail_row_query(statement, **_):
        if "announcements.title" in statement:
            raise OperationalError(statement, None, ConnectionResetError())

    cache = AnnouncementCache(context)
    event.listen(context.engine.sync_engine, "before_cursor_execute", fail_row_query, named=True)
    with pytest.raises(OperationalError):
        await cache.get_detail("gh-1")
    event.remove(context.engine.sync_engine, "before_cursor_execute", fail_row_query)

    assert await cache.get_detail("gh-1") is not None
