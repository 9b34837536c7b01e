import pytest

from tests.support.messages import build_raw_email, deliver_email, list_messages, send_message
from tests.support.notifications import list_notification_titles
from tests.support.tasks import run_queued_tasks

REPORT_HEADERS = """\
From: Mail Delivery System <MAILER-DAEMON@example.com>
Auto-Submitted: auto-replied
Content-Type: multipart/report; report-type=delivery-status; boundary=report"""
REPORT_BODY = """\
--report

This is the mail system.
--report
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example.com

Final-Recipient: rfc822; priya@example.com
Action: {action}
Status: {status_code}

--report
Content-Type: {original_type}

Message-ID: {email[Message-ID]}
References: {email[References]}

--report--
"""
QMAIL_BODY = """\
Hi. This is the qmail-send program at example.com.
This is a permanent error; I've given up. Sorry it didn't work out.

<priya@example.com>:
Mailbox is over quota (#5.2.2)

--- Below this line is a copy of the message.

Message-ID: {email[Message-ID]}
"""


@pytest.fixture
def sent_email(owner_client, lead, smtp_sink):
    send_message(owner_client, lead, "First")
    return smtp_sink.collect_emails("priya@example.com")[0]


def deliver_report(
    lead, email, action="failed", status_code="5.1.1", original_type="message/rfc822"
):
    body = REPORT_BODY.format(
        email=email, action=action, status_code=status_code, original_type=original_type
    )
    deliver_email(build_raw_email(lead, REPORT_HEADERS, body.encode()))


def get_statuses_by_body(client, lead):
    return {message["body"]: message["status"] for message in list_messages(client, lead)}


@pytest.mark.parametrize("original_type", ["message/rfc822", "text/rfc822-headers"])
def test_bounce_fails_message_and_adds_no_reply(owner_client, lead, sent_email, original_type):
    deliver_report(lead, sent_email, original_type=original_type)

    assert get_statuses_by_body(owner_client, lead) == {"First": "failed"}


@pytest.mark.parametrize(
    ("status_code", "expected_reason"),
    [
        ("5.1.1", "This email address doesn't exist. Correct it, then retry."),
        ("5.2.2", "Their mailbox is full. Call them, or retry later."),
        ("5.7.1", "The email was refused. Check the address, then retry."),
    ],
)
def test_status_code_selects_reason(owner_client, lead, sent_email, status_code, expected_reason):
    deliver_report(lead, sent_email, status_code=status_code)

    assert list_messages(owner_client, lead)[0]["failureReason"] == expected_reason


def test_bounce_fails_only_its_own_message(owner_client, lead, sent_email, smtp_sink):
    send_message(owner_client, lead, "Second")

    deliver_report(lead, smtp_sink.collect_emails("priya@example.com")[1])

    assert get_statuses_by_body(owner_client, lead) == {"First": "sent", "Second": "failed"}


def test_delay_report_changes_nothing(owner_client, lead, sent_email):
    deliver_report(lead, sent_email, action="delayed", status_code="4.4.1")

    assert get_statuses_by_body(owner_client, lead) == {"First": "sent"}


def test_redelivered_bounce_notifies_once(owner, lead, sent_email):
    deliver_report(lead, sent_email)
    deliver_report(lead, sent_email)

    assert list_notification_titles(owner) == ["Message to Priya Raman not sent"]


def test_bounce_of_earlier_attempt_leaves_retried_message_sent(owner_client, lead, sent_email):
    deliver_report(lead, sent_email)
    owner_client.post(f"/messages/{list_messages(owner_client, lead)[0]['id']}/retry")
    run_queued_tasks()

    deliver_report(lead, sent_email)

    assert get_statuses_by_body(owner_client, lead) == {"First": "sent"}


def test_free_form_delay_warning_changes_nothing(owner_client, lead, sent_email):
    headers = "From: MAILER-DAEMON@example.com\nSubject: Warning: message delayed 24 hours"
    body = f"Message-ID: {sent_email['Message-ID']}".encode()

    deliver_email(build_raw_email(lead, headers, body))

    assert get_statuses_by_body(owner_client, lead) == {"First": "sent"}


def test_free_form_bounce_fails_message(owner_client, lead, sent_email):
    body = QMAIL_BODY.format(email=sent_email).encode()

    deliver_email(build_raw_email(lead, "From: MAILER-DAEMON@example.com", body))

    assert get_statuses_by_body(owner_client, lead) == {"First": "failed"}
