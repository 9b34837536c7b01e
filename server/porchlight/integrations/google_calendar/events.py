"""Converts to and from the Calendar API's event resource."""

from __future__ import annotations

from datetime import UTC, date, datetime
from html import escape
from typing import TYPE_CHECKING
from zoneinfo import ZoneInfo

from porchlight.integrations.google_calendar.interface import CalendarEvent
from porchlight.intervals import Interval, convert_local_time

if TYPE_CHECKING:
    from googleapiclient._apis.calendar.v3 import Event, EventDateTime

# A private extended property that holds the event's own id. A user's copy has another id.
EVENT_ID_PROPERTY = "porchlightEventId"


def serialize_event(event: CalendarEvent) -> Event:
    return {
        "id": event.id,
        # A deleted event keeps its id with status "cancelled", so a patch must reset the status.
        "status": "confirmed",
        "summary": event.summary,
        # Google renders the description as HTML, and the other fields as text.
        "description": escape(event.description, quote=False),
        "location": event.location,
        "start": _serialize_time(event.interval.start, event.zone),
        "end": _serialize_time(event.interval.end, event.zone),
        "extendedProperties": {"private": {EVENT_ID_PROPERTY: event.id}},
    }


def is_busy_event(event: Event) -> bool:
    private_properties = event.get("extendedProperties", {}).get("private", {})
    is_booking = private_properties.get(EVENT_ID_PROPERTY) == event["id"]
    is_transparent = event.get("transparency") == "transparent"
    is_declined = any(
        attendee.get("self") and attendee.get("responseStatus") == "declined"
        for attendee in event.get("attendees", [])
    )
    return not (is_booking or is_transparent or is_declined)


def parse_event_interval(event: Event, zone: ZoneInfo) -> Interval:
    return Interval(_parse_time(event["start"], zone), _parse_time(event["end"], zone))


def _serialize_time(instant: datetime, zone: ZoneInfo) -> EventDateTime:
    return {"dateTime": instant.astimezone(zone).isoformat(), "timeZone": zone.key}


def _parse_time(event_time: EventDateTime, zone: ZoneInfo) -> datetime:
    if "dateTime" in event_time:
        return datetime.fromisoformat(event_time["dateTime"]).astimezone(UTC)
    return convert_local_time(date.fromisoformat(event_time["date"]), "00:00", zone)
