import pytest

from app.announcements.enums import SourceStatus
from app.health.schemas import ComponentState
from tests.collector.support.api_replies import build_lh_row, build_myhome_row
from tests.collector.support.gh_pages import GhPost
from tests.collector.support.sites import GH_DETAIL, GH_LIST
from tests.notifications.support import TOKEN

OLDER_POST = GhPost(99, posted_date="2027-01-05", deadline="-", schedule=())


def build_posts(post_count, **overrides):
    return [
        GhPost(number, f"{number}단지 입주자 모집", **overrides)
        for number in range(post_count, 0, -1)
    ]


async def test_first_import_stores_posts_without_pushing(new_collector, sites):
    sites.gh_posts = [GhPost()]

    await new_collector.run_jobs("gh_rental")

    assert await new_collector.list_announcement_ids() == ["gh-1"]
    assert await new_collector.list_pushed_ids(TOKEN) == []


async def test_does_not_push_baseline_post_when_its_detail_recovers(new_collector, sites, clock):
    sites.gh_posts = [GhPost()]
    sites.fail_requests(GH_DETAIL)
    await new_collector.run_jobs("gh_rental")
    sites.overrides.clear()
    clock.advance_time(hours=1)

    await new_collector.run_jobs("gh_rental")

    assert await new_collector.list_pushed_ids(TOKEN) == []


async def test_failed_first_read_is_not_a_baseline(new_collector, sites):
    sites.gh_posts = [GhPost()]
    sites.fail_requests(GH_LIST)
    await new_collector.run_jobs("gh_rental")
    sites.overrides.clear()

    await new_collector.run_jobs("gh_rental")

    assert await new_collector.list_pushed_ids(TOKEN) == []


async def test_first_import_stops_one_year_back(new_collector, sites):
    sites.gh_posts = [GhPost(99), *build_posts(25, posted_date="2025-12-01", deadline="2025-12-10")]

    await new_collector.run_jobs("gh_rental")

    assert await new_collector.list_announcement_ids() == ["gh-99"]
    assert sites.count_requests(GH_LIST) == 1


async def test_poll_between_full_scans_reads_only_recent_pages(new_collector, sites, clock):
    sites.gh_posts = build_posts(12, posted_date="2026-06-01")
    await new_collector.run_jobs("gh_rental")
    sites.requested_urls.clear()
    clock.advance_time(minutes=3)

    await new_collector.run_jobs("gh_rental")

    assert len(sites.requested_urls) == 1


async def test_pushes_every_page_after_a_long_outage(collector, sites, clock):
    sites.gh_posts = build_posts(22, deadline="2027-12-31", schedule=())
    clock.advance_time(days=90)

    await collector.run_jobs("gh_rental")

    assert len(await collector.list_pushed_ids(TOKEN)) == 22


async def test_pushes_first_page_when_second_page_fails(collector, sites):
    sites.gh_posts = build_posts(12)
    sites.fail_requests("pageIndex=2")

    await collector.run_jobs("gh_rental")

    assert len(await collector.list_pushed_ids(TOKEN)) == 10


async def test_resumes_catch_up_that_failed_halfway(collector, sites, clock):
    sites.gh_posts = build_posts(12, deadline="2027-12-31", schedule=())
    clock.advance_time(days=90)
    sites.fail_requests("pageIndex=2")
    await collector.run_jobs("gh_rental")
    sites.overrides.clear()

    await collector.run_jobs("gh_rental")

    assert len(await collector.list_pushed_ids(TOKEN)) == 12


async def test_ignores_post_that_is_not_a_recruitment(collector, sites):
    sites.gh_posts = [GhPost(title="까치마을 입주자 모집공고 당첨자 발표")]

    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == []


@pytest.mark.parametrize(
    ("deadline", "expected_status"),
    [("-", SourceStatus.CLOSED), ("2027-01-27", SourceStatus.ANNOUNCED)],
)
async def test_removal_from_list_closes_only_a_post_without_deadline(
    collector, sites, deadline, expected_status
):
    sites.gh_posts = [GhPost(deadline=deadline, schedule=())]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = [OLDER_POST]

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).source_status is expected_status


async def test_reopens_post_that_returns_to_the_list(collector, sites):
    post = GhPost(deadline="-", schedule=())

    for listed_posts in ([post], [OLDER_POST], [post]):
        sites.gh_posts = listed_posts
        await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).source_status is SourceStatus.ANNOUNCED


@pytest.mark.parametrize("listed_posts", [[], [GhPost()]], ids=["empty", "short"])
async def test_does_not_close_post_beyond_the_end_of_the_list(collector, sites, listed_posts):
    sites.gh_posts = [GhPost(), OLDER_POST]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = listed_posts

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-99")).source_status is SourceStatus.ANNOUNCED


@pytest.mark.parametrize(
    ("source_name", "expected_state"),
    [
        ("gh_rental", ComponentState.FAILING),
        ("lh", ComponentState.FAILING),
        ("myhome_rental", ComponentState.OK),
    ],
)
async def test_emptied_list_is_a_failure_if_the_source_keeps_closed_posts(
    collector, sites, source_name, expected_state
):
    sites.gh_posts = [GhPost()]
    sites.lh_rows = [build_lh_row()]
    sites.myhome_rows = [build_myhome_row()]
    await collector.run_jobs(source_name)
    sites.gh_posts, sites.lh_rows, sites.myhome_rows = [], [], []

    await collector.run_jobs(source_name)

    assert (await collector.get_health(source_name)).state is expected_state


async def test_does_not_close_post_on_a_page_that_failed(collector, sites):
    sites.gh_posts = build_posts(11, deadline="-", schedule=())
    await collector.run_jobs("gh_rental")
    sites.fail_requests("pageIndex=2")

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).source_status is SourceStatus.ANNOUNCED


async def test_collects_lh_post_older_than_the_default_two_months(new_collector, sites):
    sites.lh_rows = [build_lh_row(PAN_DT="20260224", PAN_NT_ST_DT="2026.02.24")]

    await new_collector.run_jobs("lh")

    assert await new_collector.list_announcement_ids() == ["lh-0100"]


async def test_reads_past_an_lh_page_that_holds_only_land_sales(collector, sites):
    land_rows = [build_lh_row(f"BN-{index}", AIS_TP_CD_NM="토지") for index in range(100)]
    sites.lh_rows = [*land_rows, build_lh_row()]

    await collector.run_jobs("lh")

    assert await collector.list_announcement_ids() == ["lh-0100"]


async def test_joins_myhome_records_across_api_pages(collector, sites):
    sites.myhome_rows = [build_myhome_row()] * 500 + [build_myhome_row(signguNm="파주시")]

    await collector.run_jobs("myhome_rental")

    assert (await collector.get_announcement("lh-0100")).regions == ["41480", "41570"]
