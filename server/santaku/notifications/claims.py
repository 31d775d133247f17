"""Decides in PostgreSQL which process notifies which learner.

A claim is committed before anything is sent, so a crash can lose a notification but never
repeat one.
"""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.models import User, UserSettings
from santaku.notifications.schedule import get_next_occurrence, get_occurrence
from santaku.notifications.schemas import DevicePlatform
from santaku.schemas import Locale

BATCH_SIZE = 1000
RETRY_DELAY = timedelta(minutes=2)

SELECT_DUE_LEARNERS = (
    select(
        UserSettings.user_id, UserSettings.notify_time, UserSettings.timezone, UserSettings.locale
    )
    .join(User)
    .order_by(UserSettings.next_notify_at)
    .limit(BATCH_SIZE)
    # Account deletion locks the user before the settings, so locking both avoids a deadlock.
    .with_for_update(skip_locked=True, key_share=True)
)
RESCHEDULE = text(
    """
    UPDATE user_settings SET next_notify_at = next.notify_at
    FROM unnest(CAST(:user_ids AS uuid[]), CAST(:times AS timestamptz[])) AS next (id, notify_at)
    WHERE user_id = next.id AND notify_enabled
    """
)
INSERT_RECORDS = text(
    """
    WITH recorded AS (
        INSERT INTO notification_records (user_id, local_date)
        SELECT id, due.local_date
        FROM unnest(CAST(:user_ids AS uuid[]), CAST(:dates AS date[])) AS due (id, local_date)
        WHERE EXISTS (SELECT FROM device_tokens WHERE user_id = due.id)
        ON CONFLICT DO NOTHING
        RETURNING user_id
    )
    SELECT user_id, token, platform FROM recorded JOIN device_tokens USING (user_id)
    """
)
DELETE_RECORDS = text(
    """
    DELETE FROM notification_records
    WHERE (user_id, local_date) IN (
        SELECT * FROM unnest(CAST(:user_ids AS uuid[]), CAST(:dates AS date[]))
    )
    """
)


@dataclass(frozen=True)
class Claim:
    """The exclusive right to notify one learner on one local date."""

    user_id: uuid.UUID
    local_date: date
    locale: Locale
    platforms_by_token: dict[str, DevicePlatform]


async def claim_batch(
    connection: AsyncConnection, now: datetime, *filters: ColumnElement[bool]
) -> list[Claim] | None:
    """Reschedule a batch of due learners and claim those to notify. None means none was due."""
    statement = SELECT_DUE_LEARNERS.where(UserSettings.next_notify_at <= now, *filters)
    rows = (await connection.execute(statement)).all()
    if not rows:
        return None
    next_times, local_dates, locales = {}, {}, {}
    for user_id, notify_time, timezone_name, locale in rows:
        timezone = ZoneInfo(timezone_name)
        today = now.astimezone(timezone).date()
        next_times[user_id] = get_next_occurrence(notify_time, timezone, now)
        # Otherwise the row has been due since an earlier date, whose notification is dropped.
        if get_occurrence(notify_time, timezone, today) <= now:
            local_dates[user_id] = today
            locales[user_id] = locale
    await reschedule_learners(connection, next_times)

    devices: defaultdict[uuid.UUID, dict[str, DevicePlatform]] = defaultdict(dict)
    for user_id, token, platform in await connection.execute(
        INSERT_RECORDS, {"user_ids": list(local_dates), "dates": list(local_dates.values())}
    ):
        devices[user_id][token] = platform
    return [
        Claim(user_id, local_dates[user_id], locales[user_id], platforms_by_token)
        for user_id, platforms_by_token in devices.items()
    ]


async def release_claims(
    connection: AsyncConnection, claims: Sequence[Claim], now: datetime
) -> None:
    """Make the learners due again after RETRY_DELAY."""
    user_ids = [claim.user_id for claim in claims]
    # Users first, in the same order of tables as account deletion.
    await connection.execute(
        select(User.id).where(User.id.in_(user_ids)).with_for_update(read=True, key_share=True)
    )
    await reschedule_learners(connection, dict.fromkeys(user_ids, now + RETRY_DELAY))
    await connection.execute(
        DELETE_RECORDS, {"user_ids": user_ids, "dates": [claim.local_date for claim in claims]}
    )


async def reschedule_learners(
    connection: AsyncConnection, times_by_user_id: dict[uuid.UUID, datetime]
) -> None:
    await connection.execute(
        RESCHEDULE, {"user_ids": list(times_by_user_id), "times": list(times_by_user_id.values())}
    )
