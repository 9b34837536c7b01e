from datetime import timedelta

from porchlight.integrations.email_rendering import Email, EmailBody
from porchlight.integrations.task_queue import TaskName
from porchlight.models import db
from porchlight.operations.outbox import queue_email
from tests.support.smtp_sink import get_html_body
from tests.support.tasks import discard_queued_tasks, run_periodic_task, run_queued_tasks


def commit_email(subject="Hello", paragraph="Hi"):
    body = EmailBody(paragraphs=[paragraph])
    queue_email(Email(recipient="priya@example.com", subject=subject, body=body))
    db.session.commit()


def fail_first_attempt(smtp_sink, error_reply):
    smtp_sink.error_reply = error_reply
    commit_email()
    run_queued_tasks()
    smtp_sink.error_reply = None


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


def test_markup_in_paragraph_is_escaped(smtp_sink):
    commit_email(paragraph="<b>one</b>\ntwo")

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert "&lt;b&gt;one&lt;/b&gt;<br>two" in get_html_body(email)


def test_encoded_word_in_subject_adds_no_header(smtp_sink):
    commit_email(subject="=?utf-8?q?a=0D=0ABcc:_x@example.com?=")

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert email["Bcc"] is None
