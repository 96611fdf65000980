"""Create the health_records table."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "health_records",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("failing_since", sa.DateTime(timezone=True)),
        sa.Column("last_failure_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.String),
        sa.Column("failure_mailed_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("health_records")
