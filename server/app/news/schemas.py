"""The response body of `GET /news`."""

from datetime import datetime
from enum import StrEnum

from app.schemas import ApiModel


class NewsTag(StrEnum):
    POLICY = "policy"
    SUBSCRIPTION = "subscription"
    GYEONGGI = "gyeonggi"


class NewsItem(ApiModel):
    id: str
    title: str
    source: str
    published_at: datetime
    tag: NewsTag
    summary: str
    """Plain text with one paragraph per line. Empty when the feed has no summary."""
    url: str


class NewsList(ApiModel):
    items: list[NewsItem]
