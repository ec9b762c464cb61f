from pathlib import Path
from typing import Self

from pydantic import HttpUrl, model_validator
from pydantic_settings import SettingsConfigDict

from manhal.audio.origin import format_origin_url
from manhal.environment import EnvironmentSettings


class AudioSettings(EnvironmentSettings):
    """Where the recitation of Mishary Rashid Alafasy is kept and fetched from."""

    model_config = SettingsConfigDict(env_prefix="AUDIO_")

    # Holds one file a verse, such as `002153.mp3`.
    directory: Path | None = None
    # A template such as `https://audio.example.com/{surah:03}{ayah:03}.mp3`.
    origin_url: str | None = None

    @model_validator(mode="after")
    def check_origin_url(self) -> Self:
        if self.origin_url is None:
            return self
        if self.directory is None:
            raise ValueError("AUDIO_ORIGIN_URL requires AUDIO_DIRECTORY")
        try:
            urls = {
                HttpUrl(format_origin_url(self.origin_url, key)) for key in ("1:1", "1:2", "2:1")
            }
        except (AttributeError, LookupError, ValueError):
            urls = set()
        if len(urls) < 3:
            raise ValueError(
                "AUDIO_ORIGIN_URL must be an HTTP address with {surah} and {ayah}, or {number}"
            )
        return self
