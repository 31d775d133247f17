"""Runs against stand-in programs, so that the tests need neither flite nor ffmpeg."""

import sys

import pytest

from santaku.audio.generation import generate_audio_file, is_audio_current
from santaku.audio.synthesis import SynthesisError, is_synthesizer_installed, synthesize_speech
from santaku.audio.transcript import Transcript
from santaku.content.bank import load_bank
from tests.support.audio import build_mp3
from tests.support.banks import build_entry, write_bank


@pytest.fixture
def install_program(tmp_path, monkeypatch):
    monkeypatch.setenv("PATH", str(tmp_path))

    def write_program(name, source):
        (tmp_path / name).write_text(f"#!{sys.executable}\nimport sys\n{source}\n")
        (tmp_path / name).chmod(0o755)

    return write_program


@pytest.fixture
def flite_log_path(tmp_path, install_program):
    log_path = tmp_path / "flite.log"
    install_program("flite", f"open({str(log_path)!r}, 'w').write(' '.join(sys.argv))")
    install_program("ffmpeg", f"open(sys.argv[-1], 'wb').write({build_mp3()!r})")
    return log_path


def test_generated_file_is_current_and_uses_the_ssml(tmp_path, flite_log_path):
    bank = load_bank(write_bank(tmp_path, [build_entry("a", audio_ssml="He lives in flat a.")]))

    generate_audio_file(bank.questions["a"])

    assert is_audio_current(bank.questions["a"])
    assert "-ssml" in flite_log_path.read_text().split()


def test_sentence_is_neither_markup_nor_an_argument(flite_log_path):
    synthesize_speech(Transcript("<break/> -lv"))

    assert not {"-ssml", "-lv"} & set(flite_log_path.read_text().split())


def test_synthesizer_needs_both_programs(install_program):
    install_program("flite", "")

    assert not is_synthesizer_installed()


def test_failing_program_is_named(install_program):
    install_program("flite", "sys.exit(3)")

    with pytest.raises(SynthesisError, match="flite exited with status 3"):
        synthesize_speech(Transcript("Hello."))
