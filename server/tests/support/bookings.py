"""Booking and slot requests. Times are local to the factories' time zone."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

ZONE = ZoneInfo("America/New_York")
TUESDAY = "2027-01-12"


def build_instant(local_time, day=TUESDAY):
    return datetime.fromisoformat(f"{day}T{local_time}").replace(tzinfo=ZONE)


def build_booking_request(lead, local_time="10:00", day=TUESDAY, **overrides):
    return {
        "id": uuid4(),
        "leadId": lead.id,
        "memberId": lead.assignee_id,
        "start": build_instant(local_time, day).isoformat(),
        **overrides,
    }


def post_booking(client, lead, local_time="10:00", day=TUESDAY, **overrides):
    return client.post("/bookings", json=build_booking_request(lead, local_time, day, **overrides))


def post_reschedule(client, booking_id, local_time, day=TUESDAY, **overrides):
    body = {"start": build_instant(local_time, day).isoformat(), **overrides}
    return client.post(f"/bookings/{booking_id}/reschedule", json=body)


def get_slots(client, member, **query):
    query = {"startDate": TUESDAY, "endDate": TUESDAY, **query}
    return client.get(f"/members/{member.id}/slots", query_string=query)


def list_local_times(response):
    starts = [datetime.fromisoformat(item["start"]) for item in response.json["items"]]
    return [f"{start.astimezone(ZONE):%H:%M}" for start in starts]
