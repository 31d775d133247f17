from datetime import date

from sqlalchemy import bindparam, func, select

from santaku.auth.learner import Learner
from santaku.content.access import is_chapter_locked
from santaku.content.catalog import CatalogSection
from santaku.progress.models import StudyDay
from santaku.progress.results import Results, load_results
from santaku.progress.resume import find_resume_point
from santaku.progress.schemas import Progress, SectionAccuracy
from santaku.progress.sections import find_low_accuracy_sections
from santaku.progress.streak import compute_streak

SELECT_STUDY_DAYS = select(func.array_agg(StudyDay.day)).where(
    StudyDay.user_id == bindparam("user_id")
)


def describe_section(
    learner: Learner, section: CatalogSection, results: Results
) -> SectionAccuracy:
    chapter = learner.catalog.chapters[section.chapter_id]
    score = results.get_score(section.question_ids)
    return SectionAccuracy(
        id=section.id,
        chapter_id=chapter.id,
        chapter_order=chapter.order,
        title=section.title,
        title_en=section.title_en,
        answered_count=score.answered_count,
        correct_count=score.correct_count,
        is_locked=is_chapter_locked(learner, chapter),
    )


async def load_study_days(learner: Learner) -> list[date]:
    days = await learner.connection.scalar(SELECT_STUDY_DAYS, {"user_id": learner.id})
    return sorted(days or ())


async def load_progress(learner: Learner) -> Progress:
    today = learner.get_local_date(learner.now)
    study_days = await load_study_days(learner)
    streak = compute_streak(study_days, today)
    results = await load_results(learner)
    sections = find_low_accuracy_sections(learner.catalog.chapters.values(), results)
    return Progress(
        today=today,
        current_streak=streak.current,
        longest_streak=streak.longest,
        study_days=study_days,
        answered_count=len(results.correct_ids) + len(results.wrong_ids),
        correct_count=len(results.correct_ids),
        low_accuracy_sections=[describe_section(learner, section, results) for section in sections],
        resume=await find_resume_point(learner),
    )
