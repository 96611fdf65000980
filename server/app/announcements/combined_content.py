"""Combines what the source's page says with what was extracted from the PDF."""

from app.announcements.combined_schedule import combine_schedule_steps
from app.announcements.combined_supply import combine_supply_units
from app.announcements.content import AnnouncementContent
from app.announcements.models import Announcement


def combine_content(announcement: Announcement) -> AnnouncementContent:
    source = announcement.source_content
    pdf = announcement.pdf_content or AnnouncementContent()
    return AnnouncementContent(
        supply_units=combine_supply_units(
            source.supply_units, pdf.supply_units, announcement.regions
        ),
        eligibility_items=pdf.eligibility_items or source.eligibility_items,
        schedule_steps=combine_schedule_steps(announcement, pdf.schedule_steps),
        required_documents=pdf.required_documents or source.required_documents,
    )
