"""One polling job for each news feed, so that a broken feed does not delay the others."""

import asyncio
from functools import partial

from app.collector.http_client import UpstreamClient
from app.context import ServerContext
from app.health.service import track_source
from app.news.feeds import NewsFeed, list_feeds
from app.news.parsing import parse_feed
from app.news.service import save_housing_entries
from app.scheduling import Job

# The official feeds hold only their latest 10 items, of all subjects.
POLL_SECONDS = 15 * 60
MAX_FEED_BYTES = 2 * 1024 * 1024


def create_news_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    return [
        Job(feed.name, POLL_SECONDS, partial(collect_feed, context, client, feed))
        for feed in list_feeds(context.settings)
    ]


async def collect_feed(context: ServerContext, client: UpstreamClient, feed: NewsFeed) -> None:
    async with track_source(context, feed.name):
        body = await client.fetch_page(feed.url, MAX_FEED_BYTES)
        # Parsing is CPU-bound, and the event loop also dispatches pushes.
        entries = await asyncio.to_thread(parse_feed, body)
        async with context.create_session() as session, session.begin():
            await save_housing_entries(session, feed, entries, context.clock())
