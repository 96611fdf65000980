"""Periodic maintenance of the push outbox."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.models import WITHOUT_CONTENT, Announcement
from app.context import ServerContext
from app.notifications.models import OutboxEntry, PushState
from app.notifications.outbox import is_push_expired

FINISHED_ENTRY_RETENTION = timedelta(days=14)


async def maintain_outbox(context: ServerContext) -> None:
    now = context.clock()
    async with context.create_session() as session:
        for announcement in await find_unsent_announcements(session):
            await update_expiry(session, announcement, now)
        await delete_finished_pushes(session, now)
        await session.commit()


async def find_unsent_announcements(session: AsyncSession) -> Sequence[Announcement]:
    unsent_ids = select(OutboxEntry.announcement_id).where(
        col(OutboxEntry.state).in_([PushState.PENDING, PushState.EXPIRED])
    )
    statement = select(Announcement).where(col(Announcement.id).in_(unsent_ids))
    return (await session.exec(statement.options(*WITHOUT_CONTENT))).all()


async def update_expiry(session: AsyncSession, announcement: Announcement, now: datetime) -> None:
    """Expire the entries that no dispatcher claims, or requeue them if `announcement` reopened."""
    if is_push_expired(announcement, now):
        old_state, new_state = PushState.PENDING, PushState.EXPIRED
    else:
        old_state, new_state = PushState.EXPIRED, PushState.PENDING
    await session.exec(
        update(OutboxEntry)
        .where(
            col(OutboxEntry.announcement_id) == announcement.id, col(OutboxEntry.state) == old_state
        )
        .values(state=new_state, due_at=now)
    )


async def delete_finished_pushes(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        delete(OutboxEntry).where(
            col(OutboxEntry.state) != PushState.PENDING,
            col(OutboxEntry.due_at) < now - FINISHED_ENTRY_RETENTION,
        )
    )
