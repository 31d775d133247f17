import csv
import io
from datetime import timedelta

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st
from openpyxl import load_workbook

from santaku.content.changes import get_input_values
from santaku.content.field_errors import InvalidQuestionError
from santaku.content.seed import seed_content
from santaku.content.storage import ContentSnapshot, StoredQuestion
from santaku.spreadsheets.exporting import build_export, build_template, export_questions
from santaku.spreadsheets.plan import build_plan
from santaku.spreadsheets.tables import read_table
from tests.support.clock import START_TIME, TODAY
from tests.support.questions import DAILY_VALUES, build_question
from tests.support.spreadsheets import save_workbook

FORMULA_CHOICES = ["=1+1", "-ing", "＠A1"]
EDGE_CASE_TEXTS = st.sampled_from(
    ["1", "2", "①", "②", "a", "B", "イ", "TRUE", "'-ing", "#N/A", "2027/1/5", "=A1"]
) | st.text("'\"=-+@,;\t\n <&aé〜語😀", min_size=1, max_size=6)


@pytest.fixture
def export_file(engine):
    async def run_export(file_format, locale="ja"):
        async with engine.connect() as connection:
            return await export_questions(connection, file_format, locale)

    return run_export


@pytest.mark.parametrize(("file_format", "locale"), [("csv", "en"), ("xlsx", "ja")])
async def test_unchanged_export_of_the_shipped_bank_changes_nothing(
    engine, config, clock, export_file, apply_file, file_format, locale
):
    async with engine.begin() as connection:
        first_date = TODAY - timedelta(days=30)
        await seed_content(connection, config.audio_directory, first_date, clock.now)

    plan = await apply_file(await export_file(file_format, locale))

    assert (plan.questions, plan.unchanged_count) == ([], 660)


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@settings(max_examples=50, deadline=None)
@given(choices=st.lists(EDGE_CASE_TEXTS, min_size=3, max_size=3), correct_index=st.integers(0, 2))
def test_any_choices_survive_a_round_trip(file_format, choices, correct_index):
    try:
        question = build_question(
            id="a", choices=choices, correct_index=correct_index, **DAILY_VALUES
        )
    except InvalidQuestionError:
        assume(False)
    snapshot = ContentSnapshot({}, {"a": StoredQuestion(**get_input_values(question), order=1)})

    plan = build_plan(read_table(build_export(snapshot, file_format, "ja")), snapshot, START_TIME)

    assert (plan.errors, plan.unchanged_count) == ([], 1)


async def test_export_saved_again_as_cp932_changes_nothing(content, export_file, preview_file):
    await content.add_question(explanation="「〜する」\n\n- 例")

    plan = await preview_file((await export_file("csv")).decode("utf-8-sig").encode("cp932"))

    assert plan.unchanged_count == 1


async def test_drafts_and_archived_questions_keep_their_status(content, export_file, preview_file):
    await content.add_question(status="draft")
    await content.add_question(status="archived")

    assert (await preview_file(await export_file("csv"))).unchanged_count == 2


async def test_csv_cells_never_start_a_formula(content, export_file):
    await content.add_question(choices=FORMULA_CHOICES)

    (row,) = csv.DictReader(io.StringIO((await export_file("csv")).decode("utf-8-sig")))

    assert [row["選択肢1"], row["選択肢2"], row["選択肢3"]] == ["'=1+1", "'-ing", "'＠A1"]


async def test_workbook_cells_are_text(content, export_file):
    await content.add_question(choices=FORMULA_CHOICES)

    (cells,) = load_workbook(io.BytesIO(await export_file("xlsx"))).active["G2:I2"]

    assert [cell.value for cell in cells] == FORMULA_CHOICES
    assert {(cell.data_type, cell.number_format) for cell in cells} == {("s", "@")}


def test_csv_starts_with_the_byte_order_mark_that_excel_needs():
    assert build_template("csv", "ja").startswith(b"\xef\xbb\xbfID,")


@pytest.mark.parametrize("locale", ["ja", "en"])
def test_template_filled_with_its_own_example_imports(plan_file, locale):
    workbook = load_workbook(io.BytesIO(build_template("xlsx", locale)))
    questions, guide = workbook.worksheets
    questions.append([example for _, _, example in guide.iter_rows(min_row=2, values_only=True)])

    plan = plan_file(save_workbook(workbook))

    assert (len(plan.added), plan.errors, plan.ignored_sheets) == (1, [], [])
