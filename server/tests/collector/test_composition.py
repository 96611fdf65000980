from datetime import date, time

import pytest

from app.regions.table import REGION_CODES
from tests.collector.support.gh_pages import HANAM_ADDRESS, SUWON_ADDRESS, GhPost
from tests.notifications.support import HANAM, SUWON
from tests.support.clock import parse_korean_time

ALL_REGIONS = list(REGION_CODES)


@pytest.fixture
def collect_post(new_collector, sites):
    async def collect(post):
        sites.gh_posts = [post]
        await new_collector.run_jobs("gh_rental")
        return await new_collector.get_announcement("gh-1")

    return collect


@pytest.mark.parametrize(
    ("post", "expected_scope", "expected_regions"),
    [
        (
            GhPost(title="김포 모집", addresses=(HANAM_ADDRESS, SUWON_ADDRESS)),
            "listed",
            [SUWON, HANAM],
        ),
        (GhPost(title="미사 모집", addresses=(), body="모집지역 : 수원"), "listed", [SUWON, HANAM]),
        (GhPost(addresses=(), body="경기도 전역<br>문의 : 수원센터"), "province", ALL_REGIONS),
        (GhPost(addresses=(), type_name="전세임대"), "province", ALL_REGIONS),
        (GhPost(addresses=()), "unknown", ALL_REGIONS),
    ],
    ids=["addresses", "text", "province-wide text", "jeonse", "region cell only"],
)
async def test_resolves_regions(collect_post, post, expected_scope, expected_regions):
    announcement = await collect_post(post)

    assert (announcement.region_scope, announcement.regions) == (expected_scope, expected_regions)


async def test_lists_district_codes_for_prices(collect_post):
    announcement = await collect_post(GhPost(addresses=(HANAM_ADDRESS, SUWON_ADDRESS)))

    assert announcement.district_codes == ["41117", HANAM]


@pytest.mark.parametrize(
    ("today", "status", "deadline", "expected_day", "expected_time"),
    [
        ("2027-01-25", "접수중", "-", 27, time(17)),
        ("2027-01-25", "접수중", "2027-01-26", 26, None),
        ("2027-01-27", "접수중", "2027-01-29", 27, time(17)),
        ("2027-01-28", "접수중", "2027-01-29", 29, None),
        ("2027-01-28", "접수마감", "2027-01-29", 27, time(17)),
        ("2027-01-14", "공고중", "2027-01-13", 27, time(17)),
    ],
)
async def test_reconciles_list_deadline_with_detail_ending_on_the_27th(
    collect_post, clock, today, status, deadline, expected_day, expected_time
):
    clock.set_korean_time(today)

    announcement = await collect_post(GhPost(status=status, deadline=deadline))

    assert announcement.apply_end == date(2027, 1, expected_day)
    assert announcement.apply_end_time == expected_time


@pytest.mark.parametrize(
    ("first_seen_time", "expected_time"),
    [("2027-01-13 08:30", "2027-01-13 08:30"), ("2027-01-14 00:10", "2027-01-13 00:00")],
)
async def test_posted_time_is_first_seen_time_only_on_the_posted_date(
    collect_post, clock, first_seen_time, expected_time
):
    clock.set_korean_time(first_seen_time)

    announcement = await collect_post(GhPost(posted_date="2027-01-13"))

    assert announcement.posted_at == parse_korean_time(expected_time)
