"""Applies the result of a delivery to an outgoing message and its lead. Nothing here commits."""

from enum import StrEnum

from sqlalchemy import exists, select

from porchlight.clock import get_current_time
from porchlight.integrations.events import EventType
from porchlight.integrations.push import PushService
from porchlight.models import Lead, Message, MessageStatus, NotificationKind, Stage, db
from porchlight.operations.common.live_events import publish_message_event
from porchlight.operations.common.recipients import notify_lead_recipient
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.leads.stages import record_first_response, set_stage


class FailureReason(StrEnum):
    UNKNOWN_ADDRESS = "This email address doesn't exist. Correct it, then retry."
    MAILBOX_FULL = "Their mailbox is full. Call them, or retry later."
    REFUSED = "The email was refused. Check the address, then retry."
    UNREACHABLE = "The mail server couldn't be reached. Retry, or call them."


def mark_message_sent(message: Message) -> None:
    lead = _lock_lead(message)
    # A bounce can be processed before the transaction that sent the email has committed.
    if message.status is not MessageStatus.PENDING:
        return

    if lead.stage is Stage.NEW and not _has_sent_message(lead):
        set_stage(lead, Stage.CONTACTED, message.author)
    message.status = MessageStatus.SENT
    record_first_response(lead)
    lead.awaiting_reply_since = get_current_time()
    publish_message_event(EventType.MESSAGE_UPDATED, message)


def mark_message_failed(push: PushService, message: Message, reason: FailureReason) -> None:
    lead = _lock_lead(message)
    if message.status is MessageStatus.FAILED:
        return

    message.status = MessageStatus.FAILED
    message.failure_reason = reason.value
    # The next email must not reply to one that the customer never received.
    lead.email_references = [
        reference for reference in lead.email_references if reference != message.email_message_id
    ]
    publish_message_event(EventType.MESSAGE_UPDATED, message)
    if lead.deleted_at is None:
        title = f"Message to {lead.name} not sent"
        notify_lead_recipient(
            push, lead, NotificationKind.MESSAGE_FAILURE, title=title, body=reason
        )


def _lock_lead(message: Message) -> Lead:
    """Lock the lead of `message`, and reload the status that the lock protects."""
    lock_rows(message.lead)
    db.session.refresh(message, ["status"])
    return message.lead


def _has_sent_message(lead: Lead) -> bool:
    condition = exists().where(Message.lead_id == lead.id, Message.status == MessageStatus.SENT)
    return db.session.scalars(select(condition)).one()
