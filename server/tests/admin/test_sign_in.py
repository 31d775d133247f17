from unittest.mock import AsyncMock

import pytest

from santaku.admin.editors import SESSION_LIFETIME, remove_editor
from santaku.admin.page import TOKEN_COOKIE
from santaku.auth.addresses import InvalidEmailError
from santaku.auth.mail import MailUnavailableError
from tests.support.console import EDITOR_EMAIL, Browser, register_editor

SIGN_IN_PATH = "/admin/sign-in"


@pytest.fixture(autouse=True)
async def registered_editor(app):
    await register_editor(app)


async def delete_editor(engine):
    async with engine.begin() as connection:
        await remove_editor(connection, EDITOR_EMAIL)


async def test_sign_in_returns_to_the_requested_page(anonymous_browser, mail_sender):
    page = await anonymous_browser.request_code(" Editor@Example.com", "/questions?q=bus")

    page = await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert page.response.url == "http://test/admin/questions?q=bus"


@pytest.mark.parametrize("destination", ["https://example.com/", "//example.com/"])
async def test_sign_in_never_leaves_the_console(anonymous_browser, mail_sender, destination):
    page = await anonymous_browser.request_code(EDITOR_EMAIL, f"/sign-in?next={destination}")

    page = await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert str(page.response.url).startswith("http://test/admin/")


async def test_unknown_address_gets_the_same_page_and_no_mail(anonymous_browser, mail_sender):
    known = await anonymous_browser.request_code(EDITOR_EMAIL)
    unknown = await anonymous_browser.request_code("nobody@example.com")

    assert unknown.text.replace("nobody@", "editor@") == known.text
    assert mail_sender.find_code("nobody@example.com") is None


async def test_invalid_address_is_kept_with_its_error(anonymous_browser):
    page = await anonymous_browser.request_code("editor")

    assert page.get_value("email") == "editor"
    assert "name@example.com" in page.get_error("email")


async def test_wrong_code_shows_an_error(anonymous_browser):
    page = await (await anonymous_browser.request_code(EDITOR_EMAIL)).submit_form(
        "Sign in", {"code": "wrong"}
    )

    assert page.get_error("code") == "The code is wrong or has expired."


async def test_code_still_works_after_a_resend_that_came_too_soon(anonymous_browser, mail_sender):
    page = await (await anonymous_browser.request_code(EDITOR_EMAIL)).submit_form("Send a new code")
    assert page.status == 429

    page = await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert page.path == "/admin/"


@pytest.mark.parametrize("error_class", [MailUnavailableError, InvalidEmailError])
async def test_mail_failure_does_not_reveal_an_editors_address(
    anonymous_browser, mail_sender, monkeypatch, error_class
):
    monkeypatch.setattr(mail_sender, "send_message", AsyncMock(side_effect=error_class))
    known = await anonymous_browser.request_code(EDITOR_EMAIL)
    unknown = await anonymous_browser.request_code("nobody@example.com")
    assert unknown.text.replace("nobody@", "editor@") == known.text


async def test_response_does_not_wait_for_the_mail_server(app, mail_sender):
    message_counts = []

    async def record_responses(scope, receive, send):
        async def record_message(message):
            if scope["method"] == "POST" and message["type"] == "http.response.body":
                message_counts.append(len(mail_sender.messages))
            await send(message)

        await app(scope, receive, record_message)

    await Browser(record_responses).request_code(EDITOR_EMAIL)
    assert (message_counts[-1], len(mail_sender.messages)) == (0, 1)


async def test_learner_code_does_not_sign_in_an_editor(anonymous_browser, client, mail_sender):
    page = await anonymous_browser.request_code(EDITOR_EMAIL)
    await client.post("/auth/email/request", json={"email": EDITOR_EMAIL})

    page = await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert page.status == 400


async def test_code_of_a_removed_editor_is_refused(anonymous_browser, mail_sender, engine):
    page = await anonymous_browser.request_code(EDITOR_EMAIL)
    await delete_editor(engine)

    page = await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert page.status == 400


async def test_sign_in_replaces_the_cookie(anonymous_browser, mail_sender):
    page = await anonymous_browser.request_code(EDITOR_EMAIL)
    anonymous_token = anonymous_browser.cookies[TOKEN_COOKIE]

    await page.submit_form("Sign in", {"code": mail_sender.find_code(EDITOR_EMAIL)})

    assert anonymous_browser.cookies[TOKEN_COOKIE] != anonymous_token


async def test_cookie_is_http_only_same_site_and_secure(anonymous_browser):
    response = await anonymous_browser.get(f"https://test{SIGN_IN_PATH}")

    attributes = response.headers["set-cookie"].split("; ")
    assert {"HttpOnly", "SameSite=lax", "Secure", "Path=/admin"} <= set(attributes)


async def test_sign_out_revokes_the_session(app, editor):
    copy = Browser(app)
    copy.cookies = dict(editor.cookies)

    await (await editor.open_page("/")).submit_form("Sign out")

    assert (await copy.open_page("/")).path == SIGN_IN_PATH


async def test_session_expires(editor, clock):
    clock.now += SESSION_LIFETIME

    assert (await editor.open_page("/")).path == SIGN_IN_PATH
