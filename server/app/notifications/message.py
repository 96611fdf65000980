"""The text of a push, in the device's language."""

from dataclasses import dataclass
from datetime import date, datetime

from app.announcements.enums import RegionScope
from app.announcements.models import Announcement
from app.announcements.status import get_closing_time
from app.devices.enums import ALL
from app.notifications.matching import Recipient
from app.notifications.translations import TRANSLATIONS, Translation
from app.regions.table import REGION_BY_CODE

# At 4 bytes a character, this keeps the payload far below the platforms' limit of 4,096 bytes.
MAX_TITLE_LENGTH = 120


@dataclass(frozen=True)
class PushMessage:
    announcement_id: str
    title: str
    body: str
    expires_at: datetime
    """A platform stores the push for an offline device until this time."""


def compose_message(announcement: Announcement, recipient: Recipient) -> PushMessage:
    translation = TRANSLATIONS[recipient.language]
    body_parts = [truncate_title(announcement.title), format_window(announcement, translation)]
    return PushMessage(
        announcement_id=announcement.id,
        title=format_heading(announcement, recipient, translation),
        body=" · ".join(part for part in body_parts if part),
        expires_at=get_closing_time(announcement),
    )


def format_heading(
    announcement: Announcement, recipient: Recipient, translation: Translation
) -> str:
    supply_type = translation.supply_types[announcement.supply_type]
    if announcement.region_scope == RegionScope.UNKNOWN:
        return translation.unknown_region_heading.format(supply_type=supply_type)
    region = format_matching_regions(announcement, recipient, translation)
    return translation.heading.format(region=region, supply_type=supply_type)


def format_matching_regions(
    announcement: Announcement, recipient: Recipient, translation: Translation
) -> str:
    if announcement.region_scope == RegionScope.PROVINCE:
        return translation.province
    followed_codes = announcement.regions if ALL in recipient.regions else recipient.regions
    first_code, *other_codes = (code for code in announcement.regions if code in followed_codes)
    region = translation.get_region_name(REGION_BY_CODE[first_code])
    if other_codes:
        return translation.several_regions.format(region=region, other_count=len(other_codes))
    return region


def truncate_title(title: str) -> str:
    return title if len(title) <= MAX_TITLE_LENGTH else title[: MAX_TITLE_LENGTH - 1] + "…"


def format_window(announcement: Announcement, translation: Translation) -> str | None:
    def format_date(value: date | None) -> str | None:
        return translation.date.format(date=value) if value else None

    start, end = format_date(announcement.apply_start), format_date(announcement.apply_end)
    if start is None:
        return translation.window_without_start.format(end=end) if end else None
    if end is None:
        return translation.window_without_end.format(start=start)
    if announcement.apply_start == announcement.apply_end:
        return translation.one_day_window.format(start=start)
    return translation.window.format(start=start, end=end)
