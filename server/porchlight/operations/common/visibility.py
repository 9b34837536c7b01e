"""The only query builders that scope rows to a member. A row that is not visible is 404."""

from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BindParameter, Boolean, ColumnElement, Select, Uuid, and_, bindparam, select
from sqlalchemy.orm import joinedload, undefer

from porchlight.errors import NotFoundError
from porchlight.models import Booking, Lead, Member, MemberStatus, Role, db
from porchlight.operations.common.row_locks import add_row_lock

OWNER_QUERY = (
    select(Member)
    .where(Member.business_id == bindparam("business_id"), Member.role == Role.OWNER)
    .options(joinedload(Member.user))
)


class MemberPlaceholder(NamedTuple):
    """Replaces the member in a statement that is built once and reused for every member."""

    id: BindParameter[UUID]
    business_id: BindParameter[UUID]
    is_owner: BindParameter[bool]


Viewer = Member | MemberPlaceholder
VIEWER = MemberPlaceholder(
    id=bindparam("viewer_id", type_=Uuid()),
    business_id=bindparam("viewer_business_id", type_=Uuid()),
    is_owner=bindparam("viewer_is_owner", type_=Boolean),
)


def build_viewer_parameters(member: Member) -> dict[str, object]:
    """Return the parameters of a statement that contains VIEWER."""
    return {
        VIEWER.id.key: member.id,
        VIEWER.business_id.key: member.business_id,
        VIEWER.is_owner.key: member.is_owner,
    }


def build_lead_visibility(viewer: Viewer, *, is_deleted: bool = False) -> ColumnElement[bool]:
    """Return the WHERE clause for any query that selects from or joins `leads`."""
    return and_(
        Lead.business_id == viewer.business_id,
        (Lead.assignee_id == viewer.id) | viewer.is_owner,
        Lead.deleted_at.is_not(None) if is_deleted else Lead.deleted_at.is_(None),
    )


def select_visible_leads(viewer: Viewer, *, is_deleted: bool = False) -> Select[Lead]:
    return select(Lead).where(build_lead_visibility(viewer, is_deleted=is_deleted))


def get_visible_lead(
    member: Member, lead_id: UUID, *, for_update: bool = False, is_deleted: bool = False
) -> Lead:
    statement = _build_lead_query(for_update=for_update, is_deleted=is_deleted)
    lead = db.session.scalar(statement, {"id": lead_id, **build_viewer_parameters(member)})
    if lead is None:
        raise NotFoundError("This lead is no longer available.")
    return lead


def select_visible_members(viewer: Viewer) -> Select[Member]:
    return select(Member).where(
        Member.business_id == viewer.business_id, (Member.id == viewer.id) | viewer.is_owner
    )


def get_visible_member(member: Member, member_id: UUID, *, for_update: bool = False) -> Member:
    if member_id == member.id and not for_update:
        return member
    parameters = {"id": member_id, **build_viewer_parameters(member)}
    visible_member = db.session.scalar(_build_member_query(for_update=for_update), parameters)
    if visible_member is None:
        raise NotFoundError("This team member is no longer available.")
    return visible_member


def lock_visible_member(actor: Member, member_id: UUID) -> Member:
    """Lock and return an active or invited member whom `actor` can see."""
    member = db.session.scalar(
        select_visible_members(actor)
        .where(Member.id == member_id, Member.status != MemberStatus.REMOVED)
        .with_for_update(key_share=True)
    )
    if member is None:
        raise NotFoundError("This team member is no longer available.")
    return member


def select_visible_bookings(member: Member) -> Select[Booking]:
    """Select bookings joined to their leads. Staff see their own, and those of their leads."""
    is_visible = build_lead_visibility(member)
    if not member.is_owner:
        is_visible |= and_(Booking.member_id == member.id, Lead.deleted_at.is_(None))
    return (
        select(Booking)
        .join(Booking.lead)
        .where(Booking.business_id == member.business_id, is_visible)
    )


def get_visible_booking(member: Member, booking_id: UUID) -> Booking:
    booking = db.session.scalar(select_visible_bookings(member).where(Booking.id == booking_id))
    if booking is None:
        raise NotFoundError("This booking is no longer available.")
    return booking


def get_owner(business_id: UUID) -> Member:
    return db.session.scalars(OWNER_QUERY, {"business_id": business_id}).one()


def get_lead_viewer_ids(lead: Lead) -> set[UUID]:
    if lead.assignee.is_owner:
        return {lead.assignee.id}
    return {lead.assignee.id, _get_owner_id(lead.business_id)}


@cache
def _build_lead_query(*, for_update: bool, is_deleted: bool) -> Select[Lead]:
    statement = select_visible_leads(VIEWER, is_deleted=is_deleted).filter_by(id=bindparam("id"))
    if for_update:
        return add_row_lock(statement, Lead).options(undefer(Lead.email_references))
    return statement


@cache
def _build_member_query(*, for_update: bool) -> Select[Member]:
    statement = select_visible_members(VIEWER).filter_by(id=bindparam("id"))
    statement = statement.options(joinedload(Member.business))
    return add_row_lock(statement, Member) if for_update else statement


# A business never changes its owner, and each event about a staff member's lead needs this id.
@lru_cache(maxsize=10_000)
def _get_owner_id(business_id: UUID) -> UUID:
    return get_owner(business_id).id
