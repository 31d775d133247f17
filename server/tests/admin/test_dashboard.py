from datetime import timedelta

from tests.support.clock import TODAY


async def list_warned_dates(editor):
    return [
        item["datetime"] for item in (await editor.open_page("/")).document.select(".warning time")
    ]


async def test_warns_of_each_empty_day_through_the_next_seven(editor, content):
    for offset in range(1, 7):
        await content.add_daily_question(TODAY + timedelta(days=offset))

    assert await list_warned_dates(editor) == ["2027-01-21", "2027-01-28"]


async def test_today_changes_at_midnight_jst(editor, clock):
    clock.advance(hours=12)

    assert (await list_warned_dates(editor))[0] == "2027-01-22"


async def test_marks_an_upcoming_day_whose_question_has_no_audio(editor, content):
    await content.add_daily_question(TODAY + timedelta(days=1))

    assert (await editor.open_page("/")).list_texts(".upcoming-date ~ .chip") == ["Missing audio"]


async def test_counts_audio_problems_and_open_reports(editor, content, learner):
    question_id, _ = await content.add_questions(2)
    await content.add_question(audio_filename="a.mp3", audio_sentence="Old.")
    await content.add_question(status="archived")
    await learner.post(f"/questions/{question_id}/reports", json={"category": "audio"})

    assert (await editor.open_page("/")).list_texts(".counter") == [
        "Missing audio 2",
        "Outdated audio 1",
        "Open reports 1",
    ]
