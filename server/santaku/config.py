"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

import jwt
from pydantic import (
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from santaku.auth.apple_client import load_private_key

SERVER_DIRECTORY = Path(__file__).parent.parent
CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"


class StorageConfig(BaseSettings):
    """What the command line needs."""

    database_url: str
    audio_directory: Path = SERVER_DIRECTORY / "var" / "audio"


class AppConfig(StorageConfig):
    """What every entry point of the HTTP server needs."""

    secret_key: SecretStr = Field(min_length=32)
    operator_name: str
    contact_email: EmailStr


class SmtpConfig(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr


class AppleConfig(BaseSettings):
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_key_file: FilePath | None = None

    @field_validator("apple_key_file")
    @classmethod
    def check_apple_key(cls, path: Path | None, info: ValidationInfo) -> Path | None:
        settings = (info.data["apple_team_id"], info.data["apple_key_id"], path)
        if any(settings) and not all(settings):
            raise ValueError("set it together with APPLE_TEAM_ID and APPLE_KEY_ID")
        if path:
            try:
                load_private_key(path)
            except (OSError, jwt.InvalidKeyError) as error:
                raise ValueError("expected a readable .p8 key") from error
        return path


class ReleaseConfig(AppConfig, SmtpConfig, AppleConfig):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    listen_address: str = "127.0.0.1"
    port: int = 8000
    web_concurrency: PositiveInt = 1
    forwarded_allow_ips: str = "127.0.0.1"
    ios_bundle_id: str = "app.santaku"
    google_client_ids: str = ""
    push_gateway_url: HttpUrl | None = None

    def list_google_client_ids(self) -> list[str]:
        return self.google_client_ids.replace(",", " ").split()
