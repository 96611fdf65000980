"""The banners that the app shows in the announcement list."""

from fastapi import APIRouter, Request

from app.ads.schemas import AdList

router = APIRouter(tags=["ads"])


@router.get("/ads")
async def list_ads(request: Request) -> AdList:
    ads: AdList = request.app.state.ads
    return ads
