from pydantic import PositiveInt, SecretStr
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings


class JobSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="JOBS_")

    # A `redis://` address. When absent, the application's PostgreSQL database is the broker.
    broker_url: SecretStr | None = None
    concurrency: PositiveInt = 4
