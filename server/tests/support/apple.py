from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec

from dev.local_server import LocalServer

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
CREDENTIALS = {"bundle_id": "app.santaku", "team_id": "TEAM", "key_id": "KEY"}


class AppleServer(LocalServer):
    """Answers /auth/token and /auth/revoke. The refresh token for code C is "token-of-C"."""

    def __init__(self):
        super().__init__(self.handle_form)
        self.revoked_tokens = []

    def handle_form(self, path, body):
        form = dict(parse_qsl(body.decode()))
        if not is_client_authenticated(form):
            return 400, {"error": "invalid_client"}
        match path, form:
            case "/auth/token", {"grant_type": "authorization_code", "code": code}:
                return 200, {"refresh_token": f"token-of-{code}"}
            case "/auth/revoke", {"token_type_hint": "refresh_token", "token": token}:
                self.revoked_tokens.append(token)
                return 200, None
        return 400, {"error": "invalid_request"}


def is_client_authenticated(form):
    secret = jwt.decode_complete(
        form["client_secret"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
        subject=form["client_id"],
        options={"require": ["iat", "exp"]},
    )
    return {
        "bundle_id": form["client_id"],
        "team_id": secret["payload"]["iss"],
        "key_id": secret["header"]["kid"],
    } == CREDENTIALS
