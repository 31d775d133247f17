"""Rendering and redirects, in the browser's language and with its CSRF token."""

import hmac
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from urllib.parse import quote, unquote, urlencode

import jinja2
from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from santaku.admin.editors import SESSION_LIFETIME, generate_token
from santaku.admin.translations import CATALOGS, Translator
from santaku.clock import get_jst_date
from santaku.context import AppContext, get_context
from santaku.errors import AppError
from santaku.schemas import Locale

CONSOLE_PATH = "/admin"
TOKEN_COOKIE = "santaku_console"
LOCALE_COOKIE = "santaku_locale"
NOTICE_COOKIE = "santaku_notice"

TEMPLATES = jinja2.Environment(
    loader=jinja2.FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=jinja2.StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters["jst_date"] = get_jst_date


class InvalidCsrfTokenError(AppError):
    status = HTTPStatus.FORBIDDEN
    code = "invalid_csrf_token"


@dataclass(frozen=True)
class Page(Translator):
    request: Request
    context: AppContext
    browser_token: str
    """Identifies the browser before sign-in, and is replaced by the session's token."""

    @property
    def csrf_token(self) -> str:
        key = self.context.config.secret_key.get_secret_value().encode()
        return hmac.new(key, f"csrf:{self.browser_token}".encode(), "sha256").hexdigest()

    async def check_csrf_token(self) -> None:
        if self.request.method == "GET":
            return
        submitted = str((await self.request.form()).get("csrf_token"))
        if not hmac.compare_digest(submitted.encode(), self.csrf_token.encode()):
            raise InvalidCsrfTokenError("csrf_token does not match the browser's cookie.")

    def build_url(self, **query_changes: object) -> str:
        """Return the path and query of the current request, with `query_changes` applied."""
        query = urlencode({**self.request.query_params, **query_changes})
        return f"{quote(self.request.url.path)}?{query}"

    def render_fragment(self, template_name: str, **variables: object) -> str:
        template = TEMPLATES.get_template(template_name)
        return template.render(page=self, t=self.translate, **variables)

    def render(
        self, template_name: str, status: int = HTTPStatus.OK, **variables: object
    ) -> Response:
        notice = unquote(self.request.cookies.get(NOTICE_COOKIE, ""))
        html = self.render_fragment(template_name, success_message=notice, **variables)
        response = HTMLResponse(html, status)
        if notice:
            response.delete_cookie(NOTICE_COOKIE, CONSOLE_PATH, httponly=True)
        if self.request.query_params.get("lang") == self.locale:
            self.set_cookie(response, LOCALE_COOKIE, self.locale)
        return response

    def redirect(self, path: str, success_message: str | None = None) -> Response:
        """Redirect to `path` within the console. The next page shows `success_message` once."""
        response = RedirectResponse(CONSOLE_PATH + path, HTTPStatus.SEE_OTHER)
        if success_message:
            self.set_cookie(response, NOTICE_COOKIE, quote(success_message))
        return response

    def set_cookie(self, response: Response, name: str, value: str) -> None:
        response.set_cookie(
            name,
            value,
            max_age=int(SESSION_LIFETIME.total_seconds()),
            path=CONSOLE_PATH,
            secure=self.request.url.scheme == "https",
            httponly=True,
            samesite="lax",
        )


def choose_locale(request: Request) -> Locale:
    preferences = (
        request.query_params.get("lang"),
        request.cookies.get(LOCALE_COOKIE),
        request.headers.get("accept-language", "")[:2],
    )
    return next((locale for name in preferences for locale in CATALOGS if locale == name), "ja")


async def create_page(request: Request) -> Page:
    return Page(
        locale=choose_locale(request),
        request=request,
        context=await get_context(request),
        browser_token=request.cookies.get(TOKEN_COOKIE) or generate_token(),
    )


async def open_public_page(request: Request) -> Page:
    page = await create_page(request)
    await page.check_csrf_token()
    return page


PublicPage = Annotated[Page, Depends(open_public_page)]
