"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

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


class ReleaseConfig(AppConfig, SmtpConfig):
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
