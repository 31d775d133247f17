"""Deletes rows that no rule needs any more."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Delete, delete, select, tuple_

from santaku.admin.models import EditorSession, PendingImport
from santaku.auth.models import AuthSession, EmailCode, RateCounter
from santaku.clock import get_jst_date
from santaku.context import AppContext
from santaku.database import Base
from santaku.notifications.models import NotificationRecord

EXPIRING_MODELS = (AuthSession, EmailCode, RateCounter, EditorSession, PendingImport)
# Longer than any date stays current in some time zone.
NOTIFICATION_RECORD_RETENTION = timedelta(days=3)


def build_deletion(model: type[Base], condition: ColumnElement[bool]) -> Delete:
    """Skip locked rows: a sign-in locks its counters in another order, which could deadlock."""
    key_columns = model.__table__.primary_key
    unlocked_keys = select(*key_columns).where(condition).with_for_update(skip_locked=True)
    return delete(model).where(tuple_(*key_columns).in_(unlocked_keys))


async def purge_expired_rows(context: AppContext) -> None:
    now = context.integrations.clock()
    oldest_date = get_jst_date(now - NOTIFICATION_RECORD_RETENTION)
    statements = [
        *(build_deletion(model, model.expires_at <= now) for model in EXPIRING_MODELS),
        build_deletion(NotificationRecord, NotificationRecord.local_date < oldest_date),
    ]
    for statement in statements:
        async with context.engine.begin() as connection:
            await connection.execute(statement)
