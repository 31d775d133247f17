import asyncio

from sqlalchemy import select

from santaku.reports.models import QuestionReport
from santaku.reports.service import MAX_REPORTS_PER_DAY


async def send_report(learner, question_id):
    report = {"category": "answer", "comment": " take も正解では？ "}
    return await learner.post(f"/questions/{question_id}/reports", json=report)


async def test_report_is_stored_open(learner, content, engine):
    await send_report(learner, await content.add_question())

    async with engine.connect() as connection:
        rows = await connection.execute(select(QuestionReport.comment, QuestionReport.resolved_at))
    assert rows.all() == [("take も正解では？", None)]


async def test_draft_cannot_be_reported(learner, content):
    response = await send_report(learner, await content.add_question(status="draft"))

    assert response.status_code == 404


async def test_reports_are_limited_per_day(learner, content, clock):
    question_id = await content.add_question()
    for _ in range(MAX_REPORTS_PER_DAY):
        await send_report(learner, question_id)

    assert (await send_report(learner, question_id)).status_code == 429
    clock.advance(days=1)
    assert (await send_report(learner, question_id)).status_code == 204


async def test_concurrent_reports_do_not_exceed_the_limit(learner, content):
    question_id = await content.add_question()
    responses = await asyncio.gather(
        *(send_report(learner, question_id) for _ in range(MAX_REPORTS_PER_DAY * 2))
    )
    assert sum(response.is_success for response in responses) == MAX_REPORTS_PER_DAY
