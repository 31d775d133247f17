"""Stand-ins for the mail server, the identity providers and the push gateway."""

import re
import uuid
from dataclasses import dataclass, field

from santaku.auth.identity_tokens import InvalidIdentityTokenError, VerifiedIdentity
from santaku.auth.mail import MailMessage
from santaku.auth.schemas import Provider
from santaku.notifications.push import DeliveryFailure, PushMessage
from santaku.notifications.schemas import DevicePlatform
from santaku.schemas import ApiModel

NEW_LOGIN = "dev:new"
FREE_EMAIL = "free@example.com"
HISTORY_EMAIL = "history@example.com"
EMAILS_BY_LOGIN = {"dev:free": FREE_EMAIL, "dev:history": HISTORY_EMAIL}


@dataclass
class FakeMailSender:
    """Prints and records each message."""

    messages: list[MailMessage] = field(default_factory=list)

    async def send_message(self, message: MailMessage) -> None:
        self.messages.append(message)
        print(f"\nTo: {message.recipient}\nSubject: {message.subject}\n", flush=True)

    def find_code(self, email: str) -> str | None:
        """Return the latest code sent to the normalised address `email`."""
        for message in reversed(self.messages):
            if message.recipient == email and (match := re.search(r"\d{6}", message.body)):
                return match.group()
        return None


class FakeIdentityVerifier:
    """Accepts the test logins as identity tokens of either provider."""

    async def verify_token(
        self, provider: Provider, id_token: str, nonce: str | None
    ) -> VerifiedIdentity:
        if id_token == NEW_LOGIN:
            email = f"new-{uuid.uuid4().hex[:8]}@example.com"
        elif id_token in EMAILS_BY_LOGIN:
            email = EMAILS_BY_LOGIN[id_token]
        else:
            logins = ", ".join([NEW_LOGIN, *EMAILS_BY_LOGIN])
            raise InvalidIdentityTokenError(f"idToken: expected one of {logins}")
        return VerifiedIdentity(subject=email, email=email, is_email_trusted=True)


class RecordedPush(ApiModel):
    token: str
    platform: DevicePlatform
    title: str
    body: str
    question_id: str


@dataclass
class FakePushSender:
    """Records one message per token."""

    messages: list[RecordedPush] = field(default_factory=list)

    async def send_message(
        self, message: PushMessage, platform: DevicePlatform, tokens: list[str]
    ) -> dict[str, DeliveryFailure]:
        self.messages += [
            RecordedPush(token=token, platform=platform, **vars(message)) for token in tokens
        ]
        return {}
