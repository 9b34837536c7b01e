"""A page that changes the plan of any business, in place of a store's own settings."""

from dev.billing.routes import blueprint

__all__ = ["blueprint"]
