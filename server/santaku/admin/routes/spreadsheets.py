import uuid
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.admin.editor_page import CurrentPage, EditorPage, Transaction
from santaku.admin.models import PendingImport
from santaku.admin.paging import TableRow
from santaku.spreadsheets import exporting, importing
from santaku.spreadsheets.errors import UnreadableFileError
from santaku.spreadsheets.exporting import FileFormat
from santaku.spreadsheets.guide import list_guide_rows
from santaku.spreadsheets.limits import MAX_FILE_BYTES, MAX_ROW_COUNT

PENDING_IMPORT_LIFETIME = timedelta(days=1)

router = APIRouter()


def render_upload_form(page: EditorPage, error: str | None = None) -> Response:
    return page.render(
        "import.html",
        HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK,
        error=error,
        max_bytes=MAX_FILE_BYTES,
        max_row_count=MAX_ROW_COUNT,
        guide_rows=list_guide_rows(page.locale),
    )


async def find_pending_import(
    page: EditorPage, connection: AsyncConnection, import_id: uuid.UUID
) -> TableRow | None:
    result = await connection.execute(
        select(PendingImport.__table__).where(
            PendingImport.id == import_id,
            PendingImport.editor_id == page.editor.id,
            PendingImport.expires_at > page.now,
        )
    )
    return result.first()


@router.get("/import")
async def show_upload_form(page: CurrentPage) -> Response:
    return render_upload_form(page)


@router.post("/import")
async def upload_spreadsheet(page: CurrentPage, connection: Transaction) -> Response:
    uploads = await page.list_uploads("file")
    if not uploads:
        return render_upload_form(page, page.translate("forms.no_file"))
    import_id = await connection.scalar(
        insert(PendingImport)
        .values(
            editor_id=page.editor.id,
            filename="".join(filter(str.isprintable, str(uploads[0].filename))),
            content=await uploads[0].read(),
            expires_at=page.now + PENDING_IMPORT_LIFETIME,
        )
        .returning(PendingImport.id)
    )
    return page.redirect(f"/import/{import_id}")


@router.get("/import/{import_id}")
async def preview_import(
    page: CurrentPage, connection: Transaction, import_id: uuid.UUID
) -> Response:
    pending = await find_pending_import(page, connection, import_id)
    if pending is None:
        return render_upload_form(page, page.translate("import.expired"))
    try:
        plan = await importing.preview_import(connection, pending.content, page.now)
    except UnreadableFileError as error:
        return render_upload_form(page, error.reason.get_text(page.locale))
    return page.render("import_preview.html", pending=pending, plan=plan, refusal=None)


@router.post("/import/{import_id}")
async def apply_import(
    page: CurrentPage,
    connection: Transaction,
    import_id: uuid.UUID,
    fingerprint: Annotated[str, Form()],
) -> Response:
    pending = await find_pending_import(page, connection, import_id)
    if pending is None:
        return render_upload_form(page, page.translate("import.expired"))
    try:
        plan = await importing.apply_import(connection, pending.content, page.now, fingerprint)
    except UnreadableFileError as error:
        return render_upload_form(page, error.reason.get_text(page.locale))
    except importing.RefusedImportError as error:
        refusal = error.reason.get_text(page.locale)
        return page.render(
            "import_preview.html", error.status, pending=pending, plan=error.plan, refusal=refusal
        )
    await connection.execute(delete(PendingImport).where(PendingImport.id == import_id))
    message = page.translate("import.applied", added=len(plan.added), changed=len(plan.changed))
    return page.redirect("/import", message)


def build_download(data: bytes, name: str, file_format: FileFormat) -> Response:
    return Response(
        data,
        media_type=exporting.MEDIA_TYPES[file_format],
        headers={"Content-Disposition": f'attachment; filename="santaku-{name}.{file_format}"'},
    )


@router.get("/export/questions.{file_format}")
async def export_questions(
    page: CurrentPage, connection: Transaction, file_format: FileFormat
) -> Response:
    data = await exporting.export_questions(connection, file_format, page.locale)
    return build_download(data, f"questions-{page.today}", file_format)


@router.get("/export/template.{file_format}")
async def download_template(page: CurrentPage, file_format: FileFormat) -> Response:
    data = exporting.build_template(file_format, page.locale)
    return build_download(data, "template", file_format)
