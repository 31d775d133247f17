"""A few weeks of study, stored through the same functions as the app's uploads."""

import random
import uuid
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.attempts.schemas import Attempt, AttemptMode
from santaku.attempts.service import store_attempts
from santaku.auth.learner import Learner
from santaku.clock import JST
from santaku.content.catalog import Catalog, load_catalog
from santaku.content.schemas import Question
from santaku.context import AppContext
from santaku.review.service import add_item, remove_item

HISTORY_DAY_COUNT = 28
# The last of these ends the previous streak. Today is left unstudied.
IDLE_DAYS_AGO = {24, 23, 18, 13}
QUESTIONS_PER_DAY = 8
REVIEWS_PER_DAY = 1
DAILY_ACCURACY = 0.75
REVIEW_ACCURACY = 0.8
LUCKY_RATE = 0.04
# For each chapter in order: the number of questions answered, and the accuracy.
CHAPTER_PLANS = [(30, 0.9), (30, 0.9), (30, 0.85), (30, 0.6), (30, 0.75), (18, 0.6), (12, 0.7)]


@dataclass
class StudySimulation:
    learner: Learner
    now: datetime
    generator: random.Random = field(default_factory=lambda: random.Random(3))
    wrong_questions: list[Question] = field(default_factory=list)

    async def answer_question(self, question: Question, mode: AttemptMode, accuracy: float) -> None:
        is_correct = self.generator.random() < accuracy
        self.now += timedelta(seconds=20)
        attempt = Attempt(
            id=uuid.uuid4(),
            question_id=question.id,
            chosen_index=(question.correct_index + (0 if is_correct else 1)) % 3,
            ms_taken=self.generator.randint(2000, 9000),
            mode=mode,
            created_at=self.now,
        )
        await store_attempts(self.learner, [attempt])
        if not is_correct:
            self.wrong_questions.append(question)
        elif mode == "review":
            await remove_item(self.learner, question.id)
        elif self.generator.random() < LUCKY_RATE:
            await add_item(self.learner, question.id, "lucky")

    async def simulate_day(self, chapter_questions: list[tuple[Question, float]]) -> None:
        if daily := self.learner.catalog.find_daily_question(self.now.date()):
            await self.answer_question(daily.question, "daily", DAILY_ACCURACY)
        for _ in range(min(REVIEWS_PER_DAY, len(self.wrong_questions))):
            await self.answer_question(self.wrong_questions.pop(0), "review", REVIEW_ACCURACY)
        for question, accuracy in chapter_questions:
            await self.answer_question(question, "order", accuracy)


def list_planned_questions(catalog: Catalog) -> list[tuple[Question, float]]:
    return [
        (question, accuracy)
        for chapter, (question_count, accuracy) in zip(
            catalog.chapters.values(), CHAPTER_PLANS, strict=False
        )
        for question in chapter.questions[:question_count]
    ]


async def store_history(
    context: AppContext, connection: AsyncConnection, user_id: uuid.UUID
) -> None:
    now = context.integrations.clock().astimezone(JST)
    learner = Learner(
        id=user_id,
        session_id=uuid.uuid4(),
        created_at=now,
        timezone=JST,
        is_entitled=True,
        now=now,
        connection=connection,
        catalog=await load_catalog(connection, revision=0),
    )
    simulation = StudySimulation(learner, now)
    remaining = list_planned_questions(learner.catalog)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        if days_ago not in IDLE_DAYS_AGO:
            simulation.now = now.replace(hour=21) - timedelta(days=days_ago)
            await simulation.simulate_day(remaining[:QUESTIONS_PER_DAY])
            remaining = remaining[QUESTIONS_PER_DAY:]
