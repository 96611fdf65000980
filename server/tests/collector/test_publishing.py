import pytest
from sqlalchemy import text

from app.announcements.content import AnnouncementContent
from app.announcements.store import save_announcement
from tests.collector.support.api_replies import build_lh_detail, build_lh_row, build_myhome_row
from tests.collector.support.gh_pages import HANAM_ADDRESS, SUWON_ADDRESS, GhPost, render_file_link
from tests.collector.support.sites import GH_DETAIL
from tests.notifications.support import HANAM, SUWON, TOKEN, register_device

SUWON_TOKEN, HANAM_TOKEN = "device-token-suwon", "device-token-hanam"


@pytest.fixture
async def failed_detail(collector, sites, context):
    """A post for Suwon and Hanam, whose title names only Suwon, and whose detail has failed."""
    await register_device(context, push_token=SUWON_TOKEN, regions=[SUWON])
    await register_device(context, push_token=HANAM_TOKEN, regions=[HANAM])
    sites.gh_posts = [GhPost(title="수원 등 입주자 모집", addresses=(SUWON_ADDRESS, HANAM_ADDRESS))]
    sites.fail_requests(GH_DETAIL)
    await collector.run_jobs("gh_rental")


@pytest.fixture
async def unlocated_copy(collector, sites, context):
    """마이홈 has listed an LH post first, and neither its record nor its title names a city."""
    await register_device(context, push_token=HANAM_TOKEN, regions=[HANAM])
    sites.myhome_rows = [build_myhome_row(pblancNm="입주자 모집", signguNm="", hsmpNm="")]
    await collector.run_jobs("myhome_rental")


@pytest.fixture
async def rejecting_outbox(context):
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE push_outbox ADD CONSTRAINT fault CHECK (false)"))
    yield
    async with context.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE push_outbox DROP CONSTRAINT fault"))


async def test_pushes_new_post(collector, sites):
    sites.gh_posts = [GhPost()]

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(TOKEN) == ["gh-1"]


@pytest.mark.parametrize(
    "post",
    [
        GhPost(status="접수마감"),
        GhPost(title="[취소공고] 입주자 모집"),
        GhPost(posted_date="2027-01-12"),
    ],
    ids=["closed", "cancelled", "dated before the baseline"],
)
async def test_stores_post_without_pushing(collector, sites, post):
    sites.gh_posts = [post]

    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == ["gh-1"]
    assert await collector.list_pushed_ids(TOKEN) == []


async def test_does_not_push_an_edit(collector, sites, context):
    await register_device(context, push_token=HANAM_TOKEN, regions=[HANAM])
    sites.gh_posts = [GhPost()]
    await collector.run_jobs("gh_rental")
    sites.gh_posts = [GhPost(title="[정정공고] 입주자 모집", addresses=(HANAM_ADDRESS,))]

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(HANAM_TOKEN) == []


@pytest.mark.parametrize(
    ("second_post", "expected_push_count"),
    [
        (GhPost(2), 1),
        (GhPost(2, addresses=(HANAM_ADDRESS,)), 2),
        (GhPost(2, posted_date="2027-01-14"), 2),
        (GhPost(2, title="다른 단지 입주자 모집"), 2),
    ],
    ids=["equal", "other regions", "other date", "other title"],
)
async def test_only_equal_posts_share_one_push(collector, sites, second_post, expected_push_count):
    sites.gh_posts = [second_post, GhPost(1)]

    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == ["gh-1", "gh-2"]
    assert len(await collector.list_pushed_ids(TOKEN)) == expected_push_count


async def test_lists_post_but_holds_push_while_detail_fails(collector, clock, failed_detail):
    clock.advance_time(minutes=29)

    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == ["gh-1"]
    assert await collector.list_pushed_ids(TOKEN) == []


async def test_pushes_to_detail_regions_when_retry_succeeds(collector, sites, failed_detail):
    sites.overrides.clear()

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(HANAM_TOKEN) == ["gh-1"]


async def test_pushes_to_title_regions_after_30_minutes(collector, clock, failed_detail):
    for _ in range(10):
        clock.advance_time(minutes=3)
        await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(SUWON_TOKEN) == ["gh-1"]
    assert await collector.list_pushed_ids(HANAM_TOKEN) == []


async def test_pushes_to_regions_that_a_late_detail_adds(collector, sites, clock, failed_detail):
    clock.advance_time(minutes=30)
    await collector.run_jobs("gh_rental")
    sites.overrides.clear()
    clock.advance_time(minutes=3)

    await collector.run_jobs("gh_rental")

    assert await collector.list_pushed_ids(HANAM_TOKEN) == ["gh-1"]


async def test_holds_push_while_lh_detail_is_empty(collector, sites):
    sites.lh_rows, sites.lh_detail, sites.lh_supply_rows = [build_lh_row()], {}, []

    await collector.run_jobs("lh")

    assert await collector.list_pushed_ids(TOKEN) == []


async def test_unlocated_copy_is_pushed_only_to_the_regions_of_lh(collector, sites, unlocated_copy):
    sites.lh_rows = [build_lh_row()]

    await collector.run_jobs("lh")

    assert await collector.list_pushed_ids(TOKEN) == ["lh-0100"]
    assert await collector.list_pushed_ids(HANAM_TOKEN) == []


async def test_pushes_unlocated_copy_to_everyone_after_30_minutes(collector, clock, unlocated_copy):
    clock.advance_time(minutes=30)

    await collector.run_jobs("myhome_rental")

    assert await collector.list_pushed_ids(HANAM_TOKEN) == ["lh-0100"]


async def test_does_not_publish_post_in_another_province(collector, sites):
    sites.lh_rows = [build_lh_row()]
    sites.lh_detail = build_lh_detail(address="광주광역시 북구 용봉동")

    await collector.run_jobs("lh")

    assert await collector.list_announcement_ids() == []


async def test_unchanged_refresh_does_not_update_announcement(collector, sites, clock):
    sites.gh_posts = [GhPost(file_links=render_file_link("공고문.pdf"))]
    await collector.run_jobs("gh_rental")
    creation_time = clock()
    clock.advance_time(hours=1)

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).updated_at == creation_time


@pytest.mark.parametrize(
    ("size_bytes", "expected_content"), [(1000, AnnouncementContent()), (2000, None)]
)
async def test_discards_pdf_content_only_when_file_is_replaced(
    collector, sites, session, clock, size_bytes, expected_content
):
    sites.gh_posts = [GhPost(file_links=render_file_link("공고문.pdf", size_bytes=1000))]
    await collector.run_jobs("gh_rental")
    announcement = await collector.get_announcement("gh-1")
    announcement.pdf_content = AnnouncementContent()
    await save_announcement(session, announcement, clock())
    await session.commit()
    file_links = render_file_link("공고문.pdf", size_bytes=size_bytes)
    sites.gh_posts = [GhPost(status="접수중", file_links=file_links)]

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).pdf_content == expected_content


async def test_failed_outbox_insert_rolls_back_the_announcement_content(
    collector, sites, rejecting_outbox
):
    sites.gh_posts = [GhPost()]

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).source_content == AnnouncementContent()


async def test_failed_insert_does_not_stop_other_posts(collector, sites, rejecting_outbox):
    sites.gh_posts = [GhPost(2), GhPost(1, posted_date="2027-01-12")]

    await collector.run_jobs("gh_rental")

    assert (await collector.get_announcement("gh-1")).regions == [SUWON]


async def test_post_that_also_fails_without_its_detail_does_not_stop_other_posts(
    collector, sites, clock, rejecting_outbox
):
    sites.gh_posts = [GhPost(2)]
    await collector.run_jobs("gh_rental")
    sites.gh_posts.append(GhPost(1, posted_date="2027-01-12"))
    clock.advance_time(minutes=30)

    await collector.run_jobs("gh_rental")

    assert await collector.list_announcement_ids() == ["gh-1", "gh-2"]
