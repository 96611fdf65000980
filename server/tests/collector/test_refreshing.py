from datetime import date

import pytest

from app.health.schemas import ComponentState
from tests.collector.support.api_replies import build_lh_row
from tests.collector.support.gh_pages import GhPost
from tests.collector.support.sites import GH_DETAIL
from tests.notifications.support import SUWON


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected_request_count"),
    [("공고중", 59, 1), ("공고중", 60, 2), ("접수마감", 60, 1)],
)
async def test_refetches_only_active_details_hourly(
    collector, sites, clock, status, elapsed_minutes, expected_request_count
):
    sites.gh_posts = [GhPost(status=status)]
    await collector.run_jobs("gh_rental")
    clock.advance_time(minutes=elapsed_minutes)

    await collector.run_jobs("gh_rental")

    assert sites.count_requests(GH_DETAIL) == expected_request_count


async def test_refetches_detail_when_list_row_changes(collector, sites):
    sites.gh_posts = [GhPost()]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = [
        GhPost(kind_code="02", schedule=("온라인접수기간 : 2027.01.26 ~ 2027.01.27",))
    ]

    await collector.run_jobs("gh_rental")

    announcement = await collector.get_announcement("gh-1")
    assert (announcement.apply_start, announcement.is_corrected) == (date(2027, 1, 26), True)


async def test_applies_early_closing_to_stored_detail_when_refetch_fails(collector, sites):
    sites.gh_posts = [GhPost()]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = [GhPost(deadline="2027-01-25")]
    sites.fail_requests(GH_DETAIL)

    await collector.run_jobs("gh_rental")

    announcement = await collector.get_announcement("gh-1")
    assert (announcement.apply_end, announcement.regions) == (date(2027, 1, 25), [SUWON])


async def test_takes_later_deadline_at_midnight_while_row_is_open(collector, sites, clock):
    sites.gh_posts = [GhPost(status="접수중", deadline="2027-01-29")]
    clock.set_korean_time("2027-01-27 23:58")
    await collector.run_jobs("gh_rental")
    clock.advance_time(minutes=3)

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).apply_end == date(2027, 1, 29)


async def test_keeps_stored_detail_when_lh_returns_empty_data_sets(collector, sites, clock):
    sites.lh_rows = [build_lh_row()]
    await collector.run_jobs("lh")
    sites.lh_detail, sites.lh_supply_rows = {}, []
    clock.advance_time(hours=1)

    await collector.run_jobs("lh")

    assert (await collector.get_announcement("lh-0100")).apply_start == date(2027, 1, 25)


async def test_retries_a_failing_detail_less_often_than_it_polls(collector, sites, clock):
    sites.gh_posts = [GhPost()]
    sites.fail_requests(GH_DETAIL)

    for _ in range(20):
        await collector.run_jobs("gh_rental")
        clock.advance_time(minutes=3)

    assert sites.count_requests(GH_DETAIL) < 10


async def test_source_stays_failing_between_retries(collector, sites):
    sites.gh_posts = [GhPost()]
    sites.fail_requests(GH_DETAIL)

    await collector.run_jobs("gh_rental", "gh_rental", "gh_rental")

    assert (await collector.get_health("gh_rental")).state is ComponentState.FAILING
