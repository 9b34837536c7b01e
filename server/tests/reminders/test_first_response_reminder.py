"""Times are in America/New_York. Members work 09:00 to 17:00, Monday to Friday."""

from datetime import datetime

import pytest

from porchlight.integrations.task_queue import TaskName
from porchlight.models import ArchiveReason, Stage, TimeOff, db
from porchlight.operations.reminders.first_response import schedule_first_response_reminder
from tests.support.clock import FROZEN_TIME
from tests.support.factories import LeadFactory, update_row
from tests.support.form import CUSTOMER, LEADS_PATH
from tests.support.notifications import list_notification_titles
from tests.support.tasks import run_periodic_task

REMINDER_TITLE = "Priya Raman is waiting for a reply"
CREATION_AND_DUE_TIMES = [
    pytest.param("2027-01-11T10:00", "2027-01-11T11:00", id="within working hours"),
    pytest.param("2027-01-11T02:00", "2027-01-11T10:00", id="before working hours"),
    pytest.param("2027-01-11T16:40", "2027-01-12T09:40", id="across a night"),
    pytest.param("2027-01-15T18:00", "2027-01-18T10:00", id="across a weekend"),
]


def parse_local_time(local_time):
    return datetime.fromisoformat(f"{local_time}-05:00")


def add_lead_at(clock, local_time, assignee):
    clock.move_to(parse_local_time(local_time))
    lead = LeadFactory(assignee=assignee, name="Priya Raman")
    schedule_first_response_reminder(lead)
    db.session.commit()
    return lead


def run_task_at(clock, local_time, offset_seconds=0):
    clock.move_to(parse_local_time(local_time))
    clock.shift(offset_seconds)
    run_periodic_task(TaskName.SEND_FIRST_RESPONSE_REMINDERS)


@pytest.mark.parametrize(("created_at", "due_at"), CREATION_AND_DUE_TIMES)
def test_reminder_is_sent_after_one_working_hour(owner, clock, created_at, due_at):
    add_lead_at(clock, created_at, owner)

    run_task_at(clock, due_at)

    assert list_notification_titles(owner) == [REMINDER_TITLE]


@pytest.mark.parametrize(("created_at", "due_at"), CREATION_AND_DUE_TIMES)
def test_reminder_is_not_sent_before_one_working_hour(owner, clock, created_at, due_at):
    add_lead_at(clock, created_at, owner)

    run_task_at(clock, due_at, offset_seconds=-1)

    assert list_notification_titles(owner) == []


def test_postponed_reminder_is_sent_once(owner, clock):
    add_lead_at(clock, "2027-01-11T02:00", owner)

    for local_time in ("2027-01-11T03:00", "2027-01-11T10:00", "2027-01-11T12:00"):
        run_task_at(clock, local_time)

    assert list_notification_titles(owner) == [REMINDER_TITLE]


def test_form_submission_schedules_reminder(client, owner, clock):
    client.post(LEADS_PATH, json=CUSTOMER)

    run_task_at(clock, "2027-01-11T10:00")

    assert REMINDER_TITLE in list_notification_titles(owner)


def test_time_off_is_not_working_time(owner, clock):
    start, end = parse_local_time("2027-01-11T00:00"), parse_local_time("2027-01-13T00:00")
    db.session.add(TimeOff(member=owner, start=start, end=end))
    add_lead_at(clock, "2027-01-11T10:00", owner)

    run_task_at(clock, "2027-01-13T09:59")

    assert list_notification_titles(owner) == []


def test_reminder_uses_hours_of_current_assignee(owner, staff, clock):
    update_row(staff, hours={**staff.hours, "mon": [["06:00", "14:00"]]})
    update_row(add_lead_at(clock, "2027-01-11T07:00", owner), assignee=staff)

    run_task_at(clock, "2027-01-11T08:00")

    assert list_notification_titles(staff) == [REMINDER_TITLE]


def test_assignee_without_working_hours_is_not_reminded(owner, clock):
    update_row(owner, hours={weekday: [] for weekday in owner.hours})
    add_lead_at(clock, "2027-01-11T10:00", owner)

    run_task_at(clock, "2027-01-12T10:00")

    assert list_notification_titles(owner) == []


@pytest.mark.parametrize(
    "changes",
    [
        {"stage": Stage.CONTACTED},
        {"first_response_at": FROZEN_TIME},
        {"archived_at": FROZEN_TIME, "archive_reason": ArchiveReason.SPAM},
        {"deleted_at": FROZEN_TIME},
    ],
    ids=["moved", "answered", "archived", "deleted"],
)
def test_handled_lead_gets_no_reminder(owner, clock, changes):
    update_row(add_lead_at(clock, "2027-01-11T07:00", owner), **changes)

    run_task_at(clock, "2027-01-11T10:00")

    assert list_notification_titles(owner) == []
