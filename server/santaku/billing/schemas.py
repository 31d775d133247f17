from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from santaku.schemas import NO_NUL_PATTERN, ApiModel

EntitlementState = Literal["none", "trial", "active", "grace", "expired"]


class Entitlement(ApiModel):
    state: EntitlementState
    trial_used: bool
    expires_at: datetime | None
    """The end of access, grace included."""
    will_renew: bool


class ReceiptSubmission(ApiModel):
    receipt: Annotated[
        str, StringConstraints(min_length=1, max_length=65536, pattern=NO_NUL_PATTERN)
    ]
