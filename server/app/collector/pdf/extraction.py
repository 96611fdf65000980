"""Extracts the sections of an announcement's detail from its PDF."""

from app.announcements.content import AnnouncementContent
from app.collector.pdf.layout.blocks import read_blocks


def extract_pdf_content(pdf_bytes: bytes) -> AnnouncementContent:
    """Raise `UnreadablePdfError` if the file is corrupt, encrypted or over a limit."""
    read_blocks(pdf_bytes)
    return AnnouncementContent()
