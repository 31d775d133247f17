"""Sign-in by e-mail or through a provider. The first sign-in creates the account."""

import uuid
from http import HTTPStatus
from typing import NoReturn

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.models import User
from santaku.accounts.schemas import SettingsUpdate
from santaku.accounts.service import find_or_create_user, save_settings
from santaku.auth.addresses import normalize_email
from santaku.auth.email_codes import RESEND_LIMIT, CodeTarget, request_code, verify_code
from santaku.auth.models import Identity
from santaku.auth.rate_limits import RateLimitExceededError
from santaku.auth.schemas import (
    Account,
    EmailSignInRequest,
    Provider,
    ProviderSignInRequest,
    Session,
    SignInRequest,
)
from santaku.auth.sessions import create_session
from santaku.context import AppContext
from santaku.errors import AppError
from santaku.schemas import Locale


class EmailCodeRequiredError(AppError):
    status = HTTPStatus.CONFLICT
    code = "email_code_required"

    def __init__(self) -> None:
        super().__init__("A code was sent to the token's address. Repeat with emailCode.")


async def sign_in_by_email(
    context: AppContext, target: CodeTarget, request: EmailSignInRequest
) -> Session:
    await verify_code(context, target, request.code)
    async with context.engine.begin() as connection:
        user_id = await find_or_create_user(connection, target.email, context.integrations.clock())
        return await start_session(context, connection, user_id, request)


async def sign_in_by_provider(
    context: AppContext, request: ProviderSignInRequest, ip_address: str
) -> Session:
    """Sign in. A new identity joins the account with its address once the address is proven."""
    identity = await context.integrations.identity_verifier.verify_token(
        request.provider, request.id_token, request.nonce
    )
    async with context.engine.begin() as connection:
        if user_id := await find_linked_user(connection, request.provider, identity.subject):
            return await start_session(context, connection, user_id, request)

    email = normalize_email(identity.email) if identity.email else None
    if email and not identity.is_email_trusted:
        target = CodeTarget(email, "learner", ip_address)
        if request.email_code is None:
            await require_email_code(context, target, request.locale or "ja")
        await verify_code(context, target, request.email_code)

    async with context.engine.begin() as connection:
        user_id = await link_identity(
            context, connection, request.provider, identity.subject, email
        )
        return await start_session(context, connection, user_id, request)


async def require_email_code(context: AppContext, target: CodeTarget, locale: Locale) -> NoReturn:
    try:
        await request_code(context, target, locale)
    except RateLimitExceededError as error:
        # Within the resend window, the code that was just sent is still the one to enter.
        if error.limit is not RESEND_LIMIT:
            raise
    raise EmailCodeRequiredError


async def find_linked_user(
    connection: AsyncConnection, provider: Provider, subject: str
) -> uuid.UUID | None:
    return await connection.scalar(
        select(Identity.user_id).where(Identity.provider == provider, Identity.subject == subject)
    )


async def link_identity(
    context: AppContext,
    connection: AsyncConnection,
    provider: Provider,
    subject: str,
    email: str | None,
) -> uuid.UUID:
    # Two first sign-ins of one identity have no row to lock yet.
    await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(subject))))
    if user_id := await find_linked_user(connection, provider, subject):
        return user_id
    user_id = await find_or_create_user(connection, email, context.integrations.clock())
    await connection.execute(
        insert(Identity).values(provider=provider, subject=subject, user_id=user_id)
    )
    return user_id


async def start_session(
    context: AppContext, connection: AsyncConnection, user_id: uuid.UUID, request: SignInRequest
) -> Session:
    now = context.integrations.clock()
    device_settings = SettingsUpdate(timezone=request.timezone, locale=request.locale)
    await save_settings(connection, user_id, device_settings, now)
    user = (await connection.execute(select(User.__table__).where(User.id == user_id))).one()
    return Session(
        token=await create_session(connection, user_id, now, context.config.secret_key),
        user=Account.model_validate(user),
    )
