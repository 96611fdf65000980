"""Selects the conditions from the eligibility section, most of which is definitions and notices."""

import re

from app.announcements.content import EligibilityItem
from app.collector.pdf.eligibility.headings import (
    SECTION_TITLE_PATTERN,
    get_title,
    is_chapter_heading,
    is_subheading,
    parse_category_heading,
)
from app.collector.pdf.eligibility.tables import (
    LIMIT_PATTERN,
    read_base_asset_limits,
    read_limit_conditions,
    read_rank_conditions,
)
from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import CIRCLED_NUMBER, Paragraph
from app.collector.pdf.layout.tables import Table
from app.collector.pdf.sentences import PARENTHESIS_BODY, remove_parentheses, simplify_sentence
from app.text import remove_whitespace

COMMON_CATEGORY = "공통"
RANK_CATEGORY = "입주 순위"
PRIORITY_SUPPLY, GENERAL_SUPPLY = "우선공급", "일반공급"
# High enough that a condition keeps the exceptions in its parentheses.
MAX_TEXT_LENGTH = 320

# The sentence that opens a list of conditions: "입주자모집공고일 현재 무주택자로서 …".
LEAD_PATTERN = re.compile(
    r"^.{0,50}(?:공고일|신청일).{0,20}(?:현재|(?<=[일)])기준).*(?:무주택|갖춘|충족|하나에해당)|^신청자격:"
    r"|^무주택\w*(?:\(.*\)으?)?로서|^다음의요건을모두"
)
CONDITION_END_PATTERN = re.compile(
    r"(?:것|자|사람|분|청년|구성원|가구|가족|계층|생|인|이하|주민|가능|배제)$"
)
LIST_MARKER_PATTERN = re.compile(rf"{CIRCLED_NUMBER}|[㉮-㉻◯]")
CLAUSE_MARKER_PATTERN = re.compile(r"\(\d\)")
NESTED_MARKER_PATTERN = re.compile(r"\d\)")
# The app shows a flat list, in which only these markers tell where a nested list ends.
VISIBLE_MARKER_PATTERN = re.compile(r"\d\)|[㉮-㉻]")
INCOME_LIMIT_PATTERN = re.compile(r"소득.*\d%")
SMALL_HOUSEHOLD_LIMIT_PATTERN = re.compile(r"2[인명].*(?:%|가산)")
INCOME_EXCEPTION_PATTERN = re.compile(r"(?:단|다만),.*\d(?:%|퍼센트)")
RANK_ITEM_PATTERN = re.compile(r"제?\d순위:")
SELECTION_TITLE_PATTERN = re.compile(r"선정")
EXPLANATION_TITLE_PATTERN = re.compile(
    r"산정방법|판정|확인|배점|유의|검증$|불법|재청약|중복|인정기준|성년자|신청기간|우선공급|란\?|범위|배정"
    r"|신청자격별|주거약자용|가산|관련"
)
LABEL_PREFIX_PATTERN = re.compile(r"^(?:(?:신청|입주) ?자격 ?:|\((?:기본|입주|신청)자격\)|\d-\d) ?")
PROVISO_PATTERN = re.compile(rf" ?\(단,{PARENTHESIS_BODY}(?:다\.?|불가)\)$")


class SectionReader:
    """Tracks the category and the subheading under which each block of a section appears."""

    def __init__(self) -> None:
        self.items: list[EligibilityItem] = []
        self._category = COMMON_CATEGORY
        self._supply_class = ""
        self._subheading = ""
        self._is_in_condition_list = False
        self._is_in_selection_chapter = False

    def read_paragraph(self, paragraph: Paragraph) -> None:
        if category := parse_category_heading(paragraph, self._supply_class):
            self._start_category(category)
        elif is_chapter_heading(paragraph, SECTION_TITLE_PATTERN):
            self._start_chapter(is_selection=False)
        elif is_chapter_heading(paragraph, SELECTION_TITLE_PATTERN):
            self._start_chapter(is_selection=True)
        elif self._is_income_exception(paragraph):
            self._add_item(self.items[-1].category, paragraph.text, paragraph)
        elif is_subheading(paragraph) and ":" not in paragraph.text:
            title = remove_whitespace(get_title(paragraph) or "")
            self._subheading = paragraph.text
            self._is_in_condition_list = bool(SECTION_TITLE_PATTERN.fullmatch(title))
        elif not paragraph.is_footnote and not self._is_under(EXPLANATION_TITLE_PATTERN):
            self._read_body_paragraph(paragraph)

    def read_table(self, table: Table) -> None:
        rank_conditions = read_rank_conditions(table)
        if rank_conditions:
            if self._accepts_ranks(rank_conditions):
                for text in rank_conditions:
                    self._add_rank_item(text, table)
        elif not self._is_under(EXPLANATION_TITLE_PATTERN):
            for text in read_limit_conditions(table):
                self._add_item(self._category, text, table)
            if not self._has_item(r"자산.*만원"):
                for text in read_base_asset_limits(table):
                    self._add_item(self._category, text, table)

    def read_income_summary(self, paragraph: Paragraph) -> None:
        """Use the overview's sentence where the section gives the limit only as a table."""
        if not any(INCOME_LIMIT_PATTERN.search(item.text) for item in self.items):
            self._add_item(COMMON_CATEGORY, paragraph.text, paragraph)

    def _start_chapter(self, *, is_selection: bool) -> None:
        self._category, self._supply_class, self._subheading = COMMON_CATEGORY, "", ""
        self._is_in_selection_chapter = is_selection

    def _start_category(self, name: str) -> None:
        # 우선공급 and 일반공급 list the same applicant groups, with different income limits.
        if name in (PRIORITY_SUPPLY, GENERAL_SUPPLY):
            self._supply_class = name
        elif self._supply_class == PRIORITY_SUPPLY:
            name = f"{name}({PRIORITY_SUPPLY})"
        self._category, self._subheading = name, ""
        self._is_in_condition_list, self._is_in_selection_chapter = True, False

    def _is_income_exception(self, paragraph: Paragraph) -> bool:
        """A footnote raises the preceding limit for households of one or two."""
        return bool(
            self.items
            and INCOME_LIMIT_PATTERN.search(self.items[-1].text)
            and not SMALL_HOUSEHOLD_LIMIT_PATTERN.search(self.items[-1].text)
            and INCOME_EXCEPTION_PATTERN.match(paragraph.compact_text)
        )

    def _accepts_ranks(self, rank_conditions: list[str]) -> bool:
        # Within a category, only one table with one row for each rank is short enough to list.
        ranks = [text.partition(":")[0] for text in rank_conditions]
        is_short = self._category == COMMON_CATEGORY or (
            ranks[:2] == ["1순위", "2순위"] and not self._has_item("^1순위")
        )
        is_tie_breaker = re.search("우선공급|배점|동일 ?순위", self._subheading)
        return is_short and not is_tie_breaker and any(map(is_condition, rank_conditions))

    def _read_body_paragraph(self, paragraph: Paragraph) -> None:
        if RANK_ITEM_PATTERN.match(paragraph.compact_text) and is_condition(paragraph.text):
            size_class = re.search(r"전용면적[^)]*", self._subheading)
            prefix = f"({size_class[0]}) " if size_class else ""
            self._add_rank_item(prefix + paragraph.text, paragraph)
        elif self._is_in_selection_chapter or self._is_under(SELECTION_TITLE_PATTERN):
            return
        elif LEAD_PATTERN.search(paragraph.compact_text) and is_lead_sentence(paragraph.text):
            self._is_in_condition_list = True
            self._add_item(self._category, paragraph.text, paragraph)
        elif self._is_list_item(paragraph) or (
            LIMIT_PATTERN.search(paragraph.compact_text) and is_condition(paragraph.text)
        ):
            is_nested = VISIBLE_MARKER_PATTERN.match(paragraph.marker)
            text = f"{paragraph.marker} {paragraph.text}" if is_nested else paragraph.text
            self._add_item(self._category, text, paragraph)

    def _is_list_item(self, paragraph: Paragraph) -> bool:
        if NESTED_MARKER_PATTERN.match(paragraph.marker):
            return self._has_item(r"아래의? ?1\)") and is_condition(paragraph.text)
        if CLAUSE_MARKER_PATTERN.match(paragraph.marker):
            return self._is_in_condition_list and is_condition(paragraph.text)
        is_title = paragraph.compact_text.endswith("자격요건")
        has_marker = bool(LIST_MARKER_PATTERN.match(paragraph.marker))
        return self._is_in_condition_list and has_marker and not is_title

    def _is_under(self, title_pattern: re.Pattern[str]) -> bool:
        title = remove_parentheses(self._subheading).partition("※")[0]
        return bool(title_pattern.search(remove_whitespace(title)))

    def _has_item(self, pattern: str) -> bool:
        return any(
            item.category == self._category and re.search(pattern, item.text) for item in self.items
        )

    def _add_rank_item(self, text: str, block: Block) -> None:
        category = RANK_CATEGORY if self._category == COMMON_CATEGORY else self._category
        if not text.endswith("확인"):
            self._add_item(category, text, block)

    def _add_item(self, category: str, text: str, block: Block) -> None:
        main_clause = PROVISO_PATTERN.sub("", LABEL_PREFIX_PATTERN.sub("", text))
        sentence = simplify_sentence(main_clause, MAX_TEXT_LENGTH)
        if sentence and all(
            (item.category, item.text) != (category, sentence) for item in self.items
        ):
            self.items.append(
                EligibilityItem(
                    category=category,
                    text=sentence,
                    order=len(self.items),
                    pdf_page_number=block.page_number,
                )
            )


def is_condition(text: str) -> bool:
    """Conditions end in a noun for a person, or in `것`. Notices end in a verb."""
    main_clause = remove_parentheses(text).partition("※")[0]
    return bool(CONDITION_END_PATTERN.search(main_clause.rstrip(" .,*")))


def is_lead_sentence(text: str) -> bool:
    return is_condition(text) or "로서" in text or "제한 없음" in text
