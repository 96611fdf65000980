"""Create the devices and push outbox tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("push_token", sa.String, nullable=False, unique=True),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("enabled", sa.Boolean, nullable=False),
        sa.Column("regions", ARRAY(sa.Text), nullable=False),
        sa.Column("supply_types", ARRAY(sa.Text), nullable=False),
        sa.Column("quiet_hours", sa.Boolean, nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "enqueued_announcements",
        sa.Column("announcement_id", sa.String, primary_key=True),
        sa.Column("regions", ARRAY(sa.Text), nullable=False),
    )
    op.create_table(
        "push_outbox",
        sa.Column("device_id", sa.BigInteger, primary_key=True),
        sa.Column("announcement_id", sa.String, primary_key=True),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer, nullable=False),
    )
    op.create_index(
        "ix_push_outbox_pending",
        "push_outbox",
        ["platform", "due_at"],
        postgresql_where=sa.text("state = 'pending'"),
    )


def downgrade() -> None:
    op.drop_table("push_outbox")
    op.drop_table("enqueued_announcements")
    op.drop_table("devices")
