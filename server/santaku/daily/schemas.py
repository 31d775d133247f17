from datetime import date

from santaku.content.schemas import Question, Verdict
from santaku.schemas import ApiModel


class DailyQuestion(ApiModel):
    date: date
    """The question's own date (JST), which is before today when it is carried over."""
    question: Question
    verdict: Verdict | None
    """Of the latest attempt. Null when the question is unanswered."""
    chosen_index: int | None


class PracticeEntry(ApiModel):
    id: str
    """The question's id. `GET /questions/{id}` returns the whole question."""
    date: date
    source: str | None
    sentence: str
    verdict: Verdict | None
    is_today: bool
    """True for the question now shown on Home, which is free."""
    is_locked: bool
