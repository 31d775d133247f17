"""The dependency of every route that needs a signed-in learner."""

import uuid
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.models import User, UserSettings
from santaku.auth.models import AuthSession
from santaku.auth.sessions import decode_session_token
from santaku.billing.models import UserEntitlement
from santaku.clock import get_jst_date
from santaku.content.catalog import Catalog
from santaku.content.models import ContentRevision
from santaku.context import AppContext, get_context
from santaku.errors import SignInRequiredError

SELECT_LEARNER = (
    select(
        User.id,
        User.created_at,
        UserSettings.timezone,
        func.greatest(UserEntitlement.expires_at, UserEntitlement.granted_until),
        select(ContentRevision.revision).scalar_subquery(),
    )
    .join_from(AuthSession, User)
    .join(UserSettings)
    .outerjoin(UserEntitlement)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True, slots=True)
class Learner:
    """A signed-in learner, with the connection, time and content of the current request."""

    id: uuid.UUID
    session_id: uuid.UUID
    created_at: datetime
    timezone: ZoneInfo
    is_entitled: bool
    now: datetime
    connection: AsyncConnection
    catalog: Catalog

    @property
    def jst_date(self) -> date:
        return get_jst_date(self.now)

    def get_local_date(self, moment: datetime) -> date:
        return moment.astimezone(self.timezone).date()


Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class LearnerAuthenticator:
    autocommit: bool

    async def __call__(self, request: Request, credentials: Credentials) -> AsyncIterator[Learner]:
        if credentials is None:
            raise SignInRequiredError
        context = await get_context(request)
        session_id = decode_session_token(credentials.credentials, context.config.secret_key)
        connect = context.autocommit_engine.connect if self.autocommit else context.engine.begin
        async with context.admission_queue.acquire_slot(), connect() as connection:
            yield await load_learner(context, connection, session_id)


async def load_learner(
    context: AppContext, connection: AsyncConnection, session_id: uuid.UUID
) -> Learner:
    now = context.integrations.clock()
    row = (await connection.execute(SELECT_LEARNER, {"session_id": session_id, "now": now})).first()
    if row is None:
        raise SignInRequiredError
    user_id, created_at, timezone, access_expires_at, content_revision = row
    return Learner(
        id=user_id,
        session_id=session_id,
        created_at=created_at,
        timezone=ZoneInfo(timezone),
        is_entitled=access_expires_at is not None and access_expires_at > now,
        now=now,
        connection=connection,
        catalog=await context.catalog_cache.get_catalog(connection, content_revision),
    )


# The function scope commits before the response is sent, so a success means "stored".
CurrentLearner = Annotated[
    Learner, Depends(LearnerAuthenticator(autocommit=False), scope="function")
]

# For a busy route with at most one write statement: it saves the BEGIN and COMMIT round trips.
AutocommitLearner = Annotated[
    Learner, Depends(LearnerAuthenticator(autocommit=True), scope="function")
]
