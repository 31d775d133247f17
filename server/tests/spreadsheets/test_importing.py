from datetime import timedelta

import pytest

from santaku.spreadsheets.importing import RejectedImportError, StaleImportError
from tests.support.clock import TODAY
from tests.support.questions import load_questions
from tests.support.spreadsheets import DAILY_ROW, ROW, build_csv, list_error_cells


@pytest.fixture(autouse=True)
async def question_id(content):
    return await content.add_question(id="01-1-02")


async def test_preview_lists_changes_and_writes_nothing(preview_file, engine, question_id):
    questions = await load_questions(engine)

    plan = await preview_file(build_csv(ROW, ROW | {"ID": question_id}))

    assert [row.question.id for row in plan.added] == ["new-1"]
    assert [row.question.id for row in plan.changed] == [question_id]
    assert await load_questions(engine) == questions


async def test_preview_shows_each_changed_field(preview_file, question_id):
    plan = await preview_file(build_csv({"ID": question_id, "正解": "ウ", "文法項目": "現在形"}))

    (difference,) = plan.changed[0].differences
    assert difference.column.en == "Answer"
    assert (difference.before.en, difference.after.en) == ("2 (takes)", "3 (taking)")


async def test_added_rows_follow_the_existing_questions(apply_file, learner, question_id):
    await apply_file(build_csv(ROW | {"ID": "z"}, ROW | {"ID": ""}))

    questions = await learner.get_json("/chapters/01/questions")
    assert [question["id"] for question in questions] == [question_id, "z", "q-0001"]


async def test_absent_columns_keep_their_values(apply_file, engine, question_id):
    before = (await load_questions(engine))[question_id]

    await apply_file(build_csv({"ID": question_id, "解説": "改訂"}))

    updates = {"explanation": "改訂", "version": 2, "is_edited": True}
    assert (await load_questions(engine))[question_id] == before.model_copy(update=updates)


async def test_new_choices_need_an_answer_column(preview_file, question_id):
    plan = await preview_file(build_csv({"ID": question_id, "選択肢1": "takes", "選択肢2": "take"}))

    assert list_error_cells(plan) == [(1, "正解")]


async def test_one_error_prevents_the_import_of_every_row(apply_file, engine, question_id):
    with pytest.raises(RejectedImportError):
        await apply_file(build_csv(ROW, ROW | {"ID": "b", "正解": "9"}))

    assert list(await load_questions(engine)) == [question_id]


@pytest.mark.parametrize("grammar_point", ["改訂", "現在形"], ids=["changed", "unchanged"])
async def test_edit_made_after_the_preview_is_not_overwritten(
    preview_file, apply_file, engine, question_id, grammar_point
):
    data = build_csv({"ID": question_id, "文法項目": grammar_point})
    plan = await preview_file(data)
    await apply_file(build_csv({"ID": question_id, "文法項目": "別の編集"}))

    with pytest.raises(StaleImportError):
        await apply_file(data, plan.fingerprint)

    assert (await load_questions(engine))[question_id].grammar_point == "別の編集"


async def test_edit_of_another_question_does_not_block_the_import(
    preview_file, apply_file, question_id
):
    plan = await preview_file(build_csv(ROW))
    await apply_file(build_csv({"ID": question_id, "文法項目": "別の編集"}))

    assert len((await apply_file(build_csv(ROW), plan.fingerprint)).added) == 1


async def test_file_without_ids_adds_nothing_the_second_time(apply_file, content):
    data = build_csv(DAILY_ROW | {"ID": ""})
    await apply_file(data)
    await content.update_question("q-0001", publish_date=TODAY)

    plan = await apply_file(data)

    assert (plan.questions, plan.unchanged_count) == ([], 1)


async def test_row_without_an_id_never_changes_a_stored_question(apply_file, preview_file):
    await apply_file(build_csv(ROW))

    (error,) = (await preview_file(build_csv(ROW | {"ID": "", "解説": "改訂"}))).errors

    assert 'already exists with the ID "new-1"' in error.message.en


async def test_id_that_excel_turned_into_a_date_still_matches(preview_file):
    plan = await preview_file(build_csv({"ID": "2001/1/2", "問題文": "She ___ bus 1 every day."}))

    assert (plan.errors, plan.unchanged_count) == ([], 1)


async def test_date_in_the_id_column_never_matches_another_question(preview_file):
    plan = await preview_file(build_csv(ROW | {"ID": "2001/1/2"}))

    assert list_error_cells(plan) == [(2, "ID")]


async def test_date_of_a_stored_question_cannot_be_taken(preview_file, content):
    await content.add_daily_question(TODAY)

    plan = await preview_file(build_csv(DAILY_ROW | {"配信日": TODAY}))

    assert list_error_cells(plan) == [(2, "配信日")]


async def test_past_date_cannot_be_cleared(preview_file, content):
    daily_id = await content.add_daily_question(TODAY - timedelta(days=1))

    plan = await preview_file(build_csv({"ID": daily_id, "配信日": ""}))

    assert list_error_cells(plan) == [(2, "配信日")]
