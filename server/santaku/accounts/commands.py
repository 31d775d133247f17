from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.service import delete_user, get_user_id
from santaku.command_line import run_in_transaction


def delete_account(
    email: Annotated[str, typer.Argument(help="Address of the account.")],
    yes: Annotated[bool, typer.Option("--yes", help="Do not ask for confirmation.")] = False,
) -> None:
    """Delete a learner's account and all its data, for a request that arrived by e-mail."""
    if not yes:
        typer.confirm(f"Delete the account of {email} permanently?", abort=True)

    async def delete_by_email(connection: AsyncConnection) -> None:
        await delete_user(connection, await get_user_id(connection, email))

    run_in_transaction(delete_by_email)
    typer.echo(f"Deleted the account of {email}.")
