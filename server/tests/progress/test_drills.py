import pytest

from tests.support.content import WRONG_INDEX


async def get_drill_ids(learner, name):
    return [question["id"] for question in await learner.get_json(f"/drills/{name}")]


async def test_mixed_drill_has_20_distinct_questions_across_chapters(subscriber, content):
    await content.add_questions(15, chapter=1)
    await content.add_questions(15, chapter=2)

    questions = await subscriber.get_json("/drills/mixed")

    assert len({question["id"] for question in questions}) == len(questions) == 20
    assert {question["chapterId"] for question in questions} == {"01", "02"}


async def test_mixed_drill_prefers_unanswered_and_wrong_questions(learner, content):
    question_ids = await content.add_questions(40)
    await learner.answer_questions(question_ids[:15], WRONG_INDEX)
    await learner.answer_questions(question_ids[20:])

    assert sorted(await get_drill_ids(learner, "mixed")) == question_ids[:20]


async def test_wrong_questions_are_included_despite_many_unanswered_ones(learner, content):
    wrong_ids = (await content.add_questions(200))[:5]
    await learner.answer_questions(wrong_ids, WRONG_INDEX)

    assert set(wrong_ids) <= set(await get_drill_ids(learner, "mixed"))


@pytest.mark.parametrize("name", ["mixed", "low-accuracy"])
async def test_drill_excludes_locked_chapters(learner, content, name):
    open_ids = await content.add_questions(3, chapter=1)
    locked_ids = await content.add_questions(3, chapter=2)
    await learner.answer_questions(open_ids + locked_ids, WRONG_INDEX)

    assert sorted(await get_drill_ids(learner, name)) == open_ids


async def test_low_accuracy_drill_takes_10_from_the_weak_sections(learner, content):
    weak_ids = await content.add_questions(12, section=1)
    await learner.answer_questions(weak_ids, WRONG_INDEX)
    await learner.answer_questions(await content.add_questions(10, section=2))

    drill_ids = await get_drill_ids(learner, "low-accuracy")

    assert len(drill_ids) == 10
    assert set(drill_ids) <= set(weak_ids)


async def test_low_accuracy_drill_is_empty_before_any_answer(learner, content):
    await content.add_questions(10)

    assert await get_drill_ids(learner, "low-accuracy") == []
