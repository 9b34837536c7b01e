"""Stores customers' replies, and notifies the lead's recipient."""

from datetime import timedelta

from sqlalchemy import exists, select

from porchlight.clock import get_current_time
from porchlight.integrations.email_content import EmailBody
from porchlight.integrations.events import EventType
from porchlight.integrations.inbound_email.content import AttachedFile
from porchlight.integrations.inbound_email.replies import Reply
from porchlight.integrations.push import PushService
from porchlight.models import (
    Attachment,
    AttachmentContent,
    Direction,
    Lead,
    Message,
    MessageStatus,
    NotificationKind,
    db,
)
from porchlight.models.message import MAX_BODY_LENGTH
from porchlight.operations.common.live_events import publish_message_event
from porchlight.operations.common.recipients import get_lead_recipient, notify_lead_recipient
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.emails.outbox import queue_member_email
from porchlight.operations.leads.lead_archive import clear_archive
from porchlight.operations.messages.conversations import set_last_message

UNREAD_EMAIL_DELAY = timedelta(minutes=5)
UNREAD_EMAIL_BATCH_SIZE = 500
MAX_REPLIES_PER_EMAIL = 5


def add_reply(push: PushService, lead: Lead, reply: Reply) -> None:
    """Add `reply` to the conversation of `lead`, unless it is there. Does not commit."""
    lock_rows(lead)
    if _is_redelivery(lead, reply):
        return

    message = _build_message(lead, reply)
    db.session.add(message)
    db.session.flush()
    set_last_message(message)
    publish_message_event(EventType.MESSAGE_RECEIVED, message)
    if reply.is_automatic:
        return

    lead.has_unread_reply = True
    lead.awaiting_reply_since = None
    # A deleted lead keeps the reply in case it is restored, but causes no notification.
    if lead.deleted_at is None:
        clear_archive(lead)
        title = f"{lead.name} replied"
        notify_lead_recipient(push, lead, NotificationKind.REPLY, title=title, body=message.preview)
        if lead.unread_email_due_at is None:
            lead.unread_email_due_at = message.sent_at + UNREAD_EMAIL_DELAY


def send_unread_reply_emails() -> None:
    statement = (
        select(Lead)
        .where(Lead.unread_email_due_at <= get_current_time())
        .limit(UNREAD_EMAIL_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for lead in db.session.scalars(statement).all():
        lead.unread_email_due_at = None
        if lead.deleted_at is None:
            _queue_unread_reply_email(lead)
    db.session.commit()


def _is_redelivery(lead: Lead, reply: Reply) -> bool:
    condition = exists().where(Message.lead_id == lead.id, Message.email_digest == reply.digest)
    return db.session.scalars(select(condition)).one()


def _build_message(lead: Lead, reply: Reply) -> Message:
    body = reply.new_text[:MAX_BODY_LENGTH]
    return Message(
        lead=lead,
        direction=Direction.IN,
        status=MessageStatus.RECEIVED,
        body=body,
        full_text=None if reply.full_text == body else reply.full_text,
        read=reply.is_automatic,
        is_automatic=reply.is_automatic,
        sender_address=reply.sender_address,
        email_digest=reply.digest,
        attachments=[
            _build_attachment(lead, file, order) for order, file in enumerate(reply.files)
        ],
    )


def _build_attachment(lead: Lead, file: AttachedFile, order: int) -> Attachment:
    return Attachment(
        lead_id=lead.id,
        order=order,
        filename=file.filename,
        content_type=file.content_type,
        size_bytes=len(file.data),
        content=AttachmentContent(data=file.data),
    )


def _queue_unread_reply_email(lead: Lead) -> None:
    unread_messages = db.session.scalars(
        select(Message)
        .where(Message.lead_id == lead.id, ~Message.read)
        .order_by(Message.sent_at.desc())
        .limit(MAX_REPLIES_PER_EMAIL)
    ).all()
    subject = f"{lead.name} replied"
    paragraphs = [message.body or message.preview for message in reversed(unread_messages)]
    queue_member_email(
        get_lead_recipient(lead),
        lead,
        subject=subject,
        anonymous_subject="A customer replied",
        body=EmailBody(heading=subject, paragraphs=paragraphs),
        reply_to=lead.email,
    )
