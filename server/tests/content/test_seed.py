import asyncio

import pytest
from sqlalchemy import update

from santaku.content.editing import set_publish_dates, update_question
from santaku.content.models import ChapterRecord
from santaku.content.seed import SeedResult, seed_content
from tests.support.banks import build_daily_entry, build_entry, write_bank, write_bank_audio
from tests.support.clock import TODAY, TOMORROW
from tests.support.questions import build_question, load_questions

TWO_DAILY_ENTRIES = [build_daily_entry("daily-001"), build_daily_entry("daily-002")]


@pytest.fixture
def seed_directory(engine, config, clock, tmp_path):
    async def seed_written_bank(first_date):
        async with engine.begin() as connection:
            return await seed_content(
                connection, config.audio_directory, first_date, clock.now, tmp_path
            )

    return seed_written_bank


@pytest.fixture
def seed_bank(seed_directory, tmp_path):
    async def write_and_seed_bank(first_date=TODAY, **bank_options):
        write_bank(tmp_path, **bank_options)
        return await seed_directory(first_date)

    return write_and_seed_bank


async def list_daily_dates(engine):
    questions = (await load_questions(engine)).values()
    return [question.publish_date for question in questions if question.kind == "daily"]


async def test_seeding_again_changes_nothing(seed_bank, engine):
    await seed_bank()
    questions = await load_questions(engine)

    assert await seed_bank(first_date=TOMORROW) == SeedResult(0, 0, 2, 0)
    assert await load_questions(engine) == questions


async def test_simultaneous_seeds_add_each_question_once(seed_directory, tmp_path):
    write_bank(tmp_path)

    results = await asyncio.gather(seed_directory(TODAY), seed_directory(TOMORROW))

    assert sorted(result.added_count for result in results) == [0, 2]


async def test_daily_questions_get_consecutive_dates(seed_bank, engine):
    await seed_bank(daily_entries=TWO_DAILY_ENTRIES)

    assert await list_daily_dates(engine) == [TODAY, TOMORROW]


async def test_added_daily_question_gets_the_next_free_date(seed_bank, engine):
    await seed_bank()

    await seed_bank(daily_entries=TWO_DAILY_ENTRIES)

    assert await list_daily_dates(engine) == [TODAY, TOMORROW]


async def test_unscheduled_question_stays_unscheduled(seed_bank, engine, clock):
    await seed_bank()
    async with engine.begin() as connection:
        await set_publish_dates(connection, {"daily-001": None}, clock.now)

    await seed_bank()

    assert await list_daily_dates(engine) == [None]


async def test_question_archived_in_a_file_releases_its_future_date(seed_bank, engine):
    await seed_bank(first_date=TOMORROW)

    await seed_bank(daily_entries=[build_daily_entry("daily-001", status="archived")])

    assert await list_daily_dates(engine) == [None]


async def test_correction_in_a_file_reaches_learners(seed_bank, learner):
    await seed_bank()

    await seed_bank(topic_entries=[build_entry("01-1-01", grammar_point="訂正")])

    assert (await learner.get_json("/questions/01-1-01"))["grammarPoint"] == "訂正"


async def test_edited_question_is_kept(seed_bank, engine, clock, learner):
    await seed_bank()
    async with engine.begin() as connection:
        question = build_question(id="01-1-01", grammar_point="編集")
        await update_question(connection, question, clock.now)

    await seed_bank(topic_entries=[build_entry("01-1-01", grammar_point="訂正")])

    assert (await learner.get_json("/questions/01-1-01"))["grammarPoint"] == "編集"


@pytest.mark.parametrize(("is_edited", "expected_title"), [(False, "New"), (True, "Old")])
async def test_title_follows_the_file_unless_edited(
    seed_bank, engine, learner, is_edited, expected_title
):
    await seed_bank(title="Old")
    async with engine.begin() as connection:
        await connection.execute(update(ChapterRecord).values(is_edited=is_edited))

    await seed_bank(title="New")

    assert (await learner.get_json("/chapters/01"))["title"] == expected_title


async def test_seeded_audio_is_served(seed_bank, learner, tmp_path):
    write_bank_audio(tmp_path, "01-1-01", "He lives in flat 01-1-01.")
    await seed_bank()

    response = await learner.get((await learner.get_json("/questions/01-1-01"))["audioUrl"])

    assert response.content == (tmp_path / "audio" / "01-1-01.mp3").read_bytes()


async def test_audio_of_another_sentence_is_not_served(seed_bank, learner, tmp_path):
    write_bank_audio(tmp_path, "01-1-01", "He lived here.")

    await seed_bank()

    assert (await learner.get_json("/questions/01-1-01"))["audioUrl"] is None
