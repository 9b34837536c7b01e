TUESDAY_10_AM = "2027-01-12T15:00:00+00:00"
TUESDAY_2_PM = "2027-01-12T19:00:00+00:00"


def request_link(api_client, lead, **fields):
    body = {"memberId": lead.assignee_id, "durationMinutes": 60, **fields}
    return api_client.post(f"/leads/{lead.id}/scheduling-links", json=body)


def create_link_url(api_client, lead, **fields):
    return request_link(api_client, lead, **fields).json["url"]


def list_bookings(api_client):
    return api_client.get("/bookings?period=upcoming").json["items"]
