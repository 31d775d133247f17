"""Previews and applies an import. The file is read again on apply, so no plan is stored."""

import asyncio
from datetime import datetime
from http import HTTPStatus

from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.content.storage import load_locked_snapshot, load_snapshot, store_questions
from santaku.errors import AppError
from santaku.localization import LocalizedText
from santaku.spreadsheets.plan import ImportPlan, build_plan
from santaku.spreadsheets.tables import read_table


class RefusedImportError(AppError):
    """Nothing was written. `plan` is what the file would do now."""

    reason: LocalizedText

    def __init__(self, plan: ImportPlan) -> None:
        super().__init__(self.reason.en)
        self.plan = plan


class RejectedImportError(RefusedImportError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "import_rejected"
    reason = LocalizedText(
        "エラーがあるため、何も取り込んでいません。ファイルを修正してください。",
        "Nothing was imported, because the file has errors. Correct them and try again.",
    )


class StaleImportError(RefusedImportError):
    status = HTTPStatus.CONFLICT
    code = "import_stale"
    reason = LocalizedText(
        "プレビューの後に問題が編集されたため、何も取り込んでいません。変更内容をもう一度確認してください。",
        "Nothing was imported, because questions changed after the preview. Check it again.",
    )


async def preview_import(connection: AsyncConnection, data: bytes, now: datetime) -> ImportPlan:
    """Plan the import of an XLSX or CSV file. Raises `UnreadableFileError`."""
    table = await asyncio.to_thread(read_table, data)
    return await asyncio.to_thread(build_plan, table, await load_snapshot(connection), now)


async def apply_import(
    connection: AsyncConnection, data: bytes, now: datetime, expected_fingerprint: str | None
) -> ImportPlan:
    """Write every row or none. `expected_fingerprint` is None when nothing was previewed."""
    table = await asyncio.to_thread(read_table, data)
    plan = await asyncio.to_thread(build_plan, table, await load_locked_snapshot(connection), now)
    if plan.errors:
        raise RejectedImportError(plan)
    if expected_fingerprint not in (None, plan.fingerprint):
        raise StaleImportError(plan)
    await store_questions(connection, plan.questions)
    return plan
