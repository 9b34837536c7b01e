"""A fake of Google's OAuth and Calendar HTTP APIs, which the production client calls.

The development server mounts it at /dev/google, and the tests run it on a local port.
"""

import os

from flask import Blueprint

from dev.fake_google import event_routes, oauth_routes, viewer_routes
from porchlight.integrations.google_calendar.client import (
    GoogleCalendarClient,
    create_calendar_client,
)
from porchlight.integrations.google_calendar.interface import CalendarClient
from porchlight.integrations.google_calendar.oauth import GoogleConfig
from porchlight.settings import Settings

URL_PREFIX = "/dev/google"

blueprint = Blueprint(
    "fake_google",
    __name__,
    url_prefix=URL_PREFIX,
    template_folder="templates",
    static_folder="static",
)
for routes in (oauth_routes, event_routes, viewer_routes):
    blueprint.register_blueprint(routes.blueprint)


def create_dev_calendar_client(settings: Settings) -> CalendarClient:
    """Return a client for Google if its credentials are set, and otherwise for the fake."""
    public_url = str(settings.public_url)
    return create_calendar_client(settings) or create_fake_google_client(public_url, public_url)


def create_fake_google_client(fake_server_url: str, public_url: str) -> CalendarClient:
    # oauthlib refuses a plain HTTP endpoint without this variable.
    os.environ["OAUTHLIB_INSECURE_TRANSPORT"] = "1"
    base_url = fake_server_url.rstrip("/") + URL_PREFIX
    return GoogleCalendarClient(
        GoogleConfig(
            client_id="fake-client-id",
            client_secret="fake-client-secret",
            public_url=public_url,
            authorization_url=f"{base_url}/auth",
            token_url=f"{base_url}/token",
            revocation_url=f"{base_url}/revoke",
            calendar_url=f"{base_url}/calendar/v3/",
        )
    )
