"""Limits requests to the ministry. State in PostgreSQL spans replicas and restarts."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from app.clock import KST, to_korean_date
from app.collector.http_client import UpstreamError
from app.context import ServerContext
from app.database import acquire_transaction_lock
from app.prices.models import PriceRateLimit

RATE_LIMIT_NAME = "molit_requests"


class RequestDeniedError(UpstreamError):
    """The limiter allows no request for now, whatever its district or month."""


async def reserve_request(context: ServerContext) -> timedelta:
    """Count one request against the daily quota, and return the delay before it may be sent."""
    settings = context.settings
    async with lock_rate_limit(context) as rate_limit:
        now = context.clock()
        if rate_limit.paused_until is not None and now < rate_limit.paused_until:
            resume_time = rate_limit.paused_until.astimezone(KST).isoformat(timespec="seconds")
            raise RequestDeniedError(f"the ministry's limit pauses requests until {resume_time}")

        if rate_limit.quota_date < to_korean_date(now):
            rate_limit.quota_date = to_korean_date(now)
            rate_limit.request_count = 0
        if rate_limit.request_count >= settings.price_requests_per_day:
            raise RequestDeniedError(
                f"PRICE_REQUESTS_PER_DAY={settings.price_requests_per_day} is exhausted"
            )

        request_time = max(now, rate_limit.next_request_at)
        interval = timedelta(seconds=1 / settings.price_requests_per_second)
        rate_limit.next_request_at = request_time + interval
        rate_limit.request_count += 1
    return request_time - now


async def pause_requests(context: ServerContext, paused_until: datetime) -> None:
    async with lock_rate_limit(context) as rate_limit:
        rate_limit.paused_until = paused_until


@asynccontextmanager
async def lock_rate_limit(context: ServerContext) -> AsyncIterator[PriceRateLimit]:
    """Yield the row exclusively, and commit its changes unless the body raises."""
    async with context.create_session() as session, session.begin():
        await acquire_transaction_lock(session, RATE_LIMIT_NAME)
        rate_limit = await session.get(PriceRateLimit, RATE_LIMIT_NAME)
        if rate_limit is None:
            now = context.clock()
            rate_limit = PriceRateLimit(
                name=RATE_LIMIT_NAME, quota_date=to_korean_date(now), next_request_at=now
            )
            session.add(rate_limit)
        yield rate_limit
