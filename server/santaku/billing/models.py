from datetime import datetime
from typing import get_args

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from santaku.billing.schemas import EntitlementState
from santaku.database import Base, UserIdKey, restrict_values


class UserEntitlement(Base):
    """Access lasts until the later of `expires_at` and `granted_until`."""

    __tablename__ = "entitlements"
    __table_args__ = (restrict_values("state", get_args(EntitlementState)),)

    user_id: Mapped[UserIdKey]
    state: Mapped[str] = mapped_column(server_default="none")
    trial_used: Mapped[bool] = mapped_column(server_default=false())
    expires_at: Mapped[datetime | None]
    granted_until: Mapped[datetime | None]
