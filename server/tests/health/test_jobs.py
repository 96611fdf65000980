import asyncio
from email import message_from_bytes, policy

import aiosmtplib
import pytest
from aiosmtpd.smtp import SMTP
from pydantic import SecretStr

from app.health.jobs import create_health_jobs, mail_health_changes
from app.health.service import record_failure, record_success
from dev.loopback import LOOPBACK_HOST

FAILURE_SUBJECT = "[Jipkkachi] lh is failing"
RECOVERY_SUBJECT = "[Jipkkachi] lh has recovered"


class Mailbox:
    def __init__(self):
        self.messages = []
        self.is_accepting = True

    @property
    def subjects(self):
        return [message["Subject"] for message in self.messages]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if not self.is_accepting:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def mailbox(settings):
    """Starts an SMTP server and points `settings` at it."""
    handler = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="smtp.test"), LOOPBACK_HOST
    )
    settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
    settings.smtp_sender = "server@example.com"
    settings.operator_email = "operator@example.com"
    async with server:
        yield handler


async def record_continued_failure(context, minutes=15):
    await record_failure(context, "lh", "HTTP 500")
    context.clock.advance_time(minutes=minutes)
    await record_failure(context, "lh", "서비스 접근거부")


async def test_mails_the_operator_the_last_error(context, mailbox):
    await record_continued_failure(context)
    [job] = create_health_jobs(context)

    await job.run()

    [message] = mailbox.messages
    assert message["To"] == "operator@example.com"
    assert "서비스 접근거부" in message.get_content()


async def test_mails_once_while_the_failure_continues(context, mailbox):
    for _ in range(3):
        await record_continued_failure(context)
        await mail_health_changes(context)

    assert mailbox.subjects == [FAILURE_SUBJECT]


async def test_mails_once_with_concurrent_replicas(context, mailbox):
    await record_continued_failure(context)

    await asyncio.gather(*(mail_health_changes(context) for _ in range(4)))

    assert mailbox.subjects == [FAILURE_SUBJECT]


async def test_mails_once_on_each_recovery(context, mailbox):
    for _ in range(2):
        await record_continued_failure(context)
        await mail_health_changes(context)
        await record_success(context, "lh")
        await mail_health_changes(context)
        await mail_health_changes(context)

    assert mailbox.subjects == [FAILURE_SUBJECT, RECOVERY_SUBJECT] * 2


async def test_sends_no_mail_for_a_short_failure(context, mailbox):
    await record_continued_failure(context, minutes=14)
    await mail_health_changes(context)
    await record_success(context, "lh")

    await mail_health_changes(context)

    assert mailbox.subjects == []


@pytest.mark.parametrize(
    ("name", "elapsed_minutes", "expected_subjects"),
    [("apns", 15, ["[Jipkkachi] apns is failing"]), ("apns", 14, []), ("lh", 15, [])],
)
async def test_mails_a_single_unresolved_failure_only_for_a_push_platform(
    context, clock, mailbox, name, elapsed_minutes, expected_subjects
):
    await record_failure(context, name, "HTTP 400")
    clock.advance_time(minutes=elapsed_minutes)

    await mail_health_changes(context)

    assert mailbox.subjects == expected_subjects


async def test_retries_a_mail_that_the_server_refused(context, mailbox):
    await record_continued_failure(context)
    mailbox.is_accepting = False
    with pytest.raises(aiosmtplib.SMTPDataError):
        await mail_health_changes(context)
    mailbox.is_accepting = True

    await mail_health_changes(context)

    assert mailbox.subjects == [FAILURE_SUBJECT]


async def test_never_sends_the_password_without_tls(context, settings, mailbox):
    settings.smtp_username, settings.smtp_password = "server", SecretStr("test-password")
    await record_continued_failure(context)

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        await mail_health_changes(context)


async def test_has_no_job_without_smtp_settings(context):
    assert create_health_jobs(context) == []
