"""Session tokens: JWTs that carry the id of a revocable session row."""

import uuid
from datetime import datetime, timedelta
from functools import cache, lru_cache

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.auth.models import AuthSession
from santaku.errors import SignInRequiredError

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "learner"


async def create_session(
    connection: AsyncConnection, user_id: uuid.UUID, now: datetime, secret_key: SecretStr
) -> str:
    """Store a session for `user_id` and return its bearer token."""
    session_id = uuid.uuid4()
    await connection.execute(
        insert(AuthSession).values(
            id=session_id, user_id=user_id, expires_at=now + SESSION_LIFETIME
        )
    )
    return encode_session_token(session_id, secret_key)


async def revoke_session(connection: AsyncConnection, session_id: uuid.UUID) -> None:
    await connection.execute(delete(AuthSession).where(AuthSession.id == session_id))


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_session_token(session_id: uuid.UUID, secret_key: SecretStr) -> str:
    # The expiry is in the session row, where it is compared with the injected clock.
    claims = {"sid": str(session_id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, load_signing_key(secret_key), TOKEN_ALGORITHM)


# The signature check is a large part of a request. Revocation and expiry are not cached:
# they are read from the session row.
@lru_cache(maxsize=20_000)
def decode_session_token(token: str, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise SignInRequiredError from error
    return uuid.UUID(claims["sid"])
