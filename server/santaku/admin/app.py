"""The editor console: a sub-application with its own errors, limits and headers."""

from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.middleware.base import RequestResponseEndpoint

from santaku.admin.error_pages import add_error_pages
from santaku.admin.page import CONSOLE_PATH
from santaku.admin.routes import (
    audio,
    chapters,
    dashboard,
    questions,
    reports,
    schedule,
    sign_in,
    spreadsheets,
)
from santaku.body_limit import BodyLimitMiddleware
from santaku.context import AppContext
from santaku.spreadsheets.limits import MAX_FILE_BYTES

MAX_FORM_BYTES = 256 * 1024
AUDIO_PATH = CONSOLE_PATH + audio.router.prefix
IMPORT_PATH = f"{CONSOLE_PATH}/import"
FEATURES = (sign_in, dashboard, questions, chapters, schedule, audio, spreadsheets, reports)

RESPONSE_HEADERS = {
    # Chromium draws the controls of an audio element from data: images.
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    # With no-store, the back button would not restore what was typed into a form.
    "Cache-Control": "private, no-cache",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def add_response_headers(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers.update(RESPONSE_HEADERS)
    return response


def create_console(context: AppContext) -> FastAPI:
    console = FastAPI(openapi_url=None)
    console.state.context = context
    add_error_pages(console)
    for max_upload_bytes, exempt_paths in (
        (0, (AUDIO_PATH, IMPORT_PATH)),
        (MAX_FILE_BYTES, (AUDIO_PATH,)),
        (audio.MAX_BATCH_BYTES, ()),
    ):
        console.add_middleware(
            BodyLimitMiddleware,
            max_bytes=MAX_FORM_BYTES + max_upload_bytes,
            exempt_path_prefixes=exempt_paths,
        )
    console.middleware("http")(add_response_headers)
    for feature in FEATURES:
        console.include_router(feature.router)
    console.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    return console
