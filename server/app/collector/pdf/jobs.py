"""The job that downloads announcement PDFs and extracts their content."""

import logging
from functools import partial

import httpx

from app.collector.http_client import RobotsDisallowedError, UpstreamClient, UpstreamError
from app.collector.pdf.child_process import extract_in_child_process
from app.collector.pdf.limits import MAX_PDF_BYTES, ProcessLimits, UnreadablePdfError
from app.collector.pdf.queue import PendingPdf, find_next_pdf, record_attempt, store_content
from app.context import ServerContext
from app.database import try_advisory_lock
from app.scheduling import Job

JOB_NAME = "pdf_extraction"
POLL_INTERVAL_SECONDS = 3

logger = logging.getLogger(__name__)


def create_pdf_jobs(context: ServerContext, client: UpstreamClient) -> list[Job]:
    run = partial(process_pending_pdfs, context, client, ProcessLimits())
    return [Job(JOB_NAME, POLL_INTERVAL_SECONDS, run)]


async def process_pending_pdfs(
    context: ServerContext, client: UpstreamClient, limits: ProcessLimits
) -> None:
    """Select one file at a time, so that a new post is read before the rest of a backlog."""
    async with try_advisory_lock(context.engine, JOB_NAME) as is_acquired:
        while is_acquired and (pdf := await find_next_pdf(context)):
            await process_pdf(context, client, limits, pdf)


async def process_pdf(
    context: ServerContext, client: UpstreamClient, limits: ProcessLimits, pdf: PendingPdf
) -> None:
    try:
        content = await extract_in_child_process(await download_pdf(client, pdf.url), limits)
    except RobotsDisallowedError as error:
        await record_attempt(context, pdf, error)
    except (UpstreamError, httpx.InvalidURL, UnreadablePdfError, OSError) as error:
        logger.warning("PDF of announcement_id=%s was not read: %s", pdf.announcement_id, error)
        await record_attempt(context, pdf, error)
    else:
        await store_content(context, pdf, content)


async def download_pdf(client: UpstreamClient, url: str) -> bytes:
    """Raise `UpstreamError` for an error page or a truncated file that came with status 200."""
    body = await client.fetch_page(url, max_bytes=MAX_PDF_BYTES)
    if not body.startswith(b"%PDF-") or b"%%EOF" not in body:
        raise UpstreamError(f"the response of {len(body)} bytes is not a complete PDF")
    return body
