"""Runs the collector's real jobs against `FakeSites`, and reads what they stored."""

from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx
from pydantic import SecretStr
from sqlmodel import select

from app.announcements.models import Announcement
from app.collector.http_client import open_upstream_client
from app.collector.jobs import create_collector_jobs
from app.context import ServerContext
from app.devices.models import Device
from app.health.models import HealthRecord
from app.notifications.models import OutboxEntry
from app.scheduling import Job
from tests.notifications.support import override_settings

SERVICE_KEY = "test+key/=="


@dataclass
class Collector:
    context: ServerContext
    jobs_by_name: dict[str, Job]

    async def run_jobs(self, *source_names):
        for source_name in source_names:
            await self.jobs_by_name[source_name].run()

    async def fetch_rows(self, statement):
        async with self.context.create_session() as session:
            return (await session.exec(statement)).all()

    async def list_announcement_ids(self):
        return await self.fetch_rows(select(Announcement.id).order_by(Announcement.id))

    async def get_announcement(self, announcement_id):
        async with self.context.create_session() as session:
            return await session.get_one(Announcement, announcement_id)

    async def get_health(self, source_name):
        async with self.context.create_session() as session:
            return await session.get_one(HealthRecord, source_name)

    async def list_pushed_ids(self, push_token):
        return await self.fetch_rows(
            select(OutboxEntry.announcement_id)
            .join(Device, Device.id == OutboxEntry.device_id)
            .where(Device.push_token == push_token)
            .order_by(OutboxEntry.announcement_id)
        )


@asynccontextmanager
async def open_collector(context, sites, service_key=SERVICE_KEY, **client_options):
    context = override_settings(
        context,
        gh_base_url="https://gh.test",
        data_go_kr_base_url="https://data.test",
        data_go_kr_service_key=service_key and SecretStr(service_key),
    )
    transport = httpx.MockTransport(sites.handle_request)
    async with open_upstream_client(context.settings, transport, **client_options) as client:
        yield Collector(context, {job.name: job for job in create_collector_jobs(context, client)})


async def collect_lh_lists(collector, sites, *lists):
    for rows in lists:
        sites.lh_rows = rows
        await collector.run_jobs("lh")
