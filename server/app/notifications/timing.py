"""When a push may be sent: quiet hours and the retry backoff."""

import random
from datetime import datetime, time, timedelta

from app.clock import KST

QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(8)

# The delay after the first, second, ... failure. The last value repeats.
BACKOFF_SECONDS = (10, 20, 40, 80, 160, 320, 600)
MAX_JITTER_FACTOR = 1.5


def get_quiet_hours_end(now: datetime) -> datetime | None:
    """Return the next 08:00 in Korea, or None if `now` is outside quiet hours."""
    korean_time = now.astimezone(KST)
    todays_end = datetime.combine(korean_time.date(), QUIET_HOURS_END, KST)
    if korean_time < todays_end:
        return todays_end
    if korean_time.time() >= QUIET_HOURS_START:
        return todays_end + timedelta(days=1)
    return None


def calculate_retry_delay(failure_count: int, retry_after: timedelta) -> timedelta:
    """Return an exponential backoff with jitter, or `retry_after` if that is longer."""
    backoff_seconds = BACKOFF_SECONDS[min(failure_count, len(BACKOFF_SECONDS)) - 1]
    backoff = timedelta(seconds=backoff_seconds * random.uniform(1, MAX_JITTER_FACTOR))
    return max(backoff, retry_after)
