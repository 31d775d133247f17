from datetime import date
from typing import Literal

from santaku.schemas import ApiModel

QuestionKind = Literal["topic", "daily"]
Verdict = Literal["correct", "wrong", "timeout"]


class Question(ApiModel):
    id: str
    kind: QuestionKind
    chapter_id: str | None
    section_id: str | None
    sentence: str
    """Has one blank, written as three underscores."""
    choices: list[str]
    correct_index: int
    choice_notes: list[str]
    """One per choice. A note can be empty."""
    full_sentence: str
    translation_ja: str
    explanation: str
    """Markdown."""
    grammar_point: str
    audio_url: str | None
    """Relative to the API address. Null when the current sentence has no audio."""
    audio_version: int
    source: str | None
    publish_date: date | None


class Chapter(ApiModel):
    id: str
    order: int
    title: str
    title_en: str
    is_free: bool
    is_locked: bool
    is_mastered: bool
    question_count: int
    answered_count: int
    correct_count: int
    """Distinct questions whose latest attempt is correct."""


class QuestionResult(ApiModel):
    id: str
    verdict: Verdict | None
    """Of the latest attempt. Null when the question is unanswered."""


class Section(ApiModel):
    id: str
    order: int
    title: str
    title_en: str
    questions: list[QuestionResult]


class ChapterDetail(Chapter):
    sections: list[Section]
    resume_index: int
    """Index in the chapter's questions at which "Start in order" continues."""
