import pytest

from app.collector.pdf.child_process import extract_in_child_process
from app.collector.pdf.limits import ProcessLimits, UnreadablePdfError
from tests.collector.pdf.builder import start_pdf


@pytest.fixture(scope="module")
def expensive_pdf():
    """Its dense grids take minutes to resolve."""
    pdf = start_pdf()
    for _ in range(20):
        for offset in range(10, 200, 2):
            pdf.line(10, offset, 198, offset)
            pdf.line(offset, 10, offset, 198)
        pdf.add_page()
    return bytes(pdf.output())


async def test_kills_the_child_after_the_timeout(expensive_pdf):
    with pytest.raises(TimeoutError, match=r"timeout_seconds=0\.2"):
        await extract_in_child_process(expensive_pdf, ProcessLimits(timeout_seconds=0.2))


@pytest.mark.parametrize(
    "limits",
    [ProcessLimits(cpu_seconds=1), ProcessLimits(memory_bytes=1024 * 1024)],
    ids=["cpu", "memory"],
)
async def test_rejects_a_file_that_exceeds_a_resource_limit(expensive_pdf, limits):
    with pytest.raises(UnreadablePdfError, match="exited with status"):
        await extract_in_child_process(expensive_pdf, limits)


async def test_reports_why_the_child_rejected_a_file():
    with pytest.raises(UnreadablePdfError, match="corrupt"):
        await extract_in_child_process(b"%PDF-1.7\n%%EOF", ProcessLimits())
