from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight.integrations.task_queue import TaskName
from porchlight.models import Notification, NotificationKind, db
from tests.support.client import create_client
from tests.support.clock import FROZEN_TIME
from tests.support.factories import BookingFactory, LeadFactory, ReminderFactory, update_row
from tests.support.notifications import list_notification_titles
from tests.support.tasks import run_periodic_task


def register_device(client):
    device_url = f"/devices/{uuid4()}"
    client.put(device_url)
    return device_url


def add_notification(member, lead, title="New request", kind=NotificationKind.NEW_LEAD, **values):
    notification = Notification(
        member_id=member.id,
        lead_id=lead.id,
        kind=kind,
        title=title,
        body="Deep clean",
        **values,
    )
    db.session.add(notification)
    db.session.commit()
    return notification


def send_receipt(client, device_url, notification_id):
    return client.post(f"{device_url}/receipts", json={"notificationIds": [notification_id]})


def list_pending_titles(client, device_url):
    return [item["title"] for item in client.get(f"{device_url}/notifications").json["items"]]


@pytest.fixture
def device_url(owner_client):
    return register_device(owner_client)


def test_pending_notifications_are_listed_oldest_first(owner, owner_client, lead, device_url):
    add_notification(owner, lead, "Second", created_at=FROZEN_TIME + timedelta(minutes=1))
    add_notification(owner, lead, "First")

    assert list_pending_titles(owner_client, device_url) == ["First", "Second"]


def test_notification_older_than_registration_is_omitted(owner, owner_client, lead, device_url):
    add_notification(owner, lead, created_at=FROZEN_TIME - timedelta(seconds=1))

    assert list_pending_titles(owner_client, device_url) == []


def test_repeated_registration_keeps_notifications(owner, owner_client, lead, device_url, clock):
    add_notification(owner, lead)
    clock.shift(timedelta(minutes=5))

    owner_client.put(device_url)

    assert list_pending_titles(owner_client, device_url) == ["New request"]


def test_receipt_ends_delivery(owner, owner_client, lead, device_url):
    notification = add_notification(owner, lead)

    send_receipt(owner_client, device_url, notification.id)

    assert list_pending_titles(owner_client, device_url) == []


def test_receipt_does_not_affect_other_device(owner, owner_client, lead, device_url):
    tablet_client = create_client(owner.user)
    tablet_url = register_device(tablet_client)
    notification = add_notification(owner, lead)

    send_receipt(owner_client, device_url, notification.id)

    assert list_pending_titles(tablet_client, tablet_url) == ["New request"]


def test_repeated_receipt_is_accepted(owner, owner_client, lead, device_url):
    notification = add_notification(owner, lead)
    send_receipt(owner_client, device_url, notification.id)

    assert send_receipt(owner_client, device_url, notification.id).status_code == 204


def test_receipt_for_unknown_notification_is_accepted(owner_client, device_url):
    assert send_receipt(owner_client, device_url, uuid4()).status_code == 204


def test_device_of_another_session_is_not_registered(staff_client, device_url):
    response = staff_client.get(f"{device_url}/notifications")

    assert (response.status_code, response.json["code"]) == (404, "device_not_registered")


def test_reregistered_device_gets_only_notifications_of_new_user(
    owner, staff, staff_client, lead, device_url
):
    staff_client.put(device_url)
    add_notification(owner, lead, "For the owner")
    add_notification(staff, LeadFactory(assignee=staff), "For staff")

    assert list_pending_titles(staff_client, device_url) == ["For staff"]


def test_notification_about_reassigned_lead_is_omitted(owner, staff, staff_client):
    device_url = register_device(staff_client)
    lead = LeadFactory(assignee=staff)
    add_notification(staff, lead)

    update_row(lead, assignee=owner)

    assert list_pending_titles(staff_client, device_url) == []


def test_notification_about_own_booking_needs_no_assignment(staff, staff_client, lead):
    device_url = register_device(staff_client)
    booking = BookingFactory(lead=lead, member=staff)

    add_notification(staff, lead, "New booking", NotificationKind.BOOKING, booking_id=booking.id)

    assert list_pending_titles(staff_client, device_url) == ["New booking"]


def test_notification_about_completed_reminder_is_omitted(owner_client, lead, device_url):
    reminder = ReminderFactory(lead=lead, due_at=FROZEN_TIME)
    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    owner_client.post(f"/reminders/{reminder.id}/complete")

    assert list_pending_titles(owner_client, device_url) == []


def test_purge_deletes_notifications_older_than_seven_days(owner, lead):
    add_notification(owner, lead, "Expired", created_at=FROZEN_TIME - timedelta(days=7, seconds=1))
    add_notification(owner, lead, "Retained", created_at=FROZEN_TIME - timedelta(days=7))

    run_periodic_task(TaskName.PURGE_OLD_NOTIFICATIONS)

    assert list_notification_titles(owner) == ["Retained"]


def test_previous_member_is_notified_of_reassigned_booking(
    owner, owner_client, staff, staff_client, lead
):
    device_url = register_device(staff_client)
    booking = BookingFactory(lead=lead, member=staff)

    owner_client.post(f"/bookings/{booking.id}/reschedule", json={"memberId": owner.id})

    assert list_pending_titles(staff_client, device_url) == ["Booking given to Dana Reyes"]


def test_member_is_notified_of_booking_dismissed_by_lead_deletion(
    owner_client, staff, staff_client, lead
):
    device_url = register_device(staff_client)
    BookingFactory(lead=lead, member=staff)

    owner_client.delete(f"/leads/{lead.id}")

    assert list_pending_titles(staff_client, device_url) == ["Booking canceled"]
