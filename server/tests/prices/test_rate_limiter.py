import asyncio
from datetime import timedelta

import pytest

from app.context import open_context
from app.prices.rate_limiter import RequestDeniedError, reserve_request
from tests.prices.cache import override_settings


async def test_spaces_concurrent_requests_of_two_replicas(context, settings, clock):
    async with open_context(settings, clock) as other_context:
        delays = await asyncio.gather(*map(reserve_request, [context, other_context] * 4))

    assert sorted(delays) == [timedelta(milliseconds=250 * index) for index in range(8)]


async def test_enforces_daily_quota_after_restart(context, clock):
    limited_context = override_settings(context, price_requests_per_day=1)
    await reserve_request(limited_context)

    async with open_context(limited_context.settings, clock) as restarted_context:
        with pytest.raises(RequestDeniedError, match="PRICE_REQUESTS_PER_DAY=1"):
            await reserve_request(restarted_context)


async def test_resets_daily_quota_at_midnight_in_korea(context, clock):
    limited_context = override_settings(context, price_requests_per_day=1)
    clock.set_korean_time("2027-01-13T23:59")
    await reserve_request(limited_context)

    clock.set_korean_time("2027-01-14T00:00")

    assert await reserve_request(limited_context) == timedelta(0)
