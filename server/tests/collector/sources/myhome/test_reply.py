import pytest

from app.announcements.content import SupplyUnit
from app.collector.http_client import ParseError
from app.collector.sources.myhome.reply import group_records, parse_reply
from tests.collector.support.api_replies import build_myhome_row, render_json, render_myhome_reply


def parse_post(item):
    [row] = group_records(parse_reply(render_myhome_reply(item, total_count=1)).records).rows
    return row


def test_accepts_single_record_as_an_object():
    assert parse_post(build_myhome_row()).source_id == "500"


def test_marks_amounts_as_minimums():
    row = parse_post([build_myhome_row(signguNm="화성시 동탄구", hsmpNm="A1블록")])

    assert row.embedded_detail.content.supply_units == [
        SupplyUnit(
            complex_name="A1블록",
            region_code="41590",
            district_code="41597",
            units=40,
            deposit_krw=15_000_000,
            monthly_rent_krw=120_000,
            is_minimum_amount=True,
        )
    ]


@pytest.mark.parametrize("name", ["lh", "LH.", "ＬＨ", "한국토지주택공사 경기남부지역본부"])
def test_normalizes_provider_name(name):
    assert parse_post([build_myhome_row(suplyInsttNm=name)]).provider == "LH"


def test_reads_zero_as_unknown():
    record = build_myhome_row(signguNm="", hsmpNm="", sumSuplyCo=0, rentGtn=0, mtRntchrg=0)

    assert parse_post([record]).embedded_detail.content.supply_units == []


def test_omits_complexes_in_other_provinces():
    row = parse_post([build_myhome_row(brtcNm="광주광역시", signguNm="북구"), build_myhome_row()])

    assert [unit.region_code for unit in row.embedded_detail.content.supply_units] == ["41570"]


@pytest.mark.parametrize(
    ("title", "expected_codes"),
    [("김포 까치 입주자 모집", ["41480", "41570"]), ("파주 입주자 모집", ["41480"])],
)
def test_adds_a_city_to_the_address_only_if_title_and_complex_both_name_it(title, expected_codes):
    row = parse_post([build_myhome_row(pblancNm=title, signguNm="파주시", hsmpNm="김포 까치")])

    assert [item.region_code for item in row.embedded_detail.complex_locations] == expected_codes


def test_classifies_record_without_rental_fields_as_presale():
    record = build_myhome_row()
    del record["suplyTyNm"], record["rentGtn"], record["mtRntchrg"]

    assert parse_post([record]).supply_type == "presale"


def test_reads_no_data_code_as_empty():
    assert parse_reply(render_myhome_reply([], total_count=0)).records == []


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ({"header": {"resultCode": "99"}}, "resultCode='99'"),
        ({"header": {"resultCode": "00"}}, "no response.body.totalCount"),
        ({"header": {"resultCode": "00"}, "body": {"totalCount": "3"}}, "totalCount=3 but no item"),
    ],
)
def test_rejects_failed_reply(response, expected_error):
    with pytest.raises(ParseError, match=expected_error):
        parse_reply(render_json({"response": response}))
