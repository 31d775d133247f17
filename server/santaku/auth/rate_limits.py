"""Fixed-window counters in PostgreSQL, which all API processes share."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.auth.models import RateCounter
from santaku.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitExceededError(RateLimitedError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        super().__init__(
            f"The limit {limit.name} ({limit.max_count}) is reached. Retry in {seconds} seconds.",
            {"Retry-After": str(seconds)},
        )
        self.limit = limit


@dataclass(frozen=True)
class Counter:
    """The count of one subject, such as an address, against `limit`."""

    limit: RateLimit
    subject_hash: bytes

    @property
    def row_filter(self) -> ColumnElement[bool]:
        return (RateCounter.name == self.limit.name) & (
            RateCounter.subject_hash == self.subject_hash
        )

    async def increment(self, connection: AsyncConnection, now: datetime) -> None:
        """Count one event or raise. The row stays locked until the transaction ends."""
        window_end = now + self.limit.window
        is_expired = RateCounter.expires_at <= now
        result = await connection.execute(
            insert(RateCounter)
            .values(
                name=self.limit.name,
                subject_hash=self.subject_hash,
                event_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[RateCounter.name, RateCounter.subject_hash],
                set_={
                    "event_count": case((is_expired, 1), else_=RateCounter.event_count + 1),
                    "expires_at": case((is_expired, window_end), else_=RateCounter.expires_at),
                },
            )
            .returning(RateCounter.event_count, RateCounter.expires_at)
        )
        event_count, expires_at = result.one()
        if event_count > self.limit.max_count:
            raise RateLimitExceededError(self.limit, expires_at - now)

    async def decrement(self, connection: AsyncConnection) -> None:
        await connection.execute(
            update(RateCounter)
            .where(self.row_filter, RateCounter.event_count > 0)
            .values(event_count=RateCounter.event_count - 1)
        )

    async def reset(self, connection: AsyncConnection) -> None:
        await connection.execute(delete(RateCounter).where(self.row_filter))
