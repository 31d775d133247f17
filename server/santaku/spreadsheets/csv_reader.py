import csv
import io
import math
from collections.abc import Iterator

import charset_normalizer

from santaku.spreadsheets.errors import (
    MALFORMED_CSV_ROW,
    UNREADABLE_TEXT,
    UnreadableFileError,
)
from santaku.spreadsheets.sheets import Sheet, SheetRow, collect_rows, find_header, score_header

ENCODINGS = ["utf_8", "utf_16", "cp932"]
DELIMITERS = ",\t;"
DELIMITER_SAMPLE_LENGTH = 64 * 1024


def read_csv(data: bytes) -> Sheet:
    # Any finite threshold rejects some valid mixes of English, Japanese and Markdown as noise.
    decoded = charset_normalizer.from_bytes(data, cp_isolation=ENCODINGS, threshold=math.inf).best()
    if decoded is None:
        raise UnreadableFileError(UNREADABLE_TEXT)
    text = str(decoded)
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    return Sheet("", collect_rows(generate_rows(text, delimiter, is_strict=True)))


def score_delimiter(sample: str, delimiter: str) -> int:
    """Judge by the header, because sentences and explanations are full of commas."""
    header = find_header(generate_rows(sample, delimiter, is_strict=False))
    return score_header(header) if header else 0


def generate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[SheetRow]:
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield SheetRow(row_number, [cell.strip() for cell in cells])
    except csv.Error as error:
        raise UnreadableFileError(MALFORMED_CSV_ROW.format(row_number=row_number + 1)) from error
