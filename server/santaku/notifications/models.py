import uuid
from datetime import date, datetime
from typing import get_args

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from santaku.database import Base, UserIdKey, restrict_values
from santaku.notifications.schemas import DevicePlatform


class DeviceToken(Base):
    """The push address of a signed-in device. It is deleted together with the session."""

    __tablename__ = "device_tokens"
    __table_args__ = (restrict_values("platform", get_args(DevicePlatform)),)

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    session_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[str]
    updated_at: Mapped[datetime]


class NotificationRecord(Base):
    """Stored before sending. Its key allows one notification per learner and local date."""

    __tablename__ = "notification_records"

    user_id: Mapped[UserIdKey]
    local_date: Mapped[date] = mapped_column(primary_key=True)
