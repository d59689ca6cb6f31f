from typing import Literal

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    ip_attempt_limit: int = Field(default=500, ge=1)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr


class ProductionSettings(Settings, SmtpSettings):
    pass
