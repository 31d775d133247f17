import uuid
from datetime import timedelta
from importlib.resources import files

from pydantic_core import to_json
from sqlalchemy import text

from santaku.attempts.schemas import Attempt, AttemptResult, AttemptStatus
from santaku.auth.learner import Learner
from santaku.content.access import find_released_question
from santaku.content.schemas import Question

# A phone's clock can be wrong in either direction.
MAX_ATTEMPT_AGE = timedelta(days=365)

STORE_ATTEMPTS = text(files(__package__).joinpath("store_attempts.sql").read_text("utf-8"))


def find_chosen_index(attempt: Attempt, question: Question) -> int | None:
    if attempt.chosen_index is not None and attempt.chosen_text in question.choices:
        return question.choices.index(attempt.chosen_text)
    return attempt.chosen_index


def build_batch_row(
    learner: Learner, attempt: Attempt, question: Question, batch_index: int
) -> dict[str, object]:
    created_at = max(min(attempt.created_at, learner.now), learner.now - MAX_ATTEMPT_AGE)
    created_at = created_at.astimezone(learner.timezone)
    chosen_index = find_chosen_index(attempt, question)
    return {
        "batch_index": batch_index,
        "id": attempt.id,
        "question_id": question.id,
        "chosen_index": chosen_index,
        "correct": chosen_index == question.correct_index,
        "ms_taken": attempt.ms_taken,
        "mode": attempt.mode,
        "created_at": created_at,
        "study_day": created_at.date(),
        "is_in_order": attempt.mode == "order" and not attempt.is_retry,
    }


async def store_attempts(learner: Learner, attempts: list[Attempt]) -> list[AttemptResult]:
    """Store each attempt once, whatever the learner's current entitlement."""
    statuses: list[AttemptStatus] = []
    rows: dict[uuid.UUID, dict[str, object]] = {}
    index_by_id: dict[uuid.UUID, int] = {}
    for index, attempt in enumerate(attempts):
        question = find_released_question(learner, attempt.question_id)
        statuses.append("duplicate" if question else "rejected")
        if question and attempt.id not in rows:
            rows[attempt.id] = build_batch_row(learner, attempt, question, index)
            index_by_id[attempt.id] = index

    stored_ids = await learner.connection.scalars(
        STORE_ATTEMPTS, {"user_id": learner.id, "batch": to_json(list(rows.values())).decode()}
    )
    for attempt_id in stored_ids:
        statuses[index_by_id[attempt_id]] = "stored"
    return [
        AttemptResult(id=attempt.id, status=status)
        for attempt, status in zip(attempts, statuses, strict=True)
    ]
