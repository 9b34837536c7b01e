"""The inbox: one conversation per lead that has messages."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager, joinedload

from porchlight.integrations.events import EventType
from porchlight.models import Conversation, Lead, Member, Message, db
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.pagination import Page, add_page_bounds, fetch_page
from porchlight.operations.common.recipients import get_lead_recipient
from porchlight.operations.common.visibility import build_lead_visibility, get_visible_lead
from porchlight.operations.leads.lead_search import build_search_condition
from porchlight.schemas.conversations import ConversationQuery

INBOX_LOAD_OPTIONS = (
    contains_eager(Conversation.lead).joinedload(Lead.open_reminder),
    joinedload(Conversation.last_message)
    .load_only(Message.direction, Message.status, Message.body, Message.sent_at)
    .joinedload(Message.author)
    .load_only(Member.name),
)
SORT_COLUMNS = (Conversation.last_message_at, Conversation.id)


@dataclass(frozen=True)
class InboxEntry:
    """A conversation as one member sees it."""

    id: UUID
    lead: Lead
    last_message: Message
    is_unread: bool


def list_conversations(member: Member, query: ConversationQuery) -> Page[InboxEntry]:
    statement = _select_conversations(member, is_unread=query.is_unread).options(
        *INBOX_LOAD_OPTIONS
    )
    if query.search:
        statement = statement.where(_build_conversation_search(member, query))
    page = fetch_page(statement, query, *SORT_COLUMNS)
    entries = [_build_inbox_entry(member, conversation) for conversation in page.items]
    return Page(entries, page.next_cursor)


def count_unread_conversations(member: Member) -> int:
    statement = _select_conversations(member, is_unread=True)
    return db.session.scalars(statement.with_only_columns(func.count(Conversation.lead_id))).one()


def mark_conversation_read(member: Member, lead_id: UUID) -> None:
    """Record that `member` has seen the replies. Only the assignee clears the unread marker."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    conversation = db.session.scalar(select(Conversation).where(Conversation.lead_id == lead.id))
    if conversation is None:
        return

    if member.id in (lead.assignee_id, get_lead_recipient(lead).id):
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


def _build_conversation_search(member: Member, query: ConversationQuery) -> ColumnElement[bool]:
    """Match the customer's details or any message. Unlike OR, UNION uses both trigram indexes."""
    conversations = _select_conversations(member, is_unread=query.is_unread)
    page_ids = add_page_bounds(
        conversations.with_only_columns(Conversation.id), query, *SORT_COLUMNS
    )
    has_matching_message = exists().where(
        Message.lead_id == Lead.id, Message.body.icontains(query.search, autoescape=True)
    )
    return Conversation.id.in_(
        union(
            page_ids.where(build_search_condition(query.search)),
            page_ids.where(has_matching_message),
        )
    )


def _build_inbox_entry(member: Member, conversation: Conversation) -> InboxEntry:
    is_unread = conversation.has_unread_reply and conversation.lead.assignee_id == member.id
    return InboxEntry(conversation.id, conversation.lead, conversation.last_message, is_unread)
