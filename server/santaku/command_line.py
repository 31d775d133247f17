"""What the commands share: settings, a transaction, and one-line errors."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.config import StorageConfig
from santaku.database import create_database_engine
from santaku.errors import AppError

DATABASE_URL_EXAMPLE = "postgresql:///santaku_dev"

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Exit with a message instead of a traceback on a failure that the user can correct."""
    try:
        yield
    except AppError as error:
        exit_with_error(error.message)
    except OSError as error:
        exit_with_error(f"{error.filename}: {error.strerror}." if error.filename else str(error))
    except OperationalError as error:
        exit_with_error(f"The database is unavailable: {str(error.orig).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("The database has no tables. Run `alembic upgrade head` in server/ first.")


def load_storage_config() -> StorageConfig:
    try:
        return StorageConfig()
    except ValidationError:
        exit_with_error(f"Set DATABASE_URL, for example to {DATABASE_URL_EXAMPLE}.")


def run_in_transaction(operation: Callable[[AsyncConnection], Awaitable[Result]]) -> Result:
    """Run `operation` on the database that DATABASE_URL names, and commit unless it raises."""
    try:
        engine = create_database_engine(load_storage_config().database_url)
    except (ArgumentError, ValueError):
        exit_with_error(f"DATABASE_URL is not an address such as {DATABASE_URL_EXAMPLE}.")

    async def run_operation() -> Result:
        try:
            async with engine.begin() as connection:
                return await operation(connection)
        finally:
            await engine.dispose()

    with report_errors():
        return asyncio.run(run_operation())
