"""Stores an announcement and its pushes. The caller holds the announcements lock and commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.models import Announcement
from app.announcements.store import save_announcement
from app.clock import to_korean_date
from app.collector.composition import compose_announcement
from app.collector.models import SourcePost
from app.notifications.outbox import enqueue_pushes, is_closed

# Regions depend on the detail, so a push waits this long for it before it relies on the title.
DETAIL_TIMEOUT = timedelta(minutes=30)
# The PDF job and `save_announcement` write the other fields.
COLLECTED_FIELDS = Announcement.model_fields.keys() - {"pdf_content", "lowest_prices", "updated_at"}


async def publish_announcement(
    session: AsyncSession, announcement_id: str, now: datetime
) -> Announcement | None:
    """Return None for a post in another province, which is not published."""
    statement = select(SourcePost).where(SourcePost.announcement_id == announcement_id)
    posts = (await session.exec(statement)).all()
    composed_announcement = compose_announcement(posts, now)
    if not composed_announcement.regions:
        return None
    announcement = await save_if_changed(session, composed_announcement, now)
    await push_if_due(session, announcement, posts, now)
    return announcement


async def save_if_changed(
    session: AsyncSession, latest: Announcement, now: datetime
) -> Announcement:
    stored = await session.get(Announcement, latest.id)
    if stored is None:
        await save_announcement(session, latest, now)
        return latest
    changes = {
        name: getattr(latest, name)
        for name in COLLECTED_FIELDS
        if getattr(latest, name) != getattr(stored, name)
    }
    if "pdf_version" in changes:
        changes["pdf_content"] = None
    if changes:
        await save_announcement(session, stored.sqlmodel_update(changes), now)
    return stored


async def push_if_due(
    session: AsyncSession, announcement: Announcement, posts: Sequence[SourcePost], now: datetime
) -> None:
    due_posts = [
        post
        for post in posts
        if post.is_push_pending and (post.detail or now >= post.first_seen_at + DETAIL_TIMEOUT)
    ]
    if not due_posts or is_closed(announcement, now):
        return
    is_shared = await has_pushed_duplicate(session, announcement)
    if not is_shared:
        await enqueue_pushes(session, announcement, now)
    for post in due_posts:
        post.is_pushed = post.is_pushed or not is_shared
        post.is_push_pending = post.detail is None


async def has_pushed_duplicate(session: AsyncSession, announcement: Announcement) -> bool:
    """GH lists one shop recruitment as several equal posts, which share one push."""
    pushed_ids = select(SourcePost.announcement_id).where(SourcePost.is_pushed)
    posted_times = await session.exec(
        select(Announcement.posted_at).where(
            Announcement.id != announcement.id,
            Announcement.provider == announcement.provider,
            Announcement.title == announcement.title,
            Announcement.supply_type == announcement.supply_type,
            Announcement.regions == announcement.regions,
            col(Announcement.id).in_(pushed_ids),
        )
    )
    return to_korean_date(announcement.posted_at) in map(to_korean_date, posted_times)
