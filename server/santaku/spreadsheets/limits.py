"""Limits on an imported file."""

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
MAX_TITLE_ROW_COUNT = 50
"""Non-empty rows that may precede the header."""
MAX_NONEMPTY_ROW_COUNT = MAX_ROW_COUNT + MAX_TITLE_ROW_COUNT + 1
MAX_FORMATTED_ROW_COUNT = 100_000
"""Rows that a sheet stores, including those that have only formatting."""

# A full workbook of MAX_ROW_COUNT questions needs about half of each of these.
MAX_EXPANDED_BYTES = 80 * 1024 * 1024
MAX_XML_TAG_COUNT = 4_000_000
MAX_CHARACTER_COUNT = 20_000_000
