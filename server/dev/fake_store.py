"""Reads the receipts of the app's fake store, which are JSON texts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AwareDatetime, StringConstraints, ValidationError

from santaku.billing.store import InvalidReceiptError, StoreSubscription, SubscriptionState
from santaku.clock import Clock
from santaku.schemas import NO_NUL_PATTERN, ApiModel

TRIAL_PERIOD = timedelta(days=3)
BILLING_PERIOD = timedelta(days=30)
GRACE_PERIOD = timedelta(days=6)


class FakeReceipt(ApiModel):
    transaction_id: Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN, max_length=200)]
    started_at: AwareDatetime
    with_trial: bool
    auto_renew: bool
    is_payment_failing: bool = False
    """The first renewal fails, which leads to grace and then to expiry."""

    def get_period(self, now: datetime) -> tuple[SubscriptionState, datetime]:
        """Return the state at `now` and the end of its period."""
        first_end = self.started_at + (TRIAL_PERIOD if self.with_trial else BILLING_PERIOD)
        if now < first_end:
            return "trial" if self.with_trial else "active", first_end
        if not self.auto_renew:
            return "expired", first_end
        if self.is_payment_failing:
            grace_end = first_end + GRACE_PERIOD
            return "grace" if now < grace_end else "expired", grace_end
        renewal_count = (now - first_end) // BILLING_PERIOD + 1
        return "active", first_end + renewal_count * BILLING_PERIOD


@dataclass
class FakeReceiptVerifier:
    clock: Clock

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        try:
            purchase = FakeReceipt.model_validate_json(receipt)
            state, period_ends_at = purchase.get_period(self.clock())
        except (ValidationError, OverflowError) as error:
            raise InvalidReceiptError from error
        return StoreSubscription(
            transaction_id=purchase.transaction_id,
            state=state,
            period_ends_at=period_ends_at,
            will_renew=purchase.auto_renew and state != "expired",
            began_with_trial=purchase.with_trial,
        )
