import pytest

from santaku.content.bank import InvalidBankError, load_bank
from tests.support import bank_checks
from tests.support.banks import build_daily_entry, build_entry, write_bank, write_bank_audio

SENTENCE = "He lives in flat 01-1-01."


@pytest.fixture
def find_problems(tmp_path):
    """Check a bank of the given topic entries, and return the problems of its chapter file."""

    def run_check(check, *entries):
        problems = check(load_bank(write_bank(tmp_path, entries)))
        return [problem for problem in problems if not problem.startswith("daily.toml")]

    return run_check


def build_entries_with_answers(indexes):
    return [
        build_entry(f"01-1-{number:02}", correct_index=int(index))
        for number, index in enumerate(indexes, start=1)
    ]


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"sentence": "He lives here."}, "sentence"),
        ({"sentence": "He ___ in ___."}, "sentence"),
        ({"choices": ["live", "lives", "live"]}, "choices"),
        ({"translation_ja": None}, "translation_ja"),
        ({"translation": "misspelt key"}, "translation"),
    ],
)
def test_invalid_question_is_named_with_its_file_and_field(tmp_path, values, field):
    with pytest.raises(InvalidBankError, match=f"^01-tense.toml: 01-1-01: {field}: "):
        load_bank(write_bank(tmp_path, [build_entry("01-1-01", **values)]))


def test_repeated_id_is_refused(tmp_path):
    with pytest.raises(InvalidBankError, match=r"^daily\.toml: 01-1-01: id: "):
        load_bank(write_bank(tmp_path, daily_entries=[build_daily_entry("01-1-01")]))


def test_invalid_toml_is_named_with_its_line(tmp_path):
    (write_bank(tmp_path) / "daily.toml").write_text("[[questions]]\nid = ?\n")

    with pytest.raises(InvalidBankError, match=r"^daily\.toml: .*line 2"):
        load_bank(tmp_path)


def test_short_section_is_reported(find_problems):
    problems = find_problems(bank_checks.check_counts)

    assert "01-tense.toml: 01-1: has 1 questions, expected 10" in problems


def test_missing_choice_notes_are_reported(find_problems):
    problems = find_problems(bank_checks.check_choice_notes, build_entry("a", choice_notes=None))

    assert problems == ["01-tense.toml: a: a choice note is missing"]


def test_same_sentence_with_another_blank_is_reported(find_problems):
    first = build_entry("a", sentence="He ___ here.")
    second = build_entry("b", sentence="He lives ___!", choices=["her", "here", "hear"])

    problems = find_problems(bank_checks.check_duplicate_sentences, first, second)

    assert problems == ["01-tense.toml: b: has the same sentence as a"]


def test_uneven_answer_positions_are_reported(find_problems):
    entries = build_entries_with_answers("001020")

    problems = find_problems(bank_checks.check_position_shares, *entries)

    assert problems[0].endswith("01-1-01 to 01-1-06: correct_index is 0 in 4 of 6 questions")


@pytest.mark.parametrize("pattern", ["1111", "01010101", "012012012012"])
def test_repeating_answer_positions_are_reported(find_problems, pattern):
    entries = build_entries_with_answers(f"{pattern}2")

    problems = find_problems(bank_checks.check_position_patterns, *entries)

    assert problems == [f"01-tense.toml: 01-1-01: correct_index repeats: {pattern}"]


def test_too_many_longest_answers_are_reported(find_problems):
    (problem,) = find_problems(bank_checks.check_answer_lengths, build_entry("a", correct_index=2))

    assert problem.startswith("01-tense.toml: a: the answer is the longest choice")


@pytest.mark.parametrize("explanation", ["**閉じていない", "`open", "<b>太字</b>", "例\n-item"])
def test_markup_that_does_not_render_is_reported(find_problems, explanation):
    (problem,) = find_problems(
        bank_checks.check_markdown, build_entry("a", explanation=explanation)
    )

    assert problem.startswith("01-tense.toml: a: markup is shown as text")


def test_ssml_of_another_sentence_is_reported(find_problems):
    entry = build_entry("a", audio_ssml='He <phoneme ph="l ih1 v z">lives</phoneme> here.')

    problems = find_problems(bank_checks.check_ssml, entry)

    assert problems == ["01-tense.toml: a: audio_ssml has another sentence: 'He lives here.'"]


def test_missing_audio_is_reported(find_problems):
    (problem,) = find_problems(bank_checks.check_audio)

    assert problem.startswith("01-tense.toml: 01-1-01: audio is missing")


@pytest.mark.parametrize(("sentence", "ssml"), [("He lived here.", None), (SENTENCE, SENTENCE)])
def test_audio_of_another_sentence_or_ssml_is_stale(find_problems, tmp_path, sentence, ssml):
    write_bank_audio(tmp_path, "01-1-01", sentence, ssml)

    (problem,) = find_problems(bank_checks.check_audio)

    assert problem.startswith("01-tense.toml: 01-1-01: audio is stale")


def test_audio_without_a_question_is_reported(find_problems, tmp_path):
    write_bank_audio(tmp_path, "01-1-01", SENTENCE)
    write_bank_audio(tmp_path, "removed", SENTENCE)

    assert find_problems(bank_checks.check_audio) == ["audio/removed.mp3: no question has this id"]
