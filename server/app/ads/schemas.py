"""The operator's banner configuration, which is also the response body of `GET /ads`."""

from pydantic import HttpUrl

from app.schemas import ApiModel


class Ad(ApiModel):
    id: str
    advertiser: str
    headline: str
    description: str
    url: HttpUrl


class AdList(ApiModel):
    items: list[Ad]
