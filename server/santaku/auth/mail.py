"""The boundary with the mail server."""

import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import structlog

from santaku.auth.addresses import InvalidEmailError
from santaku.config import SmtpConfig
from santaku.errors import ServiceUnavailableError

# Shorter than the app's request timeout of 15 seconds.
SEND_TIMEOUT_SECONDS = 10
UNKNOWN_MAILBOX_REPLY = "5.1."

logger = structlog.get_logger()


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"

    def __init__(self) -> None:
        super().__init__("The mail server did not accept the message. Retry later.")


class MailSender(Protocol):
    async def send_message(self, message: MailMessage) -> None:
        """Raise MailUnavailableError, or InvalidEmailError if the mailbox does not exist."""


@dataclass(frozen=True)
class SmtpMailSender:
    config: SmtpConfig
    timeout_seconds: float = SEND_TIMEOUT_SECONDS

    async def send_message(self, message: MailMessage) -> None:
        password = self.config.smtp_password
        try:
            # aiosmtplib's own timeout applies to each socket operation, not to the whole exchange.
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    self.build_email(message),
                    hostname=self.config.smtp_host,
                    port=self.config.smtp_port,
                    username=self.config.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=self.config.smtp_security == "tls",
                    start_tls=self.config.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            if is_mailbox_unknown(error):
                raise InvalidEmailError from error
            logger.error("mail_unavailable", error_type=type(error).__name__)
            raise MailUnavailableError from error

    def build_email(self, message: MailMessage) -> EmailMessage:
        sender = self.config.mail_from
        email = EmailMessage()
        email["From"] = f"Santaku <{sender}>"
        email["To"] = message.recipient
        email["Subject"] = message.subject
        email["Date"] = formatdate(usegmt=True)
        email["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        email.set_content(message.body, cte="base64")
        return email


def is_mailbox_unknown(error: Exception) -> bool:
    """Tell a bad address (RFC 3463 status 5.1.x) from a refusal that is the operator's to fix."""
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.message.startswith(UNKNOWN_MAILBOX_REPLY) for refusal in error.recipients
    )
