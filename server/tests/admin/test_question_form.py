import asyncio
from datetime import timedelta

import httpx
import pytest

from santaku.app import create_app
from tests.support.clock import TODAY
from tests.support.content import WRONG_INDEX

NEW_QUESTION = {
    "section_id": "01-1",
    "sentence": "I look forward to（　）you.",
    "choices.0": "see",
    "choices.1": "saw",
    "choices.2": "seeing",
    "correct_index": "2",
    "translation_ja": "お会いするのが楽しみです。",
    "grammar_point": "動名詞",
    "explanation": "この to は**前置詞**である。",
}
MARKUP = '"></textarea><script>alert(1)</script>'


@pytest.fixture
async def question_id(content):
    return await content.add_question()


@pytest.fixture
async def form(editor, question_id):
    return await editor.open_page(f"/questions/{question_id}/edit")


@pytest.fixture
async def new_form(editor, content):
    await content.add_section()
    return await editor.open_page("/questions/new")


async def test_new_question_reaches_learners(new_form, learner):
    await new_form.submit_form("Save", NEW_QUESTION)

    (question,) = await learner.get_json("/chapters/01/questions")
    assert question["fullSentence"] == "I look forward to seeing you."


async def test_draft_does_not_reach_learners(new_form, learner):
    page = await new_form.submit_form("Save", NEW_QUESTION | {"id": "new", "status": "draft"})

    assert "Question new was created." in page.text
    assert (await learner.get("/questions/new")).status_code == 404


async def test_daily_question_can_be_created_with_its_date(new_form, learner):
    daily = {"section_id": "daily", "source": "模試", "publish_date": str(TODAY)}

    await new_form.submit_form("Save", NEW_QUESTION | daily)

    assert "模試" in (await learner.get("/daily/today")).text


async def test_daily_question_needs_a_source(new_form):
    page = await new_form.submit_form("Save", NEW_QUESTION | {"section_id": "daily"})

    assert page.get_error("source") == "A daily question needs a source."


async def test_empty_form_has_an_error_beside_every_required_field(new_form):
    page = await new_form.submit_form("Save")

    assert page.status == 422
    assert all(page.get_error(name) for name in NEW_QUESTION)


async def test_error_keeps_the_input(new_form):
    values = NEW_QUESTION | {"choices.0": "saw"}

    page = await new_form.submit_form("Save", values)

    assert "appears twice" in page.get_error("choices")
    assert {name: page.get_value(name) for name in values} == values


async def test_taken_date_is_an_error(editor, content):
    owner_id = await content.add_daily_question(TODAY)
    form = await editor.open_page(f"/questions/{await content.add_daily_question(None)}/edit")

    page = await form.submit_form("Save", {"publish_date": str(TODAY)})

    assert owner_id in page.get_error("publish_date")


async def test_question_of_a_past_date_can_be_corrected(editor, content):
    question_id = await content.add_daily_question(TODAY - timedelta(days=1))
    form = await editor.open_page(f"/questions/{question_id}/edit")

    assert "Saved." in (await form.submit_form("Save", {"grammar_point": "習慣"})).text


async def test_saving_keeps_line_breaks_of_an_imported_question(editor, content, learner):
    question_id = await content.add_question(sentence="A: Hi.\nB: ___.", grammar_point="一\n二")
    expected = await learner.get_json(f"/questions/{question_id}")

    await (await editor.open_page(f"/questions/{question_id}/edit")).submit_form("Save")

    assert await learner.get_json(f"/questions/{question_id}") == expected


async def test_markup_stays_text(editor, form):
    names = ["choices.1", "choice_notes.1", "translation_ja", "explanation", "source"]

    page = await form.submit_form("Save", dict.fromkeys(names, MARKUP))

    assert {page.get_value(name) for name in names} == {MARKUP}
    for shown in (
        page,
        await editor.open_page("/questions"),
        await editor.open_page("/chapters/01"),
    ):
        assert not shown.document.select("body script")


async def test_preview_shows_unsaved_values(editor, form):
    data = NEW_QUESTION | {"csrf_token": form.get_value("csrf_token")}

    response = await editor.post("/admin/questions/preview", data=data)

    assert 'to <span class="answer">seeing</span> you.' in response.text
    assert "<strong>前置詞</strong>" in response.text


async def test_edit_reaches_another_process(form, question_id, learner, config, integrations):
    other_app = create_app(config, integrations)
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(other_app), base_url="http://test", headers=learner.headers
    ) as client:
        await client.get(f"/questions/{question_id}")
        await form.submit_form("Save", {"grammar_point": "習慣"})
        question = (await client.get(f"/questions/{question_id}")).json()
    await other_app.state.context.close_connections()

    assert question["grammarPoint"] == "習慣"


async def test_changing_the_answer_keeps_learner_history(form, question_id, learner):
    await learner.answer_question(question_id, WRONG_INDEX)
    paths = ["/chapters", "/review/summary", "/progress"]
    expected = [await learner.get_json(path) for path in paths]

    await form.submit_form("Save", {"correct_index": str(WRONG_INDEX)})

    assert [await learner.get_json(path) for path in paths] == expected


async def test_archived_question_leaves_the_chapter(form, content, learner):
    remaining_id = await content.add_question()

    await form.submit_form("Archive")

    assert [row["id"] for row in await learner.get_json("/chapters/01/questions")] == [remaining_id]


async def test_restored_question_has_its_history(form, question_id, learner):
    await learner.answer_question(question_id)

    await (await form.submit_form("Archive")).submit_form("Restore and publish")

    assert (await learner.get_json("/chapters"))[0]["correctCount"] == 1


async def test_conflict_saves_nothing_and_shows_both_values(
    form, other_editor, question_id, learner
):
    other_form = await other_editor.open_page(f"/questions/{question_id}/edit")
    await other_form.submit_form("Save", {"grammar_point": "相手の変更"})

    page = await form.submit_form("Save", {"grammar_point": "自分の変更"})

    assert (page.status, page.get_value("grammar_point")) == (409, "自分の変更")
    assert "Saved by the other editor 相手の変更" in page.text
    assert (await learner.get_json(f"/questions/{question_id}"))["grammarPoint"] == "相手の変更"


async def test_saving_after_a_conflict_keeps_both_editors_fields(
    form, other_editor, question_id, learner
):
    other_form = await other_editor.open_page(f"/questions/{question_id}/edit")
    await other_form.submit_form("Save", {"translation_ja": "相手の訳"})

    await (await form.submit_form("Save", {"grammar_point": "自分の変更"})).submit_form("Save")

    question = await learner.get_json(f"/questions/{question_id}")
    assert (question["translationJa"], question["grammarPoint"]) == ("相手の訳", "自分の変更")


async def test_one_of_two_simultaneous_saves_is_a_conflict(form):
    pages = await asyncio.gather(
        *(form.submit_form("Save", {"grammar_point": text}) for text in "甲乙")
    )

    assert sorted(page.status for page in pages) == [200, 409]


async def test_open_form_does_not_restore_an_archived_question(form, question_id, learner):
    await form.submit_form("Archive")

    await (await form.submit_form("Save", {"grammar_point": "習慣"})).submit_form("Save")

    assert (await learner.get(f"/questions/{question_id}")).status_code == 404
