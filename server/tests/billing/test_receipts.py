import asyncio
from datetime import datetime, timedelta

from tests.support.learners import create_learner
from tests.support.sign_in import get_error

NO_ENTITLEMENT = {"state": "none", "trialUsed": False, "expiresAt": None, "willRenew": False}


async def test_trial_unlocks_everything_for_three_days(
    learner, store, clock, can_open_paid_chapter
):
    assert not await can_open_paid_chapter()

    entitlement = (await learner.submit_receipt(store.create_receipt(with_trial=True))).json()

    assert (entitlement["state"], entitlement["trialUsed"]) == ("trial", True)
    assert datetime.fromisoformat(entitlement["expiresAt"]) == clock.now + timedelta(days=3)
    assert await can_open_paid_chapter()


async def test_purchase_without_a_trial_is_active(learner, store):
    entitlement = (await learner.submit_receipt(store.create_receipt())).json()

    assert entitlement["state"] == "active"
    assert (entitlement["trialUsed"], entitlement["willRenew"]) == (False, True)


async def test_repeating_a_trial_receipt_does_not_extend_the_trial(learner, store, clock):
    receipt = store.create_receipt(with_trial=True)
    first = await learner.submit_receipt(receipt)
    clock.advance(days=1)

    assert (await learner.submit_receipt(receipt)).json() == first.json()


async def test_second_trial_is_refused(learner, store, clock, buy_subscription):
    store.purchases[await buy_subscription(with_trial=True)].auto_renew = False
    clock.advance(days=4)

    response = await learner.submit_receipt(store.create_receipt(with_trial=True))

    assert get_error(response) == (409, "trial_already_used")
    assert (await learner.get_json("/entitlement"))["state"] == "expired"


async def test_concurrent_trial_starts_give_one_trial(learner, store):
    receipts = [store.create_receipt(with_trial=True) for _ in range(4)]

    responses = await asyncio.gather(*map(learner.submit_receipt, receipts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_subscribing_after_an_expired_trial_keeps_the_trial_used(
    learner, store, clock, buy_subscription
):
    store.purchases[await buy_subscription(with_trial=True)].auto_renew = False
    clock.advance(days=10)

    entitlement = (await learner.submit_receipt(store.create_receipt())).json()

    assert (entitlement["state"], entitlement["trialUsed"]) == ("active", True)


async def test_restoring_an_expired_receipt_keeps_a_running_subscription(
    learner, store, clock, buy_subscription, can_open_paid_chapter
):
    old_receipt = store.create_receipt()
    store.purchases[old_receipt].auto_renew = False
    clock.advance(days=40)
    await buy_subscription()

    assert (await learner.submit_receipt(old_receipt)).json()["state"] == "active"
    assert await can_open_paid_chapter()


async def test_transaction_of_another_account_is_refused(app, buy_subscription):
    receipt = await buy_subscription(with_trial=True)
    other = await create_learner(app)

    assert get_error(await other.submit_receipt(receipt)) == (409, "receipt_in_use")
    assert await other.get_json("/entitlement") == NO_ENTITLEMENT


async def test_concurrent_submissions_give_a_transaction_to_one_account(app, store):
    receipt = store.create_receipt()
    learners = [await create_learner(app) for _ in range(3)]

    responses = await asyncio.gather(*(learner.submit_receipt(receipt) for learner in learners))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_account_deletion_frees_the_transaction_for_restore(app, learner, buy_subscription):
    receipt = await buy_subscription()
    await learner.delete("/account")
    other = await create_learner(app)

    assert (await other.submit_receipt(receipt)).json()["state"] == "active"


async def test_invalid_receipt_changes_nothing(learner):
    assert get_error(await learner.submit_receipt("unknown")) == (400, "invalid_receipt")
    assert await learner.get_json("/entitlement") == NO_ENTITLEMENT


async def test_store_outage_gives_503_and_the_next_request_succeeds(learner, store):
    receipt = store.create_receipt(with_trial=True)

    store.is_available = False
    assert get_error(await learner.submit_receipt(receipt)) == (503, "store_unavailable")

    store.is_available = True
    assert (await learner.submit_receipt(receipt)).json()["state"] == "trial"
