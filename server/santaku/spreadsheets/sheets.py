"""The cells of a file before they have a meaning, and the search for the header among them."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from itertools import islice

from santaku.spreadsheets.columns import find_column_key
from santaku.spreadsheets.errors import TOO_MANY_ROWS, UnreadableFileError
from santaku.spreadsheets.limits import (
    MAX_COLUMN_COUNT,
    MAX_NONEMPTY_ROW_COUNT,
    MAX_TITLE_ROW_COUNT,
)

MAX_HEADER_LENGTH = 100

Cell = str | date
"""Text, or what Excel stored as a date."""


@dataclass(frozen=True)
class SheetRow:
    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Sheet:
    name: str
    rows: list[SheetRow]
    """Without the empty rows."""


def collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Return `rows`, but stop reading as soon as there are too many."""
    collected = list(islice(rows, MAX_NONEMPTY_ROW_COUNT + 1))
    if len(collected) > MAX_NONEMPTY_ROW_COUNT:
        raise UnreadableFileError(TOO_MANY_ROWS)
    return collected


def list_column_keys(row: SheetRow) -> list[str | None]:
    return [find_column_key(str(cell)[:MAX_HEADER_LENGTH]) for cell in row.cells[:MAX_COLUMN_COUNT]]


def score_header(row: SheetRow) -> int:
    """Return how many columns `row` names, or 0 if it cannot be a header."""
    keys = set(list_column_keys(row)) - {None}
    return len(keys) if len(keys) > 1 and keys & {"id", "sentence"} else 0


def find_header(rows: Iterator[SheetRow]) -> SheetRow | None:
    """Return the row that names the most columns, since a title row may name one or two."""
    header = max(islice(rows, MAX_TITLE_ROW_COUNT + 1), key=score_header, default=None)
    return header if header and score_header(header) else None
