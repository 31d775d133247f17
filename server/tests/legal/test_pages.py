import re

import pytest


@pytest.fixture
def config(config):
    return config.model_copy(update={"operator_name": "A&B <School>"})


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/terms", "利用規約"),
        ("/terms?lang=en", "Terms of Use"),
        ("/privacy?lang=ja", "プライバシーポリシー"),
        ("/privacy?lang=en", "Privacy Policy"),
        ("/account-deletion", "アカウントの削除"),
        ("/account-deletion?lang=en", "Delete your account"),
    ],
)
async def test_page_is_public_and_names_the_operator_as_text(client, url, expected_heading):
    page = (await client.get(url)).raise_for_status().text

    assert f"<h1>{expected_heading}</h1>" in page
    assert "A&amp;B &lt;School&gt;" in page
    assert "mailto:support@example.com" in page


async def test_unknown_language_is_refused(client):
    assert (await client.get("/terms?lang=fr")).status_code == 422


async def test_page_defines_every_design_token_that_it_uses(client):
    page = (await client.get("/terms")).text
    assert set(re.findall(r"var\((--[\w-]+)\)", page)) <= set(re.findall(r"(--[\w-]+):", page))
