from collections.abc import Sequence
from http import HTTPStatus

from fastapi import APIRouter, Response

from santaku.admin import audio
from santaku.admin.editor_page import CurrentPage, EditorPage
from santaku.admin.paging import PageNumber, TableRow
from santaku.admin.question_form import render_stored_question
from santaku.admin.question_search import get_question, list_questions_without_audio
from santaku.audio.synthesis import is_synthesizer_installed
from santaku.schemas import ContentId

MAX_BATCH_BYTES = 100 * 1024 * 1024

router = APIRouter(prefix="/audio")


async def render_audio_page(
    page: EditorPage,
    page_number: int = 1,
    *,
    upload_error: str | None = None,
    generation_error: str | None = None,
    rejected_files: Sequence[audio.RejectedFile] = (),
    stored_count: int = 0,
) -> Response:
    async with page.context.engine.connect() as connection:
        results = await list_questions_without_audio(connection, page_number)
    has_failed = upload_error or generation_error or rejected_files
    return page.render(
        "audio.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if has_failed else HTTPStatus.OK,
        results=results,
        can_generate=is_synthesizer_installed(),
        max_batch_bytes=MAX_BATCH_BYTES,
        upload_error=upload_error,
        generation_error=generation_error,
        rejected_files=rejected_files,
        stored_count=stored_count,
    )


@router.get("")
async def show_audio(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    return await render_audio_page(page, page_number)


@router.post("")
async def upload_batch(page: CurrentPage) -> Response:
    uploads = await page.list_uploads("files")
    if not uploads:
        return await render_audio_page(page, upload_error=page.translate("forms.no_file"))
    rejected_files = await audio.attach_uploads(page, uploads)
    count = len(uploads) - len(rejected_files)
    if rejected_files:
        return await render_audio_page(page, rejected_files=rejected_files, stored_count=count)
    return page.redirect("/audio", page.translate("audio.stored", count=count))


@router.post("/generate")
async def generate_batch(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    """Generate the audio of one page of the list, which bounds the request's duration."""
    async with page.context.engine.connect() as connection:
        questions = (await list_questions_without_audio(connection, page_number)).rows
    errors = [await audio.attach_speech(page, question) for question in questions]
    count = errors.count(None)
    if count < len(questions):
        error = page.translate("audio.errors.generation")
        return await render_audio_page(page, generation_error=error, stored_count=count)
    return page.redirect("/audio", page.translate("audio.stored", count=count))


async def load_question(page: EditorPage, question_id: str) -> TableRow:
    async with page.context.engine.connect() as connection:
        return await get_question(connection, question_id)


async def render_outcome(page: EditorPage, question: TableRow, error: str | None) -> Response:
    if error is None:
        return page.redirect(f"/questions/{question.id}/edit", page.translate("audio.saved"))
    async with page.context.engine.connect() as connection:
        return await render_stored_question(page, connection, question, error)


@router.post("/{question_id}/upload")
async def upload_question_audio(page: CurrentPage, question_id: ContentId) -> Response:
    question = await load_question(page, question_id)
    uploads = await page.list_uploads("file")
    if not uploads:
        return await render_outcome(page, question, page.translate("forms.no_file"))
    error = await audio.attach_upload(page, question, uploads[0])
    return await render_outcome(page, question, error)


@router.post("/{question_id}/generate")
async def generate_question_audio(page: CurrentPage, question_id: ContentId) -> Response:
    question = await load_question(page, question_id)
    return await render_outcome(page, question, await audio.attach_speech(page, question))
