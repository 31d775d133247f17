"""The calendar of daily questions. `santaku.content.changes` has the rules for their dates."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.paging import ResultPage, TableRow, fetch_page
from santaku.admin.question_search import SELECT_QUESTIONS, match_words
from santaku.clock import get_jst_date
from santaku.content.editing import set_publish_dates
from santaku.content.models import QuestionRecord
from santaku.content.storage import lock_content
from santaku.errors import AppError

IS_SCHEDULABLE = (QuestionRecord.kind == "daily") & (QuestionRecord.status == "published")
IS_UNUSED = IS_SCHEDULABLE & QuestionRecord.publish_date.is_(None) & ~QuestionRecord.was_shown


class ScheduleConflictError(AppError):
    status = HTTPStatus.CONFLICT
    code = "schedule_conflict"


@dataclass(frozen=True)
class ScheduleDay:
    date: date
    question: TableRow | None


async def list_days(connection: AsyncConnection, first: date, day_count: int) -> list[ScheduleDay]:
    dates = [first + timedelta(days=offset) for offset in range(day_count)]
    rows = await connection.execute(SELECT_QUESTIONS.where(QuestionRecord.publish_date.in_(dates)))
    questions = {row.publish_date: row for row in rows}
    return [ScheduleDay(day, questions.get(day)) for day in dates]


async def get_day(connection: AsyncConnection, day: date) -> ScheduleDay:
    return (await list_days(connection, day, 1))[0]


async def count_unused_questions(connection: AsyncConnection) -> int:
    return (await connection.execute(select(func.count()).where(IS_UNUSED))).scalar_one()


def match_candidates(day: date, today: date) -> ColumnElement[bool]:
    publish_date = QuestionRecord.publish_date
    return IS_SCHEDULABLE & (
        publish_date.is_(None) | (publish_date > today) & (publish_date != day)
    )


async def list_candidates(
    connection: AsyncConnection, day: date, today: date, keyword: str, page_number: int
) -> ResultPage:
    """Return the questions that can take `day`: unscheduled ones first, then the latest dates."""
    statement = (
        SELECT_QUESTIONS.where(match_candidates(day, today), *match_words(keyword))
        .order_by(None)
        .order_by(
            QuestionRecord.publish_date.desc().nulls_first(),
            QuestionRecord.order.desc(),
            QuestionRecord.id,
        )
    )
    return await fetch_page(connection, statement, page_number)


async def assign_day(
    connection: AsyncConnection,
    day: date,
    question_id: str | None,
    replaced_id: str | None,
    now: datetime,
) -> None:
    """Put `question_id`, or nothing, on `day`, provided that it still has `replaced_id`."""
    await lock_content(connection)
    current = (await get_day(connection, day)).question
    if (current.id if current else None) != replaced_id:
        raise ScheduleConflictError(f"The question of {day} is not {replaced_id!r}.")
    dates: dict[str, date | None] = {replaced_id: None} if replaced_id else {}
    if question_id:
        is_candidate = select(match_candidates(day, get_jst_date(now)))
        if not await connection.scalar(is_candidate.where(QuestionRecord.id == question_id)):
            raise ScheduleConflictError(f"Question {question_id!r} can no longer take {day}.")
        dates[question_id] = day
    await set_publish_dates(connection, dates, now)


async def fill_empty_days(
    connection: AsyncConnection, first: date, day_count: int, now: datetime
) -> int:
    """Schedule unused questions, oldest first, on days that have not passed. Return how many."""
    await lock_content(connection)
    empty_dates = [
        day.date
        for day in await list_days(connection, first, day_count)
        if day.question is None and day.date >= get_jst_date(now)
    ]
    question_ids = await connection.scalars(
        select(QuestionRecord.id)
        .where(IS_UNUSED)
        .order_by(QuestionRecord.order, QuestionRecord.id)
        .limit(len(empty_dates))
    )
    dates = dict(zip(question_ids, empty_dates, strict=False))
    await set_publish_dates(connection, dates, now)
    return len(dates)
