"""Limit on the size of a request body.

Starlette's own middleware answers in plain text and does not name the limit, so this one
raises an error that the application's handlers format.
"""

from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


@dataclass
class BodyLimitMiddleware:
    app: ASGIApp
    max_bytes: int
    exempt_path_prefixes: tuple[str, ...] = ()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(self.exempt_path_prefixes):
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            self.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            self.check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The request body exceeds the limit of {self.max_bytes} bytes.",
            )
