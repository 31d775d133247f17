import asyncio

import pytest

from tests.support.providers import create_id_token, post_id_token
from tests.support.sign_in import EMAIL, get_error

CODE_REQUIRED = (409, "email_code_required")
UNTRUSTED_TOKEN = ("google", create_id_token("google", email=EMAIL, email_verified=True, exp=2**32))


async def sign_in_with_claims(client, provider, **claims):
    return await post_id_token(client, provider, create_id_token(provider, **claims))


def get_user_id(response):
    return response.raise_for_status().json()["user"]["id"]


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": EMAIL, "email_verified": True}),
        ("apple", {"email": EMAIL.upper(), "email_verified": "true"}),
        ("google", {"email": "hana@gmail.com", "email_verified": True}),
        ("google", {"email": EMAIL, "email_verified": True, "hd": "example.com"}),
    ],
)
async def test_trusted_address_opens_the_existing_account(client, email_sign_in, provider, claims):
    learner = await email_sign_in.sign_in(claims["email"].lower())

    assert get_user_id(await sign_in_with_claims(client, provider, **claims)) == learner.user_id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {}),
        ("google", {"email_verified": True}),
        ("google", {"email_verified": False, "hd": "example.com"}),
    ],
)
async def test_untrusted_address_needs_an_emailed_code(client, mail_sender, provider, claims):
    response = await sign_in_with_claims(client, provider, email=EMAIL, **claims)

    assert get_error(response) == CODE_REQUIRED
    assert [message.recipient for message in mail_sender.messages] == [EMAIL]


async def test_emailed_code_links_the_existing_account(client, email_sign_in, mail_sender):
    learner = await email_sign_in.sign_in()
    await post_id_token(client, *UNTRUSTED_TOKEN)

    response = await post_id_token(client, *UNTRUSTED_TOKEN, emailCode=mail_sender.find_code(EMAIL))

    assert get_user_id(response) == learner.user_id


async def test_linked_identity_needs_no_second_code(client, mail_sender):
    await post_id_token(client, *UNTRUSTED_TOKEN)
    await post_id_token(client, *UNTRUSTED_TOKEN, emailCode=mail_sender.find_code(EMAIL))

    assert (await post_id_token(client, *UNTRUSTED_TOKEN)).is_success


async def test_wrong_code_links_nothing(client):
    await post_id_token(client, *UNTRUSTED_TOKEN)

    response = await post_id_token(client, *UNTRUSTED_TOKEN, emailCode="wrong")

    assert get_error(response) == (400, "invalid_code")
    assert get_error(await post_id_token(client, *UNTRUSTED_TOKEN)) == CODE_REQUIRED


async def test_immediate_repeat_sends_no_second_message(client, mail_sender):
    for _ in range(2):
        assert get_error(await post_id_token(client, *UNTRUSTED_TOKEN)) == CODE_REQUIRED

    assert len(mail_sender.messages) == 1


async def test_identity_keeps_its_account_when_its_address_changes(client, email_sign_in):
    await email_sign_in.sign_in()
    first = await sign_in_with_claims(client, "apple", email="old@example.com", email_verified=True)

    second = await sign_in_with_claims(client, "apple", email=EMAIL, email_verified=True)

    assert get_user_id(second) == get_user_id(first)


async def test_equal_subjects_of_two_providers_are_separate_accounts(client):
    apple = await sign_in_with_claims(client, "apple")
    google = await sign_in_with_claims(client, "google")

    assert get_user_id(apple) != get_user_id(google)


async def test_concurrent_first_sign_ins_create_one_account(client):
    responses = await asyncio.gather(*(sign_in_with_claims(client, "apple") for _ in range(4)))

    assert len({get_user_id(response) for response in responses}) == 1
