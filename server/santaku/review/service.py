from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from santaku.accounts.service import lock_user
from santaku.auth.learner import Learner
from santaku.content.access import (
    check_question_access,
    find_current_question,
    find_released_question,
    require_question,
)
from santaku.errors import SubscriptionRequiredError
from santaku.progress.models import QuestionProgress
from santaku.review.due_dates import ITEM_PROGRESS_JOIN, refresh_due_dates
from santaku.review.models import ReviewItemRecord
from santaku.review.schemas import ReviewItem, ReviewReason, ReviewSummaryItem

SELECT_SUMMARY = select(ReviewItemRecord.question_id, ReviewItemRecord.reason).where(
    ReviewItemRecord.user_id == bindparam("user_id")
)
SELECT_ITEMS = (
    SELECT_SUMMARY.add_columns(
        ReviewItemRecord.added_at,
        QuestionProgress.last_correct_at,
        func.coalesce(ReviewItemRecord.due_at, ReviewItemRecord.added_at).label("due_at"),
    )
    .outerjoin(QuestionProgress, ITEM_PROGRESS_JOIN)
    .order_by("due_at", ReviewItemRecord.question_id)
)


async def list_summary(learner: Learner) -> list[ReviewSummaryItem]:
    rows = await learner.connection.execute(SELECT_SUMMARY, {"user_id": learner.id})
    return [
        ReviewSummaryItem(question_id=question_id, reason=reason)
        for question_id, reason in rows
        if find_current_question(learner, question_id)
    ]


async def list_items(learner: Learner) -> list[ReviewItem]:
    if not learner.is_entitled:
        raise SubscriptionRequiredError
    await refresh_due_dates(learner)
    rows = await learner.connection.execute(SELECT_ITEMS, {"user_id": learner.id})
    today = learner.get_local_date(learner.now)
    return [
        ReviewItem(
            question_id=question_id,
            reason=reason,
            question=check_question_access(learner, question_id),
            added_at=added_at,
            last_correct_at=last_correct_at,
            due_date=learner.get_local_date(due_at),
            due_in_days=max((learner.get_local_date(due_at) - today).days, 0),
        )
        for question_id, reason, added_at, last_correct_at, due_at in rows
        if find_current_question(learner, question_id)
    ]


async def add_item(learner: Learner, question_id: str, reason: ReviewReason) -> None:
    """Keep a single item per question. "wrong" replaces "lucky", never the reverse."""
    require_question(find_released_question(learner, question_id), question_id)
    await lock_user(learner.connection, learner.id)
    statement = insert(ReviewItemRecord).values(
        user_id=learner.id, question_id=question_id, reason=reason, added_at=learner.now
    )
    await learner.connection.execute(
        statement.on_conflict_do_update(
            index_elements=[ReviewItemRecord.user_id, ReviewItemRecord.question_id],
            set_={"reason": statement.excluded.reason},
            where=statement.excluded.reason == "wrong",
        )
    )


async def remove_item(learner: Learner, question_id: str) -> None:
    await learner.connection.execute(
        delete(ReviewItemRecord).where(
            ReviewItemRecord.user_id == learner.id, ReviewItemRecord.question_id == question_id
        )
    )
