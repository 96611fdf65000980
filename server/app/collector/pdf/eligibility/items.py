"""Extracts the eligibility conditions, grouped by applicant category."""

import re
from collections.abc import Sequence

from app.announcements.content import EligibilityItem
from app.collector.pdf.eligibility.headings import find_sections
from app.collector.pdf.eligibility.section_reader import (
    RANK_ITEM_PATTERN,
    SectionReader,
    is_condition,
)
from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.layout.tables import Table

INCOME_SUMMARY_PATTERN = re.compile(r"소득(?:기준)?:.*\d%이하")


def extract_eligibility_items(blocks: Sequence[Block]) -> list[EligibilityItem]:
    """Return the items with those of each category together."""
    readers = [read_section(section) for section in find_sections(blocks)]
    reader = max(readers, key=lambda reader: len(reader.items), default=SectionReader())
    for block in blocks:
        if isinstance(block, Paragraph) and INCOME_SUMMARY_PATTERN.match(block.compact_text):
            reader.read_income_summary(block)
    items = reader.items
    categories = [item.category for item in items]
    items.sort(key=lambda item: categories.index(item.category))
    return [item.model_copy(update={"order": order}) for order, item in enumerate(items)]


def read_section(section: list[Block]) -> SectionReader:
    reader = SectionReader()
    for block in join_rank_details(section):
        if isinstance(block, Table):
            reader.read_table(block)
        else:
            reader.read_paragraph(block)
    return reader


def join_rank_details(section: list[Block]) -> list[Block]:
    """`1순위 : 주민등록상 주소지` is completed by the bullet that follows it."""
    blocks: list[Block] = []
    for block in section:
        previous = blocks[-1] if blocks else None
        if (
            isinstance(previous, Paragraph)
            and isinstance(block, Paragraph)
            and RANK_ITEM_PATTERN.match(previous.compact_text)
            and not RANK_ITEM_PATTERN.match(block.compact_text)
            and not is_condition(previous.text)
        ):
            text = f"{previous.text.partition(':')[0]}: {block.text}"
            blocks[-1] = Paragraph(previous.marker, text, previous.page_number)
        else:
            blocks.append(block)
    return blocks
