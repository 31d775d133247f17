from datetime import timedelta

import pytest
from sqlalchemy import Engine, event

from tests.support.clock import TODAY
from tests.support.console import sign_in_editor
from tests.support.content import WRONG_INDEX

READ_PATHS = [
    "/chapters",
    "/chapters/01",
    "/chapters/01/questions",
    "/daily/today",
    "/daily/practice",
    "/review",
    "/review/summary",
    "/progress",
    "/drills/mixed",
    "/drills/low-accuracy",
]
CONSOLE_PATHS = [
    "/",
    "/questions",
    "/questions/question-001/edit",
    "/chapters",
    "/chapters/01",
    "/schedule",
    f"/schedule/{TODAY}",
    "/audio",
    "/reports",
    "/export/questions.csv",
]


async def count_queries(request):
    statements = []

    def record_statement(connection, cursor, statement, *details):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    await request
    event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", READ_PATHS)
async def test_query_count_does_not_grow_with_the_rows(subscriber, content, clock, path):
    query_counts = []
    for days in (range(1), range(1, 12)):
        for day in days:
            question_ids = await content.add_questions(5, chapter=day + 1)
            daily_id = await content.add_daily_question(TODAY + timedelta(days=day))
            await subscriber.answer_questions(question_ids[:4], WRONG_INDEX)
            await subscriber.answer_question(daily_id, WRONG_INDEX, mode="daily")
            clock.advance(days=1)
        query_counts.append(await count_queries(subscriber.get_json(path)))

    assert query_counts[0] == query_counts[1]


@pytest.mark.parametrize("path", CONSOLE_PATHS)
async def test_console_query_count_does_not_grow_with_the_rows(app, learner, content, path):
    editor = await sign_in_editor(app)
    query_counts = []
    for days in (range(1), range(1, 6)):
        for day in days:
            question_id = await content.add_question(section=day + 1)
            await content.add_section(chapter=day + 1)
            await content.add_daily_question(TODAY + timedelta(days=day))
            await learner.answer_question(question_id)
            await learner.post(f"/questions/{question_id}/reports", json={"category": "other"})
        query_counts.append(await count_queries(editor.get(f"/admin{path}")))

    assert 0 < query_counts[0] == query_counts[1]


async def test_upload_takes_two_queries_for_any_batch_size(subscriber, content):
    question_ids = await content.add_questions(200)
    await subscriber.get_json("/chapters")

    assert await count_queries(subscriber.answer_questions(question_ids, WRONG_INDEX)) == 2
