"""Reads the complex name, unit type and applicant category of a table row."""

import re

from app.collector.pdf.layout.tables import Cell, list_distinct_cells
from app.collector.pdf.supply.columns import Column, Role, select_columns
from app.text import remove_whitespace

CATEGORY_REPLACEMENTS = (
    (r"소득\s*(?:無|없음|무(?![가-힣])|[X×])", "소득 없음"),
    (r"소득\s*(?:有|있음|유(?![가-힣])|[O○])", "소득 있음"),
    (r"\s*外", " 외"),
    (r",?\s*\([^()]*(?:포함|불가)\)|기본형|[「」｢｣‘’“”]|\s*계층(?=$|[(,])", ""),
    (r"(?<=부부)(?=한부모)|(?<=대학생)(?=청년)|(?<=한부모가족)(?=[가-힣]{3})", "·"),
    (r"(?<=\S)(및 |등\))", r" \1"),
    (r"\s*([·(])\s*", r"\1"),
    (r",\s*", ", "),
)


def get_label_cells(row: list[Cell], columns: list[Column], role: Role) -> list[Cell]:
    cells = list_distinct_cells([row[column.index] for column in select_columns(columns, role)])
    return [cell for cell in cells if cell.text not in ("-", "기본형")]


def read_complex_name(row: list[Cell], columns: list[Column]) -> str | None:
    cells = get_label_cells(row, columns, Role.COMPLEX)
    cells = cells or get_label_cells(row, columns, Role.REGION)
    return " ".join(cell.text for cell in cells) or None


def read_unit_type(row: list[Cell], columns: list[Column]) -> str | None:
    """The last type column is the most specific one: 26A follows 26, and A follows 26A/B."""
    unit_type = ""
    for cell in get_label_cells(row, columns, Role.UNIT_TYPE):
        # Types on separate lines form a list.
        text = remove_whitespace(re.sub(r"([A-Z]\d?) (?=\d\d)", r"\1,", cell.spaced_text))
        if text[0].isdigit():
            unit_type = text
        elif text.isascii():
            unit_type = re.sub(r"\D.*", "", unit_type) + text
        else:
            unit_type = f"{unit_type} {text}".strip()
    return re.sub(r"(?<=[A-Z형])(?=일반|주거약자)", " ", unit_type) or None


def read_category(row: list[Cell], columns: list[Column], column_group: str) -> str | None:
    texts = [cell.text for cell in get_label_cells(row, columns, Role.CATEGORY)]
    labels = list(filter(None, map(normalize_category, [*texts, column_group])))
    if len(labels) > 1:
        return f"{labels[0]}({', '.join(labels[1:])})"
    return labels[0] if labels else None


def normalize_category(text: str) -> str:
    for pattern, replacement in CATEGORY_REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    return text.strip()
