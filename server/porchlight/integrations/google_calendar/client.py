"""The `CalendarClient` for Google. It reads and writes the account's primary calendar."""

from __future__ import annotations

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import TYPE_CHECKING
from zoneinfo import ZoneInfo

from googleapiclient.errors import HttpError

from porchlight.integrations.google_calendar.events import (
    is_busy_event,
    parse_event_interval,
    serialize_event,
)
from porchlight.integrations.google_calendar.interface import CalendarClient, CalendarEvent
from porchlight.integrations.google_calendar.oauth import (
    GoogleConfig,
    GoogleOAuthClient,
)
from porchlight.intervals import Interval
from porchlight.settings import Settings

if TYPE_CHECKING:
    from googleapiclient._apis.calendar.v3 import CalendarResource, Event
    from googleapiclient.http import HttpRequest

CALENDAR_ID = "primary"
MISSING_EVENT_STATUSES = (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
MAX_PAGE_SIZE = 2500
# Excludes titles and descriptions, which busy times do not need.
BUSY_TIME_FIELDS = (
    "nextPageToken,"
    "items(id,start,end,transparency,extendedProperties/private,attendees(self,responseStatus))"
)


class GoogleCalendarClient(GoogleOAuthClient):
    def insert_event(self, refresh_token: str, event: CalendarEvent) -> None:
        body = serialize_event(event)
        with self._open_events(refresh_token) as events:
            insert_request = events.insert(calendarId=CALENDAR_ID, body=body)
            if not _try_request(insert_request, HTTPStatus.CONFLICT):
                events.patch(calendarId=CALENDAR_ID, eventId=event.id, body=body).execute()

    def update_event(self, refresh_token: str, event: CalendarEvent) -> None:
        body = serialize_event(event)
        with self._open_events(refresh_token) as events:
            patch_request = events.patch(calendarId=CALENDAR_ID, eventId=event.id, body=body)
            if not _try_request(patch_request, *MISSING_EVENT_STATUSES):
                events.insert(calendarId=CALENDAR_ID, body=body).execute()

    def delete_event(self, refresh_token: str, event_id: str) -> None:
        with self._open_events(refresh_token) as events:
            delete_request = events.delete(calendarId=CALENDAR_ID, eventId=event_id)
            _try_request(delete_request, *MISSING_EVENT_STATUSES)

    def fetch_busy_intervals(
        self, refresh_token: str, interval: Interval, zone: ZoneInfo
    ) -> list[Interval]:
        events = self._list_events(refresh_token, interval)
        return [parse_event_interval(event, zone) for event in events if is_busy_event(event)]

    def _list_events(self, refresh_token: str, interval: Interval) -> Iterator[Event]:
        with self._open_events(refresh_token) as events:
            page_token = None
            while True:
                page = events.list(
                    calendarId=CALENDAR_ID,
                    singleEvents=True,
                    timeMin=interval.start.isoformat(),
                    timeMax=interval.end.isoformat(),
                    maxResults=MAX_PAGE_SIZE,
                    pageToken=page_token,
                    fields=BUSY_TIME_FIELDS,
                ).execute()
                yield from page.get("items", [])
                page_token = page.get("nextPageToken")
                if page_token is None:
                    return

    @contextmanager
    def _open_events(self, refresh_token: str) -> Iterator[CalendarResource.EventsResource]:
        # Imported here, because only tasks call the API, and it would add 9 MB to a web worker.
        from porchlight.integrations.google_calendar.transport import open_calendar_api

        with open_calendar_api(self.config, refresh_token) as api:
            yield api.events()


def _try_request(request: HttpRequest, *expected_error_statuses: HTTPStatus) -> bool:
    """Execute `request`. Return False if it fails with one of `expected_error_statuses`."""
    try:
        request.execute()
    except HttpError as error:
        if error.resp.status not in expected_error_statuses:
            raise
        return False
    return True


def create_calendar_client(settings: Settings) -> CalendarClient | None:
    """Return None unless both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET are set."""
    if settings.google_client_id is None or settings.google_client_secret is None:
        return None
    return GoogleCalendarClient(
        GoogleConfig(
            client_id=settings.google_client_id,
            client_secret=settings.google_client_secret.get_secret_value(),
            public_url=str(settings.public_url),
            authorization_url=str(settings.google_authorization_url),
            token_url=str(settings.google_token_url),
            revocation_url=str(settings.google_revocation_url),
            calendar_url=str(settings.google_calendar_url),
        )
    )
