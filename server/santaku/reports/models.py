import uuid
from datetime import datetime
from typing import get_args

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from santaku.database import Base, restrict_values
from santaku.reports.schemas import ReportCategory


class QuestionReport(Base):
    """A learner's "Report a problem". It is open until an editor sets `resolved_at`."""

    __tablename__ = "question_reports"
    __table_args__ = (restrict_values("category", get_args(ReportCategory)),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"), index=True)
    category: Mapped[str]
    comment: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
