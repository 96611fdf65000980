import pytest

from app.collector.http_client import UpstreamError
from app.collector.sources.lh.list_reply import parse_list_reply
from tests.collector.support.api_replies import (
    LH_POST_URL,
    build_lh_row,
    render_json,
    render_lh_reply,
)


def parse_row(**overrides):
    [row] = parse_list_reply(render_lh_reply(dsList=[build_lh_row(**overrides)])).rows
    return row


def test_keeps_the_parameters_of_the_detail_request():
    assert parse_row().detail_params == {
        "PAN_ID": "0100",
        "SPL_INF_TP_CD": "062",
        "CCR_CNNT_SYS_DS_CD": "03",
        "UPP_AIS_TP_CD": "06",
        "AIS_TP_CD": "07",
    }


@pytest.mark.parametrize("url", [None, "", "javascript:void(0)"])
def test_builds_source_url_when_the_reply_has_no_web_url(url):
    assert parse_row(DTL_URL=url).source_url.startswith(f"{LH_POST_URL}0100&")


@pytest.mark.parametrize(
    ("title", "expected"), [("단지내상가 분양 공고", False), ("임대상가 입점자 모집", True)]
)
def test_shop_auction_is_a_recruitment_only_for_a_lease(title, expected):
    assert parse_row(AIS_TP_CD="23", PAN_NM=title).is_recruitment is expected


@pytest.mark.parametrize("data_sets", [{}, {"dsList": []}])
def test_reads_empty_result(data_sets):
    assert parse_list_reply(render_lh_reply(**data_sets)).rows == []


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ([{"resHeader": [{"SS_CODE": "N"}]}], "SS_CODE='N'"),
        ([], "SS_CODE=None"),
        ({"dsList": []}, "not an array"),
        ([{"dsList": [1]}], "not an object"),
        ({"cmmMsgHeader": {"returnReasonCode": "31"}}, "DATA_GO_KR_SERVICE_KEY has expired"),
    ],
)
def test_rejects_failed_reply(reply, expected_error):
    with pytest.raises(UpstreamError, match=expected_error):
        parse_list_reply(render_json(reply))
