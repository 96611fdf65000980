"""A worker process that runs only the push jobs. Its argument is the settings as JSON."""

import asyncio
import json
import sys

from app.config import Settings
from app.context import open_context
from app.notifications.jobs import open_push_jobs
from app.worker import schedule_jobs
from tests.support.clock import FakeClock


async def work_until_stdin_closes(settings):
    async with (
        open_context(settings, FakeClock()) as context,
        open_push_jobs(context) as jobs,
        schedule_jobs(jobs),
    ):
        print("started", flush=True)
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(work_until_stdin_closes(Settings(_env_file=None, **json.loads(sys.argv[1]))))
