"""The record of PDFs that yielded no content. A success is `Announcement.pdf_content` itself."""

from datetime import datetime

from sqlmodel import Field, SQLModel


class PdfExtractionAttempt(SQLModel, table=True):
    """The latest unsuccessful attempt to read one version of an announcement's PDF."""

    __tablename__ = "pdf_extraction_attempts"

    announcement_id: str = Field(
        primary_key=True, foreign_key="announcements.id", ondelete="CASCADE"
    )
    pdf_version: str = Field(primary_key=True)
    attempt_count: int = 0
    reason: str = ""
    # Null if the file itself is unusable, so that only a new version is read.
    next_attempt_at: datetime | None = None
    # The host whose robots.txt refused the file. Exempting it makes the file due immediately.
    disallowed_host: str | None = None
