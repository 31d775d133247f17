"""Every route against every kind of account."""

import re
from datetime import timedelta

import pytest

from tests.support.clock import TODAY
from tests.support.content import WRONG_INDEX
from tests.support.learners import create_learner

PUBLIC_ROUTES = {
    "POST /auth/email/request",
    "POST /auth/email/verify",
    "POST /auth/oauth",
    "GET /health",
}

# Route, request path, body, status without access, status with access.
LEARNER_REQUESTS = [
    ("GET /chapters", "/chapters", None, 200, 200),
    ("GET /chapters/{id}", "/chapters/01", None, 200, 200),
    ("GET /chapters/{id}", "/chapters/02", None, 403, 200),
    ("GET /chapters/{id}/questions", "/chapters/01/questions", None, 200, 200),
    ("GET /chapters/{id}/questions", "/chapters/02/questions", None, 403, 200),
    ("GET /questions/{id}", "/questions/free", None, 200, 200),
    ("GET /questions/{id}", "/questions/today", None, 200, 200),
    ("GET /questions/{id}", "/questions/paid", None, 403, 200),
    ("GET /questions/{id}", "/questions/past", None, 403, 200),
    ("GET /questions/{id}", "/questions/future", None, 404, 404),
    ("GET /questions/{id}", "/questions/unscheduled", None, 404, 404),
    ("GET /questions/{id}", "/questions/draft", None, 404, 404),
    ("GET /questions/{id}", "/questions/archived", None, 404, 404),
    ("POST /questions/{id}/reports", "/questions/paid/reports", {"category": "other"}, 204, 204),
    ("POST /questions/{id}/reports", "/questions/future/reports", {"category": "other"}, 404, 404),
    ("GET /daily/today", "/daily/today", None, 200, 200),
    ("GET /daily/practice", "/daily/practice", None, 200, 200),
    ("POST /attempts", "/attempts", {"attempts": []}, 200, 200),
    ("PUT /review/{questionId}", "/review/paid", {"reason": "lucky"}, 204, 204),
    ("PUT /review/{questionId}", "/review/future", {"reason": "lucky"}, 404, 404),
    ("GET /review", "/review", None, 403, 200),
    ("GET /review/summary", "/review/summary", None, 200, 200),
    ("DELETE /review/{questionId}", "/review/paid", None, 204, 204),
    ("GET /progress", "/progress", None, 200, 200),
    ("GET /drills/mixed", "/drills/mixed", None, 200, 200),
    ("GET /drills/low-accuracy", "/drills/low-accuracy", None, 200, 200),
    ("GET /settings", "/settings", None, 200, 200),
    ("PUT /settings", "/settings", {}, 200, 200),
    ("PUT /device-token", "/device-token", {"token": "abc", "platform": "ios"}, 204, 204),
    ("GET /entitlement", "/entitlement", None, 200, 200),
    ("POST /entitlement/receipt", "/entitlement/receipt", {"receipt": "unknown"}, 400, 400),
]
SESSION_ENDING_ROUTES = ["POST /auth/logout", "DELETE /account"]


@pytest.fixture(autouse=True)
async def questions(content):
    """Each explanation is a marker that shows whether a response has the question."""

    def build_columns(question_id):
        return {"id": question_id, "explanation": f"explanation-of-{question_id}"}

    await content.add_question(**build_columns("free"))
    await content.add_question(chapter=2, **build_columns("paid"))
    await content.add_question(status="draft", **build_columns("draft"))
    await content.add_question(status="archived", **build_columns("archived"))
    await content.add_daily_question(TODAY, **build_columns("today"))
    await content.add_daily_question(TODAY - timedelta(days=1), **build_columns("past"))
    await content.add_daily_question(TODAY + timedelta(days=1), **build_columns("future"))
    await content.add_daily_question(None, **build_columns("unscheduled"))


@pytest.fixture
async def account(request, app, client, clock):
    if request.param == "anonymous":
        return client
    clock.advance(days=-7)
    learner = await create_learner(app)
    clock.advance(days=7)
    await learner.answer_questions(["free", "paid", "past", "archived"], WRONG_INDEX)
    if request.param == "expired":
        await learner.grant_access(clock.now - timedelta(seconds=1))
    if request.param in ("subscribed", "deleted"):
        await learner.grant_access(clock.now + timedelta(days=1))
    if request.param == "deleted":
        await learner.delete("/account")
    return learner


async def send_requests(account):
    return [
        await account.request(route.split()[0], path, json=body)
        for route, path, body, _, _ in LEARNER_REQUESTS
    ]


def list_served_questions(responses):
    text = " ".join(response.text for response in responses)
    return set(re.findall(r"explanation-of-(\w+)", text))


def test_table_covers_every_route(app):
    documented_routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    learner_routes = {request[0] for request in LEARNER_REQUESTS}
    assert PUBLIC_ROUTES | learner_routes | set(SESSION_ENDING_ROUTES) == documented_routes


@pytest.mark.parametrize("account", ["anonymous", "deleted"], indirect=True)
async def test_every_learner_route_needs_a_session(account):
    responses = await send_requests(account)
    responses += [await account.request(*route.split()) for route in SESSION_ENDING_ROUTES]

    assert {response.status_code for response in responses} == {401}


@pytest.mark.parametrize(
    ("account", "status_column"),
    [("free", 3), ("expired", 3), ("subscribed", 4)],
    indirect=["account"],
)
async def test_status_follows_the_entitlement(account, status_column):
    responses = await send_requests(account)

    assert [(response.url.path, response.status_code) for response in responses] == [
        (request[1], request[status_column]) for request in LEARNER_REQUESTS
    ]


@pytest.mark.parametrize(
    ("account", "expected_questions"),
    [
        ("free", {"free", "today"}),
        ("expired", {"free", "today"}),
        ("subscribed", {"free", "today", "paid", "past"}),
    ],
    indirect=["account"],
)
async def test_no_route_serves_locked_or_unreleased_questions(account, expected_questions):
    assert list_served_questions(await send_requests(account)) == expected_questions


@pytest.mark.parametrize("account", ["free", "subscribed"], indirect=True)
async def test_no_route_shows_another_learners_data(account, subscriber):
    paths = [request[1] for request in LEARNER_REQUESTS if request[0].startswith("GET")]
    paths.remove("/drills/mixed")  # Its order is random.
    bodies_before = [(await account.get(path)).text for path in paths]

    await subscriber.answer_questions(["free", "paid", "past"])
    await subscriber.answer_question("today", WRONG_INDEX)
    await subscriber.put("/settings", json={"timerSeconds": 5})

    assert [(await account.get(path)).text for path in paths] == bodies_before
