"""Audio files, each named after the SHA-256 of its content."""

import asyncio
import hashlib
import io
import uuid
from pathlib import Path
from typing import Literal

import aiofiles
import aiofiles.os
from mutagen import MutagenError
from mutagen.mp3 import MPEGInfo
from mutagen.mp4 import MP4, MP4Info

from santaku.localization import LocalizedError, LocalizedText

AudioFormat = Literal["mp3", "m4a"]

MAX_AUDIO_BYTES = 5 * 1024 * 1024
MIN_DURATION_SECONDS = 0.3
MAX_DURATION_SECONDS = 60
AAC_CODEC_PREFIX = "mp4a.40"

TOO_LARGE = LocalizedText(
    "音声ファイルは 5 MB 以内にしてください。", "An audio file can be at most 5 MB."
)
UNSUPPORTED_FORMAT = LocalizedText(
    "音声として読み込めません。MP3 または M4A（AAC）で保存し直してください。",
    "The file is not readable audio. Save it again as MP3 or M4A (AAC).",
)
INVALID_DURATION = LocalizedText(
    "音声の長さが{duration:.1f}秒です。{minimum}秒から{maximum}秒までにしてください。",
    "The audio lasts {duration:.1f} seconds. It must last from {minimum} to {maximum} seconds.",
)


class InvalidAudioError(LocalizedError):
    code = "invalid_audio"


def validate_audio(data: bytes) -> AudioFormat:
    """Return the format of `data`, judged by content, if both phone platforms can play it."""
    if len(data) > MAX_AUDIO_BYTES:
        raise InvalidAudioError(TOO_LARGE)
    audio_format: AudioFormat = "m4a" if data[4:8] == b"ftyp" else "mp3"
    try:
        duration = read_m4a_duration(data) if audio_format == "m4a" else read_mp3_duration(data)
    except MutagenError as error:
        raise InvalidAudioError(UNSUPPORTED_FORMAT) from error
    if not MIN_DURATION_SECONDS <= duration <= MAX_DURATION_SECONDS:
        raise InvalidAudioError(
            INVALID_DURATION.format(
                duration=duration, minimum=MIN_DURATION_SECONDS, maximum=MAX_DURATION_SECONDS
            )
        )
    return audio_format


def read_mp3_duration(data: bytes) -> float:
    info = MPEGInfo(io.BytesIO(data))
    if info.sketchy or info.layer != 3:
        raise InvalidAudioError(UNSUPPORTED_FORMAT)
    return float(info.length)


def read_m4a_duration(data: bytes) -> float:
    info: MP4Info | None = MP4(io.BytesIO(data)).info
    if info is None or not info.codec.startswith(AAC_CODEC_PREFIX):
        raise InvalidAudioError(UNSUPPORTED_FORMAT)
    return float(info.length)


async def write_audio_file(audio_directory: Path, data: bytes, audio_format: AudioFormat) -> str:
    filename = f"{hashlib.sha256(data).hexdigest()}.{audio_format}"
    if not await aiofiles.os.path.exists(audio_directory / filename):
        await aiofiles.os.makedirs(audio_directory, exist_ok=True)
        # Clients cache a response forever, so a partly written file must never have the name.
        temporary_path = audio_directory / f"{uuid.uuid4().hex}.tmp"
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(data)
        await aiofiles.os.replace(temporary_path, audio_directory / filename)
    return filename


async def store_audio(audio_directory: Path, data: bytes) -> str:
    """Validate and write `data`, and return its filename. Raises `InvalidAudioError`."""
    audio_format = await asyncio.to_thread(validate_audio, data)
    return await write_audio_file(audio_directory, data, audio_format)
