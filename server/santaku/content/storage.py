"""Reads and writes whole question rows, with one statement however many there are."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.content.models import ChapterRecord, ContentRevision, QuestionRecord, SectionRecord
from santaku.content.question_input import QuestionInput


class StoredQuestion(QuestionInput):
    """A row of the questions table. `QuestionRecord` documents the columns."""

    id: str
    order: int
    version: int = 1
    is_edited: bool = False
    was_shown: bool = False
    choices_changed_at: datetime | None = None
    audio_filename: str | None = None
    audio_sentence: str | None = None
    audio_version: int = 0


@dataclass(frozen=True)
class StoredSection:
    id: str
    order: int
    title: str
    title_en: str
    chapter_order: int
    chapter_title: str
    chapter_title_en: str


@dataclass(frozen=True)
class ContentSnapshot:
    sections: dict[str, StoredSection]
    questions: dict[str, StoredQuestion]
    """Topic questions in study order, then daily questions. Drafts are included."""


COLUMN_NAMES = list(StoredQuestion.model_fields)
QUESTION_LIST_ADAPTER = TypeAdapter(Sequence[StoredQuestion])

SELECT_SECTIONS = (
    select(
        SectionRecord.id,
        SectionRecord.order,
        SectionRecord.title,
        SectionRecord.title_en,
        ChapterRecord.order.label("chapter_order"),
        ChapterRecord.title.label("chapter_title"),
        ChapterRecord.title_en.label("chapter_title_en"),
    )
    .join_from(SectionRecord, ChapterRecord)
    .order_by(ChapterRecord.order, SectionRecord.order)
)
SELECT_QUESTIONS = select(*(QuestionRecord.__table__.c[name] for name in COLUMN_NAMES)).order_by(
    QuestionRecord.section_id, QuestionRecord.order, QuestionRecord.id
)

NEW_ROWS = func.json_populate_recordset(
    literal_column("NULL::questions"), cast(bindparam("rows", type_=Text), JSON)
).table_valued(*COLUMN_NAMES)
CLEAR_MOVED_DATES = (
    update(QuestionRecord)
    .where(
        QuestionRecord.id == NEW_ROWS.c.id,
        QuestionRecord.publish_date.is_distinct_from(NEW_ROWS.c.publish_date),
    )
    .values(publish_date=None)
)
INSERT_QUESTIONS = insert(QuestionRecord).from_select(COLUMN_NAMES, select(NEW_ROWS))
UPSERT_QUESTIONS = INSERT_QUESTIONS.on_conflict_do_update(
    index_elements=[QuestionRecord.id],
    set_={name: INSERT_QUESTIONS.excluded[name] for name in COLUMN_NAMES if name != "id"},
)


async def lock_content(connection: AsyncConnection) -> None:
    """Block other content writers until the transaction ends. Readers are not blocked."""
    await connection.execute(select(ContentRevision.id).with_for_update())


async def load_snapshot(connection: AsyncConnection) -> ContentSnapshot:
    section_rows = await connection.execute(SELECT_SECTIONS)
    question_rows = await connection.execute(SELECT_QUESTIONS)
    return ContentSnapshot(
        sections={row.id: StoredSection(*row) for row in section_rows},
        # Stored rows skip validation, so that a stricter rule never makes one unreadable.
        questions={
            row.id: StoredQuestion.model_construct(**row._asdict()) for row in question_rows
        },
    )


async def load_locked_snapshot(connection: AsyncConnection) -> ContentSnapshot:
    """Return a snapshot that stays current until the transaction ends."""
    await lock_content(connection)
    return await load_snapshot(connection)


async def store_questions(connection: AsyncConnection, questions: Sequence[StoredQuestion]) -> None:
    """Insert or replace `questions`, which must derive from a locked snapshot."""
    if not questions:
        return
    parameters = {"rows": QUESTION_LIST_ADAPTER.dump_json(questions).decode()}
    # The unique constraint is checked per row, so exchanged dates must be released first.
    await connection.execute(CLEAR_MOVED_DATES, parameters)
    await connection.execute(UPSERT_QUESTIONS, parameters)
