from fastapi import APIRouter

from santaku.auth.learner_id import CurrentLearnerId
from santaku.billing.entitlements import load_entitlement
from santaku.billing.models import Subscription
from santaku.billing.renewals import verify_due_subscriptions
from santaku.billing.schemas import Entitlement, ReceiptSubmission
from santaku.billing.subscriptions import accept_receipt
from santaku.context import Context

router = APIRouter(prefix="/entitlement")


@router.get("")
async def get_entitlement(context: Context, user_id: CurrentLearnerId) -> Entitlement:
    # The app asks at the moment a period ends, which is usually before the renewal job runs.
    await verify_due_subscriptions(context, Subscription.user_id == user_id)
    return await load_entitlement(context, user_id)


@router.post("/receipt")
async def submit_receipt(
    context: Context, user_id: CurrentLearnerId, submission: ReceiptSubmission
) -> Entitlement:
    """Verify the receipt of a purchase or a restore. Repeating it changes nothing."""
    await accept_receipt(context, user_id, submission.receipt)
    return await load_entitlement(context, user_id)
