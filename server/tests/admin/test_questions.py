import pytest

from santaku.admin.paging import PAGE_SIZE
from tests.support.clock import TODAY
from tests.support.content import CORRECT_INDEX, WRONG_INDEX


async def list_ids(editor, query=""):
    links = (await editor.open_page(f"/questions?{query}")).document.select("tbody a")
    return [link["href"].split("/")[-2] for link in links]


@pytest.mark.parametrize("keyword", ["TRAIN", "trains+leaves", "電車", "100%25"])
async def test_search_matches_any_text_of_a_question(editor, content, keyword):
    await content.add_question()
    expected_id = await content.add_question(
        sentence="It ___ trains.", choices=["leave", "leaves", "100%"], translation_ja="電車"
    )

    assert await list_ids(editor, f"q={keyword}") == [expected_id]


async def test_search_treats_wildcards_as_text(editor, content):
    await content.add_question()

    assert "No question matches" in (await editor.open_page("/questions?q=%25")).text


async def test_filter_by_chapter(editor, content):
    await content.add_question(chapter=1)
    expected_id = await content.add_question(chapter=2)

    assert await list_ids(editor, "group=02") == [expected_id]


async def test_filter_by_unscheduled(editor, content):
    await content.add_question()
    await content.add_daily_question(TODAY)
    expected_id = await content.add_daily_question(None)

    assert await list_ids(editor, "group=unscheduled") == [expected_id]


async def test_filter_by_stale_audio(editor, content):
    await content.add_question()
    expected_id = await content.add_question(audio_filename="a.mp3", audio_sentence="Old.")

    assert await list_ids(editor, "audio=stale") == [expected_id]


async def test_archived_questions_are_listed_only_on_request(editor, content):
    draft_id = await content.add_question(status="draft")
    archived_id = await content.add_question(status="archived")

    assert await list_ids(editor) == [draft_id]
    assert await list_ids(editor, "status=archived") == [archived_id]


async def test_next_page_keeps_the_filter(editor, content):
    await content.add_question(chapter=1)
    question_ids = await content.add_questions(PAGE_SIZE + 1, chapter=2)

    link = (await editor.open_page("/questions?group=02")).document.find("a", rel="next")

    assert await list_ids(editor, link["href"].split("?")[1]) == question_ids[-1:]


async def test_page_past_the_end_shows_the_last_page(editor, content):
    question_id = await content.add_question()

    assert await list_ids(editor, f"page={10**30}") == [question_id]


async def test_list_shows_the_correct_rate(editor, content, learner, subscriber):
    question_id = await content.add_question()
    await learner.answer_question(question_id, CORRECT_INDEX)
    await subscriber.answer_question(question_id, WRONG_INDEX)

    assert (await editor.open_page("/questions")).list_texts("td")[-1] == "50% 2 learners"


async def test_question_shows_the_share_of_each_choice(editor, content, learner, subscriber):
    question_id = await content.add_question()
    await learner.answer_question(question_id, CORRECT_INDEX)
    await subscriber.answer_question(question_id, None)

    page = await editor.open_page(f"/questions/{question_id}/edit")

    assert page.list_texts("label:has(progress)") == [
        "take 0% 0 learners",
        "takes 50% 1 learner",
        "taking 0% 0 learners",
        "Time up 50% 1 learner",
    ]


async def test_only_the_first_attempt_of_a_learner_counts(editor, content, learner, clock):
    question_id = await content.add_question()
    await learner.answer_question(question_id, WRONG_INDEX)
    clock.advance(minutes=1)
    await learner.answer_question(question_id, CORRECT_INDEX)

    assert (await editor.open_page("/questions")).list_texts("td")[-1] == "0% 1 learner"


async def test_changing_the_choices_restarts_the_statistics(editor, content, learner, clock):
    question_id = await content.add_question()
    await learner.answer_question(question_id)
    clock.advance(minutes=1)
    page = await editor.open_page(f"/questions/{question_id}/edit")

    page = await page.submit_form("Save", {"choices.0": "taken"})

    assert "No learner has answered" in page.text
