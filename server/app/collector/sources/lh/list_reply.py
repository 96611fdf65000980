"""Parses a reply of LH's announcement list API."""

from urllib.parse import urlencode

from app.collector.classification import (
    classify_status,
    classify_supply_type,
    is_recruitment,
    is_revision_title,
)
from app.collector.fields import parse_optional_date, require_date, require_source_id, require_text
from app.collector.posts import ListPage, ListRow, Site, parse_list_rows
from app.collector.sources.data_go_kr import Record
from app.collector.sources.lh.envelope import OFFICIAL_URL, PROVIDER, parse_data_sets
from app.collector.supply import parse_integer
from app.collector.urls import parse_web_url
from app.text import clean_text

PAGE_SIZE = 100
DETAIL_PARAM_NAMES = ("PAN_ID", "SPL_INF_TP_CD", "CCR_CNNT_SYS_DS_CD", "UPP_AIS_TP_CD", "AIS_TP_CD")
# This `AIS_TP_CD` covers shop sales as well as the leases of older shops.
SHOP_AUCTION_TYPE_CODE = "23"
SUPERSEDED_STATUS_NAME = "정정공고중"


def parse_list_reply(body: bytes) -> ListPage:
    records = parse_data_sets(body)["dsList"]
    return parse_list_rows(records, parse_record, has_next_page(records))


def has_next_page(records: list[Record]) -> bool:
    if not records:
        return False
    row_number, total_count = (parse_integer(records[-1][name]) for name in ("RNUM", "ALL_CNT"))
    return row_number < total_count if row_number and total_count else len(records) >= PAGE_SIZE


def parse_record(record: Record) -> ListRow:
    title = require_text("PAN_NM", clean_text(record["PAN_NM"]))
    type_name = record["AIS_TP_CD_NM"] or record["UPP_AIS_TP_NM"]
    is_shop_sale = record["AIS_TP_CD"] == SHOP_AUCTION_TYPE_CODE and "임대" not in title
    return ListRow(
        site=Site.LH,
        source_id=require_source_id("PAN_ID", record["PAN_ID"]),
        provider=PROVIDER,
        title=title,
        supply_type=classify_supply_type(type_name, title),
        is_recruitment=is_recruitment(type_name, title) and not is_shop_sale,
        status=classify_status(record["PAN_SS"], title),
        source_url=str(parse_web_url(record["DTL_URL"]) or build_website_url(record)),
        posted_date=require_date("PAN_DT", record["PAN_DT"] or record["PAN_NT_ST_DT"]),
        has_original_date=bool(record["PAN_DT"]),
        deadline=parse_optional_date("CLSG_DT", record["CLSG_DT"]),
        is_revision=is_revision_title(title),
        is_superseded=record["PAN_SS"] == SUPERSEDED_STATUS_NAME,
        detail_params={name: record[name] for name in DETAIL_PARAM_NAMES},
    )


def build_website_url(record: Record) -> str:
    params = {
        "panId": record["PAN_ID"],
        "ccrCnntSysDsCd": record["CCR_CNNT_SYS_DS_CD"],
        "uppAisTpCd": record["UPP_AIS_TP_CD"],
        "aisTpCd": record["AIS_TP_CD"],
    }
    return f"{OFFICIAL_URL}/lhapply/apply/wt/wrtanc/selectWrtancInfo.do?{urlencode(params)}&mi=1026"
