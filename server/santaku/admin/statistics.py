"""How learners answer a question.

Only each learner's first attempt counts, because later ones follow the explanation. Attempts
from before a change of the choices do not count, because they answered other choices.
"""

from collections import Counter
from dataclasses import dataclass, field

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.attempts.models import AttemptRecord
from santaku.content.models import QuestionRecord


@dataclass(frozen=True)
class AnswerStatistics:
    counts: Counter[int | None] = field(default_factory=Counter)
    """Number of learners by chosen index. None is a timeout."""

    @property
    def learner_count(self) -> int:
        return self.counts.total()

    def get_percent(self, chosen_index: int | None) -> int:
        """Round half up, as the app does."""
        return int(100 * self.counts[chosen_index] / self.learner_count + 0.5)


async def load_statistics(
    connection: AsyncConnection, question_ids: list[str]
) -> dict[str, AnswerStatistics]:
    first_attempts = (
        select(AttemptRecord.question_id, AttemptRecord.chosen_index)
        .ext(distinct_on(AttemptRecord.question_id, AttemptRecord.user_id))
        .join(QuestionRecord)
        .where(
            AttemptRecord.question_id.in_(question_ids),
            or_(
                QuestionRecord.choices_changed_at.is_(None),
                AttemptRecord.created_at > QuestionRecord.choices_changed_at,
            ),
        )
        .order_by(AttemptRecord.question_id, AttemptRecord.user_id, AttemptRecord.created_at)
        .subquery()
    )
    rows = await connection.execute(
        select(first_attempts, func.count()).group_by(*first_attempts.columns)
    )
    statistics = {question_id: AnswerStatistics() for question_id in question_ids}
    for question_id, chosen_index, learner_count in rows:
        statistics[question_id].counts[chosen_index] = learner_count
    return statistics
