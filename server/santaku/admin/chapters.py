"""Titles of chapters and sections, and the order of a section's questions."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import Annotated, Literal

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import case, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.merging import FormValues
from santaku.admin.paging import TableRow
from santaku.admin.question_search import IS_ACTIVE, SELECT_QUESTIONS, get_question
from santaku.content.models import ChapterRecord, QuestionRecord, SectionRecord
from santaku.content.question_input import convert_error, limit_text
from santaku.content.storage import lock_content
from santaku.errors import NotFoundError
from santaku.schemas import Locale

MAX_TITLE_LENGTH = 80
TITLE_COLUMNS = ("title", "title_en")
TITLES_ADAPTER = TypeAdapter(dict[str, Annotated[str, limit_text(MAX_TITLE_LENGTH)]])

Direction = Literal["up", "down"]


@dataclass(frozen=True)
class ChapterOutline:
    chapter: TableRow
    sections: Sequence[TableRow]

    @property
    def titles(self) -> FormValues:
        return {
            f"{column}-{row.id}": getattr(row, column)
            for row in (self.chapter, *self.sections)
            for column in TITLE_COLUMNS
        }


async def list_chapters(connection: AsyncConnection) -> Sequence[TableRow]:
    result = await connection.execute(
        select(ChapterRecord.__table__, func.count().filter(IS_ACTIVE).label("question_count"))
        .outerjoin_from(ChapterRecord, SectionRecord)
        .outerjoin(QuestionRecord)
        .group_by(ChapterRecord.id)
        .order_by(ChapterRecord.order)
    )
    return result.all()


async def load_outline(connection: AsyncConnection, chapter_id: str) -> ChapterOutline:
    chapters = select(ChapterRecord.__table__).where(ChapterRecord.id == chapter_id)
    chapter = (await connection.execute(chapters)).first()
    if chapter is None:
        raise NotFoundError(f"Chapter {chapter_id!r} does not exist.")
    sections = await connection.execute(
        select(SectionRecord.__table__)
        .where(SectionRecord.chapter_id == chapter_id)
        .order_by(SectionRecord.order)
    )
    return ChapterOutline(chapter, sections.all())


async def list_chapter_questions(
    connection: AsyncConnection, chapter_id: str
) -> Sequence[TableRow]:
    statement = SELECT_QUESTIONS.where(SectionRecord.chapter_id == chapter_id, IS_ACTIVE)
    return (await connection.execute(statement)).all()


def find_title_errors(titles: FormValues, locale: Locale) -> FormValues:
    try:
        TITLES_ADAPTER.validate_python(titles)
    except ValidationError as error:
        field_errors = map(convert_error, error.errors())
        return {item.field: item.message.get_text(locale) for item in field_errors}
    return {}


async def store_titles(
    connection: AsyncConnection, outline: ChapterOutline, titles: FormValues
) -> None:
    for row in (outline.chapter, *outline.sections):
        model = ChapterRecord if row is outline.chapter else SectionRecord
        values = {column: titles[f"{column}-{row.id}"] for column in TITLE_COLUMNS}
        if any(value != getattr(row, column) for column, value in values.items()):
            await connection.execute(
                update(model).where(model.id == row.id).values(**values, is_edited=True)
            )


async def move_question(connection: AsyncConnection, question_id: str, direction: Direction) -> str:
    """Exchange the question with its neighbour in the section, and return its chapter id."""
    await lock_content(connection)
    question = await get_question(connection, question_id)
    if question.section_id is None or question.status == "archived":
        raise NotFoundError(f"Question {question_id!r} has no position in a section.")
    statement = SELECT_QUESTIONS.where(QuestionRecord.section_id == question.section_id, IS_ACTIVE)
    siblings = list(await connection.execute(statement))
    index = siblings.index(question)
    new_index = index + (-1 if direction == "up" else 1)
    if 0 <= new_index < len(siblings):
        # A seeded question can have the same order as one that an editor added.
        distinct_orders = accumulate(
            [row.order for row in siblings], lambda previous, order: max(order, previous + 1)
        )
        siblings.insert(new_index, siblings.pop(index))
        orders = {
            row.id: order
            for row, order in zip(siblings, distinct_orders, strict=True)
            if row.order != order
        }
        await connection.execute(
            update(QuestionRecord)
            .where(QuestionRecord.id.in_(orders))
            .values(
                order=case(orders, value=QuestionRecord.id),
                version=QuestionRecord.version + 1,
                is_edited=True,
            )
        )
    return str(question.chapter_id)
