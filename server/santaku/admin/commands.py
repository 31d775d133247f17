from typing import Annotated

import typer

from santaku.admin.editors import add_editor, remove_editor
from santaku.auth.addresses import normalize_email
from santaku.command_line import exit_with_error, report_errors, run_in_transaction

EmailArgument = Annotated[str, typer.Argument(help="The editor's e-mail address.")]


def run_add_editor(email: EmailArgument) -> None:
    """Let an e-mail address sign in to the editor console."""
    with report_errors():
        address = normalize_email(email)
    is_added = run_in_transaction(lambda connection: add_editor(connection, address))
    typer.echo(f"Added {address}." if is_added else f"{address} is already an editor.")


def run_remove_editor(email: EmailArgument) -> None:
    """Remove an editor and end their sessions."""
    with report_errors():
        address = normalize_email(email)
    if not run_in_transaction(lambda connection: remove_editor(connection, address)):
        exit_with_error(f"{address} is not an editor.")
    typer.echo(f"Removed {address}.")
