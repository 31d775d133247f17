"""Writes a question as the cells of one row."""

from santaku.content.question_input import QuestionInput
from santaku.content.storage import ContentSnapshot
from santaku.localization import LocalizedText
from santaku.schemas import Locale
from santaku.spreadsheets.answers import format_answer
from santaku.spreadsheets.columns import CHOICE_COLUMNS, NOTE_COLUMNS
from santaku.spreadsheets.sheets import Cell

KIND_NAMES = {
    "topic": LocalizedText("単元別", "topic"),
    "daily": LocalizedText("今日の1問", "daily"),
}
STATUS_NAMES = {
    "published": LocalizedText("公開", "published"),
    "draft": LocalizedText("下書き", "draft"),
    "archived": LocalizedText("アーカイブ", "archived"),
}


def format_cells(
    question: QuestionInput, snapshot: ContentSnapshot, locale: Locale
) -> dict[str, Cell]:
    """Return the cell of every column, by key."""
    section = snapshot.sections[question.section_id] if question.section_id else None
    return {
        "id": question.id or "",
        "kind": KIND_NAMES[question.kind].get_text(locale),
        "status": STATUS_NAMES[question.status].get_text(locale),
        # Two numbers, because Excel would turn a section id such as 01-2 into a date.
        "chapter": str(section.chapter_order) if section else "",
        "section_id": str(section.order) if section else "",
        "sentence": question.sentence,
        **{column.key: question.choices[index] for index, column in enumerate(CHOICE_COLUMNS)},
        "correct_index": format_answer(question.correct_index, question.choices),
        "translation_ja": question.translation_ja,
        "grammar_point": question.grammar_point,
        "explanation": question.explanation,
        **{column.key: question.choice_notes[index] for index, column in enumerate(NOTE_COLUMNS)},
        "source": question.source or "",
        "publish_date": question.publish_date or "",
    }
