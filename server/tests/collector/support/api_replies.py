"""Builds LH and 마이홈 replies. By default they describe the same post in Gimpo."""

import json

TITLE = "김포 까치 국민임대주택 예비입주자 모집('27.01)"
LH_POST_URL = "https://apply.lh.or.kr/lhapply/apply/wt/wrtanc/selectWrtancInfo.do?panId="


def render_json(value):
    return json.dumps(value, ensure_ascii=False).encode()


def render_lh_reply(**data_sets):
    return render_json([{"dsSch": [{}]}, {"resHeader": [{"SS_CODE": "Y"}], **data_sets}])


def build_lh_row(pan_id="0100", **overrides):
    return {
        "PAN_ID": pan_id,
        "PAN_NM": TITLE,
        "PAN_DT": "20270113",
        "PAN_NT_ST_DT": "2027.01.13",
        "CLSG_DT": "2027.01.27",
        "PAN_SS": "공고중",
        "UPP_AIS_TP_CD": "06",
        "AIS_TP_CD": "07",
        "AIS_TP_CD_NM": "국민임대",
        "SPL_INF_TP_CD": "062",
        "CCR_CNNT_SYS_DS_CD": "03",
        "DTL_URL": LH_POST_URL + pan_id,
    } | overrides


def build_lh_detail(address="경기도 김포시 구래동"):
    return {
        "dsSbd": [{"LCC_NT_NM": "김포 까치 국민임대", "LGDN_ADR": address}],
        "dsSplScdl": [
            {"SBSC_ACP_ST_DT": "2027.01.25", "SBSC_ACP_CLSG_DT": "2027.01.27", "ACP_DTTM": "~"}
        ],
    }


def build_lh_supply_row(**overrides):
    return {
        "SBD_LGO_NM": "김포 까치 국민임대",
        "HTY_NNA": "36A(청년)",
        "DDO_AR": "36.5",
        "NOW_HSH_CNT": "40",
        "HSH_CNT": "300",
        "LS_GMY": "공고문 참조",
        "RFE": "공고문 참조",
    } | overrides


def render_myhome_reply(item, total_count):
    body = {"totalCount": str(total_count), "item": item}
    response = {"header": {"resultCode": "00"}, "body": body}
    return render_json({"response": response if total_count else {"header": {"resultCode": "03"}}})


def build_myhome_row(post_id="500", pan_id="0100", **overrides):
    return {
        "pblancId": post_id,
        "beforePblancId": "",
        "sttusNm": "일반공고",
        "pblancNm": TITLE.replace("'", "‘"),
        "suplyInsttNm": "LH",
        "suplyTyNm": "국민임대",
        "rcritPblancDe": "20270113",
        "beginDe": "20270125",
        "endDe": "20270127",
        "brtcNm": "경기도",
        "signguNm": "김포시",
        "hsmpNm": "김포 까치",
        "sumSuplyCo": 40,
        "rentGtn": 15_000_000,
        "mtRntchrg": 120_000,
        "url": LH_POST_URL + pan_id,
    } | overrides
