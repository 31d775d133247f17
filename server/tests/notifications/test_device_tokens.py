import asyncio

import pytest

from tests.support.learners import create_learner, sign_in


async def test_every_signed_in_device_is_notified(app, recipient, run_job_at):
    tablet = await sign_in(app, recipient.user_id)
    await tablet.register_device("tablet", "android")

    assert sorted(await run_job_at("01-22 07:00")) == ["phone", "tablet"]


async def test_new_token_of_a_device_replaces_its_old_one(recipient, run_job_at):
    await recipient.register_device("rotated")

    assert await run_job_at("01-22 07:00") == ["rotated"]


@pytest.mark.usefixtures("recipient")
async def test_token_belongs_to_the_account_that_registered_it_last(app, run_job_at):
    other = await create_learner(app)
    await other.register_device("phone")
    await other.put("/settings", json={"notifyEnabled": True, "notifyTime": "09:00"})

    assert await run_job_at("01-22 07:00") == []
    assert await run_job_at("01-22 09:00") == ["phone"]


async def test_sign_out_removes_only_the_token_of_that_device(app, recipient, run_job_at):
    tablet = await sign_in(app, recipient.user_id)
    await tablet.register_device("tablet")

    await recipient.post("/auth/logout")

    assert await run_job_at("01-22 07:00") == ["tablet"]


async def test_registration_concurrent_with_sign_out_leaves_no_token(recipient, run_job_at):
    registration, _ = await asyncio.gather(
        recipient.register_device("rotated"), recipient.post("/auth/logout")
    )

    assert registration.status_code in (204, 401)
    assert await run_job_at("01-22 07:00") == []
