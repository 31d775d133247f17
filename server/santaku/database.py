"""The PostgreSQL engine and the base class of the table models."""

import uuid
from datetime import datetime
from typing import Annotated, Any, ClassVar

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, CheckConstraint, DateTime, ForeignKey, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from santaku.config import SERVER_DIRECTORY

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    # By default TCP waits from 15 minutes to 2 hours for a host that has stopped answering.
    "tcp_user_timeout": 10_000,
    "keepalives_idle": 5,
    "keepalives_interval": 1,
    "keepalives_count": 5,
    # Longer than an editor's write waits for the lock that the largest import holds.
    "options": "-c statement_timeout=30s",
}

UserIdKey = Annotated[
    uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]
"""A key column whose rows are deleted together with the account."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


def restrict_values(column_name: str, values: tuple[str, ...]) -> CheckConstraint:
    """Return a constraint that allows only `values` in the column."""
    literals = ", ".join(f"'{value}'" for value in values)
    return CheckConstraint(f"{column_name} IN ({literals})", name=column_name)


def get_driver_url(database_url: str) -> URL:
    """Select the psycopg driver for an ordinary postgresql:// address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, autocommit: bool = False) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(database_url),
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold e-mail addresses and tokens, which must stay out of logged errors.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
