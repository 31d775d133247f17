"""Where in-order study continues."""

from sqlalchemy import any_, bindparam, select

from santaku.auth.learner import Learner
from santaku.content.access import is_chapter_locked, list_open_chapters
from santaku.content.catalog import CatalogChapter
from santaku.progress.models import QuestionProgress
from santaku.progress.schemas import ResumePoint

# With ties: attempts from a phone whose clock is ahead are all clamped to the same time.
SELECT_LAST_ORDERED_IDS = (
    select(QuestionProgress.question_id)
    .where(
        QuestionProgress.user_id == bindparam("user_id"),
        QuestionProgress.answered_in_order_at.is_not(None),
    )
    .order_by(QuestionProgress.answered_in_order_at.desc())
    .fetch(1, with_ties=True)
)
SELECT_LAST_ORDERED_IDS_AMONG = SELECT_LAST_ORDERED_IDS.where(
    QuestionProgress.question_id == any_(bindparam("question_ids"))
)


async def find_next_index(learner: Learner, chapter: CatalogChapter) -> int:
    """Return the index after the last in-order answer, which can be the question count."""
    question_ids = [question.id for question in chapter.questions]
    last_ids = await learner.connection.scalars(
        SELECT_LAST_ORDERED_IDS_AMONG, {"user_id": learner.id, "question_ids": question_ids}
    )
    return max((question_ids.index(question_id) + 1 for question_id in last_ids), default=0)


async def find_resume_index(learner: Learner, chapter: CatalogChapter) -> int:
    next_index = await find_next_index(learner, chapter)
    return next_index if next_index < len(chapter.questions) else 0


async def find_resume_point(learner: Learner) -> ResumePoint | None:
    """Continue in the chapter last studied in order or, at its end, in the next open one."""
    last_id = await learner.connection.scalar(SELECT_LAST_ORDERED_IDS, {"user_id": learner.id})
    question = learner.catalog.questions.get(last_id) if last_id else None
    if question is None or question.chapter_id is None:
        return None

    chapter = learner.catalog.chapters[question.chapter_id]
    open_chapters = list_open_chapters(learner)
    if not open_chapters:
        return None
    if not is_chapter_locked(learner, chapter):
        next_index = await find_next_index(learner, chapter)
        if next_index < len(chapter.questions):
            return ResumePoint(chapter_id=chapter.id, resume_index=next_index)

    later_chapters = (candidate for candidate in open_chapters if candidate.order > chapter.order)
    next_chapter = next(later_chapters, open_chapters[0])
    return ResumePoint(
        chapter_id=next_chapter.id, resume_index=await find_resume_index(learner, next_chapter)
    )
