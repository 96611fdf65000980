"""Sends mail to the operator by SMTP."""

from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib

from app.context import ServerContext
from app.text import clean_text

IMPLICIT_TLS_PORT = 465


async def send_operator_mail(context: ServerContext, subject: str, body: str) -> None:
    settings = context.settings
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = settings.operator_email
    message["Subject"] = clean_text(f"[Jipkkachi] {subject}")
    message["Date"] = context.clock()
    message["Message-ID"] = make_msgid(domain=settings.smtp_host)
    message.set_content(body)

    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password,
        use_tls=uses_implicit_tls,
        # None upgrades only if the server offers STARTTLS, which could expose a password.
        start_tls=True if password and not uses_implicit_tls else None,
    )
