import asyncio
from urllib.parse import quote

import httpx
import pytest

from app.collector.http_client import DEFAULT_MAX_BYTES
from app.database import try_advisory_lock
from app.health.schemas import ComponentState
from tests.collector.support.api_replies import build_lh_row, build_myhome_row
from tests.collector.support.gh_pages import GhPost, render_document
from tests.collector.support.harness import SERVICE_KEY, open_collector
from tests.collector.support.sites import (
    GH_DETAIL,
    GH_LIST,
    LH_DETAIL,
    LH_LIST,
    LH_SUPPLY,
    MYHOME_LIST,
)
from tests.notifications.support import TOKEN
from tests.support.waiting import wait_until

ENDPOINTS = [
    ("gh_rental", GH_LIST),
    ("gh_rental", GH_DETAIL),
    ("lh", LH_LIST),
    ("lh", LH_DETAIL),
    ("lh", LH_SUPPLY),
    ("myhome_rental", MYHOME_LIST),
]


async def stall_body(body):
    yield body[:10]
    await asyncio.Event().wait()


BODY_FAULTS = {
    "hang": stall_body,
    "truncation": lambda body: body[: len(body) * 3 // 4],
    "huge body": lambda body: body + b" " * DEFAULT_MAX_BYTES,
    "error page": lambda _: render_document("서비스 점검 중입니다"),
    "empty body": lambda _: b"",
}


@pytest.fixture
def slow_details(sites, clock):
    """Two posts whose details each take longer than a run. The newer has the lower number."""

    def delay_body(body):
        clock.advance_time(minutes=2)
        return body

    sites.gh_posts = [GhPost(1), GhPost(2, posted_date="2027-01-02")]
    sites.body_faults[GH_DETAIL] = delay_body


async def run_with_fault(context, sites, source_name, url_fragment, fault_name):
    sites.gh_posts = [GhPost()]
    sites.lh_rows = [build_lh_row()]
    sites.myhome_rows = [build_myhome_row()]
    sites.body_faults[url_fragment] = BODY_FAULTS[fault_name]
    async with open_collector(context, sites, deadline_seconds=0.05) as collector:
        await collector.run_jobs(source_name)
    sites.body_faults.clear()


@pytest.mark.parametrize("fault_name", BODY_FAULTS)
@pytest.mark.parametrize(("source_name", "url_fragment"), ENDPOINTS)
async def test_records_fault_and_recovers_on_next_run(
    collector, context, sites, source_name, url_fragment, fault_name
):
    await run_with_fault(context, sites, source_name, url_fragment, fault_name)
    health_during_fault = await collector.get_health(source_name)

    await collector.run_jobs(source_name)

    assert health_during_fault.state is ComponentState.FAILING
    assert (await collector.get_health(source_name)).state is ComponentState.OK
    assert len(await collector.list_pushed_ids(TOKEN)) == 1


async def test_invalid_list_row_is_reported_and_does_not_stop_the_others(collector, sites):
    sites.gh_posts = [GhPost(2, posted_date="어제"), GhPost(1)]

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(TOKEN) == ["gh-1"]
    assert "게시일='어제'" in (await collector.get_health("gh_rental")).last_error


async def test_failed_detail_does_not_stop_the_others(collector, sites):
    sites.gh_posts = [GhPost(2), GhPost(1)]
    sites.fail_requests("pbancNo=2")

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(TOKEN) == ["gh-1"]


async def test_slow_backlog_yields_to_the_new_post_and_the_next_scan(collector, slow_details):
    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == ["gh-1"]


async def test_slow_first_import_starts_with_the_newest_post(new_collector, slow_details):
    await new_collector.run_jobs("gh_rental")

    assert await new_collector.list_announcement_ids() == ["gh-1"]


async def test_stores_text_that_has_a_nul_character(collector, sites):
    sites.lh_rows = [build_lh_row(PAN_NM="입주자\0 모집")]
    sites.lh_detail["dsEtcList"] = [{"ETC_CTS": "무주택\0자"}]

    await collector.run_jobs("lh")

    announcement = await collector.get_announcement("lh-0100")
    assert announcement.title == "입주자 모집"
    assert announcement.source_content.eligibility_items[0].text == "무주택자"


async def test_skips_source_that_another_replica_is_collecting(collector, context, sites):
    async with try_advisory_lock(context.engine, "collector:gh_rental"):
        await collector.run_jobs("gh_rental")

    assert sites.requested_urls == []


async def test_hanging_source_does_not_delay_another(collector, sites):
    sites.gh_posts = [GhPost()]
    lh_response = asyncio.Future()
    sites.overrides[LH_LIST] = lambda: lh_response
    lh_task = asyncio.create_task(collector.run_jobs("lh"))
    await wait_until(lambda: sites.count_requests(LH_LIST))

    await collector.run_jobs("gh_rental")
    pushed_ids = await collector.list_pushed_ids(TOKEN)
    lh_response.set_result(httpx.Response(500))
    await lh_task

    assert pushed_ids == ["gh-1"]


async def test_runs_only_gh_without_a_service_key(context, sites):
    async with open_collector(context, sites, service_key=None) as collector:
        await collector.run_jobs(*collector.jobs_by_name)

    assert {name: (await collector.get_health(name)).state for name in collector.jobs_by_name} == {
        "gh_rental": "ok",
        "gh_purchased": "ok",
        "gh_commercial": "ok",
        "lh": "not_configured",
        "myhome_rental": "not_configured",
        "myhome_sale": "not_configured",
    }


async def test_encodes_service_key_once(collector, sites):
    await collector.run_jobs("lh")

    assert f"serviceKey={quote(SERVICE_KEY, safe='')}&" in sites.requested_urls[0]


@pytest.mark.parametrize("status_code", [200, 429])
async def test_reports_gateway_error_without_its_message(collector, sites, status_code):
    body = f"<errMsg>{SERVICE_KEY}</errMsg><returnReasonCode>22</returnReasonCode>"
    sites.overrides[LH_LIST] = lambda: httpx.Response(status_code, text=body)

    await collector.run_jobs("lh")

    last_error = (await collector.get_health("lh")).last_error
    assert "the daily quota is exhausted" in last_error
    assert SERVICE_KEY not in last_error
