import pytest

from santaku.content import editing
from santaku.content.changes import get_input_values
from santaku.content.field_errors import InvalidQuestionError
from santaku.content.question_input import parse_question
from santaku.errors import NotFoundError
from tests.support.clock import TODAY, TOMORROW, YESTERDAY
from tests.support.questions import DAILY_VALUES, build_question, load_questions


@pytest.fixture
def run_write(engine, clock):
    async def run_in_transaction(function, *arguments):
        async with engine.begin() as connection:
            return await function(connection, *arguments, clock.now)

    return run_in_transaction


@pytest.fixture
def edit_question(engine, run_write):
    async def update_and_load(question_id, **values):
        current = (await load_questions(engine))[question_id]
        question = parse_question(get_input_values(current) | values)
        await run_write(editing.update_question, question)
        return (await load_questions(engine))[question_id]

    return update_and_load


async def get_error_code(operation):
    with pytest.raises(InvalidQuestionError) as raised:
        await operation
    (error,) = raised.value.errors
    return error.code


async def test_new_question_gets_an_id_and_ends_its_section(content, run_write, learner):
    existing_id = await content.add_question()

    await run_write(editing.create_question, build_question())

    questions = await learner.get_json("/chapters/01/questions")
    assert [question["id"] for question in questions] == [existing_id, "q-0001"]


async def test_new_question_cannot_take_an_existing_id(content, run_write):
    question = build_question(id=await content.add_question())

    assert await get_error_code(run_write(editing.create_question, question)) == "id_taken"


async def test_question_needs_an_existing_section(run_write):
    assert (
        await get_error_code(run_write(editing.create_question, build_question()))
        == "unknown_section"
    )


async def test_unknown_question_cannot_be_updated(run_write):
    with pytest.raises(NotFoundError):
        await run_write(editing.update_question, build_question(id="missing"))


async def test_edit_increments_the_version_and_marks_the_question(content, edit_question):
    question = await edit_question(await content.add_question(), grammar_point="習慣")

    assert (question.version, question.is_edited, question.choices_changed_at) == (2, True, None)


async def test_saving_without_a_change_writes_nothing(content, edit_question):
    question = await edit_question(await content.add_question())

    assert (question.version, question.is_edited) == (1, False)


async def test_new_answer_restarts_the_statistics(content, edit_question, clock):
    question = await edit_question(await content.add_question(), correct_index=0)

    assert question.choices_changed_at == clock.now


async def test_published_question_cannot_return_to_draft(content, edit_question):
    question_id = await content.add_question()

    assert await get_error_code(edit_question(question_id, status="draft")) == "return_to_draft"


async def test_published_question_keeps_its_kind(content, edit_question):
    question_id = await content.add_question()

    assert await get_error_code(edit_question(question_id, **DAILY_VALUES)) == "frozen_kind"


@pytest.mark.parametrize(
    ("old_date", "new_date", "code"),
    [
        (YESTERDAY, TOMORROW, "frozen_date"),
        (YESTERDAY, None, "frozen_date"),
        (None, YESTERDAY, "past_date"),
    ],
)
async def test_past_dates_are_frozen(content, run_write, old_date, new_date, code):
    question_id = await content.add_daily_question(old_date)

    assert (
        await get_error_code(run_write(editing.set_publish_dates, {question_id: new_date})) == code
    )


async def test_past_question_can_be_corrected(content, edit_question):
    question = await edit_question(
        await content.add_daily_question(YESTERDAY), grammar_point="習慣"
    )

    assert (question.grammar_point, question.publish_date) == ("習慣", YESTERDAY)


async def test_date_takes_one_question(content, run_write):
    await content.add_daily_question(TOMORROW)
    dates = {await content.add_daily_question(None): TOMORROW}

    assert await get_error_code(run_write(editing.set_publish_dates, dates)) == "date_taken"


async def test_two_questions_can_exchange_dates(content, run_write, engine):
    first_id = await content.add_daily_question(TODAY)
    second_id = await content.add_daily_question(TOMORROW)

    await run_write(editing.set_publish_dates, {first_id: TOMORROW, second_id: TODAY})

    questions = await load_questions(engine)
    assert questions[first_id].publish_date == TOMORROW
    assert questions[second_id].publish_date == TODAY


async def test_answer_to_a_question_taken_off_today_still_counts(content, run_write, learner):
    question_id = await content.add_daily_question(TODAY)

    await run_write(editing.set_publish_dates, {question_id: None})

    assert await learner.answer_question(question_id, mode="daily") == "stored"


@pytest.mark.parametrize(("old_date", "expected_date"), [(TODAY, None), (YESTERDAY, YESTERDAY)])
async def test_archiving_releases_only_a_date_that_has_not_passed(
    content, run_write, engine, old_date, expected_date
):
    question_id = await content.add_daily_question(old_date)

    await run_write(editing.set_question_status, question_id, "archived")

    assert (await load_questions(engine))[question_id].publish_date == expected_date


async def test_attached_audio_reaches_learners_with_a_new_version(content, engine, learner):
    question_id = await content.add_question()

    async with engine.begin() as connection:
        await editing.set_question_audio(
            connection, question_id, "a.mp3", "She takes bus 1 every day."
        )

    question = await learner.get_json(f"/questions/{question_id}")
    assert (question["audioUrl"], question["audioVersion"]) == ("/audio/a.mp3", 1)
