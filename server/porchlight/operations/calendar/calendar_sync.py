"""Queues calendar syncs in the current transaction. `calendar_delivery` sends them to Google."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from porchlight.clock import get_current_time
from porchlight.integrations.task_queue import TaskName, enqueue_task
from porchlight.models import Booking, BookingStatus, CalendarStatus, CalendarSync, Lead, Member, db


def request_initial_calendar_sync(booking: Booking) -> None:
    """Sync a new `booking`. No calendar holds it yet, so a disconnected member needs no query."""
    if booking.member.calendar_status is not CalendarStatus.DISCONNECTED:
        request_calendar_sync(booking)


def request_calendar_sync(booking: Booking) -> None:
    """Sync `booking` to its member's calendar, and to any other that may still hold its event."""
    db.session.flush()
    if booking.member.calendar_status is not CalendarStatus.DISCONNECTED:
        _add_missing_syncs(booking.member, [booking.id])
    _mark_syncs_pending(CalendarSync.booking_id == booking.id)


def request_lead_calendar_sync(lead: Lead) -> None:
    """Update the contact details in the events of the upcoming bookings of `lead`."""
    booking_ids = select(Booking.id).where(Booking.lead_id == lead.id, _build_upcoming_filter())
    _mark_syncs_pending(CalendarSync.booking_id.in_(booking_ids))


def request_member_calendar_sync(member: Member) -> None:
    """Sync the upcoming bookings of `member`, and those that changed while not connected."""
    booking_ids = db.session.scalars(
        select(Booking.id).where(Booking.member_id == member.id, _build_upcoming_filter())
    ).all()
    if booking_ids:
        _add_missing_syncs(member, booking_ids)
    _mark_syncs_pending(
        CalendarSync.member_id == member.id,
        CalendarSync.booking_id.in_(booking_ids) | CalendarSync.next_attempt_at.is_not(None),
    )


def _build_upcoming_filter() -> ColumnElement[bool]:
    return (Booking.status == BookingStatus.SCHEDULED) & (Booking.end > get_current_time())


def _add_missing_syncs(member: Member, booking_ids: Sequence[UUID]) -> None:
    rows = [{"booking_id": booking_id, "member_id": member.id} for booking_id in booking_ids]
    db.session.execute(insert(CalendarSync).on_conflict_do_nothing(), rows)


def _mark_syncs_pending(*conditions: ColumnElement[bool]) -> None:
    sync_ids = db.session.scalars(
        update(CalendarSync)
        .where(*conditions)
        .values(
            revision=CalendarSync.revision + 1, attempt_count=0, next_attempt_at=get_current_time()
        )
        .returning(CalendarSync.id)
    )
    for sync_id in sync_ids:
        enqueue_task(TaskName.SYNC_CALENDAR_EVENT, sync_id)
