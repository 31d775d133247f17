"""Writes rows as CSV or XLSX, so that no cell becomes a formula."""

import csv
import io
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from openpyxl import Workbook
from openpyxl.cell import Cell as WorkbookCell
from openpyxl.styles import Alignment, Font, NamedStyle, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from santaku.spreadsheets.escaping import escape_formula
from santaku.spreadsheets.sheets import Cell

TEXT_FORMAT = "@"
DATE_FORMAT = "yyyy/m/d"
HEADER_COLOR = "E3F3EA"
FONT_NAME = "Yu Gothic"


@dataclass(frozen=True)
class OutputSheet:
    name: str
    headers: Sequence[str]
    column_widths: Sequence[int]
    rows: Sequence[Sequence[Cell]]


def write_csv(sheet: OutputSheet) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(
        [escape_formula(str(cell)) for cell in row] for row in (sheet.headers, *sheet.rows)
    )
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def write_workbook(sheets: Sequence[OutputSheet]) -> bytes:
    # A write-only workbook omits the sheet's dimensions, which makes an import parse it twice.
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    for style in create_styles():
        workbook.add_named_style(style)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.name)
        worksheet.freeze_panes = "A2"
        for number, width in enumerate(sheet.column_widths, start=1):
            dimension = worksheet.column_dimensions[get_column_letter(number)]
            dimension.width = width
            # Also in rows that editors add, so that Excel leaves "-ing" and "01-2-06" as typed.
            dimension.number_format = TEXT_FORMAT
        worksheet.append([create_cell(worksheet, title, "header") for title in sheet.headers])
        for row in sheet.rows:
            worksheet.append(
                [
                    create_cell(worksheet, cell, "date" if isinstance(cell, date) else "text")
                    for cell in row
                ]
            )
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_styles() -> list[NamedStyle]:
    font = Font(name=FONT_NAME, size=11)
    alignment = Alignment(horizontal="left", vertical="top", wrap_text=True)
    return [
        NamedStyle("text", font=font, alignment=alignment, number_format=TEXT_FORMAT),
        NamedStyle("date", font=font, alignment=alignment, number_format=DATE_FORMAT),
        NamedStyle(
            "header",
            font=Font(name=FONT_NAME, size=11, bold=True),
            fill=PatternFill("solid", fgColor=HEADER_COLOR),
        ),
    ]


def create_cell(worksheet: Worksheet, value: Cell, style_name: str) -> WorkbookCell:
    # Appending the cell gives it its real position.
    cell = WorkbookCell(worksheet, row=1, column=1)
    cell.style = style_name
    if isinstance(value, date):
        cell.value = value
    elif value:
        # The string type already prevents a formula. Only the import's unescaping needs undoing.
        cell.value = escape_formula(value) if value.startswith("'") else value
        cell.data_type = "s"
    return cell
