"""Selects the posts whose detail is due, stores each result and schedules the next refresh."""

from collections.abc import Sequence
from datetime import datetime, time, timedelta

from sqlmodel import col, select

from app.announcements.store import lock_announcements
from app.clock import KST, to_korean_date
from app.collector.models import SourcePost
from app.collector.posts import PostDetail
from app.collector.publishing import DETAIL_TIMEOUT, publish_announcement
from app.context import ServerContext
from app.notifications.outbox import is_closed

REFRESH_INTERVAL = timedelta(hours=1)
# Each further failure lengthens the retry delay by this step, which protects the API quotas.
RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_INACTIVE_FAILURE_COUNT = 10


async def find_due_posts(context: ServerContext, source_name: str) -> Sequence[SourcePost]:
    """Order the posts so that a backlog or a failing post never delays a push."""
    statement = (
        select(SourcePost)
        .where(SourcePost.source_name == source_name, col(SourcePost.refresh_at) <= context.clock())
        .order_by(
            col(SourcePost.is_push_pending).desc(),
            col(SourcePost.failure_count),
            col(SourcePost.refresh_at),
            col(SourcePost.posted_date).desc(),
            col(SourcePost.source_id).desc(),
        )
    )
    async with context.create_session() as session:
        return (await session.exec(statement)).all()


async def store_refresh(
    context: ServerContext, due_post: SourcePost, detail: PostDetail | None, error: str | None
) -> None:
    """Store the post, its announcement and its pushes in one transaction.

    After a failure the stored detail stays, and the list row is still published.
    """
    async with context.create_session() as session:
        await lock_announcements(session)
        now = context.clock()
        post = await session.get_one(SourcePost, (due_post.source_name, due_post.source_id))
        post.detail = detail or post.detail
        post.failure_count = 0 if detail else post.failure_count + 1
        announcement = await publish_announcement(session, post.announcement_id, now)
        is_active = post.is_listed and announcement is not None and not is_closed(announcement, now)
        post.refresh_at = get_next_refresh_time(post, is_active, now)
        post.last_error = error if is_active else None
        await session.commit()


def get_next_refresh_time(post: SourcePost, is_active: bool, now: datetime) -> datetime | None:
    needs_detail = post.detail is None and post.failure_count < MAX_INACTIVE_FAILURE_COUNT
    if not is_active and not (needs_detail and post.is_listed):
        return None
    # The choice between two deadlines depends on the date.
    next_midnight = datetime.combine(to_korean_date(now) + timedelta(days=1), time.min, KST)
    refresh_times = [now + REFRESH_INTERVAL, next_midnight]
    if post.failure_count:
        refresh_times.append(now + RETRY_DELAY_STEP * (post.failure_count - 1))
    if post.is_push_pending and now < post.first_seen_at + DETAIL_TIMEOUT:
        refresh_times.append(post.first_seen_at + DETAIL_TIMEOUT)
    return min(refresh_times)


async def find_unresolved_errors(context: ServerContext, source_name: str) -> list[str]:
    """Return the errors of active posts, so that a source stays failing between their retries."""
    statement = select(SourcePost.last_error).where(
        SourcePost.source_name == source_name, col(SourcePost.last_error).is_not(None)
    )
    async with context.create_session() as session:
        return list(filter(None, await session.exec(statement)))
