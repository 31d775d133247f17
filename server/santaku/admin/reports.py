"""Learners' problem reports. Editors never see who sent one."""

from datetime import datetime
from typing import Literal

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.paging import ResultPage, fetch_page
from santaku.content.models import QuestionRecord
from santaku.errors import NotFoundError
from santaku.reports.models import QuestionReport

ReportState = Literal["open", "resolved"]

IS_OPEN = QuestionReport.resolved_at.is_(None)
SELECT_REPORTS = (
    select(
        QuestionReport.id,
        QuestionReport.question_id,
        QuestionReport.category,
        QuestionReport.comment,
        QuestionReport.created_at,
        QuestionRecord.full_sentence,
    )
    .join(QuestionRecord)
    .order_by(QuestionReport.id.desc())
)


async def count_open_reports(connection: AsyncConnection) -> int:
    return (await connection.execute(select(func.count()).where(IS_OPEN))).scalar_one()


async def list_reports(
    connection: AsyncConnection,
    state: ReportState,
    page_number: int = 1,
    question_id: str | None = None,
) -> ResultPage:
    statement = SELECT_REPORTS.where(IS_OPEN if state == "open" else ~IS_OPEN)
    if question_id:
        statement = statement.where(QuestionReport.question_id == question_id)
    return await fetch_page(connection, statement, page_number)


async def set_resolved_time(
    connection: AsyncConnection, report_id: int, resolved_at: datetime | None
) -> None:
    result = await connection.execute(
        update(QuestionReport).where(QuestionReport.id == report_id).values(resolved_at=resolved_at)
    )
    if not result.rowcount:
        raise NotFoundError(f"Report {report_id} does not exist.")
