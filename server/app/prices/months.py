"""Contract months (`YYYY-MM`, in Korean time) and the rules that depend on their age."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from app.clock import to_korean_date
from app.prices.schemas import DealType

CACHED_MONTH_COUNT = 12
# Late reports and cancellations keep changing a month for about three months after it ends.
RECENT_MONTH_COUNT = 4
RECENT_MONTH_REFRESH_INTERVAL = timedelta(days=1)
OLDER_MONTH_REFRESH_INTERVAL = timedelta(days=7)
# The statutory period for reporting a contract.
REPORTING_PERIOD = timedelta(days=30)


class MonthKey(NamedTuple):
    """Identifies the set of transactions that is fetched and replaced as a whole."""

    district_code: str
    deal_type: DealType
    month: str

    def __str__(self) -> str:
        return f"district={self.district_code} type={self.deal_type} month={self.month}"


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def list_cached_months(now: datetime) -> list[str]:
    """Return the months that the API serves, newest first."""
    day = to_korean_date(now)
    months = []
    for _ in range(CACHED_MONTH_COUNT):
        months.append(format_month(day))
        day = day.replace(day=1) - timedelta(days=1)
    return months


def get_refresh_interval(month: str, now: datetime) -> timedelta:
    is_recent = month in list_cached_months(now)[:RECENT_MONTH_COUNT]
    return RECENT_MONTH_REFRESH_INTERVAL if is_recent else OLDER_MONTH_REFRESH_INTERVAL


def is_month_provisional(month: str, fetched_at: datetime) -> bool:
    return month >= format_month(to_korean_date(fetched_at) - REPORTING_PERIOD)
