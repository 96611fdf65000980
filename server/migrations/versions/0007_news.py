"""Create the news_articles table."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "news_articles",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("title_key", sa.String, nullable=False, index=True),
        sa.Column("source", sa.String, nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("tag", sa.String(32), nullable=False),
        sa.Column("summary", sa.String, nullable=False),
        sa.Column("url", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("news_articles")
