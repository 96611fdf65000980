from datetime import UTC, datetime

import pytest

from app.prices.months import is_month_provisional, list_cached_months
from tests.support.clock import parse_korean_time


def test_lists_12_months_newest_first():
    months = list_cached_months(parse_korean_time("2027-03-31T12:00"))

    assert months == ["2027-03", "2027-02", "2027-01", *(f"2026-{n:02}" for n in range(12, 3, -1))]


def test_starts_month_at_midnight_in_korea():
    assert list_cached_months(datetime(2026, 12, 31, 15, 0, tzinfo=UTC))[0] == "2027-01"


@pytest.mark.parametrize(
    ("fetched_at", "expected"),
    [("2026-12-10T12:00", True), ("2027-01-30T23:59", True), ("2027-01-31T00:00", False)],
)
def test_month_is_provisional_until_30_days_after_its_end(fetched_at, expected):
    assert is_month_provisional("2026-12", parse_korean_time(fetched_at)) is expected
