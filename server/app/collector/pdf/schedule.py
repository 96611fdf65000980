"""Extracts the schedule from a table with one step for each row or column, or a row of boxes."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import takewhile

from app.announcements.content import ScheduleStep
from app.announcements.enums import ScheduleStepKind
from app.collector.dates import Period, find_periods, merge_periods, parse_date, parse_period
from app.collector.pdf.layout.blocks import Block, join_continued_tables
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.layout.tables import Cell, Table, list_distinct_cells
from app.collector.schedule import APPLICATION_LABEL, ScheduleEntry, build_schedule_steps
from app.text import remove_whitespace

# The first pattern that a label contains gives the step's kind and display label.
STEP_PATTERNS = (
    (r"적격자발표", ScheduleStepKind.FINAL_RESULT, "적격자 발표"),
    (
        r"^(?!.*당첨자).*서류.*대상자.*발표",
        ScheduleStepKind.SHORTLIST_RESULT,
        "서류제출 대상자 발표",
    ),
    (r"순번.*발표", ScheduleStepKind.FINAL_RESULT, "순번 발표"),
    (r"당첨.*발표", ScheduleStepKind.FINAL_RESULT, "당첨자 발표"),
    (r"(?:입주|예비|선정|최종).*발표", ScheduleStepKind.FINAL_RESULT, "입주 대상자 발표"),
    (r"계약(?!안내문|금)", ScheduleStepKind.CONTRACT, "계약 체결"),
    (r"서류(?:제출|접수)", ScheduleStepKind.DOCUMENT_SUBMISSION, "서류 제출"),
    (r"접수|신청(?:기간|일|$)|청약신청", ScheduleStepKind.APPLICATION, APPLICATION_LABEL),
    (r"^입주(?:안내|예정|지정|$)", ScheduleStepKind.MOVE_IN, "입주"),
)
EXCLUDED_LABEL_PATTERN = re.compile(r"포기|배정결과|장소|재입찰|예약|정정전|변경전|당초")
RANKS = r"(?:\d[,·~] ?)*\d순위"
TARGET_PATTERN = re.compile(
    rf"{RANKS}|(?:우선|일반|특별)공급|사전청약|본청약|현장|전자|(?<= )예비자(?= )"
)
NON_TARGET_REMARK_PATTERN = re.compile(r"\([^()]*불가\)|(?<=일반공급)\S*추첨공급")
INCOME_BAND_PATTERN = re.compile(r"\d+%(?:초과|이하)")
ON_SITE_DATE_PATTERN = re.compile(r"현장 ?(?:접수|신청|계약)?[ :>)]*['‘’`]?\d+\. ?\d")
# One cell can hold the dates of several ranks, channels or steps, each after a label of its own.
SEGMENT_START_PATTERN = re.compile(
    rf"(?=\[[^\]]{{2,}}\]|{ON_SITE_DATE_PATTERN.pattern}|\*서류(?:접수|제출)\W*\d)"
    rf"|(?<=[^,] )(?=\(?{RANKS}[ :)]*['‘’`]?\d+\.)"
)
DOCUMENT_PREFIX_PATTERN = re.compile(r"[\[*]서류")
INSTRUCTION_PREFIX_PATTERN = re.compile(r"\[.*(?:방법\]|장소|주소)")
UNDATED_PATTERN = re.compile(r".{0,20}?(?:개별|별도) ?(?:안내|통보)")
POSTED_DATE_PATTERN = re.compile(r"공고일[은는]?[(\[:]?\W?(\d{2,4}[.년]\d\d?[.월]\d\d?)")
APPLICATION_PARAGRAPH_PATTERN = re.compile(r"(?:신청|접수|신청접수)기간:")
DATE_START_PATTERN = re.compile(r"\d+ ?[.월년]")
FOOTNOTE_MARK_PATTERN = re.compile(r"\*\d* ?")
MAX_DATE_OFFSET = 30
MAX_LABEL_LENGTH = 40
STEP_BOX_CELL_COUNT = 2


@dataclass(frozen=True)
class StepCell:
    text: str
    step_labels: list[str]
    """The labels that name the step, from general to specific."""
    target_labels: list[str]
    """The labels of the rows to which the cell applies."""
    complex_names: list[str]


def extract_schedule_steps(blocks: Sequence[Block]) -> list[ScheduleStep]:
    """Return the most complete of the schedules that the announcement prints."""
    posted_date = find_posted_date(blocks)
    schedules = [read_steps(tables, posted_date) for tables in group_tables(blocks)]
    schedules += [
        read_application_paragraph(block, posted_date)
        for block in blocks
        if isinstance(block, Paragraph) and APPLICATION_PARAGRAPH_PATTERN.match(block.compact_text)
    ]
    return max(filter(has_application_date, schedules), key=count_dated_steps, default=[])


def has_application_date(steps: list[ScheduleStep]) -> bool:
    return any(step.kind is ScheduleStepKind.APPLICATION and step.date for step in steps)


def count_dated_steps(steps: list[ScheduleStep]) -> tuple[int, int]:
    kinds = [step.kind for step in steps if step.date]
    return len(set(kinds)), len(kinds)


def find_posted_date(blocks: Sequence[Block]) -> date | None:
    """The posted date supplies the year of the dates that are printed without one."""
    texts = (block.compact_text for block in blocks if isinstance(block, Paragraph))
    dates = [parse_date(text) for text in POSTED_DATE_PATTERN.findall(" ".join(texts))]
    return max(filter(None, dates), key=dates.count, default=None)


def group_tables(blocks: Sequence[Block]) -> list[list[Table]]:
    """Return each table alone, except the one-step boxes of a page, which form one schedule."""
    tables = join_continued_tables(blocks)
    boxes_by_page = defaultdict(list)
    for table in tables:
        if len(table.cells) == STEP_BOX_CELL_COUNT:
            boxes_by_page[table.page_number].append(table)
    return [[table] for table in tables] + list(boxes_by_page.values())


def read_steps(tables: list[Table], posted_date: date | None) -> list[ScheduleStep]:
    entries, undated_steps = [], {}
    for cell in (cell for table in tables for cell in find_step_cells(table)):
        for segment in SEGMENT_START_PATTERN.split(cell.text):
            # The words before the first date can name a rank, a channel or another step.
            prefix = remove_whitespace(DATE_START_PATTERN.split(segment)[0])
            own_label = prefix if DOCUMENT_PREFIX_PATTERN.match(prefix) else ""
            step_type = classify_step([*cell.step_labels, own_label])
            if not step_type or INSTRUCTION_PREFIX_PATTERN.match(prefix):
                continue
            kind, label = step_type
            if period := read_period(segment, kind, posted_date):
                entries.append(
                    ScheduleEntry(kind, label, period, describe_target(cell, kind, prefix))
                )
            elif match := UNDATED_PATTERN.match(segment):
                undated_steps[label] = ScheduleStep(kind=kind, label=label, note=match[0])
    steps = [*build_schedule_steps(remove_repeated_channels(entries)), *undated_steps.values()]
    return assign_page_number(steps, tables[0])


def remove_repeated_channels(entries: list[ScheduleEntry]) -> list[ScheduleEntry]:
    """The office needs no mention if its period is the general one."""
    repeats = {replace(entry, target=f"{entry.target} 현장".strip()) for entry in entries}
    return [entry for entry in entries if entry not in repeats]


def read_period(text: str, kind: ScheduleStepKind, posted_date: date | None) -> Period | None:
    """Return the first period. Consecutive application days can be listed one by one."""
    periods = find_periods(text, posted_date)
    selected = periods[:1]
    for period in periods[1:] if kind is ScheduleStepKind.APPLICATION else []:
        if period.start_date and period.start_date - timedelta(days=1) == selected[-1].end_date:
            selected.append(period)
    return merge_periods(selected) if selected else None


def find_step_cells(table: Table) -> list[StepCell]:
    row_cells = []
    for row in table.rows:
        labels, cells = read_labels(row), list_distinct_cells(row)
        if len(labels) < len(cells) and classify_step(labels[:1]):
            row_cells.append(StepCell(cells[len(labels)].spaced_text, labels, [], []))
    column_cells = [
        cell for cell in find_column_step_cells(table) if classify_step(cell.step_labels)
    ]
    step_cells = row_cells if len(row_cells) > 1 or not column_cells else column_cells
    return [
        cell for cell in step_cells if not EXCLUDED_LABEL_PATTERN.search(" ".join(cell.step_labels))
    ]


def find_column_step_cells(table: Table) -> Iterator[StepCell]:
    header_cell, *name_cells = dict.fromkeys(row[0] for row in table.rows)
    has_complex_column = header_cell.compact_text.startswith("단지") and len(name_cells) > 1
    for cell in table.cells:
        rows = [row for row in table.rows if cell in row]
        column_index = rows[0].index(cell)
        rows_above = table.rows[: table.rows.index(rows[0])]
        if spans_several_steps(cell, rows[0], rows_above):
            continue
        cells_above = [row[column_index] for row in rows_above]
        step_labels = read_labels(cells_above)
        # Below the dates comes a row of instructions, which can mention other dates.
        is_below_dates = len(step_labels) < len(list_distinct_cells(cells_above))
        text = cell.spaced_text
        if is_below_dates and not DATE_START_PATTERN.search(cell.text[:MAX_DATE_OFFSET]):
            if not (on_site_date := ON_SITE_DATE_PATTERN.search(text)):
                continue
            text = text[on_site_date.start() :]
        left_cells = list_distinct_cells([left for row in rows for left in row[:column_index]])
        target_labels = [left.compact_text for left in left_cells if is_label(left)]
        complex_names = [read_complex_name(row[0]) for row in rows] if has_complex_column else []
        yield StepCell(text, step_labels, target_labels, complex_names)


def spans_several_steps(cell: Cell, row: list[Cell], rows_above: list[list[Cell]]) -> bool:
    """Without a rule between two columns, the dates of both steps are interleaved in one cell."""
    step_types = {
        classify_step(read_labels(cells_above))
        for own_cell, *cells_above in zip(row, *rows_above, strict=True)
        if own_cell is cell
    }
    return len(step_types) > 1


def read_complex_name(cell: Cell) -> str:
    return FOOTNOTE_MARK_PATTERN.sub("", cell.label_text)


def read_labels(cells: list[Cell]) -> list[str]:
    return [cell.compact_text for cell in takewhile(is_label, list_distinct_cells(cells))]


def is_label(cell: Cell) -> bool:
    """A label is short and holds no date."""
    text = cell.compact_text
    return len(text) <= MAX_LABEL_LENGTH and not re.search(r"\d[.:]\d|개별|별도", text)


def classify_step(labels: list[str]) -> tuple[ScheduleStepKind, str] | None:
    """The last label is the most specific one."""
    for text in reversed(labels):
        for pattern, kind, label in STEP_PATTERNS:
            if re.search(pattern, text):
                return kind, label
    return None


def describe_target(cell: StepCell, kind: ScheduleStepKind, prefix: str) -> str:
    """Only the application days differ by rank and income."""
    target_labels = cell.target_labels if kind is ScheduleStepKind.APPLICATION else []
    labels = " ".join([*target_labels, *cell.step_labels[1:], prefix])
    text = NON_TARGET_REMARK_PATTERN.sub("", labels)
    income_band = INCOME_BAND_PATTERN.search(text)
    income_names = [f"소득 {income_band[0].replace('%', '% ')}"] if income_band else []
    complex_names = ", ".join(dict.fromkeys(cell.complex_names))
    targets = dict.fromkeys([complex_names, *income_names, *TARGET_PATTERN.findall(text)])
    return " ".join(targets).strip()


def read_application_paragraph(
    paragraph: Paragraph, posted_date: date | None
) -> list[ScheduleStep]:
    period = parse_period(paragraph.text, posted_date)
    entries = (
        [ScheduleEntry(ScheduleStepKind.APPLICATION, APPLICATION_LABEL, period)] if period else []
    )
    return assign_page_number(build_schedule_steps(entries), paragraph)


def assign_page_number(steps: list[ScheduleStep], block: Block) -> list[ScheduleStep]:
    return [step.model_copy(update={"pdf_page_number": block.page_number}) for step in steps]
