import asyncio

import pytest
from sqlalchemy import select

from santaku.auth.email_codes import CodeTarget, request_code
from santaku.auth.models import EmailCode
from tests.support.sign_in import EMAIL, get_error

INVALID_CODE = (400, "invalid_code")
TO_FULL_WIDTH = str.maketrans("0123456789", "０１２３４５６７８９")


async def test_first_sign_in_creates_a_free_account(email_sign_in):
    learner = await email_sign_in.sign_in()

    assert (await learner.get_json("/entitlement"))["state"] == "none"


async def test_second_sign_in_opens_the_same_account(email_sign_in):
    first = await email_sign_in.sign_in()
    second = await email_sign_in.sign_in()

    assert second.user_id == first.user_id


async def test_known_and_unknown_addresses_get_the_same_response(email_sign_in):
    await email_sign_in.sign_in()

    known = await email_sign_in.request_code()
    unknown = await email_sign_in.request_code("other@example.com")

    assert known.json() == unknown.json() == {"resendAfterSeconds": 30}


async def test_codes_are_six_random_digits(email_sign_in):
    codes = {await email_sign_in.receive_code(f"user{index}@example.com") for index in range(5)}

    assert len(codes) > 1
    assert all(len(code) == 6 and code.isdigit() for code in codes)


@pytest.mark.parametrize(("locale", "expected"), [("ja", "10分間"), ("en", "10 minutes")])
async def test_message_is_in_the_requested_language(email_sign_in, mail_sender, locale, expected):
    await email_sign_in.request_code(locale=locale)

    assert expected in mail_sender.messages[0].body


async def test_code_is_single_use(email_sign_in):
    code = await email_sign_in.receive_code()
    await email_sign_in.verify_code(code)

    assert get_error(await email_sign_in.verify_code(code)) == INVALID_CODE


async def test_concurrent_verifications_of_one_code_give_one_session(email_sign_in):
    code = await email_sign_in.receive_code()

    responses = await asyncio.gather(*(email_sign_in.verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_lasts_ten_minutes(email_sign_in, clock, seconds, expected_status):
    code = await email_sign_in.receive_code()
    clock.advance(seconds=seconds)

    assert (await email_sign_in.verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_fifth_failure_invalidates_the_code(email_sign_in, failure_count, expected_status):
    code = await email_sign_in.receive_code()
    await email_sign_in.fail_verification(failure_count)

    assert (await email_sign_in.verify_code(code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(email_sign_in, clock, monkeypatch):
    numbers = iter([7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    await email_sign_in.request_code()
    clock.advance(seconds=30)
    await email_sign_in.request_code()

    assert get_error(await email_sign_in.verify_code("000007")) == INVALID_CODE
    assert (await email_sign_in.verify_code("000008")).is_success


async def test_code_is_bound_to_its_address(email_sign_in):
    code = await email_sign_in.receive_code()

    assert get_error(await email_sign_in.verify_code(code, "other@example.com")) == INVALID_CODE


async def test_editor_code_does_not_sign_in_a_learner(email_sign_in, context, mail_sender):
    await request_code(context, CodeTarget(EMAIL, "editor", "127.0.0.1"), "ja")

    assert get_error(await email_sign_in.verify_code(mail_sender.find_code(EMAIL))) == INVALID_CODE


async def test_case_spaces_and_character_width_make_no_difference(email_sign_in, mail_sender):
    await email_sign_in.request_code("　Ｈａｎａ＠Ｅｘａｍｐｌｅ．ｃｏｍ ")
    code = mail_sender.find_code(EMAIL).translate(TO_FULL_WIDTH)

    response = await email_sign_in.verify_code(f" {code}　", " HANA@example.COM")

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "email",
    ["", "hana", "a@b", "はな@example.com", "a\0@example.com", f"{EMAIL}\nBcc: x@example.com"],
)
async def test_malformed_address_is_refused(email_sign_in, mail_sender, email):
    response = await email_sign_in.request_code(email)

    assert get_error(response) == (422, "invalid_request")
    assert mail_sender.messages == []


async def test_neither_code_nor_address_is_stored_in_readable_form(email_sign_in, engine):
    code = await email_sign_in.receive_code()

    async with engine.connect() as connection:
        row = (await connection.execute(select(EmailCode.__table__))).one()

    assert code.encode() not in row.code_hash
    assert EMAIL.encode() not in row.target_hash


async def test_sign_in_stores_the_time_zone_and_locale_of_the_device(email_sign_in):
    learner = await email_sign_in.sign_in(timezone="Europe/London", locale="en")

    settings = await learner.get_json("/settings")

    assert (settings["timezone"], settings["locale"]) == ("Europe/London", "en")
