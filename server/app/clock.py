"""The injectable clock, and Korean time, in which all domain rules are evaluated."""

from collections.abc import Callable
from datetime import UTC, date, datetime, timedelta, timezone

# Korea has no daylight saving time, so a fixed offset is exact.
KST = timezone(timedelta(hours=9), "KST")

Clock = Callable[[], datetime]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_korean_date(timestamp: datetime) -> date:
    return timestamp.astimezone(KST).date()
