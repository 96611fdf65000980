"""Extracts the sections of an announcement's detail from its PDF."""

from app.announcements.content import AnnouncementContent
from app.collector.pdf.documents.checklist import extract_required_documents
from app.collector.pdf.eligibility.items import extract_eligibility_items
from app.collector.pdf.layout.blocks import read_blocks
from app.collector.pdf.schedule import extract_schedule_steps
from app.collector.pdf.supply.units import extract_supply_units


def extract_pdf_content(pdf_bytes: bytes) -> AnnouncementContent:
    """Raise `UnreadablePdfError` if the file is corrupt, encrypted or over a limit."""
    blocks = read_blocks(pdf_bytes)
    return AnnouncementContent(
        supply_units=extract_supply_units(blocks),
        eligibility_items=extract_eligibility_items(blocks),
        schedule_steps=extract_schedule_steps(blocks),
        required_documents=extract_required_documents(blocks),
    )
