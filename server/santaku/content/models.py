from datetime import date, datetime
from typing import Literal, get_args

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, false, true
from sqlalchemy.orm import Mapped, mapped_column

from santaku.content.schemas import QuestionKind
from santaku.database import Base, restrict_values

QuestionStatus = Literal["draft", "published", "archived"]


class ContentRevision(Base):
    """One row, which triggers increment on every write to a chapter, section or question."""

    __tablename__ = "content_revision"
    __table_args__ = (CheckConstraint("id", name="single_row"),)

    id: Mapped[bool] = mapped_column(primary_key=True, server_default=true())
    revision: Mapped[int] = mapped_column(BigInteger)


class EditableContent:
    is_edited: Mapped[bool] = mapped_column(server_default=false(), sort_order=1)
    """Set by an editor's change. Seeding does not touch such a row."""


class ChapterRecord(EditableContent, Base):
    __tablename__ = "chapters"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(unique=True)
    title: Mapped[str]
    title_en: Mapped[str]


class SectionRecord(EditableContent, Base):
    __tablename__ = "sections"

    id: Mapped[str] = mapped_column(primary_key=True)
    chapter_id: Mapped[str] = mapped_column(ForeignKey("chapters.id"))
    order: Mapped[int]
    title: Mapped[str]
    title_en: Mapped[str]


class QuestionRecord(EditableContent, Base):
    """Questions are archived, never deleted, because attempts refer to them."""

    __tablename__ = "questions"
    __table_args__ = (
        restrict_values("kind", get_args(QuestionKind)),
        restrict_values("status", get_args(QuestionStatus)),
        CheckConstraint("(kind = 'topic') = (section_id IS NOT NULL)", name="section"),
        CheckConstraint("kind = 'topic' OR source IS NOT NULL", name="source"),
        CheckConstraint("kind = 'daily' OR publish_date IS NULL", name="publish_date"),
        CheckConstraint("cardinality(choices) = 3", name="choices"),
        CheckConstraint("cardinality(choice_notes) = 3", name="choice_notes"),
        CheckConstraint("correct_index BETWEEN 0 AND 2", name="correct_index"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    status: Mapped[str]
    section_id: Mapped[str | None] = mapped_column(ForeignKey("sections.id"))
    order: Mapped[int]
    sentence: Mapped[str]
    choices: Mapped[list[str]]
    correct_index: Mapped[int]
    choice_notes: Mapped[list[str]]
    full_sentence: Mapped[str] = mapped_column(
        Computed("replace(sentence, '___', choices[correct_index + 1])", persisted=True)
    )
    translation_ja: Mapped[str]
    explanation: Mapped[str]
    grammar_point: Mapped[str]
    source: Mapped[str | None]
    publish_date: Mapped[date | None] = mapped_column(unique=True)
    was_shown: Mapped[bool] = mapped_column(server_default=false())
    """Set when a daily question loses a date that had begun, so that late answers still count."""
    choices_changed_at: Mapped[datetime | None]
    """Answer statistics count only later attempts."""
    audio_filename: Mapped[str | None]
    audio_sentence: Mapped[str | None]
    """What the audio says. The audio is stale when this differs from `full_sentence`."""
    audio_version: Mapped[int] = mapped_column(server_default="0")
    version: Mapped[int] = mapped_column(server_default="1")
    """Incremented by every change, so that an import can detect an edit after its preview."""
