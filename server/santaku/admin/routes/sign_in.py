from contextlib import suppress
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Query, Response
from pydantic import AfterValidator

from santaku.admin.editors import create_editor_session, delete_editor_session, find_editor_id
from santaku.admin.page import TOKEN_COOKIE, Page, PublicPage
from santaku.auth.addresses import InvalidEmailError
from santaku.auth.email_codes import (
    CodeTarget,
    InvalidCodeError,
    create_code,
    send_code,
    verify_code,
)
from santaku.auth.mail import MailUnavailableError
from santaku.auth.schemas import EmailAddress, EmailCodeText
from santaku.errors import AppError, RateLimitedError

# A redirect appends this to the console's path, so it cannot name another host.
Destination = Annotated[str, AfterValidator(lambda path: path if path.startswith("/") else "/")]
DestinationField = Annotated[Destination, Form(alias="next")]

router = APIRouter()


def render_sign_in(
    page: Page,
    destination: str,
    email: str = "",
    *,
    is_code_sent: bool = False,
    error: AppError | None = None,
) -> Response:
    response = page.render(
        "sign_in.html",
        error.status if error else HTTPStatus.OK,
        destination=destination,
        email=email,
        is_code_sent=is_code_sent,
        error=page.translate(f"sign_in.errors.{error.code}") if error else None,
    )
    page.set_cookie(response, TOKEN_COOKIE, page.browser_token)
    return response


@router.get("/sign-in")
async def show_sign_in(
    page: PublicPage, destination: Annotated[Destination, Query(alias="next")] = "/"
) -> Response:
    return render_sign_in(page, destination)


async def send_code_ignoring_failure(page: Page, email: str, code: str) -> None:
    with suppress(InvalidEmailError, MailUnavailableError):
        await send_code(page.context, email, code, page.locale)


@router.post("/sign-in")
async def request_editor_code(
    page: PublicPage,
    background_tasks: BackgroundTasks,
    email: Annotated[EmailAddress, Form()] = "",
    destination: DestinationField = "/",
) -> Response:
    """Send after responding, so that neither text nor timing reveals who is an editor."""
    try:
        target = CodeTarget.from_request(page.request, email, "editor")
        code = await create_code(page.context, target)
    except RateLimitedError as error:
        # The previous code may still be valid.
        return render_sign_in(page, destination, email, is_code_sent=True, error=error)
    except InvalidEmailError as error:
        return render_sign_in(page, destination, email, error=error)
    async with page.context.engine.connect() as connection:
        if await find_editor_id(connection, target.email) is not None:
            background_tasks.add_task(send_code_ignoring_failure, page, target.email, code)
    return render_sign_in(page, destination, target.email, is_code_sent=True)


@router.post("/sign-in/code")
async def start_session(
    page: PublicPage,
    email: Annotated[EmailAddress, Form()],
    code: Annotated[EmailCodeText, Form()] = "",
    destination: DestinationField = "/",
) -> Response:
    target = CodeTarget.from_request(page.request, email, "editor")
    try:
        await verify_code(page.context, target, code)
        async with page.context.engine.begin() as connection:
            editor_id = await find_editor_id(connection, target.email)
            if editor_id is None:
                raise InvalidCodeError
            now = page.context.integrations.clock()
            token = await create_editor_session(connection, editor_id, now)
    except (InvalidCodeError, RateLimitedError) as error:
        return render_sign_in(page, destination, email, is_code_sent=True, error=error)
    response = page.redirect(destination)
    page.set_cookie(response, TOKEN_COOKIE, token)
    return response


@router.post("/sign-out")
async def end_session(page: PublicPage) -> Response:
    async with page.context.engine.begin() as connection:
        await delete_editor_session(connection, page.browser_token)
    return page.redirect("/sign-in", page.translate("sign_in.signed_out"))
