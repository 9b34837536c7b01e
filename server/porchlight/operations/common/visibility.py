"""The only query builders that scope rows to a member. A row that is not visible is 404."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select
from sqlalchemy.orm import joinedload, undefer

from porchlight.errors import NotFoundError
from porchlight.models import Booking, Lead, Member, MemberStatus, Role, db
from porchlight.operations.common.row_locks import add_row_lock

OWNER_QUERY = (
    select(Member)
    .where(Member.business_id == bindparam("business_id"), Member.role == Role.OWNER)
    .options(joinedload(Member.user))
)


def build_lead_visibility(member: Member, *, is_deleted: bool = False) -> ColumnElement[bool]:
    """Return the WHERE clause for any query that selects from or joins `leads`."""
    in_business = and_(
        Lead.business_id == member.business_id,
        Lead.deleted_at.is_not(None) if is_deleted else Lead.deleted_at.is_(None),
    )
    return in_business if member.is_owner else and_(in_business, Lead.assignee_id == member.id)


def select_visible_leads(member: Member, *, is_deleted: bool = False) -> Select[Lead]:
    return select(Lead).where(build_lead_visibility(member, is_deleted=is_deleted))


def get_visible_lead(
    member: Member, lead_id: UUID, *, for_update: bool = False, is_deleted: bool = False
) -> Lead:
    statement = select_visible_leads(member, is_deleted=is_deleted).where(Lead.id == lead_id)
    if for_update:
        statement = add_row_lock(statement).options(undefer(Lead.email_references))
    lead = db.session.scalar(statement)
    if lead is None:
        raise NotFoundError("This lead is no longer available.")
    return lead


def select_visible_members(member: Member) -> Select[Member]:
    statement = select(Member).where(Member.business_id == member.business_id)
    return statement if member.is_owner else statement.where(Member.id == member.id)


def get_visible_member(member: Member, member_id: UUID, *, for_update: bool = False) -> Member:
    if member_id == member.id and not for_update:
        return member
    statement = select_visible_members(member).where(Member.id == member_id)
    visible_member = db.session.scalar(add_row_lock(statement) if for_update else statement)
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


# A business never changes its owner, and each event about a staff member's lead needs this id.
@lru_cache(maxsize=10_000)
def _get_owner_id(business_id: UUID) -> UUID:
    return get_owner(business_id).id
