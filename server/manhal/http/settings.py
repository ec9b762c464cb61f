from typing import Annotated

from limits import parse
from pydantic import AfterValidator
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings


def validate_rate(rate: str) -> str:
    parse(rate)
    return rate


Rate = Annotated[str, AfterValidator(validate_rate)]


class RateLimitSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="RATE_LIMIT_")

    # Counters are per process with `memory://`, and shared with a `redis://` address.
    storage_url: str = "memory://"
    # Downloading a surah's recitation takes up to 286 requests.
    per_user: Rate = "600/minute"
    # Mobile carriers put many phones behind one address.
    per_address: Rate = "600/minute"
    sign_in: Rate = "60/hour"
