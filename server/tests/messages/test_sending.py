from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight.models import Stage, db
from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events
from tests.support.factories import MessageFactory, update_row
from tests.support.messages import get_reply_address, list_messages, send_message
from tests.support.smtp_sink import get_text_body
from tests.support.tasks import run_queued_tasks


def exhaust_daily_limit(author, lead):
    db.session.add_all(MessageFactory.build_batch(500, author=author, lead=lead))
    db.session.commit()


def test_message_is_pending_until_smtp_accepts_it(owner_client, lead):
    response = send_message(owner_client, lead)

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_message_is_sent_once_smtp_accepts_it(owner_client, lead):
    send_message(owner_client, lead)

    run_queued_tasks()

    assert list_messages(owner_client, lead)[0]["status"] == "sent"


def test_customer_receives_body(owner_client, lead, smtp_sink):
    send_message(owner_client, lead, "It's $240 <incl. tax>.")

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert get_text_body(email).startswith("It's $240 <incl. tax>.\n")


def test_reply_to_and_envelope_sender_hold_reply_token(owner_client, lead, smtp_sink):
    send_message(owner_client, lead)

    [email] = smtp_sink.collect_emails("priya@example.com")

    assert email["Reply-To"] == email["Return-Path"] == get_reply_address(lead)


def test_second_message_continues_email_thread(owner_client, lead, smtp_sink):
    send_message(owner_client, lead)
    send_message(owner_client, lead)

    first_email, second_email = smtp_sink.collect_emails("priya@example.com")

    assert second_email["In-Reply-To"] == first_email["Message-ID"]
    assert second_email["Subject"] == "Re: Your request to Maple Cleaning Co."


def test_first_sent_message_moves_new_lead_to_contacted(owner_client, lead):
    send_message(owner_client, lead)

    run_queued_tasks()

    assert owner_client.get(f"/leads/{lead.id}").json["stage"] == "contacted"


def test_later_message_leaves_lead_that_was_moved_back_to_new(owner_client, lead):
    MessageFactory(lead=lead)
    send_message(owner_client, lead)

    run_queued_tasks()

    assert lead.stage == "new"


def test_message_leaves_booked_lead_booked(owner_client, lead):
    update_row(lead, stage=Stage.BOOKED)
    send_message(owner_client, lead)

    run_queued_tasks()

    assert lead.stage == "booked"


def test_second_message_keeps_first_response_time(owner_client, lead, clock):
    send_message(owner_client, lead)
    run_queued_tasks()
    clock.shift(timedelta(hours=1))

    send_message(owner_client, lead)
    run_queued_tasks()

    response = owner_client.get(f"/leads/{lead.id}")
    assert response.json["firstResponseAt"] == "2027-01-11T12:00:00Z"


def test_second_message_resets_awaiting_reply_since(owner_client, lead, clock):
    send_message(owner_client, lead)
    run_queued_tasks()
    clock.shift(timedelta(hours=1))

    send_message(owner_client, lead)
    run_queued_tasks()

    response = owner_client.get(f"/leads/{lead.id}")
    assert response.json["awaitingReplySince"] == "2027-01-11T13:00:00Z"


def test_delivery_publishes_message_updated(owner, owner_client, lead):
    send_message(owner_client, lead)

    with capture_events(owner) as events:
        run_queued_tasks()

    assert [event["type"] for event in events] == ["lead.updated", "message.updated"]


def test_repeated_id_returns_first_message(owner_client, lead):
    message_id = send_message(owner_client, lead, "First").json["id"]

    response = send_message(owner_client, lead, "Second", message_id)

    assert response.json["body"] == "First"


def test_concurrent_repeats_send_one_email(owner_client, lead, smtp_sink):
    path, request = f"/leads/{lead.id}/messages", {"id": uuid4(), "body": "Hello"}

    responses = run_concurrently(lambda json: owner_client.post(path, json=json), [request] * 10)

    assert {response.status_code for response in responses} == {201}
    assert len(smtp_sink.collect_emails("priya@example.com")) == 1


def test_id_of_another_leads_message_is_409(owner_client, lead):
    response = send_message(owner_client, lead, message_id=MessageFactory().id)

    assert response.status_code == 409


@pytest.mark.parametrize("body", ["", " \n ", "x" * 10_001], ids=["empty", "blank", "too_long"])
def test_invalid_body_is_field_error(owner_client, lead, body):
    response = send_message(owner_client, lead, body)

    assert list(response.json["fields"]) == ["body"]


def test_lead_without_email_is_409(owner_client, lead):
    update_row(lead, email=None, phone="555 010 0142")

    response = send_message(owner_client, lead)

    assert (response.status_code, response.json["code"]) == (409, "email_required")


def test_daily_limit_counts_all_members_of_business(owner_client, staff, lead):
    exhaust_daily_limit(staff, lead)

    assert send_message(owner_client, lead).status_code == 429


def test_daily_limit_resets_after_a_day(owner, owner_client, lead, clock):
    exhaust_daily_limit(owner, lead)
    clock.shift(timedelta(days=1))

    assert send_message(owner_client, lead).status_code == 201
