from pydantic import Field, PositiveInt, SecretStr

from manhal.environment import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    token_lifetime_days: PositiveInt = 90
