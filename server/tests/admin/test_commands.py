import asyncio

import pytest
from typer.testing import CliRunner

from santaku import cli
from tests.support.console import EDITOR_EMAIL


@pytest.fixture
def run_command(app, database_url):
    def run_in_thread(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return asyncio.to_thread(runner.invoke, cli.app, arguments)

    return run_in_thread


async def test_added_editor_gets_a_code(run_command, visitor, mail_sender):
    await run_command("add-editor", " Editor@Example.com")

    await visitor.request_code(EDITOR_EMAIL)

    assert mail_sender.find_code(EDITOR_EMAIL)


async def test_adding_an_editor_again_succeeds(run_command, editor):
    result = await run_command("add-editor", EDITOR_EMAIL)

    assert (result.exit_code, result.output) == (0, f"{EDITOR_EMAIL} is already an editor.\n")


async def test_removed_editor_is_signed_out(run_command, editor):
    await run_command("remove-editor", EDITOR_EMAIL)

    assert (await editor.open("/")).path == "/admin/sign-in"


@pytest.mark.parametrize("arguments", [("add-editor", "editor"), ("remove-editor", EDITOR_EMAIL)])
async def test_bad_address_is_an_error(run_command, arguments):
    result = await run_command(*arguments)

    assert (result.exit_code, result.output.startswith("Error: ")) == (1, True)
