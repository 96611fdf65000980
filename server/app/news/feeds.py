"""The feeds that the worker polls."""

from dataclasses import dataclass

from app.config import Settings
from app.news.schemas import NewsTag


@dataclass(frozen=True)
class NewsFeed:
    name: str
    """The job's name, and the source's name in `GET /health`."""
    publisher: str
    url: str
    default_tag: NewsTag = NewsTag.POLICY
    key_parameter: str | None = None
    """The query parameter of a link that identifies the article. The other parameters can vary."""


def list_feeds(settings: Settings) -> list[NewsFeed]:
    ministry_feed = NewsFeed(
        name="molit_news",
        publisher="국토교통부",
        url=str(settings.molit_news_feed_url),
        key_parameter="id",
    )
    gyeonggi_feed = NewsFeed(
        name="gyeonggi_news",
        publisher="경기도",
        url=str(settings.gyeonggi_news_feed_url),
        default_tag=NewsTag.GYEONGGI,
        key_parameter="number",
    )
    extra_feeds = [
        NewsFeed(name=f"news:{publisher}", publisher=publisher, url=str(url))
        for publisher, url in settings.extra_news_feeds.items()
    ]
    return [ministry_feed, gyeonggi_feed, *extra_feeds]
