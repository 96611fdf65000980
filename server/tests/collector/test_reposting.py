"""A provider cancels a post and publishes it again, with the same title and on the same date."""

import pytest

from app.announcements.enums import SourceStatus
from tests.collector.support.api_replies import TITLE, build_lh_row, build_myhome_row
from tests.collector.support.gh_pages import GhPost
from tests.collector.support.harness import collect_lh_lists
from tests.notifications.support import TOKEN

ORIGINAL = build_lh_row("0100")
CANCELLATION = build_lh_row("0200", PAN_NM=f"[취소공고]{TITLE}")
REPOST = build_lh_row("0300")


@pytest.mark.parametrize("first_rows", [[], [ORIGINAL], [CANCELLATION, ORIGINAL]])
async def test_cancels_the_original_and_not_the_repost(collector, sites, first_rows):
    await collect_lh_lists(collector, sites, first_rows, [REPOST, CANCELLATION, ORIGINAL])

    assert (await collector.get_announcement("lh-0100")).source_status is SourceStatus.CANCELLED
    assert (await collector.get_announcement("lh-0300")).source_status is SourceStatus.ANNOUNCED


@pytest.mark.parametrize("first_rows", [[], [ORIGINAL], [CANCELLATION]])
async def test_pushes_lh_repost(collector, sites, first_rows):
    await collect_lh_lists(collector, sites, first_rows, [REPOST, CANCELLATION])

    assert "lh-0300" in await collector.list_pushed_ids(TOKEN)


async def test_pushes_repost_that_myhome_lists_first(collector, sites):
    await collect_lh_lists(collector, sites, [CANCELLATION, ORIGINAL])
    sites.myhome_rows = [build_myhome_row(pan_id="0300")]

    await collector.run_jobs("myhome_rental")

    assert await collector.list_pushed_ids(TOKEN) == ["lh-0300"]


async def test_gh_repost_does_not_share_the_push_of_a_closed_post(collector, sites):
    sites.gh_posts = [GhPost(1)]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = [GhPost(2), GhPost(1, status="접수마감")]

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(TOKEN) == ["gh-1", "gh-2"]
