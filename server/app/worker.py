"""The process that runs all periodic jobs. Run it with `python -m app.worker`."""

import asyncio
import logging
import signal
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.clock import Clock, get_current_time
from app.collector.http_client import open_upstream_client
from app.collector.jobs import create_collector_jobs
from app.collector.pdf.jobs import create_pdf_jobs
from app.config import Settings, load_settings
from app.context import open_context
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.health.jobs import create_health_jobs
from app.log_config import configure_logging
from app.news.jobs import create_news_jobs
from app.notifications.jobs import open_push_jobs
from app.prices.jobs import create_price_jobs
from app.scheduling import Job

# `__name__` is "__main__" under `python -m`, to which LOG_LEVEL would not apply.
logger = logging.getLogger("app.worker")


async def run_job(job: Job) -> None:
    """Log a failure. The next scheduled run is the retry."""
    try:
        await job.run()
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.warning("Job %s cannot reach the database: %s", job.name, error)
    except Exception:
        logger.exception("Job %s failed", job.name)


@asynccontextmanager
async def schedule_jobs(jobs: list[Job]) -> AsyncIterator[None]:
    """Run `jobs` until the block ends.

    The tasks are kept here because APScheduler's shutdown does not wait for cancelled jobs, which
    must roll back before their connections close.
    """
    latest_tasks: dict[Job, asyncio.Task[None]] = {}

    async def start_unless_running(job: Job) -> None:
        if job not in latest_tasks or latest_tasks[job].done():
            latest_tasks[job] = asyncio.create_task(run_job(job))

    # Without `misfire_grace_time=None`, a run is dropped if the event loop is over 1 s late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        await start_unless_running(job)
        scheduler.add_job(start_unless_running, "interval", [job], seconds=job.interval_seconds)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        # Runs the triggers that fired before the pause, so that their tasks are cancelled too.
        await asyncio.sleep(0)
        for task in latest_tasks.values():
            task.cancel()
        await asyncio.gather(*latest_tasks.values(), return_exceptions=True)
        scheduler.shutdown()


@asynccontextmanager
async def open_worker(settings: Settings, clock: Clock = get_current_time) -> AsyncIterator[None]:
    async with (
        open_context(settings, clock) as context,
        open_upstream_client(settings) as client,
        open_push_jobs(context) as push_jobs,
    ):
        jobs = [
            *push_jobs,
            *create_collector_jobs(context, client),
            *create_pdf_jobs(context, client),
            *create_price_jobs(context, client),
            *create_news_jobs(context, client),
            *create_health_jobs(context),
        ]
        async with schedule_jobs(jobs):
            logger.info("Started jobs: %s", ", ".join(job.name for job in jobs))
            yield


async def work_until_signal(settings: Settings) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with open_worker(settings):
        await stop_event.wait()


def run_worker(settings: Settings) -> None:
    configure_logging(settings.log_level)
    asyncio.run(work_until_signal(settings))


if __name__ == "__main__":
    run_worker(load_settings())
