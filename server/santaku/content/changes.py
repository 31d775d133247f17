"""The rules for changing questions, as pure functions that the console and the import share."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from itertools import count

from santaku.clock import get_jst_date
from santaku.content.field_errors import FieldError, build_field_error
from santaku.content.models import QuestionStatus
from santaku.content.question_input import QuestionInput
from santaku.content.storage import ContentSnapshot, StoredQuestion

GENERATED_ID_FORMAT = "q-{:04}"


@dataclass(frozen=True)
class QuestionChange:
    before: StoredQuestion | None
    after: StoredQuestion
    errors: list[FieldError] = field(default_factory=list)

    @property
    def is_unchanged(self) -> bool:
        return self.before is not None and self.before.version == self.after.version


def get_input_values(question: QuestionInput) -> dict[str, object]:
    return {name: getattr(question, name) for name in QuestionInput.model_fields}


def revise_question(
    current: StoredQuestion, values: Mapping[str, object], now: datetime
) -> StoredQuestion:
    """Return `current` with `values` and the bookkeeping columns that follow from them."""
    updates = {name: value for name, value in values.items() if getattr(current, name) != value}
    if not updates:
        return current
    updates["version"] = current.version + 1
    if "choices" in updates or "correct_index" in updates:
        updates["choices_changed_at"] = now
    if "audio_filename" in updates:
        updates["audio_version"] = current.audio_version + 1
    if "publish_date" in updates and current.publish_date == get_jst_date(now):
        updates["was_shown"] = True
    return current.model_copy(update=updates)


def plan_changes(
    snapshot: ContentSnapshot, questions: Sequence[QuestionInput], now: datetime
) -> list[QuestionChange]:
    """Return one change per item of `questions`, as if an editor saved them all at once.

    A question that is new to its section goes to the end of it.
    """
    today = get_jst_date(now)
    unused_ids = generate_ids({*snapshot.questions, *(question.id for question in questions)})
    last_orders: Counter[str | None] = Counter()
    for stored in snapshot.questions.values():
        last_orders[stored.section_id] = max(last_orders[stored.section_id], stored.order)

    changes = []
    for question in questions:
        question_id = question.id or next(unused_ids)
        before = snapshot.questions.get(question_id)
        values = get_input_values(question) | {
            "id": question_id,
            "publish_date": get_effective_date(question.status, question.publish_date, today),
        }
        if before is None or before.section_id != question.section_id:
            last_orders[question.section_id] += 1
            values["order"] = last_orders[question.section_id]
        after = (
            revise_question(before, values, now)
            if before
            else StoredQuestion.model_validate(values)
        )
        if after is not before:
            after = after.model_copy(update={"is_edited": True})
        errors = [*check_transition(before, after), *check_date(before, after, today)]
        if after.section_id and after.section_id not in snapshot.sections:
            errors.append(build_field_error("section_id", "unknown_section"))
        changes.append(QuestionChange(before, after, errors))
    report_date_conflicts(snapshot, changes)
    return changes


def generate_ids(used_ids: set[str | None]) -> Iterator[str]:
    candidates = (GENERATED_ID_FORMAT.format(number) for number in count(1))
    return (candidate for candidate in candidates if candidate not in used_ids)


def get_effective_date(
    status: QuestionStatus, publish_date: date | None, today: date
) -> date | None:
    """Archiving releases a date that has not passed, so that the day shows as unscheduled."""
    if status == "archived" and publish_date and publish_date >= today:
        return None
    return publish_date


def check_transition(before: StoredQuestion | None, after: StoredQuestion) -> Iterator[FieldError]:
    if before is None or before.status == "draft":
        return
    if after.status == "draft":
        yield build_field_error("status", "return_to_draft")
    if after.kind != before.kind:
        yield build_field_error("kind", "frozen_kind")


def check_date(
    before: StoredQuestion | None, after: StoredQuestion, today: date
) -> Iterator[FieldError]:
    previous_date = before.publish_date if before else None
    if after.publish_date == previous_date:
        return
    if previous_date and previous_date < today:
        yield build_field_error("publish_date", "frozen_date", date=previous_date)
    elif after.publish_date and after.publish_date < today:
        yield build_field_error("publish_date", "past_date", date=after.publish_date)


def report_date_conflicts(snapshot: ContentSnapshot, changes: Sequence[QuestionChange]) -> None:
    """Add an error to each change that takes a date which another question keeps or took first."""
    moves = [
        change
        for change in changes
        if change.after.publish_date != (change.before and change.before.publish_date)
        and not change.errors
    ]
    moved_ids = {change.after.id for change in moves}
    owner_ids = {
        question.publish_date: question.id
        for question in snapshot.questions.values()
        if question.id not in moved_ids
    }
    for change in moves:
        new_date = change.after.publish_date
        owner_id = owner_ids.setdefault(new_date, change.after.id)
        if new_date and owner_id != change.after.id:
            change.errors.append(
                build_field_error("publish_date", "date_taken", date=new_date, question_id=owner_id)
            )
