"""The limits of PDF extraction, and the error for a file that cannot be read within them."""

from dataclasses import dataclass

MAX_PDF_BYTES = 30 * 1024 * 1024
MAX_PAGE_COUNT = 200


class UnreadablePdfError(ValueError):
    """The file is corrupt, encrypted or over a limit. Reading it again gives the same result."""


@dataclass(frozen=True)
class ProcessLimits:
    cpu_seconds: int = 90
    # Longer than cpu_seconds, because a busy machine gives the process only part of a core.
    timeout_seconds: float = 300
    memory_bytes: int = 1536 * 1024 * 1024
