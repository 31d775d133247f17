"""Turns a file into rows whose cells are keyed by column."""

from dataclasses import dataclass, field
from itertools import zip_longest

from openpyxl.utils import get_column_letter

from santaku.localization import LocalizedText
from santaku.spreadsheets import errors
from santaku.spreadsheets.columns import COLUMNS_BY_KEY, EXTRA_CHOICE_KEY
from santaku.spreadsheets.csv_reader import read_csv
from santaku.spreadsheets.errors import RowError, RowLocation, UnreadableFileError
from santaku.spreadsheets.escaping import unescape_formula
from santaku.spreadsheets.guide import GUIDE_SHEET_NAME
from santaku.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from santaku.spreadsheets.sheets import Cell, Sheet, SheetRow, find_header, list_column_keys
from santaku.spreadsheets.xlsx_reader import is_workbook, read_workbook

LETTERED_COLUMN = LocalizedText("{letter}列", "Column {letter}")


@dataclass(frozen=True)
class Header:
    location: RowLocation
    titles: dict[str, str]
    """The file's own header for each column key that it has."""

    def get_title(self, key: str) -> LocalizedText:
        title = self.titles.get(key)
        return LocalizedText(title, title) if title else COLUMNS_BY_KEY[key].title


@dataclass(frozen=True)
class TableRow:
    location: RowLocation
    header: Header
    cells: dict[str, Cell]
    """Has an entry, which can be empty, for each column of the header."""


@dataclass
class Table:
    rows: list[TableRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    ignored_headers: list[str] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)


def read_table(data: bytes) -> Table:
    """Read every sheet that has a header. Raises `UnreadableFileError`."""
    if len(data) > MAX_FILE_BYTES:
        raise UnreadableFileError(errors.FILE_TOO_LARGE)
    table = Table()
    question_sheets = []
    for sheet in read_workbook(data) if is_workbook(data) else [read_csv(data)]:
        if header_row := find_header(iter(sheet.rows)):
            question_sheets.append((sheet, header_row))
        elif sheet.rows and sheet.name not in (GUIDE_SHEET_NAME.ja, GUIDE_SHEET_NAME.en):
            table.ignored_sheets.append(sheet.name)
    if not question_sheets:
        raise UnreadableFileError(errors.MISSING_HEADER)

    for sheet, header_row in question_sheets:
        add_sheet(table, sheet, header_row, sheet.name if len(question_sheets) > 1 else None)
    if len(table.rows) > MAX_ROW_COUNT:
        raise UnreadableFileError(errors.TOO_MANY_ROWS)
    if not table.rows:
        raise UnreadableFileError(errors.NO_QUESTIONS)
    return table


def add_sheet(table: Table, sheet: Sheet, header_row: SheetRow, sheet_name: str | None) -> None:
    header = read_header(table, header_row, RowLocation(header_row.number, sheet_name))
    keys = list_column_keys(header_row)
    # Unnamed columns to the left of the table hold row numbers or marks, never shifted cells.
    first_index = next(index for index, title in enumerate(header_row.cells) if title)

    for row in sheet.rows:
        if row.number <= header_row.number or row.cells == header_row.cells:
            continue
        location = RowLocation(row.number, sheet_name)
        cells: dict[str, Cell] = {}
        columns = zip_longest(keys, header_row.cells, row.cells[:MAX_COLUMN_COUNT])
        for index, (key, title, cell) in enumerate(columns):
            if key in header.titles:
                cells[key] = unescape_formula(cell) if isinstance(cell, str) else cell or ""
            elif cell and key == EXTRA_CHOICE_KEY:
                column = LocalizedText(str(title), str(title))
                table.errors.append(
                    RowError(location, column, errors.EXTRA_CHOICE.format(value=cell))
                )
            elif cell and not title and index > first_index:
                column = LETTERED_COLUMN.format(letter=get_column_letter(index + 1))
                table.errors.append(
                    RowError(location, column, errors.UNNAMED_COLUMN.format(value=cell))
                )
                break
        if any(cells.values()):
            table.rows.append(TableRow(location, header, dict.fromkeys(header.titles, "") | cells))


def read_header(table: Table, row: SheetRow, location: RowLocation) -> Header:
    header = Header(location, {})
    for key, title in zip(list_column_keys(row), map(str, row.cells), strict=False):
        if key is None:
            if title and title not in table.ignored_headers:
                table.ignored_headers.append(title)
        elif key in header.titles:
            message = errors.DUPLICATE_COLUMN.format(first=header.titles[key], second=title)
            table.errors.append(RowError(location, LocalizedText(title, title), message))
        elif key != EXTRA_CHOICE_KEY:
            header.titles[key] = title
    return header
