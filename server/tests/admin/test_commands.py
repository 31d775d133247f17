from functools import partial

import pytest

from tests.support import commands
from tests.support.console import EDITOR_EMAIL


@pytest.fixture
def run_command(app, database_url):
    return partial(commands.run_command, database_url)


async def test_added_editor_gets_a_code(run_command, anonymous_browser, mail_sender):
    await run_command("add-editor", " Editor@Example.com")

    await anonymous_browser.request_code(EDITOR_EMAIL)

    assert mail_sender.find_code(EDITOR_EMAIL)


async def test_adding_an_editor_again_succeeds(run_command, editor):
    result = await run_command("add-editor", EDITOR_EMAIL)

    assert (result.exit_code, result.output) == (0, f"{EDITOR_EMAIL} is already an editor.\n")


async def test_removed_editor_is_signed_out(run_command, editor):
    await run_command("remove-editor", EDITOR_EMAIL)

    assert (await editor.open_page("/")).path == "/admin/sign-in"


@pytest.mark.parametrize("arguments", [("add-editor", "editor"), ("remove-editor", EDITOR_EMAIL)])
async def test_bad_address_is_an_error(run_command, arguments):
    result = await run_command(*arguments)

    assert (result.exit_code, result.output.startswith("Error: ")) == (1, True)
