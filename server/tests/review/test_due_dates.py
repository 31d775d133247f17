from datetime import timedelta

from tests.support.content import CORRECT_INDEX, WRONG_INDEX


async def get_due_in_days(subscriber):
    return {item["questionId"]: item["dueInDays"] for item in await subscriber.get_json("/review")}


async def test_missed_question_is_due_today(subscriber, content):
    question_id = await content.add_question()

    await subscriber.answer_question(question_id, WRONG_INDEX)

    assert await get_due_in_days(subscriber) == {question_id: 0}


async def test_lucky_answer_counts_as_not_recalled(subscriber, content):
    question_id = await content.add_question()
    await subscriber.answer_question(question_id, CORRECT_INDEX)

    await subscriber.put(f"/review/{question_id}", json={"reason": "lucky"})

    assert await get_due_in_days(subscriber) == {question_id: 0}


async def test_overdue_item_is_due_today(subscriber, content, clock):
    question_id = await content.add_question()
    await subscriber.answer_question(question_id, WRONG_INDEX)

    clock.advance(days=9)

    assert await get_due_in_days(subscriber) == {question_id: 0}


async def test_each_correct_review_lengthens_the_interval(subscriber, content, clock):
    question_id = await content.add_question()
    await subscriber.answer_question(question_id, WRONG_INDEX)

    intervals = [0]
    for _ in range(3):
        clock.advance(days=intervals[-1], minutes=15)
        await subscriber.answer_question(question_id, mode="review")
        intervals.append((await get_due_in_days(subscriber))[question_id])

    assert intervals == sorted(set(intervals))


async def test_due_items_are_listed_first(subscriber, content, clock):
    reviewed_id, due_id = await content.add_questions(2)
    await subscriber.answer_questions([reviewed_id, due_id], WRONG_INDEX)
    clock.advance(hours=1)

    await subscriber.answer_question(reviewed_id, mode="review")

    assert list(await get_due_in_days(subscriber)) == [due_id, reviewed_id]


async def test_upload_order_does_not_change_the_due_date(subscriber, content, clock):
    ordered_id, reversed_id = await content.add_questions(2)
    history = [(9, WRONG_INDEX), (8, CORRECT_INDEX), (5, CORRECT_INDEX), (0, CORRECT_INDEX)]

    for question_id, uploads in ((ordered_id, history), (reversed_id, history[::-1])):
        for days_ago, chosen_index in uploads:
            created_at = clock.now - timedelta(days=days_ago)
            await subscriber.answer_question(question_id, chosen_index, created_at=created_at)
            await subscriber.get_json("/review")

    due_in_days = await get_due_in_days(subscriber)
    assert due_in_days[ordered_id] == due_in_days[reversed_id] > 1


async def test_late_upload_into_a_scheduled_item_changes_its_due_date(subscriber, content, clock):
    question_id = await content.add_question()
    await subscriber.answer_question(
        question_id, WRONG_INDEX, created_at=clock.now - timedelta(days=1)
    )
    await subscriber.get_json("/review")

    await subscriber.answer_question(question_id, created_at=clock.now - timedelta(hours=1))

    assert (await get_due_in_days(subscriber))[question_id] > 0
