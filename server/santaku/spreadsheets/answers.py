"""The answer cell, which holds a label such as 2, ②, B or イ, or the text of the choice."""

import re
import unicodedata
from collections.abc import Sequence

from santaku.spreadsheets.columns import CHOICE_LABELS
from santaku.spreadsheets.errors import AMBIGUOUS_ANSWER, UNKNOWN_ANSWER, InvalidCellError

CIRCLED_LABELS = "①②③"
EXPORT_LABEL_STYLES = ("123", CIRCLED_LABELS, "ABC", "アイウ")
LABEL_PATTERN = re.compile(r"[(\[]?(\w)(?:\.0+|[)\].番])?")


def fold_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).casefold().replace("’", "'").split())


def find_answer_indexes(text: str, choices: Sequence[str]) -> list[int]:
    """Return every choice that `text` can mean. Among "the", "a" and "an", "a" means two."""
    folded = fold_text(text)
    indexes = {index for index, choice in enumerate(choices) if choice == text}
    # Folding turns ① into 1, which would make it ambiguous among numbers.
    if not indexes and text not in CIRCLED_LABELS:
        indexes = {index for index, choice in enumerate(choices) if fold_text(choice) == folded}
    if match := LABEL_PATTERN.fullmatch(folded):
        indexes |= {index for index, labels in enumerate(CHOICE_LABELS) if match[1] in labels}
    return sorted(indexes)


def parse_answer(text: str, choices: Sequence[str]) -> int:
    indexes = find_answer_indexes(text, choices)
    if not indexes:
        raise InvalidCellError(UNKNOWN_ANSWER.format(value=text))
    if len(indexes) > 1:
        raise InvalidCellError(
            AMBIGUOUS_ANSWER.format(value=text, first=indexes[0] + 1, second=indexes[1] + 1)
        )
    return indexes[0]


def format_answer(correct_index: int, choices: Sequence[str]) -> str:
    """Return a label that no other choice spells. Two choices rule out at most two styles."""
    labels = (style[correct_index] for style in EXPORT_LABEL_STYLES)
    return next(label for label in labels if find_answer_indexes(label, choices) == [correct_index])
