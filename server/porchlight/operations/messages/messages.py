"""Reads a lead's messages, and queues the ones that members write."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, selectinload

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, NotFoundError, RateLimitError
from porchlight.integrations.email_content import EmailBody
from porchlight.integrations.events import EventType
from porchlight.models import Direction, Lead, Member, Message, MessageStatus, db
from porchlight.operations.common.live_events import publish_message_event
from porchlight.operations.common.pagination import Page, Paginator
from porchlight.operations.common.permissions import require_write_access
from porchlight.operations.common.visibility import build_lead_visibility, get_visible_lead
from porchlight.operations.emails.outbox import queue_customer_email
from porchlight.operations.messages.conversations import set_last_message
from porchlight.schemas.base import PageQuery
from porchlight.schemas.messages import SendMessageRequest

DAILY_MESSAGE_LIMIT = 500


def list_messages(member: Member, lead_id: UUID, query: PageQuery) -> Page[Message]:
    lead = get_visible_lead(member, lead_id)
    statement = (
        select(Message)
        .where(Message.lead_id == lead.id)
        .options(joinedload(Message.author), selectinload(Message.attachments))
    )
    return Paginator(statement, Message.sent_at, Message.id).fetch_models(query)


def get_full_text(member: Member, message_id: UUID) -> str:
    message = _get_visible_message(member, message_id)
    return message.full_text or message.body


def send_message(member: Member, lead_id: UUID, request: SendMessageRequest) -> Message:
    """Queue a message to the lead's customer. Repeating `request.id` returns the first result."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    existing_message = db.session.scalar(
        select(Message).where(Message.id == request.id, Message.lead_id == lead.id)
    )
    if existing_message:
        return existing_message

    _require_sending_allowed(member, lead)
    message = _insert_message(member, lead, request)
    set_last_message(message)
    _queue_delivery(message)
    db.session.commit()
    return message


def retry_message(member: Member, message_id: UUID) -> Message:
    """Queue a failed message again, to the lead's current address. Others are left unchanged."""
    message = _get_visible_message(member, message_id)
    lead = get_visible_lead(member, message.lead_id, for_update=True)
    # A concurrent retry may have changed the status while this one waited for the lock.
    db.session.refresh(message)
    if message.status is not MessageStatus.FAILED:
        return message

    _require_sending_allowed(member, lead)
    message.status = MessageStatus.PENDING
    message.failure_reason = None
    _queue_delivery(message)
    db.session.commit()
    return message


def _get_visible_message(member: Member, message_id: UUID) -> Message:
    statement = select(Message).join(Message.lead).where(build_lead_visibility(member))
    message = db.session.scalar(statement.where(Message.id == message_id))
    if message is None:
        raise NotFoundError("This message is no longer available.")
    return message


def _require_sending_allowed(member: Member, lead: Lead) -> None:
    require_write_access(member)
    if lead.email is None:
        raise ConflictError("Add an email address for this customer first.", code="email_required")
    if _count_messages_in_last_day(member.business_id) >= DAILY_MESSAGE_LIMIT:
        raise RateLimitError(
            f"Your business can send {DAILY_MESSAGE_LIMIT} messages a day. Try again tomorrow."
        )


def _count_messages_in_last_day(business_id: UUID) -> int:
    period_start = get_current_time() - timedelta(days=1)
    statement = (
        select(func.count())
        .join_from(Message, Message.author)
        .where(Member.business_id == business_id, Message.sent_at > period_start)
    )
    return db.session.scalars(statement).one()


def _insert_message(author: Member, lead: Lead, request: SendMessageRequest) -> Message:
    statement = insert(Message).values(
        id=request.id,
        lead_id=lead.id,
        author_id=author.id,
        direction=Direction.OUT,
        status=MessageStatus.PENDING,
        body=request.body,
    )
    message = db.session.scalar(statement.on_conflict_do_nothing().returning(Message))
    if message is None:
        raise ConflictError("This message was already sent to another customer.")
    return message


def _queue_delivery(message: Message) -> None:
    body = EmailBody(paragraphs=[message.body])
    message.email_message_id = queue_customer_email(message.lead, body, message=message)
    publish_message_event(EventType.MESSAGE_UPDATED, message)
