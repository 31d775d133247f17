import asyncio
from dataclasses import replace

import pytest

from dev.fakes import FakePushSender
from santaku.jobs import run_jobs
from tests.support.clock import TODAY

TIMEOUT_SECONDS = 30


class SlowPushSender(FakePushSender):
    def __init__(self):
        super().__init__()
        self.has_started = asyncio.Event()

    async def send_message(self, message, platform, tokens):
        self.has_started.set()
        await asyncio.sleep(0.2)
        return await super().send_message(message, platform, tokens)


@pytest.fixture
def push_sender():
    return SlowPushSender()


async def test_shutdown_finishes_the_notifications_in_flight(
    context, learner, content, clock, push_sender
):
    await content.add_daily_question(TODAY)
    await learner.register_device("phone")
    await learner.put("/settings", json={"notifyEnabled": True})
    clock.advance(days=1)

    async with asyncio.timeout(TIMEOUT_SECONDS), run_jobs(context):
        await push_sender.has_started.wait()

    assert [message.token for message in push_sender.messages] == ["phone"]


async def test_scheduler_verifies_due_subscriptions(context, learner, store, clock):
    await learner.submit_receipt(store.create_receipt())
    store.has_verified.clear()
    clock.advance(days=30)

    async with asyncio.timeout(TIMEOUT_SECONDS), run_jobs(context):
        await store.has_verified.wait()

    assert store.verification_count == 2


@pytest.mark.parametrize("job_name", ["purge_expired_rows", "revoke_orphaned_tokens"])
async def test_scheduler_runs_the_job_at_startup(context, apple_client, monkeypatch, job_name):
    has_run = asyncio.Event()

    async def record_run(*arguments):
        has_run.set()

    monkeypatch.setattr(f"santaku.jobs.{job_name}", record_run)
    integrations = replace(context.integrations, apple_client=apple_client)
    async with run_jobs(replace(context, integrations=integrations)):
        assert await asyncio.wait_for(has_run.wait(), TIMEOUT_SECONDS)
