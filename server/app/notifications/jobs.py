"""The worker's push jobs: one dispatcher for each platform, and outbox maintenance."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import partial

from pydantic import HttpUrl

from app.context import ServerContext, open_context
from app.devices.enums import GATEWAY_NAMES, Platform
from app.notifications.dispatcher import Dispatcher
from app.notifications.maintenance import maintain_outbox
from app.notifications.reporting import report_not_configured
from app.notifications.senders.apns import ApnsSender
from app.notifications.senders.credentials import load_apns_key, load_service_account
from app.notifications.senders.fcm import FcmSender
from app.notifications.senders.gateway_client import GatewayClient
from app.notifications.senders.interface import PushSender
from app.scheduling import Job

DISPATCH_INTERVAL_SECONDS = 0.5
MAINTENANCE_INTERVAL_SECONDS = 3600


@asynccontextmanager
async def open_push_jobs(context: ServerContext) -> AsyncIterator[list[Job]]:
    """Yield the jobs. Exits the process if a credential file is unusable."""
    async with AsyncExitStack() as stack:
        # Each batch in flight holds a connection. A separate pool keeps a burst of pushes and the
        # worker's other jobs from starving each other.
        push_context = await stack.enter_async_context(
            open_context(context.settings, context.clock)
        )
        jobs = [create_platform_job(push_context, platform, stack) for platform in Platform]
        maintain = partial(maintain_outbox, push_context)
        yield [*jobs, Job("push_outbox_maintenance", MAINTENANCE_INTERVAL_SECONDS, maintain)]


def create_platform_job(context: ServerContext, platform: Platform, stack: AsyncExitStack) -> Job:
    name = f"push_{GATEWAY_NAMES[platform]}"
    sender = create_sender(context, platform, stack)
    if sender is None:
        report = partial(report_not_configured, context, platform)
        return Job(name, MAINTENANCE_INTERVAL_SECONDS, report)
    dispatcher = Dispatcher(context, platform, sender)
    stack.push_async_callback(dispatcher.aclose)
    return Job(name, DISPATCH_INTERVAL_SECONDS, dispatcher.dispatch_pushes)


def create_sender(
    context: ServerContext, platform: Platform, stack: AsyncExitStack
) -> PushSender | None:
    """Return None if `platform` has no credentials."""
    settings = context.settings

    def create_client(base_url: HttpUrl) -> GatewayClient:
        client = GatewayClient(base_url, settings.upstream_ca_file)
        stack.push_async_callback(client.aclose)
        return client

    if platform is Platform.ANDROID and settings.fcm_service_account_file:
        account = load_service_account(settings.fcm_service_account_file)
        return FcmSender(account, create_client(settings.fcm_base_url), context.clock)
    key_file, key_id, team_id = settings.apns_key_file, settings.apns_key_id, settings.apns_team_id
    if platform is Platform.IOS and key_file and key_id and team_id:
        key = load_apns_key(key_file, key_id, team_id)
        client = create_client(settings.apns_base_url)
        return ApnsSender(key, settings.apns_topic, client, context.clock)
    return None
