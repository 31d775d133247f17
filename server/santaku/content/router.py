from typing import Annotated

from fastapi import APIRouter, Path, Response

from santaku.auth.learner import AutocommitLearner
from santaku.content import service
from santaku.content.access import check_chapter_access, check_question_access
from santaku.content.schemas import Chapter, ChapterDetail, Question
from santaku.schemas import ContentId

IdInPath = Annotated[ContentId, Path(alias="id")]

router = APIRouter()


@router.get("/chapters")
async def list_chapters(learner: AutocommitLearner) -> list[Chapter]:
    return await service.list_chapters(learner)


@router.get("/chapters/{id}")
async def get_chapter(learner: AutocommitLearner, chapter_id: IdInPath) -> ChapterDetail:
    return await service.describe_chapter(learner, check_chapter_access(learner, chapter_id))


@router.get("/chapters/{id}/questions", response_model=list[Question])
async def list_chapter_questions(learner: AutocommitLearner, chapter_id: IdInPath) -> Response:
    """Return whole questions, so that a run needs no further request."""
    chapter = check_chapter_access(learner, chapter_id)
    return Response(chapter.questions_json, media_type="application/json")


@router.get("/questions/{id}")
async def get_question(learner: AutocommitLearner, question_id: IdInPath) -> Question:
    return check_question_access(learner, question_id)
