"""Create the table of unsuccessful PDF extraction attempts."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "pdf_extraction_attempts",
        sa.Column(
            "announcement_id",
            sa.String,
            sa.ForeignKey("announcements.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("pdf_version", sa.String, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("reason", sa.String, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True)),
        sa.Column("disallowed_host", sa.String),
    )


def downgrade() -> None:
    op.drop_table("pdf_extraction_attempts")
