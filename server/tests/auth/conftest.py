import ssl

import pytest
import trustme

from santaku.auth.identity_tokens import JwksIdentityVerifier
from tests.support.providers import AUDIENCES, JwksServer
from tests.support.smtp import SmtpServer


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context for 127.0.0.1, whose certificate this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def jwks_server():
    with JwksServer() as server:
        yield server


@pytest.fixture
def identity_verifier(jwks_server):
    return JwksIdentityVerifier(AUDIENCES, jwks_server.urls)


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()
