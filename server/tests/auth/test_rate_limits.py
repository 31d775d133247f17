import asyncio
from collections import Counter
from dataclasses import replace

import httpx

from santaku.auth import email_codes
from tests.support.sign_in import EMAIL, get_error

RATE_LIMITED = (429, "rate_limited")
CLASS_SIZE = 40


async def test_resend_within_thirty_seconds_is_refused_with_the_remaining_time(
    email_sign_in, clock
):
    await email_sign_in.request_code()
    clock.advance(seconds=12)

    response = await email_sign_in.request_code()

    assert get_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == "18"


async def test_an_address_gets_ten_codes_an_hour(email_sign_in, clock):
    statuses = []
    for _ in range(13):
        statuses.append((await email_sign_in.request_code()).status_code)
        clock.advance(minutes=5)

    assert statuses == [200] * 10 + [429, 429, 200]


async def test_resending_does_not_reset_the_failure_limit(email_sign_in, clock):
    for _ in range(2):
        await email_sign_in.request_code()
        await email_sign_in.fail_verification(5)
        clock.advance(minutes=1)

    code = await email_sign_in.receive_code()

    assert get_error(await email_sign_in.verify_code(code)) == RATE_LIMITED


async def test_hourly_failure_limit_ends_after_an_hour(email_sign_in, clock):
    await email_sign_in.fail_verification(10)
    clock.advance(hours=1)

    assert (await email_sign_in.verify_code(await email_sign_in.receive_code())).is_success


async def test_an_address_allows_twenty_failures_a_day(email_sign_in, clock):
    for _ in range(2):
        await email_sign_in.fail_verification(10)
        clock.advance(hours=1)

    response = await email_sign_in.verify_code("wrong")

    assert response.headers["Retry-After"] == str(22 * 3600)


async def test_parallel_failures_do_not_exceed_the_limit(email_sign_in):
    responses = await asyncio.gather(*(email_sign_in.verify_code("wrong") for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 5}


async def test_successful_verification_is_not_counted_as_a_failure(email_sign_in):
    await email_sign_in.fail_verification(9)
    await email_sign_in.sign_in()

    assert (await email_sign_in.verify_code("wrong")).status_code == 400


async def test_failures_of_one_address_do_not_limit_another(email_sign_in):
    await email_sign_in.fail_verification(10, "other@example.com")

    assert (await email_sign_in.verify_code(await email_sign_in.receive_code())).is_success


async def test_a_class_signs_in_together_from_one_ip_address(email_sign_in):
    learners = await asyncio.gather(
        *(email_sign_in.sign_in(f"learner{index}@example.com") for index in range(CLASS_SIZE))
    )

    assert len({learner.user_id for learner in learners}) == CLASS_SIZE


async def test_requests_are_limited_per_ip_address(app, email_sign_in, monkeypatch):
    limit = replace(email_codes.IP_REQUEST_LIMIT, max_count=1)
    monkeypatch.setattr(email_codes, "IP_REQUEST_LIMIT", limit)
    other_client = httpx.AsyncClient(transport=httpx.ASGITransport(app, client=("192.0.2.1", 1)))
    await email_sign_in.request_code("other@example.com")

    same_ip = await email_sign_in.request_code()
    other_ip = await other_client.post("http://test/auth/email/request", json={"email": EMAIL})

    assert (same_ip.status_code, other_ip.status_code) == (429, 200)


async def test_failures_are_limited_per_ip_address(email_sign_in, monkeypatch):
    limit = replace(email_codes.IP_FAILURE_LIMIT, max_count=1)
    monkeypatch.setattr(email_codes, "IP_FAILURE_LIMIT", limit)
    await email_sign_in.fail_verification(1, "other@example.com")

    assert get_error(await email_sign_in.verify_code("wrong")) == RATE_LIMITED
