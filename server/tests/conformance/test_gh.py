from datetime import date, time

import httpx
import pytest

from app.collector.dates import Period
from app.collector.sources.gh.detail_page import parse_detail_page, parse_saved_detail_page
from app.collector.sources.gh.list_page import parse_list_page
from tests.collector.support.gh_pages import render_list_page
from tests.collector.support.harness import open_collector
from tests.notifications.support import SUWON, TOKEN, list_outbox_entries, register_device

GH_SOURCES = ("gh_rental", "gh_purchased", "gh_commercial")
HAPPY_TOKEN, JEONSE_TOKEN = "device-token-happy", "device-token-jeonse"


@pytest.fixture
def gh_directory(samples_directory):
    return samples_directory / "gh"


def parse_capture(gh_directory, post_number):
    [path] = gh_directory.glob(f"apply_sr715*_detail_{post_number}.html")
    return parse_detail_page(path.read_bytes())


def test_reads_every_list_row(gh_directory):
    pages = [
        parse_list_page(path.read_bytes()) for path in gh_directory.glob("apply_sr715*_list_*")
    ]

    assert [error for page in pages for error in page.row_errors] == []
    assert sum(row.is_recruitment for page in pages for row in page.rows) == 69


def test_reads_number_and_pdf_of_every_detail(gh_directory):
    paths = sorted(gh_directory.glob("apply_sr715*_detail_*"))

    rows = [parse_saved_detail_page(path.read_bytes()) for path in paths]

    post_numbers = [row.source_id for row in rows if "공고" in row.embedded_detail.pdf.name]
    assert post_numbers == ["808", "811", "839", "792", "795", "812", "855"]


@pytest.mark.parametrize(
    ("post_number", "expected"),
    [
        (792, Period(date(2026, 5, 25), None, date(2026, 6, 12))),
        (795, Period(date(2026, 6, 30), None, date(2026, 7, 3))),
        (808, Period(date(2026, 8, 24), time(10), date(2026, 8, 24), time(18))),
        (811, Period(date(2026, 9, 1), time(9))),
        (812, Period(date(2026, 8, 21), None, date(2026, 8, 31))),
        (839, Period(date(2026, 10, 26), time(10), date(2026, 10, 28), time(17))),
        (855, Period(date(2026, 12, 9), time(10), date(2026, 12, 11), time(17))),
    ],
)
def test_reads_window(gh_directory, post_number, expected):
    assert parse_capture(gh_directory, post_number).window == expected


@pytest.mark.parametrize(
    ("post_number", "expected_count"),
    [(792, 3), (795, 20), (808, 1), (812, 1), (839, 15), (855, 12)],
)
def test_finds_every_region(gh_directory, post_number, expected_count):
    detail = parse_capture(gh_directory, post_number)

    locations = detail.complex_locations or detail.text_locations
    assert len({location.region_code for location in locations}) == expected_count


def test_reads_supply_rows_of_24_complexes(gh_directory):
    units = parse_capture(gh_directory, 839).content.supply_units

    assert (len(units), sum(unit.units for unit in units)) == (86, 1238)
    assert {(unit.deposit_krw, unit.monthly_rent_krw) for unit in units} == {(None, None)}
    assert all(unit.complex_name and unit.district_code and unit.category for unit in units)


def test_selects_announcement_among_five_pdfs(gh_directory):
    assert parse_capture(gh_directory, 795).pdf.name.endswith("공고문(수정260617).pdf")


class ReplayedSite:
    """Serves the lists of `capture_date`. Other list pages are empty, and other details 404."""

    def __init__(self, gh_directory):
        self.gh_directory = gh_directory
        self.capture_date = "20261001"

    def handle_request(self, request):
        board_code, params = request.url.path.split("/")[-2], request.url.params
        if "pageIndex" in params:
            file_name = f"apply_{board_code}_list_p{params['pageIndex']}_{self.capture_date}.html"
            default_response = httpx.Response(200, content=render_list_page([]))
        else:
            file_name = f"apply_{board_code}_detail_{params.get('pbancNo')}.html"
            default_response = httpx.Response(404)
        path = self.gh_directory / file_name
        return httpx.Response(200, content=path.read_bytes()) if path.exists() else default_response


@pytest.fixture
def site(gh_directory):
    return ReplayedSite(gh_directory)


@pytest.fixture
async def collector(context, clock, site):
    """A collector after its first run, on 2026-10-01. The site has since changed."""
    await register_device(context)
    await register_device(context, push_token=HAPPY_TOKEN, supply_types=["happy"], regions=[SUWON])
    await register_device(context, push_token=JEONSE_TOKEN, supply_types=["jeonse"])
    async with open_collector(context, site) as replay_collector:
        clock.set_korean_time("2026-10-01 12:00")
        await replay_collector.run_jobs(*GH_SOURCES)
        clock.set_korean_time("2026-10-16 12:00")
        site.capture_date = "20261028"
        yield replay_collector


async def test_first_replay_run_imports_one_year_without_pushing(collector):
    assert len(await collector.list_announcement_ids()) == 26
    assert await collector.list_pushed_ids(TOKEN) == []


async def test_second_replay_run_pushes_the_new_post_to_its_followers(collector):
    await collector.run_jobs(*GH_SOURCES)

    assert await collector.list_pushed_ids(HAPPY_TOKEN) == ["gh-839"]
    assert await collector.list_pushed_ids(JEONSE_TOKEN) == []


async def test_third_replay_run_pushes_nothing(collector, context):
    await collector.run_jobs(*GH_SOURCES)
    entry_count = len(await list_outbox_entries(context))

    await collector.run_jobs(*GH_SOURCES)

    assert len(await list_outbox_entries(context)) == entry_count
