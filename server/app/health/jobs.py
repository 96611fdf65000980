"""The job that mails the operator once when a component keeps failing, and once on recovery."""

from datetime import datetime, timedelta
from functools import partial

from sqlmodel import col, select, update

from app.clock import KST
from app.context import ServerContext
from app.database import try_advisory_lock
from app.devices.enums import GATEWAY_NAMES
from app.health.mail import send_operator_mail
from app.health.models import HealthRecord
from app.health.schemas import ComponentState
from app.scheduling import Job

JOB_NAME = "operator_mail"
POLL_INTERVAL_SECONDS = 60
MIN_FAILURE_DURATION = timedelta(minutes=15)


def create_health_jobs(context: ServerContext) -> list[Job]:
    if context.settings.smtp_host is None:
        return []
    return [Job(JOB_NAME, POLL_INTERVAL_SECONDS, partial(mail_health_changes, context))]


async def mail_health_changes(context: ServerContext) -> None:
    """A mail is recorded only after the SMTP server accepts it, so the next run retries it."""
    async with try_advisory_lock(context.engine, JOB_NAME) as is_acquired:
        if not is_acquired:
            return
        async with context.create_session() as session:
            records = list(await session.exec(select(HealthRecord)))
        for record in records:
            if record.failure_mailed_at is None:
                await mail_continued_failure(context, record)
            elif record.state is ComponentState.OK:
                await mail_recovery(context, record)


async def mail_continued_failure(context: ServerContext, record: HealthRecord) -> None:
    if record.failing_since is None or record.last_failure_at is None:
        return
    # Rejected pushes are not retried, so a platform can stay failing without a second failure.
    is_push_platform = record.name in GATEWAY_NAMES.values()
    failing_until = context.clock() if is_push_platform else record.last_failure_at
    if failing_until - record.failing_since < MIN_FAILURE_DURATION:
        return
    start_time = f"{record.failing_since.astimezone(KST):%Y-%m-%d %H:%M %Z}"
    body = f"Every run has failed since {start_time}.\n\nLast error: {record.last_error}"
    await send_operator_mail(context, f"{record.name} is failing", body)
    await set_failure_mail_time(context, record.name, context.clock())


async def mail_recovery(context: ServerContext, record: HealthRecord) -> None:
    await send_operator_mail(context, f"{record.name} has recovered", "The last run succeeded.")
    await set_failure_mail_time(context, record.name, None)


async def set_failure_mail_time(
    context: ServerContext, name: str, mail_time: datetime | None
) -> None:
    statement = update(HealthRecord).where(col(HealthRecord.name) == name)
    async with context.engine.begin() as connection:
        await connection.execute(statement.values(failure_mailed_at=mail_time))
