from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin import chapters
from santaku.admin.editor_page import CurrentPage, EditorPage, Transaction
from santaku.admin.merging import BaseField, FormState, merge_form, read_form_values
from santaku.content.storage import lock_content
from santaku.schemas import ContentId

router = APIRouter()


@router.get("/chapters")
async def show_chapters(page: CurrentPage, connection: Transaction) -> Response:
    return page.render("chapters.html", chapters=await chapters.list_chapters(connection))


async def render_chapter(
    page: EditorPage,
    connection: AsyncConnection,
    outline: chapters.ChapterOutline,
    state: FormState,
) -> Response:
    return page.render(
        "chapter.html",
        state.status,
        chapter=outline.chapter,
        sections=outline.sections,
        chapter_questions=await chapters.list_chapter_questions(connection, outline.chapter.id),
        state=state,
    )


@router.get("/chapters/{chapter_id}")
async def show_chapter(
    page: CurrentPage, connection: Transaction, chapter_id: ContentId
) -> Response:
    outline = await chapters.load_outline(connection, chapter_id)
    state = FormState(outline.titles, outline.titles)
    return await render_chapter(page, connection, outline, state)


@router.post("/chapters/{chapter_id}")
async def save_titles(
    page: CurrentPage, connection: Transaction, chapter_id: ContentId, base: BaseField
) -> Response:
    await lock_content(connection)
    outline = await chapters.load_outline(connection, chapter_id)
    submitted = await read_form_values(page.request, outline.titles)
    state = merge_form(base, submitted, outline.titles)
    state = replace(state, errors=chapters.find_title_errors(state.values, page.locale))
    if state.errors or state.concurrent_changes:
        return await render_chapter(page, connection, outline, state)
    await chapters.store_titles(connection, outline, state.values)
    return page.redirect(f"/chapters/{chapter_id}", page.translate("chapters.saved"))


@router.post("/questions/{question_id}/move")
async def move_question(
    page: CurrentPage,
    connection: Transaction,
    question_id: ContentId,
    direction: Annotated[chapters.Direction, Form()],
) -> Response:
    chapter_id = await chapters.move_question(connection, question_id, direction)
    return page.redirect(f"/chapters/{chapter_id}#question-{question_id}")
