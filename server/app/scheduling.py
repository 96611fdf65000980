"""Periodic jobs, which each feature's `jobs.py` passes to the worker, and background tasks."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Coroutine
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass


@dataclass(frozen=True)
class Job:
    """`run` is called at start-up and then every `interval_seconds`, never concurrently."""

    name: str
    interval_seconds: float
    run: Callable[[], Awaitable[object]]


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[None, None, None]) -> AsyncIterator[None]:
    """Run `coroutine` as a task until the block ends, then cancel it and await its cleanup."""
    task = asyncio.create_task(coroutine)
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
