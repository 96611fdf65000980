from datetime import date, time

import pytest

from app.announcements.content import EligibilityItem, SupplyUnit
from app.collector.dates import Period
from app.collector.sources.lh.detail_reply import parse_detail_replies
from tests.collector.support.api_replies import (
    build_lh_detail,
    build_lh_supply_row,
    render_lh_reply,
)

FILE_URL = "https://apply.lh.or.kr/lhapply/lhFile.do?fileid="
SALE_SCHEDULE = [
    {"HS_SBSC_ACP_TRG_CD_NM": target, "ACP_DTTM": period, "PZWR_ANC_DT": "20270210"}
    for target, period in [
        ("신혼부부", "2027.01.25 10:00 ~ 2027.01.25 17:00"),
        ("다자녀", "2027.01.25 10:00 ~ 2027.01.25 17:00"),
        ("일반공급", "2027.01.26 09:00 ~ 2027.01.27 16:00"),
    ]
]


def parse_data_sets(detail=None, supply=None):
    return parse_detail_replies(render_lh_reply(**detail or {}), render_lh_reply(**supply or {}))


def build_file_record(label, url):
    return {"SL_PAN_AHFL_DS_CD_NM": label, "CMN_AHFL_NM": "모집.pdf", "AHFL_URL": url}


def test_reads_rental_row_with_the_count_of_this_round():
    detail = parse_data_sets(
        build_lh_detail(), {"dsList01": [build_lh_supply_row(SBD_LGO_NM="까치")]}
    )

    assert detail.content.supply_units == [
        SupplyUnit(
            complex_name="까치",
            region_code="41570",
            district_code="41570",
            unit_type="36A",
            category="청년",
            exclusive_area_m2=36.5,
            units=40,
        )
    ]


@pytest.mark.parametrize(
    ("supply", "expected"),
    [
        ({"dsList01": [{"SIL_AMT": "500000000"}]}, SupplyUnit(sale_price_krw=500_000_000)),
        (
            {"dsList02": [{"LS_GMY": "48000000", "MM_RFE": "450000"}]},
            SupplyUnit(deposit_krw=48_000_000, monthly_rent_krw=450_000),
        ),
        (
            {"dsList01": [{"LS_GMY": "200000000"}], "dsList01Nm": [{"LS_GMY": "평균분양가격(원)"}]},
            SupplyUnit(sale_price_krw=200_000_000),
        ),
    ],
)
def test_reads_amounts_of_each_schema(supply, expected):
    assert parse_data_sets(supply=supply).content.supply_units == [expected]


@pytest.mark.parametrize(
    ("field_name", "values"),
    [
        ("SGG_NM", ["인천광역시 부평구", "경기도 부천시 소사구"]),
        ("SBD_LGO_NM", ["매입주택(인천부평구)", "매입주택(경기부천시소사구)"]),
    ],
)
def test_omits_purchased_homes_in_other_provinces(field_name, values):
    rows = [{field_name: value, "LTR_SPL_RMNO": "3"} for value in values]

    detail = parse_data_sets(supply={"dsList01": rows})

    assert [unit.district_code for unit in detail.content.supply_units] == ["41194"]


def test_keeps_gyeonggi_complex_whose_name_starts_like_another_province():
    supply = {"dsList01": [build_lh_supply_row(SBD_LGO_NM="경남아너스빌")]}

    assert len(parse_data_sets(build_lh_detail(), supply).content.supply_units) == 1


def test_window_spans_all_applicant_categories():
    window = parse_data_sets({"dsSplScdl": SALE_SCHEDULE}).window

    assert window == Period(date(2027, 1, 25), time(10), date(2027, 1, 27), time(16))


def test_reads_both_dates_of_an_unusually_written_period():
    record = {"ACP_DTTM": "2027-01-25T10:00 ~ 2027-01-27T16:00"}

    window = parse_data_sets({"dsSplScdl": [record]}).window

    assert (window.start_date, window.end_date) == (date(2027, 1, 25), date(2027, 1, 27))


def test_names_categories_only_in_steps_whose_dates_differ():
    steps = parse_data_sets({"dsSplScdl": SALE_SCHEDULE}).content.schedule_steps

    assert [step.label for step in steps] == [
        "신청 접수 (신혼부부, 다자녀)",
        "신청 접수 (일반공급)",
        "당첨자 발표",
    ]


def test_ignores_placeholder_date():
    assert (
        parse_data_sets({"dsSplScdl": [{"PZWR_ANC_DT": "9999.01.01"}]}).content.schedule_steps == []
    )


def test_reads_eligibility_with_its_line_breaks():
    record = {"PAN_ETC_INF_CD_NM": "1순위", "ETC_CTS": "① 수급자\r\n\r\n ② 한부모가족"}

    items = parse_data_sets({"dsEtcList": [record]}).content.eligibility_items

    assert items == [EligibilityItem(category="1순위", text="① 수급자\n② 한부모가족", order=0)]


def test_prefers_corrected_pdf():
    labels = ("기타 첨부파일", "공고문(PDF)", "정정공고문(PDF)")
    records = [build_file_record(label, f"{FILE_URL}{index}") for index, label in enumerate(labels)]

    assert parse_data_sets({"dsAhflInfo": records}).pdf.url == f"{FILE_URL}2"


def test_ignores_attachment_on_another_site():
    record = build_file_record("공고문(PDF)", "https://other.test/file.pdf")

    assert parse_data_sets({"dsAhflInfo": [record]}).pdf is None
