from datetime import datetime

import pytest

from tests.support.clock import TODAY
from tests.support.content import WRONG_INDEX


async def get_reasons(learner):
    return {
        item["questionId"]: item["reason"] for item in await learner.get_json("/review/summary")
    }


@pytest.mark.parametrize("chosen_index", [WRONG_INDEX, None])
async def test_wrong_or_timed_out_answer_adds_an_item(learner, content, chosen_index):
    question_id = await content.add_question()

    await learner.answer_question(question_id, chosen_index)

    assert await get_reasons(learner) == {question_id: "wrong"}


async def test_correct_answer_adds_no_item(learner, content):
    await learner.answer_question(await content.add_question())

    assert await get_reasons(learner) == {}


async def test_replayed_attempt_does_not_restore_a_removed_item(learner, content):
    question_id = await content.add_question()
    attempt = learner.build_attempt(question_id, WRONG_INDEX)
    await learner.upload_attempts(attempt)
    await learner.delete(f"/review/{question_id}")

    await learner.upload_attempts(attempt)

    assert await get_reasons(learner) == {}


async def test_adding_twice_keeps_a_single_item(subscriber, content):
    question_id = await content.add_question()

    for _ in range(2):
        await subscriber.put(f"/review/{question_id}", json={"reason": "lucky"})

    assert [item["reason"] for item in await subscriber.get_json("/review")] == ["lucky"]


async def test_wrong_replaces_lucky(learner, content):
    question_id = await content.add_question()
    await learner.put(f"/review/{question_id}", json={"reason": "lucky"})

    await learner.answer_question(question_id, WRONG_INDEX)

    assert await get_reasons(learner) == {question_id: "wrong"}


async def test_lucky_does_not_replace_wrong(learner, content):
    question_id = await content.add_question()
    await learner.answer_question(question_id, WRONG_INDEX)

    await learner.put(f"/review/{question_id}", json={"reason": "lucky"})

    assert await get_reasons(learner) == {question_id: "wrong"}


async def test_removing_an_absent_item_succeeds(learner):
    assert (await learner.delete("/review/unknown")).status_code == 204


async def test_removal_keeps_the_item_of_another_learner(learner, subscriber, content):
    question_id = await content.add_question()
    await subscriber.answer_question(question_id, WRONG_INDEX)

    await learner.delete(f"/review/{question_id}")

    assert await get_reasons(subscriber) == {question_id: "wrong"}


async def test_draft_cannot_be_added(subscriber, content):
    question_id = await content.add_question(status="draft")

    response = await subscriber.put(f"/review/{question_id}", json={"reason": "lucky"})

    assert response.status_code == 404


async def test_list_needs_an_entitlement(learner):
    assert (await learner.get("/review")).json()["code"] == "subscription_required"


async def test_archived_question_leaves_the_list_and_the_count(subscriber, content):
    question_id = await content.add_question()
    await subscriber.answer_question(question_id, WRONG_INDEX)

    await content.update_question(question_id, status="archived")

    assert await subscriber.get_json("/review") == []
    assert await get_reasons(subscriber) == {}


async def test_correct_answer_in_review_keeps_the_item_and_records_the_time(
    subscriber, content, clock
):
    question_id = await content.add_daily_question(TODAY)
    await subscriber.answer_question(question_id, WRONG_INDEX, mode="daily")
    clock.advance(hours=1)

    await subscriber.answer_question(question_id, mode="review")

    (item,) = await subscriber.get_json("/review")
    assert datetime.fromisoformat(item["lastCorrectAt"]) == clock.now
