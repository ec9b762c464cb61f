from typing import Annotated, Self

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings

APPLICATION_ID = "app.manhal"


def validate_private_key(key: SecretStr) -> SecretStr:
    load_pem_private_key(key.get_secret_value().encode(), password=None)
    return key


PemPrivateKey = Annotated[SecretStr, AfterValidator(validate_private_key)]


class StoreSettings(EnvironmentSettings):
    """A store is either fully configured or absent, so that a typo fails at startup."""

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        prefix = self.model_config["env_prefix"]
        missing_names = [f"{prefix}{name.upper()}" for name, value in self if value is None]
        if missing_names and self.model_fields_set:
            raise ValueError(f"missing {', '.join(missing_names)}")
        return self


class AppStoreSettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    app_apple_id: int | None = None
    issuer_id: str | None = None
    key_id: str | None = None
    private_key: PemPrivateKey | None = None


class GooglePlaySettings(StoreSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    service_account_email: str | None = None
    private_key: PemPrivateKey | None = None
    push_audience: str | None = None
    push_email: str | None = None
