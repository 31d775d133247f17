from tests.support.clock import TODAY
from tests.support.content import WRONG_INDEX


async def answer_section(learner, content, wrong_count, **location):
    question_ids = await content.add_questions(10, **location)
    await learner.answer_questions(question_ids[:wrong_count], WRONG_INDEX)
    await learner.answer_questions(question_ids[wrong_count:])


async def list_low_accuracy_ids(learner):
    progress = await learner.get_json("/progress")
    return [section["id"] for section in progress["lowAccuracySections"]]


async def get_resume(learner):
    return (await learner.get_json("/progress"))["resume"]


async def test_new_learner_has_empty_progress(learner):
    assert await learner.get_json("/progress") == {
        "today": TODAY.isoformat(),
        "currentStreak": 0,
        "longestStreak": 0,
        "studyDays": [],
        "answeredCount": 0,
        "correctCount": 0,
        "lowAccuracySections": [],
        "resume": None,
    }


async def test_totals_include_daily_questions(learner, content):
    await learner.answer_question(await content.add_question())
    await learner.answer_question(
        await content.add_daily_question(TODAY), WRONG_INDEX, mode="daily"
    )

    progress = await learner.get_json("/progress")

    assert (progress["correctCount"], progress["answeredCount"]) == (1, 2)


async def test_three_lowest_sections_are_listed_lowest_first(learner, content):
    for section, wrong_count in enumerate((2, 7, 1, 4), start=1):
        await answer_section(learner, content, wrong_count, section=section)

    assert await list_low_accuracy_ids(learner) == ["01-2", "01-4", "01-1"]


async def test_section_without_a_mistake_is_not_listed(learner, content):
    await answer_section(learner, content, wrong_count=0)

    assert await list_low_accuracy_ids(learner) == []


async def test_section_with_two_answers_is_not_listed(learner, content):
    await learner.answer_questions(await content.add_questions(2), WRONG_INDEX)

    assert await list_low_accuracy_ids(learner) == []


async def test_resume_point_is_in_the_chapter_last_studied(subscriber, content, clock):
    await subscriber.answer_question((await content.add_questions(3, chapter=2))[0])
    clock.advance(minutes=1)
    await subscriber.answer_questions((await content.add_questions(3, chapter=1))[:2])

    assert await get_resume(subscriber) == {"chapterId": "01", "resumeIndex": 2}


async def test_resume_point_moves_to_the_next_chapter_at_the_end(subscriber, content):
    await content.add_question(chapter=2)

    await subscriber.answer_question(await content.add_question(chapter=1))

    assert await get_resume(subscriber) == {"chapterId": "02", "resumeIndex": 0}


async def test_resume_point_is_never_in_a_locked_chapter(learner, content):
    await content.add_question(chapter=1)

    await learner.answer_question((await content.add_questions(3, chapter=2))[0])

    assert await get_resume(learner) == {"chapterId": "01", "resumeIndex": 0}
