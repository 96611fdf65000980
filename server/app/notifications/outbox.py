"""The statements that fill and maintain the push outbox. The caller commits."""

from datetime import datetime, timedelta

import sqlalchemy
from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.enums import AnnouncementStatus
from app.announcements.models import Announcement
from app.announcements.status import derive_status
from app.clock import to_korean_date
from app.database import acquire_transaction_lock
from app.devices.enums import Platform
from app.devices.models import Device
from app.notifications.matching import build_match_condition, build_region_condition
from app.notifications.models import EnqueuedAnnouncement, OutboxEntry, PushState

FINISHED_ENTRY_RETENTION = timedelta(days=14)


def is_closed(announcement: Announcement, now: datetime) -> bool:
    return derive_status(announcement, to_korean_date(now)) is AnnouncementStatus.CLOSED


async def enqueue_pushes(session: AsyncSession, announcement: Announcement, now: datetime) -> int:
    """Queue a push for each matching device, and return their count.

    A repeated call reaches only the devices that match because `announcement` gained a region,
    as happens when its detail page arrives late.
    """
    previous_regions = await record_enqueued_regions(session, announcement)
    if set(announcement.regions) <= set(previous_regions):
        return 0
    matching_entries = sqlalchemy.select(
        col(Device.id),
        literal(announcement.id),
        col(Device.platform),
        literal(PushState.PENDING.value),
        literal(now),
        literal(0),
    ).where(build_match_condition(announcement), ~build_region_condition(previous_regions))
    column_names = ["device_id", "announcement_id", "platform", "state", "due_at", "failure_count"]
    statement = insert(OutboxEntry).from_select(column_names, matching_entries)
    # Conflict handling slows the insertion, and the first call cannot conflict.
    if previous_regions:
        statement = statement.on_conflict_do_nothing()
    result = await session.exec(statement.execution_options(preserve_rowcount=True))
    return result.rowcount


async def record_enqueued_regions(session: AsyncSession, announcement: Announcement) -> list[str]:
    """Record the regions of `announcement`, and return those that earlier calls recorded."""
    await acquire_transaction_lock(session, f"enqueue:{announcement.id}")
    record = await session.get(EnqueuedAnnouncement, announcement.id)
    record = record or EnqueuedAnnouncement(announcement_id=announcement.id, regions=[])
    previous_regions = record.regions
    record.regions = sorted({*previous_regions, *announcement.regions})
    session.add(record)
    return previous_regions


async def release_pushes(session: AsyncSession, device: Device, now: datetime) -> None:
    """Make the undelivered pushes of `device` due, so that the dispatcher evaluates them again."""
    await session.exec(
        update(OutboxEntry)
        .where(
            col(OutboxEntry.device_id) == device.id,
            col(OutboxEntry.state).in_([PushState.PENDING, PushState.REJECTED]),
        )
        .values(state=PushState.PENDING, due_at=now, platform=device.platform)
    )


async def transfer_pushes(session: AsyncSession, source: Device, target: Device) -> None:
    """Move the entries of `source` to `target`, except for announcements that `target` has."""
    target_announcement_ids = select(col(OutboxEntry.announcement_id)).where(
        col(OutboxEntry.device_id) == target.id
    )
    await session.exec(
        update(OutboxEntry)
        .where(
            col(OutboxEntry.device_id) == source.id,
            col(OutboxEntry.announcement_id).not_in(target_announcement_ids),
        )
        .values(device_id=target.id)
    )


async def requeue_rejected_pushes(session: AsyncSession, platform: Platform) -> None:
    await session.exec(
        update(OutboxEntry)
        .where(col(OutboxEntry.platform) == platform, col(OutboxEntry.state) == PushState.REJECTED)
        .values(state=PushState.PENDING)
    )


async def discard_closed_pushes(session: AsyncSession, now: datetime) -> None:
    """Finish pending entries of closed announcements, also those that no dispatcher claims."""
    is_pending = col(OutboxEntry.state) == PushState.PENDING
    pending_ids = select(col(OutboxEntry.announcement_id)).where(is_pending)
    announcements = await session.exec(
        select(Announcement).where(col(Announcement.id).in_(pending_ids))
    )
    closed_ids = [announcement.id for announcement in announcements if is_closed(announcement, now)]
    await session.exec(
        update(OutboxEntry)
        .where(is_pending, col(OutboxEntry.announcement_id).in_(closed_ids))
        .values(state=PushState.DISCARDED, due_at=now)
    )


async def delete_finished_pushes(session: AsyncSession, now: datetime) -> None:
    await session.exec(
        delete(OutboxEntry).where(
            col(OutboxEntry.state) != PushState.PENDING,
            col(OutboxEntry.due_at) < now - FINISHED_ENTRY_RETENTION,
        )
    )
