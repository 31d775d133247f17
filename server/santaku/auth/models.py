import uuid
from datetime import datetime
from typing import get_args

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from santaku.auth.schemas import Provider
from santaku.database import Base, restrict_values


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Identity(Base):
    """An Apple or Google account that signs in to `user_id`."""

    __tablename__ = "identities"
    __table_args__ = (restrict_values("provider", get_args(Provider)),)

    provider: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )


class AppleToken(Base):
    """Account deletion clears `user_id`. A job then revokes the token and deletes the row."""

    __tablename__ = "apple_tokens"

    refresh_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class EmailCode(Base):
    """The latest code of an address and purpose. Neither is stored in readable form."""

    __tablename__ = "email_codes"

    target_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateCounter(Base):
    __tablename__ = "rate_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
