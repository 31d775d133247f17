import asyncio
from dataclasses import replace

import pytest

from santaku.accounts.service import delete_user
from santaku.auth.apple_tokens import revoke_orphaned_tokens, store_refresh_token
from tests.support.locks import wait_until_blocked
from tests.support.providers import create_id_token, post_id_token
from tests.support.sign_in import build_learner_client


@pytest.fixture
def sign_in_with_apple(app, client):
    async def submit_credential():
        id_token = create_id_token("apple")
        response = await post_id_token(client, "apple", id_token, authorizationCode="code")
        return build_learner_client(app, response)

    return submit_credential


@pytest.fixture
def integrations(integrations, apple_client):
    return replace(integrations, apple_client=apple_client)


async def test_token_is_revoked_once_after_deletion(
    sign_in_with_apple, context, apple_client, apple_server
):
    await (await sign_in_with_apple()).delete("/account")
    for _ in range(2):
        await revoke_orphaned_tokens(context, apple_client)
    assert apple_server.revoked_tokens == ["token-of-code"]


async def test_token_of_an_existing_account_is_not_revoked(
    sign_in_with_apple, context, apple_client, apple_server
):
    await sign_in_with_apple()
    await revoke_orphaned_tokens(context, apple_client)
    assert apple_server.revoked_tokens == []


async def test_revocation_is_retried_after_an_outage(
    sign_in_with_apple, context, apple_client, apple_server
):
    learner = await sign_in_with_apple()
    apple_server.stop()
    await learner.delete("/account")
    await revoke_orphaned_tokens(context, apple_client)
    apple_server.start()
    await revoke_orphaned_tokens(context, apple_client)
    assert apple_server.revoked_tokens == ["token-of-code"]


async def test_outage_does_not_prevent_sign_in(sign_in_with_apple, apple_server):
    apple_server.stop()
    assert (await (await sign_in_with_apple()).get("/settings")).is_success


async def test_token_that_arrives_during_deletion_is_revoked(
    learner, context, engine, apple_client, apple_server
):
    async with engine.begin() as connection:
        await delete_user(connection, learner.user_id)
        exchange = asyncio.create_task(
            store_refresh_token(context, apple_client, learner.user_id, "code")
        )
        await wait_until_blocked(engine, exchange)
    await exchange
    await revoke_orphaned_tokens(context, apple_client)
    assert apple_server.revoked_tokens == ["token-of-code"]
