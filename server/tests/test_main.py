import json

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.databases import create_temporary_database
from dev.processes import RELEASE_SETTINGS, run_release_process
from santaku.database import migrate_database
from santaku.main import create_apple_client, load_release_config
from tests.support.apple import PRIVATE_KEY
from tests.support.sign_in import EMAIL, get_error
from tests.support.smtp import SmtpServer

REQUIRED_SETTINGS = RELEASE_SETTINGS | {"DATABASE_URL": "postgresql:///santaku"}


@pytest.fixture
def release_environment(monkeypatch):
    for name, value in REQUIRED_SETTINGS.items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("release_environment")
@pytest.mark.parametrize("name", REQUIRED_SETTINGS)
def test_server_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_release_config()


@pytest.mark.usefixtures("release_environment")
def test_short_secret_key_is_refused_without_printing_it(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-value")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* 32") as exit_info:
        load_release_config()

    assert "short-value" not in str(exit_info.value)


@pytest.mark.usefixtures("release_environment")
def test_google_client_ids_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client, ios-client")

    assert load_release_config().list_google_client_ids() == ["web-client", "ios-client"]


@pytest.fixture
def apple_key_path(release_environment, monkeypatch, tmp_path):
    path = tmp_path / "AuthKey.p8"
    path.write_bytes(PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))
    monkeypatch.setenv("APPLE_TEAM_ID", "TEAM")
    monkeypatch.setenv("APPLE_KEY_ID", "KEY")
    monkeypatch.setenv("APPLE_KEY_FILE", str(path))
    return path


@pytest.mark.usefixtures("apple_key_path")
def test_apple_settings_sign_the_client_secret():
    client_secret = create_apple_client(load_release_config()).create_client_secret()
    assert jwt.get_unverified_header(client_secret)["kid"] == "KEY"


@pytest.mark.usefixtures("apple_key_path")
@pytest.mark.parametrize("name", ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE"])
def test_incomplete_apple_settings_are_refused(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(SystemExit, match=name):
        load_release_config()


def test_apple_key_file_without_a_key_is_refused(apple_key_path):
    apple_key_path.write_text("not a key")
    with pytest.raises(SystemExit, match=r"APPLE_KEY_FILE: .*\.p8"):
        load_release_config()


class ReleaseServer(httpx.Client):
    """A client of a release server process, with that server's mail and log."""

    def __init__(self, url, smtp_server, log_path):
        super().__init__(base_url=url)
        self.smtp_server = smtp_server
        self.log_path = log_path

    def sign_in(self):
        self.post("/auth/email/request", json={"email": EMAIL})
        code = self.smtp_server.get_latest_code()
        response = self.post("/auth/email/verify", json={"email": EMAIL, "code": code})
        token = response.raise_for_status().json()["token"]
        self.headers["Authorization"] = f"Bearer {token}"
        return code, token

    def read_log(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


@pytest.fixture(scope="module")
def release_server(tmp_path_factory):
    log_path = tmp_path_factory.mktemp("release") / "server.log"
    smtp_server = SmtpServer()
    smtp_server.start()
    with create_temporary_database("santaku_test") as database_url:
        migrate_database(database_url)
        settings = {
            "DATABASE_URL": database_url,
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
        }
        with (
            run_release_process(settings, log_path) as process,
            ReleaseServer(process.url, smtp_server, log_path) as server,
        ):
            yield server
    smtp_server.stop()


def test_log_of_a_sign_in_holds_no_code_token_or_address(release_server):
    code, token = release_server.sign_in()
    release_server.get(f"/{EMAIL}", params={"code": code, "token": token})

    entries = release_server.read_log()

    assert "uvicorn.error" in [entry["logger"] for entry in entries]
    log_text = str([entry | {"timestamp": None} for entry in entries])
    assert [value for value in (code, token, "hana") if value in log_text] == []


def test_startup_logs_that_no_push_gateway_is_set(release_server):
    events = [entry["event"] for entry in release_server.read_log()]

    assert "notification_job_not_scheduled" in events


def test_every_receipt_is_refused_with_503(release_server):
    release_server.sign_in()

    response = release_server.post("/entitlement/receipt", json={"receipt": "{}"})

    assert get_error(response) == (503, "store_unavailable")


def test_test_logins_are_refused(release_server):
    response = release_server.post("/auth/oauth", json={"provider": "apple", "idToken": "dev:new"})

    assert get_error(response) == (400, "invalid_identity_token")


def test_dev_routes_and_cors_are_absent(release_server):
    release_server.sign_in()

    response = release_server.get(
        "/dev/email-codes", params={"email": EMAIL}, headers={"Origin": "http://localhost:8081"}
    )

    assert response.status_code == 404
    assert "Access-Control-Allow-Origin" not in response.headers


def test_forwarded_headers_of_a_local_proxy_are_trusted(release_server):
    response = release_server.get("/admin/sign-in", headers={"X-Forwarded-Proto": "https"})
    assert "Secure" in response.headers["Set-Cookie"].split("; ")
