"""Converts the body rows of one table to supply units."""

import re
from collections import defaultdict

from app.announcements.content import SupplyUnit
from app.collector.pdf.layout.tables import Cell
from app.collector.pdf.supply.amounts import read_price
from app.collector.pdf.supply.columns import (
    CATEGORY_PATTERN,
    TOTAL_PATTERN,
    Column,
    Role,
    classify_columns,
    select_columns,
    select_count_columns,
)
from app.collector.pdf.supply.headers import DataTable
from app.collector.pdf.supply.labels import (
    get_label_cells,
    read_category,
    read_complex_name,
    read_unit_type,
)
from app.collector.pdf.supply.numbers import parse_area, parse_count

# Prices without the standard fittings, converted amounts, and values that a correction replaced.
EXCLUDED_ROW_PATTERN = re.compile(r"마이너스|(?<!분양)전환|증액|감액|최대|최소|정정전|변경전|당초")
MIN_AREA_M2, MAX_AREA_M2 = 10, 300
MAX_UNIT_COUNT = 10_000


def read_table_units(table: DataTable) -> list[SupplyUnit]:
    columns = classify_columns(table)
    rows = [row for row in table.rows if is_unit_row(row, columns)]
    shared_count_cells = find_shared_count_cells(rows, columns)
    return [
        SupplyUnit(
            **read_price(row, amount_columns).model_dump(),
            complex_name=read_complex_name(row, columns),
            unit_type=read_unit_type(row, columns),
            category=read_category(row, columns, group),
            exclusive_area_m2=read_area(row, columns),
            units=read_count(row, columns, shared_count_cells),
            pdf_page_number=get_page_number(row, columns),
        )
        for row in rows
        for group, amount_columns in group_amount_columns(columns).items()
    ]


def is_unit_row(row: list[Cell], columns: list[Column]) -> bool:
    if select_columns(columns, Role.COMPLEX) and not any(
        row[column.index].text for column in select_columns(columns, Role.COMPLEX)
    ):
        return False
    if any(TOTAL_PATTERN.fullmatch(cell.compact_text) for cell in row):
        return False
    label_cells = [
        row[column.index]
        for column in columns
        if column.role in (Role.CATEGORY, Role.UNIT_TYPE) or not column.path
    ]
    return not any(EXCLUDED_ROW_PATTERN.search(cell.compact_text) for cell in label_cells)


def group_amount_columns(columns: list[Column]) -> dict[str, list[Column]]:
    groups = dict.fromkeys(column.group for column in select_columns(columns, Role.DEPOSIT))
    if len(groups) < 2 and not any(map(CATEGORY_PATTERN.match, groups)):
        return {"": columns}
    return {
        group: [column for column in columns if column.group == group or column.group not in groups]
        for group in groups
    }


def get_page_number(row: list[Cell], columns: list[Column]) -> int:
    cells = get_label_cells(row, columns, Role.DEPOSIT) or row
    return max(cell.page_number for cell in cells)


def read_area(row: list[Cell], columns: list[Column]) -> float | None:
    cells = get_label_cells(row, columns, Role.AREA)
    area = parse_area(cells[0].text) if cells else None
    return area if area and MIN_AREA_M2 <= area <= MAX_AREA_M2 else None


def get_count_cells(row: list[Cell], columns: list[Column]) -> list[Cell]:
    return get_label_cells(row, select_count_columns(columns), Role.COUNT)


def find_shared_count_cells(rows: list[list[Cell]], columns: list[Column]) -> set[Cell]:
    """A count that is merged across different types or categories belongs to none of them."""
    labels_by_cell = defaultdict(set)
    for row in rows:
        for cell in get_count_cells(row, columns):
            labels_by_cell[cell].add(
                (read_unit_type(row, columns), read_category(row, columns, ""))
            )
    return {cell for cell, labels in labels_by_cell.items() if len(labels) > 1}


def read_count(row: list[Cell], columns: list[Column], shared_cells: set[Cell]) -> int | None:
    cells = get_count_cells(row, columns)
    counts = [parse_count(cell.spaced_text) for cell in cells]
    if None in counts or shared_cells.intersection(cells):
        return None
    total_count = sum(count or 0 for count in counts)
    return total_count if 0 < total_count <= MAX_UNIT_COUNT else None
