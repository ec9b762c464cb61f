import pytest

from dev.audio import build_dev_audio_library
from manhal.audio.settings import AudioSettings


@pytest.fixture
def audio_library(audio_directory, tmp_path):
    return build_dev_audio_library(AudioSettings(directory=audio_directory), tmp_path)


async def test_tone_is_labelled_as_test_audio(client, mp3):
    response = await client.get("/audio/94/5.mp3")

    assert (response.content, response.headers["X-Audio-Source"]) == (mp3, "test")


async def test_tone_is_not_written_to_the_audio_directory(client, audio_directory):
    await client.get("/audio/94/5.mp3")

    assert list(audio_directory.iterdir()) == []


async def test_existing_recitation_is_preferred_to_the_tone(client, audio_directory):
    (audio_directory / "094005.mp3").write_bytes(b"stored")

    response = await client.get("/audio/94/5.mp3")

    assert (response.content, response.headers["X-Audio-Source"]) == (b"stored", "recitation")
