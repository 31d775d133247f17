import asyncio

from sqlalchemy import text

TIMEOUT_SECONDS = 30
COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(engine, task):
    """Return once `task` waits for a lock in the test database, or has finished."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not task.done():
            async with engine.connect() as connection:
                if await connection.scalar(COUNT_BLOCKED_SESSIONS):
                    return
            await asyncio.wait([task], timeout=0.01)
