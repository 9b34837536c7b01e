"""Pins the number of SQL statements of each list, which includes one for authentication."""

from datetime import timedelta

import pytest

from tests.support.bookings import post_booking
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory, LeadFactory, ReminderFactory, StaffFactory
from tests.support.messages import deliver_reply, send_message
from tests.support.queries import capture_queries

DEVICE_URL = "/devices/00000000-0000-4000-8000-000000000001"
ROW_COUNT = 3


@pytest.fixture
def populated_lists(owner, owner_client, staff, lead):
    """Give each list several rows, so that a query per row would change its count."""
    owner_client.put(DEVICE_URL)
    earlier_time = FROZEN_TIME - timedelta(days=1)
    for _ in range(ROW_COUNT):
        related_lead = LeadFactory(assignee=owner, email=lead.email, created_at=earlier_time)
        ReminderFactory(lead=related_lead)
        BookingFactory(lead=related_lead, member=StaffFactory(business=owner.business))
        deliver_reply(related_lead)
        send_message(owner_client, lead)
        LeadFactory(assignee=owner, archived_at=FROZEN_TIME)
        LeadFactory(assignee=owner, deleted_at=FROZEN_TIME)
        owner_client.post("/message-templates", json={"title": "Photos", "body": "Any photos?"})
        period = {"start": "2027-02-01T00:00:00Z", "end": "2027-02-02T00:00:00Z"}
        owner_client.post(f"/members/{staff.id}/time-off", json=period)


@pytest.mark.usefixtures("populated_lists")
@pytest.mark.parametrize(
    ("url", "expected_query_count"),
    [
        ("/leads?stage=new", 2),
        ("/leads?search=customer", 2),
        ("/leads?archived=true", 2),
        ("/leads?deleted=true", 2),
        ("/leads/counts", 2),
        ("/leads/{lead.id}/related", 3),
        ("/leads/{lead.id}/messages", 4),
        ("/leads/{lead.id}/photos", 3),
        ("/conversations", 2),
        ("/conversations?isUnread=true", 2),
        ("/conversations?search=wednesday", 2),
        ("/conversations/unread-count", 2),
        ("/reminders", 3),
        ("/bookings?period=upcoming", 2),
        ("/members", 3),
        ("/members/{staff.id}/slots?startDate=2027-01-12&endDate=2027-01-12", 3),
        ("/members/{staff.id}/slots?startDate=2027-01-12&endDate=2027-02-08", 3),
        ("/members/{staff.id}/time-off", 3),
        ("/message-templates", 2),
        (f"{DEVICE_URL}/notifications", 3),
    ],
)
def test_list_runs_a_fixed_number_of_queries(owner_client, staff, lead, url, expected_query_count):
    url = url.format(staff=staff, lead=lead)

    with capture_queries() as statements:
        response = owner_client.get(url)

    assert (response.status_code, len(statements)) == (200, expected_query_count)


def test_booking_runs_a_fixed_number_of_statements(owner_client, lead):
    with capture_queries() as statements:
        response = post_booking(owner_client, lead)

    assert (response.status_code, len(statements)) == (201, 10)
