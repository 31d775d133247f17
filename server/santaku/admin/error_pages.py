"""Handlers that turn every failure of the console into an HTML page."""

from http import HTTPStatus
from urllib.parse import urlencode

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from santaku.admin.editor_page import EditorSignInRequiredError
from santaku.admin.page import CONSOLE_PATH, create_page
from santaku.errors import AppError

MESSAGE_NAMES: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "signed_out",
    HTTPStatus.FORBIDDEN: "expired",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.INTERNAL_SERVER_ERROR: "unexpected",
    HTTPStatus.SERVICE_UNAVAILABLE: "unavailable",
}

logger = structlog.get_logger()


async def render_error(request: Request, status: int) -> Response:
    page = await create_page(request)
    return page.render("error.html", status, name=MESSAGE_NAMES.get(status, "invalid"))


def add_error_pages(app: FastAPI) -> None:
    @app.exception_handler(EditorSignInRequiredError)
    async def handle_missing_session(request: Request, error: AppError) -> Response:
        # A redirect would not tell the editor that the form was not saved.
        if request.method != "GET":
            return await render_error(request, error.status)
        page = await create_page(request)
        destination = page.build_url().removeprefix(CONSOLE_PATH).removesuffix("?")
        query = urlencode({"next": destination})
        return page.redirect(f"/sign-in?{query}")

    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> Response:
        return await render_error(request, error.status)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        return await render_error(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: Exception) -> Response:
        return await render_error(request, HTTPStatus.UNPROCESSABLE_ENTITY)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return await render_error(request, HTTPStatus.SERVICE_UNAVAILABLE)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return await render_error(request, HTTPStatus.INTERNAL_SERVER_ERROR)
