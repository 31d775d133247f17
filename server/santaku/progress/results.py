"""Reads of a learner's latest result per question."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import any_, bindparam, case, func, select

from santaku.auth.learner import Learner
from santaku.content.schemas import Verdict
from santaku.progress.models import QuestionProgress

IS_OWN_ROW = QuestionProgress.user_id == bindparam("user_id")

SELECT_ID_LISTS = select(
    func.json_agg(QuestionProgress.question_id).filter(QuestionProgress.correct),
    func.json_agg(QuestionProgress.question_id).filter(~QuestionProgress.correct),
).where(IS_OWN_ROW)

SELECT_LATEST_ANSWERS = select(
    QuestionProgress.question_id,
    QuestionProgress.chosen_index,
    case(
        (QuestionProgress.correct, "correct"),
        (QuestionProgress.chosen_index.is_(None), "timeout"),
        else_="wrong",
    ),
).where(IS_OWN_ROW, QuestionProgress.question_id == any_(bindparam("question_ids")))


class Score(NamedTuple):
    answered_count: int
    correct_count: int


@dataclass(frozen=True)
class Results:
    """The ids of a learner's answered questions, by their latest attempt."""

    correct_ids: frozenset[str]
    wrong_ids: frozenset[str]

    def get_score(self, question_ids: frozenset[str]) -> Score:
        correct_count = len(self.correct_ids & question_ids)
        return Score(correct_count + len(self.wrong_ids & question_ids), correct_count)


@dataclass(frozen=True)
class LatestAnswer:
    chosen_index: int | None = None
    verdict: Verdict | None = None


UNANSWERED = LatestAnswer()


async def load_results(learner: Learner) -> Results:
    result = await learner.connection.execute(SELECT_ID_LISTS, {"user_id": learner.id})
    correct_ids, wrong_ids = result.one()
    return Results(frozenset(correct_ids or ()), frozenset(wrong_ids or ()))


async def load_latest_answers(
    learner: Learner, question_ids: Collection[str]
) -> dict[str, LatestAnswer]:
    """Return an entry for each of `question_ids`."""
    rows = await learner.connection.execute(
        SELECT_LATEST_ANSWERS, {"user_id": learner.id, "question_ids": list(question_ids)}
    )
    return dict.fromkeys(question_ids, UNANSWERED) | {
        question_id: LatestAnswer(chosen_index, verdict)
        for question_id, chosen_index, verdict in rows
    }
