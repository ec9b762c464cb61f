from dataclasses import replace

import pytest

from dev.audio import encode_tone
from manhal.audio.library import RecitationLibrary
from manhal.audio.settings import AudioSettings
from tests.loopback import LoopbackServer, Reply


@pytest.fixture(scope="session")
def mp3():
    return encode_tone()


@pytest.fixture
async def origin(mp3):
    async with LoopbackServer(reply=Reply([mp3], content_type="audio/mpeg")).run() as origin:
        yield origin


@pytest.fixture
def audio_directory(tmp_path):
    directory = tmp_path / "audio"
    directory.mkdir()
    return directory


@pytest.fixture
def audio_library(audio_directory, origin):
    origin_url = origin.url + "/{surah:03}{ayah:03}.mp3"
    return RecitationLibrary(AudioSettings(directory=audio_directory, origin_url=origin_url))


@pytest.fixture
def dependencies(dependencies, audio_library):
    return replace(dependencies, audio_library=audio_library)
