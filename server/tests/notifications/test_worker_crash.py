import asyncio
import sys
from asyncio.subprocess import PIPE
from collections import Counter
from contextlib import asynccontextmanager
from pathlib import Path

from sqlmodel import func, select

from app.devices.enums import Platform
from app.notifications.delivery import BATCH_SIZE
from app.notifications.dispatcher import CONCURRENT_BATCH_COUNT
from app.notifications.models import OutboxEntry, PushState
from dev.push_gateway.devices import insert_devices
from tests.notifications.support import publish_announcement
from tests.support.waiting import wait_until

DEVICE_COUNT = 10_000
MAX_IN_FLIGHT_COUNT = CONCURRENT_BATCH_COUNT * BATCH_SIZE
TIMEOUT_SECONDS = 180


@asynccontextmanager
async def start_worker_process(settings):
    arguments = ["-m", "tests.notifications.push_worker", settings.model_dump_json()]
    process = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, cwd=Path(__file__).parents[2], stdin=PIPE, stdout=PIPE
    )
    try:
        assert await process.stdout.readline() == b"started\n"
        yield process
    finally:
        process.stdin.close()
        await process.communicate()


async def is_outbox_drained(context):
    async with context.create_session() as session:
        query = select(func.count()).where(OutboxEntry.state != PushState.SENT)
        return (await session.exec(query)).one() == 0


async def test_killing_one_of_two_workers_loses_no_push_and_resends_only_those_in_flight(
    context, spy
):
    await insert_devices(context, Platform.ANDROID, DEVICE_COUNT)
    async with (
        start_worker_process(context.settings) as killed_worker,
        start_worker_process(context.settings),
    ):
        await publish_announcement(context)
        # Each worker requests one access token before its first send.
        await wait_until(
            lambda: len(spy.oauth_requests) == 2 and len(spy.accepted_tokens) > DEVICE_COUNT / 4,
            TIMEOUT_SECONDS,
        )

        killed_worker.kill()
        accepted_count_at_kill = len(spy.accepted_tokens)
        await wait_until(lambda: len(spy.accepted_tokens) >= DEVICE_COUNT, TIMEOUT_SECONDS)
        await wait_until(lambda: is_outbox_drained(context), TIMEOUT_SECONDS)

    send_count_by_token = Counter(spy.accepted_tokens)
    assert accepted_count_at_kill < DEVICE_COUNT
    assert len(send_count_by_token) == DEVICE_COUNT
    assert max(send_count_by_token.values()) <= 2
    assert send_count_by_token.total() - DEVICE_COUNT <= MAX_IN_FLIGHT_COUNT
