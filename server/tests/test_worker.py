import asyncio

from app.scheduling import Job
from app.worker import schedule_jobs
from tests.support.waiting import wait_until

SHORT_INTERVAL_SECONDS = 0.01


class JobProbe:
    def __init__(self):
        self.run_count = 0
        self.is_cleaned_up = False

    async def raise_error(self):
        self.run_count += 1
        raise RuntimeError("expected failure")

    async def run_forever(self):
        self.run_count += 1
        try:
            await asyncio.Event().wait()
        finally:
            await asyncio.sleep(0)
            self.is_cleaned_up = True


async def test_runs_a_job_at_start_up():
    probe = JobProbe()

    async with schedule_jobs([Job("probe", 3600, probe.run_forever)]):
        assert await wait_until(lambda: probe.run_count) == 1


async def test_repeats_a_job_after_its_failure():
    probe = JobProbe()

    async with schedule_jobs([Job("probe", SHORT_INTERVAL_SECONDS, probe.raise_error)]):
        assert await wait_until(lambda: probe.run_count >= 3)


async def test_does_not_restart_a_running_job_while_others_repeat():
    slow, fast = JobProbe(), JobProbe()
    jobs = [
        Job("slow", SHORT_INTERVAL_SECONDS, slow.run_forever),
        Job("fast", SHORT_INTERVAL_SECONDS, fast.raise_error),
    ]

    async with schedule_jobs(jobs):
        await wait_until(lambda: fast.run_count >= 5)

    assert slow.run_count == 1


async def test_waits_for_the_cleanup_of_a_cancelled_job():
    probe = JobProbe()

    async with schedule_jobs([Job("probe", 3600, probe.run_forever)]):
        await wait_until(lambda: probe.run_count)

    assert probe.is_cleaned_up
