"""Builds the public health report, which holds no error text."""

from datetime import datetime, timedelta

from sqlmodel import select

from app.config import Settings
from app.context import ServerContext
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.devices.enums import GATEWAY_NAMES
from app.health.models import HealthRecord
from app.health.schemas import ComponentHealth, ComponentState, HealthReport
from app.news.feeds import list_feeds

# Allows for a long run, such as the first one after downtime.
MAX_RUN_DURATION = timedelta(minutes=30)
MAX_PRICE_AND_NEWS_AGE = timedelta(hours=2)


def get_max_age_by_source(settings: Settings) -> dict[str, timedelta]:
    """A source without a success for this long is failing, also if the worker recorded nothing."""
    poll_seconds_by_source = {
        "gh_rental": settings.gh_poll_seconds,
        "gh_purchased": settings.gh_poll_seconds,
        "gh_commercial": settings.gh_poll_seconds,
        "lh": settings.lh_poll_seconds,
        "myhome_rental": settings.myhome_poll_seconds,
        "myhome_sale": settings.myhome_poll_seconds,
    }
    max_ages = {
        name: timedelta(seconds=poll_seconds) + MAX_RUN_DURATION
        for name, poll_seconds in poll_seconds_by_source.items()
    }
    other_names = ["molit_prices", *(feed.name for feed in list_feeds(settings))]
    return max_ages | dict.fromkeys(other_names, MAX_PRICE_AND_NEWS_AGE)


def assess_source(
    name: str, record: HealthRecord | None, min_success_time: datetime
) -> ComponentHealth:
    if record is None:
        return ComponentHealth(name=name, state=ComponentState.FAILING, last_success_at=None)
    is_stale = record.last_success_at is None or record.last_success_at < min_success_time
    is_overdue = record.state is ComponentState.OK and is_stale
    state = ComponentState.FAILING if is_overdue else record.state
    return ComponentHealth(name=name, state=state, last_success_at=record.last_success_at)


async def build_health_report(context: ServerContext) -> HealthReport:
    try:
        async with context.create_session() as session:
            records = {record.name: record for record in await session.exec(select(HealthRecord))}
    except DATABASE_UNAVAILABLE_ERRORS:
        return HealthReport(database=ComponentState.FAILING, sources=[], push_platforms=[])
    sources = [
        assess_source(name, records.get(name), context.clock() - max_age)
        for name, max_age in get_max_age_by_source(context.settings).items()
    ]
    # Days can pass between pushes, so the age of a platform's last success means nothing.
    push_platforms = [
        ComponentHealth.model_validate(records[name], from_attributes=True)
        for name in GATEWAY_NAMES.values()
        if name in records
    ]
    return HealthReport(database=ComponentState.OK, sources=sources, push_platforms=push_platforms)
