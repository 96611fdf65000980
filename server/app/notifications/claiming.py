"""Claims due outbox entries for one transaction, and writes their new state.

Entries and devices are read as plain rows, which cost less CPU time than ORM instances.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.announcements.models import WITHOUT_CONTENT, Announcement
from app.devices.enums import Platform
from app.notifications.matching import Recipient, load_recipients
from app.notifications.models import OutboxEntry, PushState

UPDATE_ENTRIES = text("""
    UPDATE push_outbox AS entry
    SET state = push.state, due_at = push.due_at, failure_count = push.failure_count
    FROM unnest(
        CAST(:device_ids AS bigint[]),
        CAST(:announcement_ids AS text[]),
        CAST(:states AS text[]),
        CAST(:due_times AS timestamptz[]),
        CAST(:failure_counts AS integer[])
    ) AS push (device_id, announcement_id, state, due_at, failure_count)
    WHERE entry.device_id = push.device_id AND entry.announcement_id = push.announcement_id
""")


@dataclass
class ClaimedPush:
    """The columns of a locked `OutboxEntry`, with its announcement and recipient."""

    device_id: int
    announcement_id: str
    due_at: datetime
    failure_count: int
    state: PushState = PushState.PENDING
    announcement: Announcement | None = None
    recipient: Recipient | None = None
    """None if the device was deleted or no longer matches the announcement."""


async def claim_due_pushes(
    session: AsyncSession, platform: Platform, now: datetime, limit: int
) -> list[ClaimedPush]:
    """Lock up to `limit` entries that no other transaction has claimed.

    The claim is a row lock, so PostgreSQL releases it as soon as a crashed worker disconnects.
    """
    rows = await session.exec(
        select(
            OutboxEntry.device_id,
            OutboxEntry.announcement_id,
            OutboxEntry.due_at,
            OutboxEntry.failure_count,
        )
        .where(
            OutboxEntry.state == PushState.PENDING,
            OutboxEntry.platform == platform,
            OutboxEntry.due_at <= now,
        )
        .order_by(col(OutboxEntry.due_at))
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    pushes = [ClaimedPush(*row) for row in rows]
    await attach_announcements_and_recipients(session, pushes)
    return pushes


async def attach_announcements_and_recipients(
    session: AsyncSession, pushes: list[ClaimedPush]
) -> None:
    pushes_by_announcement_id = defaultdict(list)
    for push in pushes:
        pushes_by_announcement_id[push.announcement_id].append(push)

    for announcement_id, announcement_pushes in pushes_by_announcement_id.items():
        announcement = await session.get(Announcement, announcement_id, options=WITHOUT_CONTENT)
        if announcement is None:
            continue
        device_ids = [push.device_id for push in announcement_pushes]
        recipients = await load_recipients(session, announcement, device_ids)
        for push in announcement_pushes:
            push.announcement, push.recipient = announcement, recipients.get(push.device_id)


async def save_claimed_pushes(session: AsyncSession, pushes: list[ClaimedPush]) -> None:
    parameters = {
        "device_ids": [push.device_id for push in pushes],
        "announcement_ids": [push.announcement_id for push in pushes],
        "states": [push.state.value for push in pushes],
        "due_times": [push.due_at for push in pushes],
        "failure_counts": [push.failure_count for push in pushes],
    }
    connection = await session.connection()
    await connection.execute(UPDATE_ENTRIES, parameters)
