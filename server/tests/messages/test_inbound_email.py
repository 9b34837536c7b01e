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
    list_messages,
)
from tests.support.notifications import list_notification_titles

QUOTED_REPLY = "Yes.\n\nOn Mon, Jan 11, 2027 at 7:00 AM Dana wrote:\n> Wednesday?"


def list_bodies(client, lead):
    return [message["body"] for message in list_messages(client, lead)]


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


def test_reply_ends_wait_for_reply(lead):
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


def test_unknown_token_is_accepted_and_logged(lead, caplog):
    response = deliver_reply(lead, headers={"To": f"reply+{'0' * 32}@mail.example.com"})

    assert response.status_code == 200
    assert "no known reply token" in caplog.text


def test_email_over_25_megabytes_is_413(lead):
    email = build_raw_email(lead, "Subject: Video", b"x" * 25 * 1024 * 1024)

    assert deliver_email(email).status_code == 413


def test_upper_case_reply_address_finds_lead(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"To": get_reply_address(lead).upper()})

    assert list_bodies(owner_client, lead) == ["Yes"]


def test_reply_address_only_in_cc_finds_lead(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"To": "arun@example.com", "Cc": get_reply_address(lead)})

    assert list_bodies(owner_client, lead) == ["Yes"]


def test_envelope_recipient_overrides_headers(owner_client, lead):
    deliver_email(build_reply(LeadFactory(), "Yes"), recipient=get_reply_address(lead))

    assert list_bodies(owner_client, lead) == ["Yes"]


def test_redelivery_through_another_relay_creates_nothing(owner_client, lead):
    email = bytes(build_reply(lead, "Yes"))
    deliver_email(email)

    deliver_email(b"Received: from relay.example.com\n" + email)

    assert list_bodies(owner_client, lead) == ["Yes"]


def test_reused_message_id_with_other_text_is_stored(owner_client, lead):
    deliver_reply(lead, "Yes", headers={"Message-ID": "<1@example.com>"})

    deliver_reply(lead, "No", headers={"Message-ID": "<1@example.com>"})

    assert sorted(list_bodies(owner_client, lead)) == ["No", "Yes"]


@pytest.mark.parametrize("headers", [{"Auto-Submitted": "auto-replied"}, {"X-Autoreply": "yes"}])
def test_automatic_reply_is_read_and_notifies_nobody(owner, owner_client, lead, headers):
    deliver_reply(lead, "I'm away.", headers)

    assert list_messages(owner_client, lead)[0]["read"] is True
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


def test_staff_cannot_get_full_text_of_another_members_lead(owner_client, staff_client, lead):
    deliver_reply(lead, QUOTED_REPLY)
    [message] = list_messages(owner_client, lead)

    assert get_full_text(staff_client, message).status_code == 404


def test_email_without_body_shows_subject(owner_client, lead):
    deliver_reply(lead, "", headers={"Subject": "Café at 10 is fine"})

    assert list_bodies(owner_client, lead) == ["Café at 10 is fine"]


@pytest.mark.parametrize(
    ("charset", "body", "expected_body"),
    [
        ("ISO-8859-1", b"D\xe9j\xe0 vu \x93ok\x94", "Déjà vu “ok”"),
        ("Big5", "星期二可以".encode("big5"), "星期二可以"),
        ("ISO-2022-JP", "火曜日".encode("iso-2022-jp"), "火曜日"),
        ("unknown-8bit", b"Gr\xfc\xdfe", "Grüße"),
        ("base64", b"Tuesday", "Tuesday"),
        ("utf-8", b"Tues\x00day", "Tuesday"),
    ],
)
def test_body_is_readable_in_any_charset(owner_client, lead, charset, body, expected_body):
    deliver_email(build_raw_email(lead, f"Content-Type: text/plain; charset={charset}", body))

    assert list_bodies(owner_client, lead) == [expected_body]


@pytest.mark.parametrize(
    "header",
    [
        "Content-Type: multipart/mixed",
        "Content-Type: multipart/mixed; boundary=missing",
        "Content-Type: text/plain; charset*=a; charset*0=b",
        "Content-Type: text/plain; charset*=idna''%FF",
        "Content-Transfer-Encoding: unknown",
        'From: "<@\x00é',
        "Message-ID: <[\x00",
    ],
)
def test_malformed_header_keeps_body(owner_client, lead, header):
    deliver_email(build_raw_email(lead, header, b"Tuesday works"))

    assert list_bodies(owner_client, lead) == ["Tuesday works"]
