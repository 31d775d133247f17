import asyncio

import pytest

HEADER = "ID,節,問題文,選択肢1,選択肢2,選択肢3,正解,和訳,文法項目,解説"
VALID_ROW = "new-1,01-1,I ___ it.,like,likes,liking,①,好きだ。,現在形,習慣を表す。"
INVALID_ROW = "new-2,01-1,I ___ it ___.,like,likes,liking,①,好きだ。,現在形,習慣を表す。"
APPLY = "Apply these changes"


@pytest.fixture(autouse=True)
async def question_id(content):
    return await content.add_question()


async def upload_file(editor, data):
    page = await editor.open_page("/import")
    return await page.submit_form("Preview the changes", files={"file": ("問題.csv", data)})


async def upload_rows(editor, *rows):
    return await upload_file(editor, "\r\n".join(["冬期講習", HEADER, *rows]).encode("cp932"))


async def test_preview_changes_nothing(editor, learner):
    page = await upload_rows(editor, VALID_ROW)

    assert "I like it." in page.text
    assert (await learner.get("/questions/new-1")).status_code == 404


async def test_apply_adds_the_previewed_question(editor, learner):
    page = await (await upload_rows(editor, VALID_ROW)).submit_form(APPLY)

    assert "Imported: 1 added, 0 changed." in page.text
    assert (await learner.get_json("/questions/new-1"))["translationJa"] == "好きだ。"


async def test_preview_shows_old_and_new_values(editor, question_id):
    page = await upload_rows(editor, VALID_ROW.replace("new-1", question_id))

    assert "彼女は毎日バスに乗る。 → 好きだ。" in page.list_texts("dd")


async def test_error_names_the_row_and_column_and_prevents_the_apply(editor):
    page = await upload_rows(editor, VALID_ROW, INVALID_ROW)

    assert page.list_texts(".import-row")[0].startswith("Row 4 問題文")
    assert APPLY not in page.text


async def test_preview_names_a_skipped_column(editor):
    page = await upload_file(editor, f"{HEADER},担当者\n{VALID_ROW},山田".encode())

    assert "are skipped: 担当者" in page.text


async def test_edit_after_the_preview_is_not_overwritten(
    editor, other_editor, question_id, learner
):
    preview = await upload_rows(editor, VALID_ROW.replace("new-1", question_id))
    form = await other_editor.open_page(f"/questions/{question_id}/edit")
    await form.submit_form("Save", {"grammar_point": "相手の変更"})

    page = await preview.submit_form(APPLY)

    assert page.status == 409
    assert (await learner.get_json(f"/questions/{question_id}"))["grammarPoint"] == "相手の変更"


async def test_applying_twice_adds_a_row_without_an_id_once(editor, learner):
    preview = await upload_rows(editor, VALID_ROW.removeprefix("new-1"))

    await asyncio.gather(preview.submit_form(APPLY), preview.submit_form(APPLY))

    assert len(await learner.get_json("/chapters/01/questions")) == 2


async def test_preview_belongs_to_its_editor(editor, other_editor):
    preview = await upload_rows(editor, VALID_ROW)

    assert (await other_editor.get(preview.path)).status_code == 422


async def test_expired_preview_asks_for_the_file_again(editor, clock):
    preview = await upload_rows(editor, VALID_ROW)
    clock.advance(days=1)

    assert "Choose the file again." in (await preview.submit_form(APPLY)).get_error("file")


async def test_unreadable_file_has_an_error_beside_the_field(editor):
    page = await upload_file(editor, b"PK\x03\x04 broken")

    assert page.status == 422
    assert page.get_error("file")


@pytest.mark.parametrize("file_format", ["xlsx", "csv"])
async def test_unchanged_export_has_nothing_to_apply(editor, file_format):
    export = await editor.get(f"/admin/export/questions.{file_format}")

    assert "Nothing to change" in (await upload_file(editor, export.content)).text


async def test_template_is_a_download_in_the_editors_language(editor):
    response = await editor.get("/admin/export/template.csv?lang=ja")

    assert response.headers["Content-Disposition"] == 'attachment; filename="santaku-template.csv"'
    assert "問題文" in response.text
