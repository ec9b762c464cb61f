from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base of every settings class: each field is read from its upper-case variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)


def describe_invalid_variables(error: ValidationError) -> str:
    """Describe a settings class's `error` with variable names instead of field names."""
    prefixes = {
        settings_class.__name__: settings_class.model_config["env_prefix"]
        for settings_class in EnvironmentSettings.__subclasses__()
    }
    prefix = prefixes.get(error.title, "")
    return "; ".join(
        f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
        for item in error.errors()
    )
