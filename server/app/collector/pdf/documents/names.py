"""Reads the names of documents from a table cell, without the instructions around them."""

import re
from typing import NamedTuple

from app.collector.pdf.layout.paragraphs import create_paragraph
from app.collector.pdf.layout.tables import Cell
from app.collector.pdf.sentences import PARENTHESIS_BODY, remove_parentheses, simplify_sentence

MAX_NAME_LENGTH = 45
# In a narrower cell, one name takes several lines.
MIN_LIST_CELL_WIDTH = 170

DOCUMENT_NOUN = r"(?:(?<![에로면])서|[등초사]본|증|증명|[인명]원|원부|서류|카드|위임장)"
NAME_PATTERN = re.compile(rf".*{DOCUMENT_NOUN}(?: ?등)?")
INSTRUCTION_PATTERN = re.compile(
    r"경우|(?<!또)[는은를을] |(?:제출|관련) ?서류|아래|다음|:|[하되]여"
    r"|^(?:또는|및|해당|기타|추가|공통|관련|사본|그 외)"
    r"|^(?:자격(?:요건)? ?)?(?:확인|입증|증빙|증명) ?서류?$"
)
ANNOTATION_PATTERN = re.compile(
    r"\[[^\]]*\]|【[^】]*】|<[^>]*>"
    rf"|\((?=[^()]*(?:붙임|별첨|별지|양식|서식|선택|해당|필수|제출|발급|[※*])){PARENTHESIS_BODY}\)"
    r"|(?:각 ?)?\d ?[통부](?![가-힣])"
)
INSTRUCTION_START_PATTERN = re.compile(r"(?<=[^(])(?:[※*•]| - )")
TRAILING_INSTRUCTION_PATTERN = re.compile(r" [-–] .*")
NAME_SEPARATOR_PATTERN = re.compile(
    r" ?/ ?|(?<=증명서|확인서|확인원|추천서|표등본|상세\)) +(?!또는|및|사본|제출)(?=\w{3})"
)
MISSING_SPACE_PATTERN = re.compile(r"(?<=[\w)])(?=또는|및)|(?<=또는)|(?<=및)|(?<=\))(?=제공)")
QUALIFIER_PATTERN = re.compile(r"\(([^()]{2,25})\) ?|([^:()]{2,25}?) ?: ?")
OWNER_PATTERN = re.compile(r"(?:신청자의 )?배우자|피부양자|세대원|부모")


class DocumentName(NamedTuple):
    name: str
    qualifier: str | None
    """The applicants named before the document, as in `(재학생) 재학증명서`."""


def read_document_names(cell: Cell) -> list[DocumentName]:
    texts = [paragraph.text for paragraph in cell.paragraphs if not paragraph.is_footnote]
    is_list = sum(bool(p.marker) and not p.is_footnote for p in cell.paragraphs) > 1
    if texts and not is_list and cell.box.right - cell.box.left < MIN_LIST_CELL_WIDTH:
        label = INSTRUCTION_START_PATTERN.split(cell.label_text)[0]
        texts = [create_paragraph(label, cell.page_number).text]
    return list(filter(None, map(parse_document_name, texts)))


def parse_document_name(text: str) -> DocumentName | None:
    name_text = ANNOTATION_PATTERN.sub("", TRAILING_INSTRUCTION_PATTERN.sub("", text)).strip()
    qualifier = None
    if match := QUALIFIER_PATTERN.match(name_text):
        qualifier, name_text = match[1] or match[2], name_text[match.end() :]
        if OWNER_PATTERN.fullmatch(qualifier):
            qualifier, name_text = None, f"{qualifier} {name_text}"
    name_text = NAME_SEPARATOR_PATTERN.sub(", ", name_text).replace(" (", "(")
    name = simplify_sentence(MISSING_SPACE_PATTERN.sub(" ", name_text), MAX_NAME_LENGTH)
    bare_name = remove_parentheses(name or "")
    if name and NAME_PATTERN.fullmatch(bare_name) and not INSTRUCTION_PATTERN.search(bare_name):
        return DocumentName(name, qualifier)
    return None
