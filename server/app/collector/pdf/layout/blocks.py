"""Converts a PDF to its tables and the text lines outside them, in reading order."""

from bisect import bisect_right

from app.collector.pdf.layout.lines import TextLine, build_lines
from app.collector.pdf.layout.pages import Character, Page, read_pages
from app.collector.pdf.layout.tables import Cell, Table, find_tables

# A baseline can lie on the bottom rule of its cell, so a point this far above it is tested.
BASELINE_OFFSET = 2

Block = TextLine | Table


def read_blocks(pdf_bytes: bytes) -> list[Block]:
    return [block for page in read_pages(pdf_bytes) for block in build_page_blocks(page)]


def build_page_blocks(page: Page) -> list[Block]:
    # Narrowest first, so that a nested table takes its characters before the enclosing one.
    tables = sorted(find_tables(page), key=lambda table: table.box.right - table.box.left)
    body_characters: list[Character] = []
    for character in page.characters:
        cell = find_cell(tables, character)
        (cell.characters if cell else body_characters).append(character)
    blocks: list[Block] = [*build_lines(body_characters, page.number)]
    blocks += [table for table in tables if table.cells]
    return sorted(blocks, key=get_reading_position)


def find_cell(tables: list[Table], character: Character) -> Cell | None:
    x, y = (character.left + character.right) / 2, character.baseline - BASELINE_OFFSET
    for table in tables:
        if table.box.top <= y < table.box.bottom and table.box.left <= x < table.box.right:
            row = table.rows[bisect_right(table.row_tops, y) - 1]
            return row[bisect_right(table.column_lefts, x) - 1]
    return None


def get_reading_position(block: Block) -> tuple[float, float]:
    if isinstance(block, Table):
        return block.box.top, block.box.left
    return block.baseline, block.left
