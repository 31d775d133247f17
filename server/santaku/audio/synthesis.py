"""Speech synthesis with the flite and ffmpeg programs."""

import shutil
import subprocess
import tempfile
from pathlib import Path

from santaku.audio.transcript import Transcript, add_transcript
from santaku.errors import ServiceUnavailableError

REQUIRED_PROGRAMS = ("flite", "ffmpeg")
PROGRAM_TIMEOUT_SECONDS = 60

FLITE_COMMAND = ("flite", "-voice", "rms", "--setf", "duration_stretch=1.2")
FFMPEG_COMMAND = (
    *("ffmpeg", "-nostdin", "-loglevel", "error", "-i", "speech.wav"),
    *(
        "-af",
        "silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.05,loudnorm=I=-19",
    ),
    *("-ac", "1", "-ar", "24000", "-b:a", "48k", "-bitexact", "-id3v2_version", "0", "speech.mp3"),
)
# flite reads ASCII only.
ASCII_PUNCTUATION = str.maketrans({"‘": "'", "’": "'", "“": '"', "”": '"', "—": ", ", "　": " "})


class SynthesisError(ServiceUnavailableError):
    code = "synthesis_failed"


def is_synthesizer_installed() -> bool:
    return all(shutil.which(program) for program in REQUIRED_PROGRAMS)


def synthesize_speech(transcript: Transcript) -> bytes:
    """Return a tagged MP3 of `transcript`. Blocks for about a second. Raises `SynthesisError`.

    flite can open files and URLs that SSML names, so `transcript.ssml` must never come from a
    request. `transcript.sentence` is read as plain text.
    """
    text = (transcript.ssml or transcript.sentence).translate(ASCII_PUNCTUATION)
    mode = ("-ssml",) if transcript.ssml else ()
    with tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        (directory / "speech.txt").write_text(text + "\n", encoding="utf-8")
        run_program((*FLITE_COMMAND, *mode, "-f", "speech.txt", "-o", "speech.wav"), directory)
        run_program(FFMPEG_COMMAND, directory)
        return add_transcript((directory / "speech.mp3").read_bytes(), transcript)


def run_program(command: tuple[str, ...], working_directory: Path) -> None:
    try:
        subprocess.run(
            command,
            cwd=working_directory,
            check=True,
            capture_output=True,
            timeout=PROGRAM_TIMEOUT_SECONDS,
        )
    except FileNotFoundError as error:
        raise SynthesisError(f"{command[0]} is not installed.") from error
    except subprocess.TimeoutExpired as error:
        raise SynthesisError(f"{command[0]} exceeded {PROGRAM_TIMEOUT_SECONDS} seconds.") from error
    except subprocess.CalledProcessError as error:
        raise SynthesisError(f"{command[0]} exited with status {error.returncode}.") from error
