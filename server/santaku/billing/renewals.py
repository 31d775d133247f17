"""Verifies stored receipts again when their period ends, so a renewal needs no app launch."""

import uuid
from contextlib import suppress

import structlog
from sqlalchemy import ColumnElement, select, update

from santaku.accounts.service import lock_user
from santaku.billing.models import Subscription
from santaku.billing.store import InvalidReceiptError, StoreSubscription, StoreUnavailableError
from santaku.billing.subscriptions import VERIFICATION_RETRY_DELAY, save_subscription
from santaku.context import AppContext
from santaku.errors import SignInRequiredError

logger = structlog.get_logger()


async def verify_due_subscriptions(context: AppContext, *filters: ColumnElement[bool]) -> None:
    """Verify each due subscription that matches `filters`, until the store fails."""
    try:
        while claim := await claim_due_subscription(context, *filters):
            await verify_subscription(context, *claim)
    except StoreUnavailableError:
        logger.error("store_unavailable")


async def claim_due_subscription(
    context: AppContext, *filters: ColumnElement[bool]
) -> tuple[uuid.UUID, str, str] | None:
    """Postpone one due subscription, so that no other process takes it and a failure is retried."""
    now = context.integrations.clock()
    due_id = (
        select(Subscription.transaction_id)
        .where(Subscription.next_verify_at <= now, *filters)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    async with context.engine.begin() as connection:
        result = await connection.execute(
            update(Subscription)
            .where(Subscription.transaction_id == due_id)
            .values(next_verify_at=now + VERIFICATION_RETRY_DELAY)
            .returning(Subscription.user_id, Subscription.transaction_id, Subscription.receipt)
        )
        return result.first()


async def verify_subscription(
    context: AppContext, user_id: uuid.UUID, transaction_id: str, receipt: str
) -> None:
    now = context.integrations.clock()
    try:
        subscription = await context.integrations.receipt_verifier.verify_receipt(receipt)
    except InvalidReceiptError:
        subscription = StoreSubscription(
            transaction_id, "expired", period_ends_at=now, will_renew=False, began_with_trial=False
        )
    # The account can be deleted while the store answers.
    with suppress(SignInRequiredError):
        async with context.engine.begin() as connection:
            await lock_user(connection, user_id)
            await save_subscription(connection, user_id, receipt, subscription, now)
