from pathlib import Path

SILENT_MP3_FRAME = b"\xff\xfb\x10\xc0" + bytes(100)
MP3_FRAME_SECONDS = 1152 / 44100
SAMPLE_DIRECTORY = Path(__file__).parent.parent / "audio" / "samples"


def build_mp3(duration_seconds=1):
    return SILENT_MP3_FRAME * round(duration_seconds / MP3_FRAME_SECONDS)


def read_sample(filename):
    return (SAMPLE_DIRECTORY / filename).read_bytes()
