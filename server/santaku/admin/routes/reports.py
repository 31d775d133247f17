from typing import Annotated

from fastapi import APIRouter, Path, Response

from santaku.admin.editor_page import CurrentPage, Transaction
from santaku.admin.paging import PageNumber
from santaku.admin.question_search import QueryText
from santaku.admin.reports import ReportState, list_reports, set_resolved_time

MAX_INTEGER = 2**31 - 1

ReportId = Annotated[int, Path(ge=1, le=MAX_INTEGER)]

router = APIRouter(prefix="/reports")


@router.get("")
async def show_reports(
    page: CurrentPage,
    connection: Transaction,
    state: ReportState = "open",
    question: QueryText = "",
    page_number: PageNumber = 1,
) -> Response:
    reports = await list_reports(connection, state, page_number, question)
    return page.render("reports.html", state=state, question_id=question, reports=reports)


@router.post("/{report_id}/resolve")
async def resolve_report(
    page: CurrentPage, connection: Transaction, report_id: ReportId
) -> Response:
    await set_resolved_time(connection, report_id, page.now)
    return page.redirect(f"/reports?{page.request.url.query}", page.translate("reports.resolved"))


@router.post("/{report_id}/reopen")
async def reopen_report(
    page: CurrentPage, connection: Transaction, report_id: ReportId
) -> Response:
    await set_resolved_time(connection, report_id, None)
    return page.redirect(f"/reports?{page.request.url.query}", page.translate("reports.reopened"))
