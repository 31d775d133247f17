import re
import uuid

import pytest

from santaku.admin.app import FEATURES, MAX_FORM_BYTES
from santaku.admin.page import TOKEN_COOKIE
from santaku.admin.routes import sign_in
from santaku.app import create_app
from santaku.spreadsheets.limits import MAX_FILE_BYTES
from tests.support.console import Browser


def list_paths(method, features):
    return [
        "/admin" + re.sub(r"\{\w+\}", "1", route.path)
        for feature in features
        for route in feature.router.routes
        if method in route.methods
    ]


PRIVATE_FEATURES = [feature for feature in FEATURES if feature is not sign_in]


async def test_every_page_redirects_an_anonymous_browser_to_sign_in(anonymous_browser):
    paths = ["/admin", *list_paths("GET", PRIVATE_FEATURES)]

    assert {(await anonymous_browser.get(path)).url.path for path in paths} == {"/admin/sign-in"}


async def test_every_write_needs_a_session(anonymous_browser):
    data = {"csrf_token": (await anonymous_browser.open_page("/sign-in")).get_value("csrf_token")}

    for path in list_paths("POST", PRIVATE_FEATURES):
        assert (await anonymous_browser.post(path, data=data)).status_code == 401, path


@pytest.mark.parametrize("data", [{}, {"csrf_token": "誤り"}])
async def test_every_write_needs_the_csrf_token(editor, data):
    for path in list_paths("POST", FEATURES):
        assert (await editor.post(path, data=data)).status_code == 403, path


async def test_csrf_token_of_another_session_is_refused(editor, other_editor):
    token = (await other_editor.open_page("/")).get_value("csrf_token")

    page = await (await editor.open_page("/")).submit_form("Sign out", {"csrf_token": token})

    assert page.status == 403


async def test_learner_token_opens_nothing(anonymous_browser, learner):
    authorization = learner.headers["Authorization"]
    anonymous_browser.headers["Authorization"] = authorization
    anonymous_browser.cookies = {TOKEN_COOKIE: authorization.removeprefix("Bearer ")}

    assert (await anonymous_browser.open_page("/questions")).path == "/admin/sign-in"


async def test_editor_token_opens_no_learner_route(editor, client):
    headers = {"Authorization": f"Bearer {editor.cookies[TOKEN_COOKIE]}"}

    assert (await client.get("/chapters", headers=headers)).status_code == 401


async def test_pages_load_nothing_from_another_origin(editor):
    policy = (await editor.open_page("/")).response.headers["Content-Security-Policy"]

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(policy.split("; "))


async def test_console_is_outside_the_openapi_file(app):
    assert not [path for path in app.openapi()["paths"] if path.startswith("/admin")]


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/unknown", 404),
        ("/questions/unknown/edit", 404),
        ("/chapters/99", 404),
        ("/questions/%00/edit", 422),
        ("/questions?q=%00", 422),
        ("/questions?status=deleted", 422),
        ("/schedule?month=2027-13", 422),
        ("/schedule/9999-12-31", 422),
        ("/export/questions.pdf", 422),
        (f"/import/{uuid.UUID(int=0)}", 422),
    ],
)
async def test_invalid_url_shows_an_html_page(editor, path, expected_status):
    page = await editor.open_page(path)

    assert (page.status, len(page.list_texts("h1"))) == (expected_status, 1)


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [("/questions/new", MAX_FORM_BYTES), ("/import", MAX_FILE_BYTES + MAX_FORM_BYTES)],
)
async def test_body_past_the_limit_is_refused(editor, path, byte_count):
    response = await editor.post(f"/admin{path}", files={"file": bytes(byte_count)})

    assert response.status_code == 413
    assert "That is too large" in response.text


async def test_database_outage_shows_an_html_page(config, integrations, tmp_path):
    unreachable = config.model_copy(update={"database_url": f"postgresql:///none?host={tmp_path}"})

    page = await Browser(create_app(unreachable, integrations)).open_page("/")

    assert (page.status, page.list_texts("h1")) == (503, ["Temporarily unavailable"])
