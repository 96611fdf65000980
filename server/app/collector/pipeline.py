"""One collection run of one source."""

import logging
from datetime import timedelta

from app.collector.http_client import UpstreamError
from app.collector.models import SourcePost
from app.collector.refreshing import find_due_posts, find_unresolved_errors, store_refresh
from app.collector.scanning import scan_source
from app.collector.sources.base import Source
from app.context import ServerContext
from app.database import try_advisory_lock
from app.health.service import track_source

# Posts that remain after this long stay due, so that a backlog does not delay the next list scan.
MAX_REFRESH_DURATION = timedelta(seconds=100)

logger = logging.getLogger(__name__)


async def collect_source(context: ServerContext, source: Source) -> None:
    """Do nothing while another replica collects `source`."""
    async with try_advisory_lock(context.engine, f"collector:{source.name}") as is_acquired:
        if not is_acquired:
            return
        async with track_source(context, source.name):
            errors = await scan_source(context, source)
            errors += await refresh_due_posts(context, source)
            errors += await find_unresolved_errors(context, source.name)
            if errors:
                raise UpstreamError("; ".join(dict.fromkeys(errors)))


async def refresh_due_posts(context: ServerContext, source: Source) -> list[str]:
    deadline = context.clock() + MAX_REFRESH_DURATION
    errors = []
    for post in await find_due_posts(context, source.name):
        if context.clock() >= deadline:
            break
        if error := await refresh_post(context, source, post):
            errors.append(error)
    return errors


async def refresh_post(context: ServerContext, source: Source, post: SourcePost) -> str | None:
    """Return the error instead of raising it, so that one bad post does not stop the others."""
    try:
        detail = await source.fetch_detail(post.list_row) if post.is_listed else None
        await store_refresh(context, post, detail, error=None)
    except Exception as error:
        return await store_failure(context, post, report_error(post, error))
    return None


async def store_failure(context: ServerContext, post: SourcePost, message: str) -> str:
    """Publish the list row without a detail. Return `message`, or the error of this attempt."""
    try:
        await store_refresh(context, post, detail=None, error=message)
    except Exception as error:
        return report_error(post, error)
    return message


def report_error(post: SourcePost, error: Exception) -> str:
    """Return the message for the health record, and log the traceback of an unexpected error."""
    if isinstance(error, UpstreamError):
        return f"post {post.source_id}: {error}"
    logger.error(
        "Refresh failed: source=%s source_id=%s", post.source_name, post.source_id, exc_info=error
    )
    return f"post {post.source_id}: {type(error).__name__}"
