from dataclasses import replace
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse

from santaku.admin import question_form
from santaku.admin.chapters import list_chapters
from santaku.admin.editor_page import CurrentPage, Transaction
from santaku.admin.merging import BaseField, FormState, merge_form, read_form_values
from santaku.admin.question_form import FIELD_NAMES, render_question_page
from santaku.admin.question_search import (
    QueryText,
    QuestionFilter,
    get_question,
    search_questions,
)
from santaku.admin.statistics import load_statistics
from santaku.content import editing
from santaku.content.field_errors import InvalidQuestionError
from santaku.content.storage import lock_content
from santaku.schemas import ContentId

router = APIRouter(prefix="/questions")


@router.get("")
async def show_questions(
    page: CurrentPage, connection: Transaction, query: Annotated[QuestionFilter, Query()]
) -> Response:
    results = await search_questions(connection, query)
    return page.render(
        "questions.html",
        query=query,
        results=results,
        statistics=await load_statistics(connection, [row.id for row in results.rows]),
        chapter_options=[
            (row.id, f"{row.order}. {page.choose_title(row.title, row.title_en)}")
            for row in await list_chapters(connection)
        ],
    )


@router.post("/preview")
async def show_preview(page: CurrentPage) -> Response:
    preview = question_form.build_preview(await read_form_values(page.request, FIELD_NAMES))
    return HTMLResponse(page.render_fragment("question/preview.html", preview=preview))


@router.get("/new")
async def show_new_question(
    page: CurrentPage, connection: Transaction, section: QueryText = "", date: QueryText = ""
) -> Response:
    defaults = {"status": "published", "section_id": section, "publish_date": date}
    values = dict.fromkeys(FIELD_NAMES, "") | defaults
    return await render_question_page(page, connection, None, FormState(values, {}))


@router.post("/new")
async def create_question(page: CurrentPage, connection: Transaction) -> Response:
    values = await read_form_values(page.request, FIELD_NAMES)
    try:
        question = question_form.parse_form_values(values)
        question_id = await editing.create_question(connection, question, page.now)
    except InvalidQuestionError as error:
        state = FormState(values, {}, question_form.localize_errors(error, page.locale))
        return await render_question_page(page, connection, None, state)
    message = page.translate("question.created", id=question_id)
    return page.redirect(f"/questions/{question_id}/edit", message)


@router.get("/{question_id}/edit")
async def show_question(
    page: CurrentPage, connection: Transaction, question_id: ContentId
) -> Response:
    question = await get_question(connection, question_id)
    return await question_form.render_stored_question(page, connection, question)


@router.post("/{question_id}/edit")
async def save_question(
    page: CurrentPage, connection: Transaction, question_id: ContentId, base: BaseField
) -> Response:
    await lock_content(connection)
    stored = await get_question(connection, question_id)
    submitted = await read_form_values(page.request, FIELD_NAMES) | {"id": question_id}
    state = merge_form(base, submitted, question_form.build_form_values(stored))
    if state.concurrent_changes:
        return await render_question_page(page, connection, stored, state)
    try:
        question = question_form.parse_form_values(state.values)
        await editing.update_question(connection, question, page.now)
    except InvalidQuestionError as error:
        state = replace(state, errors=question_form.localize_errors(error, page.locale))
        return await render_question_page(page, connection, stored, state)
    return page.redirect(f"/questions/{question_id}/edit", page.translate("question.saved"))


@router.post("/{question_id}/status")
async def change_status(
    page: CurrentPage,
    connection: Transaction,
    question_id: ContentId,
    status: Annotated[Literal["published", "archived"], Form()],
) -> Response:
    await editing.set_question_status(connection, question_id, status, page.now)
    return page.redirect(f"/questions/{question_id}/edit", page.translate(f"question.{status}"))
