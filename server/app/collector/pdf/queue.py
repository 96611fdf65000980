"""Selects the next PDF to read and stores the result of reading it."""

from dataclasses import dataclass
from datetime import timedelta

import httpx
from sqlalchemy import func
from sqlmodel import and_, col, delete, or_, select

from app.announcements.content import AnnouncementContent
from app.announcements.enums import SourceStatus
from app.announcements.models import Announcement
from app.announcements.store import lock_announcements, save_announcement
from app.clock import to_korean_date
from app.collector.http_client import ResponseTooLargeError, RobotsDisallowedError
from app.collector.pdf.limits import UnreadablePdfError
from app.collector.pdf.models import PdfExtractionAttempt
from app.context import ServerContext
from app.text import clean_text

RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 60, 180, 360))
ROBOTS_RECHECK_DELAY = timedelta(days=1)


@dataclass(frozen=True)
class PendingPdf:
    announcement_id: str
    url: str
    version: str


async def find_next_pdf(context: ServerContext) -> PendingPdf | None:
    """Return a PDF that is due: active announcements before closed ones, the newest first."""
    now = context.clock()
    is_same_version = and_(
        col(PdfExtractionAttempt.announcement_id) == Announcement.id,
        col(PdfExtractionAttempt.pdf_version) == Announcement.pdf_version,
    )
    is_due = or_(
        col(PdfExtractionAttempt.announcement_id).is_(None),
        col(PdfExtractionAttempt.next_attempt_at) <= now,
        col(PdfExtractionAttempt.disallowed_host).in_(context.settings.robots_exempt_hosts),
    )
    is_closed = or_(
        col(Announcement.source_status).in_([SourceStatus.CLOSED, SourceStatus.CANCELLED]),
        func.coalesce(col(Announcement.apply_end) < to_korean_date(now), False),
    )
    statement = (
        select(Announcement.id, Announcement.pdf_url, Announcement.pdf_version)
        .outerjoin(PdfExtractionAttempt, is_same_version)
        .where(col(Announcement.pdf_url).is_not(None), col(Announcement.pdf_version).is_not(None))
        .where(col(Announcement.pdf_content).is_(None), is_due)
        .order_by(is_closed, col(Announcement.posted_at).desc())
        .limit(1)
    )
    async with context.create_session() as session:
        match (await session.exec(statement)).first():
            case (announcement_id, str(url), str(version)):
                return PendingPdf(announcement_id, url, version)
            case _:
                return None


async def store_content(
    context: ServerContext, pdf: PendingPdf, content: AnnouncementContent
) -> None:
    """Discard `content` if the source replaced the file during the extraction."""
    async with context.create_session() as session:
        await lock_announcements(session)
        announcement = await session.get(Announcement, pdf.announcement_id)
        if announcement is None or announcement.pdf_version != pdf.version:
            return
        announcement.pdf_content = content
        await save_announcement(session, announcement, context.clock())
        await session.exec(
            delete(PdfExtractionAttempt).where(
                col(PdfExtractionAttempt.announcement_id) == pdf.announcement_id
            )
        )
        await session.commit()


async def record_attempt(context: ServerContext, pdf: PendingPdf, error: Exception) -> None:
    """Record why `pdf` yielded no content, and when to try it again."""
    async with context.create_session() as session:
        attempt = await session.get(
            PdfExtractionAttempt, (pdf.announcement_id, pdf.version)
        ) or PdfExtractionAttempt(announcement_id=pdf.announcement_id, pdf_version=pdf.version)
        retry_delay = get_retry_delay(error, attempt.attempt_count)
        attempt.attempt_count += 1
        attempt.reason = clean_text(str(error))
        attempt.next_attempt_at = context.clock() + retry_delay if retry_delay else None
        is_disallowed = isinstance(error, RobotsDisallowedError)
        attempt.disallowed_host = httpx.URL(pdf.url).host if is_disallowed else None
        session.add(attempt)
        await session.commit()


def get_retry_delay(error: Exception, previous_attempt_count: int) -> timedelta | None:
    if isinstance(error, UnreadablePdfError | ResponseTooLargeError | httpx.InvalidURL):
        return None
    if isinstance(error, RobotsDisallowedError):
        return ROBOTS_RECHECK_DELAY
    return RETRY_DELAYS[min(previous_attempt_count, len(RETRY_DELAYS) - 1)]
