"""Deletes rows that no rule needs any more."""

from datetime import timedelta

from sqlalchemy import delete

from santaku.admin.models import EditorSession, PendingImport
from santaku.auth.models import AuthSession, EmailCode, RateCounter
from santaku.clock import get_jst_date
from santaku.context import AppContext
from santaku.notifications.models import NotificationRecord

EXPIRING_COLUMNS = (
    AuthSession.expires_at,
    EmailCode.expires_at,
    RateCounter.expires_at,
    EditorSession.expires_at,
    PendingImport.expires_at,
)
# Longer than any date stays current in some time zone.
NOTIFICATION_RECORD_RETENTION = timedelta(days=3)


async def purge_expired_rows(context: AppContext) -> None:
    now = context.integrations.clock()
    oldest_date = get_jst_date(now - NOTIFICATION_RECORD_RETENTION)
    statements = [
        *(delete(column.class_).where(column <= now) for column in EXPIRING_COLUMNS),
        delete(NotificationRecord).where(NotificationRecord.local_date < oldest_date),
    ]
    for statement in statements:
        async with context.engine.begin() as connection:
            await connection.execute(statement)
