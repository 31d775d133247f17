import pytest
from sqlalchemy.exc import OperationalError

from santaku.accounts.service import lock_user
from santaku.app import create_app
from santaku.database import CONNECTION_PARAMETERS
from santaku.notifications.delivery import send_due_notifications
from tests.support.clock import TODAY
from tests.support.database_proxy import DatabaseProxy
from tests.support.learners import ApiClient


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    await proxy.stop()


@pytest.fixture
def config(config, proxy):
    return config.model_copy(update={"database_url": proxy.database_url})


@pytest.mark.parametrize("path", ["/chapters", "/health"])
async def test_outage_gives_503(learner, proxy, path):
    await learner.get(path)
    await proxy.stop()

    # The first request finds a dead pooled connection, and the second cannot connect.
    responses = [await learner.get(path), await learner.get(path)]

    assert [(response.status_code, response.json()["code"]) for response in responses] == [
        (503, "database_unavailable")
    ] * 2


async def test_upload_succeeds_after_an_outage_without_a_restart(learner, content, proxy):
    attempt = learner.build_attempt(await content.add_question())
    await proxy.stop()
    await learner.post("/attempts", json={"attempts": [attempt]})

    await proxy.start()

    assert await learner.upload_attempts(attempt) == ["stored"]


async def test_notification_due_during_an_outage_is_sent_afterwards(
    context, learner, content, clock, proxy, push_sender
):
    await content.add_daily_question(TODAY)
    await learner.register_device("phone")
    await learner.put("/settings", json={"notifyEnabled": True})
    clock.advance(days=1)
    await proxy.stop()
    with pytest.raises(OperationalError):
        await send_due_notifications(context, push_sender)
    await proxy.start()

    await send_due_notifications(context, push_sender)

    assert [message.token for message in push_sender.messages] == ["phone"]


async def test_connectivity_probe_succeeds_during_an_outage(client, proxy):
    await proxy.stop()

    assert (await client.head("/health")).status_code == 204


async def test_write_that_waits_too_long_for_a_lock_gives_503(
    learner, engine, config, integrations, monkeypatch
):
    options = CONNECTION_PARAMETERS["options"].replace("30s", "500ms")
    monkeypatch.setitem(CONNECTION_PARAMETERS, "options", options)
    app = create_app(config, integrations)
    async with engine.begin() as connection:
        await lock_user(connection, learner.user_id)
        response = await ApiClient(app, headers=learner.headers).put("/settings", json={})
    await app.state.context.close_connections()
    assert response.status_code == 503
