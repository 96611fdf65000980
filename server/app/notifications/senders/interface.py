"""The interface between the dispatcher and a platform's sender."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol

from app.notifications.message import PushMessage


class SendOutcome(Enum):
    SENT = auto()
    # The same request can succeed later: an outage, a quota, or credentials that need repair.
    RETRY = auto()
    # The request or the token was refused. The server's configuration can be the cause, so the
    # device is kept.
    REJECTED = auto()
    # The app was uninstalled or its token expired.
    UNREGISTERED = auto()


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    reason: str = ""
    """Logged and mailed to the operator, so it never includes a token."""
    retry_after: timedelta = timedelta(0)
    unregistered_at: datetime | None = None


class GatewayError(Exception):
    """A request got no response, or could not be authorized. The message includes no token."""


class PushSender(Protocol):
    async def send_push(self, token: str, message: PushMessage) -> SendResult:
        """Return the classified response, or raise `GatewayError`."""
