from functools import lru_cache

from santaku.auth.learner import Learner
from santaku.content.access import is_chapter_locked
from santaku.content.catalog import CatalogChapter
from santaku.content.schemas import Chapter, ChapterDetail, QuestionResult, Section
from santaku.progress.results import Results, Score, load_latest_answers, load_results
from santaku.progress.resume import find_resume_index

MASTERY_PERCENT = 90


def summarize_chapter(learner: Learner, chapter: CatalogChapter, results: Results) -> Chapter:
    score = results.get_score(chapter.question_ids)
    return build_summary(chapter, score, is_chapter_locked(learner, chapter))


# Most learners share their score in most chapters, and building 18 models is a tenth of a request.
@lru_cache(maxsize=2048)
def build_summary(chapter: CatalogChapter, score: Score, is_locked: bool) -> Chapter:
    question_count = len(chapter.questions)
    return Chapter(
        id=chapter.id,
        order=chapter.order,
        title=chapter.title,
        title_en=chapter.title_en,
        is_free=chapter.is_free,
        is_locked=is_locked,
        is_mastered=0 < question_count * MASTERY_PERCENT <= score.correct_count * 100,
        question_count=question_count,
        answered_count=score.answered_count,
        correct_count=score.correct_count,
    )


async def list_chapters(learner: Learner) -> list[Chapter]:
    results = await load_results(learner)
    return [
        summarize_chapter(learner, chapter, results)
        for chapter in learner.catalog.chapters.values()
    ]


async def describe_chapter(learner: Learner, chapter: CatalogChapter) -> ChapterDetail:
    summary = summarize_chapter(learner, chapter, await load_results(learner))
    answers = await load_latest_answers(learner, chapter.question_ids)
    sections = [
        Section(
            id=section.id,
            order=section.order,
            title=section.title,
            title_en=section.title_en,
            questions=[
                QuestionResult(id=question.id, verdict=answers[question.id].verdict)
                for question in section.questions
            ],
        )
        for section in chapter.sections
    ]
    return ChapterDetail(
        **summary.model_dump(),
        sections=sections,
        resume_index=await find_resume_index(learner, chapter),
    )
