"""Child processes that never outlive their parent."""

import multiprocessing
import os
import signal
import threading
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from multiprocessing.process import BaseProcess

SHUTDOWN_TIMEOUT_SECONDS = 5


def terminate_after_parent_exit() -> None:
    """A parent that receives SIGKILL cannot stop its children, which would keep their ports."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os.kill(os.getpid(), signal.SIGTERM)


def run_child(target: Callable[[], None]) -> None:
    threading.Thread(target=terminate_after_parent_exit, daemon=True).start()
    # A terminal sends Ctrl-C to every process of the group.
    with suppress(KeyboardInterrupt):
        target()


@contextmanager
def start_processes(
    target_by_name: Mapping[str, Callable[[], None]],
) -> Iterator[list[BaseProcess]]:
    """Run each picklable target in its own process until the block ends."""
    spawn_context = multiprocessing.get_context("spawn")
    processes: list[BaseProcess] = []
    try:
        for name, target in target_by_name.items():
            process = spawn_context.Process(name=name, target=run_child, args=(target,))
            process.start()
            processes.append(process)
        yield processes
    finally:
        stop_processes(processes)


def stop_processes(processes: list[BaseProcess]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        process.join(SHUTDOWN_TIMEOUT_SECONDS)
        process.kill()
