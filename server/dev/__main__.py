"""The development server: creates, migrates and seeds its database, then serves on PORT."""

import asyncio
import getpass
import os
import signal
import sys
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app, create_dev_config
from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from dev.sample_data import seed_sample_data
from santaku.context import AppContext
from santaku.database import migrate_database

DEFAULT_PORT = 8000


def describe_database_error(error: psycopg.Error, database_url: str) -> str:
    """Return one line that says what to do."""
    role = make_url(database_url).username or getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return f"Role {role} cannot create databases. As a superuser: ALTER ROLE {role} CREATEDB"
    # libpq reports no SQLSTATE for a failed connection.
    if f'role "{role}" does not exist' in str(error):
        return f"PostgreSQL has no role {role}. Run: sudo -u postgres createuser --createdb {role}"
    reason = str(error).splitlines()[0]
    return f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address ({reason})."


async def prepare_data(context: AppContext) -> None:
    await seed_sample_data(context)
    # Connections belong to this event loop, and uvicorn starts another.
    await context.close_connections()


def serve_database(database_url: str, host: str) -> None:
    migrate_database(database_url)
    app = create_dev_app(create_dev_config(database_url))
    asyncio.run(prepare_data(app.state.context))
    uvicorn.run(app, host=host, port=int(os.environ.get("PORT", DEFAULT_PORT)), access_log=False)


def run_dev_server(
    temporary_database: Annotated[
        bool, typer.Option(help="Serve a new database on loopback only, and drop it on exit.")
    ] = False,
) -> None:
    database_url = get_database_url()
    try:
        if temporary_database:
            # By default SIGTERM ends the process without leaving the `with` block.
            signal.signal(signal.SIGTERM, signal.default_int_handler)
            with create_temporary_database("santaku_e2e") as temporary_url:
                serve_database(temporary_url, "127.0.0.1")
        else:
            create_database_if_missing(database_url)
            # All interfaces, so that a phone on the same network reaches it.
            serve_database(database_url, "0.0.0.0")
    except psycopg.Error as error:
        sys.exit(describe_database_error(error, database_url))


if __name__ == "__main__":
    typer.run(run_dev_server)
