from datetime import datetime
from typing import get_args

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from santaku.database import Base, UserIdKey, restrict_values
from santaku.review.schemas import ReviewReason


class ReviewItemRecord(Base):
    __tablename__ = "review_items"
    __table_args__ = (restrict_values("reason", get_args(ReviewReason)),)

    user_id: Mapped[UserIdKey]
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    reason: Mapped[str]
    added_at: Mapped[datetime]
    due_at: Mapped[datetime | None]
    scheduled_attempt_count: Mapped[int | None]
    """How many attempts `due_at` was computed from. It is computed again when there are more."""
