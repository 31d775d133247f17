"""Editors and their sessions. Every `email` parameter is a normalized address."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.models import EditorRecord, EditorSession

SESSION_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class Editor:
    id: int
    email: str


async def add_editor(connection: AsyncConnection, email: str) -> bool:
    """Return False if `email` is already an editor."""
    statement = insert(EditorRecord).values(email=email).on_conflict_do_nothing()
    return await connection.scalar(statement.returning(EditorRecord.id)) is not None


async def remove_editor(connection: AsyncConnection, email: str) -> bool:
    """Delete the editor and their sessions. Return False if `email` is not an editor."""
    statement = delete(EditorRecord).where(EditorRecord.email == email)
    return await connection.scalar(statement.returning(EditorRecord.id)) is not None


async def find_editor_id(connection: AsyncConnection, email: str) -> int | None:
    return await connection.scalar(select(EditorRecord.id).where(EditorRecord.email == email))


def generate_token() -> str:
    return secrets.token_urlsafe()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


async def create_editor_session(connection: AsyncConnection, editor_id: int, now: datetime) -> str:
    """Store a session for `editor_id` and return the token for its cookie."""
    token = generate_token()
    await connection.execute(
        insert(EditorSession).values(
            token_hash=hash_token(token), editor_id=editor_id, expires_at=now + SESSION_LIFETIME
        )
    )
    return token


async def delete_editor_session(connection: AsyncConnection, token: str) -> None:
    await connection.execute(
        delete(EditorSession).where(EditorSession.token_hash == hash_token(token))
    )


async def find_session_editor(
    connection: AsyncConnection, token: str, now: datetime
) -> Editor | None:
    result = await connection.execute(
        select(EditorRecord.id, EditorRecord.email)
        .join(EditorSession)
        .where(EditorSession.token_hash == hash_token(token), EditorSession.expires_at > now)
    )
    row = result.first()
    return Editor(*row) if row else None
