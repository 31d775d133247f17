import pytest

from tests.support.database_proxy import DatabaseProxy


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

    assert await learner.upload(attempt) == ["stored"]


async def test_connectivity_probe_succeeds_during_an_outage(client, proxy):
    await proxy.stop()

    assert (await client.head("/health")).status_code == 204
