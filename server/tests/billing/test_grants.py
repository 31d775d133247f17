from datetime import timedelta

import pytest

from tests.support.commands import run_command
from tests.support.sign_in import EMAIL


@pytest.fixture
async def learner(email_sign_in):
    return await email_sign_in.sign_in()


@pytest.fixture
def grant_access(database_url):
    return lambda until, email=EMAIL: run_command(
        database_url, "grant-access", email, "--until", until
    )


async def test_grant_lasts_until_the_end_of_its_date_in_japan(
    clock, grant_access, can_open_paid_chapter
):
    await grant_access("2027-01-22", EMAIL.upper())

    clock.advance(hours=36, seconds=-1)
    assert await can_open_paid_chapter()
    clock.advance(seconds=1)
    assert not await can_open_paid_chapter()


async def test_grant_is_an_active_entitlement_that_does_not_renew(learner, grant_access):
    await grant_access("2027-03-31")

    entitlement = await learner.get_json("/entitlement")

    assert entitlement["state"] == "active"
    assert (entitlement["willRenew"], entitlement["trialUsed"]) == (False, False)


async def test_past_date_ends_a_grant(learner, grant_access):
    await grant_access("2027-03-31")
    await grant_access("2027-01-01")

    assert (await learner.get_json("/entitlement"))["state"] == "expired"


async def test_grant_outlasts_an_expired_subscription(learner, store, clock, buy_subscription):
    await learner.grant_access(clock.now + timedelta(days=90))
    store.purchases[await buy_subscription()].auto_renew = False
    clock.advance(days=40)

    assert (await learner.get_json("/entitlement"))["state"] == "active"


@pytest.mark.usefixtures("learner")
@pytest.mark.parametrize(
    ("until", "email", "expected_message"),
    [("2027-03-31", "other@example.com", "No account"), ("9999-12-31", EMAIL, "--until")],
)
async def test_unusable_argument_is_reported(grant_access, until, email, expected_message):
    result = await grant_access(until, email)

    assert result.exit_code == 1
    assert expected_message in result.stderr
