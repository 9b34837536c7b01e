import pytest

from porchlight.models import ArchiveReason
from tests.support.clock import FROZEN_TIME
from tests.support.events import capture_events
from tests.support.factories import LeadFactory, update_row
from tests.support.messages import (
    build_raw_email,
    build_reply,
    deliver_email,
    deliver_reply,
    get_reply_address,
    list_message_bodies,
    list_messages,
)
from tests.support.notifications import list_notification_titles

QUOTED_REPLY = "Yes.\n\nOn Mon, Jan 11, 2027 at 7:00 AM Dana wrote:\n> Wednesday?"


def get_full_text(client, message):
    return client.get(f"/messages/{message['id']}/full-text")


def test_reply_is_stored_unread(owner_client, lead):
    deliver_reply(lead)

    [message] = list_messages(owner_client, lead)
    assert (message["direction"], message["status"], message["read"]) == ("in", "received", False)


def test_reply_records_sender_address(owner_client, lead):
    deliver_reply(lead, headers={"From": "Arun Raman <Arun@example.com>"})

    assert list_messages(owner_client, lead)[0]["senderAddress"] == "arun@example.com"


def test_reply_notifies_assignee(owner, lead):
    deliver_reply(lead)

    assert list_notification_titles(owner) == ["Priya Raman replied"]


def test_reply_publishes_message_received(owner, lead):
    with capture_events(owner) as events:
        deliver_reply(lead)

    assert [event["type"] for event in events] == ["message.received", "notification.created"]


def test_reply_unarchives_lead(lead):
    update_row(lead, archived_at=FROZEN_TIME, archive_reason=ArchiveReason.LOST)

    deliver_reply(lead)

    assert lead.archived_at is None


def test_reply_clears_awaiting_reply_since(lead):
    update_row(lead, awaiting_reply_since=FROZEN_TIME)

    deliver_reply(lead)

    assert lead.awaiting_reply_since is None


def test_reply_to_deleted_lead_notifies_nobody(owner, lead):
    update_row(lead, deleted_at=FROZEN_TIME)

    deliver_reply(lead)

    assert list_notification_titles(owner) == []


@pytest.mark.parametrize("secret", ["", "wrong", "clé"])
def test_wrong_secret_is_401(lead, secret):
    assert deliver_email(build_reply(lead), secret).status_code == 401


def test_missing_secret_is_401(client):
    assert client.post("/inbound/email").status_code == 401


def test_unknown_token_is_accepted(lead):
    response = deliver_reply(lead, headers={"To": f"reply+{'0' * 32}@mail.example.com"})

    assert response.status_code == 200


def test_unknown_token_is_logged(lead, caplog):
    deliver_reply(lead, headers={"To": f"reply+{'0' * 32}@mail.example.com"})

    assert "no known reply token" in caplog.text


def test_email_over_25_megabytes_is_413(lead):
    email = build_raw_email(lead, "Subject: Video", b"x" * 25 * 1024 * 1024)

    assert deliver_email(email).status_code == 413


def test_upper_case_reply_address_finds_lead(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"To": get_reply_address(lead).upper()})

    assert list_message_bodies(owner_client, lead) == ["Yes"]


def test_reply_address_only_in_cc_finds_lead(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"To": "arun@example.com", "Cc": get_reply_address(lead)})

    assert list_message_bodies(owner_client, lead) == ["Yes"]


def test_envelope_recipient_overrides_headers(owner_client, lead):
    deliver_email(build_reply(LeadFactory(), "Yes"), recipient=get_reply_address(lead))

    assert list_message_bodies(owner_client, lead) == ["Yes"]


def test_redelivery_through_another_relay_creates_nothing(owner_client, lead):
    email = bytes(build_reply(lead, "Yes"))
    deliver_email(email)

    deliver_email(b"Received: from relay.example.com\n" + email)

    assert list_message_bodies(owner_client, lead) == ["Yes"]


def test_reused_message_id_with_other_text_is_stored(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"Message-ID": "<1@example.com>"})

    deliver_reply(lead, "No", headers={"Message-ID": "<1@example.com>"})

    assert sorted(list_message_bodies(owner_client, lead)) == ["No", "Yes"]


@pytest.mark.parametrize("headers", [{"Auto-Submitted": "auto-replied"}, {"X-Autoreply": "yes"}])
def test_automatic_reply_is_stored_read(owner_client, lead, headers):
    deliver_reply(lead, "I'm away.", headers)

    assert list_messages(owner_client, lead)[0]["read"] is True


@pytest.mark.parametrize("headers", [{"Auto-Submitted": "auto-replied"}, {"X-Autoreply": "yes"}])
def test_automatic_reply_notifies_nobody(owner, lead, headers):
    deliver_reply(lead, "I'm away.", headers)

    assert list_notification_titles(owner) == []


def test_quoted_history_stays_in_full_text(owner_client, lead):
    deliver_reply(lead, QUOTED_REPLY)

    [message] = list_messages(owner_client, lead)

    assert (message["body"], message["hasFullText"]) == ("Yes.", True)
    assert get_full_text(owner_client, message).json["text"] == QUOTED_REPLY


def test_reply_without_history_has_no_full_text(owner_client, lead):
    deliver_reply(lead)

    assert list_messages(owner_client, lead)[0]["hasFullText"] is False


def test_text_beyond_body_limit_stays_in_full_text(owner_client, lead):
    deliver_reply(lead, "x" * 10_001)

    [message] = list_messages(owner_client, lead)

    assert len(message["body"]) == 10_000
    assert len(get_full_text(owner_client, message).json["text"]) == 10_001
