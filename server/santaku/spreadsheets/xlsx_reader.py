import io
import warnings
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import closing
from datetime import date, datetime, time

from openpyxl import load_workbook
from openpyxl.cell import Cell as WorkbookCell
from openpyxl.cell import MergedCell

from santaku.spreadsheets.errors import (
    TOO_MANY_ROWS,
    UNREADABLE_WORKBOOK,
    WORKBOOK_TOO_LARGE,
    UnreadableFileError,
)
from santaku.spreadsheets.limits import (
    MAX_CHARACTER_COUNT,
    MAX_COLUMN_COUNT,
    MAX_EXPANDED_BYTES,
    MAX_FORMATTED_ROW_COUNT,
    MAX_NONEMPTY_ROW_COUNT,
    MAX_XML_TAG_COUNT,
)
from santaku.spreadsheets.sheets import Cell, Sheet, SheetRow, collect_rows

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
"""Starts an .xls file, and a workbook with a password."""
MAX_EXCEL_ROW_NUMBER = 1_048_576
ESCAPED_CARRIAGE_RETURN = "_x000D_"

# openpyxl warns about features that it would drop on saving, and nothing read here is saved.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def is_workbook(data: bytes) -> bool:
    return data.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE))


def read_workbook(data: bytes) -> list[Sheet]:
    """Return the visible sheets. A formula gives the value that Excel last computed."""
    try:
        check_expanded_size(data)
        sheets = list(generate_sheets(data))
    except UnreadableFileError:
        raise
    # openpyxl has no error type of its own: a damaged file raises whatever its parser meets.
    except Exception as error:
        raise UnreadableFileError(UNREADABLE_WORKBOOK) from error
    check_character_count(sheets)
    return sheets


def check_expanded_size(data: bytes) -> None:
    """Refuse from byte counts what would take long to parse."""
    with zipfile.ZipFile(io.BytesIO(data)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise UnreadableFileError(WORKBOOK_TOO_LARGE)
        tag_count = row_count = 0
        for entry in archive.infolist():
            with archive.open(entry) as file:
                content = file.read(entry.file_size)
            tag_count += content.count(b"<")
            if tag_count > MAX_XML_TAG_COUNT or content.count(b"<row") > MAX_FORMATTED_ROW_COUNT:
                raise UnreadableFileError(WORKBOOK_TOO_LARGE)
            row_count += sum(b"</v>" in row or b"</is>" in row for row in content.split(b"</row>"))
    if row_count > MAX_NONEMPTY_ROW_COUNT:
        raise UnreadableFileError(TOO_MANY_ROWS)


def check_character_count(sheets: list[Sheet]) -> None:
    """A workbook stores a repeated text once, so its cells can hold far more than the file."""
    cells = (cell for sheet in sheets for row in sheet.rows for cell in row.cells)
    if sum(len(cell) for cell in cells if isinstance(cell, str)) > MAX_CHARACTER_COUNT:
        raise UnreadableFileError(WORKBOOK_TOO_LARGE)


def generate_sheets(data: bytes) -> Iterator[Sheet]:
    workbook = load_workbook(io.BytesIO(data), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # Explicit bounds, because the dimensions that a file states can be wrong.
                rows = worksheet.iter_rows(max_row=MAX_EXCEL_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
                yield Sheet(worksheet.title, collect_rows(generate_rows(rows)))


def generate_rows(rows: Iterable[tuple[WorkbookCell | MergedCell, ...]]) -> Iterator[SheetRow]:
    # Absent rows, of which there can be a million, all arrive as the same tuple.
    empty_row = None
    for row_number, row in enumerate(rows, start=1):
        if row is empty_row:
            continue
        cells = ["" if cell.value is None else convert_cell(cell) for cell in row]
        if any(cells):
            yield SheetRow(row_number, cells)
        else:
            empty_row = row


def convert_cell(cell: WorkbookCell | MergedCell) -> Cell:
    """Return the text that Excel shows, for the values that typed text can turn into."""
    match cell.value:
        case str(text):
            return text.replace(ESCAPED_CARRIAGE_RETURN, "\r").strip()
        case bool(flag):
            return "TRUE" if flag else "FALSE"
        case datetime() as moment:
            return moment.date()
        case date() as day:
            return day
        case time(hour=hour, minute=minute):
            return f"{hour}:{minute:02}"
        case int(number) | float(number) if "%" in cell.number_format:
            return f"{number * 100:.15g}%"
        case int(number) | float(number):
            return f"{number:,.15g}" if "#,##" in cell.number_format else f"{number:.15g}"
        case value:
            return str(value)
