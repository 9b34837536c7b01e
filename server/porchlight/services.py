"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from porchlight.integrations.google_calendar.client import create_calendar_client
from porchlight.integrations.google_calendar.interface import CalendarClient
from porchlight.integrations.purchases import PurchaseVerifier, create_purchase_verifier
from porchlight.integrations.push import PushService, StoredPushService
from porchlight.settings import Settings


@dataclass(frozen=True)
class Services:
    push: PushService
    # None when the Google credentials are not configured.
    calendar: CalendarClient | None
    purchases: PurchaseVerifier


def create_production_services(settings: Settings) -> Services:
    return Services(
        push=StoredPushService(),
        calendar=create_calendar_client(settings),
        purchases=create_purchase_verifier(settings),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
