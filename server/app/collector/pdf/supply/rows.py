"""Converts the body rows of one table to supply units."""

import re
from collections import defaultdict

from app.announcements.content import SupplyUnit
from app.announcements.unit_matching import get_amounts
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
EXCLUDED_LABEL_PATTERN = re.compile(r"(?<!분양)전환|증액|감액|최대|최소|정정전|변경전|당초")
# These mark such a row under any header.
EXCLUDED_CELL_PATTERN = re.compile(
    r".*마이너스(?!.*불가).*|(?:보증금)?(?:최대|최소)?(?:증액|감액|전환)시?|정정전|변경전|당초"
)
TOTAL_ROW_PATTERN = re.compile(rf"{TOTAL_PATTERN.pattern}|.+[합소총]계")
MIN_AREA_M2, MAX_AREA_M2 = 10, 300
MAX_UNIT_COUNT = 10_000


def read_table_units(table: DataTable) -> list[SupplyUnit]:
    columns = classify_columns(table)
    rows = [row for row in table.rows if is_unit_row(row, columns)]
    ambiguous_cells = find_ambiguous_count_cells(rows, columns)
    return [
        SupplyUnit(
            **read_price(row, amount_columns).model_dump(),
            complex_name=read_complex_name(row, columns),
            unit_type=read_unit_type(row, columns),
            category=read_category(row, columns, group),
            exclusive_area_m2=read_area(row, columns),
            units=read_count(row, columns, ambiguous_cells),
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
    if any(TOTAL_ROW_PATTERN.fullmatch(cell.compact_text) for cell in row):
        return False
    if any(EXCLUDED_CELL_PATTERN.fullmatch(cell.compact_text) for cell in row):
        return False
    label_cells = [
        row[column.index]
        for column in columns
        if column.role in (Role.CATEGORY, Role.UNIT_TYPE) or not column.path
    ]
    return not any(EXCLUDED_LABEL_PATTERN.search(cell.compact_text) for cell in label_cells)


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


def find_ambiguous_count_cells(rows: list[list[Cell]], columns: list[Column]) -> set[Cell]:
    return find_shared_count_cells(rows, columns) | find_partial_count_cells(rows, columns)


def find_shared_count_cells(rows: list[list[Cell]], columns: list[Column]) -> set[Cell]:
    """A count that is merged across different types or categories belongs to none of them."""
    labels_by_cell = defaultdict(set)
    for row in rows:
        for cell in get_count_cells(row, columns):
            labels_by_cell[cell].add(read_labels(row, columns))
    return {cell for cell, labels in labels_by_cell.items() if len(labels) > 1}


def find_partial_count_cells(rows: list[list[Cell]], columns: list[Column]) -> set[Cell]:
    """Rows with equal labels and prices become one unit, of which each counts only a part."""
    counts_by_unit = defaultdict(set)
    for row in rows:
        if cells := tuple(get_count_cells(row, columns)):
            amounts = get_amounts(read_price(row, columns))
            counts_by_unit[read_labels(row, columns), amounts].add(cells)
    return {cells[0] for counts in counts_by_unit.values() if len(counts) > 1 for cells in counts}


def read_labels(row: list[Cell], columns: list[Column]) -> tuple[str | None, ...]:
    category = read_category(row, columns, "")
    return read_complex_name(row, columns), read_unit_type(row, columns), category


def read_count(row: list[Cell], columns: list[Column], ambiguous_cells: set[Cell]) -> int | None:
    cells = get_count_cells(row, columns)
    counts = [parse_count(cell.spaced_text) for cell in cells]
    if None in counts or ambiguous_cells.intersection(cells):
        return None
    total_count = sum(count or 0 for count in counts)
    return total_count if 0 < total_count <= MAX_UNIT_COUNT else None
