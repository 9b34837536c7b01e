"""A page that shows the SMTP sink's emails."""

from dev.mailbox.routes import blueprint

__all__ = ["blueprint"]
