import csv
import io

from openpyxl import Workbook

ROW = {
    "ID": "new-1",
    "章": "1",
    "節": "1",
    "問題文": "If it rains, I ___ at home.",
    "選択肢1": "stayed",
    "選択肢2": "will stay",
    "選択肢3": "staying",
    "正解": "2",
    "和訳": "雨なら家にいます。",
    "文法項目": "条件節",
    "解説": "主節は**未来**で表す。",
}
DAILY_ROW = ROW | {"章": "", "節": "", "出典": "模擬試験 2026"}


def list_lines(*rows):
    """Return a header line and one line for each of `rows`, which have the same keys."""
    return [list(rows[0]), *(list(row.values()) for row in rows)]


def encode_csv(lines, encoding="utf-8", delimiter=","):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(lines)
    return output.getvalue().encode(encoding)


def build_csv(*rows):
    return encode_csv(list_lines(*rows))


def create_workbook(**lines_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, lines in lines_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        for line in lines:
            worksheet.append(line)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*rows):
    return save_workbook(create_workbook(Sheet1=list_lines(*rows)))


def list_error_cells(plan):
    return [(error.location.row_number, error.column.ja) for error in plan.errors]
