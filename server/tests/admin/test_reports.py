import pytest

COMMENT = "<script>alert(1)</script> take も正解では？"


@pytest.fixture(autouse=True)
async def report(content, learner):
    question_id = await content.add_question()
    body = {"category": "answer", "comment": COMMENT}
    await learner.post(f"/questions/{question_id}/reports", json=body)


async def test_comment_is_shown_as_text(editor):
    assert COMMENT in (await editor.open_page("/reports")).text


async def test_resolved_report_moves_to_the_resolved_list(editor):
    page = await (await editor.open_page("/reports")).submit_form("Resolve")

    assert "No open reports" in page.text
    assert COMMENT in (await editor.open_page("/reports?state=resolved")).text


async def test_report_can_be_reopened(editor):
    await (await editor.open_page("/reports")).submit_form("Resolve")

    await (await editor.open_page("/reports?state=resolved")).submit_form("Reopen")

    assert COMMENT in (await editor.open_page("/reports")).text


async def test_reports_can_be_limited_to_one_question(editor, content):
    other_id = await content.add_question()

    assert COMMENT not in (await editor.open_page(f"/reports?question={other_id}")).text


async def test_success_message_is_shown_once(editor):
    page = await (await editor.open_page("/reports")).submit_form("Resolve")

    assert "The report is resolved." in page.text
    assert "The report is resolved." not in (await editor.open_page("/reports")).text
