"""The export of every question, and the empty template."""

import asyncio
from collections.abc import Sequence
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.content.storage import ContentSnapshot, load_snapshot
from santaku.localization import LocalizedText
from santaku.schemas import Locale
from santaku.spreadsheets import guide
from santaku.spreadsheets.columns import COLUMNS
from santaku.spreadsheets.formatting import format_cells
from santaku.spreadsheets.sheets import Cell
from santaku.spreadsheets.writers import OutputSheet, write_csv, write_workbook

FileFormat = Literal["xlsx", "csv"]

MEDIA_TYPES: dict[FileFormat, str] = {
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "csv": "text/csv; charset=utf-8",
}
QUESTION_SHEET_NAME = LocalizedText("問題", "Questions")


async def export_questions(
    connection: AsyncConnection, file_format: FileFormat, locale: Locale
) -> bytes:
    """Return every question, drafts and archived ones included."""
    snapshot = await load_snapshot(connection)
    return await asyncio.to_thread(build_export, snapshot, file_format, locale)


def build_export(snapshot: ContentSnapshot, file_format: FileFormat, locale: Locale) -> bytes:
    rows = (format_cells(question, snapshot, locale) for question in snapshot.questions.values())
    sheet = build_question_sheet([[row[column.key] for column in COLUMNS] for row in rows], locale)
    return write_csv(sheet) if file_format == "csv" else write_workbook([sheet])


def build_template(file_format: FileFormat, locale: Locale) -> bytes:
    """The example is on a sheet of its own, so that it cannot be imported by mistake."""
    sheet = build_question_sheet([], locale)
    if file_format == "csv":
        return write_csv(sheet)
    guide_sheet = OutputSheet(
        name=guide.GUIDE_SHEET_NAME.get_text(locale),
        headers=[header.get_text(locale) for header in guide.GUIDE_HEADERS],
        column_widths=guide.GUIDE_COLUMN_WIDTHS,
        rows=guide.list_guide_rows(locale),
    )
    return write_workbook([sheet, guide_sheet])


def build_question_sheet(rows: Sequence[Sequence[Cell]], locale: Locale) -> OutputSheet:
    return OutputSheet(
        name=QUESTION_SHEET_NAME.get_text(locale),
        headers=[column.title.get_text(locale) for column in COLUMNS],
        column_widths=[column.width for column in COLUMNS],
        rows=rows,
    )
