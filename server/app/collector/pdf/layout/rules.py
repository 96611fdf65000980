"""Derives cell rectangles from the ruled lines of a page, with pdfplumber's table finder."""

from typing import Any, Literal

from pdfplumber.table import (
    cells_to_tables,
    edges_to_intersections,
    intersections_to_cells,
    merge_edges,
)

from app.collector.pdf.layout.pages import MAX_RULE_THICKNESS, Box

RULE_TOLERANCE = 2
# Covers the gap of a double rule, which often separates a header from the body.
ROW_TOLERANCE = 4
MIN_RULE_LENGTH = 5

Edge = dict[str, Any]


def find_table_cells(rules: list[Box]) -> list[list[Box]]:
    """Return the cell rectangles of each table that `rules` draw."""
    # Dashes are joined without snapping, which would chain across a page through a dotted line.
    segments = [edge for rule in rules for edge in create_edges(rule)]
    edges = [
        edge
        for edge in merge_edges(segments, 0, 0, RULE_TOLERANCE, RULE_TOLERANCE)
        if max(edge["width"], edge["height"]) >= MIN_RULE_LENGTH
    ]
    return [
        [Box(*bounds) for bounds in table_cells]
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
