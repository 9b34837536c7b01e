"""The inbox: one conversation per lead that has messages."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, bindparam, exists, func, select, union_all, update

from porchlight.integrations.events import EventType
from porchlight.models import Lead, Member, Message, db
from porchlight.operations.common.live_events import publish_lead_event
from porchlight.operations.common.pagination import Page, Paginator, RecordPaginator
from porchlight.operations.common.recipients import get_lead_recipient
from porchlight.operations.common.records import Record, build_nested_record
from porchlight.operations.common.visibility import (
    VIEWER,
    build_lead_visibility,
    build_viewer_parameters,
    get_visible_lead,
)
from porchlight.operations.leads.lead_search import (
    build_search_condition,
    build_search_parameters,
    escape_like_pattern,
    split_search_terms,
)
from porchlight.schemas.conversations import ConversationLeadResponse, ConversationQuery
from porchlight.schemas.messages import MessageAuthorResponse, MessageSummaryResponse

SORT_COLUMNS = (Lead.last_message_at, Lead.id)
IS_IN_INBOX = and_(build_lead_visibility(VIEWER), Lead.last_message_at.is_not(None))
IS_UNREAD = and_(Lead.has_unread_reply, Lead.assignee_id == VIEWER.id)
AUTHOR_COLUMN = (
    select(build_nested_record(Member, MessageAuthorResponse))
    .where(Member.id == Message.author_id)
    .label("author")
)
LAST_MESSAGE_COLUMN = (
    select(build_nested_record(Message, MessageSummaryResponse, AUTHOR_COLUMN))
    .where(Message.id == Lead.last_message_id)
    .label("last_message")
)
UNREAD_COUNT_QUERY = select(func.count()).where(IS_IN_INBOX, IS_UNREAD)


def list_conversations(member: Member, query: ConversationQuery) -> Page[Record]:
    terms = split_search_terms(query.search)
    return _build_paginator(len(terms), is_unread=query.is_unread).fetch_records(
        query,
        phrase=escape_like_pattern(query.search),
        **build_viewer_parameters(member),
        **build_search_parameters(terms),
    )


def count_unread_conversations(member: Member) -> int:
    return db.session.scalars(UNREAD_COUNT_QUERY, build_viewer_parameters(member)).one()


def mark_conversation_read(member: Member, lead_id: UUID) -> None:
    """Record that `member` has seen the replies. Only the assignee clears the unread marker."""
    lead = get_visible_lead(member, lead_id, for_update=True)
    if member.id in (lead.assignee_id, get_lead_recipient(lead).id):
        lead.unread_email_due_at = None
    if member.id == lead.assignee_id and lead.has_unread_reply:
        lead.has_unread_reply = False
        db.session.execute(
            update(Message).where(Message.lead_id == lead.id, ~Message.read).values(read=True)
        )
        publish_lead_event(EventType.MESSAGE_UPDATED, lead)
    db.session.commit()


def set_last_message(message: Message) -> None:
    """Move the lead of `message`, whose row the caller has locked, to the top of the inbox."""
    message.lead.last_message_id = message.id
    message.lead.last_message_at = message.sent_at


@lru_cache
def _build_paginator(term_count: int, *, is_unread: bool) -> RecordPaginator:
    is_listed = and_(IS_IN_INBOX, IS_UNREAD) if is_unread else IS_IN_INBOX
    if term_count > 0:
        is_listed = _build_inbox_search(is_listed, term_count)
    statement = select(
        *SORT_COLUMNS,
        build_nested_record(Lead, ConversationLeadResponse).label("lead"),
        LAST_MESSAGE_COLUMN,
        IS_UNREAD.label("is_unread"),
    ).where(is_listed)
    return Paginator(statement, *SORT_COLUMNS)


def _build_inbox_search(is_listed: ColumnElement[bool], term_count: int) -> ColumnElement[bool]:
    """Match the customer's details or any message. Unlike OR, UNION uses both trigram indexes."""
    lead_ids = Paginator(select(Lead.id).where(is_listed), *SORT_COLUMNS).page_statement
    has_matching_message = exists().where(
        Message.lead_id == Lead.id, Message.body.icontains(bindparam("phrase"))
    )
    matching_ids = union_all(
        lead_ids.where(build_search_condition(term_count)), lead_ids.where(has_matching_message)
    )
    # With IN instead of ANY(ARRAY(...)), PostgreSQL may scan all leads for a hash join.
    return Lead.id == any_(func.array(matching_ids.scalar_subquery()))
