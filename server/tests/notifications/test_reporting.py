import pytest
from sqlalchemy import text

from dev.push_gateway.fcm import create_fcm_error
from tests.notifications.support import (
    get_health_record,
    override_settings,
    publish_announcement,
    register_device,
    run_jobs,
    run_push_jobs_once,
)


async def get_health_state(context, name="fcm"):
    return (await get_health_record(context, name)).state


@pytest.fixture
async def failed_push(context, spy):
    await register_device(context)
    await publish_announcement(context)
    spy.queued_responses.append(create_fcm_error(503, "UNAVAILABLE"))
    await run_push_jobs_once(context)


@pytest.mark.parametrize(
    ("name", "setting_name"), [("fcm", "fcm_service_account_file"), ("apns", "apns_key_file")]
)
async def test_reports_platform_without_credentials(context, name, setting_name):
    await run_push_jobs_once(override_settings(context, **{setting_name: None}))

    assert await get_health_state(context, name) == "not_configured"


async def test_reports_newly_configured_platform_as_ok(context):
    await run_push_jobs_once(override_settings(context, fcm_service_account_file=None))

    await run_push_jobs_once(context)

    assert await get_health_state(context) == "ok"


async def test_records_reason_of_failure(context, failed_push):
    record = await get_health_record(context, "fcm")

    assert record.last_error == "HTTP 503 UNAVAILABLE (count: 1)"


async def test_restart_does_not_clear_failure(context, failed_push):
    await run_push_jobs_once(context)

    assert await get_health_state(context) == "failing"


async def test_sent_push_clears_failure(context, clock, jobs, failed_push):
    clock.advance_time(minutes=1)

    await run_jobs(jobs)

    assert await get_health_state(context) == "ok"


async def test_one_bad_token_does_not_fail_platform_after_restart(context, spy):
    await register_device(context)
    await register_device(context, push_token="malformed")
    await publish_announcement(context)
    spy.response_by_token["malformed"] = create_fcm_error(400, "INVALID_ARGUMENT")
    await run_push_jobs_once(context)

    await run_push_jobs_once(context)

    assert await get_health_state(context) == "ok"


async def test_records_error_that_aborts_batch(context, jobs):
    await register_device(context)
    await publish_announcement(context)
    async with context.engine.begin() as connection:
        await connection.execute(text("UPDATE devices SET language = 'unknown'"))

    with pytest.raises(LookupError):
        await run_jobs(jobs)

    assert await get_health_state(context) == "failing"
