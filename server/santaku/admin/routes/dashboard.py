from fastapi import APIRouter, Response

from santaku.admin.editor_page import CurrentPage, Transaction
from santaku.admin.question_search import count_audio_states
from santaku.admin.reports import list_reports
from santaku.admin.schedule import list_days

DAYS_AFTER_TODAY = 7

router = APIRouter()


@router.get("/")
async def show_dashboard(page: CurrentPage, connection: Transaction) -> Response:
    return page.render(
        "dashboard.html",
        days=await list_days(connection, page.today, 1 + DAYS_AFTER_TODAY),
        audio_counts=await count_audio_states(connection),
        reports=await list_reports(connection, "open"),
    )
