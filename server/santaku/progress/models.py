"""Summaries that are updated with each stored attempt, so that no read scans the attempts."""

from datetime import date, datetime

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from santaku.database import Base, UserIdKey


class QuestionProgress(Base):
    """`chosen_index`, `correct` and `answered_at` describe the latest attempt."""

    __tablename__ = "question_progress"

    user_id: Mapped[UserIdKey]
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    chosen_index: Mapped[int | None] = mapped_column(SmallInteger)
    correct: Mapped[bool]
    answered_at: Mapped[datetime]
    answered_in_order_at: Mapped[datetime | None]
    last_correct_at: Mapped[datetime | None]
    attempt_count: Mapped[int]


class StudyDay(Base):
    """A local date with an attempt. It is stored once, so travel does not rewrite history."""

    __tablename__ = "study_days"

    user_id: Mapped[UserIdKey]
    day: Mapped[date] = mapped_column(primary_key=True)
