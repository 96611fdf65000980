"""Finds ruled tables and resolves their merged cells into a rectangular grid."""

from dataclasses import dataclass, field, replace
from functools import cached_property
from typing import Any, Literal

from pdfplumber.table import (
    cells_to_tables,
    edges_to_intersections,
    intersections_to_cells,
    merge_edges,
)

from app.collector.pdf.layout.lines import TextLine, build_lines, join_wrapped_lines
from app.collector.pdf.layout.pages import MAX_RULE_THICKNESS, Box, Character, Page
from app.collector.pdf.layout.paragraphs import Paragraph, build_paragraphs
from app.text import remove_whitespace

RULE_TOLERANCE = 2
# Covers the gap of a double rule, which often separates a header from the body.
ROW_TOLERANCE = 4
MIN_RULE_LENGTH = 5
# The room that a full line leaves in its cell, in line heights: the padding and part of a glyph.
FULL_LINE_SLACK_RATIO = 1.5

Edge = dict[str, Any]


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
    # Dashes are joined without snapping, which would chain across a page through a dotted line.
    segments = [edge for rule in page.rules for edge in create_edges(rule)]
    edges = [
        edge
        for edge in merge_edges(segments, 0, 0, RULE_TOLERANCE, RULE_TOLERANCE)
        if max(edge["width"], edge["height"]) >= MIN_RULE_LENGTH
    ]
    return [
        build_grid([Box(*bounds) for bounds in table_cells], page.number)
        for connected_edges in group_connected_edges(edges)
        for table_cells in cells_to_tables(list(find_cell_boxes(connected_edges)))
    ]


def find_cell_boxes(connected_edges: list[Edge]) -> list[Box]:
    tolerances = (RULE_TOLERANCE, ROW_TOLERANCE)
    edges = merge_edges(connected_edges + create_frame(connected_edges), *tolerances, *tolerances)
    intersections = edges_to_intersections(edges, *tolerances)
    boxes = [Box(*bounds) for bounds in intersections_to_cells(intersections)]
    # A box that encloses all the others is a frame around ordinary text, not a cell.
    frame = get_bounding_box(boxes) if boxes else None
    return [box for box in boxes if box != frame]


def get_bounding_box(boxes: list[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*boxes, strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


def create_edges(rule: Box) -> list[Edge]:
    """Return the center line of `rule`. A dot can be part of a line in either direction."""
    left, top, right, bottom = rule
    x, y = round((left + right) / 2, 1), round((top + bottom) / 2, 1)
    edges = []
    if bottom - top <= MAX_RULE_THICKNESS:
        edges.append(create_edge(Box(left, y, right, y), "h"))
    if right - left <= MAX_RULE_THICKNESS:
        edges.append(create_edge(Box(x, top, x, bottom), "v"))
    return edges


def create_edge(line: Box, orientation: Literal["h", "v"]) -> Edge:
    """Convert `line` to pdfplumber's representation."""
    return {
        "x0": line.left,
        "x1": line.right,
        "top": line.top,
        "bottom": line.bottom,
        "width": line.right - line.left,
        "height": line.bottom - line.top,
        "orientation": orientation,
    }


def group_connected_edges(edges: list[Edge]) -> list[list[Edge]]:
    groups: list[list[Edge]] = []
    for edge in edges:
        merged_group, separate_groups = [edge], []
        for group in groups:
            if any(are_touching(edge, member) for member in group):
                merged_group += group
            else:
                separate_groups.append(group)
        groups = [*separate_groups, merged_group]
    return [group for group in groups if len(group) > 1]


def are_touching(first: Edge, second: Edge) -> bool:
    is_double_rule = first["width"] > 0 and abs(first["width"] - second["width"]) <= RULE_TOLERANCE
    y_tolerance = ROW_TOLERANCE if is_double_rule else RULE_TOLERANCE
    return bool(
        first["top"] - y_tolerance <= second["bottom"]
        and second["top"] - y_tolerance <= first["bottom"]
        and first["x0"] - RULE_TOLERANCE <= second["x1"]
        and second["x0"] - RULE_TOLERANCE <= first["x1"]
    )


def create_frame(edges: list[Edge]) -> list[Edge]:
    """Many tables have no outer border, and would lose their first and last columns."""
    left, right = min(edge["x0"] for edge in edges), max(edge["x1"] for edge in edges)
    top, bottom = min(edge["top"] for edge in edges), max(edge["bottom"] for edge in edges)
    return [create_edge(Box(x, top, x, bottom), "v") for x in (left, right)] + [
        create_edge(Box(left, y, right, y), "h") for y in (top, bottom)
    ]


def build_grid(cell_boxes: list[Box], page_number: int) -> Table:
    row_tops = sorted({box.top for box in cell_boxes})
    column_lefts = sorted({box.left for box in cell_boxes})
    rows = [[Cell(Box(x, y, x, y), page_number) for x in column_lefts] for y in row_tops]
    for box in cell_boxes:
        cell = Cell(box, page_number)
        column_indexes = [i for i, x in enumerate(column_lefts) if box.left <= x < box.right]
        for row, top in zip(rows, row_tops, strict=True):
            if box.top <= top < box.bottom:
                for column_index in column_indexes:
                    row[column_index] = cell
    return Table(get_bounding_box(cell_boxes), page_number, rows, row_tops, column_lefts)
