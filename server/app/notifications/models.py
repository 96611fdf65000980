"""The push outbox tables."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Column, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from app.database import create_enum_type
from app.devices.enums import Platform


class PushState(StrEnum):
    PENDING = "pending"
    # The platform accepted the push.
    SENT = "sent"
    # The platform refused the push, and would refuse the same request again.
    REJECTED = "rejected"
    # The announcement closed before the push was sent.
    EXPIRED = "expired"
    # The device was deleted or stopped following the announcement.
    DISCARDED = "discarded"


class EnqueuedAnnouncement(SQLModel, table=True):
    """The regions for which an announcement was pushed. It outlives the pruned outbox entries."""

    __tablename__ = "enqueued_announcements"

    announcement_id: str = Field(primary_key=True)
    regions: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))


class OutboxEntry(SQLModel, table=True):
    """The push of one announcement to one device.

    The table has no foreign keys: their per-row checks would dominate the matching time, and a
    concurrent device deletion would abort the collector's transaction. The dispatcher discards
    orphaned entries.
    """

    __tablename__ = "push_outbox"
    __table_args__ = (
        Index(
            "ix_push_outbox_pending",
            "platform",
            "due_at",
            postgresql_where=text("state = 'pending'"),
        ),
    )

    device_id: int = Field(primary_key=True, sa_type=BigInteger)
    announcement_id: str = Field(primary_key=True)
    # Copied from the device, so that claiming for one platform never scans the other's backlog.
    platform: Platform = Field(sa_column=Column(create_enum_type(Platform), nullable=False))
    state: PushState = Field(sa_column=Column(create_enum_type(PushState), nullable=False))
    # The earliest time of the next attempt; for a finished entry, the time when it finished.
    due_at: datetime
    failure_count: int
