import pytest

from porchlight.integrations.task_queue import TaskName
from tests.bookings.support import list_headings
from tests.support.bookings import build_instant, post_booking, post_reschedule
from tests.support.tasks import run_periodic_task

pytestmark = pytest.mark.usefixtures("pro_plan")


def send_reminders_at(clock, local_time, day):
    clock.move_to(build_instant(local_time, day).timestamp())
    run_periodic_task(TaskName.SEND_BOOKING_REMINDERS)


@pytest.mark.parametrize(
    ("day", "local_time", "expected_headings"),
    [
        ("2027-01-11", "09:59", []),
        ("2027-01-11", "10:00", ["See you soon"]),
        ("2027-01-12", "10:01", []),
    ],
)
def test_reminder_is_sent_in_the_day_before_the_start(
    owner_client, lead, smtp_sink, clock, day, local_time, expected_headings
):
    post_booking(owner_client, lead, "10:00", shouldEmailCustomer=False)

    send_reminders_at(clock, local_time, day)

    assert list_headings(smtp_sink) == expected_headings


def test_reminder_is_sent_once(owner_client, lead, smtp_sink, clock):
    post_booking(owner_client, lead, "10:00")

    send_reminders_at(clock, "10:00", "2027-01-11")
    send_reminders_at(clock, "10:01", "2027-01-11")

    assert list_headings(smtp_sink) == ["You're booked", "See you soon"]


def test_booking_within_a_day_gets_no_reminder(owner_client, lead, smtp_sink, clock):
    post_booking(owner_client, lead, "15:00", "2027-01-11")

    send_reminders_at(clock, "08:00", "2027-01-11")

    assert list_headings(smtp_sink) == ["You're booked"]


def test_move_schedules_a_new_reminder(owner_client, booking, smtp_sink, clock):
    post_reschedule(owner_client, booking.id, "10:00", "2027-01-15")

    send_reminders_at(clock, "10:00", "2027-01-14")

    assert list_headings(smtp_sink) == ["Your appointment has moved", "See you soon"]


def test_dismissed_booking_gets_no_reminder(owner_client, lead, smtp_sink, clock):
    booking_id = post_booking(owner_client, lead, "10:00").json["id"]
    owner_client.post(f"/bookings/{booking_id}/dismiss")

    send_reminders_at(clock, "10:00", "2027-01-11")

    assert "See you soon" not in list_headings(smtp_sink)


@pytest.mark.parametrize("reason", ["lost", "spam"])
def test_discarded_lead_gets_no_reminder(owner_client, lead, smtp_sink, clock, reason):
    post_booking(owner_client, lead, "10:00")
    owner_client.post(f"/leads/{lead.id}/archive", json={"reason": reason})

    send_reminders_at(clock, "10:00", "2027-01-11")

    assert list_headings(smtp_sink) == ["You're booked"]
