"""The write path of announcements.

Writers hold one lock until they commit, and `updated_at` increases with every write. Timestamp
order therefore equals commit order, and a client that syncs with `?since=` cannot skip a change.
"""

from datetime import datetime, timedelta

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.combined_content import combine_content
from app.announcements.content import UnitPriceList
from app.announcements.lowest_prices import find_lowest_prices
from app.announcements.models import Announcement
from app.database import acquire_transaction_lock

CHANGE_CHANNEL = "announcements_changed"


async def lock_announcements(session: AsyncSession) -> None:
    """Serialize writers. Call it before reading a row that the transaction will modify."""
    await acquire_transaction_lock(session, "announcements")


async def get_latest_update_time(session: AsyncSession) -> datetime | None:
    return (await session.exec(select(func.max(Announcement.updated_at)))).one()


async def save_announcement(
    session: AsyncSession, announcement: Announcement, now: datetime
) -> None:
    """Insert or update `announcement`. `CHANGE_CHANNEL` receives its id when the caller commits."""
    with session.no_autoflush:
        await lock_announcements(session)
        latest_update_time = await get_latest_update_time(session)
    announcement.updated_at = (
        max(now, latest_update_time + timedelta(microseconds=1)) if latest_update_time else now
    )
    supply_units = combine_content(announcement).supply_units
    announcement.lowest_prices = UnitPriceList(find_lowest_prices(supply_units))
    session.add(announcement)
    await session.flush()
    await session.exec(select(func.pg_notify(CHANGE_CHANNEL, announcement.id)))
