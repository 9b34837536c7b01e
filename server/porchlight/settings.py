"""Configuration, read from environment variables and validated at start."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import AnyUrl, Field, HttpUrl, RedisDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    redis_url: RedisDsn = Field(repr=False)
    public_url: HttpUrl
    app_url: str = Field(default="porchlight://", pattern=r"^[a-z][a-z0-9+.-]*://(.*/)?$")
    secret_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(ge=0)

    smtp_url: SmtpUrl = Field(repr=False)
    mail_domain: str = Field(pattern=r"^[a-z0-9.-]+$")
    inbound_email_secret: SecretStr = Field(min_length=16)

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_authorization_url: HttpUrl = HttpUrl("https://accounts.google.com/o/oauth2/v2/auth")
    google_token_url: HttpUrl = HttpUrl("https://oauth2.googleapis.com/token")
    google_revocation_url: HttpUrl = HttpUrl("https://oauth2.googleapis.com/revoke")
    google_calendar_url: HttpUrl = HttpUrl("https://www.googleapis.com/calendar/v3/")

    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None
    store_application_id: str = "com.porchlight.app"
    store_product_id: str = "pro_monthly"
    apple_app_id: int | None = None
    apple_root_certificate_file: Path | None = None
    google_play_credentials_file: Path | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
