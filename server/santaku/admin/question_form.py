"""Conversion between a question and the text fields of its form, and the form's page."""

from http import HTTPStatus

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.editor_page import EditorPage
from santaku.admin.merging import FormState, FormValues
from santaku.admin.paging import TableRow
from santaku.admin.reports import list_reports
from santaku.admin.statistics import load_statistics
from santaku.audio.store import MAX_AUDIO_BYTES
from santaku.audio.synthesis import is_synthesizer_installed
from santaku.content.field_errors import InvalidQuestionError
from santaku.content.markdown import render_markdown
from santaku.content.question_input import (
    CHOICE_COUNT,
    MAX_EXPLANATION_LENGTH,
    QuestionInput,
    normalize_blanks,
    parse_question,
)
from santaku.content.storage import SELECT_SECTIONS
from santaku.schemas import Locale

# The form has one select for the kind and the section.
DAILY_SECTION = "daily"
SCALAR_FIELDS = (
    "id",
    "status",
    "section_id",
    "sentence",
    "correct_index",
    "translation_ja",
    "grammar_point",
    "explanation",
    "source",
    "publish_date",
)
LIST_FIELDS = {
    name: [f"{name}.{index}" for index in range(CHOICE_COUNT)]
    for name in ("choices", "choice_notes")
}
FIELD_NAMES = (*SCALAR_FIELDS, *LIST_FIELDS["choices"], *LIST_FIELDS["choice_notes"])


def build_form_values(question: TableRow) -> FormValues:
    values = {name: getattr(question, name) for name in SCALAR_FIELDS}
    for list_name, names in LIST_FIELDS.items():
        values |= zip(names, getattr(question, list_name), strict=True)
    values["section_id"] = question.section_id or DAILY_SECTION
    return {name: "" if value is None else str(value) for name, value in values.items()}


def parse_form_values(values: FormValues) -> QuestionInput:
    scalars = {name: values[name] for name in SCALAR_FIELDS}
    lists = {field: [values[name] for name in names] for field, names in LIST_FIELDS.items()}
    if values["section_id"] == DAILY_SECTION:
        return parse_question({**scalars, **lists, "kind": "daily", "section_id": None})
    return parse_question({**scalars, **lists, "kind": "topic", "publish_date": None})


def localize_errors(error: InvalidQuestionError, locale: Locale) -> FormValues:
    return {
        "section_id" if item.field == "kind" else item.field: item.message.get_text(locale)
        for item in error.errors
    }


def build_preview(values: FormValues) -> dict[str, object]:
    """Return what the learner preview shows of `values`, which may be incomplete."""
    return values | {
        "sentence": normalize_blanks(values["sentence"]),
        "explanation": render_markdown(values["explanation"][:MAX_EXPLANATION_LENGTH]),
    }


async def render_question_page(
    page: EditorPage,
    connection: AsyncConnection,
    question: TableRow | None,
    state: FormState,
    audio_error: str | None = None,
) -> Response:
    """Render the form of `question`, or of a new question if it is None."""
    variables: dict[str, object] = {}
    if question:
        variables = {
            "answers": (await load_statistics(connection, [question.id]))[question.id],
            "reports": await list_reports(connection, "open", question_id=question.id),
            "can_generate": is_synthesizer_installed(),
            "max_audio_bytes": MAX_AUDIO_BYTES,
            "audio_error": audio_error,
        }
    section_options = [
        (row.id, f"{row.id} {page.choose_title(row.title, row.title_en)}")
        for row in await connection.execute(SELECT_SECTIONS)
    ]
    return page.render(
        "question.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if audio_error else state.status,
        question=question,
        state=state,
        preview=build_preview(state.values),
        section_options=section_options,
        **variables,
    )


async def render_stored_question(
    page: EditorPage,
    connection: AsyncConnection,
    question: TableRow,
    audio_error: str | None = None,
) -> Response:
    values = build_form_values(question)
    state = FormState(values, values)
    return await render_question_page(page, connection, question, state, audio_error)
