"""Why a file, a row or a cell was refused, in the editors' languages."""

from dataclasses import dataclass

from santaku.localization import LocalizedError, LocalizedText
from santaku.spreadsheets.limits import MAX_FILE_BYTES, MAX_ROW_COUNT

FILE_TOO_LARGE = LocalizedText(
    "ファイルは {megabytes} MB 以内にしてください。分割すれば取り込めます。",
    "The file can be at most {megabytes} MB. Split it into several files.",
).format(megabytes=MAX_FILE_BYTES // 1024**2)
TOO_MANY_ROWS = LocalizedText(
    "一度に取り込めるのは {row_count:,} 行までです。ファイルを分割してください。",
    "A file can have at most {row_count:,} rows. Split it into several files.",
).format(row_count=MAX_ROW_COUNT)
WORKBOOK_TOO_LARGE = LocalizedText(
    "展開後のブックが大きすぎます。問題の行だけを新しいブックにコピーしてください。",
    "The workbook is too large once expanded. Copy only the question rows into a new one.",
)
UNREADABLE_WORKBOOK = LocalizedText(
    "ブックを開けません。パスワードを付けずに、Excel ブック（.xlsx）として保存し直してください。",
    "The workbook cannot be opened. Save it again as an Excel workbook (.xlsx) with no password.",
)
UNREADABLE_TEXT = LocalizedText(
    "ファイルを読み込めません。Excel ブック（.xlsx）か CSV UTF-8 で保存し直してください。",
    "The file cannot be read. Save it again as an Excel workbook (.xlsx) or as CSV UTF-8.",
)
MALFORMED_CSV_ROW = LocalizedText(
    '{row_number}行目を読み込めません。引用符（"）の対応を確認してください。',
    'Row {row_number} cannot be read. Check that its quotation marks (") are paired.',
)
MISSING_HEADER = LocalizedText(
    "見出しの行が見つかりません。テンプレートと同じ「問題文」「選択肢1」などの見出しを付けてください。",
    'No header row was found. Name the columns as the template does: "Sentence", "Choice 1", ...',
)
NO_QUESTIONS = LocalizedText(
    "見出しの下に問題がありません。", "The file has no questions below its header."
)

MISSING_COLUMN = LocalizedText(
    "この列がありません。見出しの行に追加してください。",
    "This column is missing. Add it to the header row.",
)
DUPLICATE_COLUMN = LocalizedText(
    "「{first}」と「{second}」が同じ項目を指しています。どちらかの見出しを変えてください。",
    '"{first}" and "{second}" name the same field. Rename one of them.',
)
UNNAMED_COLUMN = LocalizedText(
    "見出しのない列に「{value}」があります。列がずれていないか確認し、メモなら見出しを付けてください。",
    '"{value}" is in a column with no header. Check for shifted cells, or add a header.',
)
EXTRA_CHOICE = LocalizedText(
    "選択肢は3つまでです。「{value}」を削除し、正解を確認してください。",
    'A question has three choices. Remove "{value}" and check the answer.',
)
UNKNOWN_ANSWER = LocalizedText(
    "「{value}」はどの選択肢にも当てはまりません。1〜3、①〜③、A〜C、ア〜ウか、選択肢の語句を入力してください。",
    '"{value}" matches no choice. Enter 1-3, ①-③, A-C, ア-ウ or the text of the choice.',
)
AMBIGUOUS_ANSWER = LocalizedText(
    "「{value}」は選択肢{first}とも選択肢{second}とも読めます。①〜③で指定してください。",
    '"{value}" could mean choice {first} or choice {second}. Enter ①, ② or ③.',
)
UNKNOWN_OPTION = LocalizedText(
    "「{value}」は使えません。{options} のいずれかにしてください。",
    '"{value}" is not valid. Enter one of: {options}.',
)
UNKNOWN_CHAPTER = LocalizedText(
    "章「{chapter}」はありません。章の番号かタイトルを入力してください。",
    'There is no chapter "{chapter}". Enter the number or the title of a chapter.',
)
UNKNOWN_SECTION = LocalizedText(
    "章「{chapter}」の節「{section}」はありません。章と節を番号かタイトルで入力してください。",
    'Chapter "{chapter}" has no section "{section}". Enter the number or the title of each.',
)
CONVERTED_TO_DATE = LocalizedText(
    "Excel が日付（{value}）に変換しています。セルの書式を「文字列」にして入力し直してください。",
    "Excel turned this cell into a date ({value}). Format it as Text and type it again.",
)
FORMULA_ERROR = LocalizedText(
    "Excel が数式と見なしています（{value}）。書式を「文字列」にして入力し直してください。",
    "Excel took this cell for a formula ({value}). Format it as Text and type it again.",
)
DUPLICATE_ID = LocalizedText(
    "ID「{question_id}」は{location}にもあります。", '{location} also has the ID "{question_id}".'
)
EXISTING_QUESTION = LocalizedText(
    "同じ問題がID「{question_id}」で登録済みです。更新するにはこのIDを入力してください。",
    'This question already exists with the ID "{question_id}". Enter that ID to update it.',
)


class UnreadableFileError(LocalizedError):
    """The file as a whole cannot be imported."""

    code = "unreadable_file"


class InvalidCellError(LocalizedError):
    code = "invalid_cell"


@dataclass(frozen=True)
class RowLocation:
    row_number: int
    """As a spreadsheet program shows it, so a line break inside a cell does not count."""
    sheet_name: str | None = None
    """Set only when several sheets hold questions."""

    @property
    def label(self) -> LocalizedText:
        if self.sheet_name is None:
            return LocalizedText(f"{self.row_number}行目", f"Row {self.row_number}")
        return LocalizedText(
            f"シート「{self.sheet_name}」{self.row_number}行目",
            f'Sheet "{self.sheet_name}", row {self.row_number}',
        )


@dataclass(frozen=True)
class RowError:
    location: RowLocation
    column: LocalizedText
    """The file's own header where it has one."""
    message: LocalizedText
