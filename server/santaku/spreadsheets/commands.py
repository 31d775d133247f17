"""The import and export of the console, on the command line."""

from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.clock import get_system_time
from santaku.command_line import exit_with_error, report_errors, run_in_transaction
from santaku.schemas import Locale
from santaku.spreadsheets.exporting import FileFormat, export_questions
from santaku.spreadsheets.importing import RejectedImportError, apply_import, preview_import
from santaku.spreadsheets.limits import MAX_FILE_BYTES
from santaku.spreadsheets.plan import ImportPlan

FORMATS_BY_SUFFIX: dict[str, FileFormat] = {".xlsx": "xlsx", ".csv": "csv"}
MAX_LISTED_ERRORS = 100

FileArgument = Annotated[Path, typer.Argument(metavar="FILE", help="An .xlsx or .csv file.")]


def import_file(
    path: FileArgument,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="List the changes and write nothing.")
    ] = False,
) -> None:
    """Add and update questions from a spreadsheet. One error in it means that nothing changes."""
    with report_errors(), path.open("rb") as file:
        data = file.read(MAX_FILE_BYTES + 1)

    async def run_import(connection: AsyncConnection) -> ImportPlan:
        if dry_run:
            return await preview_import(connection, data, get_system_time())
        try:
            return await apply_import(connection, data, get_system_time(), None)
        except RejectedImportError as error:
            return error.plan

    plan = run_in_transaction(run_import)
    print_ignored_parts(plan)
    if plan.errors:
        print_errors(plan)
        exit_with_error(f"Nothing was imported. Errors in the file: {len(plan.errors)}.")
    if dry_run:
        print_changes(plan)
    typer.echo(
        f"Questions: {len(plan.added)} added, {len(plan.changed)} changed, "
        f"{plan.unchanged_count} unchanged." + (" Dry run: nothing was written." if dry_run else "")
    )


def print_ignored_parts(plan: ImportPlan) -> None:
    if plan.ignored_headers:
        typer.echo(f"Ignored columns: {', '.join(plan.ignored_headers)}", err=True)
    if plan.ignored_sheets:
        typer.echo(f"Ignored sheets with no header: {', '.join(plan.ignored_sheets)}", err=True)


def print_errors(plan: ImportPlan) -> None:
    for error in plan.errors[:MAX_LISTED_ERRORS]:
        typer.echo(f"{error.location.label.en}, {error.column.en}: {error.message.en}", err=True)


def print_changes(plan: ImportPlan) -> None:
    for row in plan.added:
        typer.echo(f"{row.location.label.en}: add {row.question.id}: {row.question.full_sentence}")
    for row in plan.changed:
        typer.echo(f"{row.location.label.en}: change {row.question.id}")
        for difference in row.differences:
            typer.echo(
                f"  {difference.column.en}: {difference.before.en!r} -> {difference.after.en!r}"
            )


def export_file(
    path: FileArgument,
    language: Annotated[Locale, typer.Option(help="Language of the headers.")] = "ja",
) -> None:
    """Write every question to a spreadsheet, in the format of the file's extension."""
    file_format = FORMATS_BY_SUFFIX.get(path.suffix.lower())
    if file_format is None:
        exit_with_error(f"FILE must end in .xlsx or .csv, but is {path.name!r}.")
    data = run_in_transaction(
        lambda connection: export_questions(connection, file_format, language)
    )
    with report_errors():
        path.write_bytes(data)
    typer.echo(f"Wrote {path}.")
