from datetime import timedelta

import pytest

from porchlight.integrations.task_queue import TaskName
from tests.support.factories import update_row
from tests.support.messages import list_messages, send_message
from tests.support.notifications import list_notification_titles
from tests.support.tasks import run_periodic_task, run_queued_tasks


@pytest.fixture
def failed_message_id(owner_client, lead, smtp_sink):
    smtp_sink.error_reply = "550 No such user"
    message_id = send_message(owner_client, lead).json["id"]
    run_queued_tasks()
    smtp_sink.error_reply = None
    return message_id


def test_permanent_error_fails_message_with_reason(owner_client, lead, failed_message_id):
    [message] = list_messages(owner_client, lead)

    assert message["status"] == "failed"
    assert message["failureReason"] == "The email was refused. Check the address, then retry."


def test_failed_message_leaves_lead_new(lead, failed_message_id):
    assert lead.stage == "new"


def test_failure_notifies_assignee(owner, failed_message_id):
    assert list_notification_titles(owner) == ["Message to Priya Raman not sent"]


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_status"), [(119, "pending"), (120, "failed")]
)
def test_transient_error_is_retried_for_two_hours(
    owner_client, lead, smtp_sink, clock, elapsed_minutes, expected_status
):
    smtp_sink.error_reply = "451 Try again later"
    send_message(owner_client, lead)
    run_queued_tasks()
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert list_messages(owner_client, lead)[0]["status"] == expected_status


def test_retry_starts_thread_at_corrected_address(owner_client, lead, smtp_sink, failed_message_id):
    update_row(lead, email="raman@example.com")

    owner_client.post(f"/messages/{failed_message_id}/retry")

    [email] = smtp_sink.collect_emails("raman@example.com")
    assert email["Subject"] == "Your request to Maple Cleaning Co."


def test_retry_clears_failure(owner_client, failed_message_id):
    response = owner_client.post(f"/messages/{failed_message_id}/retry")

    assert (response.json["status"], response.json["failureReason"]) == ("pending", None)


def test_repeated_retry_sends_one_email(owner_client, smtp_sink, failed_message_id):
    owner_client.post(f"/messages/{failed_message_id}/retry")
    owner_client.post(f"/messages/{failed_message_id}/retry")

    assert len(smtp_sink.collect_emails("priya@example.com")) == 1
