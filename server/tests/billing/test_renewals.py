import asyncio
from datetime import datetime, timedelta

from santaku.billing.renewals import verify_due_subscriptions


async def get_state(learner):
    return (await learner.get_json("/entitlement"))["state"]


async def test_trial_becomes_active_at_the_moment_it_ends(learner, clock, buy_subscription):
    await buy_subscription(with_trial=True)
    clock.advance(days=3)

    assert await get_state(learner) == "active"


async def test_access_has_no_gap_before_the_renewal_is_verified(
    clock, buy_subscription, can_open_paid_chapter
):
    await buy_subscription()
    clock.advance(days=30, seconds=1)

    assert await can_open_paid_chapter()


async def test_renewal_needs_no_app_launch(context, clock, buy_subscription, can_open_paid_chapter):
    await buy_subscription()

    for _ in range(3):
        clock.advance(days=30)
        await verify_due_subscriptions(context)
    clock.advance(days=20)

    assert await can_open_paid_chapter()


async def test_trial_cancelled_in_the_store_expires_when_it_ends(
    learner, context, store, clock, buy_subscription, can_open_paid_chapter
):
    store.purchases[await buy_subscription(with_trial=True)].auto_renew = False
    clock.advance(days=3, seconds=-1)
    assert await get_state(learner) == "trial"

    clock.advance(seconds=1)
    await verify_due_subscriptions(context)

    assert not await can_open_paid_chapter()
    assert await get_state(learner) == "expired"


async def test_known_cancellation_ends_access_without_the_store(
    learner, store, clock, buy_subscription, can_open_paid_chapter
):
    receipt = await buy_subscription()
    store.purchases[receipt].auto_renew = False
    assert (await learner.submit_receipt(receipt)).json()["willRenew"] is False
    store.is_available = False
    clock.advance(days=30)

    assert not await can_open_paid_chapter()
    assert await get_state(learner) == "expired"


async def test_failed_payment_gives_grace_until_the_stores_deadline(
    learner, store, clock, buy_subscription, can_open_paid_chapter
):
    store.purchases[await buy_subscription()].is_payment_failing = True
    clock.advance(days=30)

    entitlement = await learner.get_json("/entitlement")

    assert entitlement["state"] == "grace"
    assert datetime.fromisoformat(entitlement["expiresAt"]) == clock.now + timedelta(days=6)
    assert await can_open_paid_chapter()


async def test_grace_ends_in_expiry(learner, store, clock, buy_subscription, can_open_paid_chapter):
    store.purchases[await buy_subscription()].is_payment_failing = True
    clock.advance(days=30)
    await get_state(learner)
    clock.advance(days=6)

    assert not await can_open_paid_chapter()
    assert await get_state(learner) == "expired"


async def test_payment_during_grace_restores_the_subscription(
    learner, store, clock, buy_subscription
):
    purchase = store.purchases[await buy_subscription()]
    purchase.is_payment_failing = True
    clock.advance(days=30)
    await get_state(learner)

    purchase.is_payment_failing = False
    clock.advance(hours=1)

    assert await get_state(learner) == "active"


async def test_store_outage_gives_grace_until_the_store_recovers(
    learner, store, clock, buy_subscription
):
    await buy_subscription()
    store.is_available = False
    clock.advance(days=30)
    assert await get_state(learner) == "grace"

    store.is_available = True
    clock.advance(hours=1)
    assert await get_state(learner) == "active"


async def test_grace_for_a_store_outage_lasts_three_days(
    learner, store, clock, buy_subscription, can_open_paid_chapter
):
    await buy_subscription()
    store.is_available = False
    clock.advance(days=33)

    assert await get_state(learner) == "expired"
    assert not await can_open_paid_chapter()


async def test_receipt_that_the_store_no_longer_accepts_expires(
    learner, store, clock, buy_subscription
):
    del store.purchases[await buy_subscription()]
    clock.advance(days=30)

    assert await get_state(learner) == "expired"


async def test_store_is_not_asked_during_a_period(learner, context, store, clock, buy_subscription):
    await buy_subscription()
    clock.advance(days=29)

    await verify_due_subscriptions(context)
    await get_state(learner)

    assert store.verification_count == 1


async def test_concurrent_jobs_verify_a_receipt_once(context, store, clock, buy_subscription):
    await buy_subscription()
    clock.advance(days=30)

    await asyncio.gather(*(verify_due_subscriptions(context) for _ in range(3)))

    assert store.verification_count == 2
