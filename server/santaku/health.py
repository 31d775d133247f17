from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from santaku.context import Context

router = APIRouter()


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health(context: Context) -> None:
    """Succeed when the server reaches its database."""
    async with context.engine.connect() as connection:
        await connection.execute(select(1))


@router.head("/health", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
async def confirm_reachability() -> None:
    """Answer the phone's connectivity probe. A database outage does not mean "offline"."""
