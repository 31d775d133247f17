import uuid
from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.models import User, UserSettings
from santaku.accounts.schemas import Settings, SettingsUpdate
from santaku.auth.addresses import normalize_email
from santaku.errors import NotFoundError, SignInRequiredError
from santaku.notifications.schedule import get_next_occurrence


async def find_or_create_user(
    connection: AsyncConnection, email: str | None, now: datetime
) -> uuid.UUID:
    """Return the account of the normalised `email`. None always creates an account."""
    result = await connection.execute(
        insert(User)
        .values(email=email, created_at=now)
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    user_id = result.scalar_one()
    await connection.execute(insert(UserSettings).values(user_id=user_id).on_conflict_do_nothing())
    return user_id


async def get_user_id(connection: AsyncConnection, email: str) -> uuid.UUID:
    user_id = await connection.scalar(select(User.id).where(User.email == normalize_email(email)))
    if user_id is None:
        raise NotFoundError(f"No account has the address {email}.")
    return user_id


async def lock_user(connection: AsyncConnection, user_id: uuid.UUID) -> None:
    """Serialise this transaction with the account's other writes and with its deletion."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await connection.scalar(statement) is None:
        raise SignInRequiredError


async def delete_user(connection: AsyncConnection, user_id: uuid.UUID) -> None:
    """Delete the account. Foreign keys cascade to everything that belongs to it."""
    await connection.execute(delete(User).where(User.id == user_id))


async def load_settings(connection: AsyncConnection, user_id: uuid.UUID) -> Settings:
    statement = select(UserSettings.__table__).where(UserSettings.user_id == user_id)
    row = (await connection.execute(statement)).first()
    if row is None:
        raise SignInRequiredError
    return Settings.model_validate(row._asdict() | {"notify_time": f"{row.notify_time:%H:%M}"})


def get_schedule(settings: Settings) -> tuple[time, ZoneInfo] | None:
    if not settings.notify_enabled:
        return None
    return time.fromisoformat(settings.notify_time), ZoneInfo(settings.timezone)


async def save_settings(
    connection: AsyncConnection, user_id: uuid.UUID, changes: SettingsUpdate, now: datetime
) -> Settings:
    await lock_user(connection, user_id)
    previous = await load_settings(connection, user_id)
    settings = previous.model_copy(update=changes.get_changed_fields())
    columns = settings.model_dump() | {"notify_time": time.fromisoformat(settings.notify_time)}
    # An unchanged schedule keeps a notification that is due or waiting for a retry.
    schedule = get_schedule(settings)
    if schedule != get_schedule(previous):
        columns["next_notify_at"] = get_next_occurrence(*schedule, now) if schedule else None
    await connection.execute(
        update(UserSettings).where(UserSettings.user_id == user_id).values(columns)
    )
    return settings
