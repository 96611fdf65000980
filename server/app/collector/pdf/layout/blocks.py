"""Converts a PDF to its tables and the paragraphs outside them, in reading order."""

import re
from bisect import bisect_right
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby
from operator import attrgetter

from app.collector.pdf.layout.lines import TextLine, build_lines
from app.collector.pdf.layout.pages import Character, Page, read_pages
from app.collector.pdf.layout.paragraphs import Paragraph, build_paragraphs, create_paragraph
from app.collector.pdf.layout.tables import Cell, Table, find_tables, has_same_columns

# A baseline can lie on the bottom rule of its cell, so a point this far above it is tested.
BASELINE_OFFSET = 2
MAX_SECTION_NUMBER_LENGTH = 3
MIN_RUNNING_HEADER_PAGE_COUNT = 3
MAX_TABLE_PART_GAP = 8
PAGE_NUMBER_PATTERN = re.compile(r"- ?\d+ ?-|\d+ ?/ ?\d+")

Block = Paragraph | Table


def read_blocks(pdf_bytes: bytes) -> list[Block]:
    blocks = [block for page in read_pages(pdf_bytes) for block in build_page_blocks(page)]
    return remove_running_headers(blocks)


def remove_running_headers(blocks: list[Block]) -> list[Block]:
    """A title at the top of most pages would separate a table from its continuation."""
    first_blocks = [next(group) for _, group in groupby(blocks, key=attrgetter("page_number"))]
    paragraphs = [block for block in first_blocks if isinstance(block, Paragraph)]
    page_counts = Counter(paragraph.text for paragraph in paragraphs)
    min_page_count = max(len(first_blocks) / 2, MIN_RUNNING_HEADER_PAGE_COUNT)
    headers = {block for block in paragraphs if page_counts[block.text] >= min_page_count}
    return [block for block in blocks if isinstance(block, Table) or block not in headers]


def build_page_blocks(page: Page) -> list[Block]:
    # Narrowest first, so that a nested table takes its characters before the enclosing one.
    tables = sorted(find_tables(page), key=lambda table: table.box.right - table.box.left)
    body_characters: list[Character] = []
    for character in page.characters:
        cell = find_cell(tables, character)
        (cell.characters if cell else body_characters).append(character)
    lines = build_lines(body_characters, page.number)
    return arrange_blocks(
        [line for line in lines if not PAGE_NUMBER_PATTERN.fullmatch(line.text)],
        [table for table in tables if table.cells],
    )


def find_cell(tables: list[Table], character: Character) -> Cell | None:
    x, y = (character.left + character.right) / 2, character.baseline - BASELINE_OFFSET
    for table in tables:
        if table.box.top <= y < table.box.bottom and table.box.left <= x < table.box.right:
            row = table.rows[bisect_right(table.row_tops, y) - 1]
            return row[bisect_right(table.column_lefts, x) - 1]
    return None


def unwrap_heading(table: Table) -> Block:
    """Headings are often drawn as a one-row table, with the section number in its own cell."""
    texts = [cell.spaced_text for cell in table.cells]
    prefix = "".join(texts[:-1])
    if len(table.rows) > 1 or len(prefix) > MAX_SECTION_NUMBER_LENGTH or prefix.endswith("순위"):
        return table
    return create_paragraph(" ".join(texts), table.page_number)


def arrange_blocks(lines: list[TextLine], tables: list[Table]) -> list[Block]:
    left_margin = min((line.left for line in lines), default=0)
    right_margin = max((line.right for line in lines), default=0)
    table_tops = sorted(table.box.top for table in tables)
    positioned_blocks: list[tuple[float, float, Block]] = [
        (table.box.top, table.box.left, unwrap_heading(table)) for table in tables
    ]
    for _, group in groupby(lines, key=lambda line: bisect_right(table_tops, line.baseline)):
        consecutive_lines = list(group)
        positioned_blocks += [
            (consecutive_lines[0].baseline, left_margin, paragraph)
            for paragraph in build_paragraphs(consecutive_lines, left_margin, right_margin)
        ]
    return [block for _, _, block in sorted(positioned_blocks, key=lambda entry: entry[:2])]


def join_continued_tables(blocks: Sequence[Block]) -> list[Table]:
    """Return the tables of `blocks`, rejoining parts that a page break or small gap separates."""
    tables: list[Table] = []
    for previous, block in zip([None, *blocks], blocks, strict=False):
        if not isinstance(block, Table):
            continue
        if isinstance(previous, Table) and continues_table(previous, block):
            known_rows = [get_row_texts(row) for row in tables[-1].rows]
            new_rows = [row for row in block.rows if get_row_texts(row) not in known_rows]
            tables[-1] = replace(tables[-1], rows=tables[-1].rows + new_rows)
        else:
            tables.append(block)
    return tables


def continues_table(previous: Table, table: Table) -> bool:
    # The gap is negative if `table` starts the second half of a two-up sheet.
    gap = table.box.top - previous.box.bottom
    is_adjacent = table.page_number > previous.page_number or gap < MAX_TABLE_PART_GAP
    return is_adjacent and len(table.column_lefts) > 1 and has_same_columns(previous, table)


def get_row_texts(row: list[Cell]) -> list[str]:
    return [cell.compact_text for cell in row]
