"""The boundary with Apple and Google: verification of their identity tokens."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol

import jwt
import structlog

from santaku.auth.schemas import Provider
from santaku.errors import AppError, ServiceUnavailableError

JWKS_URLS: dict[Provider, str] = {
    "apple": "https://appleid.apple.com/auth/keys",
    "google": "https://www.googleapis.com/oauth2/v3/certs",
}
ISSUERS: dict[Provider, list[str]] = {
    "apple": ["https://appleid.apple.com"],
    "google": ["accounts.google.com", "https://accounts.google.com"],
}
JWKS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60

logger = structlog.get_logger()


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    is_email_trusted: bool
    """Whether the provider's token proves that this person controls `email`."""


class InvalidIdentityTokenError(AppError):
    code = "invalid_identity_token"


class ProviderUnavailableError(ServiceUnavailableError):
    code = "provider_unavailable"


class IdentityVerifier(Protocol):
    async def verify_token(
        self, provider: Provider, id_token: str, nonce: str | None
    ) -> VerifiedIdentity:
        """Raise InvalidIdentityTokenError or ProviderUnavailableError."""


class JwksClient(jwt.PyJWKClient):
    def fetch_data(self) -> object:
        """PyJWT raises the same error type for an unusable response and for an unknown key id."""
        try:
            return super().fetch_data()
        except (jwt.PyJWTError, OSError, ValueError) as error:
            logger.error("jwks_unavailable", url=self.uri, error_type=type(error).__name__)
            raise ProviderUnavailableError(
                "The provider's public keys are unavailable. Retry later."
            ) from error


class JwksIdentityVerifier:
    def __init__(
        self, audiences: Mapping[Provider, list[str]], jwks_urls: Mapping[Provider, str] = JWKS_URLS
    ) -> None:
        self._audiences = audiences
        self._clients = {
            provider: JwksClient(url, timeout=JWKS_TIMEOUT_SECONDS)
            for provider, url in jwks_urls.items()
        }

    async def verify_token(
        self, provider: Provider, id_token: str, nonce: str | None
    ) -> VerifiedIdentity:
        if not self._audiences[provider]:
            raise ProviderUnavailableError(f"No client id is configured for {provider}.")
        try:
            # PyJWKClient blocks while it fetches keys.
            claims = await asyncio.to_thread(self.decode_token, provider, id_token)
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(
                f"idToken: verification failed with {type(error).__name__}"
            ) from error

        # The app cannot choose the nonce of a Google token.
        if provider == "apple" and claims.get("nonce") != nonce:
            raise InvalidIdentityTokenError("nonce: differs from the nonce claim of idToken")
        email = claims.get("email")
        return VerifiedIdentity(
            subject=str(claims["sub"]),
            email=str(email) if email else None,
            is_email_trusted=is_email_trusted(provider, claims),
        )

    def decode_token(self, provider: Provider, id_token: str) -> Mapping[str, object]:
        return jwt.decode(
            id_token,
            self._clients[provider].get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=self._audiences[provider],
            issuer=ISSUERS[provider],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )


def is_email_trusted(provider: Provider, claims: Mapping[str, object]) -> bool:
    # Apple sends the claim as a boolean or as a string.
    if claims.get("email_verified") not in (True, "true"):
        return False
    if provider == "apple":
        return True
    # Google vouches only for the mailboxes that it hosts.
    return str(claims.get("email")).lower().endswith("@gmail.com") or "hd" in claims
