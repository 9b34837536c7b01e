from uuid import uuid4

import pytest

from porchlight.models import MessageStatus
from tests.support.factories import (
    PASSWORD,
    AttachmentFactory,
    MessageFactory,
    ReminderFactory,
)


@pytest.fixture
def row_ids(owner_client, staff, lead, booking):
    """The id of a row that the owner can see, for each id parameter."""
    installation_id = uuid4()
    owner_client.put(f"/devices/{installation_id}")
    template = owner_client.post("/message-templates", json={"title": "Hello", "body": "Hello"})
    time_off = owner_client.post(
        f"/members/{staff.id}/time-off",
        json={"start": "2027-01-20T14:00:00Z", "end": "2027-01-20T18:00:00Z"},
    )
    ids = {
        "assignee_id": staff.id,
        "attachment_id": AttachmentFactory(lead_id=lead.id).id,
        "booking_id": booking.id,
        "exclude_booking_id": booking.id,
        "installation_id": installation_id,
        "invitation_id": staff.id,
        "lead_id": lead.id,
        "member_id": staff.id,
        "message_id": MessageFactory(lead=lead, status=MessageStatus.FAILED).id,
        "reminder_id": ReminderFactory(lead=lead).id,
        "template_id": template.json["id"],
        "time_off_id": time_off.json["id"],
    }
    return {name: str(row_id) for name, row_id in ids.items()} | {"slug": "maple-cleaning"}


@pytest.fixture
def valid_values(row_ids):
    """A value for each field whose rule JSON Schema cannot express, by snake_case name."""
    return row_ids | {
        "confirmation": "DELETE",
        "current_password": PASSWORD,
        "cursor": "",
        "due_at": "2027-01-13T15:00:00Z",
        "email": "sam@example.com",
        "end": "2027-01-13T17:00:00Z",
        "end_date": "2027-01-24",
        "gtm_id": "GTM-AB12CD",
        "last_seen_updated_at": "2027-01-11T12:00:00Z",
        "phone": "555 010 0142",
        "privacy_policy_url": "https://example.com/privacy",
        "start": "2027-01-13T15:00:00Z",
        "start_date": "2027-01-11",
        "timezone": "Europe/Lisbon",
        "url": "https://book.example.com/f/maple-cleaning",
    }
