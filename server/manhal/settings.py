from dataclasses import dataclass, field

from manhal.audio.settings import AudioSettings
from manhal.auth.apple.settings import AppleSignInSettings
from manhal.auth.settings import AuthSettings
from manhal.billing.settings import AppStoreSettings, GooglePlaySettings
from manhal.corpus.settings import CorpusSettings
from manhal.database.settings import DatabaseSettings
from manhal.generation.settings import LlmSettings
from manhal.http.settings import RateLimitSettings
from manhal.jobs.settings import JobSettings
from manhal.reports.settings import ReportSettings
from manhal.search.settings import SearchSettings


@dataclass(frozen=True, kw_only=True)
class Settings:
    """The settings of each domain. An omitted group is read from the environment."""

    app_store: AppStoreSettings = field(default_factory=AppStoreSettings)
    apple_sign_in: AppleSignInSettings = field(default_factory=AppleSignInSettings)
    audio: AudioSettings = field(default_factory=AudioSettings)
    auth: AuthSettings = field(default_factory=AuthSettings)
    corpus: CorpusSettings = field(default_factory=CorpusSettings)
    database: DatabaseSettings = field(default_factory=DatabaseSettings)
    google_play: GooglePlaySettings = field(default_factory=GooglePlaySettings)
    jobs: JobSettings = field(default_factory=JobSettings)
    llm: LlmSettings = field(default_factory=LlmSettings)
    rate_limit: RateLimitSettings = field(default_factory=RateLimitSettings)
    reports: ReportSettings = field(default_factory=ReportSettings)
    search: SearchSettings = field(default_factory=SearchSettings)
