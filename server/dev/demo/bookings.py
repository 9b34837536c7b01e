from datetime import timedelta
from typing import NamedTuple

from porchlight.clock import get_current_date
from porchlight.intervals import convert_local_time
from porchlight.models import Booking, Lead, db


class DemoBooking(NamedTuple):
    lead_name: str
    day_offset: int
    local_time: str
    duration_minutes: int
    notes: str


DEMO_BOOKINGS = [
    DemoBooking("Carmen", -2, "10:00", 180, "Move-out clean"),
    DemoBooking("Noah", -1, "15:00", 60, "Walk-through"),
    DemoBooking("Grace", 0, "09:00", 60, "Weekly clean"),
    DemoBooking("Noah", 0, "10:00", 150, "Key is under the mat"),
    DemoBooking("Owen", 0, "11:00", 120, "Walk-through"),
    DemoBooking("Ruth", 0, "14:00", 60, "Hall carpet"),
    DemoBooking("Imani", 0, "15:00", 120, "Oven and fridge too"),
    DemoBooking("Noah", 1, "11:00", 90, "Windows and oven"),
    DemoBooking("Ruth", 4, "10:00", 60, "Stairs"),
    DemoBooking("Owen", 3, "09:00", 240, "Bring the tall ladder"),
    DemoBooking("Grace", 7, "09:00", 60, "Weekly clean"),
    DemoBooking("Grace", 14, "09:00", 60, "Weekly clean"),
]


def add_bookings(leads: dict[str, Lead]) -> None:
    for demo_booking in DEMO_BOOKINGS:
        lead = leads[demo_booking.lead_name]
        zone = lead.business.zone_info
        day = get_current_date(zone) + timedelta(days=demo_booking.day_offset)
        start = convert_local_time(day, demo_booking.local_time, zone)
        end = start + timedelta(minutes=demo_booking.duration_minutes)
        db.session.add(
            Booking(
                business_id=lead.business_id,
                lead=lead,
                member=lead.assignee,
                start=start,
                end=end,
                notes=demo_booking.notes,
            )
        )
