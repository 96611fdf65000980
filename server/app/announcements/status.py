"""The status rule. The app's `deriveStatus` applies the same rule to its offline cache."""

from datetime import date, datetime, time, timedelta

from app.announcements.enums import AnnouncementStatus, SourceStatus
from app.announcements.models import Announcement
from app.clock import KST, to_korean_date

# An announcement without a deadline closes this long after it was posted.
MAX_OPEN_DURATION = timedelta(days=365)


def get_last_active_date(announcement: Announcement) -> date:
    return announcement.apply_end or to_korean_date(announcement.posted_at) + MAX_OPEN_DURATION


def get_closing_time(announcement: Announcement) -> datetime:
    closing_time = announcement.apply_end_time or time.max
    return datetime.combine(get_last_active_date(announcement), closing_time, KST)


def derive_status(announcement: Announcement, today: date) -> AnnouncementStatus:
    if announcement.source_status in (SourceStatus.CLOSED, SourceStatus.CANCELLED):
        return AnnouncementStatus.CLOSED
    if today > get_last_active_date(announcement):
        return AnnouncementStatus.CLOSED
    if announcement.apply_start is None:
        return AnnouncementStatus.UNSCHEDULED
    if today < announcement.apply_start:
        return AnnouncementStatus.UPCOMING
    return AnnouncementStatus.OPEN
