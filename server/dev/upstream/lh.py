"""The fake of LH's list, detail and supply APIs, and of the pages that they link to."""

from datetime import timedelta
from typing import Annotated, NamedTuple

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic import BaseModel, Field, PositiveInt

from app.announcements.enums import SupplyType
from app.clock import KST
from dev.upstream.lh_data_sets import (
    COMPACT_DATE_FORMAT,
    DOTTED_DATE_FORMAT,
    DataSets,
    Row,
    build_detail_data_sets,
    build_supply_row,
    format_dates,
)
from dev.upstream.pages import render_detail_page
from dev.upstream.post_content import create_pdf_response
from dev.upstream.posts import Post, find_post, get_page_slice, sort_newest_first
from dev.upstream.sites import FakeSites, SitesDep

FILE_PATH = "/lhapply/lhFile.do"
DEFAULT_SEARCH_PERIOD = timedelta(days=61)
REVISION_DELAY = timedelta(days=2)


class TypeFields(NamedTuple):
    UPP_AIS_TP_CD: str
    UPP_AIS_TP_NM: str
    AIS_TP_CD: str
    AIS_TP_CD_NM: str
    SPL_INF_TP_CD: str
    CCR_CNNT_SYS_DS_CD: str = "03"


TYPE_FIELDS = {
    SupplyType.HAPPY: TypeFields("06", "임대주택", "10", "행복주택", "063"),
    SupplyType.NATIONAL: TypeFields("06", "임대주택", "07", "국민임대", "062"),
    SupplyType.INTEGRATED: TypeFields("06", "임대주택", "48", "통합공공임대", "062"),
    SupplyType.PERMANENT: TypeFields("06", "임대주택", "09", "영구임대", "062"),
    SupplyType.OTHER: TypeFields("06", "임대주택", "08", "공공임대", "060"),
    SupplyType.PURCHASED: TypeFields("13", "주거복지", "26", "매입임대", "144"),
    # The real `AIS_TP_CD` of 전세임대 is not known.
    SupplyType.JEONSE: TypeFields("13", "주거복지", "17", "전세임대", "137"),
    SupplyType.COMMERCIAL: TypeFields("22", "상가", "24", "임대상가(추첨)", "221"),
    SupplyType.PRESALE: TypeFields("05", "분양주택", "05", "분양주택", "050", "02"),
}

PostId = Annotated[int, Query(alias="PAN_ID")]

router = APIRouter()


class ListQuery(BaseModel):
    page_number: PositiveInt = Field(alias="PAGE")
    page_size: PositiveInt = Field(alias="PG_SZ")
    group_code: str | None = Field(default=None, alias="UPP_AIS_TP_CD")
    start_date: str | None = Field(default=None, alias="PAN_ST_DT")


@router.get("/B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1")
async def get_lh_list(
    request: Request, sites: SitesDep, query: Annotated[ListQuery, Query()]
) -> JSONResponse:
    start_date = query.start_date or f"{sites.today - DEFAULT_SEARCH_PERIOD:%Y%m%d}"
    posts = [
        post
        for post in sort_newest_first(list_versions(sites))
        if query.group_code in (None, TYPE_FIELDS[post.supply_type].UPP_AIS_TP_CD)
        and f"{post.posted_date:%Y%m%d}" >= start_date
    ]
    rows = [
        build_list_row(request, sites, post) | {"RNUM": str(number), "ALL_CNT": str(len(posts))}
        for number, post in enumerate(posts, start=1)
    ]
    page_rows = rows[get_page_slice(query.page_number, query.page_size)]
    return create_api_response(request, sites, {"dsList": page_rows})


@router.get("/B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1")
async def get_lh_detail(request: Request, sites: SitesDep, post_id: PostId) -> JSONResponse:
    post = find_post(list_versions(sites), post_id)
    data_sets = build_detail_data_sets(post, build_file_url(request, post))
    return create_api_response(request, sites, data_sets)


@router.get("/B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1")
async def get_lh_supply(request: Request, sites: SitesDep, post_id: PostId) -> JSONResponse:
    post = find_post(list_versions(sites), post_id)
    rows = [
        build_supply_row(post, housing, unit)
        for housing in post.complexes
        for unit in housing.units
    ]
    return create_api_response(request, sites, {"dsList01": rows})


@router.get("/lhapply/apply/wt/wrtanc/selectWrtancInfo.do")
async def get_lh_page(
    request: Request, sites: SitesDep, post_id: Annotated[int, Query(alias="panId")]
) -> HTMLResponse:
    post = find_post(list_versions(sites), post_id)
    return HTMLResponse(render_detail_page(post, sites.today, build_file_url(request, post)))


@router.get(FILE_PATH)
def get_lh_file(sites: SitesDep, post_id: Annotated[int, Query(alias="fileid")]) -> Response:
    return create_pdf_response(find_post(list_versions(sites), post_id))


def list_versions(sites: FakeSites) -> list[Post]:
    """LH posts a revision under a new id and keeps the original listed."""
    originals = [post.model_copy(update={"revision_tag": None}) for post in sites.lh_posts]
    revisions = [
        post.model_copy(update={"id": post.id + 1}) for post in sites.lh_posts if post.revision_tag
    ]
    return originals + revisions


def build_list_row(request: Request, sites: FakeSites, post: Post) -> Row:
    corrected_ids = {sample.id for sample in sites.lh_posts if sample.revision_tag == "정정공고"}
    is_superseded = post.id in corrected_ids and not post.is_closed(sites.today)
    version_date = post.posted_date + REVISION_DELAY if post.revision_tag else post.posted_date
    return {
        "PAN_ID": str(post.id),
        "PAN_NM": post.tagged_title,
        "PAN_SS": "정정공고중" if is_superseded else post.get_status_label(sites.today),
        "CNP_CD_NM": "경기도",
        "DTL_URL": build_page_url(request, post),
        "DTL_URL_MOB": build_page_url(request, post),
        **format_dates(COMPACT_DATE_FORMAT, PAN_DT=post.posted_date),
        **format_dates(DOTTED_DATE_FORMAT, PAN_NT_ST_DT=version_date, CLSG_DT=post.apply_end),
        **TYPE_FIELDS[post.supply_type]._asdict(),
    }


def build_page_url(request: Request, post: Post) -> str:
    return f"{request.url_for('get_lh_page')}?panId={post.id}"


def build_file_url(request: Request, post: Post) -> str:
    return f"{request.url_for('get_lh_file')}?fileid={post.id}"


def create_api_response(request: Request, sites: FakeSites, data_sets: DataSets) -> JSONResponse:
    search = {name: value for name, value in request.query_params.items() if name != "serviceKey"}
    header = {"SS_CODE": "Y", "RS_DTTM": f"{sites.clock().astimezone(KST):%Y%m%d%H%M%S}"}
    return JSONResponse([{"dsSch": [search]}, data_sets | {"resHeader": [header]}])
