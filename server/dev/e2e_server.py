"""The development server for the end-to-end tests: on loopback, with a temporary database."""

import asyncio
import os

import uvicorn

from dev.__main__ import prepare_data
from dev.app import create_dev_app, create_dev_config
from dev.databases import create_temporary_database
from santaku.database import migrate_database


def run_e2e_server() -> None:
    """Serve until SIGINT. SIGTERM ends the process before the database is dropped."""
    with create_temporary_database("santaku_e2e") as database_url:
        migrate_database(database_url)
        app = create_dev_app(create_dev_config(database_url))
        asyncio.run(prepare_data(app.state.context))
        uvicorn.run(app, host="127.0.0.1", port=int(os.environ["PORT"]), log_level="warning")


if __name__ == "__main__":
    run_e2e_server()
