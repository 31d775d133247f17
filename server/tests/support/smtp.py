import asyncio
import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.local_server import find_free_port


class SmtpServer:
    """An SMTP server on loopback that can be stopped and started on the same port."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.logins = []
        self.recipient_refusal = None
        self.delay_seconds = 0

    def start(self, **options):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **options)
        self.controller.start()

    def stop(self):
        self.controller.stop(no_assert=True)

    def enable_encryption(self, security, tls_context):
        def authenticate(server, session, envelope, mechanism, data):
            self.logins.append((data.login.decode(), data.password.decode()))
            return AuthResult(success=True)

        # aiosmtpd recognises only STARTTLS as encryption.
        implicit_tls = {"ssl_context": tls_context, "auth_require_tls": False}
        self.stop()
        self.start(
            authenticator=authenticate,
            **(implicit_tls if security == "tls" else {"tls_context": tls_context}),
        )

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_refusal or "250 OK"

    async def handle_DATA(self, server, session, envelope):
        await asyncio.sleep(self.delay_seconds)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
