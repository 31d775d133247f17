from calendar import monthrange
from datetime import date, timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, Response
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin import schedule
from santaku.admin.editor_page import CurrentPage, EditorPage, Transaction
from santaku.admin.paging import PageNumber
from santaku.admin.question_search import QueryText
from santaku.content.field_errors import InvalidQuestionError
from santaku.content.question_input import PublishDate
from santaku.schemas import ContentId

MONTH_PATTERN = r"^20[0-9]{2}-(0[1-9]|1[0-2])$"

router = APIRouter(prefix="/schedule")


async def parse_month(
    page: CurrentPage, month: Annotated[str | None, Query(pattern=MONTH_PATTERN)] = None
) -> date:
    return date.fromisoformat(f"{month}-01") if month else page.today.replace(day=1)


MonthStart = Annotated[date, Depends(parse_month)]


def count_month_days(month_start: date) -> int:
    return monthrange(month_start.year, month_start.month)[1]


@router.get("")
async def show_month(page: CurrentPage, connection: Transaction, start: MonthStart) -> Response:
    days = await schedule.list_days(connection, start, count_month_days(start))
    return page.render(
        "schedule.html",
        days=days,
        previous_month=start - timedelta(days=1),
        next_month=start + timedelta(days=len(days)),
        available_count=await schedule.count_unused_questions(connection),
    )


@router.post("/fill")
async def fill_month(page: CurrentPage, connection: Transaction, start: MonthStart) -> Response:
    count = await schedule.fill_empty_days(connection, start, count_month_days(start), page.now)
    message = page.translate("schedule.filled", count=count)
    return page.redirect(f"/schedule?month={start:%Y-%m}", message)


async def render_day(
    page: EditorPage,
    connection: AsyncConnection,
    day: date,
    keyword: str = "",
    page_number: int = 1,
    error: str | None = None,
) -> Response:
    return page.render(
        "schedule_day.html",
        HTTPStatus.CONFLICT if error else HTTPStatus.OK,
        day=await schedule.get_day(connection, day),
        candidates=await schedule.list_candidates(
            connection, day, page.today, keyword, page_number
        ),
        keyword=keyword,
        error=error,
    )


@router.get("/{day}")
async def show_day(
    page: CurrentPage,
    connection: Transaction,
    day: PublishDate,
    q: QueryText = "",
    page_number: PageNumber = 1,
) -> Response:
    return await render_day(page, connection, day, q, page_number)


@router.post("/{day}")
async def assign_day(
    page: CurrentPage,
    connection: Transaction,
    day: PublishDate,
    question_id: Annotated[ContentId | None, Form()] = None,
    replaced_id: Annotated[ContentId | None, Form()] = None,
) -> Response:
    try:
        await schedule.assign_day(connection, day, question_id, replaced_id, page.now)
    except schedule.ScheduleConflictError:
        return await render_day(page, connection, day, error=page.translate("schedule.conflict"))
    except InvalidQuestionError as error:
        message = error.errors[0].message.get_text(page.locale)
        return await render_day(page, connection, day, error=message)
    message = page.translate(
        "schedule.assigned" if question_id else "schedule.removed", date=page.format_date(day)
    )
    return page.redirect(f"/schedule?month={day:%Y-%m}", message)
