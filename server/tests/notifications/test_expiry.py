from datetime import date, time

import pytest

from app.announcements.enums import SourceStatus
from tests.notifications.support import (
    TOKEN,
    publish_announcement,
    register_device,
    run_jobs,
    update_announcement,
)

EXTENDED_DEADLINE = date(2027, 1, 29)


@pytest.fixture
async def announcement(context):
    """An announcement that closes on 2027-01-27 at 17:00, with one push queued."""
    await register_device(context)
    return await publish_announcement(context, apply_end_time=time(17))


async def run_jobs_twice(jobs):
    """The second run delivers what the first one requeues."""
    await run_jobs(jobs)
    await run_jobs(jobs)


@pytest.mark.parametrize(("korean_time", "expected_tokens"), [("16:59", [TOKEN]), ("17:01", [])])
async def test_sends_push_only_until_closing_time(
    clock, jobs, spy, announcement, korean_time, expected_tokens
):
    clock.set_korean_time(f"2027-01-27 {korean_time}")

    await run_jobs_twice(jobs)

    assert spy.accepted_tokens == expected_tokens


async def test_sends_expired_push_after_deadline_is_extended(
    context, clock, jobs, spy, announcement
):
    clock.set_korean_time("2027-01-28 08:00")
    await run_jobs(jobs)

    await update_announcement(context, announcement, apply_end=EXTENDED_DEADLINE)
    await run_jobs_twice(jobs)

    assert spy.accepted_tokens == [TOKEN]


async def test_sends_expired_push_after_source_reopens_announcement(
    context, jobs, spy, announcement
):
    await update_announcement(context, announcement, source_status=SourceStatus.CLOSED)
    await run_jobs(jobs)

    await update_announcement(context, announcement, source_status=SourceStatus.OPEN)
    await run_jobs_twice(jobs)

    assert spy.accepted_tokens == [TOKEN]


async def test_extended_deadline_does_not_repeat_sent_push(context, clock, jobs, spy, announcement):
    await run_jobs(jobs)
    clock.set_korean_time("2027-01-28 08:00")
    await run_jobs(jobs)

    await update_announcement(context, announcement, apply_end=EXTENDED_DEADLINE)
    await run_jobs_twice(jobs)

    assert spy.accepted_tokens == [TOKEN]
