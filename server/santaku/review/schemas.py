from datetime import date, datetime
from typing import Literal

from santaku.content.schemas import Question
from santaku.schemas import ApiModel

ReviewReason = Literal["wrong", "lucky"]


class ReviewItemUpdate(ApiModel):
    reason: ReviewReason


class ReviewSummaryItem(ApiModel):
    question_id: str
    reason: ReviewReason


class ReviewItem(ReviewSummaryItem):
    question: Question
    added_at: datetime
    last_correct_at: datetime | None
    due_date: date
    """In the learner's time zone."""
    due_in_days: int
    """0 when the item is due today or overdue."""
