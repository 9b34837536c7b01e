"""Sends pending calendar syncs to Google, and retries transient failures.

An attempt has two short transactions, one before and one after the request to Google. It holds
no lock in between, so a slow response never delays a booking write.
"""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select, update

from porchlight.clock import get_current_time
from porchlight.integrations.google_calendar.interface import (
    CalendarClient,
    CalendarError,
    CalendarErrorKind,
    CalendarEvent,
)
from porchlight.integrations.task_queue import TaskName, enqueue_task
from porchlight.models import (
    Booking,
    BookingStatus,
    CalendarConnection,
    CalendarStatus,
    CalendarSync,
    Member,
    db,
)
from porchlight.operations.calendar.calendar_grants import (
    decrypt_refresh_token,
    mark_reconnect_required,
)
from porchlight.operations.common.backoff import compute_retry_delay
from porchlight.operations.common.pending_tasks import enqueue_task_batch
from porchlight.urls import build_open_app_url

LEASE_DURATION = timedelta(minutes=1)
QUOTA_RETRY_DELAY = timedelta(hours=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SyncAttempt:
    """A snapshot of a `CalendarSync` and its booking, taken when the task claimed the row."""

    sync_id: UUID
    revision: int
    booking_id: UUID
    connection: CalendarConnection
    # None when the calendar must hold no event for the booking.
    event: CalendarEvent | None
    is_event_inserted: bool


def sync_calendar_event(calendar: CalendarClient, sync_id: UUID) -> None:
    """Make one attempt, unless the sync is complete, leased by another task or not yet due."""
    attempt = _claim_sync(sync_id)
    db.session.commit()
    if attempt is None:
        return

    try:
        _send_event(calendar, attempt)
    except CalendarError as error:
        logger.warning("Calendar sync failed for booking_id=%s: %s", attempt.booking_id, error)
        if error.kind is CalendarErrorKind.INVALID_GRANT:
            mark_reconnect_required(attempt.connection)
        _release_sync(attempt, error.kind)
    else:
        _store_event_id(attempt)
        _release_sync(attempt, None)
    db.session.commit()


def enqueue_pending_syncs() -> None:
    statement = _select_due_syncs().with_only_columns(CalendarSync.id)
    statement = statement.order_by(CalendarSync.next_attempt_at)
    enqueue_task_batch(TaskName.SYNC_CALENDAR_EVENT, statement)


def _select_due_syncs() -> Select[CalendarSync]:
    now = get_current_time()
    return (
        select(CalendarSync)
        .join(CalendarSync.member)
        .where(
            Member.calendar_status == CalendarStatus.CONNECTED,
            CalendarSync.next_attempt_at <= now,
            CalendarSync.lease_expires_at.is_(None) | (CalendarSync.lease_expires_at <= now),
        )
    )


def _claim_sync(sync_id: UUID) -> SyncAttempt | None:
    row = db.session.execute(
        _select_due_syncs()
        .add_columns(CalendarConnection)
        .join(CalendarConnection, CalendarConnection.member_id == Member.id)
        .where(CalendarSync.id == sync_id)
        .with_for_update(of=CalendarSync, skip_locked=True)
    ).first()
    if row is None:
        return None

    sync, connection = row
    sync.lease_expires_at = get_current_time() + LEASE_DURATION
    booking = sync.booking
    needs_event = booking.status is BookingStatus.SCHEDULED and booking.member_id == sync.member_id
    return SyncAttempt(
        sync_id=sync.id,
        revision=sync.revision,
        booking_id=booking.id,
        connection=connection,
        event=_build_event(booking) if needs_event else None,
        is_event_inserted=booking.gcal_member_id == sync.member_id,
    )


def _build_event(booking: Booking) -> CalendarEvent:
    lead = booking.lead
    details = [lead.phone, lead.email, booking.notes, build_open_app_url(f"bookings/{booking.id}")]
    return CalendarEvent(
        # An id derived from the booking makes a repeated insert a conflict, not a second event.
        id=booking.id.hex,
        summary=" · ".join(filter(None, [lead.name, booking.title])),
        description="\n".join(filter(None, details)),
        location=lead.address or "",
        interval=booking.interval,
        zone=lead.business.zone_info,
    )


def _send_event(calendar: CalendarClient, attempt: SyncAttempt) -> None:
    refresh_token = decrypt_refresh_token(attempt.connection)
    if attempt.event is None:
        calendar.delete_event(refresh_token, attempt.booking_id.hex)
    elif attempt.is_event_inserted:
        calendar.update_event(refresh_token, attempt.event)
    else:
        calendar.insert_event(refresh_token, attempt.event)


def _store_event_id(attempt: SyncAttempt) -> None:
    """After a move between members, the previous member's sync must not overwrite the columns."""
    member_id = attempt.connection.member_id
    statement = update(Booking).where(Booking.id == attempt.booking_id)
    if attempt.event is None:
        statement = statement.where(Booking.gcal_member_id == member_id)
        statement = statement.values(gcal_event_id=None, gcal_member_id=None)
    else:
        statement = statement.where(Booking.member_id == member_id)
        statement = statement.values(gcal_event_id=attempt.event.id, gcal_member_id=member_id)
    db.session.execute(statement)


def _release_sync(attempt: SyncAttempt, error_kind: CalendarErrorKind | None) -> None:
    sync = db.session.get(
        CalendarSync, attempt.sync_id, with_for_update=True, populate_existing=True
    )
    if sync is None:
        return

    sync.lease_expires_at = None
    if sync.revision != attempt.revision:
        enqueue_task(TaskName.SYNC_CALENDAR_EVENT, sync.id)
    elif error_kind is not None:
        sync.attempt_count += 1
        sync.next_attempt_at = _compute_retry_time(error_kind, sync.attempt_count)
    elif attempt.event is None:
        db.session.delete(sync)
    else:
        sync.next_attempt_at = None


def _compute_retry_time(error_kind: CalendarErrorKind, attempt_count: int) -> datetime | None:
    """An INVALID_GRANT sync stays pending, and is selected again once the member reconnects."""
    if error_kind is CalendarErrorKind.PERMANENT:
        return None
    if error_kind is CalendarErrorKind.QUOTA_EXCEEDED:
        return get_current_time() + QUOTA_RETRY_DELAY
    return get_current_time() + compute_retry_delay(attempt_count)
