"""Keeps the last 12 months of every district cached. Nothing else calls the ministry."""

from functools import partial

from app.collector.http_client import UpstreamClient, UpstreamError
from app.context import ServerContext
from app.database import try_advisory_lock
from app.health.service import record_not_configured, track_source
from app.prices import store
from app.prices.molit_client import MolitClient
from app.prices.months import MonthKey
from app.prices.rate_limiter import RequestDeniedError
from app.prices.schemas import DealType
from app.scheduling import Job

SOURCE_NAME = "molit_prices"
JOB_INTERVAL_SECONDS = 60


def create_price_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    return [Job(SOURCE_NAME, JOB_INTERVAL_SECONDS, partial(refresh_prices, context, client))]


async def refresh_prices(context: ServerContext, client: UpstreamClient) -> None:
    service_key = context.settings.data_go_kr_service_key
    if service_key is None:
        await record_not_configured(context, SOURCE_NAME)
        return
    async with try_advisory_lock(context.engine, SOURCE_NAME) as is_acquired:
        if not is_acquired:
            return
        async with track_source(context, SOURCE_NAME):
            await store.delete_expired_months(context)
            await refresh_due_months(context, MolitClient(context, client, service_key))
            await check_month_errors(context)


async def refresh_due_months(context: ServerContext, client: MolitClient) -> None:
    """Each deal type is a separate upstream service, which gets no more requests once it fails."""
    failed_deal_types: set[DealType] = set()
    for key in await store.list_due_keys(context):
        if key.deal_type in failed_deal_types:
            continue
        try:
            await refresh_month(context, client, key)
        except RequestDeniedError:
            raise
        except UpstreamError as error:
            await store.save_month_error(context, key, str(error))
            failed_deal_types.add(key.deal_type)


async def refresh_month(context: ServerContext, client: MolitClient, key: MonthKey) -> None:
    result = await client.fetch_month(key)
    # The ministry answers a district code that has become obsolete with success and no rows.
    if result.row_count == 0 and await store.has_transactions(context, key):
        raise UpstreamError("a month that had rows returned none; LAWD_CD may be obsolete")
    await store.save_month(context, key, result.transactions)


async def check_month_errors(context: ServerContext) -> None:
    """Keep the source failing between retries, so that the operator's alert is not reset."""
    errors = await store.list_month_errors(context)
    if errors:
        raise UpstreamError(f"{errors[0]} (failing months: {len(errors)})")
