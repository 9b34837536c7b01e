"""Creates and resolves the links through which a customer books or manages an appointment."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import joinedload

from porchlight.clock import get_current_time
from porchlight.crypto import generate_token, hash_token
from porchlight.errors import RequestError
from porchlight.models import (
    ArchiveReason,
    Booking,
    BookingManagementLink,
    Business,
    Lead,
    Member,
    SchedulingLink,
    db,
)
from porchlight.operations.common.permissions import require_bookable_member, require_write_access
from porchlight.operations.common.visibility import get_visible_lead, get_visible_member
from porchlight.schemas.scheduling_links import CreateSchedulingLinkRequest
from porchlight.urls import build_public_url

SCHEDULING_PATH = "/schedule"
MANAGEMENT_PATH = "/appointment"
SCHEDULING_LINK_LIFETIME = timedelta(days=14)
# Until an expired link is purged, its page can name the business to contact.
EXPIRED_LINK_RETENTION = timedelta(days=90)

# A page needs only these columns. Locking a row for a change loads the others.
MEMBER_COLUMNS = (Member.business_id, Member.status, Member.hours, Member.calendar_status)
LEAD_COLUMNS = (Lead.name, Lead.business_id, Lead.assignee_id, Lead.archive_reason, Lead.deleted_at)
SCHEDULING_LINK_QUERY = (
    select(SchedulingLink)
    .where(SchedulingLink.token_hash == bindparam("token_hash"))
    .options(
        joinedload(SchedulingLink.lead)
        .load_only(*LEAD_COLUMNS)
        .joinedload(Lead.business)
        .lazyload(Business.subscription),
        joinedload(SchedulingLink.member).load_only(*MEMBER_COLUMNS),
    )
)
BOOKING_BY_TOKEN_QUERY = (
    select(Booking)
    .join(BookingManagementLink)
    .where(BookingManagementLink.token_hash == bindparam("token_hash"))
    .options(
        joinedload(Booking.lead).load_only(*LEAD_COLUMNS).joinedload(Lead.business),
        joinedload(Booking.member).load_only(*MEMBER_COLUMNS),
    )
)


class ExpiredLinkError(RequestError):
    """`business` is None for an unknown token."""

    status = 410
    code = "link_expired"

    def __init__(self, business: Business | None) -> None:
        super().__init__("This link has expired")
        self.business = business


def create_scheduling_url(
    actor: Member, lead_id: UUID, request: CreateSchedulingLinkRequest
) -> str:
    """Return a link for a conversation. It works whether or not self-booking is enabled."""
    lead = get_visible_lead(actor, lead_id)
    member = get_visible_member(actor, request.member_id)
    require_write_access(actor)
    require_bookable_member(member)
    token = add_scheduling_link(lead, member, request.duration_minutes)
    db.session.commit()
    return build_public_url(SCHEDULING_PATH, token=token)


def add_scheduling_link(lead: Lead, member: Member | None, duration_minutes: int) -> str:
    """Return the new link's token. Does not commit."""
    token = generate_token()
    db.session.add(
        SchedulingLink(
            token_hash=hash_token(token),
            lead=lead,
            member=member,
            duration_minutes=duration_minutes,
            expires_at=get_current_time() + SCHEDULING_LINK_LIFETIME,
        )
    )
    return token


def get_scheduling_link(token: str) -> SchedulingLink:
    link = db.session.scalar(SCHEDULING_LINK_QUERY, {"token_hash": hash_token(token)})
    if link is None:
        raise ExpiredLinkError(None)
    require_valid_link(link)
    return link


def require_valid_link(link: SchedulingLink) -> None:
    lead = link.lead
    is_lead_discarded = lead.deleted_at is not None or lead.archive_reason is ArchiveReason.SPAM
    is_offer_disabled = link.member_id is None and not lead.business.is_self_booking_enabled
    if link.expires_at <= get_current_time() or is_lead_discarded or is_offer_disabled:
        raise ExpiredLinkError(lead.business)


def create_booking_management_url(booking: Booking) -> str:
    """Return the URL at which the customer cancels or moves `booking`. Does not commit."""
    token = generate_token()
    db.session.add(BookingManagementLink(token_hash=hash_token(token), booking=booking))
    return build_public_url(MANAGEMENT_PATH, token=token)


def get_booking_by_token(token: str) -> Booking:
    booking = db.session.scalar(BOOKING_BY_TOKEN_QUERY, {"token_hash": hash_token(token)})
    if booking is None:
        raise ExpiredLinkError(None)
    if booking.end <= get_current_time() or booking.lead.deleted_at is not None:
        raise ExpiredLinkError(booking.lead.business)
    return booking


def revoke_customer_links(lead: Lead) -> None:
    """Delete the scheduling and management links of `lead`. Does not commit."""
    db.session.execute(delete(SchedulingLink).where(SchedulingLink.lead_id == lead.id))
    db.session.execute(
        delete(BookingManagementLink).where(BookingManagementLink.booking.has(lead_id=lead.id))
    )


def purge_expired_links() -> None:
    cutoff_time = get_current_time() - EXPIRED_LINK_RETENTION
    db.session.execute(delete(SchedulingLink).where(SchedulingLink.expires_at < cutoff_time))
    db.session.execute(
        delete(BookingManagementLink).where(
            BookingManagementLink.booking.has(Booking.end < cutoff_time)
        )
    )
    db.session.commit()
