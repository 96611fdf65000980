"""Reports the state of a push platform to the log and the health records."""

import logging
from collections import Counter
from dataclasses import dataclass, field

from app.context import ServerContext
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.devices.enums import GATEWAY_NAMES, Platform
from app.health.models import HealthRecord
from app.health.schemas import ComponentState
from app.health.service import record_failure, record_not_configured, record_success
from app.notifications.delivery import SendAttempt, describe_error
from app.notifications.senders.interface import SendOutcome

CREDENTIAL_VARIABLES = {Platform.ANDROID: "FCM_SERVICE_ACCOUNT_FILE", Platform.IOS: "APNS_KEY_FILE"}

logger = logging.getLogger(__name__)


@dataclass
class RunSummary:
    """The totals of one dispatcher run."""

    sent_count: int = 0
    failure_reasons: Counter[str] = field(default_factory=Counter)

    def add_attempts(self, attempts: list[SendAttempt]) -> None:
        for attempt in attempts:
            if attempt.result.outcome is SendOutcome.SENT:
                self.sent_count += 1
            elif is_reportable_failure(attempt):
                self.failure_reasons[attempt.result.reason] += 1

    def add_error(self, error: Exception) -> None:
        # A database outage would mark an idle platform as failing until its next push.
        if not isinstance(error, DATABASE_UNAVAILABLE_ERRORS):
            self.failure_reasons[describe_error(error)] += 1


def is_reportable_failure(attempt: SendAttempt) -> bool:
    # Each start-up requeues the pushes of bad tokens; their repeated rejection is no new fault.
    outcome = attempt.result.outcome
    return outcome is SendOutcome.RETRY or (outcome is SendOutcome.REJECTED and attempt.is_first)


async def report_run(context: ServerContext, platform: Platform, summary: RunSummary) -> None:
    name = GATEWAY_NAMES[platform]
    failures = "; ".join(
        f"{reason} (count: {count})" for reason, count in summary.failure_reasons.most_common()
    )
    if failures:
        logger.warning("Pushes through %s failed: %s", name, failures)
    if summary.sent_count:
        logger.info("Sent %d pushes through %s", summary.sent_count, name)
        await record_success(context, name)
    elif failures:
        await record_failure(context, name, failures)


async def report_configured(context: ServerContext, platform: Platform) -> None:
    """Replace a missing or `not_configured` record. Only a sent push clears a failure."""
    name = GATEWAY_NAMES[platform]
    async with context.create_session() as session:
        record = await session.get(HealthRecord, name)
    if record is None or record.state is ComponentState.NOT_CONFIGURED:
        await record_success(context, name)


async def report_not_configured(context: ServerContext, platform: Platform) -> None:
    logger.info(
        "%s is not set, so pushes to %s devices stay pending",
        CREDENTIAL_VARIABLES[platform],
        platform,
    )
    await record_not_configured(context, GATEWAY_NAMES[platform])
