"""An editor's writes. Each runs in the caller's transaction, and writes nothing if it raises."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.content.changes import QuestionChange, get_input_values, plan_changes
from santaku.content.field_errors import InvalidQuestionError, build_field_error
from santaku.content.models import QuestionRecord, QuestionStatus
from santaku.content.question_input import QuestionInput, parse_question
from santaku.content.storage import (
    ContentSnapshot,
    StoredQuestion,
    load_locked_snapshot,
    store_questions,
)
from santaku.errors import QuestionNotFoundError


def get_stored_question(snapshot: ContentSnapshot, question_id: str) -> StoredQuestion:
    if question_id not in snapshot.questions:
        raise QuestionNotFoundError(question_id)
    return snapshot.questions[question_id]


async def store_changes(connection: AsyncConnection, changes: Sequence[QuestionChange]) -> None:
    if errors := [error for change in changes for error in change.errors]:
        raise InvalidQuestionError(errors)
    await store_questions(
        connection, [change.after for change in changes if not change.is_unchanged]
    )


async def create_question(
    connection: AsyncConnection, question: QuestionInput, now: datetime
) -> str:
    """Store `question` at the end of its section and return its id."""
    snapshot = await load_locked_snapshot(connection)
    if question.id in snapshot.questions:
        raise InvalidQuestionError([build_field_error("id", "id_taken", question_id=question.id)])
    changes = plan_changes(snapshot, [question], now)
    await store_changes(connection, changes)
    return changes[0].after.id


async def update_question(
    connection: AsyncConnection, question: QuestionInput, now: datetime
) -> None:
    """Replace every input field of the question `question.id`, `publish_date` included."""
    snapshot = await load_locked_snapshot(connection)
    if question.id not in snapshot.questions:
        raise QuestionNotFoundError(question.id)
    await store_changes(connection, plan_changes(snapshot, [question], now))


async def set_question_status(
    connection: AsyncConnection, question_id: str, status: QuestionStatus, now: datetime
) -> None:
    snapshot = await load_locked_snapshot(connection)
    question = get_stored_question(snapshot, question_id).model_copy(update={"status": status})
    await store_changes(connection, plan_changes(snapshot, [question], now))


async def set_publish_dates(
    connection: AsyncConnection, dates: Mapping[str, date | None], now: datetime
) -> None:
    """Give each question id in `dates` its date, or none. Dates may be exchanged."""
    snapshot = await load_locked_snapshot(connection)
    questions = [
        parse_question(
            get_input_values(get_stored_question(snapshot, question_id))
            | {"publish_date": publish_date}
        )
        for question_id, publish_date in dates.items()
    ]
    await store_changes(connection, plan_changes(snapshot, questions, now))


async def set_question_audio(
    connection: AsyncConnection, question_id: str, filename: str, spoken_sentence: str
) -> None:
    """Attach a stored audio file. `spoken_sentence` is the full sentence that it was made for."""
    result = await connection.execute(
        update(QuestionRecord)
        .where(QuestionRecord.id == question_id)
        .values(
            audio_filename=filename,
            audio_sentence=spoken_sentence,
            audio_version=QuestionRecord.audio_version + 1,
            version=QuestionRecord.version + 1,
            is_edited=True,
        )
    )
    if not result.rowcount:
        raise QuestionNotFoundError(question_id)
