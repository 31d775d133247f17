from datetime import timedelta

from sqlalchemy import func, insert, select

from santaku.accounts.service import lock_user
from santaku.auth.learner import Learner
from santaku.content.access import find_released_question, require_question
from santaku.errors import RateLimitedError
from santaku.reports.models import QuestionReport
from santaku.reports.schemas import ProblemReport

MAX_REPORTS_PER_DAY = 20


async def store_report(learner: Learner, question_id: str, report: ProblemReport) -> None:
    require_question(find_released_question(learner, question_id), question_id)
    await lock_user(learner.connection, learner.id)
    recent_reports = select(func.count()).where(
        QuestionReport.user_id == learner.id,
        QuestionReport.created_at > learner.now - timedelta(days=1),
    )
    if (await learner.connection.execute(recent_reports)).scalar_one() >= MAX_REPORTS_PER_DAY:
        raise RateLimitedError(f"The limit is {MAX_REPORTS_PER_DAY} reports in 24 hours.")
    await learner.connection.execute(
        insert(QuestionReport).values(
            user_id=learner.id,
            question_id=question_id,
            category=report.category,
            comment=report.comment,
            created_at=learner.now,
        )
    )
