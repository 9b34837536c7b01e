"""Cancels or moves a booking for the customer who holds its management link."""

from datetime import datetime

from porchlight.errors import ConflictError
from porchlight.integrations.push import PushService
from porchlight.intervals import Interval
from porchlight.models import Booking, BookingStatus, MemberStatus, Plan, db
from porchlight.operations.bookings.booking_cancellation import cancel_booking
from porchlight.operations.bookings.booking_scheduling import move_booking
from porchlight.operations.common.row_locks import lock_rows
from porchlight.operations.scheduling.offered_slots import (
    find_offered_slots,
    get_notice_cutoff,
    get_slot_by_start,
)


class ChangeNotAllowedError(ConflictError):
    code = "change_not_allowed"

    def __init__(self) -> None:
        super().__init__("That change can't be made online, so nothing has changed.")


def can_customer_cancel(booking: Booking) -> bool:
    is_scheduled = booking.status is BookingStatus.SCHEDULED
    return is_scheduled and booking.start >= get_notice_cutoff(booking.lead.business)


def can_customer_move(booking: Booking) -> bool:
    return (
        can_customer_cancel(booking)
        and booking.lead.business.plan is Plan.PRO
        and booking.member.status is MemberStatus.ACTIVE
    )


def find_alternative_slots(booking: Booking) -> list[Interval]:
    if not can_customer_move(booking):
        raise ChangeNotAllowedError
    interval = booking.interval
    slots = find_offered_slots(
        booking.member, interval.duration_minutes, exclude_booking_id=booking.id
    )
    return [slot for slot in slots if slot != interval]


def cancel_as_customer(push: PushService, booking: Booking) -> None:
    """Dismiss `booking`. Repeating the call has no effect."""
    lock_rows(booking.lead, booking)
    if booking.status is BookingStatus.SCHEDULED and not can_customer_cancel(booking):
        raise ChangeNotAllowedError
    cancel_booking(push, booking, actor=None)
    db.session.commit()


def move_as_customer(push: PushService, booking: Booking, start: datetime) -> None:
    """Move `booking` to the slot at `start`. Repeating the call has no effect."""
    lock_rows(booking.member, booking.lead, booking)
    if booking.interval.start != start:
        slot = get_slot_by_start(find_alternative_slots(booking), start)
        move_booking(push, booking, booking.member, slot, actor=None)
    db.session.commit()
