"""Finds the sections in which a learner's accuracy is lowest."""

from collections.abc import Iterable

from santaku.content.catalog import CatalogChapter, CatalogSection
from santaku.progress.results import Results

LOW_ACCURACY_SECTION_COUNT = 3
# With fewer answers, one mistake would outrank a section that is really weak.
MIN_ANSWERED_COUNT = 3


def find_low_accuracy_sections(
    chapters: Iterable[CatalogChapter], results: Results
) -> list[CatalogSection]:
    """Return up to three sections that have a wrong answer, lowest accuracy first."""
    candidates = []
    for chapter in chapters:
        for section in chapter.sections:
            score = results.get_score(section.question_ids)
            has_mistake = score.correct_count < score.answered_count
            if has_mistake and score.answered_count >= MIN_ANSWERED_COUNT:
                candidates.append((score.correct_count / score.answered_count, section))
    candidates.sort(key=lambda candidate: candidate[0])
    return [section for _, section in candidates[:LOW_ACCURACY_SECTION_COUNT]]
