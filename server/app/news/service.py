"""Stores housing articles without duplicates, and reads the newest."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from hashlib import sha256

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import acquire_transaction_lock
from app.news.classification import classify_title, is_housing_title
from app.news.feeds import NewsFeed
from app.news.models import NewsArticle
from app.news.parsing import FeedEntry
from app.news.schemas import NewsItem

MAX_ITEM_COUNT = 100
# Shorter than a week, because weekly statistics reuse their title.
DUPLICATE_TITLE_WINDOW = timedelta(days=3)


async def list_news_items(session: AsyncSession) -> list[NewsItem]:
    articles = await session.exec(
        select(NewsArticle)
        .order_by(col(NewsArticle.published_at).desc(), col(NewsArticle.id))
        .limit(MAX_ITEM_COUNT)
    )
    return [NewsItem.model_validate(article, from_attributes=True) for article in articles]


async def save_housing_entries(
    session: AsyncSession, feed: NewsFeed, entries: Iterable[FeedEntry], now: datetime
) -> None:
    # Feeds are collected concurrently, and two of them can carry the same release.
    await acquire_transaction_lock(session, "news_articles")
    for entry in entries:
        if is_housing_title(entry.title):
            await save_entry(session, feed, entry, now)


async def save_entry(
    session: AsyncSession, feed: NewsFeed, entry: FeedEntry, now: datetime
) -> None:
    article_id = create_article_id(feed, entry)
    stored_article = await session.get(NewsArticle, article_id)
    # A missing or future date becomes the time of the first fetch, so that the article ages.
    published_at = stored_article.published_at if stored_article else now
    if entry.published_at and entry.published_at <= now:
        published_at = entry.published_at
    article = NewsArticle(
        id=article_id,
        title=entry.title,
        title_key="".join(filter(str.isalnum, entry.title.casefold())),
        source=feed.publisher,
        published_at=published_at,
        tag=classify_title(entry.title, feed.default_tag),
        summary=entry.summary,
        url=str(entry.url),
    )
    if stored_article or not await has_duplicate(session, article):
        await session.merge(article)


def create_article_id(feed: NewsFeed, entry: FeedEntry) -> str:
    query = dict(entry.url.query_params())
    key = query.get(feed.key_parameter or "") or entry.guid or entry.url
    return sha256(f"{feed.name} {key}".encode()).hexdigest()[:16]


async def has_duplicate(session: AsyncSession, article: NewsArticle) -> bool:
    duplicate_ids = await session.exec(
        select(NewsArticle.id).where(
            NewsArticle.title_key == article.title_key,
            col(NewsArticle.published_at).between(
                article.published_at - DUPLICATE_TITLE_WINDOW,
                article.published_at + DUPLICATE_TITLE_WINDOW,
            ),
        )
    )
    return duplicate_ids.first() is not None
