from tests.support.bookings import post_booking


def create_booking(api_client, lead, local_time="10:00", **fields):
    """Return the id of a new booking on Tuesday."""
    return post_booking(api_client, lead, local_time, **fields).json["id"]


def reassign_booking(api_client, booking_id, member):
    return api_client.post(f"/bookings/{booking_id}/reschedule", json={"memberId": member.id})


def dismiss_booking(api_client, booking_id):
    return api_client.post(f"/bookings/{booking_id}/dismiss")


def get_event_id(api_client, booking_id):
    return api_client.get(f"/bookings/{booking_id}").json["gcalEventId"]


def get_calendar_status(api_client):
    return api_client.get("/calendar/connection").json["status"]
