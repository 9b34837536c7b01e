from datetime import timedelta

from porchlight.integrations.task_queue import TaskName
from tests.support.messages import (
    deliver_reply,
    mark_conversation_read,
)
from tests.support.plans import expire_pro
from tests.support.smtp_sink import get_text_body
from tests.support.tasks import run_periodic_task


def run_unread_email_task(clock, elapsed_minutes):
    clock.shift(timedelta(minutes=elapsed_minutes))
    run_periodic_task(TaskName.SEND_UNREAD_REPLY_EMAILS)


def test_replies_unread_for_five_minutes_are_emailed_together(lead, smtp_sink, clock):
    deliver_reply(lead, "Wednesday works.")
    run_unread_email_task(clock, elapsed_minutes=4)
    deliver_reply(lead, "Or Thursday.")

    run_unread_email_task(clock, elapsed_minutes=1)

    [email] = smtp_sink.collect_emails("dana@example.com")
    assert "Priya Raman replied\n\nWednesday works.\n\nOr Thursday." in get_text_body(email)


def test_unread_reply_is_emailed_once(lead, smtp_sink, clock):
    deliver_reply(lead)
    run_unread_email_task(clock, elapsed_minutes=5)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert len(smtp_sink.emails) == 1


def test_read_reply_is_not_emailed(owner_client, lead, smtp_sink, clock):
    deliver_reply(lead)
    mark_conversation_read(owner_client, lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []


def test_automatic_reply_is_not_emailed(lead, smtp_sink, clock):
    deliver_reply(lead, headers={"Auto-Submitted": "auto-replied"})

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []


def test_owner_is_emailed_while_assignee_is_read_only(business, staff_lead, smtp_sink, clock):
    expire_pro(business)
    deliver_reply(staff_lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert [email["To"] for email in smtp_sink.emails] == ["dana@example.com"]


def test_reply_read_by_read_only_assignee_is_not_emailed(
    business, staff_client, staff_lead, smtp_sink, clock
):
    expire_pro(business)
    deliver_reply(staff_lead)
    mark_conversation_read(staff_client, staff_lead)

    run_unread_email_task(clock, elapsed_minutes=5)

    assert smtp_sink.emails == []
