from pydantic_settings import SettingsConfigDict

from manhal.billing.settings import PemPrivateKey, StoreSettings


class AppleSignInSettings(StoreSettings):
    """The Sign in with Apple key. Without it, `POST /auth/apple` answers 503."""

    model_config = SettingsConfigDict(env_prefix="APPLE_SIGN_IN_")

    team_id: str | None = None
    key_id: str | None = None
    private_key: PemPrivateKey | None = None
