from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from porchlight.models import CalendarConnection, db
from porchlight.services import get_services
from tests.calendar.support import (
    create_booking,
    dismiss_booking,
    get_calendar_status,
    get_event_id,
)
from tests.support.events import capture_events
from tests.support.factories import update_row
from tests.support.tasks import run_periodic_task, run_queued_tasks


@pytest.fixture(autouse=True)
def booking_id(connected_calendar, owner_client, lead):
    """A booking whose sync task is queued."""
    return create_booking(owner_client, lead)


def run_beat_after_delay(clock, **duration):
    clock.shift(timedelta(**duration))
    run_periodic_task(TaskName.ENQUEUE_PENDING_CALENDAR_SYNCS)


def test_retry_after_lost_insert_response_leaves_one_event(google, owner_client, booking_id, clock):
    google.drop_next_response("insert_event")
    run_queued_tasks()

    run_beat_after_delay(clock, seconds=10)

    [event] = google.list_events()
    assert get_event_id(owner_client, booking_id) == event["id"]


def test_dismissal_after_lost_insert_response_deletes_event(google, owner_client, booking_id):
    google.drop_next_response("insert_event")
    run_queued_tasks()

    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    assert google.list_events() == []


@pytest.mark.parametrize(
    ("status", "reason", "expected_delay_seconds"),
    [
        (403, "rateLimitExceeded", 10),
        (403, "userRateLimitExceeded", 10),
        (429, "resourceExhausted", 10),
        (500, "backendError", 10),
        (403, "quotaExceeded", 3600),
    ],
)
def test_transient_error_is_retried_after_delay(
    google, clock, status, reason, expected_delay_seconds
):
    google.fail_next_request("insert_event", status, reason)
    run_queued_tasks()

    run_beat_after_delay(clock, seconds=expected_delay_seconds - 1)
    early_event_count = len(google.list_events())
    run_beat_after_delay(clock, seconds=1)

    assert (early_event_count, len(google.list_events())) == (0, 1)


def test_second_failure_increases_delay(google, clock):
    google.fail_next_request("insert_event", 503, "backendError")
    run_queued_tasks()
    google.fail_next_request("insert_event", 503, "backendError")
    run_beat_after_delay(clock, seconds=10)

    run_beat_after_delay(clock, seconds=19)

    assert google.called_views.count("insert_event") == 2


@pytest.mark.parametrize(("status", "reason"), [(400, "invalid"), (403, "forbidden")])
def test_permanent_error_is_not_retried(google, clock, status, reason):
    google.fail_next_request("insert_event", status, reason)
    run_queued_tasks()

    run_beat_after_delay(clock, hours=2)

    assert google.called_views.count("insert_event") == 1


@pytest.mark.parametrize(("status", "reason"), [(404, "notFound"), (410, "deleted")])
def test_deleting_missing_event_succeeds(google, owner_client, booking_id, status, reason):
    run_queued_tasks()
    google.fail_next_request("delete_event", status, reason)

    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    assert get_event_id(owner_client, booking_id) is None


def test_rejected_access_token_is_refreshed(google, owner_client, booking_id):
    run_queued_tasks()
    google.revoke_tokens(prefix="access-")

    dismiss_booking(owner_client, booking_id)
    run_queued_tasks()

    assert google.list_events() == []


def test_sync_of_crashed_task_is_retried_when_lease_expires(google, clock, monkeypatch):
    def exit_process(*_):
        raise SystemExit

    with monkeypatch.context() as patch:
        patch.setattr(get_services().calendar, "insert_event", exit_process)
        with pytest.raises(SystemExit):
            run_queued_tasks()

    run_beat_after_delay(clock, minutes=5)

    assert len(google.list_events()) == 1


def test_revoked_grant_requires_reconnect(google, owner_client):
    google.revoke_tokens()

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "reconnect_required"


def test_revoked_grant_keeps_booking_without_event_id(google, owner_client, booking_id):
    google.revoke_tokens()

    run_queued_tasks()

    booking = owner_client.get(f"/bookings/{booking_id}").json
    assert (booking["status"], booking["gcalEventId"]) == ("scheduled", None)


def test_revoked_grant_publishes_account_event(google, owner):
    google.revoke_tokens()

    with capture_events(owner) as events:
        run_queued_tasks()

    assert events == [{"type": "account.updated"}]


def test_insufficient_permissions_requires_reconnect(google, owner_client):
    google.fail_next_request("insert_event", 403, "insufficientPermissions")

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "reconnect_required"


def test_undecryptable_token_requires_reconnect(owner, owner_client):
    update_row(db.session.get(CalendarConnection, owner.id), encrypted_refresh_token=b"other key")

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "reconnect_required"


def test_invalid_client_keeps_member_connected(google, owner_client):
    google.intercept_next_request("issue_token", lambda: ({"error": "invalid_client"}, 401))

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "connected"


def test_connection_error_keeps_member_connected(google, owner_client):
    google.stop_server()

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "connected"


def test_failure_of_replaced_grant_keeps_member_connected(app, google, owner_client):
    def reconnect_then_fail():
        with app.app_context():
            google.connect_account(owner_client)
        return {"error": "invalid_grant"}, 400

    google.intercept_next_request("issue_token", reconnect_then_fail)

    run_queued_tasks()

    assert get_calendar_status(owner_client) == "connected"
