import uuid
from datetime import datetime
from typing import get_args

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from santaku.attempts.schemas import AttemptMode
from santaku.database import Base, UserIdKey, restrict_values


class AttemptRecord(Base):
    """Append-only. `correct` is fixed when the attempt is stored, so edits keep history."""

    __tablename__ = "attempts"
    __table_args__ = (
        restrict_values("mode", get_args(AttemptMode)),
        CheckConstraint("chosen_index BETWEEN 0 AND 2", name="chosen_index"),
        CheckConstraint("chosen_index IS NOT NULL OR NOT correct", name="timeout_is_wrong"),
        CheckConstraint("ms_taken >= 0", name="ms_taken"),
        # Covers the console's answer statistics and the replay for review due dates.
        Index(
            None,
            "question_id",
            "user_id",
            "created_at",
            postgresql_include=["chosen_index", "correct"],
        ),
    )

    user_id: Mapped[UserIdKey]
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"))
    chosen_index: Mapped[int | None] = mapped_column(SmallInteger)
    correct: Mapped[bool]
    ms_taken: Mapped[int]
    mode: Mapped[str]
    created_at: Mapped[datetime]
