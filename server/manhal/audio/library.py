import asyncio
import os
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os
import structlog

from manhal.audio.errors import AudioUnavailableError
from manhal.audio.origin import AudioOrigin
from manhal.audio.settings import AudioSettings
from manhal.corpus.verse_keys import parse_verse_key

logger = structlog.get_logger()


@dataclass(frozen=True)
class AudioFile:
    path: Path
    # The app shows the reciter's name only for "recitation".
    source: str = "recitation"


class AudioLibrary(Protocol):
    async def get_file(self, verse_key: str) -> AudioFile:
        """Return a complete local file, or raise `AudioUnavailableError`."""


class RecitationLibrary:
    """Serves `AUDIO_DIRECTORY`, and fills it from the origin on a miss."""

    def __init__(self, settings: AudioSettings) -> None:
        self._directory = settings.directory
        self._origin = AudioOrigin(settings.origin_url) if settings.origin_url else None
        self._downloads: dict[str, asyncio.Task[None]] = {}

    async def get_file(self, verse_key: str) -> AudioFile:
        if self._directory is None:
            raise AudioUnavailableError("AUDIO_DIRECTORY is not set.")
        surah, ayah = parse_verse_key(verse_key)
        path = self._directory / f"{surah:03}{ayah:03}.mp3"
        # No await separates this check from the next, so a finishing download is not repeated.
        if path.exists():
            return AudioFile(path)
        if verse_key not in self._downloads:
            self._downloads[verse_key] = asyncio.create_task(self._download(verse_key, path))
        # A cancelled request must not cancel the download that others wait for.
        await asyncio.shield(self._downloads[verse_key])
        return AudioFile(path)

    async def _download(self, verse_key: str, path: Path) -> None:
        try:
            if self._origin is None:
                raise AudioUnavailableError("The file is absent and AUDIO_ORIGIN_URL is not set.")
            await write_file_atomically(path, await self._origin.download_verse(verse_key))
        except OSError as error:
            logger.error("audio_write_failed", exc_info=error)
            raise AudioUnavailableError("AUDIO_DIRECTORY is not writable.") from error
        finally:
            del self._downloads[verse_key]


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(temporary_path)
