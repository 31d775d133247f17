"""An in-memory snapshot of the content, reloaded when the content revision changes.

Authentication reads the revision on every request, so an edit reaches every API process on
its next request.
"""

import asyncio
from bisect import bisect_right
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from pydantic import TypeAdapter
from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.content.models import ChapterRecord, QuestionRecord, SectionRecord
from santaku.content.schemas import Question

FREE_CHAPTER_ORDER = 1
QUESTION_LIST_ADAPTER = TypeAdapter(list[Question])

SELECT_QUESTIONS = (
    select(
        QuestionRecord.__table__,
        SectionRecord.chapter_id,
        case(
            (
                QuestionRecord.audio_sentence == QuestionRecord.full_sentence,
                "/audio/" + QuestionRecord.audio_filename,
            )
        ).label("audio_url"),
    )
    .outerjoin_from(QuestionRecord, SectionRecord)
    .where(QuestionRecord.status != "draft")
    .order_by(QuestionRecord.order, QuestionRecord.id)
)


@dataclass(frozen=True)
class CatalogSection:
    id: str
    chapter_id: str
    order: int
    title: str
    title_en: str
    questions: list[Question]

    @cached_property
    def question_ids(self) -> frozenset[str]:
        return frozenset(question.id for question in self.questions)


@dataclass(frozen=True, eq=False)
class CatalogChapter:
    id: str
    order: int
    title: str
    title_en: str
    sections: list[CatalogSection]

    @property
    def is_free(self) -> bool:
        return self.order == FREE_CHAPTER_ORDER

    @cached_property
    def questions(self) -> list[Question]:
        return [question for section in self.sections for question in section.questions]

    @cached_property
    def question_ids(self) -> frozenset[str]:
        return frozenset(question.id for question in self.questions)

    @cached_property
    def questions_json(self) -> bytes:
        return QUESTION_LIST_ADAPTER.dump_json(self.questions, by_alias=True)


@dataclass(frozen=True)
class ScheduledQuestion:
    date: date
    question: Question


@dataclass(frozen=True)
class Catalog:
    revision: int
    chapters: dict[str, CatalogChapter]
    """In study order, with their published questions."""
    schedule: list[ScheduledQuestion]
    """Published daily questions, oldest first, future dates included."""
    questions: dict[str, Question]
    """Every question that is not a draft."""
    archived_ids: frozenset[str]
    previously_shown_ids: frozenset[str]

    def count_daily_questions(self, today: date) -> int:
        return bisect_right(self.schedule, today, key=lambda entry: entry.date)

    def list_daily_questions(self, today: date) -> list[ScheduledQuestion]:
        """Return the schedule up to and including `today`, oldest first."""
        return self.schedule[: self.count_daily_questions(today)]

    def find_daily_question(self, today: date) -> ScheduledQuestion | None:
        """Return the question of `today`, or the one carried over from an earlier date."""
        count = self.count_daily_questions(today)
        return self.schedule[count - 1] if count else None


class CatalogCache:
    def __init__(self) -> None:
        self._catalog: Catalog | None = None
        self._lock = asyncio.Lock()

    async def get_catalog(self, connection: AsyncConnection, revision: int) -> Catalog:
        async with self._lock:
            if self._catalog is None or self._catalog.revision != revision:
                self._catalog = await load_catalog(connection, revision)
            return self._catalog


async def load_catalog(connection: AsyncConnection, revision: int) -> Catalog:
    rows = (await connection.execute(SELECT_QUESTIONS)).all()
    questions = {row.id: Question.model_validate(row._asdict()) for row in rows}
    published = [questions[row.id] for row in rows if row.status == "published"]
    schedule = [
        ScheduledQuestion(question.publish_date, question)
        for question in published
        if question.publish_date
    ]
    return Catalog(
        revision=revision,
        chapters=await load_chapters(connection, published),
        schedule=sorted(schedule, key=lambda entry: entry.date),
        questions=questions,
        archived_ids=frozenset(row.id for row in rows if row.status == "archived"),
        previously_shown_ids=frozenset(row.id for row in rows if row.was_shown),
    )


async def load_chapters(
    connection: AsyncConnection, questions: list[Question]
) -> dict[str, CatalogChapter]:
    questions_by_section = defaultdict(list)
    for question in questions:
        questions_by_section[question.section_id].append(question)

    sections_by_chapter = defaultdict(list)
    for row in await connection.execute(
        select(SectionRecord.__table__).order_by(SectionRecord.order)
    ):
        sections_by_chapter[row.chapter_id].append(
            CatalogSection(
                row.id,
                row.chapter_id,
                row.order,
                row.title,
                row.title_en,
                questions_by_section[row.id],
            )
        )

    chapter_rows = await connection.execute(
        select(ChapterRecord.__table__).order_by(ChapterRecord.order)
    )
    return {
        row.id: CatalogChapter(
            row.id, row.order, row.title, row.title_en, sections_by_chapter[row.id]
        )
        for row in chapter_rows
    }
