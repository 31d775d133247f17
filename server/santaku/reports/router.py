from http import HTTPStatus

from fastapi import APIRouter

from santaku.auth.learner import CurrentLearner
from santaku.content.router import IdInPath
from santaku.reports import service
from santaku.reports.schemas import ProblemReport

router = APIRouter()


@router.post("/questions/{id}/reports", status_code=HTTPStatus.NO_CONTENT)
async def report_problem(
    learner: CurrentLearner, question_id: IdInPath, report: ProblemReport
) -> None:
    await service.store_report(learner, question_id, report)
