"""The leading apostrophe that keeps a spreadsheet program from running text as a formula."""

import re

# Apostrophes count too, so that text which already looks escaped survives a round trip.
FORMULA_PATTERN = re.compile(r"'*[=+\-@＝＋－＠\t\r\n]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
