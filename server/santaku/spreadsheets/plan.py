"""What importing a table would do to the stored questions."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from santaku.content.changes import get_input_values, plan_changes
from santaku.content.question_input import QuestionInput
from santaku.content.storage import ContentSnapshot, StoredQuestion
from santaku.localization import LocalizedText
from santaku.spreadsheets.columns import COLUMNS
from santaku.spreadsheets.errors import DUPLICATE_ID, EXISTING_QUESTION, RowError, RowLocation
from santaku.spreadsheets.formatting import format_cells
from santaku.spreadsheets.rows import ParsedRow, parse_row
from santaku.spreadsheets.sections import SectionIndex
from santaku.spreadsheets.tables import Table


@dataclass(frozen=True)
class Difference:
    column: LocalizedText
    before: LocalizedText
    after: LocalizedText


@dataclass(frozen=True)
class PlannedRow:
    location: RowLocation
    question: StoredQuestion
    """As it would be stored."""
    differences: list[Difference]
    """Empty for an added question."""


@dataclass(frozen=True)
class ImportPlan:
    added: list[PlannedRow]
    changed: list[PlannedRow]
    unchanged_count: int
    errors: list[RowError]
    ignored_headers: list[str]
    ignored_sheets: list[str]
    """Sheets with content but no header row."""

    @property
    def questions(self) -> list[StoredQuestion]:
        return [row.question for row in self.added + self.changed]

    @property
    def fingerprint(self) -> str:
        """Differs between two plans of one file if a question that it writes has changed."""
        versions = [(question.id, question.version) for question in self.questions]
        return hashlib.sha256(repr(versions).encode()).hexdigest()


def build_plan(table: Table, snapshot: ContentSnapshot, now: datetime) -> ImportPlan:
    sections = SectionIndex(snapshot.sections.values())
    parsed_rows = [parse_row(row, snapshot, sections) for row in table.rows]
    report_duplicate_ids(parsed_rows)
    match_rows_without_id(parsed_rows, snapshot)

    valid_rows = [(row, row.question) for row in parsed_rows if row.question and not row.errors]
    changes = plan_changes(snapshot, [question for _, question in valid_rows], now)
    added, changed, unchanged_count = [], [], 0
    for (parsed, _), change in zip(valid_rows, changes, strict=True):
        location = parsed.row.location
        if change.errors:
            for error in change.errors:
                parsed.add_field_error(error)
        elif change.is_unchanged:
            unchanged_count += 1
        elif change.before is None:
            added.append(PlannedRow(location, change.after, []))
        else:
            differences = list_differences(change.before, change.after, snapshot)
            changed.append(PlannedRow(location, change.after, differences))

    # A missing column is the same error for every row.
    errors = dict.fromkeys(
        table.errors + [error for parsed in parsed_rows for error in parsed.errors.values()]
    )
    return ImportPlan(
        added=added,
        changed=changed,
        unchanged_count=unchanged_count,
        errors=sorted(
            errors, key=lambda error: (error.location.sheet_name or "", error.location.row_number)
        ),
        ignored_headers=table.ignored_headers,
        ignored_sheets=table.ignored_sheets,
    )


def report_duplicate_ids(parsed_rows: Sequence[ParsedRow]) -> None:
    first_rows: dict[str, ParsedRow] = {}
    for parsed in parsed_rows:
        if parsed.question and (question_id := parsed.question.id):
            first = first_rows.setdefault(question_id, parsed)
            if first is not parsed:
                location = first.row.location.label
                parsed.add_error(
                    "id", DUPLICATE_ID.format(question_id=question_id, location=location)
                )


def get_content_key(question: QuestionInput) -> tuple[str, ...]:
    return (question.sentence, *sorted(question.choices))


def match_rows_without_id(parsed_rows: Sequence[ParsedRow], snapshot: ContentSnapshot) -> None:
    """Keep a file without ids from adding its questions again when it is imported twice.

    Such a row never changes a stored question: it is either unchanged or an error.
    """
    stored_questions = {
        get_content_key(question): question for question in snapshot.questions.values()
    }
    for parsed in parsed_rows:
        question = parsed.question
        if question is None or question.id:
            continue
        stored = stored_questions.get(get_content_key(question))
        if stored is None:
            continue
        # The question may have been scheduled or archived since the first import.
        kept_values = {"id": stored.id, "status": stored.status}
        kept_date = {"publish_date": question.publish_date or stored.publish_date}
        if get_input_values(question) | kept_values | kept_date == get_input_values(stored):
            parsed.question = stored
        else:
            parsed.add_error("id", EXISTING_QUESTION.format(question_id=stored.id))


def list_differences(
    before: StoredQuestion, after: StoredQuestion, snapshot: ContentSnapshot
) -> list[Difference]:
    old_cells, new_cells = describe_cells(before, snapshot), describe_cells(after, snapshot)
    return [
        Difference(column.title, old_cells[column.key], new_cells[column.key])
        for column in COLUMNS
        if old_cells[column.key] != new_cells[column.key]
    ]


def describe_cells(question: StoredQuestion, snapshot: ContentSnapshot) -> dict[str, LocalizedText]:
    japanese_cells = format_cells(question, snapshot, "ja")
    english_cells = format_cells(question, snapshot, "en")
    answer = f"{question.correct_index + 1} ({question.choices[question.correct_index]})"
    return {
        key: LocalizedText(str(japanese_cells[key]), str(english_cells[key]))
        for key in japanese_cells
    } | {"correct_index": LocalizedText(answer, answer)}
