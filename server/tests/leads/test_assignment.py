from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from porchlight.models import MemberStatus
from tests.support.clock import FROZEN_TIME
from tests.support.events import capture_events
from tests.support.factories import LeadFactory, OwnerFactory, ReminderFactory, StaffFactory
from tests.support.notifications import list_notification_titles
from tests.support.plans import expire_pro
from tests.support.smtp_sink import get_text_body
from tests.support.tasks import run_periodic_task


def assign_lead(client, lead, assignee):
    return client.patch(f"/leads/{lead.id}", json={"assigneeId": str(assignee.id)})


def test_assigned_lead_becomes_visible_to_staff(owner_client, staff, staff_client, lead):
    assign_lead(owner_client, lead, staff)

    assert staff_client.get(f"/leads/{lead.id}").status_code == 200


def test_reminder_follows_assignee(owner_client, staff, lead):
    ReminderFactory(lead=lead)

    response = assign_lead(owner_client, lead, staff)

    assert response.json["openReminder"]["memberId"] == str(staff.id)


def test_first_response_reminder_uses_hours_of_new_assignee(owner, owner_client, staff, clock):
    next_week = FROZEN_TIME + timedelta(days=7)
    lead = LeadFactory(assignee=owner, name="Tom Okafor", first_response_reminder_due_at=next_week)
    assign_lead(owner_client, lead, staff)

    clock.shift(timedelta(hours=3))
    run_periodic_task(TaskName.SEND_FIRST_RESPONSE_REMINDERS)

    assert "Tom Okafor is waiting for a reply" in list_notification_titles(staff)


def test_assignee_is_notified_once(owner_client, staff, lead):
    assign_lead(owner_client, lead, staff)
    assign_lead(owner_client, lead, staff)

    assert list_notification_titles(staff) == ["Assigned to you: Priya Raman"]


def test_assignee_is_emailed_the_contact_details(owner_client, staff, lead, smtp_sink):
    assign_lead(owner_client, lead, staff)

    [email] = smtp_sink.collect_emails("luis@example.com")
    assert email["Subject"] == "Assigned to you: Priya Raman"
    assert "priya@example.com" in get_text_body(email)


def test_self_assignment_sends_no_notification(owner, owner_client, staff):
    assign_lead(owner_client, LeadFactory(assignee=staff), owner)

    assert list_notification_titles(owner) == []


def test_read_only_assignee_is_not_notified(business, owner_client, staff, lead):
    expire_pro(business)

    assign_lead(owner_client, lead, staff)

    assert list_notification_titles(staff) == []


def test_previous_assignee_receives_event(owner, owner_client, staff):
    lead = LeadFactory(assignee=staff)

    with capture_events(staff) as events:
        assign_lead(owner_client, lead, owner)

    assert events == [{"type": "lead.updated", "leadId": str(lead.id)}]


def test_null_assignee_returns_lead_to_owner(owner, owner_client, staff):
    lead = LeadFactory(assignee=staff)

    response = owner_client.patch(f"/leads/{lead.id}", json={"assigneeId": None})

    assert response.json["assigneeId"] == str(owner.id)


def test_staff_cannot_assign(owner, staff, staff_client):
    assert assign_lead(staff_client, LeadFactory(assignee=staff), owner).status_code == 403


@pytest.mark.parametrize("status", [MemberStatus.INVITED, MemberStatus.REMOVED])
def test_refuses_inactive_assignee(business, owner_client, lead, status):
    assignee = StaffFactory(business=business, status=status, user=None)

    assert assign_lead(owner_client, lead, assignee).status_code == 422


def test_refuses_assignee_from_another_business(owner_client, lead):
    assert assign_lead(owner_client, lead, OwnerFactory()).status_code == 422
