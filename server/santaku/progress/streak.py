from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Streak:
    current: int
    longest: int


def compute_streak(study_days: list[date], today: date) -> Streak:
    """Count consecutive days in `study_days`, which is sorted oldest first.

    A streak stays current until a whole day is missed. After travel to the west, the last
    study day can be later than `today`.
    """
    length = longest = 0
    previous_day = date.min
    for day in study_days:
        length = length + 1 if day - previous_day == ONE_DAY else 1
        longest = max(longest, length)
        previous_day = day
    return Streak(current=length if previous_day >= today - ONE_DAY else 0, longest=longest)
