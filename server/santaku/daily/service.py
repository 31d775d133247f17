from santaku.auth.learner import Learner
from santaku.clock import get_jst_date
from santaku.content.access import check_question_access, is_question_locked
from santaku.daily.schemas import DailyQuestion, PracticeEntry
from santaku.progress.results import load_latest_answers


async def find_daily_question(learner: Learner) -> DailyQuestion | None:
    shown = learner.catalog.find_daily_question(learner.jst_date)
    if shown is None:
        return None
    question = check_question_access(learner, shown.question.id)
    answer = (await load_latest_answers(learner, [question.id]))[question.id]
    return DailyQuestion(
        date=shown.date, question=question, verdict=answer.verdict, chosen_index=answer.chosen_index
    )


async def list_practice_entries(learner: Learner) -> list[PracticeEntry]:
    schedule = learner.catalog.list_daily_questions(learner.jst_date)
    if not schedule:
        return []
    shown = schedule[-1]
    first_date = min(get_jst_date(learner.created_at), shown.date)
    entries = [entry for entry in reversed(schedule) if entry.date >= first_date]
    answers = await load_latest_answers(learner, [entry.question.id for entry in entries])
    return [
        PracticeEntry(
            id=entry.question.id,
            date=entry.date,
            source=entry.question.source,
            sentence=entry.question.sentence,
            verdict=answers[entry.question.id].verdict,
            is_today=entry is shown,
            is_locked=is_question_locked(learner, entry.question),
        )
        for entry in entries
    ]
