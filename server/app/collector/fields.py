"""Validates the fields of a post. Each error names the source's own field."""

import re
from datetime import date

from app.collector.dates import parse_date
from app.collector.http_client import ParseError

# An identifier becomes part of URLs and file names. `0` and `-` are placeholders.
SOURCE_ID_PATTERN = re.compile(r"(?![0-]+$)[0-9A-Za-z-]{1,40}")


def require_text(field_name: str, value: str) -> str:
    if not value:
        raise ParseError(f"{field_name} is missing")
    return value


def is_source_id(value: str) -> bool:
    return SOURCE_ID_PATTERN.fullmatch(value) is not None


def require_source_id(field_name: str, value: str) -> str:
    if not is_source_id(value):
        raise ParseError(f"{field_name}={value!r} is not an identifier")
    return value


def require_date(field_name: str, value: str) -> date:
    parsed_date = parse_date(value)
    if parsed_date is None:
        raise ParseError(f"{field_name}={value!r} is not a date in year, month, day order")
    return parsed_date


def parse_optional_date(field_name: str, value: str) -> date | None:
    """Sources write an absent date as `-`, a word, or the year 9999 or 2999."""
    is_absent = not any(map(str.isdigit, value)) or value.startswith(("9999", "2999", "0000"))
    return None if is_absent else require_date(field_name, value)
