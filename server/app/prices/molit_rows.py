"""Converts one `item` of the ministry's sale or rent response to a transaction."""

import re
from collections.abc import Mapping
from datetime import date

from app.prices.schemas import DealType, Transaction
from app.text import clean_text

KRW_PER_MANWON = 10_000

AMOUNT_PATTERN = re.compile(r"\d{1,3}(,\d{3}){1,2}|\d{1,9}")
# The lookahead rejects zero, because the price per m² divides by the area.
AREA_PATTERN = re.compile(r"(?=.*[1-9])\d{1,4}(\.\d+)?")
DATE_PART_PATTERN = re.compile(r"\d{1,2}")
DISTRICT_CODE_PATTERN = re.compile(r"[0-9]{5}")
OPTIONAL_FLOOR_PATTERN = re.compile(r"(-?\d{1,3})?")
NAME_PATTERN = re.compile(r".+")
YEAR_PATTERN = re.compile(r"\d{4}")

Row = Mapping[str, str]


def parse_row(row: Row) -> Transaction | None:
    """Return None for a row that is neither a sale in force nor a jeonse.

    Raises ValueError if a field is missing or invalid.
    """
    if "dealAmount" in row:
        is_cancelled = bool(read_optional_field(row, "cdealType"))
        return None if is_cancelled else build_transaction(row, DealType.SALE, "dealAmount")
    is_jeonse = read_amount_krw(row, "monthlyRent") == 0 and read_amount_krw(row, "deposit") > 0
    return build_transaction(row, DealType.JEONSE, "deposit") if is_jeonse else None


def build_transaction(row: Row, deal_type: DealType, amount_field_name: str) -> Transaction:
    floor = read_field(row, "floor", OPTIONAL_FLOOR_PATTERN)
    return Transaction(
        district_code=read_field(row, "sggCd", DISTRICT_CODE_PATTERN),
        neighborhood=read_field(row, "umdNm", NAME_PATTERN),
        complex_name=read_field(row, "aptNm", NAME_PATTERN),
        deal_type=deal_type,
        amount_krw=read_amount_krw(row, amount_field_name),
        area_m2=float(read_field(row, "excluUseAr", AREA_PATTERN)),
        floor=int(floor) if floor else None,
        deal_date=read_deal_date(row),
        is_renewal=read_optional_field(row, "contractType") == "갱신",
        is_direct_deal=read_optional_field(row, "dealingGbn") == "직거래",
    )


def read_deal_date(row: Row) -> date:
    year = int(read_field(row, "dealYear", YEAR_PATTERN))
    month = int(read_field(row, "dealMonth", DATE_PART_PATTERN))
    day = int(read_field(row, "dealDay", DATE_PART_PATTERN))
    try:
        return date(year, month, day)
    except ValueError:
        raise ValueError(f"invalid dealYear={year}, dealMonth={month}, dealDay={day}") from None


def read_amount_krw(row: Row, field_name: str) -> int:
    return int(read_field(row, field_name, AMOUNT_PATTERN).replace(",", "")) * KRW_PER_MANWON


def read_field(row: Row, field_name: str, pattern: re.Pattern[str]) -> str:
    value = read_optional_field(row, field_name)
    if not pattern.fullmatch(value):
        raise ValueError(f"invalid {field_name}={value!r:.80}")
    return value


def read_optional_field(row: Row, field_name: str) -> str:
    return clean_text(row.get(field_name, ""))
