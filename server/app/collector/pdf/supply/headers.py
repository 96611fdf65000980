"""Separates each table's header from its body, and rejoins tables that span pages."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from app.collector.pdf.layout.blocks import Block
from app.collector.pdf.layout.paragraphs import Paragraph
from app.collector.pdf.layout.tables import Cell, Table, has_same_columns, list_distinct_cells

NUMERIC_CELL_PATTERN = re.compile(r"[0-9][0-9,]*(?:\.[0-9]+)?(?:[천만]?원|㎡|호|명|세대)?")
UNIT_NOTE_PATTERN = re.compile(r"[(\[]?\s*(?:금액)?\s*단\s*위\s*:?[^)\]]*[)\]]?$")
MAX_HEADER_ROW_COUNT = 6

HeaderPath = tuple[str, ...]


@dataclass(frozen=True)
class DataTable:
    caption: str
    """The paragraph above the table."""
    unit_note: str
    """A remark such as `[단위 : 천원]` above the table."""
    header_paths: list[HeaderPath]
    """For each column, the header cells above it from top to bottom, without whitespace."""
    rows: list[list[Cell]]


def read_data_tables(blocks: Sequence[Block]) -> list[DataTable]:
    tables = [(index, block) for index, block in enumerate(blocks) if isinstance(block, Table)]
    cell_texts = {cell.compact_text for _, table in tables for cell in table.cells}
    data_tables: list[DataTable] = []
    previous_table: Table | None = None
    for index, table in tables:
        data_table = split_header(table, blocks[max(index - 2, 0) : index])
        if data_table is None:
            continue
        if (
            previous_table is not None
            and previous_table is blocks[index - 1]
            and not data_table.caption
            and has_same_columns(previous_table, table)
            and data_table.header_paths in ([], data_tables[-1].header_paths)
        ):
            append_continuation(data_tables[-1].rows, data_table.rows, cell_texts)
            previous_table = table
        elif data_table.header_paths:
            data_tables.append(data_table)
            previous_table = table
    return data_tables


def split_header(table: Table, preceding_blocks: Sequence[Block]) -> DataTable | None:
    """The body starts at the first row that holds a number. A table without one gives None."""
    header_rows = list(takewhile(lambda row: not has_numeric_cell(row), table.rows))
    if len(header_rows) == len(table.rows) or len(header_rows) > MAX_HEADER_ROW_COUNT:
        return None
    # A row that is one cell is the table's title or unit note, not the header of any column.
    title_rows = [row for row in header_rows if row[0] is row[-1]]
    titles = [paragraph for row in title_rows for paragraph in row[0].paragraphs]
    header_paths = [
        tuple(cell.compact_text for cell in list_distinct_cells(list(column)))
        for column in zip(*(row for row in header_rows if row not in title_rows), strict=True)
    ]
    caption, unit_note = read_caption([*preceding_blocks, *titles])
    return DataTable(caption, unit_note, header_paths, table.rows[len(header_rows) :])


def has_numeric_cell(row: list[Cell]) -> bool:
    return any(NUMERIC_CELL_PATTERN.fullmatch(cell.compact_text) for cell in row)


def read_caption(preceding_blocks: Sequence[Block]) -> tuple[str, str]:
    unit_note = ""
    for block in reversed(preceding_blocks):
        if not isinstance(block, Paragraph):
            break
        if match := UNIT_NOTE_PATTERN.search(block.text):
            unit_note = unit_note or match.group()
        if caption := UNIT_NOTE_PATTERN.sub("", block.text).strip():
            return caption, unit_note
    return "", unit_note


def append_continuation(
    rows: list[list[Cell]], continued_rows: list[list[Cell]], cell_texts: set[str]
) -> None:
    """Extend `rows`, and restore the merged cells that the page break cut in two.

    The lower part is usually empty. Otherwise it holds the label's last lines, which is
    recognized by the whole label being among the document's `cell_texts`.
    """
    replacements: dict[Cell, Cell] = {}
    for upper, lower in zip(rows[-1], continued_rows[0], strict=True):
        if not lower.text:
            replacements[lower] = upper
        elif (
            not has_numeric_cell([upper])
            and re.search("[가-힣]", upper.text + lower.text)
            and upper.compact_text + lower.compact_text in cell_texts
        ):
            joined = Cell(upper.box, upper.page_number)
            joined.lines = upper.lines + lower.lines
            replacements[upper] = replacements[lower] = joined
    rows[:] = [[replacements.get(cell, cell) for cell in row] for row in rows + continued_rows]
