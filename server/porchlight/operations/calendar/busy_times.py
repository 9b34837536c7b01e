"""Caches Google busy times. A task refreshes the cache, so that no request waits for Google."""

import logging
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select, update

from porchlight.clock import get_current_date, get_current_time
from porchlight.integrations.google_calendar.interface import (
    CalendarClient,
    CalendarError,
    CalendarErrorKind,
)
from porchlight.integrations.task_queue import TaskName
from porchlight.intervals import Interval, convert_date_range, merge_intervals
from porchlight.models import CalendarConnection, CalendarStatus, Member, db
from porchlight.operations.calendar.calendar_grants import (
    decrypt_refresh_token,
    mark_reconnect_required,
)
from porchlight.operations.common.live_events import publish_account_updated
from porchlight.operations.common.pending_tasks import enqueue_task_batch

REFRESH_INTERVAL = timedelta(minutes=2)
# During a Google outage, the last result hides slots for this long.
CACHE_LIFETIME = timedelta(minutes=30)
LOOKAHEAD_PERIOD = timedelta(days=120)

logger = logging.getLogger(__name__)


def get_busy_intervals(member: Member, interval: Interval) -> list[Interval]:
    """Return the cached busy times of `member` that overlap `interval`."""
    if not member.gcal_connected:
        return []
    busy_times = db.session.scalar(
        select(CalendarConnection.busy_times).where(
            CalendarConnection.member_id == member.id,
            CalendarConnection.busy_times_expire_at > get_current_time(),
        )
    )
    busy_intervals = (
        Interval(datetime.fromisoformat(start), datetime.fromisoformat(end))
        for start, end in busy_times or []
    )
    return list(filter(interval.overlaps, busy_intervals))


def refresh_busy_times(calendar: CalendarClient, member_id: UUID) -> None:
    """Refresh the cache of `member_id`, unless another task has claimed it or it is not due."""
    connection = db.session.scalar(
        _select_due_connections()
        .where(CalendarConnection.member_id == member_id)
        .with_for_update(of=CalendarConnection, skip_locked=True)
    )
    if connection is None:
        return
    zone = connection.member.business.zone_info
    connection.next_refresh_at = get_current_time() + REFRESH_INTERVAL
    db.session.commit()

    try:
        busy_intervals = calendar.fetch_busy_intervals(
            decrypt_refresh_token(connection), _get_lookahead_interval(zone), zone
        )
    except CalendarError as error:
        logger.warning("Busy time refresh failed for member_id=%s: %s", member_id, error)
        if error.kind is CalendarErrorKind.INVALID_GRANT:
            mark_reconnect_required(connection)
    else:
        _store_busy_times(connection, busy_intervals)
    db.session.commit()


def enqueue_due_refreshes() -> None:
    statement = _select_due_connections().with_only_columns(CalendarConnection.member_id)
    statement = statement.order_by(CalendarConnection.next_refresh_at)
    enqueue_task_batch(TaskName.REFRESH_BUSY_TIMES, statement)


def _select_due_connections() -> Select[CalendarConnection]:
    return (
        select(CalendarConnection)
        .join(CalendarConnection.member)
        .where(
            Member.calendar_status == CalendarStatus.CONNECTED,
            CalendarConnection.next_refresh_at <= get_current_time(),
        )
    )


def _get_lookahead_interval(zone: ZoneInfo) -> Interval:
    today = get_current_date(zone)
    return convert_date_range(today, today + LOOKAHEAD_PERIOD, zone)


def _store_busy_times(connection: CalendarConnection, busy_intervals: list[Interval]) -> None:
    busy_times = [
        [interval.start.isoformat(), interval.end.isoformat()]
        for interval in merge_intervals(busy_intervals)
        if interval.start < interval.end
    ]
    if busy_times != connection.busy_times:
        publish_account_updated(connection.member.business_id)
    # The member may have disconnected or disabled busy times during the request to Google.
    db.session.execute(
        update(CalendarConnection)
        .where(
            CalendarConnection.member_id == connection.member_id,
            CalendarConnection.should_block_busy_times,
        )
        .values(busy_times=busy_times, busy_times_expire_at=get_current_time() + CACHE_LIFETIME)
    )
