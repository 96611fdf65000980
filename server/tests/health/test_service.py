import asyncio

import pytest

from app.collector.http_client import UpstreamError
from app.health.models import HealthRecord
from app.health.service import record_failure, record_not_configured, record_success, track_source
from tests.support.clock import DEFAULT_TIME


async def test_records_a_success_when_the_body_returns(context, session):
    async with track_source(context, "lh"):
        pass

    record = await session.get(HealthRecord, "lh")
    assert (record.state, record.last_success_at) == ("ok", DEFAULT_TIME)


async def test_records_and_suppresses_the_exception_of_the_body(context, session):
    async with track_source(context, "lh"):
        raise UpstreamError("HTTP 500")

    record = await session.get(HealthRecord, "lh")
    assert (record.state, record.last_error) == ("failing", "UpstreamError: HTTP 500")


async def test_does_not_suppress_cancellation(context):
    with pytest.raises(asyncio.CancelledError):
        async with track_source(context, "lh"):
            raise asyncio.CancelledError


async def test_keeps_the_last_success_after_a_failure(context, session, clock):
    await record_success(context, "lh")
    clock.advance_time(minutes=3)

    await record_failure(context, "lh", "HTTP 500")

    assert (await session.get(HealthRecord, "lh")).last_success_at == DEFAULT_TIME


async def test_keeps_the_time_of_the_first_of_consecutive_failures(context, session, clock):
    await record_failure(context, "lh", "HTTP 500")
    clock.advance_time(minutes=3)

    await record_failure(context, "lh", "HTTP 502")

    assert (await session.get(HealthRecord, "lh")).failing_since == DEFAULT_TIME


@pytest.mark.parametrize("record_outcome", [record_success, record_not_configured])
async def test_clears_a_failure_on_any_other_outcome(context, session, record_outcome):
    await record_failure(context, "lh", "HTTP 500")

    await record_outcome(context, "lh")

    record = await session.get(HealthRecord, "lh")
    assert (record.failing_since, record.last_error) == (None, None)


async def test_stores_an_error_message_that_holds_a_nul_character(context, session):
    await record_failure(context, "lh", "bad\x00 title")

    assert (await session.get(HealthRecord, "lh")).last_error == "bad title"
