from datetime import timedelta

import pytest

from porchlight.models import BookingStatus
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory, LeadFactory, ReminderFactory


def archive_lead(client, lead, reason="lost", **options):
    return client.post(f"/leads/{lead.id}/archive", json={"reason": reason, **options})


def test_archiving_moves_lead_to_archived_list(owner, owner_client, lead, list_lead_names):
    LeadFactory(assignee=owner, name="Tom Okafor")

    archive_lead(owner_client, lead)

    assert list_lead_names(stage="new") == ["Tom Okafor"]
    assert list_lead_names(archived=True) == ["Priya Raman"]


def test_archiving_stores_reason(owner_client, lead):
    assert archive_lead(owner_client, lead, "spam").json["archiveReason"] == "spam"


def test_archiving_clears_reminder(owner_client, lead):
    ReminderFactory(lead=lead)

    assert archive_lead(owner_client, lead).json["openReminder"] is None


def test_archiving_keeps_bookings_by_default(owner_client, lead):
    booking = BookingFactory(lead=lead)

    archive_lead(owner_client, lead)

    assert booking.status is BookingStatus.SCHEDULED


def test_archiving_dismisses_only_upcoming_bookings_on_request(owner_client, lead):
    past_booking = BookingFactory(lead=lead, start=FROZEN_TIME - timedelta(days=3))
    upcoming_booking = BookingFactory(lead=lead)

    archive_lead(owner_client, lead, dismissUpcomingBookings=True)

    assert past_booking.status is BookingStatus.SCHEDULED
    assert upcoming_booking.status is BookingStatus.DISMISSED


def test_dismissal_while_archiving_sets_no_default_reminder(owner, owner_client):
    booking = BookingFactory(lead__assignee=owner)

    response = archive_lead(owner_client, booking.lead, dismissUpcomingBookings=True)

    assert response.json["openReminder"] is None


@pytest.mark.parametrize(("reason", "email_count"), [("lost", 1), ("spam", 0)])
def test_dismissal_emails_customer_unless_spam(owner_client, lead, smtp_sink, reason, email_count):
    BookingFactory(lead=lead)

    archive_lead(owner_client, lead, reason, dismissUpcomingBookings=True)

    assert len(smtp_sink.collect_emails("priya@example.com")) == email_count


def test_unarchiving_returns_lead_to_pipeline(owner_client, lead, list_lead_names):
    archive_lead(owner_client, lead)

    owner_client.post(f"/leads/{lead.id}/unarchive")

    assert list_lead_names(stage="new") == ["Priya Raman"]


def test_staff_can_archive_assigned_lead(staff, staff_client):
    assert archive_lead(staff_client, LeadFactory(assignee=staff)).status_code == 200
