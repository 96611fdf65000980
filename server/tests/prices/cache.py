"""Drives the price job and reads its results through the API."""

from dataclasses import replace
from datetime import timedelta

import httpx
from sqlalchemy import insert

from app.collector.http_client import open_upstream_client
from app.config import Settings
from app.prices.jobs import create_price_jobs
from app.prices.models import PriceMonth
from app.prices.store import list_cached_keys

JOB_SETTINGS = {"data_go_kr_service_key": "test-key", "price_requests_per_second": 1_000_000}


def override_settings(context, **values):
    settings = Settings(_env_file=None, **(dict(context.settings) | values))
    return replace(context, settings=settings)


async def restrict_due_keys(context, *due_keys):
    """Postpone all other keys, so that a run of the job does not fetch all 1,128."""
    next_fetch_at = context.clock() + timedelta(days=365)
    rows = [
        key._asdict() | {"next_fetch_at": next_fetch_at}
        for key in list_cached_keys(context.clock())
        if key not in due_keys
    ]
    async with context.engine.begin() as connection:
        await connection.execute(insert(PriceMonth), rows)


async def run_price_job(context, ministry, **setting_values):
    job_context = override_settings(context, **(JOB_SETTINGS | setting_values))
    transport = httpx.MockTransport(ministry.handle_request)
    async with open_upstream_client(job_context.settings, transport) as client:
        (job,) = create_price_jobs(job_context, client)
        await job.run()


async def get_prices(api_client, key):
    params = {"district": key.district_code, "month": key.month, "type": key.deal_type}
    return await api_client.get("/prices", params=params)


async def get_price_items(api_client, key):
    return (await get_prices(api_client, key)).json()["items"]
