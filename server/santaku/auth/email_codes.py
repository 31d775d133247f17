"""Single-use e-mail codes, for learners and editors.

Each function opens its own transaction, so that a counted failure is committed although the
request fails, and so that no connection is held while the mail server answers.
"""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal, Self

from fastapi import Request
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from santaku.auth.addresses import normalize_email, normalize_input
from santaku.auth.code_message import build_code_message
from santaku.auth.mail import MailUnavailableError
from santaku.auth.models import EmailCode
from santaku.auth.rate_limits import Counter, RateLimit
from santaku.context import AppContext
from santaku.errors import AppError
from santaku.schemas import Locale

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5

RESEND_LIMIT = RateLimit("resend", 1, timedelta(seconds=30))
EMAIL_REQUEST_LIMIT = RateLimit("hourly_requests_per_email", 10, timedelta(hours=1))
EMAIL_HOURLY_FAILURE_LIMIT = RateLimit("hourly_failures_per_email", 10, timedelta(hours=1))
EMAIL_DAILY_FAILURE_LIMIT = RateLimit("daily_failures_per_email", 20, timedelta(days=1))
# A whole school can sign in from one IP address during one lesson.
IP_REQUEST_LIMIT = RateLimit("hourly_requests_per_ip", 2000, timedelta(hours=1))
IP_FAILURE_LIMIT = RateLimit("hourly_failures_per_ip", 1000, timedelta(hours=1))

CodePurpose = Literal["learner", "editor"]


class InvalidCodeError(AppError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("The code is wrong, expired or already used.")


@dataclass(frozen=True)
class CodeTarget:
    """The normalised address and the purpose that a code is bound to, and who is asking."""

    email: str
    purpose: CodePurpose
    ip_address: str

    @classmethod
    def from_request(cls, request: Request, email: str, purpose: CodePurpose) -> Self:
        return cls(normalize_email(email), purpose, get_ip_address(request))


def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


def compute_hash(context: AppContext, *parts: str) -> bytes:
    """Return a keyed hash, because a code or an IP address is easy to find from a plain one."""
    key = context.config.secret_key.get_secret_value()
    return hmac.digest(key.encode(), repr(parts).encode(), "sha256")


def hash_target(context: AppContext, target: CodeTarget) -> bytes:
    return compute_hash(context, target.purpose, target.email)


def hash_code(context: AppContext, target: CodeTarget, code: str) -> bytes:
    return compute_hash(context, target.purpose, target.email, normalize_input(code))


def list_request_counters(context: AppContext, target: CodeTarget) -> list[Counter]:
    return [
        Counter(RESEND_LIMIT, hash_target(context, target)),
        Counter(EMAIL_REQUEST_LIMIT, hash_target(context, target)),
        Counter(IP_REQUEST_LIMIT, compute_hash(context, target.ip_address)),
    ]


def list_failure_counters(context: AppContext, target: CodeTarget) -> list[Counter]:
    return [
        Counter(EMAIL_DAILY_FAILURE_LIMIT, hash_target(context, target)),
        Counter(EMAIL_HOURLY_FAILURE_LIMIT, hash_target(context, target)),
        Counter(IP_FAILURE_LIMIT, compute_hash(context, target.ip_address)),
    ]


async def count_code_request(context: AppContext, target: CodeTarget) -> None:
    async with context.engine.begin() as connection:
        for counter in list_request_counters(context, target):
            await counter.increment(connection, context.integrations.clock())


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


async def send_code(context: AppContext, email: str, code: str, locale: Locale) -> None:
    await context.integrations.mail_sender.send_message(
        build_code_message(email, code, CODE_LIFETIME, locale)
    )


async def create_code(context: AppContext, target: CodeTarget) -> str:
    """Store and return a code that replaces the previous one, for the caller to send."""
    await count_code_request(context, target)
    code = generate_code()
    await store_code(context, target, code)
    return code


async def request_code(context: AppContext, target: CodeTarget, locale: Locale) -> None:
    """Send a code that replaces the previous one. A mail outage changes and counts nothing."""
    await count_code_request(context, target)
    code = generate_code()
    try:
        await send_code(context, target.email, code, locale)
    except MailUnavailableError:
        async with context.engine.begin() as connection:
            for counter in list_request_counters(context, target):
                await counter.decrement(connection)
        raise
    await store_code(context, target, code)


async def store_code(context: AppContext, target: CodeTarget, code: str) -> None:
    columns = {
        "code_hash": hash_code(context, target, code),
        "failure_count": 0,
        "expires_at": context.integrations.clock() + CODE_LIFETIME,
    }
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(EmailCode)
            .values(target_hash=hash_target(context, target), **columns)
            .on_conflict_do_update(index_elements=[EmailCode.target_hash], set_=columns)
        )


async def verify_code(context: AppContext, target: CodeTarget, code: str) -> None:
    """Consume `code`, or count a failure and raise InvalidCodeError."""
    now = context.integrations.clock()
    target_hash = hash_target(context, target)
    counters = list_failure_counters(context, target)
    async with context.engine.begin() as connection:
        # Counting first locks the address's counters, so parallel guesses cannot pass a limit.
        for counter in counters:
            await counter.increment(connection, now)
        deletion = await connection.execute(
            delete(EmailCode).where(
                EmailCode.target_hash == target_hash,
                EmailCode.code_hash == hash_code(context, target, code),
                EmailCode.expires_at > now,
                EmailCode.failure_count < MAX_FAILURES_PER_CODE,
            )
        )
        if deletion.rowcount:
            for counter in counters:
                await counter.decrement(connection)
            await Counter(RESEND_LIMIT, target_hash).reset(connection)
            return
        await connection.execute(
            update(EmailCode)
            .where(EmailCode.target_hash == target_hash)
            .values(failure_count=EmailCode.failure_count + 1)
        )
    raise InvalidCodeError
