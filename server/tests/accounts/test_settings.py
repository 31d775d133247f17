import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from santaku.accounts.models import UserSettings
from tests.support.learners import create_learner

DEFAULTS = {
    "showTranslation": True,
    "timerSeconds": None,
    "autoplayAudio": True,
    "notifyEnabled": False,
    "notifyTime": "07:00",
    "timezone": "Asia/Tokyo",
    "locale": "ja",
    "language": "system",
    "theme": "system",
}
CHANGES = {
    "showTranslation": False,
    "timerSeconds": 3,
    "autoplayAudio": False,
    "notifyEnabled": True,
    "notifyTime": "21:45",
    "timezone": "America/New_York",
    "locale": "en",
    "language": "en",
    "theme": "dark",
}


async def test_new_account_has_the_defaults(email_sign_in):
    learner = await email_sign_in.sign_in()

    assert await learner.get_json("/settings") == DEFAULTS


async def test_every_setting_is_stored(learner):
    response = await learner.put("/settings", json=CHANGES)

    assert response.json() == await learner.get_json("/settings") == CHANGES


async def test_concurrent_changes_of_different_fields_are_all_kept(learner):
    await asyncio.gather(
        *(learner.put("/settings", json={name: value}) for name, value in CHANGES.items())
    )

    assert await learner.get_json("/settings") == CHANGES


async def test_null_switches_the_timer_off_and_changes_no_other_field(learner):
    await learner.put("/settings", json=CHANGES)

    response = await learner.put("/settings", json=dict.fromkeys(CHANGES))

    assert response.json() == CHANGES | {"timerSeconds": None}


async def test_change_does_not_reach_another_account(app, learner):
    other = await create_learner(app)

    await learner.put("/settings", json=CHANGES)

    assert await other.get_json("/settings") == DEFAULTS


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timerSeconds", 2),
        ("timerSeconds", 11),
        ("timerSeconds", 10**30),
        ("notifyTime", "24:00"),
        ("notifyTime", "7:00"),
        ("timezone", "Mars/Olympus"),
        ("timezone", "Asia/Tokyo\0"),
        ("theme", "sepia"),
    ],
)
async def test_invalid_value_is_refused_by_field_name(learner, field, value):
    response = await learner.put("/settings", json={"autoplayAudio": False, field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]
    assert await learner.get_json("/settings") == DEFAULTS


@pytest.mark.usefixtures("learner")
@pytest.mark.parametrize("timer_seconds", [2, 11])
async def test_database_refuses_a_timer_out_of_range(engine, timer_seconds):
    async with engine.connect() as connection:
        with pytest.raises(IntegrityError):
            await connection.execute(update(UserSettings).values(timer_seconds=timer_seconds))
