"""Finds the eligibility section and recognizes the headings in it."""

import re
from collections.abc import Sequence
from itertools import takewhile

from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.sentences import remove_parentheses
from app.text import remove_whitespace

MAX_HEADING_LENGTH = 24
MAX_SECTION_PAGE_COUNT = 16
CHAPTER_NUMBER_PATTERN = re.compile(r"(?:\d{1,2}|[Ⅰ-Ⅻ])[. ]")
SECTION_TITLE_PATTERN = re.compile(
    r"(?:신청|입주자?|청약)자격(?!검증|조사|제한)|자격요건|입주대상자?$"
)
NEXT_SECTION_PATTERN = re.compile(
    r"일정|서류|신청(?:방법|절차|기간|접수)|유의사항|확인사항|발표|임대조건|계약(?:안내|체결$)|지원한도"
)
SUBHEADING_MARKERS = ("", "■", "□", "▣", "▌", "▮", "◼", "∎", "●", "◈", "◆")
CATEGORY_WORD = (
    r"공통|일반|대학생|취업준비생|청년|사회초년생|(?:예비)?신혼부부|한부모(?:가족)?|고령자|주거급여수급자"
    r"|주거약자|다자녀(?:가구)?|신생아(?:가구)?|노부모부양|생애최초|산업?단지?근로자|창업인|소상공인|장애인|수급자"
)
CATEGORY_PATTERN = re.compile(rf"(?:(?:{CATEGORY_WORD})(?:[·,/]|및)?)+|\d순위|[가나]군")
# Numbers the applicant groups within 우선공급 or 일반공급.
GROUP_MARKER_PATTERN = re.compile(r"[❶-❿⓫-⓴]")
SUPPLY_CLASS_PATTERN = re.compile(r".*특별공급|일반공급|우선공급|사전청약당첨자")


def get_title(paragraph: Paragraph) -> str | None:
    """Return the text without remarks, if it is short enough to be a heading."""
    title = re.split(r"[※*]", remove_parentheses(paragraph.text))[0].strip()
    is_heading = 1 < len(remove_whitespace(title)) <= MAX_HEADING_LENGTH
    is_sentence = title.endswith((".", "것", "갖춘 자"))
    return title if is_heading and not is_sentence and not title.startswith("<표") else None


def is_chapter_heading(block: Block, title_pattern: re.Pattern[str]) -> bool:
    return (
        isinstance(block, Paragraph)
        and bool(CHAPTER_NUMBER_PATTERN.match(f"{block.marker} {block.text}".lstrip()))
        and bool(title_pattern.search(remove_whitespace(get_title(block) or "")))
    )


def is_subheading(paragraph: Paragraph) -> bool:
    return paragraph.marker in SUBHEADING_MARKERS and get_title(paragraph) is not None


def find_sections(blocks: Sequence[Block]) -> list[list[Block]]:
    """Return every candidate, because a table of contents or a summary repeats the heading."""
    start_indexes = [
        index
        for index, block in enumerate(blocks)
        if is_chapter_heading(block, SECTION_TITLE_PATTERN)
    ] or [
        index
        for index, block in enumerate(blocks)
        if isinstance(block, Paragraph) and SECTION_TITLE_PATTERN.match(block.compact_text)
    ]
    return [read_section(blocks[index], blocks[index + 1 :]) for index in start_indexes]


def read_section(heading: Block, following_blocks: Sequence[Block]) -> list[Block]:
    def is_in_section(block: Block) -> bool:
        is_near = block.page_number < heading.page_number + MAX_SECTION_PAGE_COUNT
        return is_near and not is_chapter_heading(block, NEXT_SECTION_PATTERN)

    return [heading, *takewhile(is_in_section, following_blocks)]


def parse_category_heading(paragraph: Paragraph, supply_class: str) -> str | None:
    """Return the short category name of a heading such as `3-2. 청년 계층(단지 목록)`."""
    title = re.sub(r" ?· ?", "·", get_title(paragraph) or "")
    name = re.sub(r" ?계층| ?(?:신청|입주) ?자격$", "", title)
    compact_name = remove_whitespace(name)
    is_numbered = bool(re.fullmatch(r"[0-9][0-9.-]*", paragraph.marker))
    is_category = (
        (is_numbered and "-" in paragraph.marker and not re.search("기준|방법|순위", compact_name))
        or ((is_numbered or is_subheading(paragraph)) and CATEGORY_PATTERN.fullmatch(compact_name))
        or ((is_numbered or not paragraph.marker) and SUPPLY_CLASS_PATTERN.fullmatch(compact_name))
        or (supply_class and GROUP_MARKER_PATTERN.fullmatch(paragraph.marker))
    )
    if not name or not is_category:
        return None
    return f"{name}(주거약자)" if "(주거약자)" in paragraph.compact_text else name
