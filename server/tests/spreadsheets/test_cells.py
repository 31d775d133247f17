from datetime import date, datetime, time

import pytest

from tests.support.spreadsheets import (
    DAILY_ROW,
    ROW,
    build_csv,
    build_xlsx,
    create_workbook,
    list_error_cells,
    list_lines,
    save_workbook,
)

ARTICLES = {"選択肢1": "the", "選択肢2": "a", "選択肢3": "an"}
NUMBERS = {"選択肢1": "2", "選択肢2": "3", "選択肢3": "1"}


@pytest.mark.parametrize(
    "answer", ["2", 2, "２", "②", "(2)", "B", "b", "Ｂ", "イ", "ｲ", "will stay", "Will stay"]
)
def test_answer_is_a_label_or_the_text(read_question, answer):
    assert read_question(build_xlsx(ROW | {"正解": answer})).correct_index == 1


def test_circled_answer_is_a_label_even_among_numbers(read_question):
    assert read_question(build_csv(ROW | NUMBERS | {"正解": "②"})).correct_index == 1


@pytest.mark.parametrize("cells", [ARTICLES | {"正解": "A"}, NUMBERS | {"正解": "2"}])
def test_answer_that_is_both_a_label_and_another_choice_is_ambiguous(plan_file, cells):
    plan = plan_file(build_csv(ROW | cells))

    assert list_error_cells(plan) == [(2, "正解")]
    assert "could mean choice 1 or choice 2" in plan.errors[0].message.en


@pytest.mark.parametrize(
    "cell",
    [
        *("2028/1/5", "2028-01-05", "2028年1月5日", "２０２８／１／５", "2028年1月5日（水）"),
        *("令和10年1月5日", "2028/01/05 0:00", 20280105, 46757, date(2028, 1, 5)),
        datetime.combine(date(2028, 1, 5), time(9, 30)),
    ],
)
def test_date_is_read_in_every_spelling(read_question, cell):
    assert read_question(build_xlsx(DAILY_ROW | {"配信日": cell})).publish_date == date(2028, 1, 5)


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
@pytest.mark.parametrize("choice", ["None", "TRUE", "-ing", "NA", "null", "007", "'cause"])
def test_choice_stays_text(read_question, build_file, choice):
    assert read_question(build_file(ROW | {"選択肢1": choice})).choices[0] == choice


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (True, "General", "TRUE"),
        (100, "General", "100"),
        (0.07, "0%", "7%"),
        (1000, "#,##0", "1,000"),
        (time(7, 30), "h:mm", "7:30"),
    ],
)
def test_choice_that_excel_converted_reads_as_typed(
    read_question, value, number_format, expected_text
):
    workbook = create_workbook(Sheet1=list_lines(ROW | {"選択肢1": value}))
    workbook["Sheet1"]["E2"].number_format = number_format

    assert read_question(save_workbook(workbook)).choices[0] == expected_text


@pytest.mark.parametrize(
    ("chapter", "section"),
    [("2", "1"), ("02", "02-1"), ("第２章", "1節"), ("態", "受動態の基本"), ("", "basics")],
)
def test_section_is_found_by_number_or_title(read_question, chapter, section):
    assert read_question(build_csv(ROW | {"章": chapter, "節": section})).section_id == "02-1"


def test_row_with_a_source_and_no_section_is_a_daily_question(read_question):
    assert read_question(build_csv(DAILY_ROW)).kind == "daily"


def test_choice_notes_are_optional(read_question):
    question = read_question(build_csv(ROW | {"選択肢2の解説": "未来を表す"}))

    assert question.choice_notes == ["", "未来を表す", ""]


def test_empty_column_for_a_fourth_choice_is_allowed(plan_file):
    assert plan_file(build_csv(ROW | {"選択肢4": ""})).errors == []


@pytest.mark.parametrize(
    ("row", "column"),
    [
        (ROW | {"選択肢4": "stays"}, "選択肢4"),
        (ROW | {"エ": "stays"}, "エ"),
        (ROW | {"問題文": "If it （　）, I ___ here."}, "問題文"),
        (ROW | {"正解": "4"}, "正解"),
        (ROW | {"正解": "0"}, "正解"),
        (ROW | {"正解": "1,2"}, "正解"),
        (ROW | {"正解": ""}, "正解"),
        (ROW | {"選択肢3": ""}, "選択肢3"),
        (ROW | {"選択肢3": "#NAME?"}, "選択肢3"),
        (ROW | {"選択肢3": date(2027, 1, 2)}, "選択肢3"),
        (ROW | {"ID": "2001/1/1"}, "ID"),
        (ROW | {"節": "9"}, "節"),
        (ROW | {"章": ""}, "節"),
        (ROW | {"状態": "保留"}, "状態"),
        (DAILY_ROW | {"種類": "今日の1問", "出典": ""}, "出典"),
        (DAILY_ROW | {"配信日": "1/5/2028"}, "配信日"),
        (DAILY_ROW | {"配信日": "2028/2/30"}, "配信日"),
        (DAILY_ROW | {"配信日": "2026/1/5"}, "配信日"),
    ],
)
def test_error_names_the_row_and_column(plan_file, row, column):
    assert list_error_cells(plan_file(build_xlsx(row))) == [(2, column)]


def test_unknown_chapter_is_reported_in_its_own_column(plan_file):
    assert (2, "章") in list_error_cells(plan_file(build_csv(ROW | {"章": "19"})))


def test_repeated_id_names_the_first_row(plan_file):
    (error,) = plan_file(build_csv(ROW, ROW)).errors

    assert error.message.ja == "ID「new-1」は2行目にもあります。"


def test_two_rows_cannot_share_a_date(plan_file):
    row = DAILY_ROW | {"配信日": "2028/1/5"}

    assert list_error_cells(plan_file(build_csv(row, row | {"ID": "b"}))) == [(3, "配信日")]
