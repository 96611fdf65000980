"""Create the collector's tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "source_states",
        sa.Column("source_name", sa.String, primary_key=True),
        sa.Column("baseline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("full_scan_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "source_posts",
        sa.Column("source_name", sa.String, primary_key=True),
        sa.Column("source_id", sa.String, primary_key=True),
        sa.Column("announcement_id", sa.String, nullable=False, index=True),
        sa.Column("posted_date", sa.Date, nullable=False, index=True),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("list_row", JSONB, nullable=False),
        sa.Column("is_listed", sa.Boolean, nullable=False),
        sa.Column("detail", JSONB),
        sa.Column("refresh_at", sa.DateTime(timezone=True)),
        sa.Column("failure_count", sa.Integer, nullable=False),
        sa.Column("last_error", sa.String),
        sa.Column("is_push_pending", sa.Boolean, nullable=False),
        sa.Column("is_pushed", sa.Boolean, nullable=False),
    )
    op.create_table(
        "announcement_aliases",
        sa.Column("provider", sa.String, primary_key=True),
        sa.Column("source_id", sa.String, primary_key=True),
        sa.Column("announcement_id", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("announcement_aliases")
    op.drop_table("source_posts")
    op.drop_table("source_states")
