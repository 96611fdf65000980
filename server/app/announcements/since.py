"""The `since` parameter: a timestamp or a date, in Korean time unless it has a UTC offset."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator

from app.clock import KST

SEPARATED_DATE_PATTERN = re.compile(r"^(\d{4})[-./] ?(\d{1,2})[-./] ?(\d{1,2})\.?")
COMPACT_DATE_PATTERN = re.compile(r"^(\d{4})(\d{2})(\d{2})(?!\d)")
# A "+" that is not percent-encoded arrives as a space.
OFFSET_PATTERN = re.compile(r"(:[\d.]+) ?([-+ ])(\d{2}):?(\d{2})?$")


def format_iso_date(match: re.Match[str]) -> str:
    return f"{match[1]}-{match[2]:0>2}-{match[3]:0>2}"


def format_iso_offset(match: re.Match[str]) -> str:
    time_suffix, sign, hours, minutes = match.groups(default="00")
    return f"{time_suffix}{sign.replace(' ', '+')}{hours}:{minutes}"


def normalize_timestamp(text: str) -> str | None:
    text = text.strip()
    text = SEPARATED_DATE_PATTERN.sub(format_iso_date, text)
    text = COMPACT_DATE_PATTERN.sub(format_iso_date, text)
    return OFFSET_PATTERN.sub(format_iso_offset, text) or None


def convert_to_utc(timestamp: datetime | None) -> datetime | None:
    if timestamp is None:
        return None
    try:
        return timestamp.replace(tzinfo=timestamp.tzinfo or KST).astimezone(UTC)
    except OverflowError:
        raise ValueError("since must be between the years 1 and 9999 in UTC") from None


Since = Annotated[
    datetime | None, BeforeValidator(normalize_timestamp), AfterValidator(convert_to_utc)
]
