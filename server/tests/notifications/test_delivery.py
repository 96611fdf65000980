import asyncio
import logging
from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.push_gateway.apns import create_apns_error
from dev.push_gateway.fcm import create_fcm_error
from dev.push_gateway.messages import AcceptedPush, create_json_response
from tests.notifications.support import (
    TOKEN,
    get_health_record,
    list_devices,
    list_push_states,
    publish_announcement,
    register_device,
    run_jobs,
    run_push_jobs_once,
)
from tests.support.waiting import wait_until

PLATFORMS = ["android", "ios"]


@pytest.mark.parametrize("platform", PLATFORMS)
async def test_delivers_queued_push(context, jobs, spy, platform):
    await register_device(context, platform=platform)
    await publish_announcement(context)

    await run_jobs(jobs)

    assert spy.accepted_pushes == [
        AcceptedPush(
            title="수원시 행복주택 새 공고",
            body="수원 광교 경기행복주택 예비입주자 모집공고 · 접수 1.25 ~ 1.27",
            announcement_id="gh-1",
        )
    ]


@pytest.mark.parametrize("platform", PLATFORMS)
async def test_delivers_title_that_exceeds_payload_limit(context, jobs, spy, platform):
    await register_device(context, platform=platform)
    await publish_announcement(context, title='"{title}"\\' + "🏠" * 5000)

    await run_jobs(jobs)

    assert spy.accepted_tokens == [TOKEN]


async def test_restart_does_not_resend_push(context, spy):
    await register_device(context)
    await publish_announcement(context)
    await run_push_jobs_once(context)

    await run_push_jobs_once(context)

    assert spy.accepted_tokens == [TOKEN]


@pytest.mark.parametrize(
    ("headers", "elapsed_seconds", "expected_tokens"),
    [
        ({}, 9, []),
        ({}, 15, [TOKEN]),
        ({"retry-after": "120"}, 119, []),
        ({"retry-after": "120"}, 120, [TOKEN]),
    ],
)
async def test_retries_after_backoff_or_retry_after(
    context, clock, jobs, spy, headers, elapsed_seconds, expected_tokens
):
    await register_device(context)
    await publish_announcement(context)
    spy.queued_responses.append(replace(create_fcm_error(503, "UNAVAILABLE"), headers=headers))
    await run_jobs(jobs)

    clock.advance_time(seconds=elapsed_seconds)
    await run_jobs(jobs)

    assert spy.accepted_tokens == expected_tokens


async def test_retries_until_announcement_closes(context, clock, jobs, spy):
    await register_device(context)
    await publish_announcement(context)
    spy.send_response = create_fcm_error(500, "INTERNAL")

    for day in (25, 26, 27, 28, 29):
        clock.set_korean_time(f"2027-01-{day} 12:00")
        await run_jobs(jobs)

    assert len(spy.send_requests) == 3
    assert await list_push_states(context) == ["expired"]


@pytest.mark.parametrize(
    ("platform", "response"),
    [
        ("android", create_fcm_error(404, "UNREGISTERED")),
        ("ios", create_apns_error(410, "Unregistered")),
    ],
)
async def test_deletes_only_unregistered_device(context, jobs, spy, platform, response):
    await register_device(context, platform=platform)
    await register_device(context, platform=platform, push_token="uninstalled")
    await publish_announcement(context)
    spy.response_by_token["uninstalled"] = response

    await run_jobs(jobs)

    assert [device.push_token for device in await list_devices(context)] == [TOKEN]


async def test_keeps_device_that_registered_after_apns_timestamp(context, clock, jobs, spy):
    timestamp = int(clock().timestamp() * 1000)
    spy.send_response = create_apns_error(410, "Unregistered", timestamp=timestamp)
    clock.advance_time(seconds=1)
    await register_device(context, platform="ios")
    await publish_announcement(context)

    await run_jobs(jobs)

    assert len(await list_devices(context)) == 1


async def test_resends_to_token_that_rotated_during_send(context, jobs, spy):
    await register_device(context)
    await publish_announcement(context)
    spy.response_by_token[TOKEN] = create_fcm_error(404, "UNREGISTERED")
    spy.is_responding.clear()

    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(run_jobs(jobs))
        await wait_until(lambda: spy.send_requests)
        task_group.create_task(
            register_device(context, push_token="new", previous_push_token=TOKEN)
        )
        await wait_until(lambda: count_blocked_queries(context))
        spy.is_responding.set()
    await run_jobs(jobs)

    assert spy.accepted_tokens == ["new"]


async def test_merge_does_not_repeat_push_that_new_token_received(context, jobs, spy):
    await register_device(context)
    await register_device(context, push_token="new")
    await publish_announcement(context)
    spy.response_by_token[TOKEN] = create_fcm_error(400, "INVALID_ARGUMENT")
    await run_jobs(jobs)

    await register_device(context, push_token="new", previous_push_token=TOKEN)
    await run_jobs(jobs)

    assert spy.accepted_tokens == ["new"]


async def count_blocked_queries(context):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with context.engine.connect() as connection:
        return await connection.scalar(query)


async def test_exception_in_one_push_does_not_roll_back_its_batch(context, jobs):
    await register_device(context)
    await publish_announcement(context, id="gh-1")
    await publish_announcement(context, id="gh-2", regions=["not a region code"])

    await run_jobs(jobs)

    assert sorted(await list_push_states(context)) == ["pending", "sent"]


@pytest.mark.parametrize(("platform", "name"), [("android", "fcm"), ("ios", "apns")])
async def test_reports_no_token_when_gateway_echoes_it(context, jobs, spy, caplog, platform, name):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.DEBUG, "app")
    await register_device(context, platform=platform)
    await publish_announcement(context)
    spy.send_response = create_json_response(400, {"reason": TOKEN, "error": {"message": TOKEN}})

    await run_jobs(jobs)

    record = await get_health_record(context, name)
    assert "HTTP 400" in caplog.text
    assert TOKEN not in caplog.text + record.last_error
