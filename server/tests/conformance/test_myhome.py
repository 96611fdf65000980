import httpx
import pytest

from app.collector.sources.myhome.reply import group_records, parse_reply
from tests.collector.support.harness import open_collector
from tests.collector.support.sites import LH_LIST, MYHOME_LIST, FakeSites


@pytest.fixture
def sites(samples_directory, clock):
    """The Gyeonggi lists of LH and 마이홈 on 2026-10-30."""
    lh_body = (samples_directory / "lh/api_list_gyeonggi_06_20261030.json").read_bytes()
    myhome_body = (samples_directory / "myhome/rental_gyeonggi_20261030.json").read_bytes()
    fake_sites = FakeSites()
    fake_sites.overrides[LH_LIST] = lambda: httpx.Response(200, content=lh_body)
    fake_sites.overrides[MYHOME_LIST] = lambda: httpx.Response(200, content=myhome_body)
    clock.set_korean_time("2026-10-30 12:00")
    return fake_sites


@pytest.mark.parametrize(
    ("file_name", "expected_record_count"),
    [
        ("rental_3rows_202609.json", 3),
        ("rental_empty_03.json", 0),
        ("rental_gyeonggi_20261030.json", 17),
        ("rental_national_202611.json", 100),
        ("sale_3rows_202609.json", 3),
        ("sale_national_202611.json", 84),
    ],
)
def test_reads_every_record(samples_directory, file_name, expected_record_count):
    records = parse_reply((samples_directory / "myhome" / file_name).read_bytes()).records

    assert len(records) == expected_record_count
    assert group_records(records).row_errors == []


def test_uijeongbu_sale_with_a_namyangju_address_includes_uijeongbu(samples_directory):
    reply = parse_reply((samples_directory / "myhome/sale_national_202611.json").read_bytes())

    [row] = [row for row in group_records(reply.records).rows if row.source_id == "1518"]

    assert "41150" in [item.region_code for item in row.embedded_detail.complex_locations]


@pytest.mark.parametrize("source_names", [("lh", "myhome_rental"), ("myhome_rental", "lh")])
async def test_merges_three_copies_among_14_lh_and_9_myhome_announcements(
    context, sites, source_names
):
    async with open_collector(context, sites) as collector:
        await collector.run_jobs(*source_names)

    assert len(await collector.list_announcement_ids()) == 14 + 9 - 3


async def test_jeonse_post_is_province_wide(context, sites):
    async with open_collector(context, sites) as collector:
        await collector.run_jobs("myhome_rental")

    announcement = await collector.get_announcement("lh-2015122300019376")
    assert (announcement.supply_type, announcement.region_scope) == ("jeonse", "province")
