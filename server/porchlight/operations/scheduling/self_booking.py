"""Books a slot for the customer who holds a scheduling link."""

from datetime import datetime

from sqlalchemy import bindparam, select

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError
from porchlight.integrations.push import PushService
from porchlight.intervals import Interval
from porchlight.models import Booking, BookingStatus, Lead, Member, MemberStatus, SchedulingLink, db
from porchlight.operations.bookings.booking_scheduling import add_booking
from porchlight.operations.common.recipients import get_lead_recipient
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.scheduling.offered_slots import find_offered_slots, get_slot_by_start
from porchlight.operations.scheduling.scheduling_links import (
    create_booking_management_url,
    require_valid_link,
)

UPCOMING_BOOKINGS_QUERY = (
    select(Booking)
    .where(
        Booking.lead_id == bindparam("lead_id"),
        Booking.status == BookingStatus.SCHEDULED,
        Booking.end > bindparam("now"),
    )
    .order_by(Booking.start)
)


def find_link_slots(link: SchedulingLink) -> list[Interval]:
    return find_offered_slots(_get_link_member(link), link.duration_minutes)


def get_link_title(link: SchedulingLink) -> str | None:
    """A link from a conversation may be for the job itself, so it has no self-booking title."""
    return link.lead.business.self_booking_title if link.member_id is None else None


def find_upcoming_booking(lead: Lead) -> Booking | None:
    parameters = {"lead_id": lead.id, "now": get_current_time()}
    return db.session.scalar(UPCOMING_BOOKINGS_QUERY, parameters)


def book_slot(push: PushService, link: SchedulingLink, start: datetime) -> str:
    """Book the slot at `start`, and return the booking's management URL.

    A lead can have one upcoming booking. Repeating the `start` of that booking creates no other.
    """
    lead, member = link.lead, _get_link_member(link)
    lock_rows(member, lead)
    require_valid_link(link)

    booking = find_upcoming_booking(lead)
    if booking is None:
        slot = get_slot_by_start(find_offered_slots(member, link.duration_minutes), start)
        booking = add_booking(push, lead, member, slot, actor=None, title=get_link_title(link))
    elif booking.interval.start != start:
        raise ConflictError("You already have an appointment.", code="already_booked")
    management_url = create_booking_management_url(booking)
    db.session.commit()
    return management_url


def _get_link_member(link: SchedulingLink) -> Member:
    if link.member is not None and link.member.status is MemberStatus.ACTIVE:
        return link.member
    return get_lead_recipient(link.lead)
