"""The template's second sheet, which explains each column."""

from santaku.localization import LocalizedText
from santaku.schemas import Locale
from santaku.spreadsheets.columns import COLUMNS_BY_KEY

GUIDE_SHEET_NAME = LocalizedText("記入方法", "Guide")
GUIDE_HEADERS = (
    LocalizedText("列", "Column"),
    LocalizedText("書き方", "What to enter"),
    LocalizedText("例", "Example"),
)
GUIDE_COLUMN_WIDTHS = (18, 70, 50)

NUMBER_OR_TITLE = LocalizedText(
    "単元別の問題では必須。番号かタイトル。", "Required for a topic question. Its number or title."
)
CHOICE = LocalizedText("必須。選択肢はちょうど3つ。", "Required. There are exactly three choices.")
CHOICE_NOTE = LocalizedText(
    "任意。正解・不正解の理由を1行で。", "Optional. One line on why it is right or wrong."
)
REQUIRED = LocalizedText("必須。", "Required.")

INSTRUCTIONS_AND_EXAMPLES = {
    "id": (
        LocalizedText(
            "空欄なら新しい問題になります。登録済みの ID を入れると、その問題を更新します。",
            "Leave it empty to add a question. An existing ID updates that question.",
        ),
        "",
    ),
    "kind": (
        LocalizedText(
            "「単元別」か「今日の1問」。空欄なら、章と節があれば単元別になります。",
            '"topic" or "daily". If empty, a row with a chapter and section is a topic question.',
        ),
        "",
    ),
    "status": (
        LocalizedText(
            "「公開」「下書き」「アーカイブ」。空欄なら、新しい問題は公開になります。",
            '"published", "draft" or "archived". If empty, a new question is published.',
        ),
        "",
    ),
    "chapter": (NUMBER_OR_TITLE, "1"),
    "section_id": (NUMBER_OR_TITLE, "1"),
    "sentence": (
        LocalizedText(
            "必須。空所を ___ か（　）で1つ入れます。", "Required. Write one blank as ___ or ( )."
        ),
        "I will call you when I ___ at the station.",
    ),
    "choices.0": (CHOICE, "will arrive"),
    "choices.1": (CHOICE, "arrive"),
    "choices.2": (CHOICE, "arrived"),
    "correct_index": (
        LocalizedText(
            "必須。1〜3、①〜③、A〜C、ア〜ウか、選択肢の語句。",
            "Required. 1-3, ①-③, A-C, ア-ウ or the text of the choice.",
        ),
        "2",
    ),
    "translation_ja": (REQUIRED, "駅に着いたら電話します。"),
    "grammar_point": (REQUIRED, "時を表す副詞節"),
    "explanation": (
        LocalizedText(
            "必須。**太字**、`英語`、「- 」の箇条書き、セル内の改行が使えます。",
            'Required. **Bold**, `English`, "- " lists and line breaks are kept.',
        ),
        "`when` 節では、**未来のことも現在形**で表す。",
    ),
    "choice_notes.0": (CHOICE_NOTE, "時の副詞節では will を使わない"),
    "choice_notes.1": (CHOICE_NOTE, "副詞節の中なので現在形にする"),
    "choice_notes.2": (CHOICE_NOTE, "過去形は will call と合わない"),
    "source": (
        LocalizedText(
            "「今日の1問」では必須。試験名と年度。", "Required for a daily question. Exam and year."
        ),
        "",
    ),
    "publish_date": (
        LocalizedText(
            "任意。「今日の1問」を配信する日を 2027/1/5 の形式で。今日以降で、1日に1問です。",
            "Optional. A daily question's date, written as 2027/1/5: today or later, one per date.",
        ),
        "",
    ),
}


def list_guide_rows(locale: Locale) -> list[list[str]]:
    return [
        [COLUMNS_BY_KEY[key].title.get_text(locale), instruction.get_text(locale), example]
        for key, (instruction, example) in INSTRUCTIONS_AND_EXAMPLES.items()
    ]
