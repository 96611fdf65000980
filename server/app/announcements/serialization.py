"""Converts stored announcements to response bodies."""

from datetime import date

from app.announcements.combined_content import combine_content
from app.announcements.models import Announcement
from app.announcements.schemas import AnnouncementDetail, AnnouncementSummary
from app.announcements.status import derive_status


def build_summary(announcement: Announcement, today: date) -> AnnouncementSummary:
    return AnnouncementSummary(
        **announcement.model_dump(exclude={"source_content", "pdf_content", "lowest_prices"}),
        status=derive_status(announcement, today),
        lowest_prices=announcement.lowest_prices.root,
    )


def build_detail(announcement: Announcement, today: date) -> AnnouncementDetail:
    return AnnouncementDetail(
        **dict(build_summary(announcement, today)), **dict(combine_content(announcement))
    )
