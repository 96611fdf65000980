"""Stores an announcement and its pushes. The caller holds the announcements lock and commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.enums import RegionScope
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
    posts = await load_posts(session, announcement_id)
    composed_announcement = compose_announcement(posts, now)
    if not composed_announcement.regions:
        return None
    announcement = await save_if_changed(session, composed_announcement, now)
    await push_if_due(session, announcement, posts, now)
    return announcement


async def load_posts(session: AsyncSession, announcement_id: str) -> Sequence[SourcePost]:
    statement = select(SourcePost).where(SourcePost.announcement_id == announcement_id)
    return (await session.exec(statement)).all()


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
    due_posts = [post for post in posts if is_push_due(post, announcement, now)]
    if not due_posts or is_closed(announcement, now):
        return
    is_shared = await has_pushed_duplicate(session, announcement, now)
    if not is_shared:
        await enqueue_pushes(session, announcement, now)
    for post in due_posts:
        post.is_pushed = post.is_pushed or not is_shared
        post.is_push_pending = post.detail is None


def is_push_due(post: SourcePost, announcement: Announcement, now: datetime) -> bool:
    # 마이홈 often omits the cities of a 매입임대 post, which the provider's own detail names.
    is_copy = post.list_row.post_id != post.list_row.provider_post_id
    is_unlocated_copy = is_copy and announcement.region_scope is RegionScope.UNKNOWN
    has_regions = post.detail is not None and not is_unlocated_copy
    return post.is_push_pending and (has_regions or now >= post.first_seen_at + DETAIL_TIMEOUT)


async def has_pushed_duplicate(
    session: AsyncSession, announcement: Announcement, now: datetime
) -> bool:
    """GH lists one shop recruitment as several equal posts, which share one push."""
    pushed_ids = select(SourcePost.announcement_id).where(SourcePost.is_pushed)
    candidate_ids = await session.exec(
        select(Announcement.id).where(
            Announcement.id != announcement.id,
            Announcement.provider == announcement.provider,
            Announcement.title == announcement.title,
            Announcement.supply_type == announcement.supply_type,
            Announcement.regions == announcement.regions,
            col(Announcement.id).in_(pushed_ids),
        )
    )
    # A new post is published first, so a cancellation from the same scan is only in the posts.
    candidates = [
        compose_announcement(await load_posts(session, candidate_id), now)
        for candidate_id in candidate_ids.all()
    ]
    posted_date = to_korean_date(announcement.posted_at)
    return any(
        to_korean_date(candidate.posted_at) == posted_date and not is_closed(candidate, now)
        for candidate in candidates
    )
