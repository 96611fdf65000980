"""Parses the tabs of a GH detail page. Each holds one complex with its units and schedule."""

import re
from dataclasses import dataclass
from datetime import date

from bs4 import Tag

from app.announcements.content import SupplyUnit
from app.announcements.enums import ScheduleStepKind
from app.collector.dates import parse_period_field
from app.collector.http_client import ParseError
from app.collector.schedule import ScheduleEntry
from app.collector.sources.gh.markup import read_fields, read_label, read_text
from app.collector.supply import assign_location, parse_decimal, parse_integer, split_unit_label
from app.regions.matching import Location, locate_complex

TAB_ID_PATTERN = re.compile(r"^tab\d+$")
NAME_LABEL = "지구명"
# The first keyword in a label decides: 서류제출대상자 발표일 contains three of them.
STEP_KIND_BY_KEYWORD = {
    "대상자": ScheduleStepKind.SHORTLIST_RESULT,
    "서류": ScheduleStepKind.DOCUMENT_SUBMISSION,
    "발표": ScheduleStepKind.FINAL_RESULT,
    "계약": ScheduleStepKind.CONTRACT,
    "접수": ScheduleStepKind.APPLICATION,
}
MULTIPLIER_BY_CURRENCY_UNIT = {"천원": 1_000, "백만원": 1_000_000, "만원": 10_000}


@dataclass(frozen=True)
class Complex:
    location: Location | None
    supply_units: list[SupplyUnit]
    schedule_entries: list[ScheduleEntry]


def parse_complexes(root: Tag, posted_date: date) -> list[Complex]:
    tabs = root.find_all("div", id=TAB_ID_PATTERN)
    return [parse_complex(tab, posted_date) for tab in tabs or [root]]


def parse_complex(tab: Tag, posted_date: date) -> Complex:
    # Only the first name and address would be read, so the other regions would get no push.
    name_count = [read_label(header) for header in tab.select("th[scope=row]")].count(NAME_LABEL)
    if name_count > 1:
        raise ParseError(f"the page has {name_count} complexes that are not in separate tabs")
    fields = read_fields(tab)
    name = fields.get(NAME_LABEL, "")
    location = locate_complex(name, fields.get("소재지", ""))
    units = [unit for table in tab.find_all("table") for unit in parse_unit_table(table, name)]
    entries = [parse_schedule_item(item, name, posted_date) for item in tab.select("li.mt5")]
    return Complex(
        location, [assign_location(unit, location) for unit in units], list(filter(None, entries))
    )


def parse_unit_table(table: Tag, complex_name: str) -> list[SupplyUnit]:
    headers = [read_label(header) for header in table.find_all("th")]
    table_rows = table.find_all("tr", class_="tb_house_con")
    return [parse_unit_row(table_row, headers, complex_name) for table_row in table_rows]


def parse_unit_row(table_row: Tag, headers: list[str], complex_name: str) -> SupplyUnit:
    values = [read_text(cell) for cell in table_row.find_all("td")]
    # With merged cells the columns cannot be identified, so the figures stay unknown.
    cells = dict(zip(headers, values, strict=True)) if len(headers) == len(values) else {}
    unit_type, category = split_unit_label(values[0] if values else "")
    return SupplyUnit(
        complex_name=complex_name or None,
        unit_type=unit_type,
        category=category,
        exclusive_area_m2=parse_decimal(find_cell(cells, "전용")[1]),
        units=parse_integer(find_cell(cells, "금회")[1]),
        deposit_krw=parse_amount(*find_cell(cells, "보증금")),
        monthly_rent_krw=parse_amount(*find_cell(cells, "임대료")),
        sale_price_krw=parse_amount(*find_cell(cells, "분양가")),
    )


def find_cell(cells: dict[str, str], header_keyword: str) -> tuple[str, str]:
    """Return the header and the text of the first column whose header has the keyword."""
    return next((cell for cell in cells.items() if header_keyword in cell[0]), ("", ""))


def parse_amount(header: str, text: str) -> int | None:
    multipliers = (value for unit, value in MULTIPLIER_BY_CURRENCY_UNIT.items() if unit in header)
    return parse_integer(text, next(multipliers, 1))


def parse_schedule_item(item: Tag, complex_name: str, posted_date: date) -> ScheduleEntry | None:
    text = read_text(item)
    label = (read_text(item.b) or text).partition(":")[0]
    period = parse_period_field(text.removeprefix(label), posted_date)
    if period is None:
        return None
    kinds = (kind for keyword, kind in STEP_KIND_BY_KEYWORD.items() if keyword in label)
    return ScheduleEntry(next(kinds, ScheduleStepKind.OTHER), label.strip(), period, complex_name)
