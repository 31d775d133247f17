import pytest

from santaku.app import MAX_API_BODY_BYTES

ATTEMPT = {
    "id": "0f8fad5b-d9cb-469f-a165-70867728950e",
    "questionId": "question-001",
    "chosenIndex": 0,
    "msTaken": 1,
    "mode": "order",
    "createdAt": "2027-01-21T12:00:00Z",
}
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("route", "body", "field"),
    [
        ("POST /attempts", {"attempts": [ATTEMPT | {"questionId": "a\0"}]}, "questionId"),
        ("POST /attempts", {"attempts": [ATTEMPT | {"msTaken": 10**30}]}, "msTaken"),
        ("POST /attempts", {"attempts": [ATTEMPT | {"chosenIndex": 3}]}, "chosenIndex"),
        ("POST /attempts", {"attempts": [ATTEMPT | {"createdAt": 10**30}]}, "createdAt"),
        ("PUT /settings", {"timezone": "Mars/Olympus"}, "timezone"),
        ("PUT /settings", {"timezone": "Asia/Tokyo\0"}, "timezone"),
        ("PUT /settings", {"timerSeconds": 10**30}, "timerSeconds"),
        ("PUT /device-token", {"token": "a\0", "platform": "ios"}, "token"),
        ("POST /entitlement/receipt", {"receipt": "a\0"}, "receipt"),
        ("POST /questions/any/reports", {"category": "other", "comment": "a\0"}, "comment"),
        ("POST /auth/email/request", {"email": "a\0@example.com"}, "email"),
        ("DELETE /review/a%00", None, "questionId"),
    ],
)
async def test_invalid_value_is_refused_with_its_field(learner, route, body, field):
    response = await learner.request(*route.split(), json=body)

    assert response.status_code == 422
    assert field in response.json()["message"]


async def test_oversized_body_is_refused_with_the_limit(learner):
    response = await learner.post("/attempts", content=b" " * (MAX_API_BODY_BYTES + 1))

    assert response.status_code == 413
    assert str(MAX_API_BODY_BYTES) in response.json()["message"]


async def test_endless_body_without_a_length_is_refused(learner):
    async def stream_body():
        while True:
            yield b" " * 65536

    assert (await learner.post("/attempts", content=stream_body())).status_code == 413


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"category": "other", "comment": "\\ud800"}'],
    ids=["truncated", "not-utf-8", "deeply-nested", "lone-surrogate"],
)
async def test_malformed_json_is_a_client_error(learner, body):
    response = await learner.post("/questions/any/reports", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "message"}
