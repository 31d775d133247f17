"""The columns of a question sheet, and the headers that name them."""

import re
import unicodedata
from dataclasses import dataclass

from santaku.localization import LocalizedText

CHOICE_LABELS = ("1aア", "2bイ", "3cウ")
"""For each choice, the characters that label it, as `normalize_name` writes them."""
EXTRA_CHOICE_LABELS = "4dエ5eオ6fカ"
CHOICE_HEADER_FORMATS = ("{}", "選択肢{}", "選択{}", "choice{}", "option{}")
NOTE_HEADER_FORMATS = (
    *(
        "選択肢{}の解説",
        "選択肢{}解説",
        "選択肢解説{}",
        "解説{}",
        "選択肢{}のメモ",
        "選択肢{}メモ",
        "メモ{}",
    ),
    *("note{}", "choicenote{}", "choice{}note", "option{}note"),
)
EXTRA_CHOICE_KEY = "extra_choice"

SEPARATOR_PATTERN = re.compile(r"[\W_]+")
REMARK_PATTERN = re.compile(r"[(（【\[].*|※.*", re.DOTALL)


@dataclass(frozen=True)
class Column:
    key: str
    """The field of `QuestionInput` as `FieldError` names it, or "chapter"."""
    title: LocalizedText
    width: int
    aliases: tuple[str, ...] = ()


def normalize_name(text: str) -> str:
    """Drop differences of case, character width, spacing and punctuation."""
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text).casefold())


def list_labelled_headers(header_formats: tuple[str, ...], labels: str) -> tuple[str, ...]:
    return tuple(header.format(label) for header in header_formats for label in labels)


CHOICE_COLUMNS = tuple(
    Column(
        f"choices.{index}",
        LocalizedText(f"選択肢{index + 1}", f"Choice {index + 1}"),
        18,
        list_labelled_headers(CHOICE_HEADER_FORMATS, labels),
    )
    for index, labels in enumerate(CHOICE_LABELS)
)
NOTE_COLUMNS = tuple(
    Column(
        f"choice_notes.{index}",
        LocalizedText(f"選択肢{index + 1}の解説", f"Choice {index + 1} note"),
        32,
        list_labelled_headers(NOTE_HEADER_FORMATS, labels),
    )
    for index, labels in enumerate(CHOICE_LABELS)
)
COLUMNS = (
    Column("id", LocalizedText("ID", "ID"), 11, ("問題ID", "question id")),
    Column("kind", LocalizedText("種類", "Type"), 11, ("種別", "区分", "kind")),
    Column("status", LocalizedText("状態", "Status"), 11, ("ステータス", "公開状態")),
    Column("chapter", LocalizedText("章", "Chapter"), 9, ("章番号", "チャプター", "chapter id")),
    Column("section_id", LocalizedText("節", "Section"), 9, ("節番号", "セクション", "section id")),
    Column(
        "sentence", LocalizedText("問題文", "Sentence"), 50, ("問題", "英文", "設問", "question")
    ),
    *CHOICE_COLUMNS,
    Column(
        "correct_index",
        LocalizedText("正解", "Answer"),
        9,
        ("正答", "解答", "答え", "答", "正解番号", "correct", "correct answer", "correct choice"),
    ),
    Column(
        "translation_ja",
        LocalizedText("和訳", "Translation"),
        40,
        ("日本語訳", "訳", "日本語", "japanese", "japanese translation", "translation ja"),
    ),
    Column(
        "grammar_point",
        LocalizedText("文法項目", "Grammar point"),
        24,
        ("文法ポイント", "文法事項", "文法", "ポイント", "grammar"),
    ),
    Column("explanation", LocalizedText("解説", "Explanation"), 60, ("解説文", "説明")),
    *NOTE_COLUMNS,
    Column("source", LocalizedText("出典", "Source"), 28, ("出題校", "出題元")),
    Column(
        "publish_date",
        LocalizedText("配信日", "Date"),
        12,
        ("公開日", "出題日", "日付", "publish date"),
    ),
)
COLUMNS_BY_KEY = {column.key: column for column in COLUMNS}

KEYS_BY_HEADER = {
    normalize_name(header): column.key
    for column in COLUMNS
    for header in (column.title.ja, column.title.en, *column.aliases)
} | dict.fromkeys(
    list_labelled_headers(CHOICE_HEADER_FORMATS, EXTRA_CHOICE_LABELS), EXTRA_CHOICE_KEY
)


def find_column_key(header: str) -> str | None:
    """Return the key that `header` names, with or without a remark such as "（必須）"."""
    return KEYS_BY_HEADER.get(normalize_name(header)) or KEYS_BY_HEADER.get(
        normalize_name(REMARK_PATTERN.sub("", header))
    )
