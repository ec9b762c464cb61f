from typing import Literal, Self

from pydantic import EmailStr, SecretStr, model_validator
from pydantic_settings import SettingsConfigDict

from manhal.environment import EnvironmentSettings
from manhal.http.settings import Rate


class ReportSettings(EnvironmentSettings):
    """Without a mail server, reports are stored, and mailed once one is configured."""

    model_config = SettingsConfigDict(env_prefix="REPORTS_")

    support_address: EmailStr | None = None
    sender_address: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    rate_per_user: Rate = "20/day"

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        values = [self.support_address, self.sender_address, self.smtp_host]
        if any(values) and not all(values):
            raise ValueError(
                "REPORTS_SUPPORT_ADDRESS, REPORTS_SENDER_ADDRESS and REPORTS_SMTP_HOST"
                " must be set together"
            )
        return self
