"""The fake of 마이홈's rental and sale APIs, which list current LH and municipal posts."""

from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic import BaseModel, Field, PositiveInt

from app.announcements.enums import ScheduleStepKind, SupplyType
from dev.upstream.lh import build_page_url
from dev.upstream.lh_data_sets import COMPACT_DATE_FORMAT, format_dates
from dev.upstream.pages import TYPE_LABELS, render_detail_page
from dev.upstream.post_content import build_schedule
from dev.upstream.posts import HousingComplex, Post, find_post, get_page_slice, sort_newest_first
from dev.upstream.sites import FakeSites, SitesDep

ID_LENGTH = 5

router = APIRouter()


class PageQuery(BaseModel):
    page_number: PositiveInt = Field(default=1, alias="pageNo")
    page_size: PositiveInt = Field(default=10, alias="numOfRows")


@router.get("/1613000/HWSPR02/rsdtRcritNtcList")
async def list_myhome_rentals(
    request: Request, sites: SitesDep, query: Annotated[PageQuery, Query()]
) -> JSONResponse:
    return create_api_response(request, list_current_posts(sites, is_sale=False), query)


@router.get("/1613000/HWSPR02/ltRsdtRcritNtcList")
async def list_myhome_sales(
    request: Request, sites: SitesDep, query: Annotated[PageQuery, Query()]
) -> JSONResponse:
    return create_api_response(request, list_current_posts(sites, is_sale=True), query)


@router.get("/hws/portal/sch/selectRsdtRcritNtcDetailView.do")
async def get_myhome_page(
    sites: SitesDep, post_id: Annotated[int, Query(alias="pblancId")]
) -> HTMLResponse:
    post = find_post(sites.lh_posts + sites.municipal_posts, post_id)
    return HTMLResponse(render_detail_page(post, sites.today, pdf_url=None))


def list_current_posts(sites: FakeSites, is_sale: bool) -> list[Post]:
    return [
        post
        for post in sort_newest_first(sites.lh_posts + sites.municipal_posts)
        if (post.supply_type is SupplyType.PRESALE) == is_sale
        and post.supply_type is not SupplyType.COMMERCIAL
        and post.revision_tag != "취소공고"
        and not post.is_closed(sites.today)
    ]


def create_api_response(request: Request, posts: list[Post], query: PageQuery) -> JSONResponse:
    rows = [
        build_post_fields(request, post) | build_complex_fields(post, housing) | {"houseSn": number}
        for post in posts
        for number, housing in enumerate(post.complexes, start=1)
    ]
    page_rows = rows[get_page_slice(query.page_number, query.page_size)]
    if not page_rows:
        header = {"resultCode": "03", "resultMsg": "NODATA_ERROR"}
        return JSONResponse({"response": {"header": header}})
    header = {"resultCode": "00", "resultMsg": "NORMAL SERVICE"}
    body = {
        "totalCount": str(len(rows)),
        "numOfRows": str(query.page_size),
        "pageNo": str(query.page_number),
        "item": page_rows,
    }
    return JSONResponse({"response": {"header": header, "body": body}})


def build_post_fields(request: Request, post: Post) -> dict[str, object]:
    page_url = f"{request.url_for('get_myhome_page')}?pblancId={post.id}"
    return {
        "pblancId": str(post.id)[-ID_LENGTH:],
        "beforePblancId": "",
        "sttusNm": "일반공고",
        "pblancNm": post.title,
        "suplyInsttNm": post.provider,
        "url": build_page_url(request, post) if post.provider == "LH" else page_url,
        "pcUrl": page_url,
        "mobileUrl": page_url,
        **format_dates(
            COMPACT_DATE_FORMAT,
            rcritPblancDe=post.posted_date,
            beginDe=post.apply_start,
            endDe=post.apply_end,
            przwnerPresnatnDe=build_schedule(post)[ScheduleStepKind.FINAL_RESULT].date,
        ),
    }


def build_complex_fields(post: Post, housing: HousingComplex) -> dict[str, object]:
    cheapest_unit = min(housing.units, key=lambda unit: unit.amount_krw)
    down_payment_krw = cheapest_unit.amount_krw // 10
    fields: dict[str, object] = {
        "hsmpNm": housing.name,
        "brtcNm": "경기도",
        "signguNm": housing.region_name,
        "fullAdres": housing.address,
        "sumSuplyCo": housing.unit_count,
        "enty": down_payment_krw,
        "prtpay": 0,
        "surlus": cheapest_unit.amount_krw - down_payment_krw,
    }
    if post.supply_type is SupplyType.PRESALE:
        return fields
    return fields | {
        "suplyTyNm": TYPE_LABELS[post.supply_type],
        "rentGtn": cheapest_unit.amount_krw,
        "mtRntchrg": cheapest_unit.monthly_rent_krw or 0,
    }
