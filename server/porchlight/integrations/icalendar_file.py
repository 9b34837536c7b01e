"""Builds the iCalendar (RFC 5546) attachment of a customer's booking email."""

from icalendar import Calendar, Event

from porchlight.clock import get_current_time
from porchlight.integrations.email_rendering import CalendarAttachment
from porchlight.models import Booking, BookingStatus


def build_calendar_attachment(booking: Booking, organizer_address: str) -> CalendarAttachment:
    method = "CANCEL" if booking.status is BookingStatus.DISMISSED else "REQUEST"
    calendar = Calendar()
    calendar.add("prodid", "-//Porchlight//Bookings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(_build_event(booking, organizer_address))
    return CalendarAttachment(method=method, content=calendar.to_ical().decode())


def _build_event(booking: Booking, organizer_address: str) -> Event:
    lead = booking.lead
    event = Event()
    event.add("uid", str(booking.id))
    event.add("sequence", booking.icalendar_sequence)
    event.add("status", "CANCELLED" if booking.status is BookingStatus.DISMISSED else "CONFIRMED")
    event.add("dtstamp", get_current_time())
    event.add("dtstart", booking.interval.start)
    event.add("dtend", booking.interval.end)
    event.add("summary", f"{booking.title or 'Appointment'} with {lead.business.name}")
    event.add("organizer", f"mailto:{organizer_address}", {"cn": lead.business.name})
    event.add(
        "attendee",
        f"mailto:{lead.email}",
        {"cn": lead.name, "partstat": "ACCEPTED", "rsvp": "FALSE"},
    )
    if lead.address:
        event.add("location", lead.address)
    return event
