"""The dependency of every route that needs a signed-in editor."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date, datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection
from starlette.datastructures import UploadFile

from santaku.admin.editors import Editor, find_session_editor
from santaku.admin.page import Page, create_page
from santaku.admin.reports import count_open_reports
from santaku.clock import get_jst_date
from santaku.errors import AppError


class EditorSignInRequiredError(AppError):
    status = HTTPStatus.UNAUTHORIZED
    code = "sign_in_required"


@dataclass(frozen=True)
class EditorPage(Page):
    editor: Editor
    now: datetime
    open_report_count: int

    @property
    def today(self) -> date:
        return get_jst_date(self.now)

    async def list_uploads(self, field_name: str) -> list[UploadFile]:
        """Replaces a File() parameter, which FastAPI would receive before authentication."""
        values = (await self.request.form()).getlist(field_name)
        return [value for value in values if isinstance(value, UploadFile) and value.filename]


async def authenticate_editor(request: Request) -> AsyncIterator[EditorPage]:
    page = await create_page(request)
    now = page.context.integrations.clock()
    async with page.context.engine.connect() as connection:
        editor = await find_session_editor(connection, page.browser_token, now)
        if editor is None:
            raise EditorSignInRequiredError("The session cookie is missing, expired or revoked.")
        open_report_count = await count_open_reports(connection)
    # An upload is received here: after authentication, and while no connection is held.
    async with request.form():
        await page.check_csrf_token()
        yield EditorPage(**vars(page), editor=editor, now=now, open_report_count=open_report_count)


CurrentPage = Annotated[EditorPage, Depends(authenticate_editor)]


async def begin_transaction(page: CurrentPage) -> AsyncIterator[AsyncConnection]:
    async with page.context.engine.begin() as connection:
        yield connection


# The function scope commits before the response is sent, so a redirect shows the change.
Transaction = Annotated[AsyncConnection, Depends(begin_transaction, scope="function")]
