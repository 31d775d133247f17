"""The boundary with Apple's token endpoints, which account deletion needs."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

import httpx
import jwt
import structlog
from pydantic import BaseModel, ValidationError

from santaku.clock import get_system_time

APPLE_URL = "https://appleid.apple.com"
CLIENT_SECRET_ALGORITHM = "ES256"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger()


def load_private_key(path: Path) -> jwt.Key:
    return jwt.Key.load(path.read_bytes(), CLIENT_SECRET_ALGORITHM)


class TokenResponse(BaseModel):
    refresh_token: str


@dataclass(frozen=True)
class AppleClient:
    client: httpx.AsyncClient
    """A client whose base URL is Apple's."""
    bundle_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Return None if Apple refuses the code or cannot be reached."""
        try:
            content = await self.post_form(
                "/auth/token", grant_type="authorization_code", code=authorization_code
            )
            return TokenResponse.model_validate_json(content).refresh_token
        except (httpx.HTTPError, ValidationError) as error:
            logger.error("apple_exchange_failed", error_type=type(error).__name__)
            return None

    async def revoke_token(self, refresh_token: str) -> bool:
        """Return whether Apple confirmed it, as it also does for an already invalid token."""
        try:
            await self.post_form(
                "/auth/revoke", token_type_hint="refresh_token", token=refresh_token
            )
        except httpx.HTTPError as error:
            logger.error("apple_revocation_failed", error_type=type(error).__name__)
            return False
        return True

    async def post_form(self, path: str, **fields: str) -> bytes:
        credentials = {"client_id": self.bundle_id, "client_secret": self.create_client_secret()}
        response = await self.client.post(path, data=credentials | fields)
        return response.raise_for_status().content

    def create_client_secret(self) -> str:
        now = get_system_time()
        claims = {
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, CLIENT_SECRET_ALGORITHM, {"kid": self.key_id})
