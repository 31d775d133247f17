import pytest

from santaku.config import CONTENT_DIRECTORY
from santaku.content.bank import load_bank
from santaku.content.seed import seed_content
from tests.support.bank_checks import BANK_CHECKS
from tests.support.clock import TODAY
from tests.support.questions import load_questions


@pytest.fixture(scope="module")
def bank():
    return load_bank(CONTENT_DIRECTORY)


@pytest.fixture
async def seeded_database(engine, config, clock):
    async with engine.begin() as connection:
        await seed_content(connection, config.audio_directory, TODAY, clock.now)


@pytest.mark.parametrize("check", BANK_CHECKS)
def test_shipped_bank_passes_the_content_check(bank, check):
    problems = list(check(bank))

    assert not problems, "\n".join(problems)


@pytest.mark.usefixtures("seeded_database")
async def test_seeded_database_holds_660_questions_with_audio(engine, config):
    questions = (await load_questions(engine)).values()

    questions_with_audio = [
        question
        for question in questions
        if question.audio_sentence == question.full_sentence
        and (config.audio_directory / question.audio_filename).is_file()
    ]
    assert len(questions) == len(questions_with_audio) == 660


@pytest.mark.usefixtures("seeded_database")
async def test_seeded_database_lists_18_chapters_of_30_questions(learner):
    chapters = await learner.get_json("/chapters")

    assert [chapter["questionCount"] for chapter in chapters] == [30] * 18
