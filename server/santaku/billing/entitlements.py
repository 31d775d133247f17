"""Evaluates an account's entitlement against the clock."""

import uuid

from sqlalchemy import select

from santaku.billing.models import Subscription, UserEntitlement
from santaku.billing.schemas import Entitlement
from santaku.context import AppContext

NO_ENTITLEMENT = Entitlement(state="none", trial_used=False, expires_at=None, will_renew=False)

SELECT_LONGEST_ACCESS = (
    select(
        UserEntitlement.trial_used,
        UserEntitlement.granted_until,
        Subscription.state,
        Subscription.will_renew,
        Subscription.period_ends_at,
        Subscription.expires_at,
    )
    .outerjoin_from(UserEntitlement, Subscription, Subscription.user_id == UserEntitlement.user_id)
    .order_by(Subscription.expires_at.desc())
    .limit(1)
)


async def load_entitlement(context: AppContext, user_id: uuid.UUID) -> Entitlement:
    async with context.engine.connect() as connection:
        statement = SELECT_LONGEST_ACCESS.where(UserEntitlement.user_id == user_id)
        row = (await connection.execute(statement)).first()
    if row is None:
        return NO_ENTITLEMENT

    now = context.integrations.clock()
    if row.granted_until and (row.expires_at is None or row.granted_until > row.expires_at):
        state, expires_at = "active", row.granted_until
    elif row.period_ends_at > now and row.state != "expired":
        state, expires_at = row.state, row.period_ends_at
    else:
        state, expires_at = "grace", row.expires_at
    has_access = expires_at > now
    return Entitlement(
        state=state if has_access else "expired",
        trial_used=row.trial_used,
        expires_at=expires_at,
        will_renew=has_access and bool(row.will_renew),
    )
