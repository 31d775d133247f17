from fastapi import APIRouter

from santaku.auth.learner import AutocommitLearner
from santaku.content.schemas import Question
from santaku.progress import drills, service
from santaku.progress.schemas import Progress

router = APIRouter()


@router.get("/progress")
async def get_progress(learner: AutocommitLearner) -> Progress:
    """Return the learner's own statistics. Needs no entitlement."""
    return await service.load_progress(learner)


@router.get("/drills/mixed")
async def get_mixed_drill(learner: AutocommitLearner) -> list[Question]:
    """Return up to 20 questions from the accessible chapters, in random order."""
    return await drills.build_mixed_drill(learner)


@router.get("/drills/low-accuracy")
async def get_low_accuracy_drill(learner: AutocommitLearner) -> list[Question]:
    """Return up to 10 questions from the three weakest accessible sections."""
    return await drills.build_low_accuracy_drill(learner)
