"""Create the price_months and price_rate_limits tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "price_months",
        sa.Column("district_code", sa.String, primary_key=True),
        sa.Column("deal_type", sa.String(32), primary_key=True),
        sa.Column("month", sa.String, primary_key=True),
        sa.Column("prices", JSONB),
        sa.Column("next_fetch_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.String),
    )
    op.create_table(
        "price_rate_limits",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("quota_date", sa.Date, nullable=False),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("next_request_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("price_rate_limits")
    op.drop_table("price_months")
