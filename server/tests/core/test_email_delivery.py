from datetime import timedelta

import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import update

from porchlight.integrations.email_content import Email, EmailBody
from porchlight.integrations.task_queue import TaskName
from porchlight.models import OutgoingEmail, db
from porchlight.operations.emails.outbox import queue_email
from tests.support.messages import list_messages, send_message
from tests.support.smtp_sink import get_html_body
from tests.support.tasks import discard_queued_tasks, run_periodic_task, run_queued_tasks


def commit_email(subject="Hello", paragraph="Hi", lead=None):
    body = EmailBody(paragraphs=[paragraph])
    queue_email(Email(recipient="priya@example.com", subject=subject, body=body), lead=lead)
    db.session.commit()


def fail_first_attempt(smtp_sink, error_reply, **email_options):
    smtp_sink.error_reply = error_reply
    commit_email(**email_options)
    run_queued_tasks()
    smtp_sink.error_reply = None


def override_smtp_reply(monkeypatch, command, reply):
    async def send_reply(server, _argument):
        await server.push(reply)

    monkeypatch.setattr(SMTP, f"smtp_{command}", send_reply)


def test_email_enqueued_twice_is_sent_once(smtp_sink):
    commit_email()

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert len(smtp_sink.emails) == 1


def test_beat_sends_email_whose_task_was_lost(smtp_sink):
    commit_email()
    discard_queued_tasks()

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert len(smtp_sink.emails) == 1


def test_transient_failure_is_retried(smtp_sink, clock):
    fail_first_attempt(smtp_sink, "451 Try again later")
    clock.shift(timedelta(seconds=10))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert len(smtp_sink.emails) == 1


def test_permanent_failure_is_not_retried(smtp_sink, clock):
    fail_first_attempt(smtp_sink, "550 No such user")
    clock.shift(timedelta(hours=1))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert smtp_sink.emails == []


def test_email_is_retried_after_relay_demands_authentication(smtp_sink, clock):
    commit_email()
    with pytest.MonkeyPatch.context() as monkeypatch:
        override_smtp_reply(monkeypatch, "MAIL", "530 Authentication required")
        run_queued_tasks()
    clock.shift(timedelta(seconds=10))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert len(smtp_sink.emails) == 1


def test_accepted_email_is_not_retried_after_failed_quit(smtp_sink, clock, monkeypatch):
    override_smtp_reply(monkeypatch, "QUIT", "421 Shutting down")
    commit_email()
    run_queued_tasks()
    clock.shift(timedelta(hours=1))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert len(smtp_sink.emails) == 1


def test_deferred_email_is_sent_before_newer_email_of_same_lead(smtp_sink, clock, lead):
    fail_first_attempt(smtp_sink, "451 Try again later", subject="Confirmed", lead=lead)
    clock.shift(timedelta(seconds=1))

    commit_email(subject="Canceled", lead=lead)

    emails = smtp_sink.collect_emails("priya@example.com")
    assert [email["Subject"] for email in emails] == ["Confirmed", "Canceled"]


def test_retried_email_keeps_its_date(smtp_sink, clock):
    fail_first_attempt(smtp_sink, "451 Try again later")
    clock.shift(timedelta(hours=1))

    run_periodic_task(TaskName.ENQUEUE_PENDING_EMAILS)

    assert smtp_sink.emails[0]["Date"] == "Mon, 11 Jan 2027 12:00:00 +0000"


def test_message_that_cannot_be_rendered_fails_after_retry_period(owner_client, lead, clock):
    send_message(owner_client, lead)
    db.session.execute(update(OutgoingEmail).values(encrypted_content=b"corrupt"))
    db.session.commit()
    clock.shift(timedelta(hours=2))

    run_queued_tasks()

    assert [message["status"] for message in list_messages(owner_client, lead)] == ["failed"]


def test_markup_in_paragraph_is_escaped(smtp_sink):
    commit_email(paragraph="<b>one</b>\ntwo")

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert "&lt;b&gt;one&lt;/b&gt;<br>two" in get_html_body(email)


def test_encoded_word_in_subject_adds_no_header(smtp_sink):
    commit_email(subject="=?utf-8?q?a=0D=0ABcc:_x@example.com?=")

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert email["Bcc"] is None
