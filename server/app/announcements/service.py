"""The queries behind the announcement routes."""

from datetime import date, datetime

from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.enums import AnnouncementStatus
from app.announcements.models import WITHOUT_CONTENT, Announcement
from app.announcements.schemas import AnnouncementDetail, AnnouncementList
from app.announcements.serialization import build_detail, build_summary
from app.announcements.status import derive_status
from app.announcements.store import get_latest_update_time

# The size of the app's offline cache.
MAX_LIST_SIZE = 200
NEWEST_FIRST = (col(Announcement.posted_at).desc(), col(Announcement.id).desc())
SUMMARY_QUERY = select(Announcement).options(*WITHOUT_CONTENT).order_by(*NEWEST_FIRST)


async def load_snapshot(session: AsyncSession, today: date) -> AnnouncementList:
    """Return every announcement that is not closed, and the newest closed ones that still fit."""
    # Read before the rows, so that a change committed in between is repeated, not skipped.
    next_since = await get_latest_update_time(session)
    candidates = await find_snapshot_candidates(session, today)
    active, closed = list[Announcement](), list[Announcement]()
    for announcement in candidates:
        is_closed = derive_status(announcement, today) is AnnouncementStatus.CLOSED
        (closed if is_closed else active).append(announcement)
    closed_count = max(0, MAX_LIST_SIZE - len(active))
    items = [build_summary(announcement, today) for announcement in active + closed[:closed_count]]
    return AnnouncementList(items=items, next_since=next_since, is_snapshot=True)


async def find_snapshot_candidates(session: AsyncSession, today: date) -> list[Announcement]:
    """Exclude the old, expired rows, which are most of the table."""
    newest_ids = select(Announcement.id).order_by(*NEWEST_FIRST).limit(MAX_LIST_SIZE)
    is_candidate = or_(
        col(Announcement.apply_end).is_(None),
        col(Announcement.apply_end) >= today,
        col(Announcement.id).in_(newest_ids),
    )
    return list(await session.exec(SUMMARY_QUERY.where(is_candidate)))


async def load_changes(
    session: AsyncSession, today: date, since: datetime
) -> AnnouncementList | None:
    """Return the announcements changed after `since`, or None if they exceed `MAX_LIST_SIZE`."""
    is_changed = col(Announcement.updated_at) > since
    change_count = (await session.exec(select(func.count()).where(is_changed))).one()
    if change_count > MAX_LIST_SIZE:
        return None
    statement = SUMMARY_QUERY.where(is_changed)
    items = [build_summary(announcement, today) for announcement in await session.exec(statement)]
    next_since = max((item.updated_at for item in items), default=since)
    return AnnouncementList(items=items, next_since=next_since, is_snapshot=False)


async def load_detail(
    session: AsyncSession, today: date, announcement_id: str
) -> AnnouncementDetail | None:
    announcement = await session.get(Announcement, announcement_id)
    return None if announcement is None else build_detail(announcement, today)
