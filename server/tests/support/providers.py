import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.local_server import LocalServer

AUDIENCES = {"apple": ["app.santaku"], "google": ["web-client", "ios-client"]}
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
KEYS = {provider: rsa.generate_private_key(65537, 2048) for provider in ISSUERS}


class JwksServer(LocalServer):
    """Serves each provider's public key at /apple and /google."""

    def __init__(self):
        super().__init__(self.get_key_set)
        self.urls = {provider: f"{self.url}/{provider}" for provider in KEYS}
        self.failure = None
        self.request_count = 0

    def get_key_set(self, path, body):
        self.request_count += 1
        key = RSAAlgorithm.to_jwk(KEYS[path[1:]].public_key(), as_dict=True)
        return self.failure or (200, {"keys": [key | {"kid": "key-1", "alg": "RS256"}]})


def create_id_token(provider, signer=None, key_id="key-1", **claims):
    """Return a valid token, changed by `claims`. A claim of None is left out."""
    claims = {
        "iss": ISSUERS[provider],
        "aud": AUDIENCES[provider][0],
        "sub": "subject-1",
        "exp": int(time.time()) + 600,
    } | claims
    present_claims = {name: value for name, value in claims.items() if value is not None}
    key = jwt.Key.load(KEYS[signer or provider], "RS256")
    return jwt.encode(present_claims, key, "RS256", headers={"kid": key_id})


async def post_id_token(client, provider, id_token, **fields):
    body = {"provider": provider, "idToken": id_token, **fields}
    return await client.post("/auth/oauth", json=body)
