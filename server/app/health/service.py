"""Records the outcome of each run of a source or a push platform."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from app.collector.http_client import UpstreamError
from app.context import ServerContext
from app.health.models import HealthRecord
from app.health.schemas import ComponentState
from app.text import clean_text

MAX_ERROR_LENGTH = 1000

logger = logging.getLogger(__name__)


@asynccontextmanager
async def track_source(context: ServerContext, name: str) -> AsyncIterator[None]:
    """Record a success, or record, log and suppress the exception that the body raises.

    If the database is unavailable, the error of the recording itself propagates.
    """
    try:
        yield
    except Exception as error:
        message = f"{type(error).__name__}: {error}"
        # An upstream fault is described by its message; only other errors need a traceback.
        logger.warning(
            "Source %s failed: %s", name, message, exc_info=not isinstance(error, UpstreamError)
        )
        await record_failure(context, name, message)
    else:
        await record_success(context, name)


async def record_success(context: ServerContext, name: str) -> None:
    await upsert_record(context, name, ComponentState.OK)


async def record_failure(context: ServerContext, name: str, message: str) -> None:
    """`message` is mailed to the operator, so it must hold no key or token."""
    last_error = clean_text(message[:MAX_ERROR_LENGTH])
    await upsert_record(context, name, ComponentState.FAILING, last_error)


async def record_not_configured(context: ServerContext, name: str) -> None:
    await upsert_record(context, name, ComponentState.NOT_CONFIGURED)


async def upsert_record(
    context: ServerContext, name: str, state: ComponentState, last_error: str | None = None
) -> None:
    now = context.clock()
    success_time = now if state is ComponentState.OK else None
    failure_time = now if state is ComponentState.FAILING else None
    outcome = {"state": state, "last_failure_at": failure_time, "last_error": last_error}
    history = {
        "last_success_at": success_time or HealthRecord.last_success_at,
        "failing_since": failure_time and func.coalesce(HealthRecord.failing_since, failure_time),
    }
    statement = (
        insert(HealthRecord)
        .values(name=name, last_success_at=success_time, failing_since=failure_time, **outcome)
        .on_conflict_do_update(index_elements=["name"], set_=outcome | history)
    )
    async with context.engine.begin() as connection:
        await connection.execute(statement)
