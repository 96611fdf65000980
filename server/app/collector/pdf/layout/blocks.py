"""Converts a PDF to its tables and the paragraphs outside them, in reading order."""

import re
from bisect import bisect_right
from itertools import groupby

from app.collector.pdf.layout.lines import TextLine, build_lines
from app.collector.pdf.layout.pages import Character, Page, read_pages
from app.collector.pdf.layout.paragraphs import Paragraph, build_paragraphs, create_paragraph
from app.collector.pdf.layout.tables import Cell, Table, find_tables

# A baseline can lie on the bottom rule of its cell, so a point this far above it is tested.
BASELINE_OFFSET = 2
MAX_SECTION_NUMBER_LENGTH = 3
PAGE_NUMBER_PATTERN = re.compile(r"- ?\d+ ?-|\d+ ?/ ?\d+")

Block = Paragraph | Table


def read_blocks(pdf_bytes: bytes) -> list[Block]:
    return [block for page in read_pages(pdf_bytes) for block in build_page_blocks(page)]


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
    if len(table.rows) > 1 or len("".join(texts[:-1])) > MAX_SECTION_NUMBER_LENGTH:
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
