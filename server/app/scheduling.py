"""The description of a periodic job. Each feature's `jobs.py` yields these to the worker."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass


@dataclass(frozen=True)
class Job:
    """`run` is called at start-up and then every `interval_seconds`, never concurrently."""

    name: str
    interval_seconds: float
    run: Callable[[], Awaitable[object]]
