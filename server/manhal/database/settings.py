from pydantic import PositiveInt, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import URL, make_url

from manhal.environment import EnvironmentSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class DatabaseSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="DATABASE_")

    url: SecretStr
    pool_size: PositiveInt = 10

    @property
    def sqlalchemy_url(self) -> URL:
        """The address with the psycopg driver, whichever PostgreSQL scheme it was given with."""
        return make_url(self.url.get_secret_value()).set(drivername="postgresql+psycopg")

    @property
    def driver_url(self) -> str:
        return self.sqlalchemy_url.set(drivername="postgresql").render_as_string(False)
