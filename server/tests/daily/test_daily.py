from datetime import UTC, datetime

import pytest

from santaku.clock import JST
from tests.support.clock import START_TIME, TODAY, TOMORROW, YESTERDAY, parse_jst
from tests.support.content import WRONG_INDEX
from tests.support.learners import create_learner


async def get_today_id(learner):
    return (await learner.get_json("/daily/today"))["question"]["id"]


async def list_practice_field(learner, field):
    return [entry[field] for entry in await learner.get_json("/daily/practice")]


async def test_question_changes_at_midnight_jst_in_any_time_zone(learner, content, clock):
    today_id = await content.add_daily_question(TODAY)
    tomorrow_id = await content.add_daily_question(TOMORROW)
    await learner.set_timezone("America/New_York")

    clock.now = datetime(2027, 1, 21, 23, 59, 59, tzinfo=JST)
    assert await get_today_id(learner) == today_id
    clock.advance(seconds=1)
    assert await get_today_id(learner) == tomorrow_id


async def test_carried_over_question_is_free_and_keeps_its_date(learner, content):
    await content.add_daily_question(YESTERDAY)

    assert (await learner.get_json("/daily/today"))["date"] == YESTERDAY.isoformat()


async def test_archived_question_is_replaced_by_the_previous_one(learner, content):
    previous_id = await content.add_daily_question(YESTERDAY)
    await content.add_daily_question(TODAY, status="archived")

    assert await get_today_id(learner) == previous_id


async def test_future_question_is_never_served(subscriber, content):
    question_id = await content.add_daily_question(TOMORROW)

    assert await subscriber.get_json("/daily/today") is None
    assert await subscriber.get_json("/daily/practice") == []
    assert (await subscriber.get(f"/questions/{question_id}")).status_code == 404


async def test_wrong_answer_counts_as_solved(learner, content):
    await learner.answer_question(
        await content.add_daily_question(TODAY), WRONG_INDEX, mode="daily"
    )

    daily = await learner.get_json("/daily/today")

    assert (daily["verdict"], daily["chosenIndex"]) == ("wrong", WRONG_INDEX)


async def test_collection_runs_from_the_join_date_newest_first(learner, content, clock):
    for date in (YESTERDAY, TODAY, TOMORROW):
        await content.add_daily_question(date)

    clock.advance(days=1)

    assert await list_practice_field(learner, "date") == [TOMORROW.isoformat(), TODAY.isoformat()]


async def test_collection_lists_a_question_carried_over_from_before_joining_once(
    learner, content, clock
):
    question_id = await content.add_daily_question(YESTERDAY)

    clock.advance(days=2)

    assert await list_practice_field(learner, "id") == [question_id]


async def test_older_entries_are_locked_without_a_subscription(learner, subscriber, content, clock):
    await content.add_daily_question(TODAY)
    await content.add_daily_question(TOMORROW)

    clock.advance(days=1)

    assert await list_practice_field(learner, "isLocked") == [False, True]
    assert await list_practice_field(subscriber, "isLocked") == [False, False]


async def test_entry_shows_the_solved_mark(learner, content):
    await learner.answer_question(await content.add_daily_question(TODAY), mode="daily")

    assert await list_practice_field(learner, "verdict") == ["correct"]


@pytest.mark.parametrize(("join_time", "entry_count"), [("01-20 23:59", 2), ("01-21 00:00", 1)])
async def test_join_date_is_the_date_in_japan(app, content, clock, join_time, entry_count):
    await content.add_daily_question(YESTERDAY)
    await content.add_daily_question(TODAY)
    clock.now = parse_jst(join_time).astimezone(UTC)
    learner = await create_learner(app)
    clock.now = START_TIME
    assert len(await learner.get_json("/daily/practice")) == entry_count
