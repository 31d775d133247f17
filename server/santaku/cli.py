"""The `santaku` command."""

import typer

from santaku.accounts.commands import delete_account
from santaku.admin.commands import run_add_editor, run_remove_editor
from santaku.billing.commands import grant_access
from santaku.content.commands import generate_audio, seed_database
from santaku.spreadsheets.commands import export_file, import_file

app = typer.Typer(
    help="Manage Santaku's content and accounts in the database that DATABASE_URL names.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)
app.command("seed")(seed_database)
app.command("generate-audio")(generate_audio)
app.command("import-questions")(import_file)
app.command("export-questions")(export_file)
app.command("add-editor")(run_add_editor)
app.command("remove-editor")(run_remove_editor)
app.command("grant-access")(grant_access)
app.command("delete-account")(delete_account)
