import httpx
import pytest

from dev.fake_gateway import FakeGateway
from santaku.notifications.delivery import send_due_notifications
from santaku.notifications.gorush import GorushSender
from tests.support.clock import TODAY, parse_jst


@pytest.fixture
def gateway():
    with FakeGateway() as gateway:
        yield gateway


@pytest.fixture
async def push_sender(gateway):
    async with httpx.AsyncClient(base_url=gateway.url) as client:
        yield GorushSender(client, "app.santaku")


@pytest.fixture
async def recipient(learner, content):
    """A learner who, at 12:00 JST on 21 January, enabled notifications on the device "phone"."""
    await content.add_daily_question(TODAY)
    await learner.register_device("phone")
    await learner.put("/settings", json={"notifyEnabled": True})
    return learner


@pytest.fixture
def run_job_at(context, clock, push_sender, gateway):
    """Run the job at a time in JST, such as "01-22 07:00", and return the tokens it reached."""

    async def run_job(jst_time):
        clock.now = parse_jst(jst_time)
        previous_count = len(gateway.delivered_tokens)
        await send_due_notifications(context, push_sender)
        return gateway.delivered_tokens[previous_count:]

    return run_job
