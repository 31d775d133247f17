"""Writes small question banks in the format of content/."""

import json

from santaku.audio.transcript import Transcript, add_transcript
from tests.support.audio import build_mp3
from tests.support.questions import QUESTION_VALUES


def build_entry(question_id, **values):
    defaults = {
        name: value for name, value in QUESTION_VALUES.items() if name not in ("kind", "section_id")
    }
    return defaults | {
        "id": question_id,
        "sentence": f"He ___ in flat {question_id}.",
        "choice_notes": ["主語と合わない", "三人称単数の現在形", "be 動詞がない"],
        **values,
    }


def build_daily_entry(question_id, **values):
    return build_entry(question_id, **{"source": "オリジナル", **values})


def format_tables(table_name, entries):
    """JSON strings, numbers and arrays are valid TOML. A value of None leaves its key out."""
    return "".join(
        f"[[{table_name}]]\n"
        + "".join(
            f"{key} = {json.dumps(value)}\n" for key, value in entry.items() if value is not None
        )
        for entry in entries
    )


def write_bank(directory, topic_entries=None, daily_entries=None, title="Tense"):
    """Write chapter 1, with one section, and daily.toml."""
    (directory / "chapters").mkdir(parents=True, exist_ok=True)
    (directory / "chapters" / "01-tense.toml").write_text(
        f'order = 1\ntitle = "{title}"\ntitle_en = "Tense"\n'
        + format_tables("sections", [{"title": "現在形", "title_en": "Present"}])
        + format_tables("sections.questions", topic_entries or [build_entry("01-1-01")])
    )
    (directory / "daily.toml").write_text(
        format_tables("questions", daily_entries or [build_daily_entry("daily-001")])
    )
    return directory


def write_bank_audio(directory, question_id, sentence, ssml=None):
    (directory / "audio").mkdir(exist_ok=True)
    data = add_transcript(build_mp3(), Transcript(sentence, ssml))
    (directory / "audio" / f"{question_id}.mp3").write_bytes(data)
