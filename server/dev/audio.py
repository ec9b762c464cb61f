"""Stands in for the recitation with a plain tone."""

from pathlib import Path

import lameenc
import numpy as np

from manhal.audio.errors import AudioUnavailableError
from manhal.audio.library import AudioFile, AudioLibrary, RecitationLibrary, write_file_atomically
from manhal.audio.settings import AudioSettings

SAMPLE_RATE = 44100
TONE_SECONDS = 6
TONE_HERTZ = 330
TONE_AMPLITUDE = 4000
FADE_SECONDS = 0.3


def encode_tone() -> bytes:
    times = np.arange(SAMPLE_RATE * TONE_SECONDS) / SAMPLE_RATE
    envelope = np.minimum(1, np.minimum(times, TONE_SECONDS - times) / FADE_SECONDS)
    samples = TONE_AMPLITUDE * envelope * np.sin(2 * np.pi * TONE_HERTZ * times)
    encoder = lameenc.Encoder()
    encoder.set_channels(1)
    encoder.set_in_sample_rate(SAMPLE_RATE)
    encoder.set_bit_rate(64)
    return bytes(encoder.encode(samples.astype("<i2").tobytes()) + encoder.flush())


class ToneLibrary:
    """Serves the recitations that exist, and the tone for every other verse.

    The tone is kept outside `AUDIO_DIRECTORY`, where it would later pass for a recitation.
    """

    def __init__(self, recitations: AudioLibrary, tone_path: Path) -> None:
        self._recitations = recitations
        self._tone_path = tone_path

    async def get_file(self, verse_key: str) -> AudioFile:
        try:
            return await self._recitations.get_file(verse_key)
        except AudioUnavailableError:
            if not self._tone_path.exists():
                await write_file_atomically(self._tone_path, encode_tone())
            return AudioFile(self._tone_path, source="test")


def build_dev_audio_library(settings: AudioSettings, data_directory: Path) -> AudioLibrary:
    recitations = RecitationLibrary(settings)
    if settings.origin_url:
        return recitations
    return ToneLibrary(recitations, data_directory / "test-tone.mp3")
