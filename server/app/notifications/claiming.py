"""Claims due outbox entries for one transaction."""

from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.models import Announcement
from app.devices.enums import Platform
from app.devices.models import Device
from app.notifications.matching import build_match_condition
from app.notifications.models import OutboxEntry, PushState


@dataclass(frozen=True)
class ClaimedPush:
    entry: OutboxEntry
    announcement: Announcement | None
    device: Device | None
    """None if the device was deleted or no longer matches the announcement."""


async def claim_due_pushes(
    session: AsyncSession, platform: Platform, now: datetime, limit: int
) -> list[ClaimedPush]:
    """Lock up to `limit` entries that no other transaction has claimed.

    The claim is a row lock, so PostgreSQL releases it as soon as a crashed worker disconnects.
    """
    result = await session.exec(
        select(OutboxEntry)
        .where(
            OutboxEntry.state == PushState.PENDING,
            OutboxEntry.platform == platform,
            OutboxEntry.due_at <= now,
        )
        .order_by(col(OutboxEntry.due_at))
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    entries_by_announcement_id: dict[str, list[OutboxEntry]] = {}
    for entry in result:
        entries_by_announcement_id.setdefault(entry.announcement_id, []).append(entry)

    pushes: list[ClaimedPush] = []
    for announcement_id, entries in entries_by_announcement_id.items():
        announcement = await session.get(Announcement, announcement_id)
        devices = (
            await load_matching_devices(session, announcement, entries) if announcement else {}
        )
        pushes += (
            ClaimedPush(entry, announcement, devices.get(entry.device_id)) for entry in entries
        )
    return pushes


async def load_matching_devices(
    session: AsyncSession, announcement: Announcement, entries: list[OutboxEntry]
) -> dict[int | None, Device]:
    devices = await session.exec(
        select(Device).where(
            col(Device.id).in_([entry.device_id for entry in entries]),
            build_match_condition(announcement),
        )
    )
    return {device.id: device for device in devices}
