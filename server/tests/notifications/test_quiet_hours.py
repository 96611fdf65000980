from datetime import date

import pytest

from app.announcements.enums import SourceStatus
from dev.push_gateway.fcm import create_fcm_error
from tests.notifications.support import (
    HANAM,
    TOKEN,
    list_outbox_entries,
    list_push_states,
    publish_announcement,
    register_device,
    run_jobs,
    run_push_jobs_once,
    update_announcement,
)
from tests.support.clock import parse_korean_time

MORNING = "2027-01-14 08:00"


@pytest.fixture
async def held_announcement(context, clock):
    """An announcement whose push a worker, since stopped, held at 23:00."""
    clock.set_korean_time("2027-01-13 23:00")
    await register_device(context, quiet_hours=True)
    announcement = await publish_announcement(context)
    await run_push_jobs_once(context)
    return announcement


@pytest.mark.parametrize(
    ("korean_time", "quiet_hours", "expected_tokens"),
    [
        ("21:59", True, [TOKEN]),
        ("22:00", True, []),
        ("07:59", True, []),
        ("08:00", True, [TOKEN]),
        ("22:00", False, [TOKEN]),
        ("07:59", False, [TOKEN]),
    ],
)
async def test_holds_new_push_only_in_chosen_quiet_hours(
    context, clock, jobs, spy, korean_time, quiet_hours, expected_tokens
):
    clock.set_korean_time(f"2027-01-14 {korean_time}")
    await register_device(context, quiet_hours=quiet_hours)
    await publish_announcement(context)

    await run_jobs(jobs)

    assert spy.accepted_tokens == expected_tokens


async def test_holds_retry_that_becomes_due_in_quiet_hours(context, clock, jobs, spy):
    clock.set_korean_time("2027-01-13 21:59")
    await register_device(context, quiet_hours=True)
    await publish_announcement(context)
    spy.queued_responses.append(create_fcm_error(503, "UNAVAILABLE"))
    await run_jobs(jobs)

    clock.set_korean_time("2027-01-13 22:00")
    await run_jobs(jobs)

    [entry] = await list_outbox_entries(context)
    assert (entry.state, entry.due_at) == ("pending", parse_korean_time(MORNING))


@pytest.mark.parametrize(
    ("start_time", "expected_tokens"),
    [("07:59", []), ("08:00", [TOKEN]), ("10:30", [TOKEN]), ("22:00", [])],
)
async def test_restarted_worker_sends_held_push_outside_quiet_hours(
    context, clock, spy, held_announcement, start_time, expected_tokens
):
    clock.set_korean_time(f"2027-01-14 {start_time}")

    await run_push_jobs_once(context)

    assert spy.accepted_tokens == expected_tokens


async def test_switching_quiet_hours_off_releases_held_push(context, jobs, spy, held_announcement):
    await register_device(context, quiet_hours=False)

    await run_jobs(jobs)

    assert spy.accepted_tokens == [TOKEN]


async def test_token_rotation_does_not_release_held_push(context, jobs, held_announcement):
    await register_device(context, push_token="new", previous_push_token=TOKEN, quiet_hours=True)

    await run_jobs(jobs)

    assert await list_push_states(context) == ["pending"]


async def test_sends_held_push_to_rotated_token(context, clock, jobs, spy, held_announcement):
    await register_device(context, push_token="new", previous_push_token=TOKEN, quiet_hours=True)
    clock.set_korean_time(MORNING)

    await run_jobs(jobs)

    assert spy.accepted_tokens == ["new"]


@pytest.mark.parametrize("new_token", [TOKEN, "rotated"])
async def test_sends_held_push_after_alerts_are_switched_off_and_on(
    context, clock, jobs, spy, held_announcement, new_token
):
    prefs = {"push_token": new_token, "previous_push_token": TOKEN, "quiet_hours": True}
    await register_device(context, enabled=False, **prefs)
    await run_jobs(jobs)
    await register_device(context, enabled=True, **prefs)
    clock.set_korean_time(MORNING)

    await run_jobs(jobs)

    assert spy.accepted_tokens == [new_token]


async def test_sends_held_push_in_current_language(context, clock, jobs, spy, held_announcement):
    await register_device(context, language="en", quiet_hours=True)
    clock.set_korean_time(MORNING)

    await run_jobs(jobs)

    assert [push.title for push in spy.accepted_pushes] == ["New in Suwon: Happy housing"]


@pytest.mark.parametrize(
    "prefs", [{"enabled": False}, {"regions": [HANAM]}, {"supply_types": ["jeonse"]}]
)
async def test_discards_held_push_that_no_longer_matches(
    context, clock, jobs, spy, held_announcement, prefs
):
    await register_device(context, quiet_hours=True, **prefs)
    clock.set_korean_time(MORNING)

    await run_jobs(jobs)

    assert spy.send_requests == []
    assert await list_push_states(context) == ["discarded"]


@pytest.mark.parametrize(
    "changes",
    [
        {"source_status": SourceStatus.CLOSED},
        {"source_status": SourceStatus.CANCELLED},
        {"apply_start": date(2027, 1, 13), "apply_end": date(2027, 1, 13)},
    ],
)
async def test_expires_held_push_of_closed_announcement(
    context, clock, jobs, spy, held_announcement, changes
):
    await update_announcement(context, held_announcement, **changes)
    clock.set_korean_time(MORNING)

    await run_jobs(jobs)

    assert spy.send_requests == []
    assert await list_push_states(context) == ["expired"]
