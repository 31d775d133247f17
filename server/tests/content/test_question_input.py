import pytest

from santaku.content.field_errors import InvalidQuestionError
from santaku.content.markdown import render_markdown
from tests.support.clock import TODAY
from tests.support.questions import DAILY_VALUES, build_question


def list_errors(**values):
    with pytest.raises(InvalidQuestionError) as raised:
        build_question(**values)
    return raised.value.errors


@pytest.mark.parametrize(
    "sentence",
    [
        "He ___ here.",
        "He ______ here.",
        "He ＿＿ here.",
        "He ( ) here.",
        "He (____) here.",
        "He （　　） here.",
        "He（　）here.",
    ],
)
def test_every_spelling_of_the_blank_becomes_three_underscores(sentence):
    assert build_question(sentence=sentence).sentence == "He ___ here."


def test_parentheses_with_text_are_not_a_blank():
    assert build_question(sentence="He (Ken) ( ).").sentence == "He (Ken) ___."


def test_line_breaks_become_line_feeds():
    assert build_question(explanation=" 一\r\n二\r三\n").explanation == "一\n二\n三"


def test_invisible_characters_from_pasted_text_are_removed():
    assert build_question(sentence="He\u00a0___ he\u200bre.").sentence == "He ___ here."


def test_empty_form_fields_mean_no_value():
    question = build_question(id="", source=" ", publish_date="")

    assert (question.id, question.source, question.publish_date) == (None, None, None)


@pytest.mark.parametrize(
    ("values", "field", "code"),
    [
        ({"id": "問1"}, "id", "invalid_id"),
        ({"sentence": "He lives here."}, "sentence", "missing_blank"),
        ({"sentence": "He ___ in ( )."}, "sentence", "multiple_blanks"),
        ({"sentence": "___" + "a" * 300}, "sentence", "too_long"),
        ({"choices": ["a", "b"]}, "choices", "choice_count"),
        ({"choices": ["a", "b", "c", "d"]}, "choices", "choice_count"),
        ({"choices": ["a", "b", " a"]}, "choices", "duplicate_choice"),
        ({"choices": ["a", "b", "　"]}, "choices.2", "required"),
        ({"choices": ["a", "___", "c"]}, "choices.1", "blank_in_choice"),
        ({"correct_index": 3}, "correct_index", "invalid_answer"),
        ({"correct_index": ""}, "correct_index", "invalid_answer"),
        ({"explanation": "a\0b"}, "explanation", "control_character"),
        ({"section_id": ""}, "section_id", "section_required"),
        ({"publish_date": TODAY}, "publish_date", "date_not_allowed"),
        (DAILY_VALUES | {"section_id": "01-1"}, "section_id", "section_not_allowed"),
        (DAILY_VALUES | {"source": ""}, "source", "source_required"),
        (DAILY_VALUES | {"publish_date": "0027-01-05"}, "publish_date", "invalid_date"),
        (
            DAILY_VALUES | {"publish_date": TODAY, "status": "draft"},
            "publish_date",
            "draft_with_date",
        ),
    ],
)
def test_invalid_value_is_reported_on_its_field(values, field, code):
    assert [(error.field, error.code) for error in list_errors(**values)] == [(field, code)]


def test_all_errors_are_reported_together():
    errors = list_errors(sentence="", grammar_point="", section_id=None)

    assert {error.field for error in errors} == {"sentence", "grammar_point", "section_id"}


def test_error_has_its_values_in_both_languages():
    (error,) = list_errors(grammar_point="あ" * 101)

    assert error.message.ja == "100文字以内にしてください。"
    assert error.message.en == "Use at most 100 characters."


@pytest.mark.parametrize(
    ("text", "expected_html"),
    [
        ("**「強調」**です", "<strong>「強調」</strong>です"),
        ("一行目\n二行目", "一行目<br>\n二行目"),
        ("<script>x</script>", "&lt;script&gt;x&lt;/script&gt;"),
        ("[a](javascript:x)", "[a](javascript:x)"),
        ("(c) 'a'", "(c) 'a'"),
    ],
)
def test_explanation_renders_as_safe_html(text, expected_html):
    assert render_markdown(text) == f"<p>{expected_html}</p>\n"


def test_explanation_loads_no_image():
    assert "<img" not in render_markdown("![a](https://example.com/a.png)")
