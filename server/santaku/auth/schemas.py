import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from santaku.accounts.schemas import TimezoneName
from santaku.schemas import ApiModel, Locale

Provider = Literal["apple", "google"]
EmailAddress = Annotated[str, StringConstraints(max_length=320)]
EmailCodeText = Annotated[str, StringConstraints(max_length=32)]


class EmailCodeRequest(ApiModel):
    email: EmailAddress
    locale: Locale = "ja"


class EmailCodeSent(ApiModel):
    resend_after_seconds: int


class SignInRequest(ApiModel):
    timezone: TimezoneName | None = None
    locale: Locale | None = None


class EmailSignInRequest(SignInRequest):
    email: EmailAddress
    code: EmailCodeText


class ProviderSignInRequest(SignInRequest):
    provider: Provider
    id_token: Annotated[str, StringConstraints(max_length=8192)]
    nonce: Annotated[str, StringConstraints(max_length=256)] | None = None
    """The nonce that the app passed to Apple."""
    authorization_code: Annotated[str, StringConstraints(max_length=1024)] | None = None
    """Apple's code, which lets the server revoke the sign-in when the account is deleted."""
    email_code: EmailCodeText | None = None
    """The code that the server e-mailed when it answered 409 `email_code_required`."""


class Account(ApiModel):
    id: uuid.UUID
    email: str | None
    created_at: datetime


class Session(ApiModel):
    token: str
    user: Account
