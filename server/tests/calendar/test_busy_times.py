from datetime import time, timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from tests.calendar.support import create_booking, dismiss_booking, get_calendar_status
from tests.support.bookings import build_instant, get_slots, list_local_times, post_reschedule
from tests.support.plans import grant_pro
from tests.support.tasks import run_periodic_task, run_queued_tasks

pytestmark = pytest.mark.usefixtures("connected_calendar")

ALL_HOURS = [9, 10, 11, 12, 13, 14, 15, 16]


@pytest.fixture
def list_free_hours(owner_client, owner):
    def list_hours(**query):
        local_times = list_local_times(get_slots(owner_client, owner, **query))
        return [time.fromisoformat(local_time).hour for local_time in local_times]

    return list_hours


def add_timed_event(google, start="10:00", end="12:00", **properties):
    google.add_event(
        start={"dateTime": build_instant(start).isoformat()},
        end={"dateTime": build_instant(end).isoformat()},
        **properties,
    )


def enable_busy_times(api_client):
    api_client.patch("/calendar/connection", json={"shouldBlockBusyTimes": True})
    run_queued_tasks()


def run_next_refresh(clock):
    clock.shift(timedelta(minutes=2))
    run_periodic_task(TaskName.ENQUEUE_BUSY_TIME_REFRESHES)


def test_events_are_not_read_by_default(google, clock):
    run_next_refresh(clock)

    assert "list_events" not in google.called_views


def test_busy_event_hides_slots(google, owner_client, list_free_hours):
    add_timed_event(google, "10:00", "12:00")

    enable_busy_times(owner_client)

    assert list_free_hours() == [9, 12, 13, 14, 15, 16]


def test_disabling_restores_slots(google, owner_client, list_free_hours):
    add_timed_event(google)
    enable_busy_times(owner_client)

    owner_client.patch("/calendar/connection", json={"shouldBlockBusyTimes": False})

    assert list_free_hours() == ALL_HOURS


@pytest.mark.parametrize(
    "properties",
    [
        {"transparency": "transparent"},
        {"attendees": [{"self": True, "responseStatus": "declined"}]},
    ],
)
def test_transparent_or_declined_event_hides_no_slot(
    google, owner_client, list_free_hours, properties
):
    add_timed_event(google, **properties)

    enable_busy_times(owner_client)

    assert list_free_hours() == ALL_HOURS


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_hours"),
    [("2027-01-12", "2027-01-13", []), ("2027-01-11", "2027-01-12", ALL_HOURS)],
)
def test_all_day_event_excludes_its_end_date(
    google, owner_client, list_free_hours, start_date, end_date, expected_hours
):
    google.add_event(start={"date": start_date}, end={"date": end_date})

    enable_busy_times(owner_client)

    assert list_free_hours() == expected_hours


def test_paging_continues_after_empty_page(google, owner_client, list_free_hours):
    add_timed_event(google, "09:00", "16:00")
    google.intercept_next_request("list_events", lambda: {"items": [], "nextPageToken": "0"})

    enable_busy_times(owner_client)

    assert list_free_hours() == [16]


def test_own_event_does_not_block_overlapping_move(owner_client, business, lead, list_free_hours):
    grant_pro(business)
    booking_id = create_booking(owner_client, lead, "14:00", durationMinutes=120)
    enable_busy_times(owner_client)

    offered_hours = list_free_hours(excludeBookingId=booking_id, durationMinutes=120)
    response = post_reschedule(owner_client, booking_id, "15:00")

    assert (offered_hours[-1], response.status_code) == (15, 200)


def test_undeleted_event_of_dismissed_booking_hides_no_slot(
    google, owner_client, lead, list_free_hours
):
    booking_id = create_booking(owner_client, lead)
    run_queued_tasks()
    google.fail_next_request("delete_event", 503, "backendError")
    dismiss_booking(owner_client, booking_id)

    enable_busy_times(owner_client)

    assert len(google.list_events()) == 1
    assert list_free_hours() == ALL_HOURS


def test_slot_request_does_not_call_google(google, owner_client, list_free_hours, clock):
    enable_busy_times(owner_client)
    clock.shift(timedelta(hours=1))
    google.called_views.clear()

    list_free_hours()

    assert google.called_views == []


def test_new_event_hides_slots_after_next_refresh(google, owner_client, list_free_hours, clock):
    enable_busy_times(owner_client)
    add_timed_event(google, "09:00", "16:00")

    run_next_refresh(clock)

    assert list_free_hours() == [16]


def test_failed_refresh_keeps_cached_times(google, owner_client, list_free_hours, clock):
    add_timed_event(google, "09:00", "16:00")
    enable_busy_times(owner_client)
    google.fail_next_request("list_events", 503, "backendError")

    run_next_refresh(clock)

    assert list_free_hours() == [16]


def test_cache_expires_after_30_minutes(google, owner_client, list_free_hours, clock):
    add_timed_event(google)
    enable_busy_times(owner_client)

    clock.shift(timedelta(minutes=30))

    assert list_free_hours() == ALL_HOURS


def test_refresh_with_revoked_grant_requires_reconnect(google, owner_client):
    google.revoke_tokens()

    enable_busy_times(owner_client)

    assert get_calendar_status(owner_client) == "reconnect_required"


def test_reconnecting_keeps_busy_times_enabled(google, owner_client, list_free_hours):
    enable_busy_times(owner_client)
    add_timed_event(google, "09:00", "16:00")

    google.connect_account(owner_client)

    assert list_free_hours() == [16]


def test_enabling_without_connection_is_refused(staff_client):
    response = staff_client.patch("/calendar/connection", json={"shouldBlockBusyTimes": True})

    assert (response.status_code, response.json["code"]) == (409, "calendar_not_connected")
