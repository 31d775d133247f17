"""Reads of questions as editors see them, drafts and archived ones included."""

from collections import Counter
from typing import Annotated, Literal

from pydantic import BaseModel, StringConstraints
from sqlalchemy import ColumnElement, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.paging import ResultPage, TableRow, fetch_page
from santaku.content.models import ChapterRecord, QuestionRecord, QuestionStatus, SectionRecord
from santaku.errors import QuestionNotFoundError
from santaku.schemas import NO_NUL_PATTERN

QueryText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=NO_NUL_PATTERN)
]

IS_ACTIVE = QuestionRecord.status != "archived"
AUDIO_STATE = case(
    (QuestionRecord.audio_filename.is_(None), "missing"),
    (QuestionRecord.audio_sentence != QuestionRecord.full_sentence, "stale"),
    else_="current",
).label("audio_state")
SEARCHED_TEXT = func.concat_ws(
    "\n",
    QuestionRecord.id,
    QuestionRecord.sentence,
    QuestionRecord.full_sentence,
    func.array_to_string(QuestionRecord.choices + QuestionRecord.choice_notes, "\n"),
    QuestionRecord.translation_ja,
    QuestionRecord.grammar_point,
    QuestionRecord.explanation,
    QuestionRecord.source,
)
SELECT_QUESTIONS = (
    select(QuestionRecord.__table__, SectionRecord.chapter_id, AUDIO_STATE)
    .outerjoin_from(QuestionRecord, SectionRecord)
    .outerjoin(ChapterRecord)
    .order_by(
        ChapterRecord.order,
        SectionRecord.order,
        QuestionRecord.publish_date,
        QuestionRecord.order,
        QuestionRecord.id,
    )
)


class QuestionFilter(BaseModel):
    """The query of the question list. An empty value does not filter."""

    q: QueryText = ""
    group: QueryText = ""
    """A chapter id, "daily" or "unscheduled"."""
    status: QuestionStatus | Literal[""] = ""
    """Archived questions are listed only on request."""
    audio: Literal["", "current", "missing", "stale"] = ""
    page: int = 1

    @property
    def is_empty(self) -> bool:
        return not (self.q or self.group or self.status or self.audio)


def match_words(query: str) -> list[ColumnElement[bool]]:
    return [SEARCHED_TEXT.icontains(word, autoescape=True) for word in query.split()]


def match_group(group: str) -> ColumnElement[bool]:
    if group == "daily":
        return QuestionRecord.kind == "daily"
    if group == "unscheduled":
        return (QuestionRecord.kind == "daily") & QuestionRecord.publish_date.is_(None)
    return SectionRecord.chapter_id == group


async def search_questions(connection: AsyncConnection, query: QuestionFilter) -> ResultPage:
    statement = SELECT_QUESTIONS.where(
        QuestionRecord.status == query.status if query.status else IS_ACTIVE,
        *match_words(query.q),
    )
    if query.group:
        statement = statement.where(match_group(query.group))
    if query.audio:
        statement = statement.where(literal(query.audio) == AUDIO_STATE)
    return await fetch_page(connection, statement, query.page)


async def list_questions_without_audio(connection: AsyncConnection, page_number: int) -> ResultPage:
    statement = SELECT_QUESTIONS.where(IS_ACTIVE, AUDIO_STATE != "current")
    return await fetch_page(connection, statement, page_number)


async def get_question(connection: AsyncConnection, question_id: str) -> TableRow:
    result = await connection.execute(SELECT_QUESTIONS.where(QuestionRecord.id == question_id))
    question = result.first()
    if question is None:
        raise QuestionNotFoundError(question_id)
    return question


async def count_audio_states(connection: AsyncConnection) -> Counter[str]:
    rows = await connection.execute(
        select(AUDIO_STATE, func.count()).where(IS_ACTIVE).group_by(AUDIO_STATE)
    )
    return Counter(dict(rows.all()))
