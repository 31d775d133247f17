import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from santaku.attempts.models import AttemptRecord
from santaku.progress.models import QuestionProgress
from tests.support.clock import TODAY
from tests.support.content import CORRECT_INDEX, WRONG_INDEX
from tests.support.learners import sign_in


async def load_column(engine, column):
    async with engine.connect() as connection:
        return (await connection.scalars(select(column))).all()


@pytest.mark.parametrize(
    ("chosen_index", "expected"), [(CORRECT_INDEX, True), (WRONG_INDEX, False), (None, False)]
)
async def test_server_computes_correctness(learner, content, engine, chosen_index, expected):
    await learner.answer_question(await content.add_question(), chosen_index, correct=not expected)

    assert await load_column(engine, AttemptRecord.correct) == [expected]


async def test_answer_follows_its_text_when_the_choices_were_reordered(learner, content, engine):
    question_id = await content.add_question()
    attempt = learner.build_attempt(question_id, CORRECT_INDEX, chosenText="takes")
    await content.update_question(question_id, choices=["takes", "take", "taking"], correct_index=0)

    await learner.upload_attempts(attempt)

    assert await load_column(engine, AttemptRecord.correct) == [True]


async def test_answer_keeps_its_index_when_its_text_was_corrected(learner, content, engine):
    await learner.answer_question(await content.add_question(), CORRECT_INDEX, chosenText="taeks")

    assert await load_column(engine, AttemptRecord.correct) == [True]


async def test_repeated_upload_is_a_duplicate(learner, content):
    attempt = learner.build_attempt(await content.add_question())

    assert await learner.upload_attempts(attempt) == ["stored"]
    assert await learner.upload_attempts(attempt) == ["duplicate"]


async def test_id_repeated_within_a_batch_counts_once(learner, content, engine):
    attempt = learner.build_attempt(await content.add_question())

    assert await learner.upload_attempts(attempt, attempt) == ["stored", "duplicate"]
    assert await load_column(engine, QuestionProgress.attempt_count) == [1]


async def test_same_id_from_another_account_is_stored(learner, subscriber, content):
    attempt = learner.build_attempt(await content.add_question())
    await learner.upload_attempts(attempt)

    assert await subscriber.upload_attempts(attempt) == ["stored"]


async def test_rejected_attempt_does_not_block_the_batch(learner, content):
    question_id = await content.add_question()

    assert await learner.answer_questions(["unknown", question_id]) == ["rejected", "stored"]


async def test_empty_batch_has_no_results(learner):
    assert await learner.upload_attempts() == []


async def test_batch_of_201_is_refused_with_the_limit(learner):
    attempts = [learner.build_attempt("any") for _ in range(201)]

    response = await learner.post("/attempts", json={"attempts": attempts})

    assert response.status_code == 422
    assert "at most 200" in response.json()["message"]


async def test_attempt_on_a_locked_chapter_is_stored(learner, content):
    assert await learner.answer_question(await content.add_question(chapter=2)) == "stored"


async def test_attempt_on_an_archived_question_is_stored(learner, content):
    assert await learner.answer_question(await content.add_question(status="archived")) == "stored"


async def test_attempt_on_a_replaced_daily_question_is_stored(learner, content):
    question_id = await content.add_daily_question(None, was_shown=True)

    assert await learner.answer_question(question_id) == "stored"


async def test_attempts_on_unreleased_questions_are_rejected(subscriber, content):
    question_ids = [
        await content.add_question(status="draft"),
        await content.add_daily_question(None),
        await content.add_daily_question(TODAY + timedelta(days=1)),
    ]

    assert await subscriber.answer_questions(question_ids) == ["rejected"] * 3


async def test_future_time_is_clamped_to_the_server_time(learner, content, clock, engine):
    await learner.answer_question(
        await content.add_question(), created_at=clock.now + timedelta(days=3)
    )

    assert await load_column(engine, AttemptRecord.created_at) == [clock.now]


async def test_time_from_a_reset_phone_clock_is_clamped_to_a_year(learner, content, clock, engine):
    await learner.answer_question(
        await content.add_question(), createdAt="0001-01-01T00:00:00+09:00"
    )

    assert await load_column(engine, AttemptRecord.created_at) == [clock.now - timedelta(days=365)]


async def test_concurrent_duplicates_of_a_batch_have_one_effect(learner, content, engine):
    attempts = [learner.build_attempt(id_) for id_ in await content.add_questions(10)]

    results = await asyncio.gather(*(learner.upload_attempts(*attempts) for _ in range(8)))

    assert sum(statuses.count("stored") for statuses in results) == 10
    assert await load_column(engine, QuestionProgress.attempt_count) == [1] * 10


async def test_two_devices_uploading_at_once_lose_nothing(app, learner, content, engine):
    question_ids = await content.add_questions(30)
    other_device = await sign_in(app, learner.user_id)

    await asyncio.gather(
        *(learner.answer_questions(question_ids, WRONG_INDEX) for _ in range(4)),
        *(other_device.answer_questions(question_ids[::-1], WRONG_INDEX) for _ in range(4)),
    )

    assert await load_column(engine, QuestionProgress.attempt_count) == [8] * 30
