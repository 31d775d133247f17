"""Stores what the store says about a receipt."""

import uuid
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.service import lock_user
from santaku.billing.models import Subscription, UserEntitlement
from santaku.billing.store import StoreSubscription
from santaku.context import AppContext
from santaku.errors import AppError

# Bridges the time from the end of a period until the store confirms the renewal.
RENEWAL_GRACE = timedelta(days=3)
VERIFICATION_RETRY_DELAY = timedelta(hours=1)


class ReceiptInUseError(AppError):
    status = HTTPStatus.CONFLICT
    code = "receipt_in_use"

    def __init__(self) -> None:
        super().__init__("receipt: its transaction belongs to another account")


class TrialAlreadyUsedError(AppError):
    status = HTTPStatus.CONFLICT
    code = "trial_already_used"

    def __init__(self) -> None:
        super().__init__("receipt: it starts a trial, and this account has had one")


async def accept_receipt(context: AppContext, user_id: uuid.UUID, receipt: str) -> None:
    subscription = await context.integrations.receipt_verifier.verify_receipt(receipt)
    async with context.engine.begin() as connection:
        await lock_user(connection, user_id)
        await connection.execute(
            insert(UserEntitlement).values(user_id=user_id).on_conflict_do_nothing()
        )
        if subscription.state == "trial":
            await check_trial_allowed(connection, user_id, subscription.transaction_id)
        await save_subscription(
            connection, user_id, receipt, subscription, context.integrations.clock()
        )


async def check_trial_allowed(
    connection: AsyncConnection, user_id: uuid.UUID, transaction_id: str
) -> None:
    is_new_transaction = (
        ~select(Subscription).where(Subscription.transaction_id == transaction_id).exists()
    )
    is_second_trial = await connection.scalar(
        select(UserEntitlement.trial_used & is_new_transaction).where(
            UserEntitlement.user_id == user_id
        )
    )
    if is_second_trial:
        raise TrialAlreadyUsedError


def get_access_end(subscription: StoreSubscription, now: datetime) -> datetime:
    if subscription.state == "expired":
        # A refund ends a subscription before its period does.
        return min(subscription.period_ends_at, now)
    if subscription.state == "grace" or not subscription.will_renew:
        return subscription.period_ends_at
    return subscription.period_ends_at + RENEWAL_GRACE


def get_next_verification(subscription: StoreSubscription, now: datetime) -> datetime | None:
    if subscription.state in ("trial", "active") and subscription.period_ends_at > now:
        # Also after a cancellation, which the learner can withdraw in the store.
        return subscription.period_ends_at
    if subscription.state == "expired" and not subscription.will_renew:
        return None
    return now + VERIFICATION_RETRY_DELAY


async def save_subscription(
    connection: AsyncConnection,
    user_id: uuid.UUID,
    receipt: str,
    subscription: StoreSubscription,
    now: datetime,
) -> None:
    """Store `subscription` and update the entitlement. The caller holds the user's lock."""
    columns = {
        "receipt": receipt,
        "state": subscription.state,
        "will_renew": subscription.will_renew,
        "period_ends_at": subscription.period_ends_at,
        "expires_at": get_access_end(subscription, now),
        "next_verify_at": get_next_verification(subscription, now),
    }
    owner_id = await connection.scalar(
        insert(Subscription)
        .values(transaction_id=subscription.transaction_id, user_id=user_id, **columns)
        .on_conflict_do_update(
            index_elements=[Subscription.transaction_id],
            set_=columns,
            where=Subscription.user_id == user_id,
        )
        .returning(Subscription.user_id)
    )
    if owner_id is None:
        raise ReceiptInUseError

    latest_expiry = select(func.max(Subscription.expires_at)).where(Subscription.user_id == user_id)
    await connection.execute(
        update(UserEntitlement)
        .where(UserEntitlement.user_id == user_id)
        .values(
            expires_at=latest_expiry.scalar_subquery(),
            trial_used=UserEntitlement.trial_used | subscription.began_with_trial,
        )
    )
