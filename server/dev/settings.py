import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from dev.database import get_database_settings
from manhal.audio.settings import AudioSettings
from manhal.auth.settings import AuthSettings
from manhal.corpus.settings import CorpusSettings
from manhal.http.settings import RateLimitSettings
from manhal.search.settings import SearchSettings
from manhal.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
CORPUS_DIRECTORY = Path(os.environ.get("CORPUS_DIRECTORY") or SERVER_DIRECTORY.parent / "corpus")
AUDIO_DIRECTORY = Path(os.environ.get("AUDIO_DIRECTORY") or DATA_DIRECTORY / "audio")
SEARCH_SETTINGS = SearchSettings(
    index_directory=Path(os.environ.get("SEARCH_INDEX_DIRECTORY") or DATA_DIRECTORY / "search")
)

LIFTED_RATE = "1000000/second"
LIFTED_RATE_LIMITS = RateLimitSettings(
    per_user=LIFTED_RATE, per_address=LIFTED_RATE, sign_in=LIFTED_RATE
)


def load_jwt_secret() -> SecretStr:
    """Return this checkout's secret, which is generated on first use."""
    path = DATA_DIRECTORY / "jwt-secret"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())


def build_dev_settings() -> Settings:
    return Settings(
        audio=AudioSettings(directory=AUDIO_DIRECTORY),
        auth=AuthSettings(jwt_secret=load_jwt_secret()),
        corpus=CorpusSettings(directory=CORPUS_DIRECTORY),
        database=get_database_settings(),
        rate_limit=LIFTED_RATE_LIMITS,
        search=SEARCH_SETTINGS,
    )
