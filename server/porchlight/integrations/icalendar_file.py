"""Renders the iCalendar (RFC 5546) attachment of a customer's booking email."""

from datetime import UTC

from icalendar import Calendar, Event

from porchlight.clock import get_current_time
from porchlight.integrations.email_content import CalendarAttachment


def render_icalendar_file(attachment: CalendarAttachment) -> str:
    calendar = Calendar()
    calendar.add("prodid", "-//Porchlight//Bookings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", attachment.method)
    calendar.add_component(_build_event(attachment))
    content: bytes = calendar.to_ical()
    return content.decode()


def _build_event(attachment: CalendarAttachment) -> Event:
    event = Event()
    event.add("uid", str(attachment.uid))
    event.add("sequence", attachment.sequence)
    event.add("status", "CANCELLED" if attachment.method == "CANCEL" else "CONFIRMED")
    event.add("dtstamp", get_current_time())
    event.add("dtstart", attachment.start.astimezone(UTC))
    event.add("dtend", attachment.end.astimezone(UTC))
    event.add("summary", attachment.summary)
    event.add(
        "organizer", f"mailto:{attachment.organizer_email}", {"cn": attachment.organizer_name}
    )
    event.add(
        "attendee",
        f"mailto:{attachment.attendee_email}",
        {"cn": attachment.attendee_name, "partstat": "ACCEPTED", "rsvp": "FALSE"},
    )
    if attachment.location:
        event.add("location", attachment.location)
    return event
