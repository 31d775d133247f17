from fastapi import APIRouter

from santaku.attempts import service
from santaku.attempts.schemas import AttemptBatch, AttemptResult
from santaku.auth.learner import AutocommitLearner

router = APIRouter()


@router.post("/attempts")
async def upload_attempts(learner: AutocommitLearner, batch: AttemptBatch) -> list[AttemptResult]:
    """Store attempts idempotently and return one result for each, in the same order."""
    return await service.store_attempts(learner, batch.attempts)
