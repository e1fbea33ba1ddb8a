"""Process configuration, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "keepsight"
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl
    mail_from: str
    sms_gateway_url: HttpUrl | None = None
    media_directory: Path
    bind_host: str = "0.0.0.0"
    api_port: int = 8000
    gt06_port: int = 5023
    watch_port: int = 5093
    gateway_reuse_port: bool = False
    worker_concurrency: int | None = Field(default=None, ge=1)
    metrics_host: str = "127.0.0.1"
    metrics_port: int = 9400
    metrics_port_count: int = Field(default=16, ge=1)
    public_gateway_host: str | None = None
    correction_enabled: bool = True


@cache
def get_settings() -> Settings:
    return Settings()
