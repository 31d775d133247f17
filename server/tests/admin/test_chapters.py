import pytest


@pytest.fixture
async def question_ids(content):
    return await content.add_questions(3)


@pytest.fixture
async def page(editor, question_ids):
    return await editor.open_page("/chapters/01")


async def list_served_ids(learner):
    return [question["id"] for question in await learner.get_json("/chapters/01/questions")]


async def test_list_counts_questions_that_are_not_archived(editor, content, question_ids):
    await content.update_question(question_ids[0], status="archived")

    assert "2 questions" in (await editor.open_page("/chapters")).text


async def test_titles_reach_learners(page, learner):
    await page.submit_form("Save titles", {"title-01": "時制", "title_en-01-1": "Perfect"})

    chapter = await learner.get_json("/chapters/01")
    assert (chapter["title"], chapter["sections"][0]["titleEn"]) == ("時制", "Perfect")


async def test_empty_title_is_an_error_that_keeps_the_input(page):
    page = await page.submit_form("Save titles", {"title-01": "時制", "title-01-1": " "})

    assert (page.get_error("title-01-1"), page.get_value("title-01")) == ("Enter a value.", "時制")


async def test_title_is_not_silently_overwritten(page, other_editor, learner):
    await (await other_editor.open_page("/chapters/01")).submit_form(
        "Save titles", {"title-01": "相手"}
    )

    page = await page.submit_form("Save titles", {"title-01": "自分"})

    assert (page.status, page.get_value("title-01")) == (409, "自分")
    assert (await learner.get_json("/chapters/01"))["title"] == "相手"


async def test_moving_a_question_changes_the_study_order(page, question_ids, learner):
    first, second, third = question_ids

    await page.submit_form(f"Move {third} up")

    assert await list_served_ids(learner) == [first, third, second]


async def test_move_skips_an_archived_question(page, content, question_ids, learner):
    first, second, third = question_ids
    await content.update_question(second, status="archived")

    await page.submit_form(f"Move {first} down")

    assert await list_served_ids(learner) == [third, first]


async def test_first_question_cannot_move_up(page, question_ids, learner):
    await page.submit_form(f"Move {question_ids[0]} up")

    assert await list_served_ids(learner) == question_ids


async def test_move_is_no_conflict_for_an_open_form(page, editor, question_ids):
    form = await editor.open_page(f"/questions/{question_ids[0]}/edit")
    await page.submit_form(f"Move {question_ids[0]} down")

    assert "Saved." in (await form.submit_form("Save", {"grammar_point": "習慣"})).text


async def test_question_moves_past_one_with_the_same_order(page, content, question_ids, learner):
    first, second, third = question_ids
    await content.update_question(third, order=2)
    await page.submit_form(f"Move {third} up")
    assert await list_served_ids(learner) == [first, third, second]
