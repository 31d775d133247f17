from fastapi import APIRouter

from santaku.auth.learner import CurrentLearner
from santaku.daily import service
from santaku.daily.schemas import DailyQuestion, PracticeEntry

router = APIRouter(prefix="/daily")


@router.get("/today")
async def get_daily_question(learner: CurrentLearner) -> DailyQuestion | None:
    """Return today's question (JST), else the previous one, else null."""
    return await service.find_daily_question(learner)


@router.get("/practice")
async def list_practice_entries(learner: CurrentLearner) -> list[PracticeEntry]:
    """Return the daily questions from the learner's join date, newest first."""
    return await service.list_practice_entries(learner)
