"""Copies the shipped question bank into the database and the audio directory."""

import asyncio
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import count
from pathlib import Path

from sqlalchemy import tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.audio.store import write_audio_file
from santaku.audio.transcript import read_transcript
from santaku.clock import get_jst_date
from santaku.config import CONTENT_DIRECTORY
from santaku.content.bank import Bank, BankQuestion, load_bank
from santaku.content.changes import get_effective_date, get_input_values, revise_question
from santaku.content.models import ChapterRecord, SectionRecord
from santaku.content.storage import (
    ContentSnapshot,
    StoredQuestion,
    load_locked_snapshot,
    store_questions,
)


@dataclass(frozen=True)
class SeedResult:
    added_count: int
    updated_count: int
    unchanged_count: int
    edited_count: int
    """Questions that were skipped because an editor has changed them."""


async def seed_content(
    connection: AsyncConnection,
    audio_directory: Path,
    first_daily_date: date,
    now: datetime,
    content_directory: Path = CONTENT_DIRECTORY,
) -> SeedResult:
    """Add new content and update what no editor has changed.

    Only a newly added daily question gets a date: the next free one from `first_daily_date`.
    """
    bank = await asyncio.to_thread(load_bank, content_directory)
    audio_columns = {
        entry.id: await copy_audio(entry, audio_directory) for entry in bank.questions.values()
    }
    snapshot = await load_locked_snapshot(connection)
    free_dates = generate_free_dates(snapshot, first_daily_date)

    added, updated, edited_count = [], [], 0
    for entry in bank.questions.values():
        values = get_input_values(entry.question) | audio_columns[entry.id] | {"order": entry.order}
        current = snapshot.questions.get(entry.id)
        if current is None:
            needs_date = entry.question.kind == "daily" and entry.question.status == "published"
            values["publish_date"] = next(free_dates) if needs_date else None
            values["audio_version"] = 1 if audio_columns[entry.id] else 0
            added.append(StoredQuestion.model_validate(values))
        elif current.is_edited:
            edited_count += 1
        else:
            values["publish_date"] = get_effective_date(
                entry.question.status, current.publish_date, get_jst_date(now)
            )
            revised = revise_question(current, values, now)
            if revised is not current:
                updated.append(revised)

    await store_chapters(connection, bank)
    await store_questions(connection, added + updated)
    unchanged_count = len(bank.questions) - len(added) - len(updated) - edited_count
    return SeedResult(len(added), len(updated), unchanged_count, edited_count)


async def copy_audio(entry: BankQuestion, audio_directory: Path) -> dict[str, object]:
    """Store the entry's audio file and return its columns, which are empty if it has none."""
    transcript = read_transcript(entry.audio_path)
    if transcript is None:
        return {}
    filename = await write_audio_file(audio_directory, entry.audio_path.read_bytes(), "mp3")
    return {"audio_filename": filename, "audio_sentence": transcript.sentence}


def generate_free_dates(snapshot: ContentSnapshot, first_date: date) -> Iterator[date]:
    taken_dates = {question.publish_date for question in snapshot.questions.values()}
    dates = (first_date + timedelta(days=offset) for offset in count())
    return (candidate for candidate in dates if candidate not in taken_dates)


async def store_chapters(connection: AsyncConnection, bank: Bank) -> None:
    chapter_rows = [
        {"id": chapter.id, **chapter.model_dump(exclude={"sections"})}
        for chapter in bank.chapters.values()
    ]
    section_rows = [
        {
            "id": chapter.get_section_id(order),
            "chapter_id": chapter.id,
            "order": order,
            **section.model_dump(exclude={"questions"}),
        }
        for chapter in bank.chapters.values()
        for order, section in enumerate(chapter.sections, start=1)
    ]
    await upsert_titles(connection, ChapterRecord, chapter_rows)
    await upsert_titles(connection, SectionRecord, section_rows)


async def upsert_titles(
    connection: AsyncConnection,
    record: type[ChapterRecord | SectionRecord],
    rows: Sequence[dict[str, object]],
) -> None:
    statement = insert(record).values(rows)
    new = statement.excluded
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=[record.id],
            set_={"title": new.title, "title_en": new.title_en},
            where=~record.is_edited
            & (tuple_(record.title, record.title_en) != tuple_(new.title, new.title_en)),
        )
    )
