import pytest
from pydantic import SecretStr

from santaku.auth.sessions import decode_session_token, encode_session_token
from tests.support.learners import sign_in
from tests.support.sign_in import get_error


@pytest.mark.parametrize(("days", "expected_status"), [(179, 200), (180, 401)])
async def test_session_lasts_180_days(learner, clock, days, expected_status):
    clock.advance(days=days)

    assert (await learner.get("/settings")).status_code == expected_status


async def test_sign_out_revokes_the_session_at_once(learner):
    await learner.post("/auth/logout")

    assert get_error(await learner.get("/settings")) == (401, "sign_in_required")


async def test_sign_out_keeps_the_sessions_of_other_devices(app, learner):
    other_device = await sign_in(app, learner.user_id)

    await learner.post("/auth/logout")

    assert (await other_device.get("/settings")).is_success


async def test_token_signed_with_another_key_is_refused(learner, config):
    token = learner.headers["Authorization"].removeprefix("Bearer ")
    session_id = decode_session_token(token, config.secret_key)
    other_token = encode_session_token(session_id, SecretStr("x" * 32))

    response = await learner.get("/settings", headers={"Authorization": f"Bearer {other_token}"})

    assert response.status_code == 401
