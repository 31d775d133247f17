"""Keeps the stored due dates of review items in step with the learner's attempts."""

import asyncio
from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Row, and_, bindparam, func, select, text

from santaku.accounts.service import lock_user
from santaku.attempts.models import AttemptRecord
from santaku.auth.learner import Learner
from santaku.progress.models import QuestionProgress
from santaku.review.models import ReviewItemRecord
from santaku.review.spacing import Answer, compute_due_at

ITEM_PROGRESS_JOIN = and_(
    QuestionProgress.user_id == ReviewItemRecord.user_id,
    QuestionProgress.question_id == ReviewItemRecord.question_id,
)

SELECT_STALE_HISTORIES = (
    select(
        ReviewItemRecord.question_id,
        ReviewItemRecord.added_at,
        ReviewItemRecord.reason,
        func.array_agg(AttemptRecord.created_at).label("times"),
        func.array_agg(AttemptRecord.correct).label("verdicts"),
    )
    .join_from(ReviewItemRecord, QuestionProgress, ITEM_PROGRESS_JOIN)
    .join(
        AttemptRecord,
        and_(
            AttemptRecord.user_id == ReviewItemRecord.user_id,
            AttemptRecord.question_id == ReviewItemRecord.question_id,
        ),
    )
    .where(
        ReviewItemRecord.user_id == bindparam("owner_id"),
        ReviewItemRecord.scheduled_attempt_count.is_distinct_from(QuestionProgress.attempt_count),
    )
    .group_by(ReviewItemRecord.user_id, ReviewItemRecord.question_id)
)

UPDATE_DUE_DATES = text(
    """
    UPDATE review_items
    SET due_at = schedule.due_at, scheduled_attempt_count = schedule.attempt_count
    FROM json_to_recordset(CAST(:schedule AS json))
        AS schedule (question_id text, due_at timestamptz, attempt_count integer)
    WHERE user_id = :owner_id AND review_items.question_id = schedule.question_id
    """
)


def build_schedule(histories: Sequence[Row[*tuple[Any, ...]]]) -> str:
    return to_json(
        [
            {
                "question_id": history.question_id,
                "attempt_count": len(history.times),
                "due_at": compute_due_at(
                    map(Answer, history.times, history.verdicts),
                    history.added_at,
                    is_lucky=history.reason == "lucky",
                ),
            }
            for history in histories
        ]
    ).decode()


async def refresh_due_dates(learner: Learner) -> None:
    connection = learner.connection
    histories = (await connection.execute(SELECT_STALE_HISTORIES, {"owner_id": learner.id})).all()
    if not histories:
        return
    # Replaying thousands of attempts would block the event loop.
    schedule = await asyncio.to_thread(build_schedule, histories)
    # An upload locks the user before the items. The same order here prevents a deadlock.
    await lock_user(connection, learner.id)
    await connection.execute(UPDATE_DUE_DATES, {"owner_id": learner.id, "schedule": schedule})
