import asyncio

import pytest

from santaku.audio.synthesis import SynthesisError
from santaku.config import CONTENT_DIRECTORY

MP3 = (CONTENT_DIRECTORY / "audio" / "01-1-01.mp3").read_bytes()


@pytest.fixture
async def question_id(content):
    return await content.add_question()


@pytest.fixture
def spoken_sentences(monkeypatch):
    """Replaces the speech programs, and lists what they were asked to say."""
    sentences = []

    def synthesize_speech(transcript):
        sentences.append(transcript.sentence)
        return MP3

    monkeypatch.setattr("shutil.which", lambda program: program)
    monkeypatch.setattr("santaku.admin.audio.synthesize_speech", synthesize_speech)
    return sentences


async def upload_file(editor, question_id, data):
    page = await editor.open_page(f"/questions/{question_id}/edit")
    return await page.submit_form("Upload", files={"file": ("recording.mp3", data)})


async def upload_batch(editor, *files):
    return await (await editor.open_page("/audio")).submit_form(
        "Upload", files=[("files", file) for file in files]
    )


async def get_audio_version(learner, question_id):
    return (await learner.get_json(f"/questions/{question_id}"))["audioVersion"]


async def test_upload_reaches_learners_with_a_new_version(editor, question_id, learner):
    await upload_file(editor, question_id, MP3)

    question = await learner.get_json(f"/questions/{question_id}")
    assert question["audioVersion"] == 1
    assert (await learner.get(question["audioUrl"])).content == MP3


async def test_editor_can_listen(editor, question_id):
    page = await upload_file(editor, question_id, MP3)

    assert (await editor.get(page.document.audio["src"])).content == MP3


async def test_file_that_is_not_audio_is_refused(editor, question_id, learner):
    page = await upload_file(editor, question_id, b"<html>")

    assert "not readable audio" in page.get_error("file")
    assert await get_audio_version(learner, question_id) == 0


@pytest.mark.parametrize(
    ("path", "field_name"), [("/audio", "files"), ("/questions/question-001/edit", "file")]
)
async def test_upload_without_a_file_is_an_error(editor, question_id, path, field_name):
    page = await (await editor.open_page(path)).submit_form("Upload")

    assert page.get_error(field_name) == "Choose a file."


async def test_audio_of_a_changed_sentence_is_not_served(editor, question_id, learner):
    page = await upload_file(editor, question_id, MP3)

    page = await page.submit_form("Save", {"sentence": "He ___ a taxi."})

    assert "learners do not hear this audio" in page.text
    assert (await learner.get_json(f"/questions/{question_id}"))["audioUrl"] is None


async def test_batch_matches_files_by_question_id(editor, content, learner):
    question_ids = await content.add_questions(3)

    await upload_batch(editor, *((f"{item}.MP3", MP3) for item in question_ids[1:]))

    assert [await get_audio_version(learner, item) for item in question_ids] == [0, 1, 1]


async def test_batch_stores_the_valid_files_and_names_the_others(editor, content):
    valid_id, broken_id = await content.add_questions(2)

    page = await upload_batch(
        editor, ("../unknown.mp3", MP3), (f"{valid_id}.mp3", MP3), (f"{broken_id}.mp3", b"text")
    )

    assert "Audio was saved for one question." in page.text
    assert page.list_texts("dt") == ["../unknown.mp3", f"{broken_id}.mp3"]


async def test_two_files_for_one_question_are_both_refused(editor, question_id, learner):
    page = await upload_batch(editor, (f"{question_id}.mp3", MP3), (f"{question_id}.m4a", MP3))

    assert "several files" in page.text
    assert await get_audio_version(learner, question_id) == 0


async def test_generation_speaks_the_correct_sentence(
    editor, question_id, learner, spoken_sentences
):
    await (await editor.open_page(f"/questions/{question_id}/edit")).submit_form("Generate speech")

    assert spoken_sentences == ["She takes bus 1 every day."]
    assert await get_audio_version(learner, question_id) == 1


async def test_batch_generation_keeps_current_audio(editor, content, spoken_sentences):
    recorded_id, *_ = await content.add_questions(3)
    await upload_file(editor, recorded_id, MP3)

    page = await (await editor.open_page("/audio")).submit_form("Generate speech for these 2")

    assert spoken_sentences == ["She takes bus 2 every day.", "She takes bus 3 every day."]
    assert "Every question has audio" in page.text


async def test_generation_keeps_a_recording_that_arrived_meanwhile(
    editor, other_editor, question_id, learner, spoken_sentences, monkeypatch
):
    loop = asyncio.get_running_loop()

    def synthesize_during_upload(transcript):
        asyncio.run_coroutine_threadsafe(upload_file(other_editor, question_id, MP3), loop).result()
        return MP3

    monkeypatch.setattr("santaku.admin.audio.synthesize_speech", synthesize_during_upload)

    await (await editor.open_page("/audio")).submit_form("Generate speech for this question")

    assert await get_audio_version(learner, question_id) == 1


async def test_failed_generation_shows_an_error(editor, question_id, spoken_sentences, monkeypatch):
    def fail_to_synthesize(transcript):
        raise SynthesisError("flite exited with status 1.")

    monkeypatch.setattr("santaku.admin.audio.synthesize_speech", fail_to_synthesize)

    page = await (await editor.open_page("/audio")).submit_form("Generate speech for this question")

    assert "Speech could not be generated." in page.text


async def test_generation_is_not_offered_without_the_programs(editor, question_id, monkeypatch):
    monkeypatch.setenv("PATH", "")

    assert "Generate speech" not in (await editor.open_page("/audio")).text
