"""Joins wrapped lines into paragraphs and separates their list markers."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from app.collector.pdf.layout.lines import TextLine, join_wrapped_lines
from app.text import remove_whitespace

CIRCLED_NUMBER = "[①-⑳❶-❿➀-➉]"
MARKER_PATTERN = re.compile(
    r"[■□▣◼◾∎▌▮◈◆◇●○◯❍◎◦◽￭ㅇ▶▷►▸‣➢➤☞⇒✔✓▪▫•·※]"
    r"|[*＊]+|[-‑–](?!\d+\))"
    rf"|{CIRCLED_NUMBER}(?:-[㉮-㉻])?|[㉮-㉻㉠-㉭ⓐ-ⓩ](?!에 |의 |부터|까지)"
    r"|\d{1,2}(?:-\d{1,2})+(?:\.|(?= ))|\d{1,2}\.(?! ?\d{1,2}[.(])(?!\d)|\(?\d{1,2}\)"
    r"|[가나다라마바사아자차카타파하][.)](?= \S)|[Ⅰ-Ⅻ]\.?"
)
NOTE_MARKERS = ("※", "*", "＊", "☞")
CAPTION_START_PATTERN = re.compile(r"《|<표 ?\d+> ?[^”]*$|[(\[]단위")
# A line that ends before this fraction of the available width was not wrapped.
MIN_WRAPPED_WIDTH_RATIO = 0.8
MAX_LINE_SPACING_RATIO = 2.2


@dataclass(frozen=True)
class Paragraph:
    marker: str
    """The bullet or item number, or an empty string. It is not part of `text`."""
    text: str
    page_number: int

    @cached_property
    def compact_text(self) -> str:
        return remove_whitespace(self.text)

    @property
    def is_footnote(self) -> bool:
        return self.marker.startswith(NOTE_MARKERS)


def build_paragraphs(lines: Sequence[TextLine], left: float, right: float) -> list[Paragraph]:
    """`left` and `right` are the margins of the page or cell that holds `lines`."""
    min_wrapped_right = left + (right - left) * MIN_WRAPPED_WIDTH_RATIO
    groups: list[list[TextLine]] = []
    for line in lines:
        if groups and is_continuation(groups[-1], line, min_wrapped_right):
            groups[-1].append(line)
        else:
            groups.append([line])
    return [create_paragraph(join_wrapped_lines(group), group[0].page_number) for group in groups]


def is_continuation(group: list[TextLine], line: TextLine, min_wrapped_right: float) -> bool:
    previous = group[-1]
    if previous.text.endswith("니") and line.text.startswith("다."):
        return True
    if MARKER_PATTERN.match(line.text):
        return previous.right >= min_wrapped_right and (
            continues_item_references(group, line) or continues_word_series(group, line)
        )
    if CAPTION_START_PATTERN.match(line.text):
        return False
    if line.baseline - previous.baseline > line.height * MAX_LINE_SPACING_RATIO:
        return False
    is_indented = line.left > group[0].left + line.height / 2
    if previous.text.endswith("다.") and not is_indented:
        return False
    text = join_wrapped_lines(group)
    is_unfinished = text.count("(") > text.count(")") or text.endswith(
        (",", " 및", " 또는", "의 요건")
    )
    return is_unfinished or previous.right >= min_wrapped_right


def continues_item_references(group: list[TextLine], line: TextLine) -> bool:
    """A sentence that cites items, as in `①과 ②~④를 갖춘 자`, can wrap just before a number."""
    text = join_wrapped_lines(group)
    return bool(
        re.match(CIRCLED_NUMBER, line.text)
        and re.match(rf"(?!{CIRCLED_NUMBER}).*{CIRCLED_NUMBER}", text)
        and not text.startswith(NOTE_MARKERS)
        and not text.endswith(("자", "분", "사람", "것", ".", ")"))
    )


def continues_word_series(group: list[TextLine], line: TextLine) -> bool:
    """In a lettered item, `시장·군수` can wrap just before the dot, which is also a bullet."""
    is_in_item = re.match("[㉮-㉻]", group[0].text) and line.left > group[0].left
    return bool(is_in_item and re.match("·[가-힣]", line.text))


def create_paragraph(text: str, page_number: int) -> Paragraph:
    marker = match.group() if (match := MARKER_PATTERN.match(text)) else ""
    return Paragraph(marker, text.removeprefix(marker).strip(), page_number)
