from datetime import date, datetime, time, timedelta
from typing import Annotated

import typer
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.accounts.service import get_user_id
from santaku.billing.models import UserEntitlement
from santaku.clock import JST
from santaku.command_line import exit_with_error, run_in_transaction

MAX_GRANT_YEAR = 2999


async def store_grant(connection: AsyncConnection, email: str, last_date: date) -> None:
    user_id = await get_user_id(connection, email)
    columns = {"granted_until": datetime.combine(last_date + timedelta(days=1), time.min, JST)}
    await connection.execute(
        insert(UserEntitlement)
        .values(user_id=user_id, **columns)
        .on_conflict_do_update(index_elements=[UserEntitlement.user_id], set_=columns)
    )


def grant_access(
    email: Annotated[str, typer.Argument(help="Address of an existing account.")],
    until: Annotated[
        datetime,
        typer.Option(formats=["%Y-%m-%d"], help="Last date, in Japan. A past date ends a grant."),
    ],
) -> None:
    """Unlock everything for an account without a purchase. Replaces an earlier grant."""
    if until.year > MAX_GRANT_YEAR:
        exit_with_error(f"--until must be in the year {MAX_GRANT_YEAR} or earlier.")
    run_in_transaction(lambda connection: store_grant(connection, email, until.date()))
    typer.echo(f"The grant for {email} lasts until the end of {until:%Y-%m-%d} (JST).")
