"""Which content exists for a learner, and which of it the learner may read."""

from santaku.auth.learner import Learner
from santaku.content.catalog import CatalogChapter
from santaku.content.schemas import Question
from santaku.errors import NotFoundError, QuestionNotFoundError, SubscriptionRequiredError


def is_chapter_locked(learner: Learner, chapter: CatalogChapter) -> bool:
    return not (chapter.is_free or learner.is_entitled)


def list_open_chapters(learner: Learner) -> list[CatalogChapter]:
    return [
        chapter
        for chapter in learner.catalog.chapters.values()
        if chapter.questions and not is_chapter_locked(learner, chapter)
    ]


def check_chapter_access(learner: Learner, chapter_id: str) -> CatalogChapter:
    chapter = learner.catalog.chapters.get(chapter_id)
    if chapter is None:
        raise NotFoundError(f"Chapter {chapter_id!r} does not exist.")
    if is_chapter_locked(learner, chapter):
        raise SubscriptionRequiredError
    return chapter


def has_date_begun(learner: Learner, question: Question) -> bool:
    if question.kind == "topic":
        return True
    return question.publish_date is not None and question.publish_date <= learner.jst_date


def find_released_question(learner: Learner, question_id: str) -> Question | None:
    """Return a question that learners could have seen, which is what a write may refer to."""
    question = learner.catalog.questions.get(question_id)
    if question is None:
        return None
    was_released = (
        has_date_begun(learner, question) or question_id in learner.catalog.previously_shown_ids
    )
    return question if was_released else None


def find_current_question(learner: Learner, question_id: str) -> Question | None:
    """Return a question that is in service now, whether or not it is locked."""
    question = learner.catalog.questions.get(question_id)
    if question is None or question_id in learner.catalog.archived_ids:
        return None
    return question if has_date_begun(learner, question) else None


def require_question(question: Question | None, question_id: str) -> Question:
    if question is None:
        raise QuestionNotFoundError(question_id)
    return question


def is_question_locked(learner: Learner, question: Question) -> bool:
    if learner.is_entitled:
        return False
    if question.chapter_id is not None:
        return is_chapter_locked(learner, learner.catalog.chapters[question.chapter_id])
    shown = learner.catalog.find_daily_question(learner.jst_date)
    return shown is None or shown.question.id != question.id


def check_question_access(learner: Learner, question_id: str) -> Question:
    question = require_question(find_current_question(learner, question_id), question_id)
    if is_question_locked(learner, question):
        raise SubscriptionRequiredError
    return question
