from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from tests.calendar.support import create_booking, dismiss_booking, get_event_id, reassign_booking
from tests.support.bookings import post_reschedule
from tests.support.factories import LeadFactory
from tests.support.plans import grant_pro
from tests.support.tasks import discard_queued_tasks, run_periodic_task, run_queued_tasks

pytestmark = pytest.mark.usefixtures("connected_calendar")


@pytest.fixture
def booking_id(owner_client, business, lead):
    """A booking at 10:00 whose event exists, in a business on Pro."""
    grant_pro(business)
    booking_id = create_booking(owner_client, lead)
    run_queued_tasks()
    return booking_id


@pytest.mark.usefixtures("booking_id")
def test_booking_inserts_event(google):
    [event] = google.list_events()

    assert (event["summary"], event["start"], event["end"]) == (
        "Priya Raman",
        {"dateTime": "2027-01-12T10:00:00-05:00", "timeZone": "America/New_York"},
        {"dateTime": "2027-01-12T11:00:00-05:00", "timeZone": "America/New_York"},
    )


def test_booking_stores_event_id(google, owner_client, booking_id):
    [event] = google.list_events()

    assert get_event_id(owner_client, booking_id) == event["id"]


def test_booking_request_does_not_call_google(google, owner_client, lead):
    google.called_views.clear()

    create_booking(owner_client, lead)

    assert google.called_views == []


def test_markup_stays_text_in_event(google, owner_client, owner):
    lead = LeadFactory(assignee=owner, name="O'Brien & Søn <b>", email=None, phone="555 010 0142")

    create_booking(owner_client, lead, notes="<b>李</b>")
    run_queued_tasks()

    [event] = google.list_events()
    assert event["summary"] == "O'Brien & Søn <b>"
    assert event["description"].splitlines()[:2] == ["555 010 0142", "&lt;b&gt;李&lt;/b&gt;"]


def test_rescheduling_patches_event(google, owner_client, booking_id):
    google.called_views.clear()

    post_reschedule(owner_client, booking_id, "14:00")
    run_queued_tasks()

    assert google.called_views == ["patch_event"]
    assert google.list_start_times() == ["2027-01-12T14:00:00-05:00"]


@pytest.mark.usefixtures("booking_id")
def test_editing_lead_address_updates_event(google, owner_client, lead):
    owner_client.patch(f"/leads/{lead.id}", json={"address": "4 Mill Lane"})
    run_queued_tasks()

    assert google.list_events()[0]["location"] == "4 Mill Lane"


def test_dismissing_deletes_event(google, owner_client, booking_id):
    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    assert google.list_events() == []


def test_dismissing_clears_event_id(owner_client, booking_id):
    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    assert get_event_id(owner_client, booking_id) is None


def test_reassigning_moves_event_to_other_calendar(
    google, owner_client, staff, staff_client, booking_id
):
    google.connect_account(staff_client, "luis@example.com")

    reassign_booking(owner_client, booking_id, staff)
    run_queued_tasks()

    assert google.list_start_times("dana@example.com") == []
    assert google.list_start_times("luis@example.com") == ["2027-01-12T10:00:00-05:00"]


def test_late_deletion_keeps_event_id_of_new_member(
    google, owner_client, staff, staff_client, booking_id, clock
):
    google.connect_account(staff_client, "luis@example.com")
    google.fail_next_request("delete_event", 503, "backendError")
    reassign_booking(owner_client, booking_id, staff)
    run_queued_tasks()

    clock.shift(timedelta(seconds=10))
    run_periodic_task(TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS)

    assert google.list_events("dana@example.com") == []
    assert get_event_id(owner_client, booking_id) == booking_id.replace("-", "")


def test_reassigning_back_restores_deleted_event(google, owner_client, owner, staff, booking_id):
    reassign_booking(owner_client, booking_id, staff)
    run_queued_tasks()

    reassign_booking(owner_client, booking_id, owner)
    run_queued_tasks()

    assert google.list_start_times() == ["2027-01-12T10:00:00-05:00"]


def test_rescheduling_recreates_event_that_google_purged(google, owner_client, booking_id):
    google.purge_events()

    post_reschedule(owner_client, booking_id, "14:00")
    run_queued_tasks()

    assert google.list_start_times() == ["2027-01-12T14:00:00-05:00"]


def test_change_during_request_to_google_is_synced_afterwards(
    app, google, owner_client, booking_id
):
    def reschedule_again():
        with app.app_context():
            post_reschedule(owner_client, booking_id, "15:00")
            run_queued_tasks()

    google.intercept_next_request("patch_event", reschedule_again)

    post_reschedule(owner_client, booking_id, "14:00")
    run_queued_tasks()

    assert google.list_start_times() == ["2027-01-12T15:00:00-05:00"]


def test_dismissal_during_insert_leaves_no_event(app, google, owner_client, lead):
    booking_id = create_booking(owner_client, lead)

    def dismiss_concurrently():
        with app.app_context():
            dismiss_booking(owner_client, booking_id)

    google.intercept_next_request("insert_event", dismiss_concurrently)

    run_queued_tasks()

    assert google.called_views[-2:] == ["insert_event", "delete_event"]
    assert google.list_events() == []


def test_beat_enqueues_sync_whose_task_was_lost(google, owner_client, lead):
    create_booking(owner_client, lead)
    discard_queued_tasks()

    run_periodic_task(TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS)

    assert len(google.list_events()) == 1


@pytest.mark.usefixtures("booking_id")
def test_beat_skips_completed_sync(google):
    google.called_views.clear()

    run_periodic_task(TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS)

    assert google.called_views == []
