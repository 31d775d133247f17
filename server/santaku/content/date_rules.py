"""Which changes of a daily question's date are allowed. Dates are JST."""

from datetime import date
from typing import Literal

DateProblem = Literal["date_frozen", "date_in_past"]


def is_date_frozen(publish_date: date | None, status: str, today: date) -> bool:
    """Return whether learners already have the question under a past date."""
    return status != "draft" and publish_date is not None and publish_date < today


def find_date_problem(
    old_date: date | None, old_status: str, new_date: date | None, today: date
) -> DateProblem | None:
    """Check a change from `old_date` to `new_date`. A new question is an undated draft."""
    if new_date == old_date:
        return None
    if is_date_frozen(old_date, old_status, today):
        return "date_frozen"
    if new_date is not None and new_date < today:
        return "date_in_past"
    return None


def has_been_shown(publish_date: date | None, status: str, today: date) -> bool:
    """Return whether taking the question off `publish_date` must set `was_shown`."""
    return status != "draft" and publish_date is not None and publish_date <= today
