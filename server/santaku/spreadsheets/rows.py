"""Turns one row into a validated question."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import date

from openpyxl.cell.cell import ERROR_CODES

from santaku.content.field_errors import FIELD_ERROR_MESSAGES, FieldError, InvalidQuestionError
from santaku.content.question_input import QuestionInput, normalize_text, parse_question
from santaku.content.storage import ContentSnapshot, StoredQuestion
from santaku.localization import LocalizedText
from santaku.spreadsheets import errors
from santaku.spreadsheets.answers import parse_answer
from santaku.spreadsheets.columns import CHOICE_COLUMNS, COLUMNS, NOTE_COLUMNS, normalize_name
from santaku.spreadsheets.dates import find_date
from santaku.spreadsheets.errors import InvalidCellError, RowError
from santaku.spreadsheets.formatting import KIND_NAMES, STATUS_NAMES, format_cells
from santaku.spreadsheets.sections import SectionIndex
from santaku.spreadsheets.sheets import Cell
from santaku.spreadsheets.tables import TableRow

OPTION_ALIASES = {"単元": "topic", "章別": "topic", "デイリー": "daily", "公開中": "published"}
KEYS_WITH_DEFAULTS = ("kind", "status")
MISSING_VALUE_CODES = ("required", "section_required", "source_required")
# CP932 has one code for each pair, so saving a CSV in Excel replaces the first with the second.
CP932_EQUIVALENTS = str.maketrans("〜−‖—¢£¬", "～－∥―￠￡￢")


@dataclass
class ParsedRow:
    row: TableRow
    question: QuestionInput | None = None
    errors: dict[str, RowError] = field(default_factory=dict)
    """The first error of each column key."""

    def add_error(self, key: str, message: LocalizedText) -> None:
        self.errors.setdefault(
            key, RowError(self.row.location, self.row.header.get_title(key), message)
        )

    def add_field_error(self, error: FieldError) -> None:
        key = CHOICE_COLUMNS[0].key if error.field == "choices" else error.field
        header = self.row.header
        if key not in self.row.cells and error.code in MISSING_VALUE_CODES:
            self.errors.setdefault(
                key, RowError(header.location, header.get_title(key), errors.MISSING_COLUMN)
            )
        else:
            self.add_error(key, error.message)


def parse_row(row: TableRow, snapshot: ContentSnapshot, sections: SectionIndex) -> ParsedRow:
    """A column that the file lacks keeps its stored value."""
    parsed = ParsedRow(row)
    current = find_stored_question(row, snapshot)
    stored_cells = format_cells(current, snapshot, "en") if current else {}
    new_cells = select_changed_cells(row, stored_cells) if current else row.cells
    for key, cell in new_cells.items():
        if key != "publish_date" and (
            isinstance(cell, date) or (key == "id" and is_slashed_date(cell))
        ):
            parsed.add_error(key, errors.CONVERTED_TO_DATE.format(value=cell))
        elif cell in ERROR_CODES:
            parsed.add_error(key, errors.FORMULA_ERROR.format(value=cell))

    cells = stored_cells | new_cells
    texts = {column.key: str(cells.get(column.key, "")) for column in COLUMNS}
    try:
        question = parse_question(convert_texts(texts, sections, parsed))
    except InvalidQuestionError as error:
        for field_error in error.errors:
            parsed.add_field_error(field_error)
    else:
        parsed.question = None if parsed.errors else question
    return parsed


def is_slashed_date(text: Cell) -> bool:
    return "/" in str(text) and find_date(text) is not None


def find_stored_question(row: TableRow, snapshot: ContentSnapshot) -> StoredQuestion | None:
    """Match by id, also after Excel has turned an id such as 01-2-06 into the date 2001/2/6."""
    id_cell = row.cells.get("id", "")
    if isinstance(id_cell, str) and not is_slashed_date(id_cell):
        return snapshot.questions.get(id_cell)
    day = find_date(id_cell)
    question = snapshot.questions.get(f"{day:%y}-{day.month}-{day:%d}") if day else None
    # Outside Japan, Excel reads the numbers in another order, which could name another question.
    is_confirmed = question and (
        row.cells.get("sentence") == question.sentence
        or row.cells.get("translation_ja") == question.translation_ja
    )
    return question if is_confirmed else None


def select_changed_cells(row: TableRow, stored_cells: Mapping[str, Cell]) -> dict[str, Cell]:
    changed_cells = {
        key: cell
        for key, cell in row.cells.items()
        if key != "id"
        and (cell or key not in KEYS_WITH_DEFAULTS)
        and not is_equivalent(cell, stored_cells[key])
    }
    # The stored answer is a position, which need not hold for other choices.
    if "correct_index" not in row.cells and any(
        column.key in changed_cells for column in CHOICE_COLUMNS
    ):
        changed_cells["correct_index"] = ""
    return changed_cells


def is_equivalent(cell: Cell, stored_cell: Cell) -> bool:
    if cell == stored_cell or isinstance(cell, date) or isinstance(stored_cell, date):
        return cell == stored_cell
    return normalize_text(cell) == stored_cell.translate(CP932_EQUIVALENTS)


def convert_texts(
    texts: Mapping[str, str], sections: SectionIndex, parsed: ParsedRow
) -> dict[str, object]:
    """Return the values for `parse_question`, and add each unreadable cell to `parsed`."""
    choices = [normalize_text(texts[column.key]) for column in CHOICE_COLUMNS]
    if texts["chapter"] and not sections.has_chapter(texts["chapter"]):
        parsed.add_error("chapter", errors.UNKNOWN_CHAPTER.format(chapter=texts["chapter"]))
    has_section = bool(texts["chapter"] or texts["section_id"])
    is_daily = not has_section and bool(texts["source"] or texts["publish_date"])
    values: dict[str, object] = {
        "kind": "daily" if is_daily else "topic",
        "choices": choices,
        "choice_notes": [texts[column.key] for column in NOTE_COLUMNS],
    }
    converters: dict[str, Callable[[str], object]] = {
        "kind": lambda text: parse_option(text, KIND_NAMES),
        "status": lambda text: parse_option(text, STATUS_NAMES),
        "section_id": lambda text: sections.get_section_id(texts["chapter"], text),
        "correct_index": lambda text: parse_answer(text, choices),
        "publish_date": parse_date,
    }
    for key in QuestionInput.model_fields:
        try:
            if texts.get(key):
                values[key] = converters.get(key, str)(texts[key])
        except InvalidCellError as error:
            parsed.add_error(key, error.reason)
    return values


def parse_option(text: str, names: Mapping[str, LocalizedText]) -> str:
    name = normalize_name(text)
    for option, title in names.items():
        if name in (title.ja, title.en) or OPTION_ALIASES.get(name) == option:
            return option
    options = LocalizedText(
        "・".join(title.ja for title in names.values()),
        ", ".join(title.en for title in names.values()),
    )
    raise InvalidCellError(errors.UNKNOWN_OPTION.format(value=text, options=options))


def parse_date(text: str) -> date:
    if day := find_date(text):
        return day
    raise InvalidCellError(FIELD_ERROR_MESSAGES["invalid_date"])
