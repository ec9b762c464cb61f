from pydantic import PositiveInt, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import URL, make_url

from manhal.environment import EnvironmentSettings


class DatabaseSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="DATABASE_")

    url: SecretStr
    pool_size: PositiveInt = 10

    @property
    def sqlalchemy_url(self) -> URL:
        """The address with the psycopg driver, whichever PostgreSQL scheme it was given with."""
        return make_url(self.url.get_secret_value()).set(drivername="postgresql+psycopg")
