"""Sends messages and delivers customers' emails through the API."""

from email.message import EmailMessage
from email.utils import make_msgid
from uuid import uuid4

from flask import current_app


def send_message(client, lead, body="Would Wednesday suit?", message_id=None):
    request = {"id": message_id or uuid4(), "body": body}
    return client.post(f"/leads/{lead.id}/messages", json=request)


def list_messages(client, lead):
    return client.get(f"/leads/{lead.id}/messages").json["items"]


def get_reply_address(lead):
    return f"reply+{lead.reply_token}@mail.example.com"


def build_reply(lead, text="Wednesday works.", headers=None):
    email = EmailMessage()
    default_headers = {
        "From": "Priya Raman <priya@example.com>",
        "To": get_reply_address(lead),
        "Subject": "Re: Your request",
        "Message-ID": make_msgid(domain="example.com"),
    }
    for name, value in (default_headers | (headers or {})).items():
        email[name] = value
    email.set_content(text)
    return email


def build_raw_email(lead, headers, body):
    return f"To: {get_reply_address(lead)}\n{headers}\n\n".encode() + body


def deliver_email(email, secret="test-inbound-secret", **query):
    return current_app.test_client().post(
        "/inbound/email",
        data=bytes(email),
        content_type="message/rfc822",
        auth=("inbound", secret),
        query_string=query,
    )


def deliver_reply(lead, text="Wednesday works.", headers=None):
    return deliver_email(build_reply(lead, text, headers))


def mark_conversation_read(client, lead):
    return client.post(f"/leads/{lead.id}/messages/read")


def list_message_bodies(client, lead):
    return [message["body"] for message in list_messages(client, lead)]
