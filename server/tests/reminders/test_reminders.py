from datetime import timedelta

import pytest

from porchlight.models import ArchiveReason
from tests.support.clock import FROZEN_TIME
from tests.support.events import capture_events
from tests.support.factories import LeadFactory, ReminderFactory, update_row
from tests.support.plans import expire_pro


def set_reminder(client, lead, due_at="2027-01-12T09:00:00-05:00"):
    return client.put(f"/leads/{lead.id}/reminder", json={"dueAt": due_at})


def get_open_reminder(client, lead):
    return client.get(f"/leads/{lead.id}").json["openReminder"]


def list_lead_names(client, **query):
    items = client.get("/reminders", query_string=query).json["items"]
    return [item["lead"]["name"] for item in items]


def add_reminder(assignee, lead_name, due_in_hours=1):
    due_at = FROZEN_TIME + timedelta(hours=due_in_hours)
    return ReminderFactory(lead=LeadFactory(assignee=assignee, name=lead_name), due_at=due_at)


def test_set_reminder_becomes_open_reminder_of_lead(owner_client, lead):
    set_reminder(owner_client, lead)

    assert get_open_reminder(owner_client, lead)["dueAt"] == "2027-01-12T14:00:00Z"


def test_reminder_belongs_to_assignee(owner_client, staff):
    response = set_reminder(owner_client, LeadFactory(assignee=staff))

    assert response.json["memberId"] == str(staff.id)


def test_snoozing_replaces_open_reminder(owner_client, lead):
    ReminderFactory(lead=lead)

    set_reminder(owner_client, lead, "2027-01-15T14:00:00Z")

    items = owner_client.get("/reminders").json["items"]
    assert [item["dueAt"] for item in items] == ["2027-01-15T14:00:00Z"]


def test_snoozed_default_reminder_survives_move_to_booked(owner_client, lead):
    ReminderFactory(lead=lead, is_default=True)
    set_reminder(owner_client, lead)

    owner_client.patch(f"/leads/{lead.id}", json={"stage": "booked"})

    assert get_open_reminder(owner_client, lead)["dueAt"] == "2027-01-12T14:00:00Z"


def test_setting_reminder_publishes_lead_updated(owner, owner_client, lead):
    with capture_events(owner) as events:
        set_reminder(owner_client, lead)

    assert events == [{"type": "lead.updated", "leadId": str(lead.id)}]


@pytest.mark.parametrize(
    "due_at", ["2027-01-11T12:00:00Z", "2027-01-12T09:00:00", "9999-12-31T23:59:59Z", "soon", None]
)
def test_past_or_malformed_due_time_is_field_error(owner_client, lead, due_at):
    response = set_reminder(owner_client, lead, due_at)

    assert (response.status_code, list(response.json["fields"])) == (422, ["dueAt"])


def test_archived_lead_refuses_reminder(owner_client, lead):
    update_row(lead, archived_at=FROZEN_TIME, archive_reason=ArchiveReason.DONE)

    assert set_reminder(owner_client, lead).status_code == 409


def test_completing_clears_open_reminder(owner_client, lead):
    reminder = ReminderFactory(lead=lead)

    owner_client.post(f"/reminders/{reminder.id}/complete")

    assert get_open_reminder(owner_client, lead) is None


def test_completing_replaced_reminder_keeps_its_replacement(owner_client, lead):
    reminder = ReminderFactory(lead=lead)
    set_reminder(owner_client, lead)

    owner_client.post(f"/reminders/{reminder.id}/complete")

    assert get_open_reminder(owner_client, lead)["dueAt"] == "2027-01-12T14:00:00Z"


def test_list_is_ordered_by_due_time(owner, owner_client):
    add_reminder(owner, "Aiko Mori", due_in_hours=48)
    add_reminder(owner, "Hannah Lind", due_in_hours=-2)
    add_reminder(owner, "Marco Diaz", due_in_hours=3)

    assert list_lead_names(owner_client) == ["Hannah Lind", "Marco Diaz", "Aiko Mori"]


def test_upcoming_list_omits_overdue_reminders(owner, owner_client):
    add_reminder(owner, "Hannah Lind", due_in_hours=-2)
    add_reminder(owner, "Marco Diaz", due_in_hours=3)

    assert list_lead_names(owner_client, isUpcomingOnly="true") == ["Marco Diaz"]


def test_list_omits_reminders_of_other_businesses(owner_client):
    ReminderFactory()

    assert list_lead_names(owner_client) == []


def test_owner_list_omits_reminders_of_staff(owner, owner_client, staff):
    add_reminder(owner, "Hannah Lind")
    add_reminder(staff, "Marco Diaz")

    assert list_lead_names(owner_client) == ["Hannah Lind"]


def test_owner_list_includes_reminders_of_read_only_staff(business, owner_client, staff):
    add_reminder(staff, "Marco Diaz")
    expire_pro(business)

    assert list_lead_names(owner_client) == ["Marco Diaz"]


def test_listed_lead_has_its_open_reminder(owner, owner_client):
    reminder = add_reminder(owner, "Marco Diaz")

    [item] = owner_client.get("/reminders").json["items"]

    assert item["lead"]["openReminder"]["id"] == str(reminder.id)
