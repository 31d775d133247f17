from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from santaku.auth.learner import CurrentLearner
from santaku.review import service
from santaku.review.schemas import ReviewItem, ReviewItemUpdate, ReviewSummaryItem
from santaku.schemas import ContentId

QuestionIdInPath = Annotated[ContentId, Path(alias="questionId")]

router = APIRouter(prefix="/review")


@router.get("")
async def list_review_items(learner: CurrentLearner) -> list[ReviewItem]:
    """Return the stored questions, earliest due first. Needs an entitlement."""
    return await service.list_items(learner)


@router.get("/summary")
async def get_review_summary(learner: CurrentLearner) -> list[ReviewSummaryItem]:
    """Return what the badge and the toggle need. Needs no entitlement."""
    return await service.list_summary(learner)


@router.put("/{questionId}", status_code=HTTPStatus.NO_CONTENT)
async def add_review_item(
    learner: CurrentLearner, question_id: QuestionIdInPath, update: ReviewItemUpdate
) -> None:
    await service.add_item(learner, question_id, update.reason)


@router.delete("/{questionId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_review_item(learner: CurrentLearner, question_id: QuestionIdInPath) -> None:
    await service.remove_item(learner, question_id)
