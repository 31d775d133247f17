from datetime import date

from santaku.schemas import ApiModel


class SectionAccuracy(ApiModel):
    id: str
    chapter_id: str
    chapter_order: int
    title: str
    title_en: str
    answered_count: int
    correct_count: int
    is_locked: bool


class ResumePoint(ApiModel):
    chapter_id: str
    resume_index: int
    """Index in the chapter's questions of the next one to answer."""


class Progress(ApiModel):
    today: date
    """In the learner's time zone."""
    current_streak: int
    """Consecutive study days that end today or yesterday."""
    longest_streak: int
    study_days: list[date]
    """Oldest first."""
    answered_count: int
    correct_count: int
    """Distinct questions, daily ones included, whose latest attempt is correct."""
    low_accuracy_sections: list[SectionAccuracy]
    """At most three, lowest accuracy first."""
    resume: ResumePoint | None
    """Where in-order study continues. Null before the first in-order answer."""
