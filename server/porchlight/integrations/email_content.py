"""Describes an outgoing email. The outbox stores these models as JSON."""

from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field

from porchlight.clock import get_current_time
from porchlight.settings import get_settings


def generate_message_id() -> str:
    return f"<{uuid4().hex}@{get_settings().mail_domain}>"


class CalendarAttachment(BaseModel):
    method: Literal["REQUEST", "CANCEL"]
    uid: UUID
    sequence: int
    start: datetime
    end: datetime
    summary: str
    location: str | None
    organizer_name: str
    organizer_email: str
    attendee_name: str
    attendee_email: str


class EmailLink(BaseModel):
    label: str
    url: str


class EmailBody(BaseModel):
    """The blocks of an email, in display order. Without a heading it renders as a plain letter."""

    heading: str | None = None
    paragraphs: list[str] = []
    details: list[tuple[str, str]] = []
    button: EmailLink | None = None
    footnote: str | None = None
    calendar_attachment: CalendarAttachment | None = None


class Email(BaseModel):
    # A logged validation error must not show a token or a message body.
    model_config = ConfigDict(hide_input_in_errors=True)

    recipient: str
    subject: str
    body: EmailBody
    sender_name: str = "Porchlight"
    # The From address and the envelope sender. None selects notifications@MAIL_DOMAIN.
    sender_address: str | None = None
    sender_phone: str | None = None
    privacy_policy_url: str | None = None
    reply_to: str | None = None
    message_id: str = Field(default_factory=generate_message_id)
    # The Date header. A retried email keeps it, so that mail clients sort the thread correctly.
    created_at: datetime = Field(default_factory=get_current_time)
    references: list[str] = []
    is_automatic: bool = True
