from typing import Self

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings


class LlmSettings(EnvironmentSettings):
    """A self-hosted chat-completions server. Without one, the extractive generator is used."""

    model_config = SettingsConfigDict(env_prefix="LLM_")

    base_url: HttpUrl | None = None
    model: str | None = None
    api_key: SecretStr | None = None
    # Bounds a whole completion, streamed or not. It must stay below a quota reservation's life.
    timeout_seconds: float = Field(default=60, gt=0, le=100)
    # Bounds the wait for each chunk of a stream.
    idle_timeout_seconds: float = Field(default=20, gt=0)

    @property
    def generation_timeout_seconds(self) -> float:
        """0 for the extractive generator, which never waits."""
        return self.timeout_seconds if self.base_url else 0

    @model_validator(mode="after")
    def check_server_and_model(self) -> Self:
        if (self.base_url is None) != (self.model is None):
            raise ValueError("LLM_BASE_URL and LLM_MODEL must be set together")
        return self
