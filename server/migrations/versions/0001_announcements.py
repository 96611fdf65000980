"""Create the announcements table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("source_id", sa.String, nullable=False),
        sa.Column("provider", sa.String, nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("supply_type", sa.String(32), nullable=False),
        sa.Column("regions", ARRAY(sa.Text), nullable=False),
        sa.Column("region_scope", sa.String(32), nullable=False),
        sa.Column("district_codes", ARRAY(sa.Text), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("apply_start", sa.Date),
        sa.Column("apply_start_time", sa.Time),
        sa.Column("apply_end", sa.Date),
        sa.Column("apply_end_time", sa.Time),
        sa.Column("source_status", sa.String(32), nullable=False),
        sa.Column("is_corrected", sa.Boolean, nullable=False),
        sa.Column("source_url", sa.String, nullable=False),
        sa.Column("source_content", JSONB, nullable=False),
        sa.Column("pdf_url", sa.String),
        sa.Column("pdf_size_bytes", sa.Integer),
        sa.Column("pdf_version", sa.String),
        sa.Column("pdf_content", JSONB),
        sa.Column("lowest_prices", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("announcements")
