"""The inbox: one conversation per lead that has messages."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager, joinedload

from porchlight.integrations.events import EventType
from porchlight.models import Conversation, Lead, Member, Message, db
from porchlight.operations.lead_search import build_search_condition
from porchlight.operations.live_events import publish_lead_event
from porchlight.operations.pagination import Page, fetch_page
from porchlight.operations.recipients import get_lead_recipient
from porchlight.operations.visibility import build_lead_visibility, get_visible_lead
from porchlight.schemas.conversations import ConversationQuery

# Keeps a search for a common word from sorting every conversation.
MAX_SEARCH_MATCH_COUNT = 500


@dataclass(frozen=True)
class InboxEntry:
    """A conversation as one member sees it."""

    id: UUID
    lead: Lead
    last_message: Message
    is_unread: bool


def list_conversations(member: Member, query: ConversationQuery) -> Page[InboxEntry]:
    statement = _select_conversations(member, is_unread=query.is_unread).options(
        contains_eager(Conversation.lead).selectinload(Lead.open_reminder),
        joinedload(Conversation.last_message).joinedload(Message.author),
    )
    if query.search:
        statement = statement.where(_build_conversation_search(member, query.search))
    page = fetch_page(statement, query, Conversation.last_message_at, Conversation.id)
    entries = [_build_inbox_entry(member, conversation) for conversation in page.items]
    return Page(entries, page.next_cursor)


def count_unread_conversations(member: Member) -> int:
    statement = _select_conversations(member, is_unread=True)
    return db.session.scalars(statement.with_only_columns(func.count(Conversation.id))).one()


def mark_conversation_read(member: Member, lead_id: UUID) -> None:
    """Record that `member` has seen the replies. Only the assignee clears the unread marker."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    conversation = db.session.scalar(select(Conversation).where(Conversation.lead_id == lead.id))
    if conversation is None:
        return

    if member.id == get_lead_recipient(lead).id:
        conversation.unread_email_due_at = None
    if member.id == lead.assignee_id and conversation.has_unread_reply:
        conversation.has_unread_reply = False
        db.session.execute(
            update(Message).where(Message.lead_id == lead.id, ~Message.read).values(read=True)
        )
        publish_lead_event(EventType.MESSAGE_UPDATED, lead)
    db.session.commit()


def set_last_message(message: Message) -> Conversation:
    """Move the conversation of `message` to the top of the inbox, creating it if necessary."""
    values = {"last_message_id": message.id, "last_message_at": message.sent_at}
    statement = (
        insert(Conversation)
        .values(business_id=message.lead.business_id, lead_id=message.lead_id, **values)
        .on_conflict_do_update(index_elements=[Conversation.lead_id], set_=values)
        .returning(Conversation)
    )
    return db.session.scalars(statement).one()


def _select_conversations(member: Member, *, is_unread: bool) -> Select[Conversation]:
    statement = (
        select(Conversation)
        .join(Conversation.lead)
        .where(Conversation.business_id == member.business_id, build_lead_visibility(member))
    )
    if is_unread:
        return statement.where(Conversation.has_unread_reply, Lead.assignee_id == member.id)
    return statement


def _build_conversation_search(member: Member, search: str) -> ColumnElement[bool]:
    """Match the customer's details or any message. Unlike OR, UNION uses both trigram indexes."""
    newest_lead_ids = (
        select(Lead.id)
        .where(build_lead_visibility(member))
        .order_by(Lead.created_at.desc())
        .limit(MAX_SEARCH_MATCH_COUNT)
    )
    has_matching_message = exists().where(
        Message.lead_id == Lead.id, Message.body.icontains(search, autoescape=True)
    )
    return Conversation.lead_id.in_(
        union(
            newest_lead_ids.where(build_search_condition(search)),
            newest_lead_ids.where(has_matching_message),
        )
    )


def _build_inbox_entry(member: Member, conversation: Conversation) -> InboxEntry:
    is_unread = conversation.has_unread_reply and conversation.lead.assignee_id == member.id
    return InboxEntry(conversation.id, conversation.lead, conversation.last_message, is_unread)
