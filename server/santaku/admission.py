"""Admits requests to the database in order of arrival.

SQLAlchemy's pool lets a new request take a connection ahead of one that is waiting. Under
sustained load, some requests then wait until the pool's timeout.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from santaku.errors import ServiceUnavailableError


class AdmissionQueue:
    def __init__(self, slot_count: int, timeout_seconds: float) -> None:
        self._semaphore = asyncio.Semaphore(slot_count)
        self._timeout_seconds = timeout_seconds

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise ServiceUnavailableError(
                f"No database connection was free within {self._timeout_seconds} s. Retry later."
            ) from error
        try:
            yield
        finally:
            self._semaphore.release()
