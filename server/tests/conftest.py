from datetime import timedelta

import httpx
import jwt
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.fakes import FakeIdentityVerifier, FakeMailSender, FakePushSender
from santaku.app import create_app
from santaku.auth.apple_client import AppleClient
from santaku.config import AppConfig
from santaku.context import Integrations
from santaku.database import migrate_database
from santaku.models import metadata
from tests.support.apple import CREDENTIALS, PRIVATE_KEY, AppleServer
from tests.support.clock import ManualClock
from tests.support.content import ContentFactory
from tests.support.learners import ApiClient, create_learner
from tests.support.sign_in import EmailSignIn
from tests.support.store import ScriptedStore

DELETE_ALL_ROWS = text(
    "; ".join(
        f"DELETE FROM {table.name}"
        for table in reversed(metadata.sorted_tables)
        if table.name != "content_revision"
    )
)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("santaku_test") as url:
        migrate_database(url)
        yield url


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def config(database_url, tmp_path):
    return AppConfig(
        database_url=database_url,
        audio_directory=tmp_path / "audio",
        secret_key="k" * 32,
        operator_name="Example School",
        contact_email="support@example.com",
    )


@pytest.fixture
def mail_sender():
    return FakeMailSender()


@pytest.fixture
def identity_verifier():
    return FakeIdentityVerifier()


@pytest.fixture
def store(clock):
    return ScriptedStore(clock)


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def integrations(clock, mail_sender, identity_verifier, store, push_sender):
    return Integrations(clock, mail_sender, identity_verifier, store, push_sender)


@pytest.fixture
async def app(config, integrations):
    """The application on an empty database, without its background jobs."""
    app = create_app(config, integrations)
    engine = app.state.context.engine
    async with engine.begin() as connection:
        await connection.execute(DELETE_ALL_ROWS)
    yield app
    await app.state.context.close_connections()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def engine(app):
    return app.state.context.engine


@pytest.fixture
def content(engine):
    return ContentFactory(engine)


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return ApiClient(app)


@pytest.fixture
def email_sign_in(app, client, mail_sender):
    return EmailSignIn(app, client, mail_sender)


@pytest.fixture
async def learner(app):
    """A client that is signed in as a new learner with no subscription."""
    return await create_learner(app)


@pytest.fixture
async def subscriber(app, clock):
    subscriber = await create_learner(app)
    await subscriber.grant_access(clock.now + timedelta(days=150))
    return subscriber


@pytest.fixture
def apple_server():
    with AppleServer() as server:
        yield server


@pytest.fixture
async def apple_client(apple_server):
    async with httpx.AsyncClient(base_url=apple_server.url) as client:
        yield AppleClient(client, private_key=jwt.Key.load(PRIVATE_KEY, "ES256"), **CREDENTIALS)
