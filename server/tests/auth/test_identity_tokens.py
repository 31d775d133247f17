import jwt
import pytest

from santaku.auth.identity_tokens import JwksIdentityVerifier, ProviderUnavailableError
from tests.support.providers import AUDIENCES, create_id_token, post_id_token
from tests.support.sign_in import get_error

INVALID_TOKEN = (400, "invalid_identity_token")
PROVIDER_UNAVAILABLE = (503, "provider_unavailable")


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {}),
        ("google", {}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"aud": "ios-client"}),
        ("google", {"nonce": "chosen-by-the-sdk"}),
    ],
)
async def test_valid_token_signs_in(client, provider, claims):
    response = await post_id_token(client, provider, create_id_token(provider, **claims))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "changes",
    [
        {"signer": "google"},
        {"key_id": "unknown"},
        {"iss": "https://accounts.google.com"},
        {"aud": "another.app"},
        {"aud": "web-client"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_token_that_fails_a_check_is_refused(client, changes):
    response = await post_id_token(client, "apple", create_id_token("apple", **changes))

    assert get_error(response) == INVALID_TOKEN


async def test_unsigned_token_is_refused(client):
    claims = jwt.decode(create_id_token("apple"), options={"verify_signature": False})
    id_token = jwt.encode(claims, None, "none", headers={"kid": "key-1"})

    assert get_error(await post_id_token(client, "apple", id_token)) == INVALID_TOKEN


@pytest.mark.parametrize("id_token", ["", "dev:new", "あ.い.う"])
async def test_text_that_is_not_a_jwt_is_refused(client, id_token):
    assert get_error(await post_id_token(client, "google", id_token)) == INVALID_TOKEN


@pytest.mark.parametrize(("nonce", "expected_status"), [("n-1", 200), ("n-2", 400), (None, 400)])
async def test_apple_nonce_must_match(client, nonce, expected_status):
    id_token = create_id_token("apple", nonce="n-1")

    response = await post_id_token(client, "apple", id_token, nonce=nonce)

    assert response.status_code == expected_status


async def test_keys_are_fetched_once_for_several_sign_ins(client, jwks_server):
    for _ in range(3):
        await post_id_token(client, "apple", create_id_token("apple"))

    assert jwks_server.request_count == 1


async def test_outage_gives_503_and_the_next_request_succeeds(client, jwks_server):
    id_token = create_id_token("google")

    jwks_server.stop()
    assert get_error(await post_id_token(client, "google", id_token)) == PROVIDER_UNAVAILABLE

    jwks_server.start()
    assert (await post_id_token(client, "google", id_token)).is_success


@pytest.mark.parametrize("failure", [(500, {}), (200, {"keys": []}), (200, "maintenance")])
async def test_unusable_key_set_gives_503(client, jwks_server, failure):
    jwks_server.failure = failure

    response = await post_id_token(client, "apple", create_id_token("apple"))

    assert get_error(response) == PROVIDER_UNAVAILABLE


async def test_provider_without_a_client_id_is_unavailable(jwks_server):
    verifier = JwksIdentityVerifier(AUDIENCES | {"google": []}, jwks_server.urls)

    with pytest.raises(ProviderUnavailableError):
        await verifier.verify_token("google", create_id_token("google"), None)
