import asyncio
from datetime import date

import pytest

from app.announcements.enums import SourceStatus
from tests.collector.support.api_replies import TITLE, build_lh_row, build_myhome_row
from tests.collector.support.gh_pages import GhPost
from tests.collector.support.harness import collect_lh_lists
from tests.notifications.support import TOKEN

ORIGINAL = build_lh_row("0100")
SUPERSEDED_ORIGINAL = build_lh_row("0100", PAN_SS="정정공고중")
CORRECTION = build_lh_row("0200", PAN_NM=f"[정정공고]{TITLE}", CLSG_DT="2027.01.26")
SOURCE_ORDERS = [("lh", "myhome_rental"), ("myhome_rental", "lh")]


async def test_correction_replaces_original_under_the_original_id(collector, sites):
    await collect_lh_lists(collector, sites, [ORIGINAL], [CORRECTION, SUPERSEDED_ORIGINAL])

    announcement = await collector.get_announcement("lh-0100")
    assert announcement.title == CORRECTION["PAN_NM"]
    assert announcement.source_url == CORRECTION["DTL_URL"]
    assert (announcement.apply_end, announcement.is_corrected) == (date(2027, 1, 26), True)


@pytest.mark.parametrize("first_rows", [[], [ORIGINAL], [CORRECTION]])
async def test_versions_share_one_announcement_and_push_in_any_order(collector, sites, first_rows):
    await collect_lh_lists(collector, sites, first_rows, [CORRECTION, SUPERSEDED_ORIGINAL])

    [announcement_id] = await collector.list_announcement_ids()
    assert await collector.list_pushed_ids(TOKEN) == [announcement_id]


async def test_does_not_push_correction_of_baseline_post(new_collector, sites):
    await collect_lh_lists(new_collector, sites, [ORIGINAL], [CORRECTION, SUPERSEDED_ORIGINAL])

    assert await new_collector.list_pushed_ids(TOKEN) == []


async def test_cancellation_post_cancels_the_announcement(collector, sites):
    cancellation = build_lh_row("0300", PAN_NM=f"[취소공고][정정공고] {TITLE}")

    await collect_lh_lists(collector, sites, [ORIGINAL], [cancellation, CORRECTION, ORIGINAL])

    assert (await collector.get_announcement("lh-0100")).source_status is SourceStatus.CANCELLED


@pytest.mark.parametrize(
    "other_row",
    [
        build_lh_row("0200"),
        CORRECTION | {"PAN_DT": "20270112"},
        CORRECTION | {"AIS_TP_CD_NM": "영구임대"},
        CORRECTION | {"PAN_NM": CORRECTION["PAN_NM"].replace("김포", "김포지역")},
    ],
    ids=["second original", "other date", "other type", "other title"],
)
async def test_keeps_separate_rounds_apart(collector, sites, other_row):
    await collect_lh_lists(collector, sites, [other_row, SUPERSEDED_ORIGINAL])

    assert await collector.list_announcement_ids() == ["lh-0100", "lh-0200"]


async def test_correction_joins_the_superseded_one_of_two_equal_posts(collector, sites):
    await collect_lh_lists(
        collector, sites, [CORRECTION, build_lh_row("0150"), SUPERSEDED_ORIGINAL]
    )

    assert (await collector.get_announcement("lh-0100")).is_corrected


@pytest.mark.parametrize(
    ("original", "expected_ids"),
    [
        (SUPERSEDED_ORIGINAL, ["lh-0100"]),
        (ORIGINAL | {"PAN_SS": "접수마감"}, ["lh-0100"]),
        (ORIGINAL, ["lh-0100", "lh-0200"]),
    ],
)
async def test_correction_with_added_words_joins_only_a_superseded_or_closed_post(
    collector, sites, original, expected_ids
):
    correction = CORRECTION | {"PAN_NM": f"[정정공고]{TITLE} (당첨자발표일 수정)"}

    await collect_lh_lists(collector, sites, [ORIGINAL], [correction, original])

    assert await collector.list_announcement_ids() == expected_ids


async def test_joins_two_corrections_that_add_different_words(collector, sites):
    first = build_lh_row("0200", PAN_NM=f"[정정공고]{TITLE} (일정 수정)", PAN_SS="정정공고중")
    second = build_lh_row("0300", PAN_NM=f"[정정공고]{TITLE} (호수 수정)")

    await collect_lh_lists(collector, sites, [second, first, SUPERSEDED_ORIGINAL])

    assert await collector.list_announcement_ids() == ["lh-0100"]


async def test_shop_correction_without_original_date_joins_the_earlier_post(collector, sites):
    shop_fields = {"PAN_DT": "", "AIS_TP_CD_NM": "임대상가(추첨)"}
    original = ORIGINAL | shop_fields | {"PAN_NT_ST_DT": "2027.01.08"}

    await collect_lh_lists(collector, sites, [CORRECTION | shop_fields, original])

    assert await collector.list_announcement_ids() == ["lh-0100"]


@pytest.mark.parametrize("source_names", SOURCE_ORDERS)
async def test_copies_on_two_sites_share_one_id_and_push(collector, sites, source_names):
    sites.lh_rows, sites.myhome_rows = [ORIGINAL], [build_myhome_row()]

    await collector.run_jobs(*source_names)

    assert await collector.list_announcement_ids() == ["lh-0100"]
    assert await collector.list_pushed_ids(TOKEN) == ["lh-0100"]


@pytest.mark.parametrize("source_names", SOURCE_ORDERS)
async def test_merged_copies_have_lh_rows_and_myhome_minimums(collector, sites, source_names):
    sites.lh_rows, sites.myhome_rows = [ORIGINAL], [build_myhome_row()]

    await collector.run_jobs(*source_names)

    units = (await collector.get_announcement("lh-0100")).source_content.supply_units
    assert [(unit.units, unit.deposit_krw, unit.is_minimum_amount) for unit in units] == [
        (40, None, False),
        (None, 15_000_000, True),
    ]


@pytest.mark.parametrize("source_names", SOURCE_ORDERS)
async def test_merges_when_both_myhome_versions_link_to_the_correction(
    collector, sites, source_names
):
    sites.lh_rows = [CORRECTION, SUPERSEDED_ORIGINAL]
    sites.myhome_rows = [
        build_myhome_row("501", "0200", sttusNm="정정공고", beforePblancId="500"),
        build_myhome_row("500", "0200"),
    ]

    await collector.run_jobs(*source_names)

    assert len(await collector.list_announcement_ids()) == 1


async def test_sources_do_not_overwrite_each_other(collector, sites, clock):
    sites.lh_rows, sites.myhome_rows = [ORIGINAL], [build_myhome_row(endDe="20270129")]
    await collector.run_jobs("lh", "myhome_rental")
    merge_time = (await collector.get_announcement("lh-0100")).updated_at
    clock.advance_time(hours=1)

    await collector.run_jobs("lh", "myhome_rental")

    assert (await collector.get_announcement("lh-0100")).updated_at == merge_time


async def test_concurrent_sources_create_each_announcement_once(collector, sites):
    post_ids = [str(number) for number in range(1, 9)]
    sites.lh_rows = [build_lh_row(post_id) for post_id in post_ids]
    sites.myhome_rows = [build_myhome_row(post_id, post_id) for post_id in post_ids]

    await asyncio.gather(collector.run_jobs("lh"), collector.run_jobs("myhome_rental"))

    assert len(await collector.list_announcement_ids()) == len(post_ids)


async def test_municipal_correction_joins_the_post_that_it_points_to(collector, sites):
    fields = {"suplyInsttNm": "김포도시공사", "url": "https://city.test/1"}
    sites.myhome_rows = [
        build_myhome_row("501", **fields, beforePblancId="500", pblancNm="바뀐 입주자 모집"),
        build_myhome_row("500", **fields),
    ]

    await collector.run_jobs("myhome_rental")

    assert await collector.list_announcement_ids() == ["myhome-500"]


async def test_municipal_post_number_is_not_read_as_a_gh_identifier(collector, sites):
    sites.gh_posts = [GhPost(1)]
    sites.myhome_rows = [
        build_myhome_row(suplyInsttNm="김포도시공사", url="https://city.test/?pbancNo=1")
    ]

    await collector.run_jobs("gh_rental", "myhome_rental")

    assert await collector.list_announcement_ids() == ["gh-1", "myhome-500"]
