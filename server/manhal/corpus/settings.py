from pydantic import DirectoryPath
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings


class CorpusSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="CORPUS_")

    # Holds `build/` (the Quran text) and `content/` (the content library).
    directory: DirectoryPath
