"""Attaches audio to questions. No connection is held while a file is checked or synthesized."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import PurePath

import structlog
from sqlalchemy import select
from starlette.datastructures import UploadFile

from santaku.admin.editor_page import EditorPage
from santaku.admin.paging import TableRow
from santaku.admin.question_search import get_question
from santaku.audio.store import MAX_AUDIO_BYTES, InvalidAudioError, store_audio
from santaku.audio.synthesis import SynthesisError, synthesize_speech
from santaku.audio.transcript import Transcript
from santaku.content.editing import set_question_audio
from santaku.content.models import QuestionRecord
from santaku.content.storage import lock_content

logger = structlog.get_logger()


@dataclass(frozen=True)
class RejectedFile:
    filename: str
    reason: str


async def attach_speech(page: EditorPage, question: TableRow) -> str | None:
    """Return the reason for a failure, or None. Audio that arrived meanwhile is kept."""
    try:
        data = await asyncio.to_thread(synthesize_speech, Transcript(question.full_sentence))
        filename = await store_audio(page.context.config.audio_directory, data)
    except (SynthesisError, InvalidAudioError) as error:
        logger.warning("synthesis_failed", question_id=question.id, reason=error.message)
        return page.translate("audio.errors.generation")
    async with page.context.engine.begin() as connection:
        await lock_content(connection)
        if (await get_question(connection, question.id)).audio_version == question.audio_version:
            await set_question_audio(connection, question.id, filename, question.full_sentence)
    return None


async def attach_upload(page: EditorPage, question: TableRow, upload: UploadFile) -> str | None:
    """Return the reason for a rejection, or None."""
    # One byte past the limit is enough for validation to refuse the file.
    data = await upload.read(MAX_AUDIO_BYTES + 1)
    try:
        filename = await store_audio(page.context.config.audio_directory, data)
    except InvalidAudioError as error:
        return error.reason.get_text(page.locale)
    async with page.context.engine.begin() as connection:
        await set_question_audio(connection, question.id, filename, question.full_sentence)
    return None


async def attach_uploads(page: EditorPage, uploads: Sequence[UploadFile]) -> list[RejectedFile]:
    """Attach each file to the question whose id is its name, and return the others."""
    async with page.context.engine.connect() as connection:
        rows = await connection.execute(select(QuestionRecord.id, QuestionRecord.full_sentence))
    questions = {row.id: row for row in rows}
    question_ids = [PurePath(str(upload.filename)).stem.strip() for upload in uploads]
    file_counts = Counter(question_ids)

    rejected_files = []
    for question_id, upload in zip(question_ids, uploads, strict=True):
        reason: str | None
        if question_id not in questions:
            reason = page.translate("audio.errors.unknown_id", id=question_id)
        elif file_counts[question_id] > 1:
            reason = page.translate("audio.errors.duplicate_id", id=question_id)
        else:
            reason = await attach_upload(page, questions[question_id], upload)
        if reason:
            rejected_files.append(RejectedFile(str(upload.filename), reason))
    return rejected_files
