"""The boundary with the app stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from santaku.errors import AppError, ServiceUnavailableError

SubscriptionState = Literal["trial", "active", "grace", "expired"]


@dataclass(frozen=True)
class StoreSubscription:
    """What the store says about a subscription at the time of verification."""

    transaction_id: str
    """The id of the first purchase, which stays the same across renewals."""
    state: SubscriptionState
    period_ends_at: datetime
    """The end of the trial, of the paid period or of the store's grace period."""
    will_renew: bool
    began_with_trial: bool


class InvalidReceiptError(AppError):
    code = "invalid_receipt"

    def __init__(self) -> None:
        super().__init__("receipt: the store does not accept it")


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"

    def __init__(self) -> None:
        super().__init__("The store cannot verify receipts now. Retry later.")


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """Raise InvalidReceiptError or StoreUnavailableError."""


class UnavailableReceiptVerifier:
    """The verifier of a server that has no store adapter."""

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        raise StoreUnavailableError
