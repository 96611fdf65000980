"""Combines what the source's page says with what was extracted from the PDF."""

from app.announcements.content import AnnouncementContent
from app.announcements.models import Announcement


def combine_content(announcement: Announcement) -> AnnouncementContent:
    source = announcement.source_content
    pdf = announcement.pdf_content or AnnouncementContent()
    return AnnouncementContent(
        supply_units=pdf.supply_units or source.supply_units,
        eligibility_items=pdf.eligibility_items or source.eligibility_items,
        schedule_steps=source.schedule_steps,
        required_documents=pdf.required_documents or source.required_documents,
    )
