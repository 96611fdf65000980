from datetime import UTC, timedelta

import pytest

from app.notifications.timing import calculate_retry_delay, get_quiet_hours_end
from tests.support.clock import parse_korean_time


@pytest.mark.parametrize(
    ("korean_time", "expected"),
    [
        ("2027-01-13 22:00", "2027-01-14 08:00"),
        ("2027-01-14 00:00", "2027-01-14 08:00"),
        ("2027-01-14 07:59:59", "2027-01-14 08:00"),
        ("2027-12-31 23:59", "2028-01-01 08:00"),
    ],
)
def test_quiet_hours_end_at_next_0800_in_korea(korean_time, expected):
    now = parse_korean_time(korean_time).astimezone(UTC)

    assert get_quiet_hours_end(now) == parse_korean_time(expected)


@pytest.mark.parametrize(
    ("failure_count", "min_seconds"), [(1, 10), (2, 20), (3, 40), (7, 600), (100_000, 600)]
)
def test_retry_delay_doubles_up_to_limit(failure_count, min_seconds):
    delay = calculate_retry_delay(failure_count, retry_after=timedelta(0))

    assert min_seconds <= delay.total_seconds() <= min_seconds * 1.5
