"""Typed errors, and the handlers that turn every failure into `{"code", "message"}`."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

MAX_REPORTED_FIELD_ERRORS = 5

logger = structlog.get_logger()


class AppError(Exception):
    """A failure that the client can act on. Subclasses set `status` and `code`."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class SignInRequiredError(AppError):
    status = HTTPStatus.UNAUTHORIZED
    code = "sign_in_required"

    def __init__(self) -> None:
        super().__init__(
            "The bearer token is missing, expired or revoked.", {"WWW-Authenticate": "Bearer"}
        )


class SubscriptionRequiredError(AppError):
    status = HTTPStatus.FORBIDDEN
    code = "subscription_required"

    def __init__(self) -> None:
        super().__init__("This content needs an entitlement state of trial, active or grace.")


class NotFoundError(AppError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class QuestionNotFoundError(NotFoundError):
    def __init__(self, question_id: str | None) -> None:
        super().__init__(f"Question {question_id!r} does not exist.")


class RateLimitedError(AppError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class ServiceUnavailableError(AppError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.message, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "database_unavailable",
            "The database is unavailable. Retry later.",
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The server failed unexpectedly."
        )
