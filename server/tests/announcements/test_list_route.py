import asyncio
from datetime import date

import pytest
from sqlalchemy import text

from app.announcements.content import AnnouncementContent, SupplyUnit
from app.announcements.enums import SourceStatus
from app.announcements.models import Announcement
from app.announcements.store import save_announcement
from tests.support.announcements import (
    build_announcement,
    insert_announcement,
    insert_announcements,
)
from tests.support.clock import parse_korean_time
from tests.support.waiting import wait_until

CLOSED = {"apply_start": date(2027, 1, 1), "apply_end": date(2027, 1, 3)}


async def fetch_list(api_client, since=None):
    response = await api_client.get("/announcements", params={"since": since} if since else {})
    return response.raise_for_status().json()


def get_ids(body):
    return {item["id"] for item in body["items"]}


async def count_waiting_writers(context):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event = 'advisory'"
    )
    async with context.engine.connect() as connection:
        return await connection.scalar(query)


async def test_returns_an_empty_snapshot_before_the_first_collection(api_client):
    assert await fetch_list(api_client) == {"items": [], "nextSince": None, "isSnapshot": True}


async def test_lists_the_lowest_amounts_of_the_pdf(context, api_client):
    units = [SupplyUnit(deposit_krw=amount) for amount in (40_000_000, 25_000_000)]
    await insert_announcement(context, pdf_content=AnnouncementContent(supply_units=units))

    [item] = (await fetch_list(api_client))["items"]

    assert [price["depositKrw"] for price in item["lowestPrices"]] == [25_000_000]


async def test_fills_the_snapshot_to_200_with_the_newest_closed_items(context, api_client):
    await insert_announcement(context, id="lh-1", posted_at=parse_korean_time("2026-06-01"))
    await insert_announcements(context, 201, **CLOSED)

    body = await fetch_list(api_client)

    assert get_ids(body) == {"lh-1"} | {f"gh-{number}" for number in range(3, 202)}


async def test_keeps_every_active_item_beyond_200(context, api_client):
    await insert_announcements(context, 202, apply_end=None)
    await insert_announcement(context, id="lh-1", **CLOSED)

    body = await fetch_list(api_client)

    assert get_ids(body) == {f"gh-{number}" for number in range(1, 203)}


async def test_returns_only_the_changes_after_since(context, api_client):
    await insert_announcement(context, id="gh-1")
    since = (await fetch_list(api_client))["nextSince"]
    await insert_announcement(context, id="gh-2")

    body = await fetch_list(api_client, since)

    assert (get_ids(body), body["isSnapshot"]) == ({"gh-2"}, False)


async def test_repeats_since_when_nothing_changed(context, api_client):
    await insert_announcement(context)
    since = (await fetch_list(api_client))["nextSince"]

    body = await fetch_list(api_client, since)

    assert body == {"items": [], "nextSince": "2027-01-13T03:00:00Z", "isSnapshot": False}


async def test_returns_a_cancellation_as_a_change(context, session, api_client):
    await insert_announcement(context, id="gh-1")
    since = (await fetch_list(api_client))["nextSince"]
    announcement = await session.get(Announcement, "gh-1")
    announcement.source_status = SourceStatus.CANCELLED
    await save_announcement(session, announcement, context.clock())
    await session.commit()

    body = await fetch_list(api_client, since)

    assert [item["sourceStatus"] for item in body["items"]] == ["cancelled"]


async def test_loses_no_change_when_an_earlier_write_commits_late(
    context, session, clock, api_client
):
    await insert_announcement(context, id="gh-1")
    await save_announcement(session, build_announcement(id="gh-2"), clock())
    clock.advance_time(minutes=1)
    later_write = asyncio.create_task(insert_announcement(context, id="gh-3"))
    await wait_until(lambda: count_waiting_writers(context))
    since = (await fetch_list(api_client))["nextSince"]

    await session.commit()
    await later_write

    assert get_ids(await fetch_list(api_client, since)) == {"gh-2", "gh-3"}


async def test_returns_a_snapshot_when_since_is_after_the_latest_change(context, api_client):
    await insert_announcement(context, id="gh-1")

    body = await fetch_list(api_client, "2030-01-01T00:00:00Z")

    assert (get_ids(body), body["isSnapshot"]) == ({"gh-1"}, True)


async def test_returns_a_snapshot_for_more_than_200_changes(context, api_client):
    await insert_announcements(context, 201, **CLOSED)

    body = await fetch_list(api_client, "2020-01-01T00:00:00Z")

    assert (len(body["items"]), body["isSnapshot"]) == (200, True)


async def test_accepts_an_offset_that_is_not_percent_encoded(context, api_client):
    await insert_announcement(context)

    response = await api_client.get("/announcements?since=2027-01-13T12:00:00+09:00")

    assert response.json()["items"] == []


@pytest.mark.parametrize("since", ["yesterday", "2027-13-01", "\x00", "0001-01-01T00:00:00+09:00"])
async def test_names_since_when_it_is_invalid(api_client, since):
    response = await api_client.get("/announcements", params={"since": since})

    assert (response.status_code, response.json()["detail"][0]["loc"]) == (422, ["query", "since"])
