from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from porchlight.clock import get_current_time
from porchlight.models import Lead, Member, Stage, db
from porchlight.operations.common.pagination import Page, fetch_page
from porchlight.operations.common.permissions import require_owner
from porchlight.operations.common.visibility import (
    build_lead_visibility,
    get_visible_lead,
    select_visible_leads,
)
from porchlight.operations.leads.lead_search import (
    build_same_customer_condition,
    build_search_condition,
)
from porchlight.schemas.base import PageQuery
from porchlight.schemas.leads import LeadQuery

DELETED_LEAD_RETENTION = timedelta(days=30)
LOAD_OPEN_REMINDER = joinedload(Lead.open_reminder)


def list_leads(member: Member, query: LeadQuery) -> Page[Lead]:
    """Return leads, most recently created, archived or deleted first, according to `query`."""
    statement = _select_leads_with_reminders(member, is_deleted=query.deleted)
    if query.stage:
        statement = statement.where(Lead.stage == query.stage)
    if query.search:
        statement = statement.where(build_search_condition(query.search))

    if query.deleted:
        require_owner(member)
        statement = statement.where(Lead.deleted_at > get_current_time() - DELETED_LEAD_RETENTION)
        return fetch_page(statement, query, Lead.deleted_at, Lead.id)
    if query.archived:
        statement = statement.where(Lead.archived_at.is_not(None))
        return fetch_page(statement, query, Lead.archived_at, Lead.id)
    if not query.search:
        statement = statement.where(Lead.archived_at.is_(None))
    return fetch_page(statement, query, Lead.created_at, Lead.id)


def count_leads_by_stage(member: Member) -> dict[Stage, int]:
    rows = db.session.execute(
        select(Lead.stage, func.count())
        .where(build_lead_visibility(member), Lead.archived_at.is_(None))
        .group_by(Lead.stage)
    )
    return dict.fromkeys(Stage, 0) | dict(rows.all())


def list_related_leads(member: Member, lead_id: UUID, query: PageQuery) -> Page[Lead]:
    """Return the earlier leads that have the same email or phone number, newest first."""
    lead = get_visible_lead(member, lead_id)
    statement = _select_leads_with_reminders(member).where(
        Lead.created_at < lead.created_at, build_same_customer_condition(lead)
    )
    return fetch_page(statement, query, Lead.created_at, Lead.id)


def _select_leads_with_reminders(member: Member, *, is_deleted: bool = False) -> Select[Lead]:
    statement = select_visible_leads(member, is_deleted=is_deleted)
    return statement.options(LOAD_OPEN_REMINDER)
