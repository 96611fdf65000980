"""The fake of the ministry's apartment sale and rent APIs."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Response
from lxml import etree
from lxml.builder import E
from pydantic import BaseModel, Field, PositiveInt

from app.clock import get_current_time, to_korean_date
from app.prices.schemas import DealType
from dev.upstream.molit_rows import generate_rows

BLANK_VALUE = " "

router = APIRouter(prefix="/1613000")


class PageQuery(BaseModel):
    service_key: str = Field(alias="serviceKey")
    district_code: str = Field(alias="LAWD_CD")
    month: str = Field(alias="DEAL_YMD", pattern=r"^20[0-9]{2}(0[1-9]|1[0-2])$")
    page_number: PositiveInt = Field(default=1, alias="pageNo")
    page_size: PositiveInt = Field(default=10, alias="numOfRows")


@router.get("/RTMSDataSvcAptTradeDev/getRTMSDataSvcAptTradeDev")
async def list_sales(query: Annotated[PageQuery, Query()]) -> Response:
    return create_response(DealType.SALE, query)


@router.get("/RTMSDataSvcAptRent/getRTMSDataSvcAptRent")
async def list_leases(query: Annotated[PageQuery, Query()]) -> Response:
    return create_response(DealType.JEONSE, query)


def create_response(deal_type: DealType, query: PageQuery) -> Response:
    month_start = date.fromisoformat(f"{query.month}01")
    today = to_korean_date(get_current_time())
    rows = generate_rows(query.district_code, deal_type, month_start, today)
    body = render_page(rows, query.page_number, query.page_size)
    return Response(body, media_type="application/xml")


def render_page(rows: Sequence[Mapping[str, str]], page_number: int, page_size: int) -> bytes:
    """Serialize one page of `rows` in the ministry's wire format."""
    start_index = (page_number - 1) * page_size
    items = [
        E.item(*(E(name, value or BLANK_VALUE) for name, value in row.items()))
        for row in rows[start_index : start_index + page_size]
    ]
    root = E.response(
        E.header(E.resultCode("000"), E.resultMsg("OK")),
        E.body(
            E.items(*items),
            E.numOfRows(str(page_size)),
            E.pageNo(str(page_number)),
            E.totalCount(str(len(rows))),
        ),
    )
    return etree.tostring(root, encoding="utf-8", standalone=True)
