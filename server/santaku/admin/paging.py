from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Annotated

from fastapi import Query
from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

PAGE_SIZE = 30

TableRow = Row[*tuple[object, ...]]
PageNumber = Annotated[int, Query(alias="page")]


@dataclass(frozen=True)
class ResultPage:
    rows: Sequence[TableRow]
    number: int
    page_count: int
    total_count: int


async def fetch_page(
    connection: AsyncConnection, statement: Select[*tuple[object, ...]], page_number: int
) -> ResultPage:
    """Return the rows of `page_number`, or of the nearest page that exists."""
    count_rows = select(func.count()).select_from(statement.order_by(None).subquery())
    total_count = (await connection.execute(count_rows)).scalar_one()
    page_count = max(ceil(total_count / PAGE_SIZE), 1)
    number = min(max(page_number, 1), page_count)
    result = await connection.execute(statement.limit(PAGE_SIZE).offset((number - 1) * PAGE_SIZE))
    return ResultPage(result.all(), number, page_count, total_count)
