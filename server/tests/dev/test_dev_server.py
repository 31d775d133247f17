import httpx
import psycopg
import pytest

from dev.__main__ import describe_database_error, run_dev_server
from dev.app import create_dev_app
from dev.local_server import find_free_port
from dev.sample_data import seed_sample_data
from tests.support.clock import TODAY
from tests.support.learners import ApiClient
from tests.support.providers import post_id_token
from tests.support.sign_in import EMAIL, build_learner_client


@pytest.fixture
async def dev_app(app, config, clock):
    dev_app = create_dev_app(config, clock)
    yield dev_app
    await dev_app.state.context.close_connections()


async def sign_in_as(dev_app, login):
    return build_learner_client(dev_app, await post_id_token(ApiClient(dev_app), "google", login))


async def test_code_from_the_dev_route_signs_in(dev_app):
    client = ApiClient(dev_app)
    await client.post("/auth/email/request", json={"email": EMAIL})

    body = await client.get_json(f"/dev/email-codes?email={EMAIL}")

    assert (await client.post("/auth/email/verify", json={"email": EMAIL} | body)).is_success


async def test_dev_routes_refuse_a_client_on_the_network(dev_app):
    transport = httpx.ASGITransport(dev_app, client=("192.168.1.20", 1))
    client = httpx.AsyncClient(transport=transport, base_url="http://test")
    await client.post("/auth/email/request", json={"email": EMAIL})

    assert (await client.get(f"/dev/email-codes?email={EMAIL}")).status_code == 404


async def test_notification_run_reaches_only_the_given_learner(dev_app, content):
    await content.add_daily_question(TODAY)
    for token in ("other-phone", "phone"):
        learner = await sign_in_as(dev_app, "dev:new")
        await learner.register_device(token)
        await learner.put("/settings", json={"notifyEnabled": True})

    run = {"userId": learner.user_id, "now": "2027-01-22T07:00:00+09:00"}
    await learner.post("/dev/notification-runs", json=run)

    messages = await learner.get_json("/dev/push-messages")
    assert [message["token"] for message in messages] == ["phone"]


async def test_history_login_is_a_subscriber_with_a_streak_after_repeated_seeding(dev_app):
    for _ in range(2):
        await seed_sample_data(dev_app.state.context)

    learner = await sign_in_as(dev_app, "dev:history")

    assert (await learner.get_json("/entitlement"))["state"] == "active"
    assert (await learner.get_json("/progress"))["currentStreak"] == 12
    assert {item["reason"] for item in await learner.get_json("/review")} == {"wrong", "lucky"}


def test_unreachable_database_exits_with_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/santaku_dev")

    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL\. Start it.*$"):
        run_dev_server()


@pytest.mark.parametrize(
    ("error", "expected_advice"),
    [
        (
            psycopg.OperationalError('FATAL:  role "hana" does not exist'),
            "createuser --createdb hana",
        ),
        (psycopg.errors.InsufficientPrivilege(), "ALTER ROLE hana CREATEDB"),
    ],
)
def test_unusable_role_is_described_with_its_fix(error, expected_advice):
    assert describe_database_error(error, "postgresql://hana@/santaku_dev").endswith(
        expected_advice
    )
