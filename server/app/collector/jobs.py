"""One job per source, so that a slow source does not delay the others."""

from functools import partial

from app.collector.http_client import UpstreamClient
from app.collector.pipeline import collect_source
from app.collector.sources.base import Source
from app.collector.sources.data_go_kr import Gateway
from app.collector.sources.gh.boards import BOARDS
from app.collector.sources.gh.source import GhSource
from app.collector.sources.lh.source import LhSource
from app.collector.sources.myhome.source import MyhomeSource
from app.context import ServerContext
from app.health.service import record_not_configured
from app.scheduling import Job


def create_collector_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    return create_gh_jobs(context, client) + create_api_jobs(context, client)


def create_gh_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    base_url = str(context.settings.gh_base_url).rstrip("/")
    return [
        create_source_job(
            context, GhSource(client, base_url, board), context.settings.gh_poll_seconds
        )
        for board in BOARDS
    ]


def create_api_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    settings = context.settings
    definitions = (
        ("lh", LhSource, settings.lh_poll_seconds),
        ("myhome_rental", MyhomeSource, settings.myhome_poll_seconds),
        ("myhome_sale", MyhomeSource, settings.myhome_poll_seconds),
    )
    if settings.data_go_kr_service_key is None:
        return [
            Job(name, interval_seconds, partial(record_not_configured, context, name))
            for name, _, interval_seconds in definitions
        ]
    base_url = str(settings.data_go_kr_base_url).rstrip("/")
    gateway = Gateway(client, base_url, settings.data_go_kr_service_key)
    return [
        create_source_job(context, source_class(gateway, name), interval_seconds)
        for name, source_class, interval_seconds in definitions
    ]


def create_source_job(context: ServerContext, source: Source, interval_seconds: float) -> Job:
    return Job(source.name, interval_seconds, partial(collect_source, context, source))
