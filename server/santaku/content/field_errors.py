"""Why a question was refused, per field, in the editors' languages."""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from santaku.errors import AppError
from santaku.localization import LocalizedText

FIELD_ERROR_MESSAGES = {
    "required": LocalizedText("入力してください。", "Enter a value."),
    "invalid": LocalizedText("この値は使えません。", "This value is not valid."),
    "unknown_field": LocalizedText("この項目はありません。", "There is no such field."),
    "too_long": LocalizedText(
        "{max_length}文字以内にしてください。", "Use at most {max_length} characters."
    ),
    "control_character": LocalizedText(
        "表示できない文字（{code_point}）が含まれています。削除してください。",
        "Remove the character {code_point}, which cannot be displayed.",
    ),
    "invalid_id": LocalizedText(
        "ID は半角英数字で始め、半角英数字・ハイフン・アンダースコアの64文字以内にしてください。",
        "Use at most 64 letters, digits, hyphens and underscores, starting with a letter or digit.",
    ),
    "id_taken": LocalizedText(
        "ID「{question_id}」はすでに使われています。", 'The ID "{question_id}" is already in use.'
    ),
    "missing_blank": LocalizedText(
        "空所がありません。___ または（　）を1つ入れてください。",
        "The sentence has no blank. Write one as ___ or ( ).",
    ),
    "multiple_blanks": LocalizedText(
        "空所が{blank_count}つあります。1つにしてください。",
        "The sentence has {blank_count} blanks. Keep only one.",
    ),
    "choice_count": LocalizedText("ちょうど3つにしてください。", "Give exactly three."),
    "blank_in_choice": LocalizedText(
        "選択肢に空所（___）は入れられません。", "A choice cannot contain a blank (___)."
    ),
    "duplicate_choice": LocalizedText(
        "「{choice}」が重複しています。3つとも違う選択肢にしてください。",
        '"{choice}" appears twice. Make all three choices different.',
    ),
    "invalid_answer": LocalizedText(
        "3つの選択肢から正解を選んでください。", "Pick one of the three choices as the answer."
    ),
    "section_required": LocalizedText(
        "単元別の問題には章と節が必要です。", "A topic question needs a chapter and a section."
    ),
    "section_not_allowed": LocalizedText(
        "「今日の1問」には章と節を指定できません。", "A daily question has no chapter or section."
    ),
    "unknown_section": LocalizedText("この節はありません。", "This section does not exist."),
    "source_required": LocalizedText(
        "「今日の1問」には出典が必要です。", "A daily question needs a source."
    ),
    "invalid_date": LocalizedText(
        "2000年から2100年までの日付を 2027/1/5 の形式で入力してください。",
        "Enter a date from 2000 to 2100, written as 2027/1/5.",
    ),
    "date_not_allowed": LocalizedText(
        "配信日を指定できるのは「今日の1問」だけです。", "Only a daily question can have a date."
    ),
    "draft_with_date": LocalizedText(
        "下書きには配信日を指定できません。公開にしてください。",
        "A draft cannot have a date. Publish the question first.",
    ),
    "past_date": LocalizedText(
        "{date} は過ぎているため指定できません。", "{date} has passed and cannot be scheduled."
    ),
    "frozen_date": LocalizedText(
        "{date} に配信済みのため、配信日は変更できません。",
        "The question was shown on {date}, so its date cannot change.",
    ),
    "date_taken": LocalizedText(
        "{date} には問題 {question_id} が入っています。1日に配信できるのは1問です。",
        "{date} already has question {question_id}. A date takes one question.",
    ),
    "frozen_kind": LocalizedText(
        "公開した問題の種類は変更できません。",
        "The type cannot change once a question is published.",
    ),
    "return_to_draft": LocalizedText(
        "公開した問題は下書きに戻せません。代わりにアーカイブしてください。",
        "A published question cannot return to draft. Archive it instead.",
    ),
}


@dataclass(frozen=True)
class FieldError:
    field: str
    """A field of `QuestionInput`, with an index for a list item: "sentence", "choices.2"."""
    code: str
    message: LocalizedText


def build_field_error(field: str, code: str, **values: object) -> FieldError:
    return FieldError(field, code, FIELD_ERROR_MESSAGES[code].format(**values))


class InvalidQuestionError(AppError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_question"

    def __init__(self, errors: Sequence[FieldError]) -> None:
        super().__init__(" ".join(f"{error.field}: {error.message.en}" for error in errors))
        self.errors = errors
