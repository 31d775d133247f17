"""Dates as they are written in Japan. The year comes first, because 1/5/2027 is ambiguous."""

import re
import unicodedata
from datetime import date, timedelta

from santaku.spreadsheets.sheets import Cell

EXCEL_EPOCH = date(1899, 12, 30)
REIWA_YEAR_OFFSET = 2018

DATE_PATTERN = re.compile(
    r"""
    (?: (?P<year>\d{4}) | (?:令和|R)(?P<reiwa_year>\d{1,2}) ) \s* [/.\-年] \s*
    (?P<month>\d{1,2}) \s* [/.\-月] \s*
    (?P<day>\d{1,2}) \s* 日?
    (?: \s* \(\w+\) | \s* [月火水木金土日]曜日 )?
    (?: [\sT]+ \d{1,2}:\d{2} (?::\d{2})? )?
    """,
    re.VERBOSE,
)
SERIAL_NUMBER_PATTERN = re.compile(r"(\d{5})(?:\.0+)?")
COMPACT_DATE_PATTERN = re.compile(r"\d{8}")


def find_date(cell: Cell) -> date | None:
    """Return the date that `cell` states, or None if it states none or an impossible one."""
    if isinstance(cell, date):
        return cell
    # DATE_PATTERN takes quadratic time on a run of spaces, and matching holds the GIL.
    text = " ".join(unicodedata.normalize("NFKC", cell).split())
    try:
        if match := DATE_PATTERN.fullmatch(text):
            year = int(match["year"] or REIWA_YEAR_OFFSET + int(match["reiwa_year"]))
            return date(year, int(match["month"]), int(match["day"]))
        if match := SERIAL_NUMBER_PATTERN.fullmatch(text):
            return EXCEL_EPOCH + timedelta(days=int(match[1]))
        return date.fromisoformat(text) if COMPACT_DATE_PATTERN.fullmatch(text) else None
    except ValueError:
        return None
