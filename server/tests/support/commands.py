import asyncio

from typer.testing import CliRunner

from santaku.cli import app


async def run_command(database_url, *arguments, **options):
    """Run `santaku` in a thread, because a command starts its own event loop."""
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return await asyncio.to_thread(runner.invoke, app, arguments, **options)
