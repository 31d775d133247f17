from string import Formatter

import pytest

from santaku.admin.translations import CATALOGS
from tests.support.clock import TODAY
from tests.support.console import Browser


def list_placeholders(locale):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in CATALOGS[locale].items()
        if not key.endswith("_one")
    }


def test_catalogs_have_the_same_keys_and_placeholders():
    assert list_placeholders("ja") == list_placeholders("en")


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [("ja-JP,en;q=0.8", "ログイン"), ("en-GB", "Sign in"), ("fr", "ログイン")],
)
async def test_language_follows_the_browser(app, language, expected_heading):
    assert (await Browser(app, language).open_page("/")).list_texts("h1") == [expected_heading]


async def test_chosen_language_is_remembered(editor):
    link = (await editor.open_page("/")).document.find("a", lang="ja")

    await editor.get(link["href"])

    assert (await editor.open_page("/questions")).list_texts("h1") == ["問題"]


@pytest.mark.parametrize("locale", CATALOGS)
async def test_every_page_opens_on_an_empty_database(editor, locale):
    menu_paths = [link["href"] for link in (await editor.open_page("/")).document.select("nav a")]

    for path in [*menu_paths, "/admin/questions/new", f"/admin/schedule/{TODAY}"]:
        assert (await editor.get(path, params={"lang": locale})).status_code == 200, path
