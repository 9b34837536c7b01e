from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from porchlight.models import (
    AttachmentContent,
    Booking,
    BookingStatus,
    Lead,
    Message,
    Reminder,
    db,
)
from tests.support.clock import FROZEN_TIME
from tests.support.factories import (
    AttachmentFactory,
    BookingFactory,
    LeadFactory,
    MessageFactory,
    ReminderFactory,
    update_row,
)
from tests.support.queries import count_rows
from tests.support.tasks import run_periodic_task

THIRTY_DAYS_AGO = FROZEN_TIME - timedelta(days=30)


@pytest.fixture
def expired_lead(owner):
    """A lead that was deleted 30 days ago, with a message, booking, reminder and attachment."""
    lead = LeadFactory(assignee=owner, deleted_at=THIRTY_DAYS_AGO)
    MessageFactory(lead=lead)
    BookingFactory(lead=lead, status=BookingStatus.DISMISSED)
    ReminderFactory(lead=lead, done=True)
    AttachmentFactory(lead_id=lead.id)
    return lead


def test_deleting_moves_lead_to_deleted_list(owner_client, lead, list_lead_names):
    owner_client.delete(f"/leads/{lead.id}")

    assert list_lead_names() == []
    assert list_lead_names(deleted=True) == ["Priya Raman"]


def test_deleted_lead_is_not_found(owner_client, lead):
    owner_client.delete(f"/leads/{lead.id}")

    assert owner_client.get(f"/leads/{lead.id}").status_code == 404


def test_deleting_dismisses_scheduled_booking(owner_client, lead):
    booking = BookingFactory(lead=lead)

    owner_client.delete(f"/leads/{lead.id}")

    assert booking.status is BookingStatus.DISMISSED


def test_deleting_emails_customer_about_upcoming_booking_only(owner_client, lead, smtp_sink):
    BookingFactory(lead=lead, start=FROZEN_TIME - timedelta(days=3))
    BookingFactory(lead=lead)

    owner_client.delete(f"/leads/{lead.id}")

    assert len(smtp_sink.collect_emails("priya@example.com")) == 1


def test_deleting_clears_reminder(owner_client, lead):
    reminder = ReminderFactory(lead=lead)

    owner_client.delete(f"/leads/{lead.id}")

    assert reminder.done is True


def test_staff_cannot_delete(staff, staff_client):
    lead = LeadFactory(assignee=staff)

    assert staff_client.delete(f"/leads/{lead.id}").status_code == 403


def test_staff_cannot_list_deleted_leads(staff_client):
    assert staff_client.get("/leads?deleted=true").status_code == 403


def test_staff_cannot_restore(staff, staff_client):
    lead = LeadFactory(assignee=staff, deleted_at=FROZEN_TIME)

    assert staff_client.post(f"/leads/{lead.id}/restore").status_code == 403


def test_restoring_returns_lead_to_pipeline(owner_client, lead, list_lead_names):
    owner_client.delete(f"/leads/{lead.id}")

    owner_client.post(f"/leads/{lead.id}/restore")

    assert list_lead_names(stage="new") == ["Priya Raman"]


def test_restoring_leaves_booking_dismissed(owner_client, lead):
    booking = BookingFactory(lead=lead)
    owner_client.delete(f"/leads/{lead.id}")

    owner_client.post(f"/leads/{lead.id}/restore")

    assert booking.status is BookingStatus.DISMISSED


def test_expired_lead_cannot_be_restored(owner_client, expired_lead):
    assert owner_client.post(f"/leads/{expired_lead.id}/restore").status_code == 404


def test_deleted_list_excludes_expired_lead(expired_lead, list_lead_names):
    assert list_lead_names(deleted=True) == []


@pytest.mark.parametrize("model", [Lead, Message, Booking, Reminder, AttachmentContent])
def test_purge_deletes_rows_of_expired_lead(expired_lead, model):
    run_periodic_task(TaskName.PURGE_DELETED_LEADS)

    assert count_rows(model) == 0


def test_every_foreign_key_to_leads_cascades():
    foreign_keys = [key for table in db.metadata.sorted_tables for key in table.foreign_keys]

    assert {key.ondelete for key in foreign_keys if key.references(Lead.__table__)} == {"CASCADE"}


@pytest.mark.parametrize("deleted_at", [None, THIRTY_DAYS_AGO + timedelta(seconds=1)])
def test_purge_keeps_lead_that_has_not_expired(lead, deleted_at):
    update_row(lead, deleted_at=deleted_at)

    run_periodic_task(TaskName.PURGE_DELETED_LEADS)

    assert count_rows(Lead) == 1
