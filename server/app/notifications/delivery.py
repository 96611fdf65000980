"""Delivers one batch: claim, recheck, send and record, in one transaction."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime

from app.context import ServerContext
from app.devices.enums import Platform
from app.devices.service import delete_unregistered_devices
from app.notifications.claiming import ClaimedPush, claim_due_pushes, save_claimed_pushes
from app.notifications.message import compose_message
from app.notifications.models import PushState
from app.notifications.outbox import is_push_expired
from app.notifications.senders.interface import GatewayError, PushSender, SendOutcome, SendResult
from app.notifications.timing import calculate_retry_delay, get_quiet_hours_end

BATCH_SIZE = 100

STATE_BY_OUTCOME = {
    SendOutcome.SENT: PushState.SENT,
    SendOutcome.RETRY: PushState.PENDING,
    SendOutcome.REJECTED: PushState.REJECTED,
    # Not discarded: if the token rotated during the send, the registration requeues the entry.
    SendOutcome.UNREGISTERED: PushState.REJECTED,
}


@dataclass(frozen=True)
class SendAttempt:
    token: str = field(repr=False)
    started_at: datetime
    is_first: bool
    result: SendResult


@dataclass(frozen=True)
class BatchReport:
    is_full: bool
    attempts: list[SendAttempt]
    """Held, expired and discarded pushes have no attempt."""


async def deliver_batch(
    context: ServerContext, platform: Platform, sender: PushSender
) -> BatchReport:
    async with context.create_session() as session:
        pushes = await claim_due_pushes(session, platform, context.clock(), BATCH_SIZE)
        if not pushes:
            return BatchReport(is_full=False, attempts=[])
        results = await asyncio.gather(*(deliver_push(context, sender, push) for push in pushes))
        await save_claimed_pushes(session, pushes)
        await session.commit()

        # A registration locks its device before its entries. Deleting devices in a second
        # transaction avoids the opposite order, which would deadlock.
        attempts = [attempt for attempt in results if attempt is not None]
        await delete_unregistered_devices(session, find_unregistered_tokens(attempts))
        await session.commit()
    return BatchReport(is_full=len(pushes) == BATCH_SIZE, attempts=attempts)


async def deliver_push(
    context: ServerContext, sender: PushSender, push: ClaimedPush
) -> SendAttempt | None:
    """Discard, expire, hold or send `push`, and update its state."""
    announcement, recipient = push.announcement, push.recipient
    now = context.clock()
    if recipient is None or announcement is None:
        push.state, push.due_at = PushState.DISCARDED, now
        return None
    if is_push_expired(announcement, now):
        push.state, push.due_at = PushState.EXPIRED, now
        return None
    if recipient.quiet_hours and (quiet_hours_end := get_quiet_hours_end(now)):
        push.due_at = quiet_hours_end
        return None

    try:
        message = compose_message(announcement, recipient)
        result = await sender.send_push(recipient.push_token, message)
    except Exception as error:
        # Any exception would roll the batch back, and its other pushes would be sent again.
        result = SendResult(SendOutcome.RETRY, describe_error(error))
    attempt = SendAttempt(recipient.push_token, now, push.failure_count == 0, result)
    apply_result(push, result, context.clock())
    return attempt


def describe_error(error: Exception) -> str:
    # Only the message of a `GatewayError` is known to include no token.
    return str(error) if isinstance(error, GatewayError) else f"Unexpected {type(error).__name__}"


def apply_result(push: ClaimedPush, result: SendResult, now: datetime) -> None:
    push.state, push.due_at = STATE_BY_OUTCOME[result.outcome], now
    if result.outcome is not SendOutcome.SENT:
        push.failure_count += 1
    if result.outcome is SendOutcome.RETRY:
        push.due_at += calculate_retry_delay(push.failure_count, result.retry_after)


def find_unregistered_tokens(attempts: list[SendAttempt]) -> dict[str, datetime]:
    return {
        attempt.token: attempt.result.unregistered_at or attempt.started_at
        for attempt in attempts
        if attempt.result.outcome is SendOutcome.UNREGISTERED
    }
