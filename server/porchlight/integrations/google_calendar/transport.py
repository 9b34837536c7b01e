"""Opens an authorized connection to the Calendar API."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING

from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from httplib2 import Http, HttpLib2Error

from porchlight.integrations.google_calendar.errors import translate_errors
from porchlight.integrations.google_calendar.interface import CalendarError, CalendarErrorKind
from porchlight.integrations.google_calendar.oauth import (
    HTTP_TIMEOUT_SECONDS,
    GoogleConfig,
    get_credentials,
)

if TYPE_CHECKING:
    from googleapiclient._apis.calendar.v3 import CalendarResource


@contextmanager
def open_calendar_api(config: GoogleConfig, refresh_token: str) -> Iterator["CalendarResource"]:
    # httplib2 is not thread-safe, so each call creates its own Http.
    http = AuthorizedHttp(
        get_credentials(config, refresh_token), http=Http(timeout=HTTP_TIMEOUT_SECONDS)
    )
    options = {"api_endpoint": config.calendar_url}
    api = build("calendar", "v3", http=http, static_discovery=True, client_options=options)
    try:
        with translate_errors(), api:
            yield api
    except HttpLib2Error as error:
        raise CalendarError(CalendarErrorKind.TRANSIENT, type(error).__name__) from error
