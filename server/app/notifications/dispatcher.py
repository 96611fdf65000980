"""Drains one platform's part of the outbox."""

import asyncio
from datetime import datetime

from app.context import ServerContext
from app.devices.enums import Platform
from app.notifications.delivery import BATCH_SIZE, BatchReport, deliver_batch
from app.notifications.outbox import requeue_rejected_pushes
from app.notifications.reporting import RunSummary, report_configured, report_run
from app.notifications.senders.interface import PushSender, SendOutcome
from app.notifications.timing import calculate_retry_delay

# Overlapping batches hide the latency of the gateway and the database. A crashed worker's
# successor resends at most CONCURRENT_BATCH_COUNT * BATCH_SIZE pushes for each platform.
CONCURRENT_BATCH_COUNT = 4


class Dispatcher:
    def __init__(self, context: ServerContext, platform: Platform, sender: PushSender) -> None:
        self._context = context
        self._platform = platform
        self._sender = sender
        self._is_initialized = False
        self._is_closing = False
        self._paused_until: datetime | None = None
        self._run_task: asyncio.Task[None] | None = None

    async def dispatch_pushes(self) -> None:
        """Deliver the pushes that are due."""
        # Cancelling a batch would roll back the record of pushes that were already sent.
        self._run_task = asyncio.create_task(self._drain_outbox())
        await asyncio.shield(self._run_task)

    async def aclose(self) -> None:
        """Finish the batches in flight, so that a shutdown causes no resend."""
        self._is_closing = True
        if self._run_task is not None:
            await asyncio.wait([self._run_task])

    async def _drain_outbox(self) -> None:
        if not self._is_initialized:
            await self._initialize_platform()
        summary = RunSummary()
        try:
            # One batch goes first, so that an idle run costs one query and an outage one batch.
            if await self._deliver_next_batch(summary):
                await self._deliver_concurrently(summary)
        except Exception as error:
            summary.add_error(error)
            raise
        finally:
            await report_run(self._context, self._platform, summary)

    async def _initialize_platform(self) -> None:
        # A restart is how a corrected configuration arrives, so rejected pushes can succeed now.
        async with self._context.create_session() as session:
            await requeue_rejected_pushes(session, self._platform)
            await session.commit()
        await report_configured(self._context, self._platform)
        self._is_initialized = True

    async def _deliver_concurrently(self, summary: RunSummary) -> None:
        async def deliver_batches() -> None:
            while await self._deliver_next_batch(summary):
                pass

        # Unlike a TaskGroup, this lets the other batches commit when one of them fails.
        tasks = [asyncio.create_task(deliver_batches()) for _ in range(CONCURRENT_BATCH_COUNT)]
        await asyncio.wait(tasks)
        await asyncio.gather(*tasks)

    async def _deliver_next_batch(self, summary: RunSummary) -> bool:
        """Return True if another batch should follow."""
        if self._is_closing or (self._paused_until and self._context.clock() < self._paused_until):
            return False
        report = await deliver_batch(self._context, self._platform, self._sender)
        summary.add_attempts(report.attempts)
        self._pause_during_outage(report)
        return report.is_full

    def _pause_during_outage(self, report: BatchReport) -> None:
        """If a whole batch failed, the rest of the backlog waits too instead of failing in turn."""
        delays = [
            attempt.result.retry_after
            for attempt in report.attempts
            if attempt.result.outcome is SendOutcome.RETRY
        ]
        if len(delays) == BATCH_SIZE:
            pause = calculate_retry_delay(failure_count=1, retry_after=min(delays))
            self._paused_until = self._context.clock() + pause
