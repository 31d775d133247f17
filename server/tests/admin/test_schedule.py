import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from santaku.content.models import QuestionRecord
from tests.support.clock import TODAY, TOMORROW, YESTERDAY


async def load_schedule(engine):
    statement = select(QuestionRecord.publish_date, QuestionRecord.id)
    async with engine.connect() as connection:
        rows = await connection.execute(statement.where(QuestionRecord.publish_date.is_not(None)))
    return dict(rows.all())


async def choose_question(page, question_id, label="Schedule"):
    return await page.submit_form(label, within=f"li:has([value='{question_id}'])")


async def test_calendar_has_every_day_of_the_month(editor, content):
    await content.add_daily_question(date(2028, 2, 29), grammar_point="仮定法")

    days = (await editor.open_page("/schedule?month=2028-02")).list_texts(".calendar-day")

    assert (len(days), days[-1]) == (29, "29 Tue, Feb 29 仮定法")


async def test_question_scheduled_for_today_reaches_learners(editor, content, learner):
    question_id = await content.add_daily_question(None)

    await choose_question(await editor.open_page(f"/schedule/{TODAY}"), question_id)

    assert question_id in (await learner.get("/daily/today")).text


async def test_late_answer_to_a_replaced_question_is_stored(editor, content, learner, engine):
    replaced_id = await content.add_daily_question(TODAY)
    question_id = await content.add_daily_question(None)

    await choose_question(await editor.open_page(f"/schedule/{TODAY}"), question_id)

    assert await load_schedule(engine) == {TODAY: question_id}
    assert await learner.answer_question(replaced_id, mode="daily") == "stored"


async def test_moving_a_question_empties_its_old_date(editor, content, engine):
    question_id = await content.add_daily_question(TOMORROW)

    await choose_question(await editor.open_page(f"/schedule/{TODAY}"), question_id, "Move here")

    assert await load_schedule(engine) == {TODAY: question_id}


async def test_question_can_be_unscheduled(editor, content, engine):
    await content.add_daily_question(TOMORROW)

    await (await editor.open_page(f"/schedule/{TOMORROW}")).submit_form("Unschedule")

    assert await load_schedule(engine) == {}


async def test_past_date_offers_no_change(editor, content):
    await content.add_daily_question(YESTERDAY)
    await content.add_daily_question(None)

    assert (await editor.open_page(f"/schedule/{YESTERDAY}")).list_texts("main button") == []


async def test_date_freezes_at_midnight_jst(editor, content, engine, clock):
    question_id = await content.add_daily_question(TODAY)
    page = await editor.open_page(f"/schedule/{TODAY}")
    clock.advance(hours=12)

    page = await page.submit_form("Unschedule")

    assert "its date cannot change" in page.text
    assert await load_schedule(engine) == {TODAY: question_id}


async def test_one_of_two_editors_gets_a_date(editor, content, engine):
    question_ids = [await content.add_daily_question(None) for _ in range(2)]
    page = await editor.open_page(f"/schedule/{TOMORROW}")

    pages = await asyncio.gather(*(choose_question(page, item) for item in question_ids))

    statuses = [page.status for page in pages]
    assert sorted(statuses) == [200, 409]
    assert await load_schedule(engine) == {TOMORROW: question_ids[statuses.index(200)]}


async def test_fill_takes_the_empty_days_from_today_on(editor, content, engine):
    scheduled_id = await content.add_daily_question(TOMORROW)
    first_id, second_id = [await content.add_daily_question(None) for _ in range(2)]

    await (await editor.open_page("/schedule")).submit_form("Fill the empty days")

    assert await load_schedule(engine) == {
        TODAY: first_id,
        TOMORROW: scheduled_id,
        TOMORROW + timedelta(days=1): second_id,
    }


async def test_fill_stops_at_the_end_of_the_month(editor, content, engine):
    for _ in range(12):
        await content.add_daily_question(None)

    await (await editor.open_page("/schedule")).submit_form("Fill the empty days")

    assert max(await load_schedule(engine)) == date(2027, 1, 31)


async def test_fill_skips_draft_archived_and_shown_questions(editor, content, engine):
    for columns in ({"status": "draft"}, {"status": "archived"}, {"was_shown": True}):
        await content.add_daily_question(None, **columns)
    question_id = await content.add_daily_question(None)

    await (await editor.open_page("/schedule")).submit_form("Fill the empty days")

    assert await load_schedule(engine) == {TODAY: question_id}


async def test_question_archived_meanwhile_does_not_empty_the_day(editor, content, engine):
    scheduled_id = await content.add_daily_question(TODAY)
    question_id = await content.add_daily_question(None)
    page = await editor.open_page(f"/schedule/{TODAY}")
    await content.update_question(question_id, status="archived")
    assert (await choose_question(page, question_id)).status == 409
    assert await load_schedule(engine) == {TODAY: scheduled_id}


async def test_question_whose_date_began_meanwhile_is_not_moved(editor, content, engine, clock):
    question_id = await content.add_daily_question(TOMORROW)
    page = await editor.open_page(f"/schedule/{TOMORROW + timedelta(days=1)}")
    clock.advance(days=1)
    assert (await choose_question(page, question_id, "Move here")).status == 409
    assert await load_schedule(engine) == {TOMORROW: question_id}


async def test_database_refuses_a_second_question_on_a_date(content):
    await content.add_daily_question(TODAY)
    with pytest.raises(IntegrityError):
        await content.add_daily_question(TODAY)
