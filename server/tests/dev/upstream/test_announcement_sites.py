"""The fake announcement sites, read by the real collector."""

import asyncio
from collections import Counter

import httpx
import pytest
from pydantic import SecretStr
from sqlmodel import select

from app.announcements.enums import AnnouncementStatus, RegionScope, SupplyType
from app.announcements.service import load_snapshot
from app.clock import to_korean_date
from app.collector.http_client import open_upstream_client
from app.collector.jobs import create_collector_jobs
from app.collector.pdf.extraction import extract_pdf_content
from app.health.models import HealthRecord
from app.regions.table import REGION_CODES
from dev.upstream.app import create_upstream_app
from tests.notifications.support import list_outbox_entries, register_device


class UpstreamDriver:
    def __init__(self, context, posts_file):
        self._context = context
        self._posts_file = posts_file
        self.restart_server()

    def restart_server(self):
        app = create_upstream_app(self._posts_file, self._context.clock)
        self.sites = app.state.sites
        self._transport = httpx.ASGITransport(app)
        self.client = httpx.AsyncClient(transport=self._transport, base_url="http://upstream.test")

    async def publish_post(self, **overrides):
        body = {"supplyType": "happy", "regionCode": "41110"} | overrides
        return await self.client.post("/dev/announcements", json=body)

    async def collect_announcements(self):
        context = self._context
        async with open_upstream_client(context.settings, self._transport) as client:
            await asyncio.gather(*(job.run() for job in create_collector_jobs(context, client)))
        async with context.create_session() as session:
            # A job records its error instead of raising it, which would only shorten the list.
            assert not list(filter(None, await session.exec(select(HealthRecord.last_error))))
            snapshot = await load_snapshot(session, to_korean_date(context.clock()))
        return {item.id: item for item in snapshot.items}


@pytest.fixture
def upstream(context, settings, tmp_path):
    settings.data_go_kr_service_key = SecretStr("test-service-key")
    return UpstreamDriver(context, tmp_path / "posts.jsonl")


async def test_samples_cover_every_type_region_and_status(upstream):
    items = (await upstream.collect_announcements()).values()

    local_items = [item for item in items if item.region_scope is RegionScope.LISTED]
    assert len(items) == 40
    assert {item.supply_type for item in items} == set(SupplyType)
    assert {item.status for item in items} == set(AnnouncementStatus)
    assert {code for item in local_items for code in item.regions} == set(REGION_CODES)


@pytest.mark.parametrize(
    "korean_time", ["2027-01-01 00:00:01", "2027-12-31 23:59:59", "2028-02-29 08:59:59"]
)
async def test_collects_the_window_of_each_sample_on_any_date(upstream, clock, korean_time):
    clock.set_korean_time(korean_time)
    upstream.restart_server()
    posts = upstream.sites.gh_posts + upstream.sites.lh_posts + upstream.sites.municipal_posts

    items = (await upstream.collect_announcements()).values()

    assert {item.source_id: (item.apply_start, item.apply_end) for item in items} == {
        str(post.id): (post.apply_start, post.apply_end) for post in posts
    }


async def test_each_source_url_opens_a_page_with_the_title(upstream):
    for item in (await upstream.collect_announcements()).values():
        assert item.title in (await upstream.client.get(item.source_url)).text


async def test_serves_a_pdf_of_the_stated_size_with_the_amounts(upstream):
    item = (await upstream.collect_announcements())["gh-9101"]

    pdf_bytes = (await upstream.client.get(item.pdf_url)).content

    assert len(pdf_bytes) == item.pdf_size_bytes
    assert extract_pdf_content(pdf_bytes).supply_units[0].deposit_krw == 25_000_000


async def test_collects_each_published_type_and_region(upstream):
    await upstream.collect_announcements()
    expected_by_id = {}
    for index, region_code in enumerate(REGION_CODES):
        supply_type = list(SupplyType)[index % len(SupplyType)]
        response = await upstream.publish_post(supplyType=supply_type, regionCode=region_code)
        expected_by_id[response.json()["announcementId"]] = (supply_type, [region_code])

    items = await upstream.collect_announcements()

    collected_by_id = {item.id: (item.supply_type, item.regions) for item in items.values()}
    assert {key: collected_by_id.get(key) for key in expected_by_id} == expected_by_id


async def test_pushes_equal_requests_made_before_the_first_collection(upstream, context):
    await register_device(context)
    await upstream.publish_post()
    await upstream.publish_post()

    await upstream.collect_announcements()
    await upstream.collect_announcements()

    assert len(await list_outbox_entries(context)) == 2


async def test_keeps_the_statuses_after_a_restart_weeks_later(upstream, clock):
    items_before = (await upstream.collect_announcements()).values()
    clock.advance_time(days=20)
    upstream.restart_server()

    items_after = (await upstream.collect_announcements()).values()

    assert Counter(item.status for item in items_after) == Counter(
        item.status for item in items_before
    )


async def test_pushes_only_published_posts_across_a_restart(upstream, context, clock):
    await register_device(context)
    published_ids = set()

    for _ in range(2):
        await upstream.collect_announcements()
        published_ids.add((await upstream.publish_post()).json()["announcementId"])
        await upstream.collect_announcements()
        clock.advance_time(days=3)
        upstream.restart_server()

    assert {entry.announcement_id for entry in await list_outbox_entries(context)} == published_ids
    assert len(published_ids) == 2


@pytest.mark.parametrize(
    "overrides",
    [
        {"regionCode": "11110"},
        {"supplyType": "villa"},
        {"applyStart": "2027-02-02", "applyEnd": "2027-02-01"},
    ],
)
async def test_rejects_an_invalid_post(upstream, overrides):
    assert (await upstream.publish_post(**overrides)).status_code == 422
