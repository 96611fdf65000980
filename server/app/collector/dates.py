"""Dates, times and ranges as Korean announcement pages, APIs and PDFs spell them.

Printed weekdays are ignored, because publishers get them wrong more often than the dates.
"""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta

# A date without a year is its first occurrence that is at most this long before the reference.
MAX_LOOKBACK = timedelta(days=45)
END_OF_DAY = time(23, 59)

PUNCTUATION_TABLE = str.maketrans(dict.fromkeys("∼〜⁓˜∽", "~") | dict.fromkeys("‐‑–—−", "-"))

WEEKDAY = r"(?:[(\[] ?[월화수목금토일](?:요일)? ?[)\]]|[월화수목금토일]요일)"
TIME = (
    r"(?P<meridiem>오전|오후)? ?(?P<hour>\d{1,2})"
    r"(?: ?: ?(?P<minute>\d\d)(?::\d\d)?(?!\d)시?| ?시(?!간)(?: ?(?P<korean_minute>\d{1,2}) ?분)?)"
)
# A two-digit year starts at 13, so that it is never confused with a month.
YEAR = r"['‘’`‵′]? ?(?P<year>(?:19|20)\d\d|1[3-9]|[2-9]\d) ?[-./년] ?"
MONTH = r"(?P<month>1[0-2]|0?[1-9]) ?[-./월] ?"
DAY = r"(?P<day>\d{1,2})(?!\d|:\d|시)"
DAY_SUFFIX = rf"(?P<suffix>(?:일| 일(?![가-힣])| ?\.(?!\d+(?![\d:시])))?(?: ?{WEEKDAY}\.?)?)"
OPTIONAL_TIME = rf"(?:,? ?\(?{TIME}\)?)?"

COMPACT_DATE_PATTERN = re.compile(r"(?<!\d)(20\d\d)([01]\d)([0-3]\d)(?!\d)")
DATE_PATTERN = re.compile(rf"(?<!\d)(?<!\d[./])(?:{YEAR})?{MONTH}{DAY}{DAY_SUFFIX}{OPTIONAL_TIME}")
RANGE_SEPARATOR_PATTERN = re.compile(r" ?(?:부터 ?~?|~|-) ?")
# The end of a range can omit its date, or its year and month.
END_TIME_PATTERN = re.compile(TIME)
END_DATE_PATTERN = re.compile(
    rf"(?:(?:{YEAR})?{MONTH}|(?=\d\d?(?:일|\.| ?{WEEKDAY}|$))){DAY}{DAY_SUFFIX}{OPTIONAL_TIME}"
)
CLOSING_TIME_PATTERN = re.compile(rf" ?[~-] ?{TIME}")


@dataclass(frozen=True)
class Period:
    """A single day has equal dates. A missing date means that the text leaves that side open."""

    start_date: date | None = None
    start_time: time | None = None
    end_date: date | None = None
    end_time: time | None = None


def find_periods(text: str, reference_date: date | None = None) -> list[Period]:
    """Return each valid date or range in `text`. A range that ends before it starts is skipped.

    Dates without a year are read only if `reference_date`, usually the posted date, is given.
    """
    normalized_text = normalize_date_text(text)
    periods = []
    position = 0
    while match := DATE_PATTERN.search(normalized_text, position):
        period, position = read_period(match, reference_date)
        if period and is_valid_period(period):
            periods.append(period)
    return periods


def parse_period(text: str, reference_date: date | None = None) -> Period | None:
    """Return the first date or range in `text`."""
    return next(iter(find_periods(text, reference_date)), None)


def parse_period_field(text: str, reference_date: date | None = None) -> Period | None:
    """Read a field that holds one period. An unrecognized range separator loses neither date."""
    periods = find_periods(text, reference_date)
    return merge_periods(periods) if periods else None


def parse_date(text: str, reference_date: date | None = None) -> date | None:
    """Return the first date in `text`."""
    period = parse_period(text, reference_date)
    return (period.start_date or period.end_date) if period else None


def merge_periods(periods: Sequence[Period]) -> Period:
    """Return the period from the earliest start to the latest end."""
    first = min(periods, key=get_start_bound, default=Period())
    last = max(periods, key=get_end_bound, default=Period())
    return Period(first.start_date, first.start_time, last.end_date, last.end_time)


def get_start_bound(period: Period) -> tuple[date, time]:
    return period.start_date or date.max, period.start_time or time.min


def get_end_bound(period: Period) -> tuple[date, time]:
    return period.end_date or date.min, period.end_time or time.max


def is_valid_period(period: Period) -> bool:
    """True if `period` has a date and does not end before it starts."""
    if period.start_date and period.end_date:
        return get_start_bound(period) <= get_end_bound(period)
    return bool(period.start_date or period.end_date)


def normalize_date_text(text: str) -> str:
    normalized_text = unicodedata.normalize("NFKC", text.translate(PUNCTUATION_TABLE))
    return COMPACT_DATE_PATTERN.sub(r"\1.\2.\3", " ".join(normalized_text.split()))


def read_period(match: re.Match[str], reference_date: date | None) -> tuple[Period | None, int]:
    """Read the period whose first date is `match`. Also return the index at which it ends."""
    text = match.string
    separator = RANGE_SEPARATOR_PATTERN.match(text, match.end())
    end_match = separator and (
        END_TIME_PATTERN.match(text, separator.end())
        or END_DATE_PATTERN.match(text, separator.end())
    )
    end_index = (end_match or match).end()
    first_date, first_time = read_date(match, reference_date), read_time(match)
    if first_date is None or not (has_date_marker(match) or has_date_marker(end_match)):
        return None, end_index
    if end_match:
        return read_range(first_date, first_time, end_match), end_index
    if separator and "-" not in separator[0]:
        return Period(first_date, first_time), separator.end()
    if is_deadline(match):
        return Period(end_date=first_date, end_time=first_time), end_index
    return Period(first_date, first_time, first_date), end_index


def read_range(
    start_date: date, start_time: time | None, end_match: re.Match[str]
) -> Period | None:
    end_date = read_date(end_match, start_date) if "day" in end_match.groupdict() else start_date
    if end_date is None:
        return None
    end_time = read_time(end_match)
    # In `10.6.~10.8. 10:00~17:00`, the time after the end date is the daily opening time.
    if closing_match := CLOSING_TIME_PATTERN.match(end_match.string, end_match.end()):
        return Period(start_date, start_time or end_time, end_date, read_time(closing_match))
    return Period(start_date, start_time, end_date, end_time)


def is_deadline(match: re.Match[str]) -> bool:
    has_prefix = match.string.endswith(("~", "~ "), 0, match.start())
    return has_prefix or match.string.startswith(("까지", " 까지"), match.end())


def has_date_marker(match: re.Match[str] | None) -> bool:
    """Distinguish a date from a decimal number such as `10.5`."""
    groups = match.groupdict() if match else {}
    return any(groups.get(name) for name in ("year", "suffix", "hour"))


def read_date(match: re.Match[str], reference_date: date | None) -> date | None:
    day = int(match["day"])
    if match["year"]:
        year = int(match["year"])
        return create_date(year + 2000 if year < 100 else year, int(match["month"]), day)
    if reference_date is None:
        return None
    if not match["month"]:
        return create_date(reference_date.year, reference_date.month, day)
    earliest_date = reference_date - MAX_LOOKBACK
    month = int(match["month"])
    is_next_year = (month, day) < (earliest_date.month, earliest_date.day)
    return create_date(earliest_date.year + is_next_year, month, day)


def create_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def read_time(match: re.Match[str]) -> time | None:
    if not match["hour"]:
        return None
    hour, minute = int(match["hour"]), int(match["minute"] or match["korean_minute"] or 0)
    if match["meridiem"] == "오후" and hour < 12:
        hour += 12
    if (hour, minute) == (24, 0):
        return END_OF_DAY
    return time(hour, minute) if hour < 24 and minute < 60 else None
