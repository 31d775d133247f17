import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, insert, select

from santaku.admin.models import EditorSession, PendingImport
from santaku.auth.models import AuthSession, EmailCode, RateCounter
from santaku.notifications.models import NotificationRecord
from santaku.purge import purge_expired_rows
from tests.support.clock import TODAY
from tests.support.console import sign_in_editor
from tests.support.locks import wait_until_blocked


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


@pytest.mark.parametrize("model", [EditorSession, PendingImport])
async def test_expired_console_rows_are_purged(app, context, engine, clock, model):
    page = await (await sign_in_editor(app)).open_page("/import")
    await page.submit_form("Preview the changes", files={"file": ("questions.csv", b"ID")})
    assert await count_rows(engine, model) == 1
    clock.advance(days=30)
    await purge_expired_rows(context)
    assert await count_rows(engine, model) == 0


async def test_purge_does_not_wait_for_a_row_that_a_sign_in_has_locked(
    context, engine, clock, email_sign_in
):
    await email_sign_in.request_code()
    clock.advance(days=1)
    async with engine.begin() as connection:
        await connection.execute(select(RateCounter.name).limit(1).with_for_update())
        purge = asyncio.create_task(purge_expired_rows(context))
        await wait_until_blocked(engine, purge)
        assert purge.done()
    assert await count_rows(engine, RateCounter) == 1
