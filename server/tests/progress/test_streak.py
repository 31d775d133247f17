from datetime import datetime, timedelta

import pytest

from santaku.clock import JST


@pytest.fixture
async def question_id(content):
    return await content.add_question()


async def get_streak(learner):
    return (await learner.get_json("/progress"))["currentStreak"]


async def test_answers_on_both_sides_of_midnight_make_two_days(learner, question_id, clock):
    clock.now = datetime(2027, 1, 21, 23, 59, tzinfo=JST)
    await learner.answer_question(question_id)
    clock.advance(minutes=2)
    await learner.answer_question(question_id)

    assert await get_streak(learner) == 2


async def test_streak_lasts_through_the_next_day(learner, question_id, clock):
    await learner.answer_question(question_id)

    clock.advance(days=1)

    assert await get_streak(learner) == 1


async def test_missed_day_ends_the_streak(learner, question_id, clock):
    await learner.answer_question(question_id)

    clock.advance(days=2)

    assert await get_streak(learner) == 0


async def test_longest_streak_survives_a_missed_day(learner, question_id, clock):
    for gap_days in (0, 1, 2):
        clock.advance(days=gap_days)
        await learner.answer_question(question_id)

    progress = await learner.get_json("/progress")

    assert (progress["currentStreak"], progress["longestStreak"]) == (1, 2)


async def test_late_upload_fills_the_day_on_which_it_was_answered(learner, question_id, clock):
    await learner.answer_question(question_id)
    clock.advance(days=2)
    await learner.answer_question(question_id)

    await learner.answer_question(question_id, created_at=clock.now - timedelta(days=1))

    assert await get_streak(learner) == 3


async def test_time_zone_change_does_not_rewrite_study_days(learner, question_id):
    await learner.answer_question(question_id)

    await learner.set_timezone("America/Los_Angeles")

    progress = await learner.get_json("/progress")
    assert (progress["today"], progress["studyDays"]) == ("2027-01-20", ["2027-01-21"])


async def test_streak_continues_after_a_time_zone_change(learner, question_id, clock):
    await learner.answer_question(question_id)
    await learner.set_timezone("America/Los_Angeles")
    assert await get_streak(learner) == 1

    clock.advance(days=2)
    await learner.answer_question(question_id)

    assert await get_streak(learner) == 2
