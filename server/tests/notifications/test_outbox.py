import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from app.notifications.maintenance import maintain_outbox
from app.notifications.models import OutboxEntry
from app.notifications.outbox import enqueue_pushes
from tests.notifications.support import (
    HANAM,
    SUWON,
    enqueue_announcement,
    list_devices,
    list_outbox_entries,
    list_push_states,
    publish_announcement,
    register_device,
    run_jobs,
)
from tests.support.announcements import build_announcement


@pytest.fixture(autouse=True)
async def device(context):
    await register_device(context)


async def test_second_enqueue_queues_nothing_even_for_new_device(context):
    announcement = await publish_announcement(context)
    await register_device(context, push_token="later-token")

    push_count = await enqueue_announcement(context, announcement)

    assert push_count == 0
    assert await list_push_states(context) == ["pending"]


async def test_added_region_queues_only_for_devices_that_it_newly_matches(context):
    await register_device(context, push_token="hanam", regions=[HANAM])
    await enqueue_announcement(context, build_announcement(regions=[SUWON]))
    await register_device(context, push_token="later-token", regions=[SUWON, HANAM])

    await enqueue_announcement(context, build_announcement(regions=[SUWON, HANAM]))

    first_device, hanam_device, _ = await list_devices(context)
    entries = await list_outbox_entries(context)
    assert [entry.device_id for entry in entries] == [first_device.id, hanam_device.id]


async def test_added_region_queues_nothing_for_pushed_device_that_switched_to_it(context):
    await enqueue_announcement(context, build_announcement(regions=[SUWON]))
    await register_device(context, regions=[HANAM])

    assert await enqueue_announcement(context, build_announcement(regions=[SUWON, HANAM])) == 0


async def test_concurrent_enqueues_queue_one_push(context):
    announcement = build_announcement()

    counts = await asyncio.gather(*(enqueue_announcement(context, announcement) for _ in range(4)))

    assert sorted(counts) == [0, 0, 0, 1]


async def test_rolled_back_enqueue_can_be_repeated(context, session):
    announcement = build_announcement()
    await enqueue_pushes(session, announcement, context.clock())
    await session.rollback()

    assert await enqueue_announcement(context, announcement) == 1


async def test_database_refuses_second_entry_for_announcement_and_device(context, session):
    await publish_announcement(context)
    [entry] = await list_outbox_entries(context)

    session.add(OutboxEntry(**entry.model_dump()))

    with pytest.raises(IntegrityError):
        await session.commit()


@pytest.mark.parametrize(("age_days", "expected"), [(13, ["sent"]), (15, [])])
async def test_prunes_finished_entry_after_two_weeks(context, clock, jobs, age_days, expected):
    await publish_announcement(context)
    await run_jobs(jobs)
    clock.advance_time(days=age_days)

    await maintain_outbox(context)

    assert await list_push_states(context) == expected


async def test_pruning_keeps_old_pending_entry_of_open_announcement(context, clock):
    await publish_announcement(context, apply_end=None)
    clock.advance_time(days=100)

    await maintain_outbox(context)

    assert await list_push_states(context) == ["pending"]


async def test_maintenance_expires_pending_entry_of_closed_announcement(context, clock):
    await publish_announcement(context)
    clock.set_korean_time("2027-01-28 00:00")

    await maintain_outbox(context)

    assert await list_push_states(context) == ["expired"]


async def test_pruned_announcement_is_not_queued_again(context, clock, jobs):
    announcement = await publish_announcement(context, apply_end=None)
    await run_jobs(jobs)
    clock.advance_time(days=15)
    await maintain_outbox(context)

    assert await enqueue_announcement(context, announcement) == 0
