"""The route that posts a new announcement on the fake GH site."""

from datetime import date, timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, HTTPException
from pydantic import AfterValidator, Field

from app.announcements.enums import SupplyType
from app.regions.table import REGION_BY_CODE, Region
from app.schemas import ApiModel
from app.text import clean_text
from dev.upstream.pages import TYPE_LABELS
from dev.upstream.posts import HousingComplex, Post, Unit
from dev.upstream.sites import FakeSites, SitesDep

COMPLEX_NAMES = ("새빛마을", "한울마을", "푸른들마을", "해오름마을", "솔바람마을", "가온마을")
DEFAULT_NOTICE_PERIOD = timedelta(days=7)
DEFAULT_WINDOW_LENGTH = timedelta(days=2)
DEFAULT_DEPOSIT_KRW = 25_000_000
DEFAULT_MONTHLY_RENT_KRW = 118_000
# The default amounts of the types that have no monthly rent.
LUMP_SUM_KRW = {SupplyType.LONG_TERM_JEONSE: 186_000_000, SupplyType.PRESALE: 324_000_000}

router = APIRouter()


def check_region_code(code: str) -> str:
    if code not in REGION_BY_CODE:
        raise ValueError("regionCode must be the code of a city or county, such as 41110")
    return code


class PublishRequest(ApiModel):
    supply_type: SupplyType
    region_code: Annotated[str, AfterValidator(check_region_code)]
    title: Annotated[str, Field(max_length=200), AfterValidator(clean_text)] | None = None
    apply_start: date | None = None
    apply_end: date | None = None
    # The PDF states deposits in thousands of won.
    deposit_krw: Annotated[int, Field(gt=0, multiple_of=1000)] | None = None


class PublishResponse(ApiModel):
    announcement_id: str
    title: str


@router.post("/dev/announcements")
async def publish_announcement(sites: SitesDep, request: PublishRequest) -> PublishResponse:
    post = build_post(sites, request)
    sites.add_published_post(post)
    return PublishResponse(announcement_id=f"gh-{post.id}", title=post.title)


def build_post(sites: FakeSites, request: PublishRequest) -> Post:
    apply_start, apply_end = resolve_window(request, sites.today)
    region = REGION_BY_CODE[request.region_code]
    # Posts of one day with equal titles share one push, so each title gets its own complex.
    cycle_count, name_index = divmod(len(sites.published_posts), len(COMPLEX_NAMES))
    complex_name = f"{COMPLEX_NAMES[name_index]} {cycle_count + 1}단지"
    type_label = TYPE_LABELS[request.supply_type]
    return Post(
        # A timestamp, because the collector never pushes an id that its database already holds.
        id=max(int(sites.clock().timestamp()), *(post.id + 1 for post in sites.gh_posts)),
        provider="GH",
        title=request.title or f"{region.korean_name} {complex_name} {type_label} 입주자 모집공고",
        supply_type=request.supply_type,
        posted_date=sites.today,
        apply_start=apply_start,
        apply_end=apply_end,
        complexes=(build_complex(request, region, complex_name),),
    )


def resolve_window(request: PublishRequest, today: date) -> tuple[date, date]:
    if request.apply_end is None:
        apply_start = request.apply_start or today + DEFAULT_NOTICE_PERIOD
        return apply_start, apply_start + DEFAULT_WINDOW_LENGTH
    apply_start = request.apply_start or request.apply_end - DEFAULT_WINDOW_LENGTH
    if apply_start > request.apply_end:
        raise HTTPException(HTTPStatus.UNPROCESSABLE_ENTITY, "applyStart is after applyEnd")
    return apply_start, request.apply_end


def build_complex(request: PublishRequest, region: Region, name: str) -> HousingComplex:
    lump_sum_krw = LUMP_SUM_KRW.get(request.supply_type)
    unit = Unit(
        unit_type="36A",
        category="소상공인" if request.supply_type is SupplyType.COMMERCIAL else "청년",
        area_m2=36.54,
        unit_count=48,
        amount_krw=request.deposit_krw or lump_sum_krw or DEFAULT_DEPOSIT_KRW,
        monthly_rent_krw=None if lump_sum_krw else DEFAULT_MONTHLY_RENT_KRW,
    )
    area_names = [region.korean_name, *(district.korean_name for district in region.districts[:1])]
    address = f"경기도 {' '.join(area_names)} 중앙로 120"
    return HousingComplex(name=name, address=address, units=(unit,))
