"""Booking writes through the API. Times are on Tuesday 2027-01-12 in America/New_York."""

from uuid import uuid4


def format_tuesday_time(local_time):
    return f"2027-01-12T{local_time}:00-05:00"


def create_booking(api_client, lead, local_time="10:00", **fields):
    body = {
        "id": uuid4(),
        "leadId": lead.id,
        "memberId": lead.assignee_id,
        "start": format_tuesday_time(local_time),
    }
    return api_client.post("/bookings", json=body | fields).json["id"]


def reschedule_booking(api_client, booking_id, local_time):
    body = {"start": format_tuesday_time(local_time)}
    return api_client.post(f"/bookings/{booking_id}/reschedule", json=body)


def reassign_booking(api_client, booking_id, member):
    return api_client.post(f"/bookings/{booking_id}/reschedule", json={"memberId": member.id})


def dismiss_booking(api_client, booking_id):
    return api_client.post(f"/bookings/{booking_id}/dismiss")


def get_event_id(api_client, booking_id):
    return api_client.get(f"/bookings/{booking_id}").json["gcalEventId"]


def get_calendar_status(api_client):
    return api_client.get("/calendar/connection").json["status"]
