from datetime import timedelta

import pytest
from sqlalchemy import func, insert, select

from santaku.auth.models import AuthSession, EmailCode, RateCounter
from santaku.notifications.models import NotificationRecord
from santaku.purge import purge_expired_rows
from tests.support.clock import TODAY


async def count_rows(engine, model):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (EmailCode, timedelta(minutes=10)),
        (RateCounter, timedelta(hours=1)),
        (AuthSession, timedelta(days=180)),
        (NotificationRecord, timedelta(days=3, hours=12)),
    ],
)
async def test_rows_are_purged_only_once_expired(
    context, engine, clock, learner, email_sign_in, model, lifetime
):
    await email_sign_in.request_code()
    async with engine.begin() as connection:
        await connection.execute(
            insert(NotificationRecord).values(user_id=learner.user_id, local_date=TODAY)
        )

    clock.now += lifetime - timedelta(seconds=1)
    await purge_expired_rows(context)
    assert await count_rows(engine, model) > 0

    clock.advance(seconds=1)
    await purge_expired_rows(context)
    assert await count_rows(engine, model) == 0
