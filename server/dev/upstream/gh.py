"""The fake of GH 청약센터's three boards."""

from math import ceil
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse

from app.announcements.enums import SupplyType
from dev.upstream.pages import render_detail_page, render_list_page, render_list_row
from dev.upstream.post_content import create_pdf_response
from dev.upstream.posts import find_post, get_page_slice, sort_newest_first
from dev.upstream.sites import SitesDep

PAGE_SIZE = 10
RENTAL_BOARD = "sr7150"
BOARD_BY_SUPPLY_TYPE = {SupplyType.PURCHASED: "sr7155", SupplyType.COMMERCIAL: "sr7170"}

PostId = Annotated[int, Query(alias="pbancNo")]

router = APIRouter()


@router.get("/sb/sr/{board}/selectPbancRentHouseList.do")
@router.get("/sb/sr/{board}/selectPbancRentSopsrtList.do")
async def get_gh_list(
    sites: SitesDep, board: str, page_number: Annotated[int, Query(alias="pageIndex", ge=1)] = 1
) -> HTMLResponse:
    posts = [
        post
        for post in sort_newest_first(sites.get_listed_gh_posts(board, page_number))
        if BOARD_BY_SUPPLY_TYPE.get(post.supply_type, RENTAL_BOARD) == board
    ]
    rows = [render_list_row(post, number, sites.today) for number, post in enumerate(posts, 1)]
    page_rows = rows[get_page_slice(page_number, PAGE_SIZE)]
    page_count = ceil(len(rows) / PAGE_SIZE)
    return HTMLResponse(render_list_page(page_rows, len(rows), page_number, page_count))


@router.get("/sb/sr/{board}/selectPbancDetailView.do")
async def get_gh_detail(
    request: Request, sites: SitesDep, board: str, post_id: PostId
) -> HTMLResponse:
    post = find_post(sites.gh_posts, post_id)
    pdf_url = request.url_for("get_gh_file", board=board).include_query_params(
        pbancNo=post.id,
        atchFileSn=post.id,
        atchFileDtlSn=1,
        mode=1,
        v=f"{post.posted_date:%Y%m%d}090000",
    )
    return HTMLResponse(
        render_detail_page(post, sites.today, str(pdf_url) if post.has_pdf else None)
    )


@router.get("/sr/{board}/selectFileDown.do")
def get_gh_file(sites: SitesDep, post_id: PostId) -> Response:
    return create_pdf_response(find_post(sites.gh_posts, post_id))
