"""Resolves the merged cells of each table into a rectangular grid."""

from dataclasses import dataclass, field, replace
from functools import cached_property

from app.collector.pdf.layout.lines import TextLine, build_lines, join_wrapped_lines
from app.collector.pdf.layout.pages import Box, Character, Page
from app.collector.pdf.layout.paragraphs import Paragraph, build_paragraphs
from app.collector.pdf.layout.rules import RULE_TOLERANCE, find_table_cells, get_bounding_box
from app.text import remove_whitespace

# The room that a full line leaves in its cell, in line heights: the padding and part of a glyph.
FULL_LINE_SLACK_RATIO = 1.5


@dataclass(eq=False)
class Cell:
    """Compared by identity: a merged cell is one object at several positions of the grid."""

    box: Box
    page_number: int
    characters: list[Character] = field(default_factory=list)

    @cached_property
    def lines(self) -> list[TextLine]:
        return build_lines(self.characters, self.page_number)

    @cached_property
    def text(self) -> str:
        return join_wrapped_lines(self.lines)

    @cached_property
    def spaced_text(self) -> str:
        """Keeps the numbers or words of different lines apart."""
        return " ".join(line.text for line in self.lines)

    @cached_property
    def label_text(self) -> str:
        """Authors break short labels between words by hand, so only a full line can end in one."""
        if all(len(line.text) == 1 for line in self.lines):
            return self.compact_text
        width = self.box.right - self.box.left
        return join_wrapped_lines(
            replace(line, has_trailing_space=True)
            if line.right - line.left + line.height * FULL_LINE_SLACK_RATIO < width
            else line
            for line in self.lines
        )

    @cached_property
    def compact_text(self) -> str:
        return remove_whitespace(self.text)

    @cached_property
    def paragraphs(self) -> list[Paragraph]:
        return build_paragraphs(self.lines, self.box.left, self.box.right)


@dataclass(frozen=True)
class Table:
    box: Box
    page_number: int
    rows: list[list[Cell]]
    row_tops: list[float]
    column_lefts: list[float]

    @property
    def cells(self) -> list[Cell]:
        return list_distinct_cells([cell for row in self.rows for cell in row])


def list_distinct_cells(cells: list[Cell]) -> list[Cell]:
    """Return each non-empty cell once, in order."""
    return [cell for cell in dict.fromkeys(cells) if cell.text]


def has_same_columns(first: Table, second: Table) -> bool:
    """Compare positions within the tables, which can be on different halves of a sheet."""
    return len(first.column_lefts) == len(second.column_lefts) and all(
        abs((first_x - first.box.left) - (second_x - second.box.left)) <= RULE_TOLERANCE
        for first_x, second_x in zip(first.column_lefts, second.column_lefts, strict=True)
    )


def find_tables(page: Page) -> list[Table]:
    """Return the tables of `page`, with cells that hold no characters yet."""
    return [build_grid(cell_boxes, page.number) for cell_boxes in find_table_cells(page.rules)]


def build_grid(cell_boxes: list[Box], page_number: int) -> Table:
    row_tops = sorted({box.top for box in cell_boxes})
    column_lefts = sorted({box.left for box in cell_boxes})
    rows = [[Cell(Box(x, y, x, y), page_number) for x in column_lefts] for y in row_tops]
    for box in cell_boxes:
        cell = Cell(box, page_number)
        column_indexes = [
            index for index, x in enumerate(column_lefts) if box.left <= x < box.right
        ]
        for row, top in zip(rows, row_tops, strict=True):
            if box.top <= top < box.bottom:
                for column_index in column_indexes:
                    row[column_index] = cell
    return Table(get_bounding_box(cell_boxes), page_number, rows, row_tops, column_lefts)
