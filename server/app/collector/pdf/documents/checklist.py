"""Extracts the checklist of required documents from the tables that list them."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from app.announcements.content import RequiredDocument
from app.announcements.unit_matching import APPLICANT_GROUP_PATTERN
from app.collector.pdf.documents.names import read_document_names
from app.collector.pdf.documents.notes import join_conditions, join_notes, read_remarks, read_target
from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.layout.tables import Cell, Table, has_same_columns, list_distinct_cells
from app.collector.pdf.sentences import remove_parentheses

MAX_HEADER_LENGTH = 40
MAX_CAPTION_LENGTH = 60

NAME_HEADER_PATTERN = re.compile(r"(?:제출|구비|해당|신청|필요|증빙|증빙제출)서류명?|서류명")
NOTE_HEADER_PATTERN = re.compile(r"비고|내용|유의사항|발급방법")
TARGET_HEADER_PATTERN = re.compile(r"대상|계층|자격|항목|배점|종사자")
# Documents for signing the contract, and proof of identity at the counter.
OTHER_PURPOSE_PATTERN = re.compile(r"직접신청|본인신청|대리신청|대리인|계약시")
CONDITIONAL_CAPTION_PATTERN = re.compile(
    r"추가|해당|보완|기타|입증|배점|증명서|확인서류|대상자별|계층|순위|상한|^입주시"
)
COMMON_CAPTION_PATTERN = re.compile(r"공통|기본|필수서류")
CONDITIONAL_MARK_PATTERN = re.compile(r"해당자|해당시|해당하는자만|선택(?:사항|\W|$)|^추가")
CONDITIONAL_NOTE_PATTERN = re.compile(
    r"해당자(?!격)|경우(?:에만|에한)|한해|한하여제출|추가제출|희망하는자"
    r"|경우(?:\(.*\))?$|경우.*제출$|현장방문|^\(제출대상\)(?!.*(?:전체|전원))"
)
CONDITIONAL_NAME_PATTERN = re.compile(r"^(?:임신|입양|외국인|장애인|임대차계약|분양계약|출자증)")
NAME_VARIATION_PATTERN = re.compile(r"\W|및|표(?= ?[등초]본)|^(?:공급)?신청자의|(?<=자)의 ")
APPLICANT_LABEL_PATTERN = re.compile(
    rf"{APPLICANT_GROUP_PATTERN.pattern}|^대상자$|다자녀|노부모|생애최초|신생아"
)
MANDATORY_MARK_PATTERN = re.compile(r"^\W?필수|모든신청자")


@dataclass(frozen=True)
class DocumentColumns:
    header_row_count: int
    name_index: int
    note_index: int | None
    mandatory_index: int | None
    """A column in which a mark means that every applicant submits the document."""
    has_targets: bool


def extract_required_documents(blocks: Sequence[Block]) -> list[RequiredDocument]:
    """Return each document once, with those that every applicant submits first."""
    documents_by_name = defaultdict(list)
    for document in sorted(read_documents(blocks), key=lambda document: document.is_conditional):
        key = NAME_VARIATION_PATTERN.sub("", remove_parentheses(document.name))
        documents_by_name[key].append(document)
    return [merge_documents(documents) for documents in documents_by_name.values()]


def merge_documents(documents: list[RequiredDocument]) -> RequiredDocument:
    if not documents[0].is_conditional:
        return documents[0]
    note = join_conditions([document.note for document in documents])
    return documents[0].model_copy(update={"note": note})


def read_documents(blocks: Sequence[Block]) -> Iterator[RequiredDocument]:
    is_conditional_table = False
    columns: DocumentColumns | None = None
    for previous, block in zip([None, *blocks], blocks, strict=False):
        if isinstance(block, Paragraph):
            if is_caption(block):
                is_conditional_table = is_conditional_caption(block.compact_text)
            continue
        rows = block.rows
        if header_columns := read_header(block):
            columns, rows = header_columns, rows[header_columns.header_row_count :]
        elif not (isinstance(previous, Table) and has_same_columns(previous, block)):
            columns = None
        if columns:
            yield from read_rows(rows, columns, is_conditional_table)


def read_rows(
    rows: list[list[Cell]], columns: DocumentColumns, is_conditional_table: bool
) -> Iterator[RequiredDocument]:
    """Of the rows that one name spans, the first says who submits the document."""
    first_rows: dict[Cell, list[Cell]] = {}
    for row in rows:
        first_row = first_rows.setdefault(row[columns.name_index], row)
        is_conditional = is_conditional_table or is_conditional_row(first_row, columns)
        yield from read_row(row, columns, is_conditional or is_conditional_row(row, columns))


def is_caption(paragraph: Paragraph) -> bool:
    title = remove_parentheses(paragraph.compact_text).partition("※")[0]
    is_title = len(title) <= MAX_CAPTION_LENGTH and title.endswith(("서류", "증명서"))
    return is_title and not paragraph.is_footnote


def is_conditional_caption(text: str) -> bool:
    return bool(CONDITIONAL_CAPTION_PATTERN.search(text) and not COMMON_CAPTION_PATTERN.match(text))


def read_header(table: Table) -> DocumentColumns | None:
    labels = [remove_parentheses(cell.compact_text) for cell in table.rows[0]]
    name_indexes = [
        index for index, label in enumerate(labels) if NAME_HEADER_PATTERN.fullmatch(label)
    ]
    if not name_indexes or max(map(len, labels)) > MAX_HEADER_LENGTH:
        return None
    # The header can span a column of group labels and, to its right, the column of names.
    name_cell = table.rows[0][name_indexes[0]]
    name_index = name_indexes[0] + table.rows[0].count(name_cell) - 1
    header_rows = [row for row in table.rows if row[name_index] is name_cell]
    lowest_labels = [cell.compact_text for cell in header_rows[-1]]
    note_indexes = [
        index
        for index, label in enumerate(labels)
        if index > name_index and NOTE_HEADER_PATTERN.search(label)
    ]
    return DocumentColumns(
        header_row_count=len(header_rows),
        name_index=name_index,
        note_index=note_indexes[0] if note_indexes else None,
        mandatory_index=lowest_labels.index("필수") if "필수" in lowest_labels else None,
        has_targets=any(map(TARGET_HEADER_PATTERN.search, labels[:name_index])),
    )


def read_row(
    row: list[Cell], columns: DocumentColumns, is_conditional: bool
) -> list[RequiredDocument]:
    if any(OTHER_PURPOSE_PATTERN.search(cell.compact_text) for cell in row[: columns.name_index]):
        return []
    cells = list_distinct_cells(row[: columns.name_index + 1])
    note_cells = [] if columns.note_index is None else [row[columns.note_index]]
    # The name column can be split in two, or hold the applicants while the next holds the names.
    name_cell = next(filter(read_document_names, [*reversed(cells[-2:]), *note_cells]), None)
    if name_cell is None:
        return []
    remarks = [text for cell in note_cells if cell is not name_cell for text in read_remarks(cell)]
    target = read_target([cell for cell in cells if cell is not name_cell])
    return [
        RequiredDocument(
            name=name,
            note=join_notes([qualifier or target, *remarks] if is_conditional else remarks[:1]),
            is_conditional=is_conditional or bool(CONDITIONAL_NAME_PATTERN.search(name)),
            pdf_page_number=name_cell.page_number,
        )
        for name, qualifier in read_document_names(name_cell)
    ]


def is_conditional_row(row: list[Cell], columns: DocumentColumns) -> bool:
    note_cell = None if columns.note_index is None else row[columns.note_index]
    first_remark = note_cell.paragraphs[0].compact_text if note_cell and note_cell.text else ""
    labels = [cell.compact_text for cell in row if cell is not note_cell]
    if columns.has_targets and not row[0].compact_text.startswith("공통"):
        return True
    group_cells = [
        cell for cell in row[: columns.name_index] if cell is not row[columns.name_index]
    ]
    if any(APPLICANT_LABEL_PATTERN.search(cell.compact_text) for cell in group_cells):
        return True
    if columns.mandatory_index is not None:
        return not row[columns.mandatory_index].text
    if any(map(CONDITIONAL_MARK_PATTERN.search, labels)):
        return True
    is_mandatory = any(map(MANDATORY_MARK_PATTERN.search, [*labels, first_remark]))
    return not is_mandatory and bool(CONDITIONAL_NOTE_PATTERN.search(first_remark))
