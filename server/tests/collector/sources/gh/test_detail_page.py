from datetime import date, time

import pytest

from app.announcements.content import SupplyUnit
from app.collector.dates import Period
from app.collector.http_client import ParseError
from app.collector.sources.gh.detail_page import parse_detail_page
from tests.collector.support.gh_pages import (
    HANAM_ADDRESS,
    SUWON_ADDRESS,
    GhPost,
    render_detail_page,
    render_file_link,
)

BODY_WINDOW = Period(date(2027, 2, 1), time(10), date(2027, 2, 3), time(17))


def parse_post(**overrides):
    return parse_detail_page(render_detail_page(GhPost(**overrides)))


def test_reads_supply_row_with_unknown_amounts():
    assert parse_post().content.supply_units == [
        SupplyUnit(
            complex_name="까치 1단지",
            region_code="41110",
            district_code="41117",
            unit_type="26A,B",
            category="청년",
            exclusive_area_m2=26.5,
            units=12,
        )
    ]


def test_reads_amounts_by_column_header_and_its_currency_unit():
    detail = parse_post(
        unit_columns=("호수", "월임대료(원)", "임대보증금(천원)"),
        unit_cells=("101호", "350,000", "12,500"),
    )

    [unit] = detail.content.supply_units
    assert (unit.deposit_krw, unit.monthly_rent_krw) == (12_500_000, 350_000)


def test_lists_each_step_once_for_several_complexes():
    schedule = (
        "온라인접수기간 : 2027.01.25 ~ 2027.01.27",
        "서류제출대상자 발표일 : 2027.02.05 17:00",
        "서류제출기간 : 2027.02.08 ~ 2027.02.12",
        "당첨자발표일 : 2027.05.04",
    )

    steps = parse_post(
        addresses=(SUWON_ADDRESS, HANAM_ADDRESS), schedule=schedule
    ).content.schedule_steps

    assert [step.kind for step in steps] == [
        "application",
        "shortlist_result",
        "document_submission",
        "final_result",
    ]


@pytest.mark.parametrize(
    "item",
    [
        "온라인접수기간 : 2027-02-01T10:00 ~ 2027-02-03T17:00",
        "온라인접수기간 : 2027.2.1.(월, 10:00) ~ 2.3.(수, 17:00)",
        "온라인접수기간 : 2027.2.1.(월) → 2.3.(수)",
        "<b>온라인접수기간</b> 2027.02.01 10:00 ~ 2027.02.03 17:00",
    ],
)
def test_reads_both_dates_of_an_unusually_written_period(item):
    window = parse_post(schedule=(item,)).window

    assert (window.start_date, window.end_date) == (date(2027, 2, 1), date(2027, 2, 3))


def test_prefers_online_period_to_body_text():
    assert parse_post(body="접수기간 : 2027.2.1. ~ 2027.2.3.").window.end_date == date(2027, 1, 27)


@pytest.mark.parametrize(
    "body",
    [
        "■ 접수기간 : 2027.2.1.(월). 10:00 ~ 2027.2.03.(수). 17:00",
        "□ 접수기간<br>○ 1순위 : 27.02.01.(월) 10:00~17:00<br>○ 2순위 : 27.02.03.(수) 10:00~17:00",
        "접수기간<br>1순위 : 2.1. 10:00~17:00<br>→ 미달 시 접수<br>2순위 : 2.3. 10:00~17:00",
        "<p>가. 신 청 기 간</p><p>2. 1.(월) 10:00 ~</p><p>2. 3.(수) 17:00</p>",
        "3. 청약접수 : 2월 1일 10시부터 2월 3일 17시까지<br>4. 서류 접수기간 : 2027.2.15.",
        "※ 2027.01.14. 접수기간 오타 정정<br>접수 일정 : 2027.2.1. 10:00 ~ 2.3. 17:00",
        "접수기간 : 2027.2.1. 10:00 ~ 2.3. 17:00<br>2027.01.13. 경기주택도시공사",
        "접수기간 : 2027.2.1. 10:00 ~ 2.3. 17:00<br>- 2027.3.2. 당첨자 발표",
        "접수기간 : 2027.2.1. 10:00 ~ 2.3. 17:00 (당첨자 발표 2027.3.2.)",
    ],
)
def test_reads_window_from_body_text_before_office_period(body):
    detail = parse_post(addresses=(), body=body, office_period="2027.01.13~2027.03.31")

    assert detail.window == BODY_WINDOW


@pytest.mark.parametrize(
    ("office_period", "expected"),
    [
        ("2027.01.20~2027.01.29", Period(date(2027, 1, 20), None, date(2027, 1, 29))),
        ("2027.01.11~2027.01.11", Period()),
        ("2027.01.13~2027.01.13", Period()),
        ("~", Period()),
    ],
)
def test_uses_office_period_only_if_it_ends_after_the_posted_date(office_period, expected):
    assert parse_post(addresses=(), office_period=office_period).window == expected


@pytest.mark.parametrize(
    "body",
    [
        "접수 장소 : 경기도 수원시 권선구 권중로 46",
        "□ 접수처<br>경기도 수원시 권선구 권중로 46",
        "문의 : GH 수원센터 031-000-0000",
        "문의 : 수원시 주거복지센터",
    ],
)
def test_ignores_the_city_of_an_office(body):
    detail = parse_post(addresses=(), body=body)

    assert detail.complex_locations + detail.text_locations == []


def test_reads_the_cities_that_an_office_serves():
    detail = parse_post(addresses=(), body="수원센터 : 031-000-0000[하남, 김포]")

    assert [location.region_code for location in detail.text_locations] == ["41450", "41570"]


def test_rejects_several_complexes_that_are_not_in_tabs():
    body = render_detail_page(GhPost(addresses=(SUWON_ADDRESS, HANAM_ADDRESS)))

    with pytest.raises(ParseError, match="2 complexes"):
        parse_detail_page(body.replace(b'id="tab', b'id="panel'))


@pytest.mark.parametrize(
    ("file_names", "expected_name"),
    [
        (["모집 포스터.pdf", "모집 공고문(수정).pdf"], "모집 공고문(수정).pdf"),
        (["공고문.hwp", "안내.pdf", "모집공고.PDF"], "모집공고.PDF"),
        (["공고 주택내역.pdf", "붙임1.pdf"], "붙임1.pdf"),
        (["공고문.pdf", "정정 공고문.pdf"], "정정 공고문.pdf"),
        (["공고문.hwp", "팸플릿.pdf"], None),
    ],
)
def test_selects_announcement_pdf(file_names, expected_name):
    file_links = "".join(render_file_link(name, index) for index, name in enumerate(file_names))

    pdf = parse_post(file_links=file_links).pdf

    assert (pdf and pdf.name) == expected_name


def test_takes_file_name_and_size_from_the_link_with_text():
    icon_link = render_file_link("")

    pdf = parse_post(file_links=icon_link + render_file_link("공고문.pdf") + icon_link).pdf

    assert (pdf.name, pdf.size_bytes) == ("공고문.pdf", 1000)


@pytest.mark.parametrize(
    ("origin", "expected_origin"),
    [("", "https://apply.gh.or.kr"), ("//apply-cdn.gh.or.kr", "https://apply-cdn.gh.or.kr")],
)
def test_resolves_attachment_on_the_site(origin, expected_origin):
    pdf = parse_post(file_links=render_file_link("공고문.pdf", origin=origin)).pdf

    assert pdf.url.startswith(f"{expected_origin}/sr/sr7150/selectFileDown.do?")


@pytest.mark.parametrize(
    "origin",
    [
        "https://other.test",
        "https://apply.gh.or.kr.other.test",
        "https://apply.gh.or.kr@other.test",
        "https://apply.gh.or.kr:8443",
        "ftp://apply.gh.or.kr",
    ],
)
def test_ignores_attachment_on_another_site(origin):
    assert parse_post(file_links=render_file_link("공고문.pdf", origin=origin)).pdf is None
