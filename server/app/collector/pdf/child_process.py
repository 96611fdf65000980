"""Runs the extractor in a child process, so that no file can hang or exhaust the worker."""

import asyncio
import signal
import sys
from pathlib import Path

import app
from app.announcements.content import AnnouncementContent
from app.collector.pdf.limits import ProcessLimits, UnreadablePdfError

CHILD_MODULE = "app.collector.pdf.child_main"
SERVER_DIRECTORY = Path(app.__file__).parents[1]


async def extract_in_child_process(pdf_bytes: bytes, limits: ProcessLimits) -> AnnouncementContent:
    """Raise `UnreadablePdfError` if the file is at fault, or an `OSError` if a retry can help."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", CHILD_MODULE, str(limits.cpu_seconds), str(limits.memory_bytes)),
        cwd=SERVER_DIRECTORY,
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
        # A Ctrl-C that reached the child would be recorded as a permanent failure of the file.
        start_new_session=True,
    )
    try:
        async with asyncio.timeout(limits.timeout_seconds):
            output, error_output = await process.communicate(pdf_bytes)
    except TimeoutError:
        raise TimeoutError(f"extraction exceeds timeout_seconds={limits.timeout_seconds}") from None
    finally:
        if process.returncode is None:
            process.kill()
            await process.communicate()
    if process.returncode == -signal.SIGTERM:
        raise InterruptedError("extraction was terminated by a shutdown")
    if process.returncode != 0:
        last_error_line = error_output.decode(errors="replace").strip().rpartition("\n")[2]
        raise UnreadablePdfError(
            f"extraction exited with status {process.returncode}: {last_error_line}"
        )
    return AnnouncementContent.model_validate_json(output)
