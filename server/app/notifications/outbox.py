"""The statements that queue and requeue pushes. The caller commits."""

from datetime import datetime

import sqlalchemy
from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.enums import AnnouncementStatus
from app.announcements.models import Announcement
from app.announcements.status import derive_status, get_closing_time
from app.clock import to_korean_date
from app.database import acquire_transaction_lock
from app.devices.enums import Platform
from app.devices.models import Device
from app.notifications.matching import build_match_condition, build_region_condition
from app.notifications.models import EnqueuedAnnouncement, OutboxEntry, PushState


def is_closed(announcement: Announcement, now: datetime) -> bool:
    return derive_status(announcement, to_korean_date(now)) is AnnouncementStatus.CLOSED


def is_push_expired(announcement: Announcement, now: datetime) -> bool:
    """Unlike the status, which changes at midnight, this includes the time of the deadline."""
    return is_closed(announcement, now) or now > get_closing_time(announcement)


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
    """Move the entries of `source` to `target`. Where both have one, a sent entry is kept."""
    announcement_id = col(OutboxEntry.announcement_id)
    is_source = col(OutboxEntry.device_id) == source.id
    is_target = col(OutboxEntry.device_id) == target.id
    sent_ids = select(announcement_id).where(is_source, OutboxEntry.state == PushState.SENT)
    await session.exec(delete(OutboxEntry).where(is_target, announcement_id.in_(sent_ids)))
    await session.exec(
        update(OutboxEntry)
        .where(is_source, announcement_id.not_in(select(announcement_id).where(is_target)))
        .values(device_id=target.id)
    )


async def requeue_rejected_pushes(session: AsyncSession, platform: Platform) -> None:
    await session.exec(
        update(OutboxEntry)
        .where(col(OutboxEntry.platform) == platform, col(OutboxEntry.state) == PushState.REJECTED)
        .values(state=PushState.PENDING)
    )
