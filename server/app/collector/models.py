"""The collector's tables. An announcement is computed from the stored posts that share its id."""

from datetime import date, datetime

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from app.collector.posts import ListRow, PostDetail
from app.database import PydanticJson


class SourceState(SQLModel, table=True):
    __tablename__ = "source_states"

    source_name: str = Field(primary_key=True)
    # The time of the first read. Posts that existed then are not pushed.
    baseline_at: datetime
    full_scan_at: datetime | None = None


class SourcePost(SQLModel, table=True):
    """The last known state of a post. Its announcement exists after the first detail attempt."""

    __tablename__ = "source_posts"

    source_name: str = Field(primary_key=True)
    source_id: str = Field(primary_key=True)
    announcement_id: str = Field(index=True)
    # Copied from `list_row`, for finding the other versions of a post.
    posted_date: date = Field(index=True)
    first_seen_at: datetime

    list_row: ListRow = Field(sa_column=Column(PydanticJson(ListRow), nullable=False))
    is_listed: bool = True
    detail: PostDetail | None = Field(default=None, sa_column=Column(PydanticJson(PostDetail)))

    # Null for a closed post, until its list row changes.
    refresh_at: datetime | None = None
    failure_count: int = 0
    last_error: str | None = None

    # Stays true after a push without the detail, which can still add regions.
    is_push_pending: bool = False
    is_pushed: bool = False


class AnnouncementAlias(SQLModel, table=True):
    """Maps a site's identifier to an announcement, also before that site has listed the post."""

    __tablename__ = "announcement_aliases"

    provider: str = Field(primary_key=True)
    source_id: str = Field(primary_key=True)
    announcement_id: str
