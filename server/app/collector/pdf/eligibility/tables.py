"""Reads ranks, income limits and asset limits from the tables of the eligibility section."""

import re
from collections import defaultdict

from app.collector.pdf.layout.tables import Cell, Table, list_distinct_cells
from app.collector.pdf.sentences import remove_parentheses
from app.collector.pdf.supply.numbers import parse_amount
from app.text import remove_whitespace

RANK_PATTERN = re.compile(r"제?(\d순위)")
LIMIT_PATTERN = re.compile(r"(?:소득|자산|자동차).*\d\)?(?:%|퍼센트|백?만원).*이하")
# Limits rise with the number of children. This matches the label of the limit without any.
BASE_LIMIT_PATTERN = re.compile(r"없|^0[명인]|그외|그밖|이외")
ASSET_NAMES = ("총자산", "자동차")
NESTED_LIST_REFERENCE_PATTERN = re.compile(r"(?:다음|아래)의? (?:중 )?어느 ?하나|,$")
LIMIT_HEADER_PATTERN = re.compile(r"(?:소득|자산)기준")
NO_CAR_PATTERN = re.compile(r"자동차를소유하고있지않을것")
REMARK_HEADER_PATTERN = re.compile(r"비고")
MAX_RANK_LABEL_LENGTH = 16


def read_rows(table: Table) -> list[list[Cell]]:
    """Return the distinct cells of each row, without a column of remarks."""
    remark_cells = get_column_cells(table, REMARK_HEADER_PATTERN)
    rows = ([cell for cell in row if cell not in remark_cells] for row in table.rows)
    return list(filter(None, map(list_distinct_cells, rows)))


def get_column_cells(table: Table, header_pattern: re.Pattern[str]) -> list[Cell]:
    return [
        cell
        for header_cell, *cells in zip(*table.rows, strict=True)
        if header_pattern.fullmatch(header_cell.compact_text)
        for cell in cells
    ]


def read_rank_conditions(table: Table) -> list[str]:
    """Return texts such as `1순위(수급자 가구): …` for the rows that have a rank."""
    conditions = []
    for *label_cells, text_cell in read_rows(table):
        ranks = [m[1] for cell in label_cells if (m := RANK_PATTERN.fullmatch(cell.compact_text))]
        if not ranks:
            continue
        prefix = ranks[0]
        group_name = remove_parentheses(label_cells[-1].label_text)
        if len(group_name) <= MAX_RANK_LABEL_LENGTH and not re.search(r"\d", group_name):
            prefix += f"({group_name})"
        conditions += [f"{prefix}: {text}" for text in read_items(text_cell)]
    return conditions


def read_items(cell: Cell) -> list[str]:
    """Return the top-level list items of `cell`, each completed by the items nested in it."""
    paragraphs = [paragraph for paragraph in cell.paragraphs if not paragraph.is_footnote]
    groups: list[list[str]] = []
    for paragraph in paragraphs:
        if groups and not paragraph.marker:
            groups[-1][-1] += f" {paragraph.text}"
        elif get_marker_style(paragraph.marker) == get_marker_style(paragraphs[0].marker):
            groups.append([paragraph.text])
        else:
            groups[-1].append(paragraph.text)
    return [inline_nested_items(text, nested_texts) for text, *nested_texts in groups]


def inline_nested_items(text: str, nested_texts: list[str]) -> str:
    if nested_texts and NESTED_LIST_REFERENCE_PATTERN.search(text):
        separator = " " if text.endswith(",") else ": "
        return text + separator + " / ".join(nested_texts)
    limits = [nested for nested in nested_texts if LIMIT_PATTERN.search(remove_whitespace(nested))]
    return f"{text}({', '.join(limits)})" if limits else text


def read_limits(cell: Cell) -> list[str]:
    return [
        paragraph.text
        for paragraph in cell.paragraphs
        if LIMIT_PATTERN.search(paragraph.compact_text) and not paragraph.is_footnote
    ]


def get_marker_style(marker: str) -> str:
    return re.sub(r"\w", "1", marker)


def read_limit_conditions(table: Table) -> list[str]:
    """Return the limits that are written out in rows or columns labelled 소득 or 자산."""
    cells = get_column_cells(table, LIMIT_HEADER_PATTERN) + [
        text_cell
        for *label_cells, text_cell in read_rows(table)
        if any(re.search("소득|자산|기준", cell.compact_text) for cell in label_cells)
    ]
    return [text for cell in cells for text in read_limits(cell)]


def read_base_asset_limits(table: Table) -> list[str]:
    """Summarize a table of asset limits by number of children, in either orientation."""
    amounts_by_asset = defaultdict(set)
    for row_index, row in enumerate(table.rows):
        for column_index, cell in enumerate(row):
            match = re.fullmatch(r"([\d,]+만?원|[\d,]{10,})(?:이하)?", cell.compact_text)
            if match is None:
                continue
            cells_above = [upper_row[column_index] for upper_row in table.rows[:row_index]]
            labels = [label.compact_text for label in row[:column_index] + cells_above]
            assets = [name for name in ASSET_NAMES if any(text.startswith(name) for text in labels)]
            if len(assets) == 1 and any(map(BASE_LIMIT_PATTERN.search, labels)):
                amounts_by_asset[assets[0]].add(parse_amount(match[1], 1))
    limits = [
        f"{asset} {amount // 10_000:,}만원 이하"
        for asset, (amount, *other_amounts) in amounts_by_asset.items()
        if amount and not other_amounts
    ]
    if not limits:
        return []
    car_bans = [
        cell.spaced_text for cell in table.cells if NO_CAR_PATTERN.fullmatch(cell.compact_text)
    ]
    return [f"{', '.join(limits)}(출산 자녀가 있으면 기준 완화)", *car_bans]
