import pytest

from tests.support.clock import TODAY
from tests.support.console import read_form

INVALID_VALUES = ["", "a\0", "9" * 30, "{0}%s", "[]", "あ" * 5000]


@pytest.fixture(autouse=True)
async def questions(content):
    await content.add_questions(2)
    await content.add_daily_question(None, id="daily")


@pytest.mark.parametrize(
    ("path", "form_selector"),
    [
        ("/questions/daily/edit", "#question-form"),
        ("/questions/daily/edit", "[action$=status]"),
        ("/chapters/01", "[action$='chapters/01']"),
        ("/chapters/01", "[action$=move]"),
        (f"/schedule/{TODAY}", "main [method=post]"),
        ("/sign-in", "form"),
    ],
)
async def test_no_value_in_a_form_causes_a_server_error(editor, path, form_selector):
    form = (await editor.open_page(path)).document.select_one(form_selector)
    button_values = {button["name"]: button["value"] for button in form.select("button[name]")}
    values = read_form(form) | button_values
    for name in values:
        for value in INVALID_VALUES:
            response = await editor.post(form["action"], data=values | {name: value})
            assert response.status_code < 500, (name, value)
