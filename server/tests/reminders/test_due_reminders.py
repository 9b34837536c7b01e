from datetime import timedelta

from sqlalchemy import select

from porchlight.integrations.task_queue import TaskName
from porchlight.models import Reminder, db
from tests.support.clock import FROZEN_TIME
from tests.support.events import capture_events
from tests.support.factories import ReminderFactory
from tests.support.notifications import list_notification_titles
from tests.support.plans import expire_pro
from tests.support.tasks import run_periodic_task


def test_due_reminder_is_sent_once(owner, lead):
    ReminderFactory(lead=lead, due_at=FROZEN_TIME)

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)
    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == ["Follow up with Priya Raman"]


def test_notification_is_published_with_id_of_reminder(owner, lead):
    reminder = ReminderFactory(lead=lead, due_at=FROZEN_TIME)

    with capture_events(owner) as events:
        run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert events == [{"type": "notification.created", "notificationId": str(reminder.id)}]


def test_future_reminder_is_not_sent(owner, lead):
    ReminderFactory(lead=lead, due_at=FROZEN_TIME + timedelta(seconds=1))

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == []


def test_completed_reminder_is_not_sent(owner, lead):
    ReminderFactory(lead=lead, due_at=FROZEN_TIME, done=True)

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == []


def test_reminder_locked_by_another_worker_is_skipped(owner, lead):
    ReminderFactory(lead=lead, due_at=FROZEN_TIME)

    with db.engine.begin() as connection:
        connection.execute(select(Reminder).with_for_update())
        run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == []


def test_snoozed_reminder_is_sent_again(owner, owner_client, lead, clock):
    ReminderFactory(lead=lead, due_at=FROZEN_TIME)
    run_periodic_task(TaskName.SEND_DUE_REMINDERS)
    owner_client.put(f"/leads/{lead.id}/reminder", json={"dueAt": "2027-01-11T13:00:00Z"})
    clock.shift(timedelta(hours=1))

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == ["Follow up with Priya Raman"] * 2


def test_reminder_goes_to_assignee(staff):
    ReminderFactory(lead__assignee=staff, lead__name="Marco Diaz", due_at=FROZEN_TIME)

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(staff) == ["Follow up with Marco Diaz"]


def test_reminder_of_read_only_staff_goes_to_owner(business, owner, staff):
    ReminderFactory(lead__assignee=staff, lead__name="Marco Diaz", due_at=FROZEN_TIME)
    expire_pro(business)

    run_periodic_task(TaskName.SEND_DUE_REMINDERS)

    assert list_notification_titles(owner) == ["Follow up with Marco Diaz"]
