from datetime import timedelta

from porchlight.models import BookingStatus
from tests.calendar.support import create_booking, dismiss_booking
from tests.support.bookings import post_reschedule
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory
from tests.support.plans import grant_pro
from tests.support.tasks import run_queued_tasks


def test_connecting_syncs_only_own_upcoming_bookings(google, owner_client, staff, lead):
    BookingFactory(lead=lead)
    BookingFactory(lead=lead, start=FROZEN_TIME - timedelta(days=1))
    BookingFactory(lead=lead, status=BookingStatus.DISMISSED)
    BookingFactory(lead=lead, member=staff)

    google.connect_account(owner_client)

    assert google.list_start_times() == ["2027-01-12T10:00:00-05:00"]


def test_reconnecting_syncs_booking_made_while_revoked(google, owner_client, lead):
    google.connect_account(owner_client)
    google.revoke_tokens()
    create_booking(owner_client, lead)
    run_queued_tasks()

    google.connect_account(owner_client)

    assert google.list_start_times() == ["2027-01-12T10:00:00-05:00"]


def test_reconnecting_moves_existing_event_without_duplicate(google, owner_client, business, lead):
    grant_pro(business)
    booking_id = create_booking(owner_client, lead)
    google.connect_account(owner_client)
    owner_client.delete("/calendar/connection")
    post_reschedule(owner_client, booking_id, "14:00")

    google.connect_account(owner_client)

    assert google.list_start_times() == ["2027-01-12T14:00:00-05:00"]


def test_reconnecting_deletes_event_of_booking_dismissed_meanwhile(google, owner_client, lead):
    booking_id = create_booking(owner_client, lead)
    google.connect_account(owner_client)
    owner_client.delete("/calendar/connection")
    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    google.connect_account(owner_client)

    assert google.list_events() == []


def test_connecting_other_account_inserts_events_there(google, owner_client, lead):
    create_booking(owner_client, lead)
    google.connect_account(owner_client)

    google.connect_account(owner_client, "work@example.com")

    assert google.list_start_times("work@example.com") == ["2027-01-12T10:00:00-05:00"]
