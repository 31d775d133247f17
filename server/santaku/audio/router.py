import re

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from santaku.context import Context
from santaku.errors import NotFoundError

FILENAME_PATTERN = re.compile(r"[0-9a-f]{64}\.(mp3|m4a)")
MEDIA_TYPES = {"mp3": "audio/mpeg", "m4a": "audio/mp4"}
HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

# The app passes `audioUrl` to the platform's player, so the generated client needs no call.
router = APIRouter(include_in_schema=False)


@router.api_route("/audio/{filename}", methods=["GET", "HEAD"])
async def get_audio(context: Context, filename: str) -> FileResponse:
    """Needs no token: the name cannot be guessed and appears only in authorised responses."""
    match = FILENAME_PATTERN.fullmatch(filename)
    path = context.config.audio_directory / filename
    if match is None or not await aiofiles.os.path.isfile(path):
        raise NotFoundError("The audio file does not exist.")
    return FileResponse(path, media_type=MEDIA_TYPES[match[1]], headers=HEADERS)
