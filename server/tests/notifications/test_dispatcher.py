import asyncio

import pytest
from sqlalchemy import text

from app.devices.enums import Platform
from app.notifications.delivery import BATCH_SIZE
from app.notifications.jobs import open_push_jobs
from app.notifications.senders.gateway_client import MAX_CONNECTIONS
from app.worker import schedule_jobs
from dev.push_gateway.devices import insert_devices
from dev.push_gateway.messages import GatewayResponse
from tests.notifications.support import (
    list_devices,
    list_push_states,
    publish_announcement,
    register_device,
    run_jobs,
    run_push_jobs_once,
)
from tests.support.waiting import wait_until

DEVICE_COUNT = 550
ERROR_PAGE = GatewayResponse(503, b"<html>Service Unavailable</html>")


async def queue_pushes(context, platform=Platform.ANDROID):
    """Queue a push for each of `DEVICE_COUNT` devices, and return their sorted tokens."""
    await insert_devices(context, platform, DEVICE_COUNT)
    await publish_announcement(context)
    return sorted(device.push_token for device in await list_devices(context))


@pytest.mark.parametrize("platform", Platform)
async def test_sends_backlog_on_few_reused_connections(context, jobs, gateway, spy, platform):
    tokens = await queue_pushes(context, platform)

    await run_jobs(jobs)

    assert sorted(spy.accepted_tokens) == tokens
    assert len(gateway.connections) <= MAX_CONNECTIONS


async def test_concurrent_workers_send_each_push_once(context, spy):
    tokens = await queue_pushes(context)

    await asyncio.gather(run_push_jobs_once(context), run_push_jobs_once(context))

    assert sorted(spy.accepted_tokens) == tokens


async def test_pauses_backlog_after_whole_batch_fails(context, jobs, spy):
    await queue_pushes(context)
    spy.send_response = ERROR_PAGE

    await run_jobs(jobs)
    await run_jobs(jobs)

    assert len(spy.send_requests) == BATCH_SIZE


@pytest.mark.parametrize("platform", Platform)
@pytest.mark.parametrize("resets_connections", [False, True])
async def test_delivers_each_push_once_after_gateway_is_down_for_an_hour(
    context, clock, jobs, gateway, spy, platform, resets_connections
):
    async def fail_request(request):
        if resets_connections:
            gateway.abort_connections()
        return ERROR_PAGE

    tokens = await queue_pushes(context, platform)
    gateway.interceptors.append(fail_request)
    for _ in range(7):
        await run_jobs(jobs)
        clock.advance_time(minutes=10)
    assert spy.accepted_tokens == []

    gateway.interceptors.remove(fail_request)
    clock.advance_time(minutes=5)
    await run_jobs(jobs)

    assert sorted(spy.accepted_tokens) == tokens


async def test_shutdown_records_push_in_flight(context, spy):
    await register_device(context)
    await publish_announcement(context)
    spy.is_responding.clear()

    async with open_push_jobs(context) as jobs:
        async with schedule_jobs(jobs):
            await wait_until(lambda: spy.send_requests)
        spy.is_responding.set()

    assert await list_push_states(context) == ["sent"]


async def test_recovers_from_database_disconnection_during_send(context, jobs, spy):
    async def is_push_sent():
        return await list_push_states(context) == ["sent"]

    await register_device(context)
    await publish_announcement(context)
    spy.is_responding.clear()

    async with schedule_jobs(jobs):
        await wait_until(lambda: spy.send_requests)
        await terminate_other_connections(context)
        spy.is_responding.set()
        await wait_until(is_push_sent)

    first_request, resent_request = spy.send_requests
    assert resent_request.body == first_request.body


async def terminate_other_connections(context):
    query = text(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )
    async with context.engine.connect() as connection:
        await connection.execute(query)
