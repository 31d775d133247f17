import hashlib

import pytest

from santaku.audio.store import MAX_AUDIO_BYTES, InvalidAudioError, store_audio
from tests.support.audio import build_mp3, read_sample

MP3_DATA = build_mp3()
M4A_DATA = read_sample("silence-aac.m4a")


@pytest.fixture
async def audio_url(config):
    return f"/audio/{await store_audio(config.audio_directory, MP3_DATA)}"


@pytest.mark.parametrize(
    ("data", "extension", "media_type"),
    [(MP3_DATA, "mp3", "audio/mpeg"), (M4A_DATA, "m4a", "audio/mp4")],
    ids=["mp3", "m4a"],
)
async def test_audio_is_served_under_its_hash(config, client, data, extension, media_type):
    await store_audio(config.audio_directory, data)

    response = await client.get(f"/audio/{hashlib.sha256(data).hexdigest()}.{extension}")

    assert (response.content, response.headers["content-type"]) == (data, media_type)


async def test_audio_is_cached_as_immutable(client, audio_url):
    assert "immutable" in (await client.head(audio_url)).headers["cache-control"]


async def test_range_request_gets_those_bytes(client, audio_url):
    response = await client.get(audio_url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, MP3_DATA[:2])


@pytest.mark.parametrize("filename", [f"{'0' * 64}.mp3", "a.mp3", "%2e%2e", "%00", "a" * 5000])
async def test_unknown_file_is_not_found(client, filename):
    response = await client.get(f"/audio/{filename}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("data", "reason"),
    [
        pytest.param(b"", "not readable audio", id="empty"),
        pytest.param(b"<html>" * 500, "not readable audio", id="text"),
        pytest.param(M4A_DATA[:100], "not readable audio", id="truncated"),
        pytest.param(read_sample("silence-alac.m4a"), "not readable audio", id="lossless"),
        pytest.param(build_mp3(0.2), "lasts 0.2 seconds", id="short"),
        pytest.param(build_mp3(70), "to 60 seconds", id="long"),
        pytest.param(MP3_DATA + bytes(MAX_AUDIO_BYTES), "at most 5 MB", id="large"),
    ],
)
async def test_invalid_audio_is_refused_and_not_written(tmp_path, data, reason):
    with pytest.raises(InvalidAudioError, match=reason):
        await store_audio(tmp_path, data)

    assert not list(tmp_path.iterdir())
