"""Development defaults. An environment variable overrides each of them."""

import os
from pathlib import Path

from porchlight.settings import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/porchlight_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "TRUSTED_PROXY_COUNT": "0",
    "SMTP_URL": "smtp://127.0.0.1:1025",
    "TERMS_URL": "https://example.com/terms",
    "PRIVACY_POLICY_URL": "https://example.com/privacy",
    "MAIL_DOMAIN": "mail.example.com",
    "INBOUND_EMAIL_SECRET": "development-only-inbound-secret",
}
# Holds the SMTP sink's Maildir and the state of the fakes.
STATE_DIRECTORY = Path(os.environ.get("DEV_STATE_DIRECTORY", ".state/dev"))
MAILBOX_DIRECTORY = STATE_DIRECTORY / "mailbox"


def load_dev_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()
