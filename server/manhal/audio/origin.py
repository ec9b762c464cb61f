"""Downloads a verse's recitation from the operator's origin."""

import asyncio
import re

import httpx

from manhal.audio.errors import AudioUnavailableError
from manhal.corpus.verse_keys import VERSE_INDEXES, parse_verse_key

DOWNLOAD_TIMEOUT_SECONDS = 30
# The longest verse takes about 5 MB at 320 kbit/s.
MAX_FILE_SIZE = 20 * 1024 * 1024
MIN_FILE_SIZE = 1024
# An ID3v2 tag, or the header of an MPEG Layer III frame.
MP3_SIGNATURE = re.compile(rb"ID3[\x02-\x04]|\xff[\xe2\xe3\xf2\xf3\xfa\xfb]")


def format_origin_url(url_template: str, verse_key: str) -> str:
    surah, ayah = parse_verse_key(verse_key)
    return url_template.format(surah=surah, ayah=ayah, number=VERSE_INDEXES[verse_key] + 1)


class AudioOrigin:
    def __init__(self, url_template: str) -> None:
        self._url_template = url_template
        self._client = httpx.AsyncClient(follow_redirects=True, timeout=None)

    async def download_verse(self, verse_key: str) -> bytes:
        """Return a complete MP3 file, or raise `AudioUnavailableError`."""
        try:
            async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
                content = await self._read_body(format_origin_url(self._url_template, verse_key))
        except (httpx.HTTPError, TimeoutError) as error:
            raise AudioUnavailableError("The download from the audio origin failed.") from error
        # Some hosts send an error page with status 200 and an audio content type.
        if len(content) < MIN_FILE_SIZE or not MP3_SIGNATURE.match(content):
            raise AudioUnavailableError("The audio origin's response is not an MP3 file.")
        return content

    async def _read_body(self, url: str) -> bytes:
        async with self._client.stream("GET", url) as response:
            if response.status_code != httpx.codes.OK:
                raise AudioUnavailableError(f"The audio origin answered {response.status_code}.")
            content = bytearray()
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_FILE_SIZE:
                    raise AudioUnavailableError(f"The audio file exceeds {MAX_FILE_SIZE} bytes.")
            return bytes(content)
