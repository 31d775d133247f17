import sys

from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_temporary_database
from santaku.database import create_alembic_config, get_driver_url, migrate_database


def list_tables(database_url):
    engine = create_engine(get_driver_url(database_url), poolclass=NullPool)
    return inspect(engine).get_table_names()


def test_migrations_produce_the_schema_of_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table():
    with create_temporary_database("santaku_test") as database_url:
        migrate_database(database_url)

        command.downgrade(create_alembic_config(database_url), "base")

        assert list_tables(database_url) == ["alembic_version"]
