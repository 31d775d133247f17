"""The `santaku` command."""

import typer

from santaku.content.commands import generate_audio, seed_database

app = typer.Typer(
    help="Manage Santaku's content and accounts in the database that DATABASE_URL names.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)
app.command("seed")(seed_database)
app.command("generate-audio")(generate_audio)
