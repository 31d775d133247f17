import uuid
from datetime import datetime
from typing import get_args

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from santaku.billing.store import SubscriptionState
from santaku.database import Base, UserIdKey, restrict_values


class UserEntitlement(Base):
    """Access lasts until the later of `expires_at` and `granted_until`."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserIdKey]
    trial_used: Mapped[bool] = mapped_column(server_default=false())
    expires_at: Mapped[datetime | None]
    """The latest `expires_at` of the account's subscriptions."""
    granted_until: Mapped[datetime | None]


class Subscription(Base):
    """A store transaction as last verified. It belongs to one account at a time."""

    __tablename__ = "subscriptions"
    __table_args__ = (restrict_values("state", get_args(SubscriptionState)),)

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    receipt: Mapped[str]
    state: Mapped[str]
    will_renew: Mapped[bool]
    period_ends_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    """The end of access if the store is not heard from again."""
    next_verify_at: Mapped[datetime | None] = mapped_column(index=True)
