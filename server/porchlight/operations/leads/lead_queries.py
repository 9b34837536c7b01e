from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import bindparam, func, select

from porchlight.clock import get_current_time
from porchlight.models import Lead, Member, Reminder, Stage, db
from porchlight.operations.common.pagination import Page, Paginator, RecordPaginator
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.common.records import Record, build_nested_record, list_schema_columns
from porchlight.operations.common.visibility import (
    VIEWER,
    build_lead_visibility,
    build_viewer_parameters,
    get_visible_lead,
)
from porchlight.operations.leads.lead_search import (
    build_same_customer_condition,
    build_search_condition,
    build_search_parameters,
    split_search_terms,
)
from porchlight.schemas.base import PageQuery
from porchlight.schemas.leads import LeadQuery, LeadResponse
from porchlight.schemas.reminders import ReminderResponse

DELETED_LEAD_RETENTION = timedelta(days=30)

OPEN_REMINDER_COLUMN = (
    select(build_nested_record(Reminder, ReminderResponse))
    .where(Lead.open_reminder.expression)
    .correlate(Lead)
    .label("open_reminder")
)
LEAD_RESPONSE_COLUMNS = (*list_schema_columns(Lead, LeadResponse), OPEN_REMINDER_COLUMN)
STAGE_COUNTS_QUERY = (
    select(Lead.stage, func.count())
    .where(build_lead_visibility(VIEWER), Lead.archived_at.is_(None))
    .group_by(Lead.stage)
    .execution_options(prepare=False)
)


def list_leads(member: Member, query: LeadQuery) -> Page[Record]:
    """Return leads, most recently created, archived or deleted first, according to `query`."""
    if query.deleted:
        require_owner(member)
    terms = split_search_terms(query.search)
    paginator = _build_paginator(
        query.stage, len(terms), is_archived=query.archived, is_deleted=query.deleted
    )
    return paginator.fetch_records(
        query,
        retention_start=get_current_time() - DELETED_LEAD_RETENTION,
        **build_viewer_parameters(member),
        **build_search_parameters(terms),
    )


def count_leads_by_stage(member: Member) -> dict[Stage, int]:
    rows = db.session.execute(STAGE_COUNTS_QUERY, build_viewer_parameters(member))
    return dict.fromkeys(Stage, 0) | dict(rows.all())


def list_related_leads(member: Member, lead_id: UUID, query: PageQuery) -> Page[Record]:
    """Return the earlier leads that have the same email or phone number, newest first."""
    lead = get_visible_lead(member, lead_id)
    statement = select(*LEAD_RESPONSE_COLUMNS).where(
        build_lead_visibility(member),
        Lead.created_at < lead.created_at,
        build_same_customer_condition(lead),
    )
    return Paginator(statement, Lead.created_at, Lead.id).fetch_records(query)


@lru_cache
def _build_paginator(
    stage: Stage | None, term_count: int, *, is_archived: bool, is_deleted: bool
) -> RecordPaginator:
    statement = select(*LEAD_RESPONSE_COLUMNS).where(
        build_lead_visibility(VIEWER, is_deleted=is_deleted), build_search_condition(term_count)
    )
    if stage:
        statement = statement.where(Lead.stage == stage)

    if is_deleted:
        statement = statement.where(Lead.deleted_at > bindparam("retention_start"))
        return Paginator(statement, Lead.deleted_at, Lead.id)
    if is_archived:
        return Paginator(statement.where(Lead.archived_at.is_not(None)), Lead.archived_at, Lead.id)
    if term_count == 0:
        statement = statement.where(Lead.archived_at.is_(None))
    return Paginator(statement, Lead.created_at, Lead.id)
