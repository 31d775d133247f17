import asyncio

import pytest
from sqlalchemy import Text, cast, func, literal_column, select

from dev.fakes import FREE_EMAIL
from santaku.accounts.service import delete_user
from santaku.auth.apple_tokens import store_refresh_token
from santaku.models import metadata
from santaku.notifications.delivery import send_due_notifications
from tests.support.clock import TODAY
from tests.support.commands import run_command
from tests.support.content import WRONG_INDEX
from tests.support.learners import sign_in
from tests.support.locks import wait_until_blocked
from tests.support.providers import post_id_token
from tests.support.sign_in import EMAIL, build_learner_client

LEARNER_TABLES = {"users"} | {
    table.name for table in metadata.sorted_tables if "user_id" in table.c
}


async def find_tables_containing(engine, value):
    """Search every column of every table, whether or not it has a foreign key."""
    async with engine.connect() as connection:
        return {
            table.name
            for table in metadata.sorted_tables
            if await connection.scalar(
                select(func.count())
                .select_from(table)
                .where(cast(literal_column(table.name), Text).contains(str(value)))
            )
        }


@pytest.fixture
async def active_learner(
    app, client, email_sign_in, content, context, clock, store, push_sender, apple_client
):
    """A learner who has used every feature."""
    question_id = await content.add_daily_question(TODAY)
    learner = build_learner_client(app, await post_id_token(client, "apple", "dev:free"))
    await store_refresh_token(context, apple_client, learner.user_id, "code")
    await email_sign_in.request_code(FREE_EMAIL)
    await learner.answer_question(question_id, WRONG_INDEX)
    await learner.post(f"/questions/{question_id}/reports", json={"category": "audio"})
    await learner.submit_receipt(store.create_receipt())
    await learner.register_device("phone")
    await learner.put("/settings", json={"notifyEnabled": True, "notifyTime": "13:00"})
    clock.advance(hours=1)
    await send_due_notifications(context, push_sender)
    return learner


async def test_no_table_holds_the_learners_rows_after_deletion(active_learner, engine):
    assert await find_tables_containing(engine, active_learner.user_id) == LEARNER_TABLES

    await active_learner.delete("/account")

    assert await find_tables_containing(engine, active_learner.user_id) == set()
    assert await find_tables_containing(engine, FREE_EMAIL) == set()


async def test_deletion_keeps_the_rows_of_other_learners(active_learner, learner, engine):
    assert (await learner.delete("/account")).status_code == 204

    assert await find_tables_containing(engine, active_learner.user_id) == LEARNER_TABLES


async def test_deletion_revokes_the_sessions_of_all_devices(app, learner):
    other_device = await sign_in(app, learner.user_id)

    await learner.delete("/account")

    assert (await learner.get("/settings")).status_code == 401
    assert (await other_device.get("/settings")).status_code == 401


async def test_sign_in_after_deletion_creates_a_new_account(email_sign_in):
    deleted = await email_sign_in.sign_in()
    await deleted.delete("/account")

    assert (await email_sign_in.sign_in()).user_id != deleted.user_id


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
async def test_command_deletes_an_account_only_after_confirmation(
    email_sign_in, database_url, answer, expected_status
):
    learner = await email_sign_in.sign_in()

    await run_command(database_url, "delete-account", EMAIL, input=answer)

    assert (await learner.get("/settings")).status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/review/a", {"reason": "lucky"}),
        ("POST", "/questions/a/reports", {"category": "other"}),
        ("PUT", "/settings", {"timerSeconds": 5}),
        ("PUT", "/device-token", {"token": "phone", "platform": "ios"}),
    ],
)
async def test_write_concurrent_with_deletion_gets_401(
    learner, content, engine, method, path, body
):
    await content.add_question(id="a")
    async with engine.begin() as connection:
        await delete_user(connection, learner.user_id)
        request = asyncio.create_task(learner.request(method, path, json=body))
        await wait_until_blocked(engine, request)
    assert (await request).status_code == 401


async def test_upload_concurrent_with_deletion_stores_nothing(learner, content, engine):
    question_id = await content.add_question()
    async with engine.begin() as connection:
        await delete_user(connection, learner.user_id)
        upload = asyncio.create_task(learner.answer_question(question_id, WRONG_INDEX))
        await wait_until_blocked(engine, upload)
    assert await upload != "stored"
    assert await find_tables_containing(engine, learner.user_id) == set()
