import json
from datetime import date, time

import httpx
import pytest
from sqlmodel import select

from app.collector.dates import Period
from app.collector.http_client import UpstreamError
from app.collector.models import SourcePost
from app.collector.sources.lh.detail_reply import parse_detail_replies
from app.collector.sources.lh.list_reply import parse_list_reply
from tests.collector.support.api_replies import render_json, render_lh_reply
from tests.collector.support.harness import open_collector
from tests.collector.support.sites import LH_LIST, FakeSites


@pytest.fixture
def read_capture(samples_directory):
    return lambda file_name: (samples_directory / "lh" / file_name).read_bytes()


@pytest.mark.parametrize(
    ("file_name", "expected_row_count", "expected_recruitment_count"),
    [
        ("api_list_gyeonggi_06_20261030.json", 19, 18),
        ("api_list_national_20261015.json", 100, 61),
        ("api_list_sale_05_20261107.json", 24, 24),
    ],
)
def test_reads_list(read_capture, file_name, expected_row_count, expected_recruitment_count):
    rows = parse_list_reply(read_capture(file_name)).rows

    assert len(rows) == expected_row_count
    assert sum(row.is_recruitment for row in rows) == expected_recruitment_count


@pytest.mark.parametrize(
    ("file_name", "expected_error"),
    [
        ("api_error_401_key_missing.json", "returnReasonCode=20"),
        ("synthetic_gateway_error.xml", "returnReasonCode=22"),
        ("web_error_http200.html", "not valid JSON"),
    ],
)
def test_rejects_error_reply(read_capture, file_name, expected_error):
    with pytest.raises(UpstreamError, match=expected_error):
        parse_list_reply(read_capture(file_name))


@pytest.mark.parametrize(
    ("file_name", "expected_window"),
    [
        ("api_detail_20261015.json", Period(date(2026, 10, 20), None, date(2026, 10, 23))),
        ("api_detail_gyeonggi_20261030.json", Period(date(2026, 11, 10), None, date(2026, 11, 12))),
        (
            "api_detail_sale_050.json",
            Period(date(2026, 11, 9), time(10), date(2026, 11, 18), time(17)),
        ),
    ],
)
def test_reads_window_of_detail(read_capture, file_name, expected_window):
    assert (
        parse_detail_replies(read_capture(file_name), render_lh_reply()).window == expected_window
    )


def test_reads_sale_rows(read_capture):
    detail = parse_detail_replies(
        read_capture("api_detail_sale_050.json"), read_capture("api_supply_sale_050.json")
    )

    units = detail.content.supply_units
    assert sum(unit.units for unit in units) == 387
    assert (units[0].sale_price_krw, units[0].district_code) == (504_296_000, "41273")


def test_reads_every_pair_and_locates_only_the_gyeonggi_post(samples_directory):
    pairs = [json.loads(path.read_bytes()) for path in samples_directory.glob("lh/api_pair_*")]

    details = [
        parse_detail_replies(render_json(pair["detail"]), render_json(pair["supply"]))
        for pair in pairs
    ]

    assert sum(bool(detail.window.end_date and detail.pdf) for detail in details) == 7
    assert [item.region_code for detail in details for item in detail.complex_locations] == [
        "41430"
    ]


def test_reads_every_supply_and_schedule_block(read_capture):
    notices = json.loads(read_capture("api_blocks_supply_schedule_20270102.json"))["notices"]

    details = [
        parse_detail_replies(
            render_lh_reply(**notice.get("schedule") or {}),
            render_lh_reply(**notice.get("supply") or {}),
        )
        for notice in notices.values()
    ]

    units = [unit for detail in details for unit in detail.content.supply_units]
    assert sum(detail.window.end_date is not None for detail in details) == 172
    assert sum(bool(unit.exclusive_area_m2 and unit.units) for unit in units) == 495


async def test_merges_exactly_the_four_correction_pairs(context, clock, read_capture):
    sites = FakeSites()
    body = read_capture("api_list_gyeonggi_06_20261030.json")
    sites.overrides[LH_LIST] = lambda: httpx.Response(200, content=body)
    clock.set_korean_time("2026-10-30 12:00")

    async with open_collector(context, sites) as collector:
        await collector.run_jobs("lh")

    posts = await collector.fetch_rows(select(SourcePost.source_id, SourcePost.announcement_id))
    merged_pairs = {
        (announcement_id[-5:], source_id[-5:])
        for source_id, announcement_id in posts
        if announcement_id != f"lh-{source_id}"
    }
    assert merged_pairs == {
        ("20668", "20710"),
        ("20662", "20704"),
        ("20659", "20805"),
        ("61173", "61177"),
    }
    assert "lh-2015122300020707" in await collector.list_announcement_ids()
