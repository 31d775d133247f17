import uuid
from datetime import datetime, time
from typing import get_args

from sqlalchemy import CheckConstraint, Text, false, true
from sqlalchemy.orm import Mapped, mapped_column

from santaku.accounts.schemas import MAX_TIMER_SECONDS, MIN_TIMER_SECONDS, Language, Theme
from santaku.database import Base, UserIdKey, restrict_values
from santaku.schemas import Locale


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class UserSettings(Base):
    """Every user has exactly one row."""

    __tablename__ = "user_settings"
    __table_args__ = (
        CheckConstraint(
            f"timer_seconds BETWEEN {MIN_TIMER_SECONDS} AND {MAX_TIMER_SECONDS}",
            name="timer_seconds",
        ),
        restrict_values("locale", get_args(Locale)),
        restrict_values("language", get_args(Language)),
        restrict_values("theme", get_args(Theme)),
    )

    user_id: Mapped[UserIdKey]
    show_translation: Mapped[bool] = mapped_column(server_default=true())
    timer_seconds: Mapped[int | None]
    autoplay_audio: Mapped[bool] = mapped_column(server_default=true())
    notify_enabled: Mapped[bool] = mapped_column(server_default=false())
    notify_time: Mapped[time] = mapped_column(server_default="07:00")
    timezone: Mapped[str] = mapped_column(server_default="Asia/Tokyo")
    locale: Mapped[Locale] = mapped_column(Text, server_default="ja")
    language: Mapped[str] = mapped_column(server_default="system")
    theme: Mapped[str] = mapped_column(server_default="system")
    next_notify_at: Mapped[datetime | None] = mapped_column(index=True)
