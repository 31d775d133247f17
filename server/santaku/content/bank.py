"""Loads the question bank that ships in content/."""

import tomllib
from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from santaku.content.field_errors import InvalidQuestionError
from santaku.content.question_input import QuestionInput, parse_question
from santaku.errors import AppError


class FileTable(BaseModel):
    model_config = ConfigDict(extra="forbid", str_min_length=1)


class QuestionTable(BaseModel):
    """The keys that have rules of their own in a file. `QuestionInput` validates the others."""

    model_config = ConfigDict(extra="allow")

    id: str = ""
    status: Literal["published", "archived"] = "published"
    audio_ssml: str | None = None


class QuestionList(FileTable):
    questions: list[QuestionTable]


class SectionTable(QuestionList):
    title: str
    title_en: str


class ChapterTable(FileTable):
    order: int = Field(ge=1, le=99)
    title: str
    title_en: str
    sections: list[SectionTable]

    @property
    def id(self) -> str:
        return f"{self.order:02}"

    def get_section_id(self, section_order: int) -> str:
        return f"{self.id}-{section_order}"


Table = TypeVar("Table", bound=FileTable)


@dataclass(frozen=True)
class BankQuestion:
    id: str
    file_path: Path
    order: int
    question: QuestionInput
    audio_ssml: str | None
    audio_path: Path


class InvalidBankError(AppError):
    code = "invalid_bank"

    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


@dataclass
class Bank:
    directory: Path
    chapters: dict[Path, ChapterTable] = field(default_factory=dict)
    questions: dict[str, BankQuestion] = field(default_factory=dict)


def load_bank(directory: Path) -> Bank:
    """Read chapters/*.toml and daily.toml, or raise `InvalidBankError`."""
    bank = Bank(directory)
    problems = []
    for path in sorted(directory.glob("chapters/*.toml")):
        chapter = read_file(path, ChapterTable)
        if any(other.order == chapter.order for other in bank.chapters.values()):
            problems.append(f"{path.name}: order: Another chapter has order {chapter.order}.")
        bank.chapters[path] = chapter
        for section_order, section in enumerate(chapter.sections, start=1):
            problems += add_questions(bank, path, section, chapter.get_section_id(section_order))
    daily_path = directory / "daily.toml"
    problems += add_questions(bank, daily_path, read_file(daily_path, QuestionList), None)
    if problems:
        raise InvalidBankError(problems)
    return bank


def read_file(path: Path, table_class: type[Table]) -> Table:
    try:
        return table_class.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
    except ValidationError as error:
        problems = [
            f"{path.name}: {'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise InvalidBankError(problems) from error
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise InvalidBankError([f"{path.name}: {error}"]) from error


def add_questions(
    bank: Bank, path: Path, question_list: QuestionList, section_id: str | None
) -> list[str]:
    """Add the valid questions of `question_list` to `bank`, and describe the invalid ones."""
    problems = []
    for order, table in enumerate(question_list.questions, start=1):
        if not table.id:
            problems.append(f"{path.name}: Question {order} of {section_id or 'daily'} has no id.")
            continue
        if table.id in bank.questions:
            problems.append(f"{path.name}: {table.id}: id: Another question has this id.")
            continue
        placement = {"kind": "topic" if section_id else "daily", "section_id": section_id}
        try:
            question = parse_question(table.model_dump(exclude={"audio_ssml"}) | placement)
        except InvalidQuestionError as error:
            problems.append(f"{path.name}: {table.id}: {error.message}")
            continue
        audio_path = bank.directory / "audio" / f"{table.id}.mp3"
        bank.questions[table.id] = BankQuestion(
            table.id, path, order, question, table.audio_ssml, audio_path
        )
    return problems
