"""Due dates from FSRS.

A due date is computed by replaying a question's attempts in time order, so the order in which
they were uploaded makes no difference.
"""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from fsrs import Card, Rating, Scheduler

# One short step keeps a missed question due until it is answered correctly.
STEPS = (timedelta(minutes=10),)
# Longer intervals would skip most of an exam season.
MAX_INTERVAL_DAYS = 90

SCHEDULER = Scheduler(
    learning_steps=STEPS,
    relearning_steps=STEPS,
    maximum_interval=MAX_INTERVAL_DAYS,
    enable_fuzzing=False,
)


class Answer(NamedTuple):
    answered_at: datetime
    correct: bool


def compute_due_at(answers: Iterable[Answer], added_at: datetime, is_lucky: bool) -> datetime:
    history = sorted(answers)
    earlier_answers = [answer for answer in history if answer.answered_at <= added_at]
    guess = earlier_answers[-1] if is_lucky and earlier_answers else None

    card = Card(card_id=0, due=added_at)
    for answer in history:
        rating = Rating.Good if answer.correct and answer is not guess else Rating.Again
        card, _ = SCHEDULER.review_card(card, rating, answer.answered_at.astimezone(UTC))
    return card.due
