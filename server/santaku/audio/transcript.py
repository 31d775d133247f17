"""ID3 tags that record what a shipped MP3 says, so that a stale file can be detected."""

import io
from dataclasses import dataclass
from pathlib import Path

from mutagen import MutagenError
from mutagen.id3 import ID3, TXXX, Encoding


@dataclass(frozen=True)
class Transcript:
    sentence: str
    ssml: str | None = None
    """The same sentence with pronunciation markup."""


def add_transcript(mp3_data: bytes, transcript: Transcript) -> bytes:
    tags = ID3()
    tags.add(TXXX(encoding=Encoding.UTF8, desc="sentence", text=transcript.sentence))
    if transcript.ssml:
        tags.add(TXXX(encoding=Encoding.UTF8, desc="ssml", text=transcript.ssml))
    file = io.BytesIO(mp3_data)
    tags.save(file, padding=lambda info: 0)
    return file.getvalue()


def read_transcript(path: Path) -> Transcript | None:
    """Return None if `path` is missing or has no transcript."""
    try:
        texts = {frame.desc: str(frame) for frame in ID3(path).getall("TXXX")}
    except MutagenError:
        return None
    return Transcript(texts["sentence"], texts.get("ssml")) if "sentence" in texts else None
