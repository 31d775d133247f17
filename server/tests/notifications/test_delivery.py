from datetime import timedelta

import pytest

from santaku.notifications import claims
from santaku.notifications.push import PushMessage
from tests.support.clock import TOMORROW
from tests.support.learners import create_learner, sign_in


@pytest.mark.usefixtures("recipient")
async def test_payload_carries_the_question_of_that_day(content, gateway, run_job_at):
    question_id = await content.add_daily_question(TOMORROW, sentence="He ___ it.")
    await content.add_daily_question(TOMORROW + timedelta(days=1))

    await run_job_at("01-22 07:00")

    (notification,) = gateway.notifications
    assert notification.message == "He ___ it."
    assert notification.data == {"body": {"questionId": question_id}}


@pytest.mark.parametrize(
    ("locale", "expected"), [("ja", "今日の1問が届きました"), ("en", "Today's question is here")]
)
async def test_title_is_in_the_learners_language(recipient, gateway, run_job_at, locale, expected):
    await recipient.put("/settings", json={"locale": locale})

    await run_job_at("01-22 07:00")

    assert gateway.notifications[0].title == expected


@pytest.mark.parametrize(
    ("platform", "expected"), [("ios", (1, "app.santaku")), ("android", (2, None))]
)
async def test_topic_is_sent_only_for_ios(recipient, gateway, run_job_at, platform, expected):
    await recipient.register_device("phone", platform)

    await run_job_at("01-22 07:00")

    assert (gateway.notifications[0].platform, gateway.notifications[0].topic) == expected


async def test_nothing_is_sent_before_the_first_daily_question(learner, run_job_at):
    await learner.register_device("phone")
    await learner.put("/settings", json={"notifyEnabled": True})

    assert await run_job_at("01-22 07:00") == []


async def test_tokens_beyond_the_gateways_limit_are_split(push_sender, gateway):
    tokens = [f"token-{index}" for index in range(1001)]

    failures = await push_sender.send_message(PushMessage("t", "b", "q"), "android", tokens)

    assert (failures, gateway.delivered_tokens) == ({}, tokens)


@pytest.mark.usefixtures("recipient")
class TestFailures:
    async def test_refused_connection_delays_without_duplicating(self, gateway, run_job_at):
        gateway.stop()
        await run_job_at("01-22 07:00")
        gateway.start()

        assert await run_job_at("01-22 07:02") == ["phone"]
        assert await run_job_at("01-22 07:04") == []

    async def test_outage_leaves_the_remaining_learners_for_the_next_run(
        self, app, gateway, run_job_at, monkeypatch
    ):
        monkeypatch.setattr(claims, "SELECT_DUE_LEARNERS", claims.SELECT_DUE_LEARNERS.limit(1))
        other = await create_learner(app)
        await other.register_device("other-phone")
        await other.put("/settings", json={"notifyEnabled": True, "notifyTime": "07:01"})
        gateway.stop()
        await run_job_at("01-22 07:01")
        gateway.start()

        assert await run_job_at("01-22 07:01:10") == ["other-phone"]

    async def test_retry_does_not_cross_into_the_next_local_date(self, gateway, run_job_at):
        gateway.stop()
        await run_job_at("01-22 23:59")
        gateway.start()

        assert await run_job_at("01-23 00:01") == []
        assert await run_job_at("01-23 07:00") == ["phone"]

    @pytest.mark.parametrize(
        ("status", "expected"), [(400, ["phone"]), (503, ["phone"]), (504, [])]
    )
    async def test_only_a_definite_refusal_is_retried(self, gateway, run_job_at, status, expected):
        gateway.refusal_status = status
        await run_job_at("01-22 07:00")
        gateway.refusal_status = None

        assert await run_job_at("01-22 07:02") == expected

    async def test_lost_response_is_not_retried(self, gateway, run_job_at):
        gateway.is_dropping_responses = True

        assert await run_job_at("01-22 07:00") == ["phone"]
        assert await run_job_at("01-22 07:02") == []

    @pytest.mark.parametrize(
        ("error", "expected"),
        [("ServiceUnavailable", ["phone"]), ("context deadline exceeded", [])],
    )
    async def test_only_a_definite_failure_inside_a_200_is_retried(
        self, gateway, run_job_at, error, expected
    ):
        gateway.errors_by_token["phone"] = error
        await run_job_at("01-22 07:00")
        gateway.errors_by_token.clear()

        assert await run_job_at("01-22 07:02") == expected

    @pytest.mark.parametrize(
        "error", ["BadDeviceToken", "Unregistered", "Requested entity was not found."]
    )
    async def test_invalid_token_is_pruned(self, gateway, run_job_at, error):
        gateway.errors_by_token["phone"] = error
        await run_job_at("01-22 07:00")
        gateway.errors_by_token.clear()

        assert await run_job_at("01-23 07:00") == []

    async def test_failure_on_one_device_does_not_repeat_on_the_other(
        self, app, recipient, gateway, run_job_at
    ):
        await (await sign_in(app, recipient.user_id)).register_device("tablet")
        gateway.errors_by_token["tablet"] = "ServiceUnavailable"

        assert await run_job_at("01-22 07:00") == ["phone"]
        assert await run_job_at("01-22 07:02") == []
