import io
import zipfile

import pytest

from santaku.config import CONTENT_DIRECTORY
from santaku.content.bank import load_bank
from santaku.spreadsheets import errors, limits
from santaku.spreadsheets.csv_reader import read_csv
from santaku.spreadsheets.errors import UnreadableFileError
from santaku.spreadsheets.tables import read_table
from tests.support.spreadsheets import (
    ROW,
    build_csv,
    build_xlsx,
    create_workbook,
    encode_csv,
    list_error_cells,
    list_lines,
    save_workbook,
)

HEADER, CELLS = list_lines(ROW)


def get_refusal_reason(data):
    with pytest.raises(UnreadableFileError) as raised:
        read_table(data)
    return raised.value.reason


def build_archive(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp932", "utf-16"])
@pytest.mark.parametrize("delimiter", [",", "\t", ";"])
def test_encoding_and_delimiter_make_no_difference(read_question, encoding, delimiter):
    lines = [["1月の問題, 高3"], [], HEADER, [""] * len(HEADER), CELLS]

    assert read_question(encode_csv(lines, encoding, delimiter)) == read_question(build_csv(ROW))


def test_every_shipped_explanation_is_readable_as_cp932():
    for entry in load_bank(CONTENT_DIRECTORY).questions.values():
        data = f"ID,解説\na,{entry.question.explanation}".encode("cp932", "replace")

        assert read_csv(data).rows[0].cells == ["ID", "解説"], entry.id


def test_workbook_reads_like_csv(read_question):
    lines = [["問題", "日付"], [], [None, *HEADER], [], [1, *CELLS]]

    data = save_workbook(create_workbook(Sheet1=lines))

    assert read_question(data) == read_question(build_csv(ROW))


def test_english_headers_in_any_order_and_case(read_question):
    header = [
        *("id", "CHAPTER", "Section", " Sentence* ", "choice_1", "Option B", "Choice 3"),
        *("Answer (1-3)", "translationJa", "Grammar Point", "explanation"),
    ]

    data = encode_csv([header[::-1], CELLS[::-1]])

    assert read_question(data) == read_question(build_csv(ROW))


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_line_breaks_inside_a_cell_survive(read_question, build_file):
    question = read_question(build_file(ROW | {"解説": "一行目\n\n- 二行目"}))

    assert question.explanation == "一行目\n\n- 二行目"


def test_row_number_counts_empty_rows_but_not_line_breaks_in_cells(plan_file):
    header, first, second = list_lines(ROW | {"解説": "一\n二"}, ROW | {"ID": "b", "和訳": ""})

    plan = plan_file(encode_csv([["題"], header, first, [], second]))

    assert list_error_cells(plan) == [(5, "和訳")]


def test_repeated_header_is_skipped(plan_file):
    plan = plan_file(encode_csv([HEADER, CELLS, *list_lines(ROW | {"ID": "b"})]))

    assert (len(plan.added), plan.errors) == (2, [])


def test_unknown_column_is_listed_as_ignored(plan_file):
    plan = plan_file(build_csv(ROW | {"備考": "要確認"}))

    assert (plan.ignored_headers, plan.errors) == (["備考"], [])


def test_cell_beyond_the_header_is_an_error(plan_file):
    assert list_error_cells(plan_file(encode_csv([HEADER, [*CELLS, "shifted"]]))) == [(2, "L列")]


def test_two_headers_for_one_field_are_an_error(plan_file):
    assert list_error_cells(plan_file(build_csv(ROW | {"解答": "3"}))) == [(1, "解答")]


def test_missing_column_is_reported_once_on_the_header(plan_file):
    row = {title: cell for title, cell in ROW.items() if title != "和訳"}

    assert list_error_cells(plan_file(build_csv(row, row | {"ID": "b"}))) == [(1, "和訳")]


def test_error_names_its_sheet_when_there_are_several(plan_file):
    workbook = create_workbook(A=list_lines(ROW), B=list_lines(ROW | {"ID": "b", "正解": "9"}))

    (error,) = plan_file(save_workbook(workbook)).errors

    assert error.location.label.en == 'Sheet "B", row 2'


def test_sheet_without_a_header_is_listed_as_ignored(plan_file):
    workbook = create_workbook(Notes=[["メモ"]], Questions=list_lines(ROW))

    assert plan_file(save_workbook(workbook)).ignored_sheets == ["Notes"]


@pytest.mark.parametrize(
    ("data", "reason"),
    [
        pytest.param(b"", errors.MISSING_HEADER, id="empty"),
        pytest.param(encode_csv([CELLS]), errors.MISSING_HEADER, id="no header"),
        pytest.param(encode_csv([HEADER]), errors.NO_QUESTIONS, id="no rows"),
        pytest.param(bytes(range(256)) * 9 + b"\x81", errors.UNREADABLE_TEXT, id="binary"),
        pytest.param(b"\xd0\xcf\x11\xe0" + bytes(99), errors.UNREADABLE_WORKBOOK, id="xls"),
        pytest.param(build_xlsx(ROW)[:-99], errors.UNREADABLE_WORKBOOK, id="truncated"),
        pytest.param(build_archive("text"), errors.UNREADABLE_WORKBOOK, id="other archive"),
        pytest.param(
            build_csv(ROW) + b'b,1,1,"unclosed\n',
            errors.MALFORMED_CSV_ROW.format(row_number=3),
            id="unclosed quote",
        ),
    ],
)
def test_unreadable_file_is_refused_with_its_reason(data, reason):
    assert get_refusal_reason(data) == reason


def test_file_over_the_size_limit_is_refused():
    assert get_refusal_reason(b" " * (limits.MAX_FILE_BYTES + 1)) == errors.FILE_TOO_LARGE


def test_file_at_the_row_limit_is_read():
    table = read_table(b"id,sentence\n" + b"a,b\n" * limits.MAX_ROW_COUNT)

    assert len(table.rows) == limits.MAX_ROW_COUNT


def test_file_over_the_row_limit_is_refused():
    data = b"id,sentence\n" + b"a,b\n" * (limits.MAX_ROW_COUNT + 1)

    assert get_refusal_reason(data) == errors.TOO_MANY_ROWS


@pytest.mark.parametrize(
    ("element", "element_count", "reason"),
    [
        (b" ", limits.MAX_EXPANDED_BYTES + 1, errors.WORKBOOK_TOO_LARGE),
        (b"<c/>", limits.MAX_XML_TAG_COUNT + 1, errors.WORKBOOK_TOO_LARGE),
        (b"<row/>", limits.MAX_FORMATTED_ROW_COUNT + 1, errors.WORKBOOK_TOO_LARGE),
        (b"<row><c><v>1</v></c></row>", 30_000, errors.TOO_MANY_ROWS),
    ],
)
def test_oversized_workbook_is_refused_before_it_is_parsed(element, element_count, reason):
    assert get_refusal_reason(build_archive(element * element_count)) == reason
