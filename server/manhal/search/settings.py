from pathlib import Path

from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings


class SearchSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SEARCH_")

    # Holds the built index, in a subdirectory named after the hash of its inputs.
    index_directory: Path = Path(".data/search")
