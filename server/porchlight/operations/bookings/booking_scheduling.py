"""Adds and moves bookings, for members and for customers. Nothing here commits.

The caller holds `lock_rows` on the member, the lead and any existing booking. The member's lock
serializes the availability check; without it, writes deadlock under the exclusion constraint.
`actor` is None when the customer acts.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from porchlight.integrations.push import PushService
from porchlight.intervals import Interval
from porchlight.models import Booking, BookingStatus, Lead, Member, Stage, db
from porchlight.operations.bookings.availability import SlotTakenError, require_availability
from porchlight.operations.bookings.booking_emails import (
    compute_reminder_time,
    queue_confirmation_email,
    queue_move_email,
)
from porchlight.operations.bookings.booking_notifications import (
    notify_booking_change,
    notify_previous_member,
)
from porchlight.operations.calendar.calendar_sync import (
    request_calendar_sync,
    request_initial_calendar_sync,
)
from porchlight.operations.leads.lead_archive import clear_archive
from porchlight.operations.leads.stages import set_stage


def add_booking(
    push: PushService,
    lead: Lead,
    member: Member,
    interval: Interval,
    *,
    actor: Member | None,
    booking_id: UUID | None = None,
    title: str | None = None,
    notes: str = "",
    allow_outside_hours: bool = False,
    should_email_customer: bool = True,
) -> Booking:
    """Book `member` for `lead`, which becomes Booked and leaves the archive."""
    require_availability(member, interval, allow_outside_hours=allow_outside_hours)
    set_stage(lead, Stage.BOOKED, actor)
    clear_archive(lead)

    booking = Booking(
        id=booking_id or uuid4(),
        business_id=lead.business_id,
        lead=lead,
        member=member,
        start=interval.start,
        end=interval.end,
        # The email reads these two before the flush would set their defaults.
        status=BookingStatus.SCHEDULED,
        icalendar_sequence=0,
        title=title,
        notes=notes,
        reminder_due_at=compute_reminder_time(interval.start),
    )
    with _flush_booking():
        db.session.add(booking)
        if should_email_customer:
            queue_confirmation_email(booking)
        notify_booking_change(push, booking, actor, "New booking")
    request_initial_calendar_sync(booking)
    return booking


def move_booking(
    push: PushService,
    booking: Booking,
    member: Member,
    interval: Interval,
    *,
    actor: Member | None,
    allow_outside_hours: bool = False,
    should_email_customer: bool = True,
) -> None:
    """Move a scheduled `booking` to `member` at `interval`. Repeating the call has no effect."""
    previous_member, is_time_changed = booking.member, interval != booking.interval
    if member is previous_member and not is_time_changed:
        return
    require_availability(
        member, interval, allow_outside_hours=allow_outside_hours, exclude_booking_id=booking.id
    )
    with _flush_booking():
        booking.member = member
        if is_time_changed:
            booking.start, booking.end = interval.start, interval.end
            booking.icalendar_sequence += 1
            booking.reminder_due_at = compute_reminder_time(interval.start)
    request_calendar_sync(booking)

    if member is previous_member:
        notify_booking_change(push, booking, actor, "Booking moved")
    else:
        notify_booking_change(push, booking, actor, "New booking")
        notify_previous_member(push, booking, actor, previous_member)
    if is_time_changed and should_email_customer:
        queue_move_email(booking)


@contextmanager
def _flush_booking() -> Iterator[None]:
    """Write the block's changes in one flush. A constraint violation raises SlotTakenError."""
    try:
        yield
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise SlotTakenError from error
