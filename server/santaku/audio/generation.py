"""Keeps the audio files of the shipped bank in step with its sentences."""

from santaku.audio.synthesis import synthesize_speech
from santaku.audio.transcript import Transcript, read_transcript
from santaku.content.bank import BankQuestion


def get_expected_transcript(entry: BankQuestion) -> Transcript:
    return Transcript(entry.question.full_sentence, entry.audio_ssml)


def is_audio_current(entry: BankQuestion) -> bool:
    return read_transcript(entry.audio_path) == get_expected_transcript(entry)


def generate_audio_file(entry: BankQuestion) -> None:
    data = synthesize_speech(get_expected_transcript(entry))
    entry.audio_path.parent.mkdir(exist_ok=True)
    entry.audio_path.write_bytes(data)
