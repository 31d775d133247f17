"""Selects the questions of the mixed drill and the low-accuracy drill."""

import random

from santaku.auth.learner import Learner
from santaku.content.access import list_open_chapters
from santaku.content.schemas import Question
from santaku.progress.results import Results, load_results
from santaku.progress.sections import find_low_accuracy_sections

MIXED_DRILL_SIZE = 20
LOW_ACCURACY_DRILL_SIZE = 10


def sample_questions(questions: list[Question], results: Results, size: int) -> list[Question]:
    """Take wrong questions for half of the drill, then unanswered, other wrong and correct ones."""
    wrong, unanswered, correct = [], [], []
    for question in random.sample(questions, len(questions)):
        if question.id in results.wrong_ids:
            wrong.append(question)
        elif question.id in results.correct_ids:
            correct.append(question)
        else:
            unanswered.append(question)
    half = size // 2
    selection = [*wrong[:half], *unanswered, *wrong[half:], *correct][:size]
    random.shuffle(selection)
    return selection


async def build_mixed_drill(learner: Learner) -> list[Question]:
    questions = [
        question for chapter in list_open_chapters(learner) for question in chapter.questions
    ]
    return sample_questions(questions, await load_results(learner), MIXED_DRILL_SIZE)


async def build_low_accuracy_drill(learner: Learner) -> list[Question]:
    results = await load_results(learner)
    sections = find_low_accuracy_sections(list_open_chapters(learner), results)
    questions = [question for section in sections for question in section.questions]
    return sample_questions(questions, results, LOW_ACCURACY_DRILL_SIZE)
