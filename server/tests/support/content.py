from itertools import count

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from santaku.content.models import ChapterRecord, QuestionRecord, SectionRecord

CORRECT_INDEX = 1
WRONG_INDEX = 0


class ContentFactory:
    """Stores questions. Chapter 1 has the id "01", and its first section "01-1"."""

    def __init__(self, engine):
        self.engine = engine
        self.numbers = count(1)

    async def add_section(self, chapter=1, section=1):
        chapter_id = f"{chapter:02}"
        section_id = f"{chapter_id}-{section}"
        async with self.engine.begin() as connection:
            await connection.execute(
                insert(ChapterRecord).on_conflict_do_nothing(),
                {
                    "id": chapter_id,
                    "order": chapter,
                    "title": f"章{chapter}",
                    "title_en": "Chapter",
                },
            )
            await connection.execute(
                insert(SectionRecord).on_conflict_do_nothing(),
                {
                    "id": section_id,
                    "chapter_id": chapter_id,
                    "order": section,
                    "title": f"節{section}",
                    "title_en": "Section",
                },
            )
        return section_id

    async def add_questions(self, question_count, chapter=1, section=1, **columns):
        section_id = await self.add_section(chapter, section)
        return await self.insert_questions(
            question_count, {"kind": "topic", "section_id": section_id, **columns}
        )

    async def add_question(self, **columns):
        return (await self.add_questions(1, **columns))[0]

    async def add_daily_question(self, publish_date, **columns):
        defaults = {"kind": "daily", "source": "オリジナル", "publish_date": publish_date}
        return (await self.insert_questions(1, defaults | columns))[0]

    async def update_question(self, question_id, **columns):
        async with self.engine.begin() as connection:
            await connection.execute(
                update(QuestionRecord).where(QuestionRecord.id == question_id).values(columns)
            )

    async def insert_questions(self, question_count, columns):
        rows = [build_question_row(next(self.numbers)) | columns for _ in range(question_count)]
        async with self.engine.begin() as connection:
            await connection.execute(insert(QuestionRecord), rows)
        return [row["id"] for row in rows]


def build_question_row(number):
    return {
        "id": f"question-{number:03}",
        "status": "published",
        "order": number,
        "sentence": f"She ___ bus {number} every day.",
        "choices": ["take", "takes", "taking"],
        "correct_index": CORRECT_INDEX,
        "choice_notes": ["主語と合わない", "三人称単数の現在形", "be 動詞がない"],
        "translation_ja": "彼女は毎日バスに乗る。",
        "explanation": "習慣は**現在形**で表す。",
        "grammar_point": "現在形",
    }
