"""Extracts the eligibility conditions, grouped by applicant category."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from app.announcements.content import EligibilityItem
from app.collector.pdf.eligibility.headings import find_sections
from app.collector.pdf.eligibility.section_reader import (
    COMMON_CATEGORY,
    INCOME_LIMIT_PATTERN,
    RANK_ITEM_PATTERN,
    SMALL_HOUSEHOLD_LIMIT_PATTERN,
    SectionReader,
    is_condition,
)
from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.layout.tables import Table

INCOME_SUMMARY_PATTERN = re.compile(r"소득(?:기준)?:.*\d%이하")
SMALL_HOUSEHOLD_BONUS_PATTERN = re.compile(
    r"1인가구\D{0,8}(?P<single>\d0)%.{0,60}?"
    r"2인가구\D{0,8}(?P<couple>\d0)%[pP]?[을를]?(?:가산|상향|↑)"
)


def extract_eligibility_items(blocks: Sequence[Block]) -> list[EligibilityItem]:
    """Return the items with those of each category together."""
    readers = [read_section(section) for section in find_sections(blocks)]
    reader = max(readers, key=lambda reader: len(reader.items), default=SectionReader())
    for block in blocks:
        if isinstance(block, Paragraph) and INCOME_SUMMARY_PATTERN.match(block.compact_text):
            reader.read_income_summary(block)
    items = reader.items + find_small_household_bonus(reader.items, blocks)
    categories = [item.category for item in items]
    items.sort(key=lambda item: categories.index(item.category))
    return [item.model_copy(update={"order": order}) for order, item in enumerate(items)]


def find_small_household_bonus(
    items: list[EligibilityItem], blocks: Sequence[Block]
) -> list[EligibilityItem]:
    """Quote the higher limits of small households from a footnote, if `items` omit them."""
    income_items = [item for item in items if INCOME_LIMIT_PATTERN.search(item.text)]
    if not income_items or any(SMALL_HOUSEHOLD_LIMIT_PATTERN.search(item.text) for item in items):
        return []
    for block in blocks:
        parts = block.cells if isinstance(block, Table) else [block]
        match = SMALL_HOUSEHOLD_BONUS_PATTERN.search("".join(part.compact_text for part in parts))
        if match and block.page_number >= (income_items[0].pdf_page_number or 0):
            text = f"소득 기준은 1인 가구 {match['single']}%p, 2인 가구 {match['couple']}%p 가산"
            return [
                EligibilityItem(
                    category=COMMON_CATEGORY, text=text, order=0, pdf_page_number=block.page_number
                )
            ]
    return []


def read_section(section: list[Block]) -> SectionReader:
    reader = SectionReader()
    for block in join_rank_details(section):
        if isinstance(block, Table):
            reader.read_table(block)
        else:
            reader.read_paragraph(block)
    return reader


def join_rank_details(section: list[Block]) -> list[Block]:
    """`1순위 : 주민등록상 주소지` is completed by the next bullets, one for each complex."""
    blocks: list[Block] = []
    for _, group in groupby(section, key=get_marker):
        siblings = list(group)
        rank = get_incomplete_rank(blocks[-1]) if blocks else None
        details = [
            replace(block, text=f"{rank}: {block.text}")
            for block in siblings
            if isinstance(block, Paragraph) and not RANK_ITEM_PATTERN.match(block.compact_text)
        ]
        if rank and details:
            blocks[-1:] = details
        else:
            blocks += siblings
    return blocks


def get_marker(block: Block) -> str | None:
    return block.marker if isinstance(block, Paragraph) else None


def get_incomplete_rank(block: Block) -> str | None:
    if isinstance(block, Paragraph) and RANK_ITEM_PATTERN.match(block.compact_text):
        return None if is_condition(block.text) else block.text.partition(":")[0]
    return None
