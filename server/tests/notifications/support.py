from dataclasses import replace
from datetime import timedelta

from sqlmodel import select

from app.announcements.store import save_announcement
from app.devices.models import Device
from app.devices.schemas import DeviceRegistration
from app.devices.service import save_registration
from app.health.models import HealthRecord
from app.notifications.jobs import open_push_jobs
from app.notifications.message import PushMessage
from app.notifications.models import OutboxEntry
from app.notifications.outbox import enqueue_pushes
from tests.support.announcements import insert_announcement
from tests.support.clock import DEFAULT_TIME

TOKEN = "device-token-1"
SUWON, SEONGNAM, HANAM = "41110", "41130", "41450"


def build_registration(**overrides):
    """An Android device that follows everything, without quiet hours."""
    fields = {
        "push_token": TOKEN,
        "platform": "android",
        "language": "ko",
        "enabled": True,
        "regions": ["all"],
        "supply_types": ["all"],
        "quiet_hours": False,
    }
    return DeviceRegistration(**(fields | overrides))


async def register_device(context, **overrides):
    async with context.create_session() as session:
        await save_registration(session, build_registration(**overrides), context.clock())
        await session.commit()


async def enqueue_announcement(context, announcement):
    async with context.create_session() as session:
        push_count = await enqueue_pushes(session, announcement, context.clock())
        await session.commit()
    return push_count


async def publish_announcement(context, **overrides):
    announcement = await insert_announcement(context, **overrides)
    await enqueue_announcement(context, announcement)
    return announcement


async def list_devices(context):
    async with context.create_session() as session:
        return list(await session.exec(select(Device).order_by(Device.id)))


async def list_outbox_entries(context):
    async with context.create_session() as session:
        return list(await session.exec(select(OutboxEntry).order_by(OutboxEntry.device_id)))


async def list_push_states(context):
    return [entry.state for entry in await list_outbox_entries(context)]


def override_settings(context, **overrides):
    return replace(context, settings=context.settings.model_copy(update=overrides))


async def run_jobs(jobs):
    for job in jobs:
        await job.run()


async def run_push_jobs_once(context):
    """Start a worker, run each of its push jobs, and stop it."""
    async with open_push_jobs(context) as jobs:
        await run_jobs(jobs)


def build_message(**overrides):
    fields = {
        "announcement_id": "gh-1",
        "title": "수원시 행복주택 새 공고",
        "body": "수원 광교 경기행복주택 예비입주자 모집공고",
        "expires_at": DEFAULT_TIME + timedelta(days=1),
    }
    return PushMessage(**(fields | overrides))


async def update_announcement(context, announcement, **changes):
    async with context.create_session() as session:
        await save_announcement(session, announcement.sqlmodel_update(changes), context.clock())
        await session.commit()


async def get_health_record(context, name):
    async with context.create_session() as session:
        return await session.get(HealthRecord, name)
