"""The one model that validates a question, whether it comes from a file, a form or a sheet."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date
from typing import Annotated, LiteralString

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_core import ErrorDetails, PydanticCustomError

from santaku.content.field_errors import (
    FIELD_ERROR_MESSAGES,
    FieldError,
    InvalidQuestionError,
    build_field_error,
)
from santaku.content.models import QuestionStatus
from santaku.content.schemas import QuestionKind
from santaku.schemas import ContentId

BLANK = "___"
CHOICE_COUNT = 3
MAX_SENTENCE_LENGTH = 300
MAX_CHOICE_LENGTH = 100
MAX_CHOICE_NOTE_LENGTH = 200
MAX_TRANSLATION_LENGTH = 300
MAX_EXPLANATION_LENGTH = 4000
MAX_GRAMMAR_POINT_LENGTH = 100
MAX_SOURCE_LENGTH = 100

UNDERSCORE_BLANK_PATTERN = re.compile(r"[_＿]{2,}|＿")
# The groups capture neighbouring text that the parentheses alone separate from the blank.
PARENTHESIS_BLANK_PATTERN = re.compile(r"([A-Za-z0-9,.;:?!])?[(（][\s_＿]*[)）](?=([A-Za-z0-9])?)")
LINE_BREAK_PATTERN = re.compile(r"\r\n?|\v")
# Neither PostgreSQL nor an XLSX export can hold all of these.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0c\x0e-\x1f\x7f\ufffd-\uffff]")
# Pasted from web pages and Word. A sentence of no-break spaces cannot wrap on a phone.
NO_BREAK_SPACE = "\u00a0"
ZERO_WIDTH_PATTERN = re.compile(r"[\u00ad\u200b\ufeff]")


def build_validation_error(code: LiteralString, **values: object) -> PydanticCustomError:
    return PydanticCustomError(code, code, values)


def normalize_text(text: str) -> str:
    visible_text = ZERO_WIDTH_PATTERN.sub("", text).replace(NO_BREAK_SPACE, " ")
    return unicodedata.normalize("NFC", LINE_BREAK_PATTERN.sub("\n", visible_text)).strip()


def normalize_blanks(sentence: str) -> str:
    """Rewrite every spelling of a blank as `BLANK`, so that "I（　）it" becomes "I ___ it"."""

    def replace_parentheses(match: re.Match[str]) -> str:
        return (f"{match[1]} " if match[1] else "") + BLANK + (" " if match[2] else "")

    return UNDERSCORE_BLANK_PATTERN.sub(
        BLANK, PARENTHESIS_BLANK_PATTERN.sub(replace_parentheses, sentence)
    )


def limit_text(max_length: int, *, is_required: bool = True) -> AfterValidator:
    def validate_text(value: str) -> str:
        text = normalize_text(value)
        if is_required and not text:
            raise build_validation_error("required")
        if len(text) > max_length:
            raise build_validation_error("too_long", max_length=max_length)
        if match := CONTROL_CHARACTER_PATTERN.search(text):
            raise build_validation_error("control_character", code_point=f"U+{ord(match[0]):04X}")
        return text

    return AfterValidator(validate_text)


def validate_blank(sentence: str) -> str:
    blank_count = sentence.count(BLANK)
    if blank_count == 0:
        raise build_validation_error("missing_blank")
    if blank_count > 1:
        raise build_validation_error("multiple_blanks", blank_count=blank_count)
    return sentence


def validate_choice(choice: str) -> str:
    if BLANK in choice:
        raise build_validation_error("blank_in_choice")
    return choice


def validate_choice_count(items: list[str]) -> list[str]:
    if len(items) != CHOICE_COUNT:
        raise build_validation_error("choice_count")
    return items


Sentence = Annotated[
    str,
    AfterValidator(normalize_blanks),
    limit_text(MAX_SENTENCE_LENGTH),
    AfterValidator(validate_blank),
]
Choice = Annotated[str, limit_text(MAX_CHOICE_LENGTH), AfterValidator(validate_choice)]
ChoiceNote = Annotated[str, limit_text(MAX_CHOICE_NOTE_LENGTH, is_required=False)]
PublishDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]


class QuestionInput(BaseModel):
    """What an editor decides about a question. `parse_question` builds it from raw values."""

    model_config = ConfigDict(frozen=True, extra="forbid", validate_default=True)

    id: ContentId | None = None
    """None asks for a generated id."""
    kind: QuestionKind
    status: QuestionStatus = "published"
    section_id: ContentId | None = None
    sentence: Sentence
    choices: Annotated[list[Choice], AfterValidator(validate_choice_count)]
    correct_index: Annotated[int, Field(ge=0, lt=CHOICE_COUNT)]
    choice_notes: Annotated[list[ChoiceNote], AfterValidator(validate_choice_count)] = ["", "", ""]
    translation_ja: Annotated[str, limit_text(MAX_TRANSLATION_LENGTH)]
    explanation: Annotated[str, limit_text(MAX_EXPLANATION_LENGTH)]
    grammar_point: Annotated[str, limit_text(MAX_GRAMMAR_POINT_LENGTH)]
    source: Annotated[str, limit_text(MAX_SOURCE_LENGTH)] | None = None
    publish_date: PublishDate | None = None

    @property
    def full_sentence(self) -> str:
        return self.sentence.replace(BLANK, self.choices[self.correct_index])

    @field_validator("id", "section_id", "source", "publish_date", mode="before")
    @classmethod
    def convert_empty_text(cls, value: object) -> object:
        return (value.strip() or None) if isinstance(value, str) else value

    @field_validator("choices")
    @classmethod
    def validate_distinct_choices(cls, choices: list[str]) -> list[str]:
        for choice in choices:
            if choices.count(choice) > 1:
                raise build_validation_error("duplicate_choice", choice=choice)
        return choices

    @field_validator("section_id")
    @classmethod
    def validate_section(cls, section_id: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("kind") == "topic" and section_id is None:
            raise build_validation_error("section_required")
        if info.data.get("kind") == "daily" and section_id is not None:
            raise build_validation_error("section_not_allowed")
        return section_id

    @field_validator("source")
    @classmethod
    def validate_source(cls, source: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("kind") == "daily" and source is None:
            raise build_validation_error("source_required")
        return source

    @field_validator("publish_date")
    @classmethod
    def validate_publish_date(cls, publish_date: date | None, info: ValidationInfo) -> date | None:
        if publish_date and info.data.get("kind") == "topic":
            raise build_validation_error("date_not_allowed")
        if publish_date and info.data.get("status") == "draft":
            raise build_validation_error("draft_with_date")
        return publish_date


PYDANTIC_ERROR_CODES = {"missing": "required", "extra_forbidden": "unknown_field"}
DEFAULT_ERROR_CODES = {
    "id": "invalid_id",
    "section_id": "unknown_section",
    "correct_index": "invalid_answer",
    "publish_date": "invalid_date",
}


def convert_error(detail: ErrorDetails) -> FieldError:
    field = ".".join(map(str, detail["loc"]))
    if detail["type"] in FIELD_ERROR_MESSAGES:
        return build_field_error(field, detail["type"], **detail.get("ctx", {}))
    default_code = DEFAULT_ERROR_CODES.get(field, "invalid")
    return build_field_error(field, PYDANTIC_ERROR_CODES.get(detail["type"], default_code))


def parse_question(values: Mapping[str, object]) -> QuestionInput:
    """Validate `values`, or raise `InvalidQuestionError` with every field's error."""
    try:
        return QuestionInput.model_validate(values)
    except ValidationError as error:
        raise InvalidQuestionError([convert_error(detail) for detail in error.errors()]) from error
